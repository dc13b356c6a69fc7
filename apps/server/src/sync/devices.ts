import { MINUTE, toTimestamp } from '@ngo/domain';
import type { Context } from '../context';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';

/** Notes a finished sync. An unchanged report is written once a minute at most. */
export async function recordSync(
  { db, now }: Context,
  { orgId, user }: Caller,
  { device: id = user.id, unsent, rejected }: { device?: string; unsent: number; rejected: number },
) {
  const last = await db
    .selectFrom('devices')
    .selectAll()
    .where('user_id', '=', user.id)
    .where('id', '=', id)
    .executeTakeFirst();
  const isRecent = last && now() - Date.parse(last.last_sync_at) < MINUTE;
  if (isRecent && last.unsent === unsent && last.rejected === rejected) return;

  const report = { last_sync_at: toTimestamp(now()), unsent, rejected };
  await db
    .insertInto('devices')
    .values({ org_id: orgId, user_id: user.id, id, ...report })
    .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(report))
    .execute();
}

export function listDevices(db: Database, orgId: string) {
  return db
    .selectFrom('devices')
    .select(['id', 'user_id', 'last_sync_at', 'unsent', 'rejected'])
    .where('org_id', '=', orgId)
    .orderBy('last_sync_at', 'desc')
    .execute();
}
