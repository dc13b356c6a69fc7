import { MINUTE, isFinal, timeInStatuses, type RequestStatus } from '@ngo/domain';
import type { RequestTimeline } from '@ngo/offline';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { Card, DetailLines, ProgressBar } from '@/components';
import { useNow } from '@/hooks';
import { t } from '@/i18n';
import { StatusPill, statusTones } from './RequestPills';

const text = t.requests;

const formatSpan = (span: number) =>
  span < MINUTE ? text.underAMinute : formatDistanceStrict(0, span, { roundingMethod: 'floor' });

function shareDone(status: RequestStatus, started: boolean) {
  if (isFinal(status)) return 1;
  return started ? 2 / 3 : 1 / 3;
}

export function RequestProgress({ timeline: { request, updates } }: { timeline: RequestTimeline }) {
  const { status } = request;
  const spent = timeInStatuses(request, updates, useNow().now);
  return (
    <Card title={text.progress} pill={<StatusPill status={status} />}>
      <ProgressBar
        label={text.progress}
        value={shareDone(status, spent.has('in_progress'))}
        color={statusTones[status]}
      />
      <DetailLines
        lines={[...spent].map(([had, span]) => [text.timeIn(text.statuses[had]), formatSpan(span)])}
      />
    </Card>
  );
}
