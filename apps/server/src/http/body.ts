import { gunzipSync } from 'node:zlib';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError';

export const MEGABYTE = 1024 * 1024;
const DEEPEST = 32;
const MOST_VALUES = 100_000;
const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

export function tooLarge({ routeOptions }: FastifyRequest) {
  const limit = `${routeOptions.bodyLimit / MEGABYTE} MB`;
  return new ApiError(
    413,
    'too_large',
    `This request holds at most ${limit}, after decompression.`,
  );
}

function decompress(request: FastifyRequest, sent: Buffer) {
  const { 'content-encoding': encoding = 'identity', 'content-type': type = '' } = request.headers;
  if (!/^(gzip|identity)$/i.test(encoding)) {
    throw new ApiError(415, 'invalid', 'Send JSON, either plain or compressed with gzip.');
  }
  // Android strips Content-Encoding from a binary body, so the app says it with the type.
  if (!/^gzip$/i.test(encoding) && !/^application\/gzip/i.test(type)) return sent;
  try {
    return gunzipSync(sent, { maxOutputLength: request.routeOptions.bodyLimit });
  } catch (error) {
    if (error instanceof RangeError) throw tooLarge(request);
    throw new ApiError(400, 'invalid', 'The body is not valid gzip.');
  }
}

/** Megabytes of brackets would parse into a hundred times their size. */
function checkShape(json: Buffer) {
  let depth = 0;
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      while (++at < json.length && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    } else if ((byte === OPEN_LIST || byte === OPEN_OBJECT) && ++depth > DEEPEST) {
      throw new ApiError(400, 'invalid', `JSON is nested at most ${DEEPEST} levels deep.`);
    } else if (byte === COMMA && ++values > MOST_VALUES) {
      const message = 'A request holds at most 100,000 values, and a push 1,000 operations.';
      throw new ApiError(413, 'too_large', message);
    }
  }
}

export async function parseBody(request: FastifyRequest, sent: Buffer): Promise<unknown> {
  if (sent.length === 0) return undefined;
  const json = decompress(request, sent);
  checkShape(json);
  try {
    return JSON.parse(json.toString());
  } catch {
    throw new ApiError(400, 'invalid', 'The body is not valid JSON.');
  }
}
