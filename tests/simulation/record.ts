import { pairId } from '@ngo/domain';
import { ChoiceRecord } from './choices';
import { CHECKLISTS } from './fields';

/**
 * What each user did, kept apart from the engine. Every save types a text that no other does, so
 * it can be traced wherever it goes. A deletion or a tick is traced by its row.
 */
export class UserRecord {
  /** By trace: who saved it, the values they had before their eyes, and what became of it. */
  saves = new Map();
  /** The outcome of each operation that the server has applied since its last restore. */
  applied = new Map();
  lostInRestore = new Set();
  choices = new ChoiceRecord(this);
  broken = [];
  /** Every merge as `[duplicate, survivor]`, also those that a restore has undone. */
  merges = [];
  private texts = 0;

  newText = () => `text-${++this.texts}`;

  broke(promise, how) {
    this.broken.push(`Promise ${promise}: ${how}`);
  }

  saved(phone, trace, seen = []) {
    const own = seen.map((text) => this.saves.get(text)).filter((save) => save?.phone === phone);
    for (const save of own) save.typedOver = true;
    this.saves.set(trace, { phone, seen: [...seen, ...own.flatMap((save) => save.seen)] });
    return trace;
  }

  ticked(phone, table, values) {
    const trace = this.saved(phone, tickOf(table, values));
    this.saves.get(trace).tick = { table, values };
    return trace;
  }

  /** A record and all that it has been merged into. */
  survivorsOf(id) {
    const ids = new Set([id]);
    for (const each of ids) {
      for (const [duplicate, survivor] of this.merges) if (duplicate === each) ids.add(survivor);
    }
    return [...ids];
  }

  became = (id, other) => id === other || this.survivorsOf(id).includes(other);

  /** A tick follows its member through a merge, and gets another row there. */
  namesOf(trace) {
    const { table, values } = this.saves.get(trace).tick ?? {};
    if (!table) return [trace];
    return this.survivorsOf(values.member_id).map((member_id) =>
      tickOf(table, { ...values, member_id }),
    );
  }

  /** A conflict screen showed the server's row beside these saves. */
  shown(traces, row) {
    for (const trace of traces) this.saves.get(trace)?.seen.push(...Object.values(row));
  }

  discarded(traces) {
    for (const [trace, save] of this.saves) {
      if (this.namesOf(trace).some((name) => traces.includes(name))) save.discarded = true;
    }
  }

  /** A phone that was cleared at sign-out cannot send its saves again after a later restore. */
  cleared(phone) {
    for (const save of this.saves.values()) if (save.phone === phone) save.cleared = true;
    this.choices.cleared(phone);
  }

  restored(historyBefore) {
    this.applied.clear();
    this.choices.restored(historyBefore);
    for (const { trace } of writesIn(historyBefore)) this.lostInRestore.add(trace);
  }
}

export const isText = (value) => /^text-\d+$/.test(value);

export const tickOf = (table, values) => `tick ${pairId(table, values)}`;

export function tracesOf({ table, op, row_id, payload }) {
  if (op === 'delete') return [`delete ${row_id}`];
  return CHECKLISTS[table] ? [`tick ${row_id}`] : Object.values(payload).filter(isText);
}

/** The traces in the server's history, each with the value that it replaced. */
export function writesIn(history) {
  // A merge copies texts to the survivor, which is nobody's save.
  const merges = history.filter(({ changes }) => JSON.parse(changes).merged_into);
  return history.flatMap(({ table_name, row_id, changes, change_seq }) => {
    const fields = JSON.parse(changes);
    if (fields.deleted?.[1]) return [{ trace: `delete ${row_id}` }];
    if (merges.some((merge) => merge.change_seq === change_seq)) return [];
    if (CHECKLISTS[table_name]) return [{ trace: `tick ${row_id}` }];
    return Object.values(fields)
      .filter(([, value]) => isText(value))
      .map(([replaced, trace]) => ({ trace, replaced, row: row_id }));
  });
}
