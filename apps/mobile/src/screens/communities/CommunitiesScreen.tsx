import { listCommunities } from '@ngo/offline';
import { useState } from 'react';
import {
  AddButton,
  Card,
  NoMatches,
  PagedList,
  Screen,
  SearchField,
  UnsentMark,
} from '@/components';
import { usePagedQuery, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { NoCommunities } from './NoCommunities';

const text = t.communities;

export function CommunitiesScreen() {
  const { isAdmin } = useSession();
  const { navigate } = useAppNavigation();
  const [search, setSearch] = useState('');
  const list = usePagedQuery(listCommunities, search);
  return (
    <Screen
      scroll={false}
      floating={
        isAdmin && <AddButton label={text.add} onPress={() => navigate('CommunityForm', {})} />
      }
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        toolbar={<SearchField label={text.search} value={search} onChange={setSearch} />}
        empty={search.trim() ? <NoMatches /> : <NoCommunities withButton={false} />}
        renderItem={(community) => (
          <Card
            title={community.name}
            pill={<UnsentMark row={community} />}
            lines={[
              [text.type, text.types[community.type]],
              [text.district, community.district],
              [text.households, community.households.toLocaleString()],
            ]}
            onPress={() => navigate('Community', { id: community.id })}
          />
        )}
      />
    </Screen>
  );
}
