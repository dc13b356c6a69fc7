import {
  addToList,
  isId,
  LIMITS,
  LINKS,
  operation,
  outOfScope,
  Refusal,
  toTimestamp,
  type Operation,
  type pushBody,
  type PushReply,
  type Result,
  type Table,
} from '@ngo/domain';
import type * as z from 'zod';
import type { Context } from '../context';
import type { Caller } from '../http/caller';
import { GroupCommit } from '../records/groupCommit';
import type { Ledger } from '../records/ledger';
import { readActor } from '../records/scope';
import { writeRecords } from '../records/writeRecords';
import { applyOperation, refused } from './applyOperation';
import { explainVerdict, followsFromLostScope } from './explainVerdict';
import { holdChanges, releaseChanges } from './held';
import { requireMarks } from './marks';
import { Results } from './results';

interface Batch {
  caller: Caller;
  /** Each operation or, where it could not be read, its rejection. */
  items: (Operation | Result)[];
  ops: Operation[];
  sentAt?: string;
  size: number;
}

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
    if (isId(id)) addToList(wanted, table, id);
  };
  for (const op of ops) {
    want(op.table, op.row_id);
    for (const link of LINKS[op.table]) want(link.table, op.payload[link.field]);
  }
  for (const [table, ids] of wanted) await ledger.preload(table, ids);
}

/** Tells when a change was made, by the server's clock: not before its author joined, nor after now. */
function timeCorrector({ caller, sentAt }: Batch, serverTime: string) {
  const [now, joined] = [Date.parse(serverTime), Date.parse(caller.user.created_at)];
  const sent = sentAt ? Date.parse(sentAt) : now;
  return ({ made_at }: Operation) => {
    const age = made_at ? sent - Date.parse(made_at) : 0;
    return toTimestamp(Math.min(Math.max(now - age, joined), now));
  };
}

async function applyBatch(ledger: Ledger, verdicts: Results, batch: Batch): Promise<Result[]> {
  const { caller, items, ops } = batch;
  const timeOf = timeCorrector(batch, ledger.now);
  const { user } = caller;
  const actor = await readActor(ledger.db, caller);
  const opIds = ops.map((op) => op.op_id);
  await verdicts.preload(user.id, opIds);

  const results: Result[] = [];
  const held: Operation[] = [];
  const applied: Operation[] = [];
  for (const op of items) {
    if (!('table' in op)) {
      results.push(op);
      continue;
    }
    const replayed = verdicts.get(user.id, op.op_id);
    let verdict = replayed ?? (await applyOperation(ledger, op, actor, timeOf(op)));
    if (!replayed) {
      const lostScope = await followsFromLostScope(ledger, op, verdict, actor, held);
      if (lostScope) verdict = refused(outOfScope());
      verdicts.add(user.id, op.op_id, verdict);
    }
    const result = await explainVerdict(ledger, op, verdict, actor);
    if (result.status !== 'rejected') applied.push(op);
    if (result.reason === 'out_of_scope' && result.reason !== replayed?.reason) held.push(op);
    results.push(result);
  }
  await holdChanges(ledger.db, caller, held, { cause: 'out_of_scope', held_at: ledger.now });
  await releaseChanges(ledger.db, caller, applied);
  return results;
}

/** Applies batches one after another in one transaction, which also stores their results. */
async function commitBatches(context: Context, orgId: string, batches: Batch[]) {
  const { outcome, mark } = await writeRecords(context, orgId, async (ledger) => {
    const verdicts = new Results(ledger.db);
    await preloadRows(
      ledger,
      batches.flatMap(({ ops }) => ops),
    );
    const replies: Result[][] = [];
    for (const batch of batches) replies.push(await applyBatch(ledger, verdicts, batch));
    await verdicts.flush();
    return replies;
  });
  return outcome.map((results) => ({ results, mark, server_time: toTimestamp(context.now()) }));
}

/** Gives the function that takes a push. It answers once the push is on disk. */
export function pushReceiver(context: Context) {
  const commits = new GroupCommit<Batch, PushReply>(
    (orgId, batches) => commitBatches(context, orgId, batches),
    LIMITS.pushOperations,
  );
  return async (caller: Caller, body: z.infer<typeof pushBody>) => {
    await requireMarks(context.db, [body.mark]);
    const items = body.ops.map(readOperation);
    const ops = items.filter((item) => 'table' in item);
    return commits.run(caller.orgId, {
      caller,
      items,
      ops,
      sentAt: body.sent_at,
      size: ops.length,
    });
  };
}
