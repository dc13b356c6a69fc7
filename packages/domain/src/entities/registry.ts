import { v5 as nameBasedId } from 'uuid';
import { communities, group_members, groups } from './communities';
import { contributions, donors, interactions } from './donors';
import type { Entity, Values, ValuesOf } from './entity';
import { households, members } from './families';
import type { Link } from './fields';
import { community_assignments, organizations, users } from './organization';
import { attendance, initiatives, sessions, trainings } from './programmes';
import { request_updates, service_records, service_requests, service_types } from './services';
import { TABLES, type Table } from './tables';

const described = {
  organizations,
  users,
  communities,
  community_assignments,
  service_types,
  initiatives,
  households,
  members,
  groups,
  group_members,
  service_requests,
  request_updates,
  service_records,
  trainings,
  sessions,
  attendance,
  donors,
  contributions,
  interactions,
};

export const ENTITIES: Record<Table, Entity> = described;

type RowMeta = {
  id: string;
  created_at: string;
  updated_at: string;
  created_by: string;
  version: number;
  deleted: boolean;
};
export type FieldValues<T extends Table> = ValuesOf<(typeof described)[T]['fields']>;
export type AnyRow = RowMeta & Values;
export type Row<T extends Table> = AnyTableRows[T];
type AnyTableRows = {
  [T in Table]: RowMeta & FieldValues<T> & (typeof described)[T]['derived'];
};

export function perTable<T>(derive: (entity: Entity, table: Table) => T): Record<Table, T> {
  const entries = TABLES.map((table) => [table, derive(ENTITIES[table], table)]);
  return Object.fromEntries(entries) as Record<Table, T>;
}

const META_COLUMNS = ['id', 'created_at', 'updated_at', 'created_by', 'version', 'deleted'];

/** The synced columns of each table. */
export const COLUMNS = perTable(({ fields, derived }) => [
  ...META_COLUMNS,
  ...Object.keys(fields),
  ...Object.keys(derived),
]);

const FLAG_COLUMNS = perTable(({ fields }) => [
  'deleted',
  ...Object.keys(fields).filter((name) => fields[name]?.kind === 'boolean'),
]);

/** What each table points to. */
export const LINKS = perTable(({ fields }) =>
  Object.entries(fields).flatMap(([field, { link }]) => (link ? [{ field, ...link }] : [])),
);

/** What points to each table. */
export const BACKLINKS = perTable<({ field: string } & Link)[]>((_, target) =>
  TABLES.flatMap((table) =>
    LINKS[table].filter((link) => link.table === target).map((link) => ({ ...link, table })),
  ),
);

/** The column that holds a row's community, in tables that belong to one. */
export const COMMUNITY_COLUMN = perTable(({ audience }, table) =>
  audience !== 'community' ? undefined : table === 'communities' ? 'id' : 'community_id',
);

export function communityOf(table: Table, row: Values): string | undefined {
  const column = COMMUNITY_COLUMN[table];
  return column && (row[column] as string);
}

/** Both databases keep flags as 0 and 1. */
export function fromStored<T extends Table>(table: T, stored: object): Row<T> {
  const row: Values = {};
  for (const column of COLUMNS[table]) row[column] = (stored as Values)[column] ?? null;
  for (const column of FLAG_COLUMNS[table]) row[column] = Boolean(row[column]);
  return row as Row<T>;
}

export const toStored = (value: Values[string] | undefined) =>
  typeof value === 'boolean' ? Number(value) : (value ?? null);

/** The id of a row that joins two others, the same on every device. */
export function pairId(table: Table, values: Record<string, unknown>): string | undefined {
  const ids = ENTITIES[table].pair?.map((field) => values[field]);
  return ids?.every(Boolean)
    ? nameBasedId(`${table}/${ids.join('/')}`, nameBasedId.URL)
    : undefined;
}
