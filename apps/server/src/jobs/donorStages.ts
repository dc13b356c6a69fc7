import { dayIn, donorStage, fromStored, type Write } from '@ngo/domain';
import type { Context } from '../context';
import { advanceState } from '../database/serverState';
import type { Ledger } from '../records/ledger';
import { writeRecords } from '../records/writeRecords';

/** Stands in history where a user's id would. */
const SERVER = 'server';

async function restageDonors(ledger: Ledger, today: string) {
  const donors = await ledger.db
    .selectFrom('donors')
    .selectAll()
    .select((donor) =>
      donor
        .selectFrom('contributions as gift')
        .select(({ fn }) => fn.max('gift.date').as('date'))
        .where('gift.org_id', '=', ledger.orgId)
        .whereRef('gift.donor_id', '=', 'donors.id')
        .where('gift.deleted', '=', 0)
        .as('last_gift'),
    )
    .where('org_id', '=', ledger.orgId)
    .where('deleted', '=', 0)
    .orderBy('id')
    .execute();
  const writes = donors.flatMap((row): Write[] => {
    const donor = fromStored('donors', row);
    const stage = donorStage(donor, row.last_gift as string | null, today);
    if (stage === donor.stage) return [];
    return [{ table: 'donors', id: donor.id, patch: { stage }, keepsVersion: true }];
  });
  await ledger.preload(
    'donors',
    writes.map(({ id }) => id),
  );
  await ledger.apply(writes, { userId: SERVER, at: ledger.now });
}

/**
 * Brings donors' stages up to date, once in each organization's calendar day however often and
 * from however many processes it is called. Gives the organizations that this call saw to.
 */
export async function updateDonorStages(context: Context) {
  const organizations = await context.db.selectFrom('organizations').selectAll().execute();
  const updated: string[] = [];
  for (const { id, time_zone } of organizations.map((row) => fromStored('organizations', row))) {
    const today = dayIn(time_zone, context.now());
    const { outcome: wasDue } = await writeRecords(context, id, async (ledger) => {
      const isDue = await advanceState(ledger.db, `donor-stages/${id}`, today);
      if (isDue) await restageDonors(ledger, today);
      return isDue;
    });
    if (wasDue) updated.push(id);
  }
  return updated;
}
