import type {} from 'fastify';
import type { Row } from '@ngo/domain';

/** The signed-in, active user behind a request, as stored at that moment. */
export interface Caller {
  orgId: string;
  user: Row<'users'>;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}
