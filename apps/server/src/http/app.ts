import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { PROTOCOL, PROTOCOL_HEADER } from '@ngo/domain';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { AuthContext } from '../auth/authContext';
import { api } from './api';
import { ApiError } from './apiError';
import { MEGABYTE, parseBody } from './body';
import { serveBrowserApp } from './browserApp';
import { sendError } from './errors';
import { logReply, loggerOptions, type LogDestination } from './logging';

export interface HttpOptions {
  /** Nothing is logged without it. */
  log?: LogDestination;
  /** The folder of the browser build. */
  browserApp?: string;
}

export async function buildApp(context: AuthContext, options: HttpOptions) {
  const app: FastifyInstance = Fastify({
    logger: options.log ? loggerOptions(options.log) : false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MEGABYTE,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  app.addHook('onRequest', async (_, reply) => void reply.header(PROTOCOL_HEADER, PROTOCOL));
  app.addHook('onResponse', logReply);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, parseBody);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_, reply) => {
    reply.header('cache-control', 'no-store');
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });

  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 4 },
    globalDecompression: false,
  });
  if (context.rateLimits) await app.register(rateLimit, { global: false });
  if (options.browserApp) await serveBrowserApp(app, options.browserApp);
  await app.register(api(context));
  return app;
}
