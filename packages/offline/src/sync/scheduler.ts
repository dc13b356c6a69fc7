import { LIMITS, MINUTE, waitReply } from '@ngo/domain';
import { endsSession, hasCode } from '../api/callError';
import { nextAttemptAfter } from '../outbox/attempts';
import { readSettings } from '../store/settings';
import type { CycleOptions } from './cycle';
import type { Link } from './link';
import { backoff } from './pace';
import type { Syncer } from './syncer';

const INTERVAL = 5 * MINUTE;
/** Lets a run of quick saves go in one batch. */
const AFTER_SAVE = 300;
const LONGEST_LISTEN_PAUSE = 30_000;

/** Decides when to sync: at launch, after a save, on reconnecting, on a timer, and on news. */
export class Scheduler {
  private failures = 0;
  /** Ends the timers and the listening that fill the time between two syncs. */
  private idle = new AbortController();
  private stopWatching?: () => void;

  constructor(
    private readonly syncer: Syncer,
    private readonly link: Pick<Link, 'ports' | 'store' | 'api'>,
  ) {}

  start() {
    if (this.stopWatching) return;
    const { connectivity } = this.link.ports;
    this.stopWatching = connectivity.onChange(() => void this.sync({ skipBackoff: true }));
    void this.sync({ skipBackoff: true });
  }

  stop() {
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.idle.abort();
  }

  afterSave() {
    if (this.stopWatching) this.syncAfter(AFTER_SAVE, this.restartIdle());
  }

  async sync(options: CycleOptions) {
    const idle = this.restartIdle();
    await this.syncer.run(options);
    const { online, problem } = this.syncer.status.get();
    if (idle.aborted || !this.stopWatching || !online) return;
    this.failures = problem ? this.failures + 1 : 0;
    // Only a closed or broken database fails here, and the next trigger tries afresh.
    this.plan(idle).catch(() => {});
  }

  private restartIdle(): AbortSignal {
    this.idle.abort();
    this.idle = new AbortController();
    return this.idle.signal;
  }

  private after(ms: number, idle: AbortSignal, callback: () => void) {
    if (!idle.aborted) idle.addEventListener('abort', this.link.ports.clock.after(ms, callback));
  }

  private syncAfter(ms: number, idle: AbortSignal) {
    this.after(ms, idle, () => void this.sync({ skipBackoff: false }));
  }

  private async plan(idle: AbortSignal) {
    const { store, ports } = this.link;
    const now = ports.clock.now();
    const retryAt = await store.read((sql) => nextAttemptAfter(sql, now));
    const regular = this.failures > 0 ? backoff(this.failures) : INTERVAL;
    this.syncAfter(Math.min(regular, retryAt - now), idle);

    const { cursor } = await store.read(readSettings);
    const code = this.syncer.status.get().problem?.code;
    // After a failure the server may well have news, and hearing it would undo the backoff.
    if (!code) void this.listen(cursor, idle, 0);
    else if (code === 'unreachable' && this.failures <= 2) this.listenLater(cursor, idle, 1);
  }

  private listenLater(since: string, idle: AbortSignal, misses: number) {
    const pause = Math.min(LONGEST_LISTEN_PAUSE, 1_000 * 2 ** misses);
    this.after(pause, idle, () => void this.listen(since, idle, misses));
  }

  /** Holds a request open until the server has news. After a miss, it asks only whether it is back. */
  private async listen(since: string, idle: AbortSignal, misses: number): Promise<void> {
    const query = { since, seconds: misses > 0 ? 0 : LIMITS.waitSeconds };
    const options = { query, reply: waitReply, signal: idle, timeoutMs: 90_000 };
    const heard = await this.link.api.call('GET', '/sync/wait', options).then(
      ({ changed }) => (changed || misses > 0 ? 'news' : 'quiet'),
      // A sync knows what to do about these refusals.
      (error: unknown) =>
        endsSession(error) || hasCode(error, 'server_restored') ? 'news' : 'miss',
    );
    if (idle.aborted) return;
    if (heard === 'news') void this.sync({ skipBackoff: misses > 0 });
    else if (heard === 'miss') this.listenLater(since, idle, misses + 1);
    else this.after(250, idle, () => void this.listen(since, idle, 0));
  }
}
