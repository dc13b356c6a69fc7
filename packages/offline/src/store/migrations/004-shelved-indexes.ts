export const shelvedIndexes = [
  'create table shelved_indexes (name text primary key, sql text not null)',
];
