import type { Sql } from '../ports';
import type { Reader } from './store';

export async function readDraft(sql: Reader, key: string): Promise<unknown> {
  const [row] = await sql.all<{ value: string }>('select value from drafts where key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

/** Keeps what a form holds, or forgets it when given null. */
export async function writeDraft(sql: Sql, key: string, draft: object | null) {
  if (draft === null) await sql.run('delete from drafts where key = ?', [key]);
  else await sql.run('insert or replace into drafts values (?, ?)', [key, JSON.stringify(draft)]);
}
