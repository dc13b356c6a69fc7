import { selectRows } from '@ngo/offline';
import Database from 'better-sqlite3';
import { dropRows, putRows } from '../../packages/offline/src/store/rows';
import { extendSearchIndex } from '../../packages/offline/src/store/searchIndex';
import { Store } from '../../packages/offline/src/store/store';
import { Random } from '../simulation/random';
import { sqlitePort } from '../support/sqlitePort';

export const EVERYTHING = { offset: 0, limit: 100_000 };

/** A device's tables, changed at random through the calls that sync and saves use. */
export class Tables extends Random {
  readonly sql = sqlitePort(new Database(':memory:'));

  static async open(seed) {
    const tables = new Tables(seed);
    await Store.open(tables.sql);
    return tables;
  }

  maybe = (percent, value) => (this.chance(percent) ? value : null);
  live = (table) => selectRows(this.sql, table, { orderBy: 'r.rowid' });
  extendIndex = () => extendSearchIndex(this.sql);

  /** A tenth of the rows are deleted ones. */
  async add(table, count, make) {
    const rows = Array.from({ length: count }, () => ({
      id: this.id(),
      created_at: new Date(this.below(1e9)).toISOString(),
      deleted: this.chance(10),
      ...make(),
    }));
    await putRows(this.sql, table, rows);
    return rows;
  }

  /** Changes and removes some rows, the latest among them, and adds more. */
  async stir(table, make) {
    const rows = await this.live(table);
    const some = (count) => Array.from({ length: count }, () => this.pick(rows));
    const changed = [rows.at(-1), ...some(this.below(30))];
    await putRows(
      this.sql,
      table,
      changed.map((row) => ({ ...row, ...make() })),
    );
    if (this.chance(50)) await this.extendIndex();
    const gone = [...changed.slice(this.below(3)), ...some(this.below(2))];
    if (this.chance(50))
      await dropRows(
        this.sql,
        table,
        gone.map(({ id }) => id),
      );
    await this.add(table, this.below(40), make);
  }
}
