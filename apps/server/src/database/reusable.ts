import type { Cell } from '@ngo/domain';
import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './schema';

/** Long lists are rare, and each length would leave a query of its own behind. */
const MOST_VALUES = 32;

/** Stands for a value while its query is built. */
class Slot {
  constructor(readonly place: number) {}
}

/**
 * A query whose SQL is built once, since building it costs more than running it. `build` gets
 * stand-ins, so it may only pass its arguments on as values, and see whether one was given.
 */
export function reusable<Args extends (Cell | Cell[] | undefined)[], Row>(
  build: (db: Database, ...args: Args) => Compilable<Row>,
  mostValues = MOST_VALUES,
) {
  const compiled = new Map<string, CompiledQuery<Row>>();
  const compile = (db: Database, args: Args) => {
    let place = 0;
    const slot = () => new Slot(place++);
    const slots: unknown[] = args.map((arg) =>
      arg === undefined ? arg : Array.isArray(arg) ? arg.map(slot) : slot(),
    );
    return build(db, ...(slots as Args)).compile();
  };

  return async (db: Database, ...args: Args): Promise<Row[]> => {
    let shape = db.getExecutor().adapter.constructor.name;
    const values: Cell[] = [];
    for (const arg of args) {
      shape += ` ${Array.isArray(arg) ? arg.length : typeof arg}`;
      if (Array.isArray(arg)) for (const value of arg) values.push(value);
      else if (arg !== undefined) values.push(arg);
    }
    const query = compiled.get(shape) ?? compile(db, args);
    if (values.length <= mostValues) compiled.set(shape, query);
    const parameters = query.parameters.map((it) => (it instanceof Slot ? values[it.place] : it));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
