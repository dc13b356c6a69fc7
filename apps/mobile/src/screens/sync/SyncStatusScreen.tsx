import { listQueuedChanges } from '@ngo/offline';
import { EmptyState, PagedList, Screen } from '@/components';
import { usePagedQuery, useSyncStatus } from '@/hooks';
import { t } from '@/i18n';
import { RejectedCard } from './RejectedCard';
import { SyncSummary } from './SyncSummary';
import { WaitingCard } from './WaitingCard';

export function SyncStatusScreen() {
  const list = usePagedQuery(listQueuedChanges);
  const { unsent, rejected } = useSyncStatus();
  // Unlike other lists, this one is known to be empty before the first download has ended.
  const items = unsent + rejected === 0 ? [] : list.items;
  return (
    <Screen scroll={false}>
      <PagedList
        list={{ ...list, items }}
        keyOf={({ op_id }) => op_id}
        header={<SyncSummary />}
        empty={<EmptyState icon="check-all" title={t.sync.allSent} message={t.sync.allSentHint} />}
        renderItem={(change) =>
          change.state === 'rejected' ? (
            <RejectedCard change={change} />
          ) : (
            <WaitingCard change={change} />
          )
        }
      />
    </Screen>
  );
}
