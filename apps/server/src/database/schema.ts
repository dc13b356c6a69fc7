import type { Cell, HeldChange, Table } from '@ngo/domain';
import type { Kysely } from 'kysely';

/** A synced row. `seq` is the organization's counter at the row's last write. */
export type StoredRow = { org_id: string; id: string; seq: number } & Record<string, Cell>;

export interface HistoryEntry {
  org_id: string;
  seq: number;
  /** The first `seq` of the change that this write is part of, cascades included. */
  change_seq: number;
  /** A community's id, `organization` or `admins`. */
  audience: string;
  /** The community that the row left with this write. */
  left_community: string | null;
  table_name: Table;
  row_id: string;
  user_id: string;
  at: string;
  /** JSON: `{ field: [old, new] }`. */
  changes: string;
}

export type Schema = Record<Table, StoredRow> & {
  counters: { org_id: string; seq: number; mark: string };
  marks: { mark: string };
  history: HistoryEntry;
  results: { user_id: string; op_id: string; result: string };
  held_changes: {
    org_id: string;
    user_id: string;
    change_id: string;
    row_id: string;
    cause: HeldChange['cause'];
    held_at: string;
    /** Orders changes that were held at the same moment. */
    position: number;
    operation: string;
  };
  devices: {
    org_id: string;
    user_id: string;
    id: string;
    last_sync_at: string;
    unsent: number;
    rejected: number;
  };
  /** The part of a user that never reaches a device. */
  accounts: {
    user_id: string;
    org_id: string;
    email: string;
    password_hash: string | null;
    /** Tokens that were issued under an earlier password are void. */
    password_set_at: number;
    push_token: string | null;
  };
  /** `generation` is that of the newest refresh token that the device has shown. */
  sign_ins: { id: string; generation: number; revoked: number; used_at: number };
  codes: { owner: string; hash: string; expires_at: number };
  attempts: { subject: string; period: number; tries: number };
  server_state: { name: string; value: string };
};

export type Database = Kysely<Schema>;
