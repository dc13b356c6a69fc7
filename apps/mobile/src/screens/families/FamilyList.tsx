import { searchFamilies, type FamilySearch } from '@ngo/offline';
import { useState } from 'react';
import {
  Card,
  Chip,
  EmptyState,
  FilterBar,
  NoMatches,
  optionsOf,
  PagedList,
  SearchField,
  UnsentMark,
} from '@/components';
import { usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';

const text = t.families;

/** The households of one community, or of all, with search and filters. */
export function FamilyList({ communityId }: { communityId?: string }) {
  const { navigate } = useAppNavigation();
  const [search, setSearch] = useState<FamilySearch>({ text: '' });
  const list = usePagedQuery(searchFamilies, { ...search, communityId });
  const refine = (change: Partial<FamilySearch>) => setSearch({ ...search, ...change });
  const toolbar = (
    <>
      <SearchField label={text.search} value={search.text} onChange={(text) => refine({ text })} />
      <FilterBar>
        {(['disability', 'beneficiary'] as const).map((flag) => (
          <Chip
            key={flag}
            label={text[flag]}
            selected={Boolean(search[flag])}
            onPress={() => refine({ [flag]: !search[flag] })}
          />
        ))}
        {optionsOf(text.incomes).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={search.income === value}
            onPress={() => refine({ income: search.income === value ? undefined : value })}
          />
        ))}
      </FilterBar>
    </>
  );
  return (
    <PagedList
      list={list}
      keyOf={({ id }) => id}
      toolbar={toolbar}
      empty={
        Object.values(search).some(Boolean) ? (
          <NoMatches />
        ) : (
          <EmptyState icon="home-plus-outline" title={text.none} message={text.noneHint} />
        )
      }
      renderItem={(household) => (
        <Card
          title={household.head_name}
          subtitle={household.address}
          pill={<UnsentMark row={household} />}
          lines={[
            [text.found, household.found.join(', ')],
            [text.community, !communityId && household.community],
            [text.phone, household.phone],
            [text.size, household.size],
          ]}
          onPress={() => navigate('Household', { id: household.id })}
        />
      )}
    />
  );
}
