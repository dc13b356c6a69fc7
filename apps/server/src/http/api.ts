import { PROTOCOL, PROTOCOL_HEADER } from '@ngo/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { AuthContext } from '../auth/authContext';
import { authRoutes } from '../auth/routes';
import { recordRoutes } from '../records/routes';
import { syncRoutes } from '../sync/routes';
import { userRoutes } from '../users/routes';
import { checkAccess, checkToken, type Routes } from './access';
import { ApiError } from './apiError';

const ROUTES: Routes[] = [authRoutes, userRoutes, recordRoutes, syncRoutes];

async function checkProtocol({ headers }: FastifyRequest, reply: FastifyReply) {
  reply.header('cache-control', 'no-store');
  const theirs = headers[PROTOCOL_HEADER] ?? String(PROTOCOL);
  if (theirs === String(PROTOCOL)) return;
  const older = Number(theirs) > PROTOCOL ? 'server' : 'app';
  throw new ApiError(426, 'protocol_mismatch', `The ${older} needs an update before it can sync.`);
}

export const api = (context: AuthContext) => async (app: FastifyInstance) => {
  app.decorateRequest('caller');
  app.addHook('onRequest', checkProtocol);
  app.addHook('onRequest', checkToken(context));
  app.addHook('preHandler', checkAccess(context));
  app.get('/health', { config: { access: 'public' }, logLevel: 'warn' }, () => ({ status: 'ok' }));
  for (const register of ROUTES) register(app, context);
};
