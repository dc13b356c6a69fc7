const live = (name: string, table: string, key: string) =>
  `create index ${name} on ${table} (${key}) where deleted = 0`;

// SQLite gives the highest rowids out again once their rows are gone, so nothing may cover them.
const lastKept = (table: string) =>
  `min(old.rowid - 1, (select coalesce(max(rowid), 0) from ${table}))`;

export const screenIndexes = [
  ...[
    'households_by_community_id_deleted_search',
    'households_in_name_order',
    'members_in_name_order',
    'service_records_by_initiative_id',
    'service_records_by_request_id',
    'service_records_by_member_id',
    'service_requests_by_member_id',
    'attendance_by_session_id',
  ].map((name) => `drop index ${name}`),
  live('households_in_name_order', 'households', 'search'),
  live('households_by_community', 'households', 'community_id, search'),
  live('members_by_community', 'members', 'community_id, search, phone, id_number'),
  live(
    'service_records_reach',
    'service_records',
    'initiative_id, community_id, date, household_id, member_id',
  ),
  // No filter names `created_by` alone, so lists keep to the indexes that give their order.
  live(
    'service_requests_counted',
    'service_requests',
    'status, created_by, assignee_id, community_id, priority, due_date, closed_at, deleted',
  ),
  'create index attendance_by_session_id on attendance (session_id, deleted, member_id, guest_name)',
  ...[
    ['service_records', 'request_id'],
    ['service_records', 'member_id'],
    ['service_requests', 'member_id'],
  ].map(
    ([table, link]) =>
      `create index ${table}_by_${link} on ${table} (${link}) where ${link} is not null`,
  ),

  `create table search_blocks (
    source text not null, last_rowid integer not null, text blob not null,
    primary key (source, last_rowid))`,
  `create table request_texts (
    request_rowid integer primary key, service_type_id, text not null)`,
  ...Object.entries({ households: 'household_id', members: 'member_id' }).map(
    ([table, link]) => `create trigger ${table}_leave_search after delete on ${table} begin
      delete from search_blocks where source = '${table}' and last_rowid > ${lastKept(table)};
      delete from request_texts
        where request_rowid >= (select min(+rowid) from service_requests where ${link} = old.id);
    end`,
  ),
  `create trigger service_requests_leave_search after delete on service_requests begin
    delete from request_texts where request_rowid > ${lastKept('service_requests')};
  end`,
];
