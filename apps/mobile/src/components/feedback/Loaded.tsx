import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { EmptyState, ErrorState } from './EmptyState';
import { Screen } from '../Screen';
import { Skeleton } from './Skeleton';

export interface Loadable<Data> {
  /** Undefined while loading. */
  data: Data | undefined;
  error: unknown;
  retry: () => void;
}

interface Props<Data> {
  query: Loadable<Data>;
  /** For a part of a screen rather than a whole one. */
  inline?: boolean;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Shows a skeleton, an error, or that the record is gone, unless there is data for its children. */
export function Loaded<Data>({ query: { data, error, retry }, inline, children }: Props<Data>) {
  if (data !== undefined && data !== null) return children(data);
  let state = <Skeleton cards={inline ? 1 : 3} />;
  if (error) state = <ErrorState error={error} onRetry={retry} />;
  else if (data === null) {
    state = <EmptyState icon="file-hidden" title={t.common.gone} message={t.common.goneHint} />;
  }
  return inline ? state : <Screen>{state}</Screen>;
}
