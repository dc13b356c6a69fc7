import { PROTOCOL, PROTOCOL_HEADER, errorReply } from '@ngo/domain';
import { gzipSync, strToU8 } from 'fflate';
import type * as z from 'zod';
import type { Http, HttpReply, HttpRequest } from '../ports';
import { CallError, noAnswer } from './callError';

export interface CallOptions<T = unknown> {
  body?: object;
  query?: Record<string, string | number | null | undefined>;
  /** A reply of another shape did not come from the API. */
  reply?: z.ZodType<T>;
  compress?: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
  token?: string;
}

export type Method = HttpRequest['method'];

function encodeBody({ body, compress }: CallOptions) {
  if (!body) return {};
  const json = JSON.stringify(body);
  // Android strips Content-Encoding from a binary body, so the type says that it is gzip.
  return compress
    ? { type: 'application/gzip', body: gzipSync(strToU8(json), { mtime: 0 }) }
    : { type: 'application/json', body: json };
}

function readReply<T>({ status, headers, body }: HttpReply, shape?: z.ZodType<T>): T {
  const protocol = Number(headers[PROTOCOL_HEADER]);
  if (!protocol) {
    throw noAnswer(status >= 500 || status === 413 ? 'server_error' : 'not_our_server', status);
  }
  if (protocol !== PROTOCOL)
    throw noAnswer(protocol > PROTOCOL ? 'app_outdated' : 'server_outdated');
  if (status >= 300) {
    const refusal = errorReply.safeParse(body).data;
    throw refusal
      ? new CallError(refusal.error, refusal.message, status)
      : noAnswer('server_error', status);
  }
  if (!shape) return body as T;
  const parsed = shape.safeParse(body);
  if (!parsed.success) throw noAnswer('not_our_server', status);
  return parsed.data;
}

/** Calls to one server. Every failure is a `CallError`. */
export class Api {
  constructor(
    private readonly http: Http,
    readonly server: string,
  ) {}

  async call<T = unknown>(method: Method, path: string, options: CallOptions<T> = {}): Promise<T> {
    const { query = {}, token, signal, timeoutMs = 30_000 } = options;
    const search = Object.entries(query)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
      .join('&');
    const { type, body } = encodeBody(options);
    const headers = {
      [PROTOCOL_HEADER]: String(PROTOCOL),
      ...(type && { 'content-type': type }),
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const url = `${this.server}${path}${search && '?'}${search}`;
    const reply = await this.http({ method, url, headers, body, timeoutMs, signal }).catch(
      (error: { code?: string }) => {
        throw noAnswer(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
      },
    );
    return readReply(reply, options.reply);
  }
}
