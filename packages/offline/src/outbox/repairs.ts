import {
  Refusal,
  changedValues,
  pick,
  requireValues,
  type AnyRow,
  type Input,
  type Reason,
  type Values,
} from '@ngo/domain';
import { recordSource } from '../store/rows';
import { dequeue, type Desk } from './enqueue';
import { entriesAfter, findEntry, rejectedFor, type Entry } from './entries';
import { dependantsOf } from './order';
import { hasItsRecords, requeue } from './requeue';
import { clashesOf } from './versions';

/** The ways out for a change that is stuck. */
export class Repairs {
  constructor(private readonly desk: Desk) {}

  /** Sends a rejected change again, to the surviving record if its own was merged. */
  async retry(opId: string) {
    const entry = await this.rejected(opId);
    await requeue(this.desk, [entry], {});
  }

  /** Sends again all that was rejected for these reasons and now has its records. Gives how many. */
  async retryAll(reasons: Reason[]): Promise<number> {
    const ready: Entry[] = [];
    for (const entry of await rejectedFor(this.desk.sql, reasons)) {
      if (await hasItsRecords(this.desk, entry)) ready.push(entry);
    }
    await requeue(this.desk, ready);
    return ready.length;
  }

  /** Sends a rejected change again, with the given fields corrected. */
  async resend(opId: string, input: Input) {
    const entry = await this.rejected(opId);
    const shown: AnyRow | undefined = await recordSource(this.desk.sql).get(
      entry.table,
      entry.row_id,
    );
    const before = { ...shown, ...entry.payload };
    const values = requireValues(entry.table, input, this.desk.today, before);
    const corrected = changedValues(entry.table, before, values);
    await requeue(this.desk, [entry], {
      payload: { ...entry.payload, ...corrected },
      base: entry.base && { ...pick(before, Object.keys(corrected)), ...entry.base },
    });
  }

  /** Settles a conflict. Each clashing field takes the server's value unless it is in `keepMine`. */
  async resolve(opId: string, keepMine: string[]) {
    const entry = await this.rejected(opId);
    const theirs: Values = entry.rejection?.current ?? {};
    const yielded = clashesOf(entry, theirs)
      .filter((group) => !group.some((field) => keepMine.includes(field)))
      .flat();
    const kept = Object.keys(entry.payload).filter((field) => !yielded.includes(field));
    const isDelete = entry.op === 'delete';
    if (isDelete ? yielded.length > 0 : kept.length === 0) return dequeue(this.desk.sql, [entry]);
    await requeue(this.desk, [entry], {
      payload: pick(entry.payload, kept),
      base: pick(theirs, isDelete ? Object.keys(entry.base ?? {}) : kept),
      rejection: entry.rejection,
    });
  }

  /** Drops a change and those that depend on it. The server's values show again. */
  async discard(opId: string) {
    const entry = await this.find(opId);
    if (entry.state === 'sending') throw new Refusal('invalid', 'This change is being sent.');
    await dequeue(this.desk.sql, [
      entry,
      ...dependantsOf(await entriesAfter(this.desk.sql, entry), entry),
    ]);
  }

  private async find(opId: string) {
    const entry = await findEntry(this.desk.sql, opId);
    if (!entry) throw new Refusal('invalid', 'This change has already been dealt with.');
    return entry;
  }

  private async rejected(opId: string) {
    const entry = await this.find(opId);
    if (entry.state === 'rejected') return entry;
    throw new Refusal('invalid', 'This change is already waiting to be sent.');
  }
}
