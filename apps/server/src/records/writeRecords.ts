import { toTimestamp } from '@ngo/domain';
import type { Context } from '../context';
import { Ledger } from './ledger';

/**
 * Runs `work` in one durable transaction that holds the organization's counter, so that counter
 * values are handed out in commit order. Gives its outcome and the commit's mark.
 * Inside `work`, query through `ledger.db` alone.
 */
export async function writeRecords<T>(
  context: Context,
  orgId: string,
  work: (ledger: Ledger) => Promise<T>,
): Promise<{ outcome: T; mark: string }> {
  const { audiences, ...written } = await context.db.transaction().execute(async (db) => {
    const head = await db
      .insertInto('counters')
      .values({ org_id: orgId, seq: 0, mark: '' })
      .onConflict((conflict) => conflict.column('org_id').doUpdateSet({ org_id: orgId }))
      .returning(['seq', 'mark'])
      .executeTakeFirstOrThrow();
    const ledger = new Ledger(db, orgId, head.seq, toTimestamp(context.now()));
    const outcome = await work(ledger);
    await ledger.flush();
    if (ledger.seq === head.seq) return { outcome, mark: head.mark, audiences: [] };

    const mark = context.newId().replaceAll('-', '').slice(-16);
    await db.insertInto('marks').values({ mark }).execute();
    await db
      .updateTable('counters')
      .set({ seq: ledger.seq, mark })
      .where('org_id', '=', orgId)
      .execute();
    return { outcome, mark, audiences: [...ledger.audiences] };
  });
  if (audiences.length > 0) context.feed.publish({ orgId, audiences });
  return written;
}
