import { setImmediate } from 'node:timers/promises';

interface Waiting<Job, Outcome> {
  job: Job;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

/** Runs jobs in one transaction, and gives their outcomes in order once it is on disk. */
type Commit<Job, Outcome> = (orgId: string, jobs: Job[]) => Promise<Outcome[]>;

/**
 * Lets an organization's jobs that arrive together share a commit, and so one flush to disk.
 * A lone job waits for nobody.
 */
export class GroupCommit<Job extends { size: number }, Outcome> {
  private readonly queues = new Map<string, Waiting<Job, Outcome>[]>();

  constructor(
    private readonly commit: Commit<Job, Outcome>,
    /** A group takes no further job once its sizes add up to this. */
    private readonly fullSize: number,
  ) {}

  run(orgId: string, job: Job): Promise<Outcome> {
    return new Promise((resolve, reject) => {
      const waiting = { job, resolve, reject };
      const queue = this.queues.get(orgId);
      if (queue) queue.push(waiting);
      else void this.drain(orgId, [waiting]);
    });
  }

  private async drain(orgId: string, queue: Waiting<Job, Outcome>[]) {
    this.queues.set(orgId, queue);
    while (queue.length > 0) {
      // SQLite blocks the process, so requests that came meanwhile need this turn to join.
      await setImmediate();
      let size = 0;
      const last = queue.findIndex(({ job }) => (size += job.size) >= this.fullSize);
      await this.settle(orgId, queue.splice(0, last + 1 || queue.length));
    }
    this.queues.delete(orgId);
  }

  private async settle(orgId: string, group: Waiting<Job, Outcome>[]) {
    try {
      const jobs = group.map(({ job }) => job);
      const outcomes = await this.commit(orgId, jobs);
      outcomes.forEach((outcome, index) => group[index]?.resolve(outcome));
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // All were rolled back. Alone, only the job at fault fails.
      for (const waiting of group) await this.settle(orgId, [waiting]);
    }
  }
}
