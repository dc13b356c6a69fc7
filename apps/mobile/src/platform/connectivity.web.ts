import type { connectivity as native } from './connectivity';

/** In Chromium NetInfo listens only for a change of connection type, and misses these events. */
export const connectivity: typeof native = {
  isOnline: () => navigator.onLine,
  onChange(listener) {
    const stop = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), { signal: stop.signal });
    }
    return () => stop.abort();
  },
};
