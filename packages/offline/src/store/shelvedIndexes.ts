import { TABLES } from '@ngo/domain';
import type { Sql } from '../ports';
import { FILLING_CACHE, READING_CACHE, SORTING_CACHE } from './pageCache';

// Sorting all rows into an index once is several times quicker than keeping it up row by row.

/** Drops the synced tables' indexes, and keeps the SQL that builds them. */
export async function shelveIndexes(sql: Sql) {
  await sql.run(
    `insert into shelved_indexes select name, sql from sqlite_master
    where type = 'index' and sql is not null and tbl_name in (${TABLES.map(() => '?').join()})`,
    [...TABLES],
  );
  const shelved = await sql.all<{ name: string }>('select name from shelved_indexes');
  const drops = shelved.map(({ name }) => `drop index if exists "${name}"`);
  await sql.exec([...drops, FILLING_CACHE].join(';'));
}

export const hasShelvedIndexes = async (sql: Sql) =>
  (await sql.all('select 1 from shelved_indexes limit 1')).length > 0;

export async function rebuildIndexes(sql: Sql) {
  const shelved = await sql.all<{ sql: string }>('select sql from shelved_indexes');
  if (shelved.length === 0) return;
  const builds = shelved.map((index) => index.sql);
  await sql.exec(
    [SORTING_CACHE, ...builds, 'delete from shelved_indexes', READING_CACHE].join(';'),
  );
}
