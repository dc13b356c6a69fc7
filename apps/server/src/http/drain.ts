import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';

const LONGEST_DRAIN_MS = 25_000;

/** On close, lets the requests in flight finish, and then drops connections that are kept alive. */
export function drainOnClose(app: FastifyInstance) {
  let inFlight = 0;
  let closing = false;
  const dropConnections = () => app.server.closeAllConnections();

  app.server.on('request', (_, response: ServerResponse) => {
    inFlight++;
    response.once('close', () => {
      if (--inFlight === 0 && closing) dropConnections();
    });
  });
  app.addHook('preClose', async () => {
    closing = true;
    if (inFlight === 0) dropConnections();
    else setTimeout(dropConnections, LONGEST_DRAIN_MS).unref();
  });
}
