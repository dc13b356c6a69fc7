import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { requireKnownVersion } from '../database/migrate';
import { OperatorError } from '../operatorError';
import { copyDatabase, timedName } from './backup';

function inspect<T>(file: string, readonly: boolean, look: (database: Sqlite.Database) => T) {
  const database = new Sqlite(file, { readonly, timeout: 0 });
  try {
    return look(database);
  } finally {
    database.close();
  }
}

function checkBackup(backup: string) {
  if (!existsSync(backup)) throw new OperatorError(`There is no file at ${backup}.`);
  try {
    inspect(backup, true, (database) => {
      if (database.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error();
      database.prepare('select name from server_state');
      requireKnownVersion(database.prepare('select version from migrations').all().length);
    });
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`${backup} is damaged, or is not a backup of NGO Management.`);
  }
}

function requireUnused(file: string) {
  try {
    // Only a database's sole user can take it out of WAL mode.
    inspect(file, false, (database) => database.pragma('journal_mode = DELETE'));
  } catch (error) {
    // Any other failure means a damaged database, which is what a restore is for.
    if (!(error instanceof Sqlite.SqliteError) || !error.code.startsWith('SQLITE_BUSY')) return;
    throw new OperatorError('The database is in use. Stop the server, then restore.');
  }
}

/** Puts a backup in the database's place. Gives where the replaced database is kept, if any. */
export async function restoreDatabase(backup: string, file: string, now: number) {
  checkBackup(backup);
  const replaces = existsSync(file);
  if (replaces) requireUnused(file);
  const incoming = `${file}.incoming`;
  await copyDatabase(backup, incoming);

  const kept = join(dirname(file), timedName('before-restore', now));
  for (const part of ['-wal', '']) {
    if (existsSync(file + part)) await rename(file + part, kept + part);
  }
  await rm(`${file}-shm`, { force: true });
  await rename(incoming, file);
  return replaces ? kept : undefined;
}
