import {
  LINKS,
  Refusal,
  isId,
  operation,
  outOfScope,
  toTimestamp,
  type Operation,
  type PushReply,
  type Result,
  type Table,
  type pushBody,
} from '@ngo/domain';
import type * as z from 'zod';
import type { Context } from '../context';
import { chunks } from '../database/chunks';
import type { Caller } from '../http/caller';
import type { Ledger } from '../records/ledger';
import { readActor } from '../records/scope';
import { writeRecords } from '../records/writeRecords';
import { applyOperation, refused, type Verdict } from './applyOperation';
import { explainVerdict, followsFromLostScope } from './explainVerdict';
import { holdChanges, releaseChanges } from './held';
import { requireMarks } from './marks';

function readOperation(raw: unknown): Operation | Result {
  const parsed = operation.safeParse(raw);
  if (parsed.success) return parsed.data;
  const { path = [], message } = parsed.error.issues[0] ?? {};
  const where = path.map(String).join('.').slice(0, 60) || 'operation';
  const opId = (raw as { op_id?: unknown } | null)?.op_id;
  const op_id = typeof opId === 'string' ? opId.slice(0, 100) : null;
  return { op_id, ...refused(new Refusal('invalid', `${where}: ${message}`)) };
}

async function preloadRows(ledger: Ledger, ops: Operation[]) {
  const wanted = new Map<Table, string[]>();
  const want = (table: Table, id: unknown) => {
    if (isId(id)) (wanted.get(table) ?? wanted.set(table, []).get(table))?.push(id);
  };
  for (const op of ops) {
    want(op.table, op.row_id);
    for (const link of LINKS[op.table]) want(link.table, op.payload[link.field]);
  }
  for (const [table, ids] of wanted) await ledger.preload(table, ids);
}

async function earlierVerdicts(ledger: Ledger, userId: string, ops: Operation[]) {
  if (ops.length === 0) return new Map<string, Verdict>();
  const opIds = ops.map((op) => op.op_id);
  const rows = await ledger.db
    .selectFrom('results')
    .select(['op_id', 'result'])
    .where('user_id', '=', userId)
    .where('op_id', 'in', opIds)
    .execute();
  return new Map(rows.map((row) => [row.op_id, JSON.parse(row.result) as Verdict]));
}

/** When a change was made, by the server's clock: not before its author joined, nor after now. */
function correctedTime(op: Operation, sentAt: string | undefined, joined: string, now: string) {
  const age = Date.parse(sentAt ?? now) - Date.parse(op.made_at ?? sentAt ?? now);
  const madeAt = Math.max(Date.parse(now) - age, Date.parse(joined));
  return toTimestamp(Math.min(madeAt, Date.parse(now)));
}

/** Applies a batch in one transaction, and stores each result so that a repeat only replays it. */
export async function push(
  context: Context,
  caller: Caller,
  body: z.infer<typeof pushBody>,
): Promise<PushReply> {
  const { user } = caller;
  const items = body.ops.map(readOperation);
  const ops = items.filter((item) => 'table' in item);

  const { outcome, mark } = await writeRecords(context, caller.orgId, async (ledger) => {
    await requireMarks(ledger.db, [body.mark]);
    const actor = await readActor(ledger.db, caller);
    const verdicts = await earlierVerdicts(ledger, user.id, ops);
    await preloadRows(ledger, ops);

    const results: Result[] = [];
    const decided: { user_id: string; op_id: string; result: string }[] = [];
    const held: Operation[] = [];
    const applied: Operation[] = [];
    for (const op of items) {
      if (!('table' in op)) {
        results.push(op);
        continue;
      }
      const replayed = verdicts.get(op.op_id);
      const at = correctedTime(op, body.sent_at, user.created_at, ledger.now);
      let verdict = replayed ?? (await applyOperation(ledger, op, actor, at));
      if (!replayed) {
        const lostScope = await followsFromLostScope(ledger, op, verdict, actor, held);
        if (lostScope) verdict = refused(outOfScope());
        verdicts.set(op.op_id, verdict);
        decided.push({ user_id: user.id, op_id: op.op_id, result: JSON.stringify(verdict) });
      }
      const result = await explainVerdict(ledger, op, verdict, actor);
      if (result.status !== 'rejected') applied.push(op);
      if (result.reason === 'out_of_scope' && result.reason !== replayed?.reason) held.push(op);
      results.push(result);
    }

    for (const rows of chunks(decided))
      await ledger.db.insertInto('results').values(rows).execute();
    await holdChanges(ledger.db, caller, held, { cause: 'out_of_scope', held_at: ledger.now });
    await releaseChanges(ledger.db, caller, applied);
    return results;
  });
  return { results: outcome, mark, server_time: toTimestamp(context.now()) };
}
