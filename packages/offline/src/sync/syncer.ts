import { LIMITS } from '@ngo/domain';
import { CallError, endsSession, hasCode } from '../api/callError';
import { Observable } from '../observable';
import { runCycle, type CycleOptions } from './cycle';
import type { Link } from './link';
import { Pace } from './pace';
import { readStatus, type StoredStatus, type SyncStatus } from './status';

export type SessionEnd = 'deactivated' | 'expired';

const STORAGE_PROBLEM = {
  code: 'storage',
  message: 'This device could not store the data. Free some space and sync again.',
};
/** Everyday weather for a field phone, not worth a crash report. */
const UNREMARKABLE = ['unreachable', 'timeout', 'not_our_server'];

/** Runs one sync at a time, and keeps the status that screens show. */
export class Syncer {
  readonly status: Observable<SyncStatus>;
  private readonly stopping = new AbortController();
  private readonly link: Link;
  private running?: Promise<void>;
  private wanted?: CycleOptions;

  constructor(
    parts: Pick<Link, 'ports' | 'store' | 'api' | 'repair'>,
    stored: StoredStatus,
    private readonly onSessionEnd: (reason: SessionEnd) => void,
  ) {
    const online = parts.ports.connectivity.isOnline();
    this.status = new Observable<SyncStatus>({ ...stored, online, activity: null, problem: null });
    this.link = {
      ...parts,
      pushPace: new Pace(250, 1, LIMITS.pushOperations),
      // Larger pages save no time, take more memory, and keep a save waiting for longer.
      pullPace: new Pace(2_500, 50, 12_500),
      signal: this.stopping.signal,
      report: (activity) => void this.refresh({ activity }),
    };
  }

  /** Resolves when a sync that began after this call has ended. A failure shows in `status`. */
  run({ skipBackoff }: CycleOptions): Promise<void> {
    this.wanted = { skipBackoff: skipBackoff || !!this.wanted?.skipBackoff };
    return (this.running ??= this.drain());
  }

  async stop() {
    this.stopping.abort();
    await this.running;
  }

  async refresh(changes: Partial<SyncStatus> = {}) {
    const stored = await this.link.store.read(readStatus).catch(() => undefined);
    const last = this.status.get();
    // An unchanged scope keeps its identity, so that screens which depend on it stay as they are.
    const isSame = !stored || JSON.stringify(stored.scope) === JSON.stringify(last.scope);
    const scope = isSame ? last.scope : stored.scope;
    const online = this.link.ports.connectivity.isOnline();
    this.status.set({ ...last, ...stored, scope, online, ...changes });
  }

  private async drain() {
    await this.refresh();
    for (let options; (options = this.wanted) && !this.stopping.signal.aborted;) {
      this.wanted = undefined;
      if (!this.link.ports.connectivity.isOnline()) break;
      const error: unknown = await runCycle(this.link, options).catch((thrown: unknown) => thrown);
      await this.refresh({ activity: null, problem: this.problemOf(error) });
      if (!endsSession(error)) continue;
      this.stopping.abort();
      this.onSessionEnd(hasCode(error, 'deactivated') ? 'deactivated' : 'expired');
    }
    this.running = undefined;
  }

  private problemOf(error: unknown): SyncStatus['problem'] {
    const { ports, signal } = this.link;
    if (!error || signal.aborted) return null;
    const { code, message } = error instanceof CallError ? error : STORAGE_PROBLEM;
    if (UNREMARKABLE.includes(code) && !ports.connectivity.isOnline()) return null;
    if (!UNREMARKABLE.includes(code) && !endsSession(error)) ports.reportError(`sync_${code}`);
    return { code, message };
  }
}
