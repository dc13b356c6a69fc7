import { LIMITS, handoverReply } from '@ngo/domain';
import { readEntries, toOperation } from '../outbox/entries';
import { cutToSize } from './batch';
import type { Link } from './link';

/** Gives a deactivated user's unsent changes to the server to hold. The device keeps its copy. */
export async function handOver({ store, api, signal }: Link) {
  const entries = await store.read(readEntries);
  while (entries.length > 0) {
    const part = entries.splice(0, cutToSize(entries, LIMITS.pushOperations).length);
    await api.anonymous.call('POST', '/sync/handover', {
      body: { refresh_token: api.refreshToken, ops: part.map((entry) => toOperation(entry)) },
      reply: handoverReply,
      compress: true,
      timeoutMs: 120_000,
      signal,
    });
  }
}
