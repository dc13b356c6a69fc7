import { createHash, randomInt } from 'node:crypto';
import { DAY, HOUR, normalizeCode } from '@ngo/domain';
import type { Context } from '../context';
import { ApiError } from '../http/apiError';

// No vowels, and nothing that can be taken for 0, 1, 2, 5 or 8.
const ALPHABET = 'CDFGHJKMNPQRTVWX34679';
export const CODE_LIFETIME = { invitation: 7 * DAY, reset: 2 * HOUR, setup: DAY };

export type Store = Pick<Context, 'db' | 'now'>;

export function randomCode(groups = 3) {
  const group = () => [0, 1, 2].map(() => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: groups }, group).join('-');
}

export const hashCode = (owner: string, code: string) =>
  createHash('sha256')
    .update(`${owner}/${normalizeCode(code)}`)
    .digest('base64url');

export const invalidCode = (status = 400) =>
  new ApiError(status, 'invalid_code', 'This code is wrong, used or expired. Ask for a new one.');

export async function issueCode(
  { db, now }: Store,
  owner: string,
  purpose: keyof typeof CODE_LIFETIME,
) {
  const code = randomCode(purpose === 'setup' ? 5 : 3);
  const expires_at = now() + CODE_LIFETIME[purpose];
  await db
    .insertInto('codes')
    .values({ owner, hash: hashCode(owner, code), expires_at })
    .execute();
  return code;
}

export async function redeemCode({ db, now }: Store, owner: string, code: string) {
  const { numDeletedRows } = await db
    .deleteFrom('codes')
    .where('owner', '=', owner)
    .where('hash', '=', hashCode(owner, code))
    .where('expires_at', '>', now())
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

export async function voidCodes(db: Store['db'], owner: string) {
  await db.deleteFrom('codes').where('owner', '=', owner).execute();
}
