import { newRow, type AnyRow, type Row, type Table, type Values } from '@ngo/domain';
import { ApiError } from '../http/apiError';
import type { Ledger } from './ledger';

export async function requireRow<T extends Table>(ledger: Ledger, table: T, id: string) {
  const row: Row<T> | undefined = await ledger.get(table, id);
  if (!row) throw new ApiError(404, 'not_found', `There is no such record in ${table}.`);
  return row;
}

export function addRow(ledger: Ledger, userId: string, table: Table, id: string, values: Values) {
  const stamp = { userId, at: ledger.now };
  const patch = newRow(table, id, values, stamp);
  return ledger.apply([{ table, id, patch, keepsVersion: false }], stamp);
}

/** Writes only when a value differs, so a repeated request moves no version and no counter. */
export async function editRow(
  ledger: Ledger,
  userId: string,
  table: Table,
  id: string,
  patch: Values,
) {
  const stored: AnyRow = await requireRow(ledger, table, id);
  if (Object.entries(patch).every(([field, value]) => stored[field] === value)) return;
  await ledger.apply([{ table, id, patch, keepsVersion: false }], { userId, at: ledger.now });
}
