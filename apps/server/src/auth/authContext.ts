import type { CryptoKey } from 'jose';
import type { Context } from '../context';
import type { Mailer } from '../mail/mailer';
import type { PasswordHasher } from './passwords';
import type { verifiedTokens } from './tokens';

/** What the parts that deal with accounts need besides. */
export interface AuthContext extends Context {
  signingKey: CryptoKey;
  verifiedTokens: ReturnType<typeof verifiedTokens>;
  passwords: PasswordHasher;
  /** Creates the first organization. */
  setupCode: string;
  rateLimits: boolean;
  mailer?: Mailer;
}
