import { MINUTE, toTimestamp, type pullQuery } from '@ngo/domain';
import type * as z from 'zod';
import type { Context } from '../context';
import { reusable } from '../database/reusable';
import type { Database } from '../database/schema';
import type { Caller } from '../http/caller';

type Report = Pick<z.infer<typeof pullQuery>, 'device' | 'unsent' | 'rejected' | 'failing'>;

const selectDevice = reusable((db, userId: string, id: string) =>
  db.selectFrom('devices').selectAll().where('user_id', '=', userId).where('id', '=', id),
);

/**
 * Notes how a device stands at the end of a pull. Its last sync moves only if its changes are
 * getting through. An unchanged report is written once a minute at most.
 */
export async function recordSync(
  { db, now }: Context,
  { orgId, user }: Caller,
  { device: id = user.id, unsent, rejected, failing }: Report,
) {
  const [last] = await selectDevice(db, user.id, id);
  const keepsTime = last && (failing > 0 || now() - Date.parse(last.last_sync_at) < MINUTE);
  if (keepsTime && last.unsent === unsent && last.rejected === rejected) return;

  const last_sync_at = last && failing > 0 ? last.last_sync_at : toTimestamp(now());
  const report = { last_sync_at, unsent, rejected };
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
