import { existsSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import type { HttpOptions } from '../http/app';
import { isLoopback } from '../loopback';
import { OperatorError } from '../operatorError';
import type { Settings } from './settings';

// The same path from the source and from the bundle.
const BROWSER_APP = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

export function readCertificate({ TLS_CERT, TLS_KEY }: Settings) {
  if (!TLS_CERT && !TLS_KEY) return undefined;
  if (!TLS_CERT || !TLS_KEY) throw new OperatorError('Set both TLS_CERT and TLS_KEY, or neither.');
  try {
    const pair = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    const problem = 'TLS_CERT and TLS_KEY must name a PEM certificate and its key';
    throw new OperatorError(`${problem} (${(error as Error).message}).`);
  }
}

export function httpOptions(settings: Settings): HttpOptions {
  const { HOST, TRUST_PROXY: trustProxy } = settings;
  const tls = readCertificate(settings);
  if (!tls && !trustProxy && !isLoopback(HOST)) {
    const remedy = 'Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that provides HTTPS.';
    throw new OperatorError(`HOST=${HOST} would send personal data unencrypted. ${remedy}`);
  }
  return {
    tls,
    trustProxy,
    browserApp: existsSync(BROWSER_APP) ? BROWSER_APP : undefined,
    log: { level: settings.LOG_LEVEL, stream: process.stdout },
  };
}

function originOf({ HOST, PORT, TLS_CERT }: Settings, port = PORT) {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  return `${TLS_CERT ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export const setupLink = (settings: Settings, code: string, origin = originOf(settings)) =>
  `${settings.PUBLIC_URL ?? origin}/setup?code=${encodeURIComponent(code)}`;

/** Gives the origin that the server can now be reached at. */
export async function listen(app: FastifyInstance, settings: Settings) {
  const { HOST: host, PORT: port } = settings;
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Set PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`,
    );
  });
  return originOf(settings, (app.server.address() as AddressInfo).port);
}

/** A second signal ends the process at once. */
export function onShutdown(stop: () => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
}
