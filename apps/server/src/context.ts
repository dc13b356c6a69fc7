import type { Database } from './database/schema';
import type { CommitFeed } from './records/commitFeed';
import type { Pages } from './sync/pages';

/** What every part of the server works with. */
export interface Context {
  db: Database;
  feed: CommitFeed;
  pages: Pages;
  now(): number;
  newId(): string;
}
