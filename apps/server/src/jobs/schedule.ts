import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@ngo/domain';
import type { FastifyBaseLogger } from 'fastify';

/**
 * Runs every job now and each ten minutes. A job works out for itself whether it is due, and so
 * catches up after downtime. Gives a function that stops, once the jobs in hand are done.
 */
export function startJobs(jobs: Record<string, () => unknown>, log: FastifyBaseLogger) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (!signal.aborted) {
      for (const [job, run] of Object.entries(jobs)) {
        try {
          await run();
        } catch (err) {
          log.error({ job, err }, 'job failed');
        }
      }
      await sleep(10 * MINUTE, undefined, { signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
