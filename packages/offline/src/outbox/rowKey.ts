import type { Table } from '@ngo/domain';

export type RowKey = `${Table}/${string}`;

export const rowKey = (table: Table, id: string): RowKey => `${table}/${id}`;

export const keyOf = ({ table, row_id }: { table: Table; row_id: string }) => rowKey(table, row_id);

export const splitKey = (key: RowKey) => key.split('/') as [Table, string];
