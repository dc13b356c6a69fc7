// Frozen once released. It is SQL that SQLite and PostgreSQL both accept, with flags as 0 and 1.

const synced = (table: string, columns: string, ...indexes: string[]) => [
  `create table "${table}" (
    org_id text not null, id text not null, seq bigint not null,
    created_at text not null, updated_at text not null, created_by text not null,
    version integer not null, deleted integer not null,
    ${columns},
    primary key (org_id, id))`,
  ...['seq', ...indexes].map(
    (key) => `create index ${table}_by_${key.replace(', ', '_')} on "${table}" (org_id, ${key})`,
  ),
];

const inCommunity = (table: string, columns: string, ...indexes: string[]) =>
  synced(table, `community_id text not null, ${columns}`, 'community_id, seq', ...indexes);

const point = 'lat double precision, lng double precision';

export const first = [
  ...synced('organizations', 'name text, country text, currency text, time_zone text'),
  ...synced('users', 'name text, email text, role text, status text'),
  ...synced('communities', `name text, type text, district text, ${point}, notes text`),
  ...synced('community_assignments', 'user_id text, community_id text', 'user_id', 'community_id'),
  ...synced('service_types', 'name text, unit text, active integer'),
  ...synced('initiatives', 'name text, goal text, target integer, status text'),
  ...inCommunity(
    'households',
    `head_name text, address text, ${point}, gps_accuracy_m double precision, phone text,
    income_band text, notes text, merged_into text, trail text`,
  ),
  ...inCommunity(
    'members',
    `household_id text, name text, gender text, birth_date text, age_approx integer,
    age_given_on text, relation text, id_number text, disability integer, phone text,
    is_beneficiary integer, presence text, presence_date text, merged_into text, trail text`,
    'household_id',
  ),
  ...inCommunity('groups', 'name text, purpose text'),
  ...inCommunity('group_members', 'group_id text, member_id text', 'group_id', 'member_id'),
  ...inCommunity(
    'service_requests',
    `household_id text, member_id text, service_type_id text, description text, priority text,
    assignee_id text, due_date text, status text, resolved_at text, closed_at text, trail text`,
    'household_id',
    'member_id',
  ),
  ...inCommunity(
    'request_updates',
    `request_id text, note text, from_status text, to_status text, follows_id text, outcome text,
    request_version integer`,
    'request_id',
  ),
  ...inCommunity(
    'service_records',
    `household_id text, member_id text, service_type_id text, request_id text, initiative_id text,
    "date" text, quantity double precision, notes text, trail text`,
    'household_id',
    'member_id',
  ),
  ...inCommunity(
    'trainings',
    'title text, initiative_id text, "start" text, "end" text, facilitator text',
  ),
  ...inCommunity('sessions', `training_id text, "date" text, topic text, ${point}`, 'training_id'),
  ...inCommunity(
    'attendance',
    'session_id text, member_id text, guest_name text',
    'session_id',
    'member_id',
  ),
  ...synced('donors', 'name text, kind text, phone text, email text, stage text, lead_source text'),
  ...synced(
    'contributions',
    'donor_id text, "date" text, amount double precision, in_kind text, initiative_id text',
    'donor_id',
  ),
  ...synced(
    'interactions',
    'donor_id text, "date" text, channel text, note text, follow_up text',
    'donor_id',
  ),

  'create table counters (org_id text primary key, seq bigint not null, mark text not null)',
  'create table marks (mark text primary key)',
  `create table history (
    org_id text not null, seq bigint not null, change_seq bigint not null, audience text not null,
    left_community text, table_name text not null, row_id text not null, user_id text not null,
    "at" text not null, changes text not null,
    primary key (org_id, seq))`,
  'create index history_by_audience on history (org_id, audience, seq, table_name)',
  'create index history_by_row on history (row_id, org_id, seq)',
  `create index history_departures on history (org_id, seq, left_community)
    where left_community is not null`,
  `create table results (
    user_id text not null, op_id text not null, result text not null,
    primary key (user_id, op_id))`,
  `create table held_changes (
    org_id text not null, user_id text not null, change_id text not null, row_id text not null,
    cause text not null, held_at text not null, "position" integer not null,
    operation text not null,
    primary key (user_id, change_id))`,
  `create table devices (
    org_id text not null, user_id text not null, id text not null, last_sync_at text not null,
    unsent integer not null, rejected integer not null,
    primary key (user_id, id))`,

  `create table accounts (
    user_id text primary key, org_id text not null, email text not null unique,
    password_hash text, password_set_at bigint not null, push_token text)`,
  `create table sign_ins (
    id text primary key, generation integer not null, revoked integer not null,
    used_at bigint not null)`,
  `create table codes (
    owner text not null, hash text not null, expires_at bigint not null,
    primary key (owner, hash))`,
  `create table attempts (
    subject text not null, period integer not null, tries integer not null,
    primary key (subject, period))`,
  'create table server_state (name text primary key, value text not null)',
];
