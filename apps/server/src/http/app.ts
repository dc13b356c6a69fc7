import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { MINUTE, PROTOCOL, PROTOCOL_HEADER } from '@ngo/domain';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { AuthContext } from '../auth/authContext';
import { api } from './api';
import { ApiError } from './apiError';
import { MEGABYTE, parseBody } from './body';
import { serveBrowserApp } from './browserApp';
import { drainOnClose } from './drain';
import { sendError } from './errors';
import { logReply, loggerOptions, type LogOptions } from './logging';
import { securityHeaders } from './securityHeaders';

export interface HttpOptions {
  /** Nothing is logged without it. */
  log?: LogOptions;
  /** The folder of the browser build. */
  browserApp?: string;
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses of a proxy that ends TLS, or `true` for whatever connects to this server. */
  trustProxy?: true | string[];
}

export async function buildApp(context: AuthContext, options: HttpOptions) {
  const { tls, trustProxy } = options;
  const app: FastifyInstance = Fastify({
    https: tls ?? null,
    // Only the nearest hop: a client can write what it likes in the rest of X-Forwarded-For.
    trustProxy: trustProxy === true ? (_, hop) => hop === 0 : trustProxy,
    requestTimeout: 10 * MINUTE,
    logger: options.log ? loggerOptions(options.log) : false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MEGABYTE,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  drainOnClose(app);
  app.addHook('onRequest', async (_, reply) => void reply.header(PROTOCOL_HEADER, PROTOCOL));
  app.addHook('onResponse', logReply);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, parseBody);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_, reply) => {
    reply.header('cache-control', 'no-store');
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });

  app.addHook('onRequest', securityHeaders(!!(tls ?? trustProxy)));
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 4 },
    // Below this, a stream and the thread pool cost more than compressing on the spot.
    syncThreshold: 32_768,
    globalDecompression: false,
  });
  if (context.rateLimits) await app.register(rateLimit, { global: false });
  if (options.browserApp) await serveBrowserApp(app, options.browserApp);
  await app.register(api(context));
  return app;
}
