import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

const numbers = new Map<unknown, number>();

/** A query is known by its function, which must therefore be declared outside any component. */
export function queryKey(kind: 'local' | 'online', query: unknown, args: unknown[]) {
  if (!numbers.has(query)) numbers.set(query, numbers.size);
  return [kind, numbers.get(query), ...args];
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
