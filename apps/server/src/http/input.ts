import { fields } from '@ngo/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError } from './apiError';

/** Reads a body, a query or a path's parameters, or refuses with the first field that is wrong. */
export function read<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input ?? {});
  if (parsed.success) return parsed.data;
  const { path = [], message } = parsed.error.issues[0] ?? {};
  throw new ApiError(400, 'invalid', `${path.map(String).join('.') || 'body'}: ${message}`);
}

const idParams = z.object({ id: fields.id().schema });

/** The `:id` in a route's path. */
export const readId = (request: FastifyRequest) => read(idParams, request.params).id;
