import { pushReply, toTimestamp } from '@ngo/domain';
import { CallError, endsSession, hasCode, noAnswer } from '../api/callError';
import { releaseSending } from '../outbox/attempts';
import type { Entry } from '../outbox/entries';
import { settle } from '../outbox/settle';
import { readSettings, writeSettings } from '../store/settings';
import { takeBatch, type Batch } from './batch';
import type { Link } from './link';
import { LONGEST_BACKOFF } from './pace';
import { trueTime } from './serverClock';

/** With more culprits than this, the fault is the server's. */
const MOST_CULPRITS = 10;

async function send({ store, api, ports, pushPace, signal }: Link, { entries, ops }: Batch) {
  const { mark, clock, scope } = await store.read(readSettings);
  const started = ports.clock.now();
  const reply = await api.call('POST', '/sync/push', {
    body: { sent_at: toTimestamp(trueTime(clock, started)), mark: mark ?? undefined, ops },
    reply: pushReply,
    compress: true,
    timeoutMs: 90_000,
    signal,
  });
  pushPace.took(ports.clock.now() - started);
  await store.write(async (sql) => {
    // By its own clock, a phone that is months ahead would empty its journal too soon.
    const now = Date.parse(reply.server_time);
    const settlement = { userId: scope.user.id, mark: reply.mark, now, newId: ports.newId };
    await settle(sql, entries, reply.results, settlement);
    await writeSettings(sql, { mark: reply.mark });
  });
  if (ops.some((op, index) => reply.results[index]?.op_id !== op.op_id)) {
    throw noAnswer('not_our_server');
  }
}

export const countsAsTry = (link: Link, error: unknown): error is CallError =>
  error instanceof CallError &&
  !endsSession(error) &&
  !hasCode(error, 'server_restored', 'app_outdated', 'server_outdated') &&
  !link.signal.aborted &&
  link.ports.connectivity.isOnline();

/** Whether the batch itself may be at fault: it fails, or keeps failing, while the server is well. */
async function blamesBatch({ api, signal }: Link, error: CallError, { entries }: Batch) {
  const suspect = [400, 413, 500].includes(error.status) || entries.some(({ tries }) => tries >= 2);
  if (!suspect || error.status === 429) return false;
  return api.anonymous.call('GET', '/health', { signal }).then(
    () => true,
    () => false,
  );
}

/** Sends all that may go. A change that fails on its own is left behind, and its error returned. */
export async function push(link: Link, { skipBackoff }: { skipBackoff: boolean }) {
  const { store, ports, pushPace } = link;
  const culprits = new Map<number, CallError>();
  const isDue = ({ position, nextAttemptAt }: Entry) => {
    const wait = (nextAttemptAt ?? 0) - ports.clock.now();
    // A longer wait than any backoff means that the clock was set back.
    return !culprits.has(position) && (skipBackoff || wait <= 0 || wait > LONGEST_BACKOFF);
  };

  for (let sent = 0; ;) {
    const batch = await store.write((sql) => takeBatch(sql, pushPace.size, isDue));
    const [first] = batch.entries;
    if (!first) return [...culprits.values()][0];
    link.report({ phase: 'pushing', progress: sent / (sent + batch.remaining) });
    try {
      await send(link, batch);
      sent += batch.entries.length;
    } catch (error) {
      if (!countsAsTry(link, error)) {
        await store.write(releaseSending);
        throw error;
      }
      const blamed = await blamesBatch(link, error, batch);
      const splits = blamed && batch.entries.length > 1;
      const failure = splits ? undefined : { message: error.message, at: ports.clock.now() };
      await store.write((sql) => releaseSending(sql, failure));
      pushPace.resize((blamed ? batch.entries.length : pushPace.size) / 2);
      if (blamed && !splits) culprits.set(first.position, error);
      if (!blamed || culprits.size >= MOST_CULPRITS) throw error;
    }
  }
}
