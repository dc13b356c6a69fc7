import { countFollowUpsDue, listDonors, type DonorFilter } from '@ngo/offline';
import { useState } from 'react';
import {
  AddButton,
  Card,
  ChipGroup,
  EmptyState,
  FilterBar,
  NoMatches,
  Notice,
  optionsOf,
  PagedList,
  Screen,
  SearchField,
} from '@/components';
import { formatDay, formatMoney } from '@/format';
import { useLocalQuery, useNow, usePagedQuery, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { DonorPills } from './DonorPills';

const text = t.donors;
const filters = optionsOf<DonorFilter>({ all: text.all, ...text.stages, due: text.due });

function NoDonors({ filtered }: { filtered: boolean }) {
  const [title, message] = filtered
    ? [text.noneHere, text.noneHereHint]
    : [text.empty, text.emptyHint];
  return <EmptyState icon="hand-heart-outline" title={title} message={message} />;
}

export function DonorsScreen() {
  const { currency } = useSession().organization;
  const { navigate } = useAppNavigation();
  const { today } = useNow();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<DonorFilter>('all');
  const list = usePagedQuery(listDonors, today, filter, search);
  const due = useLocalQuery(countFollowUpsDue, today).data ?? 0;
  return (
    <Screen
      scroll={false}
      floating={<AddButton label={text.add} onPress={() => navigate('DonorForm', {})} />}
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        toolbar={
          <>
            <SearchField label={text.search} value={search} onChange={setSearch} />
            <FilterBar>
              <ChipGroup label={text.stage} options={filters} value={filter} onChange={setFilter} />
            </FilterBar>
          </>
        }
        header={
          due > 0 &&
          filter === 'all' &&
          !search && (
            <Notice
              tone="warning"
              message={text.dueNotice(due)}
              action={{ label: text.showDue, onPress: () => setFilter('due') }}
            />
          )
        }
        empty={search.trim() ? <NoMatches /> : <NoDonors filtered={filter !== 'all'} />}
        renderItem={(donor) => (
          <Card
            title={donor.name}
            pill={<DonorPills donor={donor} />}
            lines={[
              [text.total, formatMoney(donor.total, currency)],
              [text.lastGift, donor.last_gift && formatDay(donor.last_gift)],
              [text.followUp, donor.follow_up && formatDay(donor.follow_up)],
            ]}
            onPress={() => navigate('Donor', { id: donor.id })}
          />
        )}
      />
    </Screen>
  );
}
