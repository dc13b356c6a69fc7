import { fromStored, type Actor, type Scope } from '@ngo/domain';
import { reusable } from '../database/reusable';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';

/** A community assigned to a user, and the counter value at which it was. */
export interface Grant {
  community: string;
  seq: number;
}

const selectGrants = reusable((db, orgId: string, userId: string) =>
  db
    .selectFrom('community_assignments')
    .select(['community_id', 'seq'])
    .where('org_id', '=', orgId)
    .where('user_id', '=', userId)
    .where('deleted', '=', 0)
    .orderBy('community_id'),
);

const selectOrganization = reusable((db, orgId: string) =>
  db.selectFrom('organizations').selectAll().where('org_id', '=', orgId),
);

export async function readGrants(db: Database, { orgId, user }: Caller): Promise<Grant[]> {
  const rows = await selectGrants(db, orgId, user.id);
  return rows.map((row) => ({ community: row.community_id as string, seq: row.seq }));
}

export async function readActor(db: Database, caller: Caller): Promise<Actor> {
  const { id, role } = caller.user;
  const grants = role === 'admin' ? [] : await readGrants(db, caller);
  return { id, role, communityIds: new Set(grants.map((grant) => grant.community)) };
}

export async function describeScope(db: Database, caller: Caller, grants: Grant[]): Promise<Scope> {
  const [organization] = await selectOrganization(db, caller.orgId);
  if (!organization) throw new Error('A user has no organization.');
  return {
    user: { ...caller.user, org_id: caller.orgId },
    organization: fromStored('organizations', organization),
    community_ids: grants.map((grant) => grant.community),
  };
}
