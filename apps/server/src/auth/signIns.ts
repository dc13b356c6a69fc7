import { reusable } from '../database/reusable';
import { requireActive, selectAccounts, storePushToken, toAccount } from './accounts';
import type { AuthContext } from './authContext';
import { issueTokens, readToken, unauthorized, type SignIn, type TokenKind } from './tokens';

const selectSignedIn = reusable((db, userId: string, signInId: string) =>
  selectAccounts(db)
    .leftJoin('sign_ins', (join) => join.on('sign_ins.id', '=', signInId))
    .select(['sign_ins.generation', 'sign_ins.revoked'])
    .where('accounts.user_id', '=', userId),
);

export function startSignIn(context: AuthContext, userId: string, passwordSetAt: number) {
  return issueTokens(context, { id: context.newId(), userId, generation: 0, passwordSetAt });
}

/**
 * The account behind a token, whatever its status. A token is refused only on what the database
 * knows against it, so one that is newer than a restored database still works.
 */
export async function identify(context: AuthContext, kind: TokenKind, token: string) {
  const signIn = await readToken(context, kind, token);
  const [stored] = signIn ? await selectSignedIn(context.db, signIn.userId, signIn.id) : [];
  if (!signIn || !stored || signIn.passwordSetAt < stored.password_set_at) throw unauthorized();
  const isReplaced = kind === 'refresh' && signIn.generation < (stored.generation ?? 0);
  if (stored.revoked || isReplaced) throw unauthorized();
  return { account: toAccount(stored), signIn };
}

function record({ db, now }: AuthContext, { id, generation }: SignIn, revoked: 0 | 1) {
  const state = { generation, revoked, used_at: now() };
  return db
    .insertInto('sign_ins')
    .values({ id, ...state })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(state)
        .where('sign_ins.revoked', '=', 0)
        .$call((update) =>
          revoked ? update : update.where('sign_ins.generation', '<=', generation),
        ),
    )
    .execute();
}

/** A refresh token works until its successor is used, so a lost reply signs nobody out. */
export async function refreshSignIn(context: AuthContext, token: string) {
  const { account, signIn } = await identify(context, 'refresh', token);
  requireActive(account.user);
  await record(context, signIn, 0);
  return issueTokens(context, { ...signIn, generation: signIn.generation + 1 });
}

export async function endSignIn(context: AuthContext, token: string) {
  const signIn = await readToken(context, 'refresh', token);
  if (!signIn) return;
  await record(context, signIn, 1);
  await storePushToken(context.db, signIn.userId, null);
}
