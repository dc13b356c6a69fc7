// Runs a command with TEST_POSTGRES_URL naming a throw-away PostgreSQL cluster.
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
const folders = [
  ...process.env.PATH.split(delimiter),
  ...versions.map((v) => join(DEBIAN, v, 'bin')),
];
const programs = folders.find((folder) => existsSync(join(folder, 'initdb')));
if (!programs) {
  console.error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  process.exit(1);
}

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
const home = mkdtempSync(join(tmpdir(), 'ngo-postgres-'));
if (owner) chownSync(home, owner.uid, owner.gid);
const run = (program, ...args) =>
  execFileSync(join(programs, program), ['-D', 'data', ...args], { ...owner, cwd: home });

// Ctrl-C reaches the command too; this process stays to clean up.
process.on('SIGINT', () => {});
try {
  run('initdb', '--username=ngo', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  const options = `-c listen_addresses='' -k ${home} -c fsync=off -c max_connections=200`;
  run('pg_ctl', 'start', '--log=log', `--options=${options}`);
  const url = `postgres://ngo@${encodeURIComponent(home)}/postgres`;
  const [command, ...args] = process.argv.slice(2);
  const env = { ...process.env, TEST_POSTGRES_URL: url };
  process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
  run('pg_ctl', 'stop', '--mode=immediate');
} finally {
  rmSync(home, { recursive: true, force: true });
}
