import { PostgresDialect } from 'kysely';
import pg from 'pg';

export const isPostgresUrl = (location: string) => /^postgres(ql)?:\/\//.test(location);

export function postgresDialect(connectionString: string) {
  // Counts and counters arrive as text otherwise. None comes near 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
