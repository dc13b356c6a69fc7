import { operation, toTimestamp, type HeldChange, type Operation } from '@ngo/domain';
import type { Context } from '../context';
import { perStatement } from '../database/perStatement';
import { reusable } from '../database/reusable';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';

const changeIdOf = (op: Operation) => op.replaces ?? op.op_id;

/** Keeps changes that the server may not apply, so that an administrator can see to them. */
export async function holdChanges(
  db: Database,
  { orgId, user }: Caller,
  ops: Operation[],
  { cause, held_at }: Pick<HeldChange, 'cause' | 'held_at'>,
) {
  const byChange = new Map(ops.map((op) => [changeIdOf(op), op]));
  const rows = [...byChange].map(([change_id, op], position) => ({
    org_id: orgId,
    user_id: user.id,
    change_id,
    row_id: op.row_id,
    cause,
    held_at,
    position,
    operation: JSON.stringify(op),
  }));
  for (const chunk of perStatement(rows)) {
    await db
      .insertInto('held_changes')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'change_id'])
          .doUpdateSet((set) => ({ cause, operation: set.ref('excluded.operation') })),
      )
      .execute();
  }
}

const deleteHeld = reusable((db, userId: string, changeIds: string[]) =>
  db.deleteFrom('held_changes').where('user_id', '=', userId).where('change_id', 'in', changeIds),
);

/** Forgets held changes that their author has since got applied. */
export async function releaseChanges(db: Database, { user }: Caller, applied: Operation[]) {
  if (applied.length === 0) return;
  await deleteHeld(db, user.id, applied.map(changeIdOf));
}

/** Forgets changes that an administrator has seen to. Their authors' devices keep their copies. */
export async function dismissChanges(db: Database, orgId: string, changeIds: string[]) {
  if (changeIds.length === 0) return { dismissed: 0 };
  const { numDeletedRows } = await db
    .deleteFrom('held_changes')
    .where('org_id', '=', orgId)
    .where('change_id', 'in', changeIds)
    .executeTakeFirstOrThrow();
  return { dismissed: Number(numDeletedRows) };
}

/** Takes a deactivated user's unsent changes, and applies none of them. */
export async function receiveHandover({ db, now }: Context, caller: Caller, given: unknown[]) {
  const ops = given.flatMap((raw) => operation.safeParse(raw).data ?? []);
  await holdChanges(db, caller, ops, { cause: 'deactivated', held_at: toTimestamp(now()) });
  return { held: ops.length };
}

export async function listHeldChanges(db: Database, orgId: string): Promise<HeldChange[]> {
  const rows = await db
    .selectFrom('held_changes')
    .select(['user_id', 'change_id', 'cause', 'held_at', 'operation'])
    .where('org_id', '=', orgId)
    .orderBy('held_at')
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...row, operation: JSON.parse(row.operation) as Operation }));
}
