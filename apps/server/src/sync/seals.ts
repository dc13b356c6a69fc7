import { subtle } from 'node:crypto';
import type { Seal } from '@ngo/domain';
import type { AuthContext } from '../auth/authContext';
import { ApiError } from '../http/apiError';
import type { Caller } from '../http/caller';
import { requireMarks, unknownMarks } from './marks';

/** Derived and never stored, so that a backup from before the seal can still give it. */
async function keyOf({ signingKey }: AuthContext, { user }: Caller, { id, mark }: Seal) {
  const subject = Buffer.from(`seal/${user.id}/${id}/${mark}`);
  return Buffer.from(await subtle.sign('HMAC', signingKey, subject)).toString('hex');
}

/** A new key, with which a device locks away its copies of changes that left its user's scope. */
export async function issueSeal(context: AuthContext, caller: Caller, mark: string) {
  await requireMarks(context.db, [mark]);
  const seal = { id: context.newId(), mark };
  return { seal, key: await keyOf(context, caller, seal) };
}

/** The key again, but only after a restore to a time before its mark. */
export async function breakSeal(context: AuthContext, caller: Caller, seal: Seal) {
  if ((await unknownMarks(context.db, [seal.mark])).length === 0) {
    throw new ApiError(403, 'forbidden', 'The server has lost nothing that this seal covers.');
  }
  return { key: await keyOf(context, caller, seal) };
}
