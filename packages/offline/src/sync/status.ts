import type { Scope } from '@ngo/domain';
import { countEntries } from '../outbox/entries';
import { readSettings } from '../store/settings';
import type { Reader } from '../store/store';
import type { Activity } from './link';
import type { ClockReading } from './serverClock';

/** What the database says about sync. */
export interface StoredStatus {
  scope: Scope;
  clock: ClockReading;
  /** Pending, sending and failed changes: the badge. */
  unsent: number;
  rejected: number;
  /** Of the unsent changes, those that have been tried in vain. */
  failing: number;
  lastSyncAt: string | null;
  /** A download has run to its end, so an empty list is truly empty. */
  downloaded: boolean;
  /** The server was restored from a backup, and this device is catching up with that. */
  recovering: boolean;
}

export interface SyncStatus extends StoredStatus {
  online: boolean;
  activity: Activity | null;
  /** Why the last sync did not complete. */
  problem: { code: string; message: string } | null;
}

export async function readStatus(sql: Reader): Promise<StoredStatus> {
  const { scope, clock, lastSyncAt, downloaded, recovering } = await readSettings(sql);
  return { scope, clock, lastSyncAt, downloaded, recovering, ...(await countEntries(sql)) };
}
