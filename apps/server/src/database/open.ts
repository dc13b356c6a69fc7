import { Kysely } from 'kysely';
import { OperatorError } from '../operatorError';
import { LocalFeed } from '../records/localFeed';
import { PostgresFeed } from '../records/postgresFeed';
import { migrate } from './migrate';
import { isPostgresUrl, postgresDialect } from './postgres';
import type { Database, Schema } from './schema';
import { sqliteDialect } from './sqlite';

async function connect(location: string, isPostgres: boolean) {
  let db: Database | undefined;
  try {
    const dialect = isPostgres ? postgresDialect(location) : sqliteDialect(location);
    db = new Kysely<Schema>({ dialect });
    await migrate(db, isPostgres ? 'postgres' : 'sqlite');
    return db;
  } catch (error) {
    await db?.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    // The URL itself may hold a password.
    const name = isPostgres ? 'the database at DATABASE_URL' : location;
    throw new OperatorError(`Cannot open ${name}: ${message || code}`);
  }
}

/** Opens a SQLite file, `:memory:` or a PostgreSQL URL, and brings its schema up to date. */
export async function openDatabase(location: string) {
  const isPostgres = isPostgresUrl(location);
  const db = await connect(location, isPostgres);
  const shared = isPostgres ? await PostgresFeed.open(location) : undefined;
  const close = async () => {
    await shared?.close();
    await db.destroy();
  };
  return { db, feed: shared ?? new LocalFeed(), close };
}
