import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { toTimestamp } from '@ngo/domain';
import Sqlite from 'better-sqlite3';

const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;

export const timedName = (kind: string, now: number) =>
  `${kind}-${toTimestamp(now).replaceAll(':', '')}.sqlite`;

/** Copies a database as of one moment, while it is in use. `target` appears whole or not at all. */
export async function copyDatabase(file: string, target: string) {
  await mkdir(dirname(target), { recursive: true });
  const partial = `${target}.partial`;
  await rm(partial, { force: true });
  const source = new Sqlite(file, { readonly: true });
  try {
    // Outside a read transaction, each write by the server would start the copy again.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(partial);
    const copy = new Sqlite(partial);
    copy.pragma('journal_mode = DELETE');
    copy.close();
    const written = await open(partial, 'r+');
    await written.sync().finally(() => written.close());
    await rename(partial, target);
  } finally {
    source.close();
    await rm(partial, { force: true });
  }
}

/** Makes today's backup unless it is there, and then removes all but the newest `keep`. */
export async function backUpDaily(file: string, folder: string, keep: number, now: number) {
  const today = `daily-${toTimestamp(now).slice(0, 10)}.sqlite`;
  if (existsSync(join(folder, today))) return;
  await copyDatabase(file, join(folder, today));
  const others = (await readdir(folder)).filter((name) => DAILY.test(name) && name !== today);
  const surplus = others
    .sort()
    .reverse()
    .slice(keep - 1);
  for (const name of surplus) await rm(join(folder, name));
}
