import {
  canRead,
  canWrite,
  isId,
  outOfScope,
  type Actor,
  type AnyRow,
  type Operation,
  type Result,
} from '@ngo/domain';
import { readHistory } from '../records/history';
import type { Ledger } from '../records/ledger';
import { refused, type Verdict } from './applyOperation';

async function wasAdmin(ledger: Ledger, actor: Actor) {
  const history = await readHistory(ledger.db, ledger.orgId, 'users', actor.id);
  return history.some(({ changes }) => changes.role?.[0] === 'admin');
}

async function needsHeldRow(ledger: Ledger, op: Operation, actor: Actor, held: Operation[]) {
  const ids = [op.row_id, ...Object.values(op.payload).filter(isId)];
  if (held.some(({ row_id }) => ids.includes(row_id))) return true;
  const row = await ledger.db
    .selectFrom('held_changes')
    .select('row_id')
    .where('user_id', '=', actor.id)
    .where('row_id', 'in', ids)
    .where('cause', '=', 'out_of_scope')
    .executeTakeFirst();
  return row !== undefined;
}

/** Whether a rejection comes only from the author's scope having shrunk since they saved. */
export async function followsFromLostScope(
  ledger: Ledger,
  op: Operation,
  { reason, field }: Verdict,
  actor: Actor,
  held: Operation[],
): Promise<boolean> {
  if (reason === 'parent_missing') return needsHeldRow(ledger, op, actor, held);
  const needsAdmin = !!field || (canWrite('admin', op.table) && !canWrite(actor.role, op.table));
  return reason === 'forbidden' && needsAdmin && wasAdmin(ledger, actor);
}

async function lastSetters(ledger: Ledger, op: Operation): Promise<Result['set_by']> {
  await ledger.flush();
  const setters: Result['set_by'] = {};
  const history = await readHistory(ledger.db, ledger.orgId, op.table, op.row_id);
  for (const { changes, user_id, at } of history) {
    for (const field of Object.keys(changes)) setters[field] ??= { user_id, at };
  }
  return setters;
}

/** Adds the server's row to a conflict or a merge, if the caller may still see that row. */
export async function explainVerdict(
  ledger: Ledger,
  op: Operation,
  verdict: Verdict,
  actor: Actor,
): Promise<Result> {
  const result = { op_id: op.op_id, ...verdict };
  const isMerge = verdict.status === 'merged';
  if (!isMerge && verdict.reason !== 'conflict') return result;

  const [table, id] = isMerge
    ? (['service_requests', String(op.payload.request_id)] as const)
    : [op.table, op.row_id];
  const row: AnyRow | undefined = await ledger.get(table, id);
  if (!row || !canWrite(actor.role, table) || !canRead(actor, table, row)) {
    return isMerge ? result : { op_id: op.op_id, ...refused(outOfScope()) };
  }
  const current = { ...row, org_id: ledger.orgId };
  if (isMerge) return { ...result, current };
  const set_by = await lastSetters(ledger, op);
  return { ...result, version: row.version, mine: op.payload, current, set_by };
}
