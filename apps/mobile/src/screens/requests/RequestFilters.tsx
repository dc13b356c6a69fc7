import type { RequestStatus } from '@ngo/domain';
import { communityOptions, countRequests, type RequestFilter } from '@ngo/offline';
import { useState } from 'react';
import { Chip, ChipGroup, FilterBar, optionsOf } from '@/components';
import { PickerSheet } from '@/components/form';
import { useLocalQuery, useNow, useRecord, useSession } from '@/hooks';
import { t } from '@/i18n';

const text = t.requests;

export type StatusView = RequestStatus | 'active' | 'all';
export const statusViews = optionsOf<StatusView>({
  active: text.views.active,
  ...text.statuses,
  all: text.views.all,
});

interface Props {
  filter: RequestFilter;
  onChange: (change: RequestFilter) => void;
}

export function RequestFilters({ filter, onChange }: Props) {
  const { user } = useSession();
  const { today } = useNow();
  const [picking, setPicking] = useState(false);
  const { status, ...others } = filter;
  const counts = useLocalQuery(countRequests, others).data;
  const community = useRecord('communities', filter.communityId).data;
  const toggle = (label: string, key: keyof RequestFilter, on: RequestFilter) => (
    <Chip
      key={label}
      label={label}
      selected={Boolean(filter[key])}
      onPress={() => onChange(filter[key] ? { [key]: undefined } : on)}
    />
  );
  return (
    <>
      <FilterBar>
        <ChipGroup<StatusView>
          label={text.status}
          value={status ?? 'all'}
          options={statusViews.map(({ value, label }) => ({
            value,
            label: counts ? text.counted(label, counts[value]) : label,
          }))}
          onChange={(view) => onChange({ status: view === 'all' ? undefined : view })}
        />
      </FilterBar>
      <FilterBar>
        {filter.age && toggle(text.ageRange(filter.age.min, filter.age.max), 'age', {})}
        {filter.ownedBy && toggle(text.mine, 'ownedBy', {})}
        <Chip
          label={community?.name ?? text.community}
          selected={Boolean(filter.communityId)}
          onPress={() => setPicking(true)}
        />
        {toggle(text.assignedToMe, 'assigneeId', { assigneeId: user.id, unassigned: undefined })}
        {toggle(text.unassigned, 'unassigned', { unassigned: true, assigneeId: undefined })}
        {toggle(text.overdue, 'overdueOn', { overdueOn: today })}
        <ChipGroup
          label={text.priority}
          value={filter.priority}
          options={[
            { value: undefined, label: text.anyPriority },
            ...optionsOf(text.priorities).reverse(),
          ]}
          onChange={(priority) => onChange({ priority })}
        />
      </FilterBar>
      {picking && (
        <PickerSheet
          title={text.community}
          value={filter.communityId}
          noneLabel={text.allCommunities}
          query={communityOptions}
          args={[]}
          onPick={(option) => onChange({ communityId: option?.id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
