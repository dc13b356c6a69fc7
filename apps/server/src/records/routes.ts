import {
  MERGEABLE,
  RESTORABLE,
  TABLES,
  distinctBody,
  mergeBody,
  planDistinct,
  planMerge,
  planRestore,
  type Stamp,
  type Table,
  type Write,
} from '@ngo/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ADMIN_ONLY, type Routes } from '../http/access';
import { read, readId } from '../http/input';
import { writing } from '../http/writing';
import { requireRow } from './rows';
import { readHistory } from './history';
import type { Ledger } from './ledger';
import { readVisibleHistory } from './visibleHistory';

const readTable = <T extends Table>({ params }: FastifyRequest, tables: readonly T[]) =>
  read(z.object({ table: z.enum(tables) }), params).table;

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

  app.get('/records/:table/:id/history', (request) =>
    readVisibleHistory(context.db, request.caller, readTable(request, TABLES), readId(request)),
  );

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
