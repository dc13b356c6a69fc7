import { toTimestamp, type Reason } from '@ngo/domain';
import { hasCode, type CallError } from '../api/callError';
import { countEntries, rejectedFor } from '../outbox/entries';
import { readSettings, writeSettings } from '../store/settings';
import { handOver } from './handover';
import type { Link } from './link';
import { pull } from './pull';
import { countsAsTry, push } from './push';
import { startOver } from './restore';
import { sealLostRecords } from './seals';
import { trueTime } from './serverClock';

export interface CycleOptions {
  skipBackoff: boolean;
}

/** Queues again what was rejected for want of a parent that has since arrived, or was merged. */
async function retryOrphans(link: Link): Promise<boolean> {
  const reasons: Reason[] = ['parent_missing', 'parent_deleted'];
  const [orphan] = await link.store.read((sql) => rejectedFor(sql, reasons, 1));
  return !!orphan && (await link.repair((repairs) => repairs.retryAll(reasons))) > 0;
}

async function pushAndPull(link: Link, options: CycleOptions) {
  const { unsent } = await link.store.read(countEntries);
  let leftBehind: CallError | undefined;
  try {
    if (unsent > 0) leftBehind = await push(link, options);
  } catch (error) {
    // A link that fails uploads may still carry a pull, which brings news and reports the trouble.
    if (countsAsTry(link, error) && error.status !== 429) await pull(link).catch(() => {});
    throw error;
  }
  await pull(link);
  return leftBehind;
}

async function exchange(link: Link, options: CycleOptions): Promise<CallError | undefined> {
  const { store, ports } = link;
  if ((await store.read(readSettings)).recovering) await pull(link);
  let leftBehind = await pushAndPull(link, options);
  if (await retryOrphans(link)) leftBehind = await pushAndPull(link, options);
  await sealLostRecords(link);

  await store.write(
    async (sql) => {
      if ((await countEntries(sql)).failing > 0) return;
      const { clock } = await readSettings(sql);
      await writeSettings(sql, { lastSyncAt: toTimestamp(trueTime(clock, ports.clock.now())) });
    },
    { quiet: true },
  );
  return leftBehind;
}

/** One sync. Throws what stopped it; gives the error of a change that it had to leave behind. */
export async function runCycle(link: Link, options: CycleOptions): Promise<CallError | undefined> {
  try {
    return await exchange(link, options).catch(async (error: unknown) => {
      if (!hasCode(error, 'server_restored')) throw error;
      await startOver(link);
      return exchange(link, { skipBackoff: true });
    });
  } catch (error) {
    if (hasCode(error, 'deactivated')) await handOver(link);
    throw error;
  }
}
