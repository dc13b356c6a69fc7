// Frozen once released. Synced columns have no type, so SQLite keeps each value as it is given.

const synced = (table: string, columns: string, ...indexes: string[]) => [
  `create table "${table}" (
    id text primary key, created_at, updated_at, created_by, version, deleted, ${columns})`,
  ...indexes.map(
    (key) => `create index ${table}_by_${key.replaceAll(', ', '_')} on "${table}" (${key})`,
  ),
];

export const first = [
  ...synced('organizations', 'name, country, currency, time_zone'),
  ...synced('users', 'name, email, role, status, search'),
  ...synced('communities', 'name, type, district, lat, lng, notes, search'),
  ...synced('community_assignments', 'user_id, community_id', 'user_id', 'community_id'),
  ...synced('service_types', 'name, unit, active, search'),
  ...synced('initiatives', 'name, goal, target, status, search'),
  ...synced(
    'households',
    `community_id, head_name, address, lat, lng, gps_accuracy_m, phone, income_band, notes,
    merged_into, trail, search`,
    'community_id, deleted, search',
  ),
  ...synced(
    'members',
    `community_id, household_id, name, gender, birth_date, age_approx, age_given_on, relation,
    id_number, disability, phone, is_beneficiary, presence, presence_date, merged_into, trail,
    search`,
    'household_id',
  ),
  'create index households_in_name_order on households (deleted, search)',
  'create index members_in_name_order on members (community_id, deleted, search, household_id)',
  ...synced('groups', 'community_id, name, purpose, search', 'community_id'),
  ...synced('group_members', 'community_id, group_id, member_id', 'group_id', 'member_id'),
  ...synced(
    'service_requests',
    `community_id, household_id, member_id, service_type_id, description, priority, assignee_id,
    due_date, status, resolved_at, closed_at, trail, search`,
    'household_id',
    'member_id',
  ),
  ...Object.entries({
    queue: 'closed_at is not null',
    status_queue: 'status',
    owner_queue: 'coalesce(assignee_id, created_by), closed_at is not null',
  }).map(
    ([name, lead]) => `create index service_requests_${name} on service_requests
      (${lead}, priority <> 'urgent', created_at, id) where deleted = 0`,
  ),
  'create index service_requests_resolved on service_requests (resolved_at, created_at) where deleted = 0',
  ...synced(
    'request_updates',
    'community_id, request_id, note, from_status, to_status, follows_id, outcome, request_version',
    'request_id',
  ),
  ...synced(
    'service_records',
    `community_id, household_id, member_id, service_type_id, request_id, initiative_id, date,
    quantity, notes, trail`,
    'request_id',
    'initiative_id',
    'household_id',
    'member_id',
  ),
  ...synced(
    'trainings',
    'community_id, title, initiative_id, start, "end", facilitator, search',
    'initiative_id',
    'community_id',
  ),
  ...synced('sessions', 'community_id, training_id, date, topic, lat, lng', 'training_id'),
  ...synced(
    'attendance',
    'community_id, session_id, member_id, guest_name',
    'session_id',
    'member_id',
  ),
  ...synced('donors', 'name, kind, phone, email, stage, lead_source, search', 'search'),
  ...synced('contributions', 'donor_id, date, amount, in_kind, initiative_id', 'donor_id'),
  ...synced('interactions', 'donor_id, date, channel, note, follow_up', 'donor_id', 'follow_up'),

  ...['households', 'members'].map(
    (table) =>
      `create index ${table}_by_phone on ${table} (substr(phone, -9)) where phone is not null`,
  ),
  `create index members_by_id_number on members (
    upper(replace(replace(replace(replace(id_number, ' ', ''), '-', ''), '/', ''), '.', '')))
    where id_number is not null`,
  ...['households', 'members', 'service_requests', 'service_records'].map(
    (table) => `create index ${table}_deleted on ${table} (updated_at) where deleted = 1`,
  ),

  `create table outbox (
    position integer primary key, op_id text not null unique, "table" text not null,
    row_id text not null, op text not null, payload text not null, base_version integer not null,
    state text not null, error text, tries integer not null, details text not null)`,
  'create index outbox_by_state on outbox (state)',
  `create table journal (
    position integer primary key, mark text not null, acknowledged_at integer not null,
    record text not null)`,
  'create index journal_by_time on journal (acknowledged_at)',
  'create table layers (key text primary key, server text, overlays text not null, sync_mark text)',
  'create table noted_assignments (id text primary key, told integer not null)',
  'create index noted_assignments_by_told on noted_assignments (told)',
  'create table settings (key text primary key, value text not null)',
  'create table drafts (key text primary key, value text not null)',
];
