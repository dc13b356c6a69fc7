import { dayIn, toTimestamp } from '@ngo/domain';
import type { SignedInApi } from '../api/signedInApi';
import { Editor } from '../outbox/editor';
import type { Desk } from '../outbox/enqueue';
import { Repairs } from '../outbox/repairs';
import type { Ports } from '../ports';
import { writeDraft } from '../store/drafts';
import { actorOf, readSettings } from '../store/settings';
import type { Store } from '../store/store';
import { Scheduler } from '../sync/scheduler';
import { trueTime } from '../sync/serverClock';
import type { StoredStatus } from '../sync/status';
import { Syncer, type SessionEnd } from '../sync/syncer';

/** All that a signed-in user works with: their records, their sync and their server. */
export class Workspace {
  private readonly syncer: Syncer;
  private readonly scheduler: Scheduler;

  constructor(
    private readonly ports: Ports,
    readonly store: Store,
    /** For what only works online. Records never go through it. */
    readonly api: SignedInApi,
    stored: StoredStatus,
    onSessionEnd: (reason: SessionEnd) => void,
  ) {
    const repair = <T>(work: (repairs: Repairs) => Promise<T>) =>
      this.atDesk((desk) => work(new Repairs(desk)));
    this.syncer = new Syncer({ ports, store, api, repair }, stored, onSessionEnd);
    this.scheduler = new Scheduler(this.syncer, { ports, store, api });
  }

  get status() {
    return this.syncer.status;
  }

  /** The true time, also on a phone whose clock is wrong. */
  now(): number {
    return trueTime(this.status.get().clock, this.ports.clock.now());
  }

  /** Today in the organization's time zone. */
  today(): string {
    return dayIn(this.status.get().scope.organization.time_zone, this.now());
  }

  /** Changes records and the Outbox in one transaction. A broken rule throws a `Refusal`. */
  change<T>(work: (editor: Editor) => Promise<T>): Promise<T> {
    return this.thenSync(this.atDesk((desk) => work(new Editor(desk))));
  }

  repair<T>(work: (repairs: Repairs) => Promise<T>): Promise<T> {
    return this.thenSync(this.atDesk((desk) => work(new Repairs(desk))));
  }

  /** Keeps what a form holds, or forgets it when given null. `readDraft` reads it back. */
  keepDraft(key: string, draft: object | null): Promise<void> {
    return this.store.write((sql) => writeDraft(sql, key, draft), { quiet: true });
  }

  /** Never rejects: how it went is in `status`. */
  syncNow({ skipBackoff = true } = {}): Promise<void> {
    return this.scheduler.sync({ skipBackoff });
  }

  /** Syncs now and from now on. Call it when the app comes to the front. */
  startSyncing() {
    this.scheduler.start();
  }

  /** Stops the timers and the live connection, as when the app goes to the back. */
  pauseSyncing() {
    this.scheduler.stop();
  }

  /** Stops for good, and waits for a running sync to end. */
  stop(): Promise<void> {
    this.scheduler.stop();
    return this.syncer.stop();
  }

  private atDesk<T>(work: (desk: Desk) => Promise<T>): Promise<T> {
    return this.store.write(async (sql) => {
      const actor = actorOf((await readSettings(sql)).scope);
      const { newId } = this.ports;
      return work({ sql, actor, newId, at: toTimestamp(this.now()), today: this.today() });
    });
  }

  private async thenSync<T>(saving: Promise<T>): Promise<T> {
    const outcome = await saving;
    await this.syncer.refresh();
    this.scheduler.afterSave();
    return outcome;
  }
}
