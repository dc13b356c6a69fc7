import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteExecuteAsyncResult,
} from 'expo-sqlite';

type Params = readonly SQLiteBindValue[];

/** Opens a database file as the engine's SQL port, after running the platform's `pragmas`. */
export async function connect(file: string, pragmas: string) {
  const database = await openDatabaseAsync(file, { useNewConnection: true });
  try {
    await database.execAsync(pragmas);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  async function execute<Row, Result>(
    sql: string,
    params: Params,
    read: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
  ): Promise<Result> {
    const statement = await database.prepareAsync(sql);
    try {
      return await read(await statement.executeAsync<Row>([...params]));
    } finally {
      // Finalizing a failed statement fails too, with a message that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    exec: (sql: string) => database.execAsync(sql),
    run: (sql: string, params: Params = []) => execute(sql, params, () => undefined),
    all: <Row>(sql: string, params: Params = []) =>
      execute<Row, Row[]>(sql, params, (result) => result.getAllAsync()),
    close: () => database.closeAsync(),
  };
}
