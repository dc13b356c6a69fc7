import { createHash } from 'node:crypto';
import { MINUTE } from '@ngo/domain';
import { ApiError } from '../http/apiError';
import type { AuthContext } from './authContext';

export const ATTEMPT_PERIOD = 15 * MINUTE;
const TRIES_FROM_ONE_ADDRESS = 10;
const TRIES_FROM_ANYWHERE = 100;

const digest = (text: string) => createHash('sha256').update(text).digest('base64url');

/**
 * Counts a try at `target`, such as one account's password, and refuses past the limit. A whole
 * office shares an address, so a try that proves right is taken back with the function this gives.
 */
export async function countAttempt(context: AuthContext, target: string, address: string) {
  const { db, rateLimits } = context;
  if (!rateLimits) return async () => {};
  const period = Math.floor(context.now() / ATTEMPT_PERIOD);
  const limits = new Map([
    [digest(`${target} ${address}`), TRIES_FROM_ONE_ADDRESS],
    [digest(target), TRIES_FROM_ANYWHERE],
  ]);
  for (const [subject, limit] of limits) {
    const { tries } = await db
      .insertInto('attempts')
      .values({ subject, period, tries: 1 })
      .onConflict((conflict) =>
        conflict
          .columns(['subject', 'period'])
          .doUpdateSet((set) => ({ tries: set('attempts.tries', '+', 1) })),
      )
      .returning('tries')
      .executeTakeFirstOrThrow();
    if (tries > limit) {
      throw new ApiError(429, 'rate_limited', 'Too many tries. Try again in 15 minutes.');
    }
  }
  return async () => {
    await db
      .updateTable('attempts')
      .set((set) => ({ tries: set('tries', '-', 1) }))
      .where('subject', 'in', [...limits.keys()])
      .where('period', '=', period)
      .execute();
  };
}
