import { createHash } from 'node:crypto';
import type { Scope } from '@ngo/domain';
import { reusable } from '../database/reusable';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';
import { describeScope, readGrants, type Grant } from '../records/scope';
import { parseCursor, type Cursor } from './cursor';
import { requireMarks } from './marks';

export interface Round {
  orgId: string;
  cursor: Cursor;
  /** The organization's counter now. */
  head: number;
  /** Communities assigned since `done`, whose older rows the device lacks. */
  fresh: string[];
  settled: string[];
  /** Set when the device must be told of its scope. */
  scope?: Scope;
  refill?: string[];
}

const selectHead = reusable((db, orgId: string) =>
  db.selectFrom('counters').select(['seq', 'mark']).where('org_id', '=', orgId),
);

const communitiesOf = (grants: Grant[]) => grants.map((grant) => grant.community);

const digest = (scope: Scope) =>
  createHash('sha256').update(JSON.stringify(scope)).digest('base64url').slice(0, 12);

/** Resumes the round that a cursor is in, or starts the next. */
export async function openRound(
  db: Database,
  caller: Caller,
  since: string,
  deviceMark?: string,
): Promise<Round> {
  const { orgId } = caller;
  const { role } = caller.user;
  const last = parseCursor(since, role);
  // The counter is read first, so that every grant up to it is among those read next.
  const [head] = await selectHead(db, orgId);
  if (!head) throw new Error('An organization has no counter.');
  await requireMarks(
    db,
    [last.mark, deviceMark].filter((mark) => mark !== head.mark),
  );

  const { done } = last;
  const starts = last.at >= last.horizon || last.role !== role;
  const horizon = starts ? head.seq : last.horizon;
  const assigned = role === 'admin' ? [] : await readGrants(db, caller);
  const grants = assigned.filter((grant) => grant.seq <= horizon);
  const fresh = communitiesOf(grants.filter((grant) => grant.seq > done));
  const lacksOlderRows = fresh.length > 0 || (role === 'admin' && last.role !== role);
  const at = !starts ? last.at : lacksOlderRows ? 0 : done;

  const scope = await describeScope(db, caller, grants);
  const cursor = { done, horizon, at, role, scope: digest(scope), mark: head.mark };
  const refills = starts && fresh.length > 0;
  return {
    orgId,
    cursor,
    head: head.seq,
    fresh,
    settled: communitiesOf(grants.filter((grant) => grant.seq <= done)),
    scope: refills || cursor.scope !== last.scope ? scope : undefined,
    refill: refills ? fresh : undefined,
  };
}
