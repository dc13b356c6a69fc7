import { assignmentsBody } from '@ngo/domain';
import { communitiesAssignedTo, communityOptions } from '@ngo/offline';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { CheckRow, Loaded, NoMatches, Notice, PagedList, Screen, SearchField } from '@/components';
import { SubmitBar } from '@/components/form';
import { useLocalQuery, useOnlineForm, usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useParams } from '@/navigation';
import { NoCommunities } from '../communities/NoCommunities';

export function AssignScreen() {
  const { id } = useParams('UserCommunities');
  const query = useLocalQuery(communitiesAssignedTo, id);
  return (
    <Loaded query={query}>
      {(communities) => <Checklist userId={id} assigned={communities.map((row) => row.id)} />}
    </Loaded>
  );
}

function Checklist({ userId, assigned }: { userId: string; assigned: string[] }) {
  const [search, setSearch] = useState('');
  const list = usePagedQuery(communityOptions, search);
  const form = useOnlineForm({
    schema: assignmentsBody,
    defaults: { community_ids: assigned },
    send: (api, body) => api.call('PUT', `/users/${userId}/communities`, { body }),
    saved: t.users.assigned,
  });
  const { field } = useController({ control: form.control, name: 'community_ids' });
  const ticked: string[] = field.value;
  const toggle = (id: string) =>
    field.onChange(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);
  return (
    <Screen scroll={false} footer={<SubmitBar form={form} />}>
      <PagedList
        dense
        list={list}
        keyOf={({ id }) => id}
        toolbar={<SearchField label={t.communities.search} value={search} onChange={setSearch} />}
        header={assigned.length > 0 && <Notice tone="neutral" message={t.users.assignHint} />}
        empty={search.trim() ? <NoMatches /> : <NoCommunities />}
        renderItem={({ id, label, description }) => (
          <CheckRow
            label={label}
            description={description}
            checked={ticked.includes(id)}
            onPress={() => toggle(id)}
          />
        )}
      />
    </Screen>
  );
}
