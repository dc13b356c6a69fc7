import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useId, useSyncExternalStore } from 'react';

const numbers = new Map<unknown, number>();
const numberOf = (query: unknown) =>
  numbers.get(query) ?? numbers.set(query, numbers.size).size - 1;

/**
 * A query is known by its function, which must therefore be declared outside any component. No two
 * components share a result: a form keeps the first that it gets, and one left by another may be stale.
 */
export function useQueryKey(kind: 'local' | 'online', query: unknown, args: unknown[]) {
  return [kind, useId(), numberOf(query), ...args];
}

/** Screens left open behind the current one catch up when they return, not at every change. */
export function useIsInFront(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
