import { ATTEMPT_PERIOD } from '../auth/attempts';
import { TOKEN_LIFETIME } from '../auth/tokens';
import type { Context } from '../context';

/** Forgets codes, sign-ins and counts of guesses that can no longer decide anything. */
export async function forgetExpired({ db, now }: Context) {
  const period = Math.floor(now() / ATTEMPT_PERIOD);
  await db.deleteFrom('codes').where('expires_at', '<', now()).execute();
  await db.deleteFrom('attempts').where('period', '<', period).execute();
  await db
    .deleteFrom('sign_ins')
    .where('used_at', '<', now() - 2 * TOKEN_LIFETIME.refresh)
    .execute();
}
