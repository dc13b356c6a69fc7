import type { Mergeable } from '@ngo/domain';
import { communityOptions, listLikelyPairs } from '@ngo/offline';
import { useState } from 'react';
import { Button, ChipGroup, EmptyState, PagedList, Screen, optionsOf } from '@/components';
import { PickerSheet, type PickerOption } from '@/components/form';
import { useLocalQuery, usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { PairCard } from './PairCard';

const text = t.duplicates;

export function DuplicatesScreen() {
  const [table, setTable] = useState<Mergeable>('households');
  const [picked, setPicked] = useState<PickerOption | null>(null);
  const [picking, setPicking] = useState(false);
  const first = useLocalQuery(communityOptions, { offset: 0, limit: 1 }, '').data?.[0];
  const community = picked ?? first;
  const list = usePagedQuery(listLikelyPairs, table, community?.id ?? '');
  return (
    <Screen scroll={false}>
      <PagedList
        list={list}
        keyOf={({ second }) => second.id}
        toolbar={
          <>
            {community && (
              <Button
                variant="tonal"
                icon="menu-down"
                label={`${text.community}: ${community.label}`}
                onPress={() => setPicking(true)}
              />
            )}
            <ChipGroup
              label={text.kind}
              options={optionsOf(text.kinds)}
              value={table}
              onChange={setTable}
            />
          </>
        }
        empty={
          <EmptyState icon="account-check-outline" title={text.none} message={text.noneHint} />
        }
        renderItem={(pair) => <PairCard table={table} pair={pair} />}
      />
      {picking && (
        <PickerSheet
          title={text.community}
          query={communityOptions}
          args={[]}
          value={community?.id}
          onPick={setPicked}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
