import { firstRequests, listRequests, type RequestFilter } from '@ngo/offline';
import { useState } from 'react';
import { AddButton, EmptyState, PagedList, Screen, SearchField } from '@/components';
import { useLocalQuery, useNow, usePagedQuery, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation';
import { RequestCard } from './RequestCard';
import { RequestFilters, statusViews } from './RequestFilters';

const text = t.requests;

const wholeDays = (param = '') => (/^\d+$/.test(param) ? Number(param) : undefined);

function NoRequests({ onShowAll }: { onShowAll: () => void }) {
  const anyExists = useLocalQuery(firstRequests, 1, {}).data?.length;
  if (anyExists === undefined) return null;
  const action = { label: text.showAll, onPress: onShowAll, variant: 'tonal' } as const;
  return anyExists ? (
    <EmptyState icon="filter-outline" title={text.noMatches} action={action} />
  ) : (
    <EmptyState icon="clipboard-text-outline" title={text.empty} message={text.emptyHint} />
  );
}

function RequestList({ first }: { first: RequestFilter }) {
  const { navigate } = useAppNavigation();
  const { today } = useNow();
  const [chosen, setChosen] = useState(first);
  const filter = { ...chosen, overdueOn: chosen.overdueOn && today };
  const change = (part: RequestFilter) => setChosen((old) => ({ ...old, ...part }));
  const list = usePagedQuery(listRequests, filter);
  return (
    <Screen
      scroll={false}
      floating={<AddButton label={text.add} onPress={() => navigate('RequestForm', {})} />}
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        toolbar={
          <>
            <SearchField
              label={text.search}
              value={filter.search ?? ''}
              onChange={(search) => change({ search })}
            />
            <RequestFilters filter={filter} onChange={change} />
          </>
        }
        empty={<NoRequests onShowAll={() => setChosen({})} />}
        renderItem={(request) => <RequestCard request={request} />}
      />
    </Screen>
  );
}

export function RequestsScreen() {
  const params = useParams('Requests');
  const { user, workspace } = useSession();
  const view = statusViews.find(({ value }) => value === params.status)?.value ?? 'active';
  const [min, max] = [wholeDays(params.minAge), wholeDays(params.maxAge)];
  const first: RequestFilter = {
    status: view === 'all' ? undefined : view,
    communityId: params.communityId,
    ownedBy: params.mine && user.id,
    age: (min ?? max) === undefined ? undefined : { now: workspace.now(), min, max },
  };
  return <RequestList key={JSON.stringify(params)} first={first} />;
}
