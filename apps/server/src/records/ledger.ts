import {
  COLUMNS,
  ENTITIES,
  applyPatch,
  communityOf,
  fromStored,
  perTable,
  toStored,
  type AnyRow,
  type Cell,
  type RecordSource,
  type Row,
  type Stamp,
  type Table,
  type Write,
} from '@ngo/domain';
import { bulkInsert } from '../database/bulkInsert';
import { perStatement } from '../database/perStatement';
import type { Database, HistoryEntry } from '../database/schema';
import { describeChanges, insertHistory } from './history';

const storeRows = perTable((_, table) =>
  bulkInsert(table, ['org_id', 'seq', ...COLUMNS[table]], ['org_id', 'id']),
);

/**
 * One organization's rows inside one transaction. Every write to a synced table goes through it,
 * and so gets a version, a place in the pull order and a history entry.
 */
export class Ledger implements RecordSource {
  /** Who should hear of this commit: audiences, and users whose assignments changed. */
  readonly audiences = new Set<string>();
  private readonly known = perTable(() => new Map<string, AnyRow | undefined>());
  private readonly unwritten = new Map<Table, Map<string, Cell[]>>();
  private readonly history: HistoryEntry[] = [];

  constructor(
    readonly db: Database,
    readonly orgId: string,
    public seq: number,
    readonly now: string,
  ) {}

  /** Reads many rows in few queries, ahead of `get`. */
  async preload(table: Table, ids: string[]) {
    const wanted = [...new Set(ids)].filter((id) => !this.known[table].has(id));
    for (const chunk of perStatement(wanted)) {
      const rows = await this.select(table).where('id', 'in', chunk).execute();
      for (const id of chunk) this.known[table].set(id, undefined);
      this.remember(table, rows);
    }
  }

  async get<T extends Table>(table: T, id: string) {
    if (!this.known[table].has(id)) await this.preload(table, [id]);
    return this.known[table].get(id) as Row<T> | undefined;
  }

  async linkedTo<T extends Table>(table: T, field: string, id: string) {
    await this.flushTable(table);
    return this.remember(table, await this.select(table).where(field, '=', id).execute());
  }

  /** Applies the writes of one change. */
  async apply(writes: Write[], stamp: Stamp) {
    const changeSeq = this.seq + 1;
    for (const { table, id, patch, keepsVersion } of writes) {
      const before: AnyRow | undefined = await this.get(table, id);
      const row = before ? applyPatch(table, before, patch, stamp) : ({ ...patch } as AnyRow);
      row.version = (before?.version ?? 0) + (keepsVersion ? 0 : 1);
      row.updated_at = this.now;
      this.seq++;
      this.stage(table, row);

      const audience = communityOf(table, row) ?? ENTITIES[table].audience;
      const formerly = before && communityOf(table, before);
      this.audiences.add(audience).add(formerly ?? audience);
      if (table === 'community_assignments') this.audiences.add(row.user_id as string);
      this.history.push({
        org_id: this.orgId,
        seq: this.seq,
        change_seq: changeSeq,
        audience,
        left_community: formerly && formerly !== audience ? formerly : null,
        table_name: table,
        row_id: id,
        user_id: stamp.userId,
        at: stamp.at,
        changes: describeChanges(table, before, row),
      });
    }
  }

  /** Puts all writes so far into the database, for queries that go round the ledger. */
  async flush() {
    for (const table of [...this.unwritten.keys()]) await this.flushTable(table);
    await insertHistory(this.db, this.history.splice(0));
  }

  private select(table: Table) {
    return this.db.selectFrom(table).selectAll().where('org_id', '=', this.orgId);
  }

  private remember<T extends Table>(table: T, stored: object[]): Row<T>[] {
    const rows = stored.map((row) => fromStored(table, row));
    for (const row of rows) this.known[table].set(row.id, row);
    return rows;
  }

  private stage(table: Table, row: AnyRow) {
    const cells: Cell[] = [this.orgId, this.seq];
    for (const column of COLUMNS[table]) cells.push(toStored(row[column]));
    this.known[table].set(row.id, row);
    this.unwritten.set(table, (this.unwritten.get(table) ?? new Map()).set(row.id, cells));
  }

  private async flushTable(table: Table) {
    const rows = [...(this.unwritten.get(table)?.values() ?? [])];
    this.unwritten.delete(table);
    await storeRows[table](this.db, rows);
  }
}
