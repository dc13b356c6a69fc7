import { fromStored, type Actor, type Scope } from '@ngo/domain';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';

/** A community assigned to a user, and the counter value at which it was. */
export interface Grant {
  community: string;
  seq: number;
}

export async function readGrants(db: Database, { orgId, user }: Caller): Promise<Grant[]> {
  const rows = await db
    .selectFrom('community_assignments')
    .select(['community_id', 'seq'])
    .where('org_id', '=', orgId)
    .where('user_id', '=', user.id)
    .where('deleted', '=', 0)
    .orderBy('community_id')
    .execute();
  return rows.map((row) => ({ community: row.community_id as string, seq: row.seq }));
}

export async function readActor(db: Database, caller: Caller): Promise<Actor> {
  const { id, role } = caller.user;
  const grants = role === 'admin' ? [] : await readGrants(db, caller);
  return { id, role, communityIds: new Set(grants.map((grant) => grant.community)) };
}

export async function describeScope(db: Database, caller: Caller, grants: Grant[]): Promise<Scope> {
  const organization = await db
    .selectFrom('organizations')
    .selectAll()
    .where('org_id', '=', caller.orgId)
    .executeTakeFirstOrThrow();
  return {
    user: { ...caller.user, org_id: caller.orgId },
    organization: fromStored('organizations', organization),
    community_ids: grants.map((grant) => grant.community),
  };
}
