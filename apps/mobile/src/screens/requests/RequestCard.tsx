import { requestAge } from '@ngo/domain';
import type { ListedRequest } from '@ngo/offline';
import { Card } from '@/components';
import { useNow } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { RequestFlags, StatusPill } from './RequestPills';

const text = t.requests;

export const subjectOf = ({ member_name, household_name }: ListedRequest) => ({
  title: member_name ?? household_name ?? text.one,
  subtitle: member_name && household_name ? t.households.of(household_name) : undefined,
});

export function RequestCard({ request }: { request: ListedRequest }) {
  const { push } = useAppNavigation();
  const { now, today } = useNow();
  return (
    <Card
      {...subjectOf(request)}
      pill={<StatusPill status={request.status} />}
      lines={[
        [text.serviceType, request.service_name],
        [text.age, text.days(requestAge(request, now))],
        [text.assignee, request.assignee_name],
      ]}
      onPress={() => push('Request', { id: request.id })}
    >
      <RequestFlags request={request} today={today} />
    </Card>
  );
}
