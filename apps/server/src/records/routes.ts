import {
  ENTITIES,
  LINKS,
  MERGEABLE,
  RESTORABLE,
  Refusal,
  TABLES,
  mergeBody,
  planMerge,
  planRestore,
  type HistoryReply,
  type Stamp,
  type Table,
  type Write,
} from '@ngo/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ADMIN_ONLY, type Routes } from '../http/access';
import { ApiError } from '../http/apiError';
import { read, readId } from '../http/input';
import { requireRow } from '../users/rows';
import { readHistory } from './history';
import type { Ledger } from './ledger';
import { readActor } from './scope';
import { writeRecords } from './writeRecords';

const readTable = <T extends Table>({ params }: FastifyRequest, tables: readonly T[]) =>
  read(z.object({ table: z.enum(tables) }), params).table;

/** What a row belonged to before may lie outside a field worker's scope. */
const hiddenLinks = (table: Table) => [
  'merged_into',
  ...LINKS[table]
    .filter((link) => ENTITIES[link.table].audience === 'community')
    .map((link) => link.field),
];

export const recordRoutes: Routes = (app, context) => {
  const applying =
    (plan: (ledger: Ledger, request: FastifyRequest, stamp: Stamp) => Promise<Write[]>) =>
    async (request: FastifyRequest) => {
      const { orgId, user } = request.caller;
      const { outcome } = await writeRecords(context, orgId, async (ledger) => {
        const stamp = { userId: user.id, at: ledger.now };
        const writes = await plan(ledger, request, stamp).catch((error) => {
          throw error instanceof Refusal ? new ApiError(409, error.reason, error.message) : error;
        });
        await ledger.apply(writes, stamp);
        return { changed: writes.length };
      });
      return outcome;
    };

  app.get('/records/:table/:id/history', async (request): Promise<HistoryReply> => {
    const { caller } = request;
    const table = readTable(request, TABLES);
    const actor = await readActor(context.db, caller);
    const entries = await readHistory(context.db, caller.orgId, table, readId(request));
    // The newest entry says which community the row is in now.
    const audience = entries[0]?.audience;
    const isAdmin = actor.role === 'admin';
    if (!audience || !(isAdmin || actor.communityIds.has(audience))) {
      throw new ApiError(
        404,
        'not_found',
        'This record has not reached the server, or is not yours to see.',
      );
    }
    const hidden = isAdmin ? [] : hiddenLinks(table);
    return {
      entries: entries.map(({ seq, user_id, at, changes }) => {
        for (const field of hidden) if (field in changes) changes[field] = [null, null];
        return { seq, user_id, at, changes };
      }),
    };
  });

  app.post(
    '/records/:table/:id/restore',
    ADMIN_ONLY,
    applying(async (ledger, request) => {
      const table = readTable(request, RESTORABLE);
      const row = await requireRow(ledger, table, readId(request));
      return planRestore(ledger, table, row, async (table, id) => {
        const entries = await readHistory(ledger.db, ledger.orgId, table, id);
        return entries.find(({ changes }) => changes.deleted)?.change_seq;
      });
    }),
  );

  app.post(
    '/records/:table/:id/merge',
    ADMIN_ONLY,
    applying(async (ledger, request, stamp) => {
      const table = readTable(request, MERGEABLE);
      const { into } = read(mergeBody, request.body);
      const duplicate = await requireRow(ledger, table, readId(request));
      return planMerge(ledger, table, duplicate, await requireRow(ledger, table, into), stamp);
    }),
  );
};
