import type { ComponentType } from 'react';

interface Route {
  /** The header's title, until the screen sets its own with `useHeader`. */
  title: string;
  /** The address under its tab, such as `household/:id`. Other params go in the query string. */
  path: string;
  /** Called when the screen is first opened, so that its code is not run at launch. */
  screen: () => ComponentType<object>;
  adminOnly?: boolean;
}

/** Params must be strings, since a browser restores them from the address. */
export type Routes<Params extends Record<string, Record<string, string | undefined> | undefined>> =
  Record<keyof Params, Route>;
