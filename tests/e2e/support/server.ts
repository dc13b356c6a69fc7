import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SETUP_CODE } from '../../support/api';

const MAIN = fileURLToPath(new URL('../../../apps/server/src/cli/main.ts', import.meta.url));

/** The real server in a process of its own, on a temporary data folder. */
export class ServerProcess {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'ngo-flow-'));
  url = '';
  output = '';
  private child;

  constructor(private command = 'serve') {}

  /** A later start keeps the data and the address. */
  async start() {
    const PORT = this.url ? new URL(this.url).port : '0';
    this.output = '';
    this.child = spawn(process.execPath, ['--import', 'tsx', MAIN, this.command], {
      env: { PATH: process.env.PATH, PORT, DATA_DIR: this.dataDir, SETUP_CODE },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.url = await new Promise((resolve, reject) => {
      this.child.once('exit', () => reject(new Error(`The server stopped:\n${this.output}`)));
      this.child.stdout.on('data', (chunk) => {
        this.output += chunk;
        const url = /running at (\S+)\n/.exec(this.output)?.[1];
        if (url) resolve(url);
      });
    });
  }

  async stop(signal = 'SIGKILL') {
    if (this.child.kill(signal)) await once(this.child, 'exit');
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async dispose() {
    await this.stop();
    rmSync(this.dataDir, { recursive: true });
  }
}
