import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';

const CACHED_STATEMENTS = 500;
// Longer statements are bulk inserts, whose text changes with the number of rows.
const LONGEST_CACHED = 10_000;

/** With WAL and `synchronous=FULL`, a commit returns only once it is on disk. */
export function sqliteDialect(file: string) {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // In a longer log a busy page is written many times, and copied to the database once.
  database.pragma('wal_autocheckpoint = 8000');
  database.pragma('cache_size = -65536');
  database.pragma('temp_store = MEMORY');

  const statements = new LruMap<Sqlite.Statement<unknown[]>>(CACHED_STATEMENTS);
  function prepare(text: string) {
    const statement = statements.get(text) ?? database.prepare(text);
    if (text.length <= LONGEST_CACHED) statements.set(text, statement);
    return statement;
  }
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
}
