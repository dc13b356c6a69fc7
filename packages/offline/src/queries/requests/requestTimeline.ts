import { readTrail, type Value } from '@ngo/domain';
import { IN_LIST } from '../../store/rows';
import type { Reader } from '../../store/store';
import { firstRequests } from './requests';
import { selectRows, where, type Shown } from '../select';

type Delivery = Shown<'service_records'>;
type Request = Shown<'service_requests'>;
export type DeliveryFacts = Pick<Delivery, 'service_type_id' | 'quantity' | 'date'>;

export type TimelineEntry = { at: string; by: string | null } & (
  | { kind: 'update'; update: Shown<'request_updates'> }
  | { kind: 'created' }
  | { kind: 'changed'; field: string; from: Value; to: Value }
  | { kind: 'delivered'; record: Delivery; facts: DeliveryFacts }
  | { kind: 'corrected'; before: DeliveryFacts; facts: DeliveryFacts }
  | { kind: 'removed' | 'restored'; facts: DeliveryFacts }
);

/** The row as it was made, before any change in its trail. */
function asFirstSaved<Row extends Request | Delivery>(row: Row): Row {
  const undone = readTrail(row)
    .reverse()
    .flatMap(({ changes }) => Object.entries(changes).map(([field, [old]]) => [field, old]));
  return { ...row, ...Object.fromEntries(undone) };
}

function requestEvents(request: Request): TimelineEntry[] {
  const made = { at: request.created_at, by: request.created_by };
  const to = asFirstSaved(request).assignee_id;
  const events: TimelineEntry[] = [{ ...made, kind: 'created' }];
  if (to) events.push({ ...made, kind: 'changed', field: 'assignee_id', from: null, to });
  for (const { at, by, changes } of readTrail(request)) {
    for (const [field, [from, to]] of Object.entries(changes)) {
      events.push({ at, by, kind: 'changed', field, from, to });
    }
  }
  return events;
}

function deliveryEvents(record: Delivery): TimelineEntry[] {
  let facts: DeliveryFacts = asFirstSaved(record);
  const events: TimelineEntry[] = [
    { at: record.created_at, by: record.created_by, kind: 'delivered', record, facts },
  ];
  for (const { at, by, changes } of readTrail(record)) {
    const { deleted, ...corrections } = changes;
    const before = facts;
    const values = Object.entries(corrections).map(([field, [, value]]) => [field, value]);
    facts = { ...before, ...Object.fromEntries(values) };
    if (values.length > 0) events.push({ at, by, kind: 'corrected', before, facts });
    if (deleted) events.push({ at, by, kind: deleted[1] ? 'removed' : 'restored', facts });
  }
  return events;
}

async function rowsById<T extends 'users' | 'service_types'>(sql: Reader, table: T, ids: Value[]) {
  const condition = where(`r.id ${IN_LIST}`, JSON.stringify(ids));
  const rows = await selectRows(sql, table, { where: condition, withDeleted: true });
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

/** A request with all that happened to it, oldest first. Null when it is not on this device. */
export async function readRequestTimeline(sql: Reader, id: string) {
  const [request] = await firstRequests(sql, 1, { id });
  if (!request) return null;
  const linked = where('r.request_id = ?', id);
  const updates = await selectRows(sql, 'request_updates', {
    where: linked,
    // Resolving by way of in progress makes two moves in one moment.
    orderBy: `r.created_at, r.request_version, r.to_status = 'resolved'`,
  });
  const records = await selectRows(sql, 'service_records', { where: linked, withDeleted: true });

  const moment = ({ at }: TimelineEntry) =>
    Math.max(Date.parse(at), Date.parse(request.created_at));
  const entries = [
    ...requestEvents(request),
    ...records.flatMap(deliveryEvents),
    ...updates.map((update): TimelineEntry => {
      return { at: update.created_at, by: update.created_by, kind: 'update', update };
    }),
  ].sort((a, b) => moment(a) - moment(b));

  const totals = new Map<string, number>();
  for (const { deleted, service_type_id: type, quantity } of records) {
    if (!deleted) totals.set(type, (totals.get(type) ?? 0) + quantity);
  }
  const userIds = entries.flatMap((entry) => [entry.by, 'to' in entry ? entry.to : null]);
  const typeIds = entries.map((entry) => ('facts' in entry ? entry.facts.service_type_id : null));
  return {
    request,
    updates,
    entries,
    totals: [...totals].map(([service_type_id, quantity]) => ({ service_type_id, quantity })),
    users: await rowsById(sql, 'users', userIds),
    serviceTypes: await rowsById(sql, 'service_types', typeIds),
  };
}

export type RequestTimeline = NonNullable<Awaited<ReturnType<typeof readRequestTimeline>>>;
