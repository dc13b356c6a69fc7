import {
  ENTITIES,
  Refusal,
  changedValues,
  isMove,
  pairId,
  pick,
  requireValues,
  type AnyRow,
  type Input,
  type RequestStatus,
  type Row,
  type Table,
} from '@ngo/domain';
import { writeDraft } from '../store/drafts';
import { recordSource } from '../store/rows';
import type { Reader } from '../store/store';
import { enqueue, type Desk } from './enqueue';

/** The ways to change records. All that one editor does is saved together, or not at all. */
export class Editor {
  constructor(private readonly desk: Desk) {}

  /** Reads inside this editor's transaction. */
  get sql(): Reader {
    return this.desk.sql;
  }

  /** Saves a new row or, given the row as its form opened, what changed since. Gives the id. */
  async save<T extends Table>(table: T, input: Input, opened?: Row<T>): Promise<string> {
    const seen: AnyRow | undefined = opened;
    const values = requireValues(table, input, this.desk.today, seen);
    if (seen) {
      const payload = changedValues(table, seen, values);
      const base = pick(seen, Object.keys(payload));
      const edit = { table, row_id: seen.id, payload, base, base_version: seen.version };
      if (Object.keys(payload).length > 0) await enqueue(this.desk, { ...edit, op: 'upsert' });
      return seen.id;
    }

    const paired = pairId(table, values);
    const ticked = paired && (await recordSource(this.sql).get(table, paired));
    if (ticked && !ticked.deleted) return ticked.id;
    const row_id = paired ?? this.desk.newId();
    const created = { table, row_id, payload: values, base: null, base_version: 0 };
    await enqueue(this.desk, { ...created, op: 'upsert' });
    return row_id;
  }

  async remove<T extends Table>(table: T, opened: Row<T>) {
    const seen: AnyRow = opened;
    await enqueue(this.desk, {
      table,
      row_id: seen.id,
      op: 'delete',
      payload: {},
      base: pick(seen, Object.keys(ENTITIES[table].fields)),
      base_version: seen.version,
    });
  }

  /**
   * Adds a note, a move or both to a request's timeline. `from` is the status that the author
   * had before them, which a pull may have changed since.
   */
  async addUpdate(
    requestId: string,
    { note, from, to }: { note?: string; from?: RequestStatus; to?: RequestStatus },
  ): Promise<string> {
    const source = recordSource(this.sql);
    const request = await source.get('service_requests', requestId);
    if (!request) throw new Refusal('out_of_scope', 'This request is no longer on this device.');
    const moves = (await source.linkedTo('request_updates', 'request_id', requestId))
      .filter(isMove)
      .sort((a, b) => a.created_at.localeCompare(b.created_at));

    const from_status = from ?? request.status;
    const input = { request_id: requestId, note, from_status, to_status: to ?? from_status };
    const table = 'request_updates';
    const row_id = this.desk.newId();
    await enqueue(this.desk, {
      table,
      row_id,
      op: 'upsert',
      payload: requireValues(table, { ...input, follows_id: moves.at(-1)?.id }, this.desk.today),
      base: null,
      base_version: request.version,
    });
    return row_id;
  }

  /** Forgets a form's draft along with its save, so that a crash cannot leave both. */
  dropDraft(key: string) {
    return writeDraft(this.desk.sql, key, null);
  }
}
