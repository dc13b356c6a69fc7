import { fromStored, type Row, type Values } from '@ngo/domain';
import type { Database } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { Caller } from '../http/caller';

export interface Account extends Caller {
  passwordHash: string | null;
  passwordSetAt: number;
}

export const selectAccounts = (db: Database) =>
  db
    .selectFrom('accounts')
    .innerJoin('users', (join) =>
      join.onRef('users.org_id', '=', 'accounts.org_id').onRef('users.id', '=', 'user_id'),
    )
    .selectAll('users')
    .select(['accounts.password_hash', 'accounts.password_set_at']);

export const toAccount = (row: Values) =>
  ({
    orgId: row.org_id,
    user: fromStored('users', row),
    passwordHash: row.password_hash,
    passwordSetAt: row.password_set_at,
  }) as Account;

export async function findAccount(db: Database, by: 'email' | 'user_id', value: string) {
  const row = await selectAccounts(db).where(`accounts.${by}`, '=', value).executeTakeFirst();
  return row && toAccount(row);
}

export function requireActive({ status }: Row<'users'>) {
  if (status === 'invited') {
    const message = 'Activate this account with the code from your administrator.';
    throw new ApiError(403, 'awaiting_activation', message);
  }
  if (status === 'deactivated') {
    throw new ApiError(403, 'deactivated', 'An administrator has deactivated this account.');
  }
}

/** Sets a password, which voids every token issued so far. Gives the new `passwordSetAt`. */
export async function storePassword(
  db: Database,
  account: Pick<Account, 'user' | 'passwordSetAt'>,
  password_hash: string,
  now: number,
) {
  const password_set_at = Math.max(now, account.passwordSetAt + 1);
  await db
    .updateTable('accounts')
    .set({ password_hash, password_set_at })
    .where('user_id', '=', account.user.id)
    .execute();
  return password_set_at;
}

export async function storePushToken(db: Database, userId: string, token: string | null) {
  // On a shared phone the token passes to whoever signed in last.
  await db
    .updateTable('accounts')
    .set((set) => ({ push_token: set.case('user_id').when(userId).then(token).end() }))
    .where((where) => where('user_id', '=', userId).or('push_token', '=', token))
    .execute();
}
