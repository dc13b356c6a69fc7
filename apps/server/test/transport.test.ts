import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { httpOptions } from '../src/cli/transport';
import { readSettings } from '../src/cli/settings';
import { httpClient, refusal } from './support/client';
import { serveCommand, temporaryFolder } from './support/command';
import { clientOf, startOrganization, startServer } from './support/server';

test('HTTPS is served from a certificate, and plain HTTP is not', async () => {
  const folder = temporaryFolder();
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...selfSigned.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
    stdio: 'pipe',
  });
  const { origin } = await serveCommand({ TLS_CERT, TLS_KEY });

  const [reply] = await once(get(`${origin}/health`, { ca: readFileSync(TLS_CERT) }), 'response');
  expect([reply.statusCode, reply.socket.authorized, reply.socket.getProtocol()]).toEqual([
    200,
    true,
    'TLSv1.3',
  ]);
  expect(reply.headers['strict-transport-security']).toContain('max-age=');
  await expect(
    httpClient(origin.replace('https', 'http')).call('GET', '/health'),
  ).rejects.toThrow();
  expect(httpOptions(readSettings({ HOST: '0.0.0.0', TLS_CERT, TLS_KEY })).tls).toBeDefined();
});

test.each([
  ['true', '10.0.0.5', 200],
  ['10.0.0.0/24, ::1', '10.0.0.5', 200],
  ['10.0.0.0/24', '192.0.2.9', 429],
])('with TRUST_PROXY=%s, a second client through %s gets %i', async (TRUST_PROXY, peer, status) => {
  const { trustProxy } = httpOptions(readSettings({ HOST: '0.0.0.0', TRUST_PROXY }));
  const server = await startOrganization({ trustProxy, rateLimits: true });
  const reset = (forwarded) =>
    clientOf(server, undefined, peer).call(
      'POST',
      '/auth/reset',
      { email: 'admin@example.org' },
      { 'x-forwarded-for': forwarded },
    );
  for (let made = 0; made < 10; made++) await reset(`203.0.113.${made}, 198.51.100.1`);
  expect((await reset('203.0.113.99, 198.51.100.1')).status).toBe(429);
  expect((await reset('198.51.100.2')).status).toBe(status);
});

test('a page load gets the app under a content policy, wherever the API has the same path', async () => {
  const browserApp = temporaryFolder();
  const script = `/index-${'a'.repeat(32)}.js`;
  for (const name of ['index.html', 'service-worker.js', script])
    writeFileSync(join(browserApp, name), name);
  const { guest } = await startServer({ browserApp });
  const open = (url) => guest.call('GET', url, undefined, { accept: 'text/html,*/*' });

  for (const url of ['/', '/setup?code=a.b', '/users/1', '/devices', '/sync/pull']) {
    expect(await open(url)).toMatchObject({
      status: 200,
      text: 'index.html',
      headers: {
        'cache-control': 'no-cache',
        'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
        'referrer-policy': 'no-referrer',
        'x-content-type-options': 'nosniff',
      },
    });
  }
  expect((await open('/health')).body).toEqual({ status: 'ok' });
  expect((await guest.call('GET', '/devices')).status).toBe(401);
  expect((await open(script)).headers['cache-control']).toContain('immutable');
  expect((await open('/service-worker.js')).headers['cache-control']).toBe('no-cache');
  const missing = await open(script.replace('index', 'gone'));
  expect(missing).toMatchObject({
    ...refusal(404, 'not_found'),
    headers: { 'cache-control': 'no-store' },
  });
});
