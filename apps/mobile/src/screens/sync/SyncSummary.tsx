import { NOTICEABLE_OFFSET } from '@ngo/offline';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { Button, Card, Notice, ProgressBar } from '@/components';
import { useAction, useSession, useSyncStatus } from '@/hooks';
import { t } from '@/i18n';
import { SyncBadge } from '../home/SyncBadge';
import { LostScopeNotice } from './LostScopeNotice';

const text = t.sync;

export function SyncSummary() {
  const { workspace } = useSession();
  const { activity, online, problem, recovering, clock } = useSyncStatus();
  const sync = useAction(() => workspace.syncNow());
  return (
    <>
      <SyncBadge />
      <Button icon="sync" label={text.syncNow} onPress={sync.run} busy={sync.busy} />
      {activity && activity.progress > 0 && activity.progress < 1 && (
        <Card subtitle={`${text.phases[activity.phase]}: ${Math.floor(activity.progress * 100)}%`}>
          <ProgressBar label={text.phases[activity.phase]} value={activity.progress} />
        </Card>
      )}
      {!online && <Notice tone="neutral" message={text.offline} />}
      {online && problem && <Notice tone="danger" message={problem.message} />}
      {recovering && <Notice message={text.recovering} />}
      {Math.abs(clock.offset) >= NOTICEABLE_OFFSET && (
        <Notice
          tone="warning"
          title={text.wrongClock.title}
          message={text.wrongClock.message(formatDistanceStrict(clock.offset, 0), clock.offset > 0)}
        />
      )}
      <LostScopeNotice />
    </>
  );
}
