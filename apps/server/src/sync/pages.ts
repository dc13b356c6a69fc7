import { constants, gzipSync } from 'node:zlib';
import type { Context } from '../context';
import type { Caller } from '../http/caller';
import { pull, type PullRequest } from './pull';

// Short repeats among random digits are chance, and cost more as references than as they are.
const COMPRESSION = { level: 4, strategy: constants.Z_FILTERED };

export interface Page {
  isLast: boolean;
  /** A pull's reply, as gzipped JSON. */
  body: Buffer;
}

/** Reads, packs and compresses the replies to pulls, in this process or another. */
export interface Pages {
  build(caller: Caller, asked: PullRequest): Promise<Page>;
  close?(): Promise<void>;
}

export const localPages = (context: Pick<Context, 'db' | 'now'>): Pages => ({
  async build(caller, asked) {
    const reply = await pull(context, caller, asked);
    return { isLast: !reply.has_more, body: gzipSync(JSON.stringify(reply), COMPRESSION) };
  },
});
