import { createHash, randomBytes, subtle } from 'node:crypto';
import { DAY, MINUTE, toTimestamp } from '@ngo/domain';
import { SignJWT, jwtVerify } from 'jose';
import { LruMap } from 'toad-cache';
import type { Database } from '../database/schema';
import { claimState, readState } from '../database/serverState';
import { ApiError } from '../http/apiError';
import type { AuthContext } from './authContext';

export const TOKEN_LIFETIME = { access: 15 * MINUTE, refresh: 90 * DAY };
export type TokenKind = keyof typeof TOKEN_LIFETIME;

/** A token carries its whole sign-in, and so outlives a restore of the database. */
export type SignIn = { id: string; userId: string; generation: number; passwordSetAt: number };

export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in again.');

/** A generated key stays in the database, where every process and every backup has it. */
export async function loadSigningKey(db: Database, given?: string) {
  if (!given) await claimState(db, 'signing-key', randomBytes(32).toString('base64url'));
  const secret = given ?? (await readState(db, 'signing-key'));
  if (!secret) throw new Error('The signing key is missing.');
  const bytes = createHash('sha256').update(secret).digest();
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return subtle.importKey('raw', bytes, algorithm, false, ['sign', 'verify']);
}

export async function issueTokens({ signingKey, now }: AuthContext, signIn: SignIn) {
  const sign = (kind: TokenKind) =>
    new SignJWT({ signIn })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(signIn.userId)
      .setAudience(kind)
      .setExpirationTime(new Date(now() + TOKEN_LIFETIME[kind]))
      .sign(signingKey);
  return {
    access_token: await sign('access'),
    refresh_token: await sign('refresh'),
    server_time: toTimestamp(now()),
  };
}

/** Tokens whose signature has been checked. Whether one still counts is asked at every request. */
export const verifiedTokens = () => new LruMap<{ signIn: SignIn; expiresAt: number }>(10_000);

export async function readToken(context: AuthContext, kind: TokenKind, token: string) {
  const { signingKey, verifiedTokens: known, now } = context;
  const seen = known.get(`${kind} ${token}`);
  if (seen && now() < seen.expiresAt) return seen.signIn;

  const expected = { algorithms: ['HS256'], audience: kind, currentDate: new Date(now()) };
  const verified = await jwtVerify<{ signIn: SignIn }>(token, signingKey, expected).catch(() => {});
  if (!verified) return undefined;
  const { signIn, exp = 0 } = verified.payload;
  known.set(`${kind} ${token}`, { signIn, expiresAt: exp * 1_000 });
  return signIn;
}
