import type { Value } from '@ngo/domain';
import type { DeliveryFacts, RequestTimeline, TimelineEntry } from '@ngo/offline';
import type { IconName } from '@/components';
import { formatDay } from '@/format';
import { t } from '@/i18n';

const { timeline: text, priorities, priority, dueDate } = t.requests;

type Names = Pick<RequestTimeline, 'users' | 'serviceTypes'>;
export type TimelineEvent = Exclude<TimelineEntry, { kind: 'update' }>;

export const nameOf = (id: Value, { users }: Names) => users[String(id)]?.name ?? text.someone;

/** Such as "Rice, 5 kg". */
export function describeAmount(amount: Omit<DeliveryFacts, 'date'>, { serviceTypes }: Names) {
  const type = serviceTypes[amount.service_type_id];
  const quantity = amount.quantity.toLocaleString(undefined, { maximumFractionDigits: 6 });
  return text.amount([quantity, type?.unit].filter(Boolean).join(' '), type?.name);
}

function describeChange(field: string, from: Value, to: Value, names: Names): [IconName, string] {
  if (field === 'assignee_id') {
    return ['account-arrow-right-outline', to ? text.assigned(nameOf(to, names)) : text.unassigned];
  }
  if (field === 'priority') {
    const label = (value: Value) => priorities[value as keyof typeof priorities];
    return ['flag-outline', text.changed(priority, label(from), label(to))];
  }
  const day = (value: Value) => (value ? formatDay(String(value)) : text.none);
  return ['calendar-outline', text.changed(dueDate, day(from), day(to))];
}

export function describeEvent(event: TimelineEvent, names: Names): [IconName, string] {
  const dated = (facts: DeliveryFacts) =>
    text.dated(describeAmount(facts, names), formatDay(facts.date));
  switch (event.kind) {
    case 'created':
      return ['clipboard-plus-outline', text.created];
    case 'changed':
      return describeChange(event.field, event.from, event.to, names);
    case 'delivered':
      return ['package-variant-closed', text.delivery(dated(event.facts))];
    case 'corrected':
      return [
        'pencil-outline',
        text.changed(text.corrected, dated(event.before), dated(event.facts)),
      ];
    case 'removed':
      return ['delete-outline', text.removed(dated(event.facts))];
    case 'restored':
      return ['restore', text.restored(dated(event.facts))];
  }
}
