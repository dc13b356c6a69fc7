import type { FastifyReply, FastifyRequest } from 'fastify';

export interface LogOptions {
  level: 'error' | 'warn' | 'info';
  stream: { write(line: string): void };
}

/** An error's message can quote the values it failed on, so only its kind and place are logged. */
function describeError(error: Error & { code?: string }) {
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  const stack = frames.filter((line) => line.startsWith('    at ')).join('\n');
  return { type: error.name, code: error.code, message: '', stack };
}

export const loggerOptions = (options: LogOptions) => ({
  ...options,
  serializers: { err: describeError },
});

/** Names the route and never the URL, whose query can hold a code. */
export async function logReply({ log, method, routeOptions }: FastifyRequest, reply: FastifyReply) {
  const { statusCode: status, elapsedTime } = reply;
  log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'replied');
}
