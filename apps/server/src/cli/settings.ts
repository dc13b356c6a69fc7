import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { isPostgresUrl } from '../database/postgres';
import { OperatorError } from '../operatorError';

function wholeNumber(max: number) {
  const problem = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, problem).transform(Number).pipe(z.number().max(max, problem));
}

const isRange = (text: string) => z.union([z.cidrv4(), z.cidrv6()]).safeParse(text).success;
const proxy = z.string().transform((text, context) => {
  const list = text.split(/[\s,]+/);
  if (list.every((entry) => isIP(entry) || isRange(entry))) return list;
  const flag = z.stringbool().safeParse(text);
  if (!flag.success) context.addIssue('must be true, or the proxy’s addresses separated by commas');
  return flag.data || undefined;
});

const smtpUrl = z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' });
const webUrl = z.url({ protocol: /^https?$/, error: 'must be like https://ngo.example.org' });

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(65_535).default(4_000),
  PUBLIC_URL: webUrl.transform((url) => new URL(url).origin).optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().refine(isPostgresUrl, 'must start with postgres://').optional(),
  SETUP_CODE: z.string().max(120, 'must have at most 120 characters').optional(),
  SIGNING_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: proxy.optional(),
  SMTP_URL: smtpUrl.optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUP_KEEP: wholeNumber(10_000).default(14),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('warn'),
});

export const SETTING_NAMES = Object.keys(schema.shape);

export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]);
  const { data: settings, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const [issue] = error.issues;
    throw new OperatorError(`${issue?.path.join('')} ${issue?.message}.`);
  }
  const dataDir = resolve(settings.DATA_DIR);
  return {
    ...settings,
    dataDir,
    database: settings.DATABASE_URL ?? join(dataDir, 'ngo-management.sqlite'),
    backupDir: resolve(settings.BACKUP_DIR ?? join(dataDir, 'backups')),
  };
}

export type Settings = ReturnType<typeof readSettings>;
