import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Ledger } from '../records/ledger';
import { writeRecords } from '../records/writeRecords';

type Work<T> = (ledger: Ledger, by: string, request: FastifyRequest) => Promise<T>;

/** A handler that changes the caller's organization in one transaction, and replies with the outcome. */
export const writing =
  <T>(context: Context, work: Work<T>) =>
  async (request: FastifyRequest) => {
    const { orgId, user } = request.caller;
    const written = await writeRecords(context, orgId, (ledger) => work(ledger, user.id, request));
    return written.outcome;
  };
