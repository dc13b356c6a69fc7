import { listRequests, listProfileServices, type ProfileLink } from '@ngo/offline';
import { AddButton, Card, EmptyState, PagedList, Screen, UnsentMark, type Tab } from '@/components';
import { formatDay } from '@/format';
import { usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { RequestCard } from '../requests/RequestCard';

const text = t.households;

/** A whole household, or with `memberId` one of its members. */
interface Owner {
  householdId: string;
  memberId?: string;
}

const linkOf = ({ householdId, memberId }: Owner): [ProfileLink, string] =>
  memberId ? ['member_id', memberId] : ['household_id', householdId];

function RequestsTab(owner: Owner) {
  const { navigate } = useAppNavigation();
  const list = usePagedQuery(listRequests, owner.memberId ? { memberId: owner.memberId } : owner);
  return (
    <Screen
      scroll={false}
      floating={
        <AddButton label={text.newRequest} onPress={() => navigate('RequestForm', owner)} />
      }
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="clipboard-text-outline"
            title={text.noRequests}
            message={text.noRequestsHint}
          />
        }
        renderItem={(request) => <RequestCard request={request} />}
      />
    </Screen>
  );
}

function ServicesTab(owner: Owner) {
  const { navigate } = useAppNavigation();
  const list = usePagedQuery(listProfileServices, ...linkOf(owner));
  return (
    <Screen
      scroll={false}
      floating={
        <AddButton
          label={text.recordService}
          onPress={() => navigate('ServiceRecordForm', owner)}
        />
      }
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="hand-heart-outline"
            title={text.noServices}
            message={text.noServicesHint}
          />
        }
        renderItem={(record) => (
          <Card
            title={record.service}
            subtitle={formatDay(record.date)}
            pill={<UnsentMark row={record} />}
            lines={[
              [text.for, !owner.memberId && (record.member ?? text.wholeFamily)],
              [text.quantity, `${record.quantity.toLocaleString()} ${record.unit}`],
              [text.notes, record.notes],
            ]}
            onPress={() => navigate('ServiceRecordForm', { id: record.id })}
          />
        )}
      />
    </Screen>
  );
}

export const serviceTabs = (owner: Owner): Tab[] => [
  { key: 'requests', title: text.tabs.requests, content: <RequestsTab {...owner} /> },
  { key: 'services', title: text.tabs.services, content: <ServicesTab {...owner} /> },
];
