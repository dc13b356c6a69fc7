import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';

type Params = readonly SQLiteBindValue[];

/** Preparing and finalizing are a native call each, so the latest statements stay prepared. */
const KEPT_STATEMENTS = 100;

// Finalizing a failed statement fails too, with a message that would hide the cause.
const finalize = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

/** Opens a database file as the engine's SQL port, after running the platform's `pragmas`. */
export async function connect(file: string, pragmas: string) {
  const database = await openDatabaseAsync(file, { useNewConnection: true });
  try {
    await database.execAsync(pragmas);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  const kept = new Map<string, SQLiteStatement>();

  /** Reads to the end also after a write, since an unfinished statement would hold its lock. */
  async function all<Row>(sql: string, params: Params = []): Promise<Row[]> {
    const idle = kept.get(sql);
    kept.delete(sql);
    const statement = idle ?? (await database.prepareAsync(sql));
    let rows: Row[];
    try {
      rows = await (await statement.executeAsync<Row>([...params])).getAllAsync();
    } catch (error) {
      await finalize(statement);
      throw error;
    }
    // Calls that overlap have a statement each, and only one is kept.
    if (kept.has(sql)) await finalize(statement);
    else kept.set(sql, statement);
    await keepOnly(KEPT_STATEMENTS);
    return rows;
  }

  async function keepOnly(count: number) {
    for (const [sql, statement] of kept) {
      if (kept.size <= count) return;
      kept.delete(sql);
      await finalize(statement);
    }
  }

  return {
    exec: (sql: string) => database.execAsync(sql),
    run: async (sql: string, params?: Params) => void (await all(sql, params)),
    all,
    close: () => keepOnly(0).then(() => database.closeAsync()),
  };
}
