import type { Values } from '../entities/entity';
import { ENTITIES, type AnyRow, type Row } from '../entities/registry';
import type { Table } from '../entities/tables';
import { extendTrail } from './trail';

/** One organization's rows, deleted ones included: the server's, or those a device shows. */
export interface RecordSource {
  get<T extends Table>(table: T, id: string): Promise<Row<T> | undefined>;
  linkedTo<T extends Table>(table: T, field: string, id: string): Promise<Row<T>[]>;
}

export interface Write {
  table: Table;
  id: string;
  /** The whole row when it is new, otherwise the columns that change. */
  patch: Values;
  /** The change is a consequence that nobody typed, so it must not put an edit in conflict. */
  keepsVersion: boolean;
}

export interface Stamp {
  userId: string;
  /** When the person made the change. */
  at: string;
}

export function newRow(table: Table, id: string, values: Values, { userId, at }: Stamp): AnyRow {
  const meta = { id, created_at: at, updated_at: at, created_by: userId, version: 0 };
  // Spreading several objects takes V8 over ten times as long.
  return Object.assign(meta, { deleted: false }, ENTITIES[table].derived, values);
}

export function applyPatch(table: Table, row: AnyRow, patch: Values, stamp: Stamp): AnyRow {
  return { ...row, ...patch, ...extendTrail(table, row, patch, stamp) };
}

/** The writes that one change leads to. Rules only add to it, so a refusal leaves no trace. */
export class Plan {
  private readonly planned = new Map<string, Write>();

  constructor(readonly source: RecordSource) {}

  get writes(): Write[] {
    return [...this.planned.values()];
  }

  write(table: Table, id: string, patch: Values, { keepsVersion = false } = {}) {
    const earlier = this.planned.get(`${table}/${id}`);
    this.planned.set(`${table}/${id}`, {
      table,
      id,
      patch: earlier ? { ...earlier.patch, ...patch } : patch,
      keepsVersion: keepsVersion && (earlier?.keepsVersion ?? true),
    });
  }

  async liveLinkedTo<T extends Table>(table: T, field: string, id: string): Promise<Row<T>[]> {
    return (await this.source.linkedTo(table, field, id)).filter((row) => !row.deleted);
  }
}
