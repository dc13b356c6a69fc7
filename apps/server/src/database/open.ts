import { Kysely } from 'kysely';
import { LocalFeed } from '../records/localFeed';
import { PostgresFeed } from '../records/postgresFeed';
import { migrate } from './migrate';
import { isPostgresUrl, postgresDialect } from './postgres';
import type { Schema } from './schema';
import { sqliteDialect } from './sqlite';

/** Opens a SQLite file, `:memory:` or a PostgreSQL URL, and brings its schema up to date. */
export async function openDatabase(location: string) {
  const isPostgres = isPostgresUrl(location);
  const dialect = isPostgres ? postgresDialect(location) : sqliteDialect(location);
  const db = new Kysely<Schema>({ dialect });
  try {
    await migrate(db, isPostgres ? 'postgres' : 'sqlite');
    const shared = isPostgres ? await PostgresFeed.open(location) : undefined;
    const close = async () => {
      await shared?.close();
      await db.destroy();
    };
    return { db, feed: shared ?? new LocalFeed(), close };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
