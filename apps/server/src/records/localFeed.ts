import { EventEmitter } from 'node:events';
import type { Commit, CommitFeed } from './commitFeed';

/** Carries commits to the devices that wait on this process. */
export class LocalFeed implements CommitFeed {
  private readonly organizations = new EventEmitter().setMaxListeners(0);

  publish(commit: Commit) {
    this.organizations.emit(commit.orgId, commit);
  }

  subscribe(orgId: string, listener: (commit: Commit) => void) {
    this.organizations.on(orgId, listener);
    return () => void this.organizations.off(orgId, listener);
  }

  protected wakeEveryone() {
    for (const orgId of this.organizations.eventNames()) this.organizations.emit(orgId, { orgId });
  }
}
