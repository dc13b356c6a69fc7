/** Every synced table, parents before children. */
export const TABLES = [
  'organizations',
  'users',
  'communities',
  'community_assignments',
  'service_types',
  'initiatives',
  'households',
  'members',
  'groups',
  'group_members',
  'service_requests',
  'request_updates',
  'service_records',
  'trainings',
  'sessions',
  'attendance',
  'donors',
  'contributions',
  'interactions',
] as const;

export type Table = (typeof TABLES)[number];
