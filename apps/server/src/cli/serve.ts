import { existsSync, mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { hasOrganization } from '../auth/setup';
import { OperatorError } from '../operatorError';
import { createServer } from '../server';
import type { Settings } from './settings';

const BROWSER_APP = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

export async function serve(settings: Settings) {
  const { HOST: host, PORT: port } = settings;
  if (!settings.DATABASE_URL) mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const { app, context, close } = await createServer({
    database: settings.database,
    setupCode: settings.SETUP_CODE,
    browserApp: existsSync(BROWSER_APP) ? BROWSER_APP : undefined,
    log: process.stdout,
  });
  const origin = await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is already in use. Set PORT to another.`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void close());

  console.log(`NGO Management is running at ${origin}`);
  if (!(await hasOrganization(context.db))) {
    const code = encodeURIComponent(context.setupCode);
    console.log(`Set up your organization: ${origin}/setup?code=${code}`);
  }
}
