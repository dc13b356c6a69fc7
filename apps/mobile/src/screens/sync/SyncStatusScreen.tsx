import { listQueuedChanges, type QueuedChange } from '@ngo/offline';
import { EmptyState, PagedList, Screen } from '@/components';
import { useLocalQuery } from '@/hooks';
import { t } from '@/i18n';
import { RejectedCard } from './RejectedCard';
import { SyncSummary } from './SyncSummary';
import { WaitingCard } from './WaitingCard';

const isRejected = ({ state }: QueuedChange) => state === 'rejected';

export function SyncStatusScreen() {
  const { data, error, retry } = useLocalQuery(listQueuedChanges);
  const items = data && [...data.filter(isRejected), ...data.filter((each) => !isRejected(each))];
  return (
    <Screen scroll={false}>
      <PagedList
        list={{ items, error, retry }}
        keyOf={({ op_id }) => op_id}
        header={<SyncSummary />}
        empty={<EmptyState icon="check-all" title={t.sync.allSent} message={t.sync.allSentHint} />}
        renderItem={(change) =>
          isRejected(change) ? <RejectedCard change={change} /> : <WaitingCard change={change} />
        }
      />
    </Screen>
  );
}
