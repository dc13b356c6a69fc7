import type { Actor, Scope } from '@ngo/domain';
import type { Sql } from '../ports';
import type { ClockReading } from '../sync/serverClock';
import type { Reader } from './store';

/** What the engine keeps beside the rows, in the same transactions. */
export interface Settings {
  device: string;
  scope: Scope;
  clock: ClockReading;
  cursor: string;
  /** The latest server commit that this device has seen. */
  mark: string | null;
  /** A download has run to its end. */
  downloaded: boolean;
  /** The server was restored, and nothing is sent until its rows are here to compare with. */
  recovering: boolean;
  lastSyncAt: string | null;
  lastPosition: number;
}

export const NEW_DEVICE = {
  cursor: '',
  mark: null,
  downloaded: false,
  recovering: false,
  lastSyncAt: null,
  lastPosition: 0,
};

export async function readSettings(sql: Reader): Promise<Settings> {
  const rows = await sql.all<{ key: string; value: string }>('select key, value from settings');
  const entries = rows.map(({ key, value }) => [key, JSON.parse(value) as unknown]);
  return Object.fromEntries(entries) as Settings;
}

export async function writeSettings(sql: Sql, changes: Partial<Settings>) {
  const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
  await sql.run(
    `insert or replace into settings values ${entries.map(() => '(?, ?)').join()}`,
    entries.flatMap(([key, value]) => [key, JSON.stringify(value)]),
  );
}

export const actorOf = ({ user, community_ids }: Scope): Actor => ({
  id: user.id,
  role: user.role,
  communityIds: new Set(community_ids),
});
