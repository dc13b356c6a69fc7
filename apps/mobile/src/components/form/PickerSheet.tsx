import { useState, type ReactElement } from 'react';
import { usePagedQuery, type PagedQuery } from '@/hooks/useLocalQuery';
import { t } from '@/i18n';
import { CheckRow } from '../choices/CheckRow';
import { EmptyState, NoMatches } from '../feedback/EmptyState';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';

export interface PickerOption {
  id: string;
  label: string;
  description?: string | null;
}

export interface PickerSource<Args extends unknown[], Option extends PickerOption> {
  query: PagedQuery<[search: string, ...Args], Option>;
  /** What the query takes after the search text. */
  args: NoInfer<Args>;
  /** What to show when there is nothing to choose from. */
  empty?: ReactElement;
}

interface Props<Args extends unknown[], Option extends PickerOption> extends PickerSource<
  Args,
  Option
> {
  title: string;
  value: string | null | undefined;
  /** Offers a row that picks null. */
  noneLabel?: string;
  onPick: (option: Option | null) => void;
  onClose: () => void;
}

/** A searchable choice among records. It is open for as long as it is rendered. */
export function PickerSheet<Args extends unknown[], Option extends PickerOption>(
  props: Props<Args, Option>,
) {
  const { title, value, noneLabel, query, args, empty, onPick, onClose } = props;
  const [search, setSearch] = useState('');
  const list = usePagedQuery<[string, ...Args], Option>(query, search, ...args);
  const row = (label: string, option: Option | null) => (
    <CheckRow
      role="radio"
      label={label}
      description={option?.description ?? undefined}
      checked={option ? option.id === value : !value}
      onPress={() => {
        onClose();
        onPick(option);
      }}
    />
  );
  const nothing = empty ?? <EmptyState icon="playlist-remove" title={t.form.nothingToChoose} />;
  return (
    <Sheet visible kind="list" title={title} onClose={onClose}>
      <PagedList
        dense
        list={list}
        keyOf={({ id }) => id}
        toolbar={<SearchField label={t.common.search} value={search} onChange={setSearch} />}
        header={noneLabel && !search && row(noneLabel, null)}
        renderItem={(option) => row(option.label, option)}
        empty={search ? <NoMatches /> : nothing}
      />
    </Sheet>
  );
}
