import type { activateBody, loginBody, passwordBody } from '@ngo/domain';
import type * as z from 'zod';
import { ApiError } from '../http/apiError';
import type { Caller } from '../http/caller';
import { writeRecords } from '../records/writeRecords';
import { editRow } from '../records/rows';
import { findAccount, requireActive, storePassword } from './accounts';
import { countAttempt } from './attempts';
import type { AuthContext } from './authContext';
import { invalidCode, issueCode, redeemCode, voidCodes } from './codes';
import { startSignIn } from './signIns';

async function checkPassword(context: AuthContext, body: z.infer<typeof loginBody>, ip: string) {
  const forgive = await countAttempt(context, `password ${body.email}`, ip);
  const account = await findAccount(context.db, 'email', body.email);
  if (account?.user.status === 'invited') {
    await forgive();
    requireActive(account.user);
  }
  if (!(await context.passwords.matches(account?.passwordHash, body.password))) return undefined;
  await forgive();
  return account;
}

export async function logIn(context: AuthContext, body: z.infer<typeof loginBody>, ip: string) {
  const account = await checkPassword(context, body, ip);
  if (!account) {
    throw new ApiError(401, 'invalid_credentials', 'The e-mail address or password is wrong.');
  }
  requireActive(account.user);
  return startSignIn(context, account.user.id, account.passwordSetAt);
}

export async function changePassword(
  context: AuthContext,
  { user }: Caller,
  body: z.infer<typeof passwordBody>,
  ip: string,
) {
  const current = { email: user.email, password: body.current_password };
  const account = await checkPassword(context, current, ip);
  // Not a 401, which would tell the app that its token has expired.
  if (!account) throw new ApiError(400, 'invalid_credentials', 'The current password is wrong.');
  const hash = await context.passwords.hash(body.password);
  await voidCodes(context.db, user.id);
  const setAt = await storePassword(context.db, account, hash, context.now());
  return startSignIn(context, user.id, setAt);
}

/** Anyone can ask for this, so it leaves earlier codes and the password as they are. */
export async function requestReset(context: AuthContext, email: string, ip: string) {
  await countAttempt(context, `reset ${email}`, ip);
  if (!context.mailer) return;
  const account = await findAccount(context.db, 'email', email);
  if (!account || account.user.status === 'deactivated') return;
  const code = await issueCode(context, account.user.id, 'reset');
  context.mailer.sendCode({ purpose: 'reset', name: account.user.name, email, code });
}

/** Completes an invitation or a reset, and signs the user in. */
export async function activate(
  context: AuthContext,
  { email, code, password }: z.infer<typeof activateBody>,
  ip: string,
) {
  const forgive = await countAttempt(context, `code ${email}`, ip);
  const hash = await context.passwords.hash(password);
  const account = await findAccount(context.db, 'email', email);
  if (!account) throw invalidCode();
  const { id } = account.user;
  const { outcome: setAt } = await writeRecords(context, account.orgId, async (ledger) => {
    const { db } = ledger;
    const isDeactivated = (await ledger.get('users', id))?.status === 'deactivated';
    if (isDeactivated || !(await redeemCode({ ...context, db }, id, code))) throw invalidCode();
    await voidCodes(db, id);
    await editRow(ledger, id, 'users', id, { status: 'active' });
    return storePassword(db, account, hash, context.now());
  });
  await forgive();
  return startSignIn(context, id, setAt);
}
