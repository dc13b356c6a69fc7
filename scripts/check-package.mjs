// Installs the package outside the checkout, from a tarball and from the last commit, and runs it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const scratch = mkdtempSync(join(tmpdir(), 'ngo-package-'));
const env = {
  // What `npm run` passes down would point the installs back at this checkout.
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_(config_local_prefix|package_|lifecycle_|command)/.test(name),
    ),
  ),
  // Where SQLite has to be compiled, this makes it a matter of seconds.
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
};
const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

async function whileRunning(cwd, program, command, check) {
  const server = spawn(program, [command], {
    cwd,
    env: { PATH: env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    const printed = String(await Promise.race([once(server.stdout, 'data'), ended]));
    assert.match(printed, /running at/);
    await check(/running at (\S+)/.exec(printed)[1], printed);
  } finally {
    server.kill();
  }
  assert.deepEqual(await ended, [0, null]);
}

async function get(url, options) {
  const reply = await fetch(url, options);
  assert.equal(reply.status, 200, url);
  return reply.text();
}
const post = (url, body) => get(url, { method: 'POST', body: JSON.stringify(body) });

async function checkInstall(name, source) {
  const project = mkdtempSync(join(scratch, 'project-'));
  writeFileSync(
    join(project, 'package.json'),
    JSON.stringify({ allowScripts: { 'better-sqlite3': true } }),
  );
  run(project, 'npm', 'install', '--engine-strict', '--prefer-offline', '--no-audit', source);
  assert(!existsSync(join(project, 'node_modules/expo')), 'The phone toolchain was installed.');
  const command = join(project, 'node_modules/.bin/ngo-management');
  assert.match(run(project, command, '--help'), /reset-admin/);

  await whileRunning(project, command, 'serve', async (origin, printed) => {
    const [link, code] = /\S+\/setup\?code=(\S+)/.exec(printed);
    assert.match(await get(link, { headers: { accept: 'text/html' } }), /<div id="root">/);
    const offlineFiles = [...(await get(`${origin}/service-worker.js`)).matchAll(/url:"([^"]+)"/g)];
    assert(offlineFiles.some(([, file]) => file.endsWith('.ttf')));
    for (const [, file] of offlineFiles) await get(`${origin}/${file}`);

    const organization = { name: 'Helping Hands', country: 'India', currency: 'INR' };
    const admin = { name: 'Meera', email: 'admin@example.org', password: 'a long password' };
    await post(`${origin}/auth/setup`, { code, organization, admin });
    run(project, command, 'backup', 'copy.sqlite');
  });
  assert.match(run(project, command, 'restore', 'copy.sqlite'), /Restored/);
  await whileRunning(project, command, 'demo', async (origin) => {
    const admin = { email: 'admin@example.org', password: 'demo-password' };
    const { access_token } = JSON.parse(await post(`${origin}/auth/login`, admin));
    // Pulls come from a second process, which the installed command has to start.
    const headers = { authorization: `Bearer ${access_token}` };
    const { tables } = JSON.parse(await get(`${origin}/sync/pull?since=`, { headers }));
    assert(tables.households, 'The first download brought no households.');
  });
  console.log(`The package works when installed from ${name}.`);
}

try {
  const { name, version } = JSON.parse(readFileSync('package.json', 'utf8'));
  run('.', 'npm', 'pack', '--loglevel=warn', '--pack-destination', scratch);
  await checkInstall('a tarball', join(scratch, `${name}-${version}.tgz`));
  const commit = run('.', 'git', 'rev-parse', 'HEAD').trim();
  await checkInstall('git', `git+${pathToFileURL('.').href}#${commit}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
