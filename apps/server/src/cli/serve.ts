import { mkdirSync } from 'node:fs';
import { Server as TlsServer } from 'node:tls';
import { hasOrganization } from '../auth/setup';
import { backUpDaily } from '../backups/backup';
import { updateDonorStages } from '../jobs/donorStages';
import { forgetExpired } from '../jobs/expired';
import { startJobs } from '../jobs/schedule';
import { createServer, type Server } from '../server';
import { PageProcess } from './pageProcess';
import type { Settings } from './settings';
import { httpOptions, listen, onShutdown, readCertificate, setupLink } from './transport';

function mailSettings({ SMTP_URL: url, MAIL_FROM, PUBLIC_URL: publicUrl }: Settings) {
  if (!url) return undefined;
  const { username, hostname } = new URL(url);
  const login = decodeURIComponent(username);
  const ownAddress = `no-reply@${publicUrl ? new URL(publicUrl).hostname : hostname}`;
  return { url, publicUrl, from: MAIL_FROM ?? (login.includes('@') ? login : ownAddress) };
}

const jobsOf = ({ app, context }: Server, settings: Settings) => ({
  donorStages: () => updateDonorStages(context),
  expired: () => forgetExpired(context),
  async backup() {
    const { database, backupDir, BACKUP_KEEP: keep } = settings;
    // Copies of an empty database must not rotate the good ones away.
    if (settings.DATABASE_URL || keep === 0 || !(await hasOrganization(context.db))) return;
    await backUpDaily(database, backupDir, keep, context.now());
  },
  renewedCertificate() {
    const pair = readCertificate(settings);
    if (pair && app.server instanceof TlsServer) app.server.setSecureContext(pair);
  },
});

export async function serve(settings: Settings) {
  const http = httpOptions(settings);
  if (!settings.DATABASE_URL) mkdirSync(settings.dataDir, { recursive: true });
  const server = await createServer({
    ...http,
    database: settings.database,
    setupCode: settings.SETUP_CODE,
    signingKey: settings.SIGNING_KEY,
    mail: mailSettings(settings),
    pages: settings.DATABASE_URL ? undefined : new PageProcess(settings.database),
  });
  const { app, context } = server;
  const origin = await listen(app, settings);
  const lines = [`NGO Management is running at ${origin}`];
  if (!(await hasOrganization(context.db))) {
    lines.push(`Set up your organization: ${setupLink(settings, context.setupCode, origin)}`);
  }

  const stopJobs = startJobs(jobsOf(server, settings), app.log);
  onShutdown(() => stopJobs().then(server.close));
  console.log(lines.join('\n'));
}
