import {
  ENTITIES,
  LINKS,
  MERGEABLE,
  RESTORABLE,
  TABLES,
  distinctBody,
  mergeBody,
  planDistinct,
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
import { writing } from '../http/writing';
import { requireRow } from './rows';
import { readHistory, readMergedIds } from './history';
import type { Ledger } from './ledger';
import { readActor } from './scope';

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
  const applying = (
    plan: (ledger: Ledger, request: FastifyRequest, stamp: Stamp) => Promise<Write[]>,
  ) =>
    writing(context, async (ledger, userId, request) => {
      const stamp = { userId, at: ledger.now };
      const writes = await plan(ledger, request, stamp);
      await ledger.apply(writes, stamp);
      return { changed: writes.length };
    });

  app.get('/records/:table/:id/history', async (request): Promise<HistoryReply> => {
    const { caller } = request;
    const table = readTable(request, TABLES);
    const actor = await readActor(context.db, caller);
    const isAdmin = actor.role === 'admin';
    async function historyInScope(id: string) {
      const all = await readHistory(context.db, caller.orgId, table, id);
      // The newest entry says which community the row is in now.
      return isAdmin || actor.communityIds.has(all[0]?.audience ?? '') ? all : [];
    }
    const entries = await historyInScope(readId(request));
    if (entries.length === 0) {
      throw new ApiError(
        404,
        'not_found',
        'This record has not reached the server, or is not yours to see.',
      );
    }
    for (const id of await readMergedIds(context.db, caller.orgId, table, readId(request))) {
      entries.push(...(await historyInScope(id)));
    }
    entries.sort((a, b) => b.seq - a.seq);
    const hidden = isAdmin ? [] : hiddenLinks(table);
    return {
      entries: entries.map(({ seq, row_id, user_id, at, changes }) => {
        for (const field of hidden) if (field in changes) changes[field] = [null, null];
        return { seq, row_id, user_id, at, changes };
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

  app.post(
    '/records/:table/:id/distinct',
    ADMIN_ONLY,
    applying(async (ledger, request, stamp) => {
      const table = readTable(request, MERGEABLE);
      const { from } = read(distinctBody, request.body);
      const row = await requireRow(ledger, table, readId(request));
      return planDistinct(table, row, await requireRow(ledger, table, from), stamp);
    }),
  );
};
