// Gives a user's communities in order. Without it, SQLite walks all of the organization's.
export const grantsIndex = [
  'drop index community_assignments_by_user_id',
  `create index community_assignments_by_user_id
    on community_assignments (org_id, user_id, community_id)`,
];
