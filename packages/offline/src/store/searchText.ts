import { foldText, type Cells, type Table } from '@ngo/domain';

/** What goes into each table's `search` column. The name leads, so the column also sorts by it. */
const SEARCHED: Partial<Record<Table, string[]>> = {
  users: ['name'],
  communities: ['name', 'district'],
  service_types: ['name'],
  initiatives: ['name'],
  households: ['head_name', 'address', 'phone'],
  members: ['name', 'phone', 'id_number'],
  groups: ['name'],
  service_requests: ['description'],
  trainings: ['title'],
  donors: ['name', 'email', 'phone'],
};

/** Numbers are found whatever spaces and dashes they were written with. */
export const withoutSeparators = (text: string) => text.replace(/[\s().\-/+]/g, '');

export function searchColumn(table: Table, columns: Record<string, Cells>): Cells | undefined {
  const fields = SEARCHED[table];
  if (!fields) return undefined;
  const at = (row: number) => {
    let text = '';
    for (const field of fields) {
      const value = columns[field]?.at(row) as string | null;
      if (!value) continue;
      text += `${foldText(field === 'id_number' ? withoutSeparators(value) : value)}\n`;
    }
    return text;
  };
  return { length: columns.id?.length ?? 0, at };
}
