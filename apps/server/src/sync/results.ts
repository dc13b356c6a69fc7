import { bulkInsert } from '../database/bulkInsert';
import { reusable } from '../database/reusable';
import type { Database } from '../database/schema';
import type { Verdict } from './applyOperation';

const selectResults = reusable((db, userId: string, opIds: string[]) =>
  db
    .selectFrom('results')
    .select(['op_id', 'result'])
    .where('user_id', '=', userId)
    .where('op_id', 'in', opIds),
);

const insertResults = bulkInsert('results', ['user_id', 'op_id', 'result']);

/** The verdicts on operations, inside the transaction that applies them. A repeat replays them. */
export class Results {
  private readonly known = new Map<string, Verdict>();
  private readonly unwritten: string[][] = [];

  constructor(private readonly db: Database) {}

  async preload(userId: string, opIds: string[]) {
    if (opIds.length === 0) return;
    for (const { op_id, result } of await selectResults(this.db, userId, opIds)) {
      this.known.set(`${userId}/${op_id}`, JSON.parse(result) as Verdict);
    }
  }

  get(userId: string, opId: string) {
    return this.known.get(`${userId}/${opId}`);
  }

  add(userId: string, opId: string, verdict: Verdict) {
    this.known.set(`${userId}/${opId}`, verdict);
    this.unwritten.push([userId, opId, JSON.stringify(verdict)]);
  }

  async flush() {
    await insertResults(this.db, this.unwritten.splice(0));
  }
}
