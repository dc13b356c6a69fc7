import type { Row, Table } from '@ngo/domain';
import { findRow, readDraft, type Reader } from '@ngo/offline';
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { toast, type Loadable } from '@/components';
import type { Typed } from '@/components/form';
import { useSession } from '@/context/session';
import { t } from '@/i18n';

export interface Draft<T extends Table> {
  /** The row as the form first opened it, so that a draft never overwrites a later edit unseen. */
  opened?: Row<T>;
  values?: Typed;
}

/** A draft belongs to a screen and its params. */
export function useDraftKey(): string {
  const { name, params = {} } = useRoute();
  const given = Object.entries(params).filter(([, value]) => value !== undefined);
  return `${name}/${given.sort().join('/')}`;
}

async function read<T extends Table>(sql: Reader, key: string, table: T, id: string | undefined) {
  const opened = id ? await findRow(sql, table, id) : undefined;
  if (opened === null) return null;
  return ((await readDraft(sql, key)) ?? { opened }) as Draft<T>;
}

/** Reads, once, what a form starts from: its draft if one was left, or else the row. */
export function useOpening<T extends Table>(
  { key, table, id }: { key: string; table: T; id: string | undefined },
  onOpen: (draft: Draft<T>) => void,
): Loadable<Draft<T> | null> {
  const { store } = useSession().workspace;
  const [state, setState] = useState<{ data?: Draft<T> | null; error?: unknown }>({});
  const open = useEffectEvent((data: Draft<T> | null) => {
    if (data) onOpen(data);
    if (data?.values) toast(t.form.draftRestored, { tone: 'info' });
    setState({ data });
  });
  const failed = Boolean(state.error);
  useEffect(() => {
    if (failed) return;
    store
      .read((sql) => read(sql, key, table, id))
      .then(
        (data) => open(data),
        (error: unknown) => setState({ error }),
      );
  }, [store, key, table, id, failed]);
  return { data: state.data, error: state.error, retry: () => setState({}) };
}
