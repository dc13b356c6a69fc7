import type { Database } from './database/schema';
import type { CommitFeed } from './records/commitFeed';

/** What every part of the server works with. */
export interface Context {
  db: Database;
  feed: CommitFeed;
  now(): number;
  newId(): string;
}
