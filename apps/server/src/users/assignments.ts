import { pairId } from '@ngo/domain';
import { ApiError } from '../http/apiError';
import type { Ledger } from '../records/ledger';
import { addRow, editRow, requireRow } from '../records/rows';

const TABLE = 'community_assignments';

/** An assignment that stays is not rewritten: its counter value is the moment of the grant. */
export async function assignCommunities(ledger: Ledger, by: string, userId: string, ids: string[]) {
  await requireRow(ledger, 'users', userId);
  await ledger.preload('communities', ids);
  const wanted = new Set<string>();
  for (const id of ids) {
    const community = await ledger.get('communities', id);
    if (!community) {
      const message = 'One of these communities has not reached the server. Sync and try again.';
      throw new ApiError(400, 'invalid', message);
    }
    if (!community.deleted) wanted.add(id);
  }
  const community_ids = [...wanted];

  for (const { id, community_id } of await ledger.linkedTo(TABLE, 'user_id', userId)) {
    await editRow(ledger, by, TABLE, id, { deleted: !wanted.delete(community_id) });
  }
  for (const community_id of wanted) {
    const pair = { user_id: userId, community_id };
    await addRow(ledger, by, TABLE, pairId(TABLE, pair) as string, pair);
  }
  return { community_ids };
}
