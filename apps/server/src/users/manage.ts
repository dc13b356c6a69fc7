import type { FieldValues } from '@ngo/domain';
import { findAccount, storePushToken } from '../auth/accounts';
import { voidCodes } from '../auth/codes';
import { ApiError } from '../http/apiError';
import type { Ledger } from '../records/ledger';
import { addRow, editRow, requireRow } from '../records/rows';

type User = FieldValues<'users'>;

export async function addUser(ledger: Ledger, by: string, id: string, user: User) {
  const added = await ledger.db
    .insertInto('accounts')
    .values({ user_id: id, org_id: ledger.orgId, email: user.email, password_set_at: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returning('user_id')
    .executeTakeFirst();
  if (!added) throw new ApiError(409, 'email_taken', 'This e-mail address already has an account.');
  await addRow(ledger, by, 'users', id, { ...user, auth_subject: id });
  return requireRow(ledger, 'users', id);
}

export async function editUser(ledger: Ledger, by: string, id: string, patch: Partial<User>) {
  await editRow(ledger, by, 'users', id, patch);
  const admins = await ledger.linkedTo('users', 'role', 'admin');
  if (!admins.some((admin) => admin.status === 'active')) {
    const message = 'This is the last active administrator. Make someone else one first.';
    throw new ApiError(409, 'last_admin', message);
  }
  return requireRow(ledger, 'users', id);
}

export async function deactivateUser(ledger: Ledger, by: string, id: string) {
  const user = await editUser(ledger, by, id, { status: 'deactivated' });
  await voidCodes(ledger.db, id);
  await storePushToken(ledger.db, id, null);
  return user;
}

export async function reactivateUser(ledger: Ledger, by: string, id: string) {
  const account = await findAccount(ledger.db, 'user_id', id);
  return editUser(ledger, by, id, { status: account?.passwordHash ? 'active' : 'invited' });
}
