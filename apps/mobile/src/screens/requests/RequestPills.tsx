import { isOverdue, type RequestStatus } from '@ngo/domain';
import type { ListedRequest } from '@ngo/offline';
import { Pill, Row, UnsentMark } from '@/components';
import { useSession } from '@/hooks';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

const text = t.requests;

export const statusTones: Record<RequestStatus, Tone> = {
  open: 'neutral',
  in_progress: 'info',
  on_hold: 'warning',
  resolved: 'success',
  rejected: 'danger',
};

export function StatusPill({ status }: { status: RequestStatus }) {
  return <Pill label={text.statuses[status]} tone={statusTones[status]} />;
}

/** What calls for attention, if anything does. */
export function RequestFlags({ request, today }: { request: ListedRequest; today: string }) {
  const { isAdmin } = useSession();
  const flags = [
    request.priority === 'urgent' && text.priorities.urgent,
    isOverdue(request, today) && text.overdue,
    isAdmin && request.assignee_problem !== null && text.reassign,
  ].filter((flag) => flag !== false);
  if (flags.length === 0 && !request.sync_mark) return null;
  return (
    <Row wrap>
      {flags.map((flag) => (
        <Pill key={flag} label={flag} tone="danger" />
      ))}
      <UnsentMark row={request} />
    </Row>
  );
}
