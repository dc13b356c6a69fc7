import type { Field, Value } from './fields';

export type Values = Record<string, Value>;
export type Problems = Record<string, string>;

type Fields = Record<string, Field>;
export type ValuesOf<F extends Fields> = {
  [K in keyof F]: F[K] extends Field<infer T> ? T : never;
};

export interface Entity<F extends Fields = Fields, D extends Values = Values> {
  /** What a person may set. */
  fields: F;
  /** What the rules set, with each column's value on a new row. */
  derived: D;
  /** Whose devices hold the rows: a community's workers, everyone, or administrators alone. */
  audience: 'community' | 'organization' | 'admins';
  /** The lowest role that may write through sync. */
  writer: 'field' | 'admin' | 'server';
  /** The link that gives the row its community. */
  parent?: string;
  /** Fields that only an administrator may set. */
  adminFields?: string[];
  /** Columns that are blank on a field worker's device. */
  privateColumns?: string[];
  /** Fields that change, and conflict, as one. */
  together?: string[][];
  /** Fields whose changes are kept in the row's `trail`, for timelines that work offline. */
  trailed?: string[];
  /** The two links that the row joins, and from which it takes its id. */
  pair?: [string, string];
  /** Rules across fields. A field that failed its own schema is undefined here. */
  check?(values: Partial<ValuesOf<F>>, today: string): Record<string, string | false | undefined>;
}

export const entity = <F extends Fields, D extends Values>(description: Entity<F, D>) =>
  description;

/** A derived text column that starts empty. */
export const unset = null as string | null;
