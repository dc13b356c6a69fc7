export const mergedIndex = ['households', 'members'].map(
  (table) => `create index ${table}_by_survivor on ${table} (org_id, merged_into)
    where merged_into is not null`,
);
