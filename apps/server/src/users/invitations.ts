import type { Row, inviteBody } from '@ngo/domain';
import type * as z from 'zod';
import type { AuthContext } from '../auth/authContext';
import { issueCode, voidCodes } from '../auth/codes';
import { ApiError } from '../http/apiError';
import type { Caller } from '../http/caller';
import type { Ledger } from '../records/ledger';
import { writeRecords } from '../records/writeRecords';
import { addUser } from './manage';
import { requireRow } from '../records/rows';

/** Replaces the codes of the user that `pick` gives, and mails the new one where there is mail. */
async function grantCode(
  context: AuthContext,
  orgId: string,
  pick: (ledger: Ledger) => Promise<Row<'users'>>,
) {
  const { outcome: letter } = await writeRecords(context, orgId, async (ledger) => {
    const { id, name, email, status } = await pick(ledger);
    if (status === 'deactivated') {
      throw new ApiError(409, 'user_deactivated', 'Reactivate this user first.');
    }
    const purpose = status === 'invited' ? 'invitation' : 'reset';
    await voidCodes(ledger.db, id);
    const code = await issueCode({ ...context, db: ledger.db }, id, purpose);
    return { id, purpose, name, email, code } as const;
  });
  context.mailer?.sendCode(letter);
  return { id: letter.id, code: letter.code };
}

export const inviteUser = (context: AuthContext, by: Caller, user: z.infer<typeof inviteBody>) =>
  grantCode(context, by.orgId, (ledger) =>
    addUser(ledger, by.user.id, context.newId(), { ...user, status: 'invited' }),
  );

export const renewCode = (context: AuthContext, by: Caller, userId: string) =>
  grantCode(context, by.orgId, (ledger) => requireRow(ledger, 'users', userId));
