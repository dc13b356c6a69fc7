import files from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

// The build puts a hash of its content in the name of each script and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Screens and API calls share paths such as /users, and differ in what they accept. */
const isPageLoad = ({ method, headers, url }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') &&
  !!headers.accept?.includes('text/html') &&
  !headers.authorization &&
  !/^\/health\b|^[^?]*\.\w+(\?|$)/.test(url);

export async function serveBrowserApp(app: FastifyInstance, root: string) {
  await app.register(files, { root, cacheControl: false });
  app.addHook('onRequest', async (request, reply) => {
    const isHashed = HASHED_NAME.test(request.url);
    reply.header('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
    if (isPageLoad(request)) return reply.sendFile('index.html');
  });
}
