import { v7 as timeOrderedId } from 'uuid';
import type { AuthContext } from './auth/authContext';
import { randomCode } from './auth/codes';
import { passwordHasher, type PasswordCost } from './auth/passwords';
import { loadSigningKey, verifiedTokens } from './auth/tokens';
import { openDatabase } from './database/open';
import { buildApp, type HttpOptions } from './http/app';
import { smtpMailer, type MailSettings } from './mail/mailer';
import { localPages, type Pages } from './sync/pages';

export interface ServerOptions extends HttpOptions {
  /** A SQLite file, `:memory:` or a PostgreSQL URL. */
  database: string;
  /** By default one is generated and kept in the database. */
  signingKey?: string;
  setupCode?: string;
  now?: () => number;
  newId?: () => string;
  passwordCost?: PasswordCost;
  rateLimits?: boolean;
  mail?: MailSettings;
  /** By default they are built in this process. */
  pages?: Pages;
}

/** The whole server, ready for `app.listen` or `app.inject`. It starts no timer of its own. */
export async function createServer(options: ServerOptions) {
  const { db, feed, close: closeDatabase } = await openDatabase(options.database);
  const { now = Date.now } = options;
  const context: AuthContext = {
    db,
    feed,
    pages: options.pages ?? localPages({ db, now }),
    now,
    newId: options.newId ?? (() => timeOrderedId()),
    signingKey: await loadSigningKey(db, options.signingKey),
    verifiedTokens: verifiedTokens(),
    passwords: passwordHasher(options.passwordCost ?? 'full'),
    setupCode: options.setupCode ?? randomCode(5),
    rateLimits: options.rateLimits ?? true,
    mailer:
      options.mail && smtpMailer(options.mail, (err) => app.log.error({ err }, 'mail failed')),
  };
  const app = await buildApp(context, options);
  app.addHook('onClose', async () => {
    await context.mailer?.finish();
    // Only the last connection to close moves SQLite's log into the database's file.
    await context.pages.close?.();
    await closeDatabase();
  });
  return { app, context, close: () => app.close() };
}

export type Server = Awaited<ReturnType<typeof createServer>>;
