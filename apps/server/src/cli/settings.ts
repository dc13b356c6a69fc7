import { join, resolve } from 'node:path';
import * as z from 'zod';
import { isPostgresUrl } from '../database/postgres';
import { OperatorError } from '../operatorError';

const PORT = 'must be a whole number from 0 to 65535';

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .regex(/^\d+$/, PORT)
    .transform(Number)
    .pipe(z.number().max(65_535, PORT))
    .default(4_000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().refine(isPostgresUrl, 'must start with postgres://').optional(),
  SETUP_CODE: z.string().max(120, 'must have at most 120 characters').optional(),
});

export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new OperatorError(`${issue?.path.join('')} ${issue?.message}.`);
  }
  const dataDir = resolve(parsed.data.DATA_DIR);
  const database = parsed.data.DATABASE_URL ?? join(dataDir, 'ngo-management.sqlite');
  return { ...parsed.data, dataDir, database };
}

export type Settings = ReturnType<typeof readSettings>;
