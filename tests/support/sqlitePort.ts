/** The engine's SQL port over a better-sqlite3 database, which stays open for the test to reuse. */
export function sqlitePort(db) {
  const statements = new Map();
  const prepared = (sql) => statements.get(sql) ?? statements.set(sql, db.prepare(sql)).get(sql);
  return {
    exec: async (sql) => void db.exec(sql),
    run: async (sql, params = []) => void prepared(sql).run(params),
    all: async (sql, params = []) => prepared(sql).all(params),
    close: async () => {},
  };
}
