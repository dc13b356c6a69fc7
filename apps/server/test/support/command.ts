import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { isPostgresUrl } from '../../src/database/postgres';
import { SETUP_CODE, httpClient } from './client';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'ngo-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const settingsFor = ({ location }) =>
  isPostgresUrl(location) ? { DATABASE_URL: location } : { DATA_DIR: dirname(location) };

function launch(args, settings) {
  const env = { PORT: '0', SETUP_CODE, DATA_DIR: temporaryFolder(), ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (printed.stdout += text));
  child.stderr.on('data', (text) => (printed.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
  onTestFinished(() => stop('SIGKILL'));
  return { child, printed, ended, stop };
}

/** Runs `ngo-management` to its end, with these settings and no others. */
export const runCommand = (args, settings = {}) => launch(args, settings).ended;

export async function serveCommand(settings = {}, command = 'serve') {
  const { child, printed, ended, stop } = launch([command], settings);
  const origin = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /running at (\S+)/.exec(printed.stdout) ?? [];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  return { origin, pid: child.pid, printed, stop, guest: httpClient(origin) };
}
