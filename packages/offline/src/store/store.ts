import { Observable } from '../observable';
import type { Sql } from '../ports';
import { first } from './migrations/001-first';
import { authSubject } from './migrations/002-auth-subject';
import { largeOutbox } from './migrations/003-large-outbox';
import { shelvedIndexes } from './migrations/004-shelved-indexes';
import { sealedJournal } from './migrations/005-sealed-journal';
import { screenIndexes } from './migrations/006-screen-indexes';
import { READING_CACHE } from './pageCache';
import { hasShelvedIndexes, rebuildIndexes } from './shelvedIndexes';

const MIGRATIONS = [first, authSubject, largeOutbox, shelvedIndexes, sealedJournal, screenIndexes];

export type Reader = Pick<Sql, 'all'>;

/** The device's database behind one serial queue, since overlapping transactions are not atomic. */
export class Store {
  /** Rises with each commit that screens may show. */
  readonly revision = new Observable(0);
  private tail: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(private readonly sql: Sql) {}

  static async open(sql: Sql, migrations = MIGRATIONS): Promise<Store> {
    const store = new Store(sql);
    try {
      await sql.exec(READING_CACHE);
      await store.write(async () => {
        const [row] = await sql.all<{ user_version: number }>('pragma user_version');
        const applied = row?.user_version ?? 0;
        if (applied > migrations.length) {
          throw new Error('This data was saved by a newer version of the app. Update the app.');
        }
        if (applied === migrations.length) return;
        if (applied > MIGRATIONS.indexOf(shelvedIndexes)) await rebuildIndexes(sql);
        const statements = migrations.slice(applied).flat();
        await sql.exec([...statements, `pragma user_version = ${migrations.length}`].join(';\n'));
      });
    } catch (error) {
      await sql.close();
      throw error;
    }
    // A first download may have been cut short. If it filled the disk, the user must still get in
    // to send their changes or sign out, and the next pull tells them and tries again.
    await store.write(rebuildIndexes, { quiet: true }).catch(() => {});
    return store;
  }

  read<T>(query: (sql: Reader) => Promise<T>): Promise<T> {
    return this.enqueue(() => query(this.sql));
  }

  /** Without indexes a list can take minutes, so those that a download has shelved come back. */
  readForScreen<T>(query: (sql: Reader) => Promise<T>): Promise<T> {
    return this.enqueue(async () => {
      // On a full disk a slow screen is better than none.
      if (await hasShelvedIndexes(this.sql)) await this.transaction(rebuildIndexes).catch(() => {});
      return query(this.sql);
    });
  }

  /** One transaction. A `quiet` one changes nothing that a query shows. */
  write<T>(work: (sql: Sql) => Promise<T>, { quiet = false } = {}): Promise<T> {
    return this.enqueue(async () => {
      const outcome = await this.transaction(work);
      if (!quiet) this.revision.set(this.revision.get() + 1);
      return outcome;
    });
  }

  /** Closes after `lastLook`, with no write between the two. */
  close<T>(lastLook?: (sql: Reader) => Promise<T>): Promise<T | undefined> {
    return this.enqueue(async () => {
      const seen = await lastLook?.(this.sql);
      this.closed = true;
      await this.sql.close();
      return seen;
    });
  }

  private async transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    await this.sql.exec('begin');
    try {
      const outcome = await work(this.sql);
      await this.sql.exec('commit');
      return outcome;
    } catch (error) {
      // On a full disk SQLite has rolled back by itself, and that first error is the one to tell.
      await this.sql.exec('rollback').catch(() => {});
      throw error;
    }
  }

  private enqueue<T>(job: () => Promise<T>): Promise<T> {
    const outcome = this.tail.then(() => {
      if (this.closed) throw new Error('You are signed out.');
      return job();
    });
    this.tail = outcome.catch(() => {});
    return outcome;
  }
}
