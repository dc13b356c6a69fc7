import type { Database } from './schema';

export async function readState(db: Database, name: string) {
  const row = await db
    .selectFrom('server_state')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

/** Stores a value unless one is there. Of several processes that try, exactly one is told true. */
export async function claimState(db: Database, name: string, value: string) {
  const claimed = await db
    .insertInto('server_state')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** Replaces a value, and tells whether it differed. */
export async function advanceState(db: Database, name: string, value: string) {
  const advanced = await db
    .insertInto('server_state')
    .values({ name, value })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ value }).where('server_state.value', '!=', value),
    )
    .returning('name')
    .executeTakeFirst();
  return advanced !== undefined;
}
