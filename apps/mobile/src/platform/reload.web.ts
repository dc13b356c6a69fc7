import type { InitialState, NavigationState } from '@react-navigation/native';

const KEY = 'screens';

const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
if (arrival?.type !== 'reload') sessionStorage.removeItem(KEY);

/** The address names one screen. This also has those behind it, for Back and Save to return to. */
export const screensBeforeReload = (): InitialState | undefined =>
  JSON.parse(sessionStorage.getItem(KEY) ?? 'null') ?? undefined;

/** Keeps the current tab's screens, or with no argument forgets them. */
export function rememberScreens(tabs?: NavigationState): void {
  if (!tabs) return sessionStorage.removeItem(KEY);
  const { name, state } = tabs.routes[tabs.index] ?? {};
  sessionStorage.setItem(KEY, JSON.stringify({ routes: [{ name, state }] }));
}
