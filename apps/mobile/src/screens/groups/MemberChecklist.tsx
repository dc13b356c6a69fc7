import { listChecklist, tickedMembers, type Checklist, type ChecklistMember } from '@ngo/offline';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow, EmptyState, NoMatches, PagedList, SearchField } from '@/components';
import { useLocalQuery, usePagedQuery } from '@/hooks';
import { t } from '@/i18n';
import { space } from '@/theme';

const text = t.groups;

interface Props {
  communityId: string;
  checklist: Checklist;
  /** Ticks and unticks that are not saved yet, by member. */
  unsaved?: Record<string, boolean>;
  onTick: (memberId: string, ticked: boolean) => unknown;
  /** Stays above the search field. */
  summary?: ReactNode;
  /** Leads the list while nothing is searched. */
  header?: ReactNode;
}

export function MemberChecklist({
  communityId,
  checklist,
  unsaved,
  onTick,
  summary,
  header,
}: Props) {
  const [search, setSearch] = useState('');
  const list = usePagedQuery(listChecklist, search, communityId, checklist);
  // Apart from the list, whose page for an earlier search is shown again before it is re-read.
  const ticked = new Set(useLocalQuery(tickedMembers, checklist).data);
  function row({ id, name, head_name }: ChecklistMember) {
    const checked = unsaved?.[id] ?? ticked.has(id);
    return (
      <CheckRow
        label={name}
        description={t.households.of(head_name)}
        checked={checked}
        onPress={() => onTick(id, !checked)}
      />
    );
  }
  const nobody = (
    <EmptyState
      icon="account-search-outline"
      title={text.nobodyHere}
      message={text.nobodyHereHint}
    />
  );
  return (
    <PagedList
      dense
      list={list}
      keyOf={({ id }) => id}
      toolbar={
        <>
          {summary && <View style={styles.summary}>{summary}</View>}
          <SearchField label={text.searchMembers} value={search} onChange={setSearch} />
        </>
      }
      header={!search && header}
      empty={search.trim() ? <NoMatches /> : nobody}
      renderItem={row}
    />
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: space.sm } });
