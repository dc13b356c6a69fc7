import {
  HOUR,
  Refusal,
  authorize,
  planChange,
  toTimestamp,
  type Actor,
  type AnyRow,
  type Operation,
  type Result,
} from '@ngo/domain';
import type { Ledger } from '../records/ledger';

/** The part of a result that is stored. What it tells of the row is read afresh at each reply. */
export type Verdict = Pick<Result, 'status' | 'version' | 'reason' | 'message' | 'field'>;

export const refused = ({ reason, message, field }: Refusal): Verdict => ({
  status: 'rejected',
  version: 0,
  reason,
  message,
  field,
});

// It is already tomorrow on some phones, so "not in the future" goes by the earliest time zone.
const latestDay = (now: string) => toTimestamp(Date.parse(now) + 14 * HOUR).slice(0, 10);

function checkVersion({ base_version }: Operation, stored: AnyRow | undefined) {
  if (base_version === (stored?.version ?? 0)) return;
  throw stored
    ? new Refusal('conflict', 'Someone else changed this record first.')
    : new Refusal('parent_missing', 'This record could not be found on the server.');
}

async function apply(ledger: Ledger, op: Operation, actor: Actor, at: string): Promise<Verdict> {
  const stored = await authorize(ledger, op, actor);
  const isUpdate = op.table === 'request_updates';
  if (!isUpdate) checkVersion(op, stored);
  const writes = await planChange(ledger, op, stored, { actor, at, today: latestDay(ledger.now) });

  // An update's versions are those of its request.
  const versioned = () =>
    isUpdate
      ? ledger.get('service_requests', op.payload.request_id as string)
      : ledger.get(op.table, op.row_id);
  const before: AnyRow | undefined = await versioned();
  await ledger.apply(writes, { userId: actor.id, at });
  const merged =
    isUpdate && (before?.version !== op.base_version || before.status !== op.payload.from_status);
  return { status: merged ? 'merged' : 'accepted', version: (await versioned())?.version ?? 0 };
}

export async function applyOperation(ledger: Ledger, op: Operation, actor: Actor, at: string) {
  try {
    return await apply(ledger, op, actor, at);
  } catch (error) {
    if (error instanceof Refusal) return refused(error);
    throw error;
  }
}
