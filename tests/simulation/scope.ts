// Stated afresh, so that a fault in the product's own idea of scope cannot hide itself.
const FOR_EVERYONE = ['organizations', 'users', 'service_types', 'initiatives'];
const FOR_ADMINS = ['community_assignments', 'donors', 'contributions', 'interactions'];

/** The row as a user with this scope may have it, if at all. */
export function visiblePart({ role, communities }, table, row) {
  if (role === 'admin') return row;
  if (table === 'users')
    return { ...row, email: null, role: null, status: null, auth_subject: null };
  if (FOR_EVERYONE.includes(table)) return row;
  const community = table === 'communities' ? row.id : row.community_id;
  return !FOR_ADMINS.includes(table) && communities.includes(community) ? row : undefined;
}
