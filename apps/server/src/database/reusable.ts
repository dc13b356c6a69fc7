import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './schema';

/** Longer lists are rare, and would each leave a query of their own behind. */
const LONGEST_KEPT_LIST = 32;

/** Stands for a value while its query is built. */
class Slot {
  constructor(readonly place: number) {}
}

/**
 * A query whose SQL is built once, since building it costs more than running it. `build` gets
 * stand-ins, so it may only pass its arguments on as values, and look at the length of a list.
 */
export function reusable<Args extends (string | number | string[])[], Row>(
  build: (db: Database, ...args: Args) => Compilable<Row>,
) {
  const compiled = new Map<string, CompiledQuery<Row>>();
  const compile = (db: Database, args: Args) => {
    let place = 0;
    const slot = () => new Slot(place++);
    const slots: unknown[] = args.map((arg) => (Array.isArray(arg) ? arg.map(slot) : slot()));
    return build(db, ...(slots as Args)).compile();
  };

  return async (db: Database, ...args: Args): Promise<Row[]> => {
    const lengths = args.map((arg) => (Array.isArray(arg) ? arg.length : 0));
    const shape = `${db.getExecutor().adapter.constructor.name} ${lengths.join()}`;
    const query = compiled.get(shape) ?? compile(db, args);
    if (Math.max(...lengths) <= LONGEST_KEPT_LIST) compiled.set(shape, query);
    const values = args.flat();
    const parameters = query.parameters.map((it) => (it instanceof Slot ? values[it.place] : it));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
