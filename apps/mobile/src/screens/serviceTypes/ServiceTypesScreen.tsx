import { listServiceTypes } from '@ngo/offline';
import { useState } from 'react';
import {
  AddButton,
  Card,
  EmptyState,
  NoMatches,
  PagedList,
  Pill,
  Screen,
  SearchField,
  UnsentMark,
} from '@/components';
import { usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const text = t.serviceTypes;

export function ServiceTypesScreen() {
  const { navigate } = useAppNavigation();
  const [search, setSearch] = useState('');
  const list = usePagedQuery(listServiceTypes, search);
  const none = <EmptyState icon="hand-heart-outline" title={text.empty} message={text.emptyHint} />;
  return (
    <Screen
      scroll={false}
      floating={<AddButton label={text.add} onPress={() => navigate('ServiceTypeForm', {})} />}
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        toolbar={<SearchField label={text.search} value={search} onChange={setSearch} />}
        empty={search.trim() ? <NoMatches /> : none}
        renderItem={(type) => (
          <Card
            title={type.name}
            pill={
              <>
                {!type.active && <Pill label={text.deactivated} />}
                <UnsentMark row={type} />
              </>
            }
            lines={[[text.unit, type.unit]]}
            onPress={() => navigate('ServiceTypeForm', { id: type.id })}
          />
        )}
      />
    </Screen>
  );
}
