export const sealedJournal = [
  ...['"table"', 'row_id', 'seal'].map((column) => `alter table journal add column ${column} text`),
  `update journal set "table" = record ->> '$.entry.table', row_id = record ->> '$.entry.row_id'`,
  'create index journal_by_seal on journal (seal, "table", row_id)',
];
