import { existsSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { HOUR, resetBody } from '@ngo/domain';
import { findAccount } from '../auth/accounts';
import { CODE_LIFETIME, issueCode } from '../auth/codes';
import { issueSetupCode } from '../auth/setup';
import { copyDatabase, timedName } from '../backups/backup';
import { restoreDatabase } from '../backups/restore';
import { openDatabase } from '../database/open';
import type { Database } from '../database/schema';
import { OperatorError } from '../operatorError';
import type { Settings } from './settings';
import { setupLink } from './transport';

function requireDatabase({ DATABASE_URL, database, dataDir }: Settings) {
  if (DATABASE_URL || existsSync(database)) return;
  throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR as for the server.`);
}

async function withDatabase<T>(settings: Settings, work: (db: Database) => Promise<T>) {
  requireDatabase(settings);
  const { db, close } = await openDatabase(settings.database);
  return work(db).finally(close);
}

function requireEmbedded({ DATABASE_URL }: Settings, tool: string) {
  if (DATABASE_URL) throw new OperatorError(`DATABASE_URL is set. For PostgreSQL, use ${tool}.`);
}

export async function createOrganization(settings: Settings) {
  const code = await withDatabase(settings, (db) => issueSetupCode({ db, now: Date.now }));
  console.log(`Set up the new organization within a day: ${setupLink(settings, code)}`);
}

export async function resetAdmin(settings: Settings, typed?: string) {
  const email = resetBody.safeParse({ email: typed }).data?.email;
  if (!email) throw new OperatorError('Name the administrator: reset-admin name@example.org');
  const code = await withDatabase(settings, async (db) => {
    const { user } = (await findAccount(db, 'email', email)) ?? {};
    if (user?.role !== 'admin' || user.status === 'deactivated') {
      throw new OperatorError(`${email} is not an administrator, or has been deactivated.`);
    }
    return issueCode({ db, now: Date.now }, user.id, 'reset');
  });
  console.log(`Reset code for ${email}: ${code}`);
  console.log(
    `Enter it in the app, with a new password, within ${CODE_LIFETIME.reset / HOUR} hours.`,
  );
}

export async function backUp(settings: Settings, destination?: string) {
  requireEmbedded(settings, 'pg_dump');
  requireDatabase(settings);
  const place = resolve(destination ?? settings.backupDir);
  const found = statSync(place, { throwIfNoEntry: false });
  const isFolder = !destination || destination.endsWith('/') || found?.isDirectory();
  if (found && !isFolder) throw new OperatorError(`${place} already exists. Choose another name.`);
  const target = isFolder ? join(place, timedName('backup', Date.now())) : place;
  await copyDatabase(settings.database, target);
  console.log(`Backed up to ${target}`);
}

export async function restore(settings: Settings, backup?: string) {
  requireEmbedded(settings, 'pg_restore');
  if (!backup) throw new OperatorError('Name the backup: restore FILE');
  const kept = await restoreDatabase(resolve(backup), settings.database, Date.now());
  console.log('Restored. Start the server, and devices will send what the backup lacks.');
  if (kept) console.log(`The replaced database is kept as ${kept}`);
}
