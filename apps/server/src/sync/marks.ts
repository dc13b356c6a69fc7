import { reusable } from '../database/reusable';
import type { Database } from '../database/schema';
import { ApiError } from '../http/apiError';

const selectMarks = reusable((db, marks: string[]) =>
  db.selectFrom('marks').select('mark').where('mark', 'in', marks),
);

export async function unknownMarks(db: Database, marks: string[]): Promise<string[]> {
  if (marks.length === 0) return [];
  const rows = await selectMarks(db, marks);
  const known = new Set(rows.map((row) => row.mark));
  return marks.filter((mark) => !known.has(mark));
}

const serverRestored = () =>
  new ApiError(409, 'server_restored', 'The server was restored from a backup. Download afresh.');

/** Refuses a device that has seen a commit this database does not have. */
export async function requireMarks(db: Database, marks: (string | undefined)[]) {
  const given = marks.filter((mark): mark is string => !!mark);
  if ((await unknownMarks(db, given)).length > 0) throw serverRestored();
}
