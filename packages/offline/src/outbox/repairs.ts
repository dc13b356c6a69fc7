import {
  Refusal,
  changedValues,
  pick,
  requireValues,
  type AnyRow,
  type Input,
  type Values,
} from '@ngo/domain';
import { recordSource } from '../store/rows';
import { dequeue, enqueue, takePosition, type Desk, type NewChange } from './enqueue';
import { readEntries, writeEntries, type Entry } from './entries';
import { dependantsOf, successorsOf } from './order';
import { redirect } from './redirect';
import { UNKNOWN_VERSION, clashesOf } from './versions';

/** The ways out for a change that is stuck. */
export class Repairs {
  constructor(private readonly desk: Desk) {}

  /** Sends a rejected change again, to the surviving record if its own was merged. */
  async retry(opId: string) {
    const { entry, all } = await this.rejected(opId);
    await this.requeue(entry, all, {});
  }

  /** Sends a rejected change again, with the given fields corrected. */
  async resend(opId: string, input: Input) {
    const { entry, all } = await this.rejected(opId);
    const shown: AnyRow | undefined = await recordSource(this.desk.sql).get(
      entry.table,
      entry.row_id,
    );
    const before = { ...shown, ...entry.payload };
    const values = requireValues(entry.table, input, this.desk.today, before);
    const corrected = changedValues(entry.table, before, values);
    await this.requeue(entry, all, {
      payload: { ...entry.payload, ...corrected },
      base: entry.base && { ...pick(before, Object.keys(corrected)), ...entry.base },
    });
  }

  /** Settles a conflict. Each clashing field takes the server's value unless it is in `keepMine`. */
  async resolve(opId: string, keepMine: string[]) {
    const { entry, all } = await this.rejected(opId);
    const theirs: Values = entry.rejection?.current ?? {};
    const yielded = clashesOf(entry, theirs)
      .filter((group) => !group.some((field) => keepMine.includes(field)))
      .flat();
    const kept = Object.keys(entry.payload).filter((field) => !yielded.includes(field));
    const isDelete = entry.op === 'delete';
    if (isDelete ? yielded.length > 0 : kept.length === 0) return dequeue(this.desk.sql, [entry]);
    await this.requeue(entry, all, {
      payload: pick(entry.payload, kept),
      base: pick(theirs, isDelete ? Object.keys(entry.base ?? {}) : kept),
      rejection: entry.rejection,
    });
  }

  /** Drops a change and those that depend on it. The server's values show again. */
  async discard(opId: string) {
    const { entry, all } = await this.find(opId);
    if (entry.state === 'sending') throw new Refusal('invalid', 'This change is being sent.');
    await dequeue(this.desk.sql, [entry, ...dependantsOf(all, entry)]);
  }

  private async find(opId: string) {
    const all = await readEntries(this.desk.sql);
    const entry = all.find(({ op_id }) => op_id === opId);
    if (!entry) throw new Refusal('invalid', 'This change has already been dealt with.');
    return { entry, all };
  }

  private async rejected(opId: string) {
    const found = await this.find(opId);
    if (found.entry.state === 'rejected') return found;
    throw new Refusal('invalid', 'This change is already waiting to be sent.');
  }

  /** Queues a change anew, behind whatever it may now need, and its successors behind it. */
  private async requeue(root: Entry, all: Entry[], revision: Partial<NewChange>) {
    const { sql } = this.desk;
    const successors = successorsOf(all, root).filter((entry) => !entry.sent);
    await dequeue(sql, [root, ...successors]);
    await this.enqueueAgain(root, revision);
    for (const entry of successors) {
      try {
        await this.enqueueAgain(entry, {});
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const rejection = { reason: error.reason, field: error.field };
        const position = await takePosition(sql);
        const refused = { state: 'rejected', error: error.message, rejection, position } as const;
        await writeEntries(sql, [{ ...entry, ...refused }]);
      }
    }
  }

  private async enqueueAgain(entry: Entry, revision: Partial<NewChange>) {
    const { table, row_id, op, payload, base, base_version, changeId, madeAt } = entry;
    const change = { table, row_id, op, payload, base, base_version, changeId, madeAt };
    const redirected = await redirect(recordSource(this.desk.sql), { ...change, ...revision });
    const movedOn = base && redirected.row_id !== row_id;
    // The versions of a merged duplicate say nothing about the record that it was merged into.
    const afresh = movedOn && { base_version: UNKNOWN_VERSION, rejection: null };
    await enqueue(this.desk, { ...redirected, ...afresh });
  }
}
