import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireActive } from '../auth/accounts';
import type { AuthContext } from '../auth/authContext';
import { identify } from '../auth/signIns';
import { readToken, unauthorized } from '../auth/tokens';
import { ApiError } from './apiError';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'admin';
  }
}

/** Registers a subject's routes. Each needs a signed-in, active user unless marked as below. */
export type Routes = (app: FastifyInstance, context: AuthContext) => void;

export const ADMIN_ONLY = { config: { access: 'admin' } } as const;

// This only stops floods, far above what an office sends. Guesses are counted per account.
const rateLimit = { max: 600, timeWindow: '1 minute' };
export const PUBLIC = { config: { access: 'public', rateLimit } } as const;

const tokenOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Turns a stranger away before their body is read. */
export const checkToken = (context: AuthContext) => async (request: FastifyRequest) => {
  if (request.routeOptions.config.access === 'public') return;
  if (!(await readToken(context, 'access', tokenOf(request)))) throw unauthorized();
};

/** Runs once the body is here: that can take minutes, in which its sender may lose their rights. */
export const checkAccess = (context: AuthContext) => async (request: FastifyRequest) => {
  const { access } = request.routeOptions.config;
  if (access === 'public') return;
  const { orgId, user } = (await identify(context, 'access', tokenOf(request))).account;
  requireActive(user);
  if (access === 'admin' && user.role !== 'admin') {
    throw new ApiError(403, 'forbidden', 'Only an administrator can do this.');
  }
  request.caller = { orgId, user };
};
