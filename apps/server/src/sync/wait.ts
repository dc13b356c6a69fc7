import type { Context } from '../context';
import type { Caller } from '../http/caller';
import { openRound } from './round';
import { findStretch } from './stretch';

/** Answers once there is something for this device to pull, or when `signal` ends the wait. */
export async function waitForChange(
  { db, feed }: Context,
  caller: Caller,
  since: string,
  signal: AbortSignal,
): Promise<boolean> {
  let mine: Set<string> | undefined;
  let wake: (changed: boolean) => void = () => {};
  const woken = new Promise<boolean>((resolve) => (wake = resolve));
  // Listening starts before the check, so that no commit falls between the two.
  const stop = feed.subscribe(caller.orgId, ({ audiences }) => {
    if (!audiences || audiences.some((audience) => mine?.has(audience) ?? true)) wake(true);
  });
  signal.addEventListener('abort', () => wake(false));
  if (signal.aborted) wake(false);
  try {
    const round = await openRound(db, caller, since);
    const { tables, departed } = await findStretch(db, round, 1);
    if (round.scope || tables.length > 0 || departed) return true;
    const { id, role } = caller.user;
    if (role === 'field') mine = new Set([...round.settled, 'organization', id]);
    return await woken;
  } finally {
    stop();
  }
}
