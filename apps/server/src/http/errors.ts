import { PROTOCOL, PROTOCOL_HEADER, Refusal } from '@ngo/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './apiError';
import { tooLarge } from './body';

const CODES: Record<number, string> = { 403: 'forbidden', 404: 'not_found', 429: 'rate_limited' };

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) return new ApiError(409, error.reason, error.message);
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return tooLarge(request);
  if (statusCode < 500) return new ApiError(statusCode, CODES[statusCode] ?? 'invalid', message);
  request.log.error({ err: error }, 'request failed');
  return new ApiError(500, 'internal', 'The server could not do this. Try again later.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message } = toApiError(error, request);
  void reply.code(status).header(PROTOCOL_HEADER, PROTOCOL).send({ error: code, message });
}
