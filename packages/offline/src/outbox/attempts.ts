import type { Sql } from '../ports';
import type { Reader } from '../store/store';
import { backoff } from '../sync/pace';
import { readEntries, writeEntries } from './entries';

const TRIES_BEFORE_FAILED = 5;

/** Puts entries that were being sent back in line. With a `failure`, the attempt counts as a try. */
export async function releaseSending(sql: Sql, failure?: { message: string; at: number }) {
  const entries = (await readEntries(sql, `state = 'sending'`)).map((entry) => {
    const tries = entry.tries + (failure ? 1 : 0);
    const state = tries >= TRIES_BEFORE_FAILED ? ('failed' as const) : ('pending' as const);
    const retry = failure && { error: failure.message, nextAttemptAt: failure.at + backoff(tries) };
    return { ...entry, ...retry, tries, state };
  });
  await writeEntries(sql, entries);
}

/** When the first change that is still backing off may go again. */
export async function nextAttemptAfter(sql: Reader, now: number): Promise<number> {
  const [next] = await sql.all<{ at: number | null }>(
    `select min(at) as at from (select details ->> '$.nextAttemptAt' as at from outbox where tries > 0)
    where at > ?`,
    [now],
  );
  return next?.at ?? Infinity;
}
