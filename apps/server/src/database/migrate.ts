import { sql } from 'kysely';
import { OperatorError } from '../operatorError';
import { first } from './migrations/001-first';
import { authSubject } from './migrations/002-auth-subject';
import { mergedIndex } from './migrations/003-merged-index';
import { grantsIndex } from './migrations/004-grants-index';
import type { Database } from './schema';

const MIGRATIONS = [first, authSubject, mergedIndex, grantsIndex];
const MIGRATION_LOCK = 4_000_001;

export function requireKnownVersion(version: number) {
  if (version > MIGRATIONS.length) {
    throw new OperatorError('This database is from a newer release. Upgrade ngo-management.');
  }
}

/** Applies what is missing in one transaction, one process at a time. */
export function migrate(database: Database, engine: 'sqlite' | 'postgres') {
  return database.transaction().execute(async (db) => {
    if (engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
    }
    await sql`create table if not exists migrations (version integer primary key)`.execute(db);
    let version = (await sql`select version from migrations`.execute(db)).rows.length;
    requireKnownVersion(version);
    for (const statements of MIGRATIONS.slice(version)) {
      for (const statement of statements) await sql.raw(statement).execute(db);
      await sql`insert into migrations values (${++version})`.execute(db);
    }
  });
}
