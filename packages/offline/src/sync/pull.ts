import { pullReply } from '@ngo/domain';
import { hasCode } from '../api/callError';
import { countEntries } from '../outbox/entries';
import { hasAcceptedOverlays } from '../outbox/layers';
import { readSettings, writeSettings, type Settings } from '../store/settings';
import { rebuildIndexes, shelveIndexes } from '../store/shelvedIndexes';
import { applyPage, bringsChanges } from './applyPage';
import { noteAssignments } from './assignments';
import type { Link } from './link';
import { QUICK_CALL_MS } from './pace';
import { readClock } from './serverClock';

type Place = Pick<Settings, 'cursor' | 'mark'>;
/** What the administrator is told of this device. */
type Report = Record<string, string | number>;

async function fetchPage({ api, ports, pullPace, signal }: Link, place: Place, report: Report) {
  const started = ports.clock.now();
  const query = { since: place.cursor, mark: place.mark, limit: pullPace.size, ...report };
  try {
    const options = { query, reply: pullReply, timeoutMs: 120_000, signal };
    const page = await api.call('GET', '/sync/pull', options);
    const ms = ports.clock.now() - started;
    if (page.has_more) pullPace.took(ms);
    return { page, ms, clock: readClock(page.server_time, ports.clock.now()) };
  } catch (error) {
    if (hasCode(error, 'timeout', 'unreachable')) pullPace.resize(pullPace.size / 4);
    throw error;
  }
}

/** Downloads until the device has all of its scope. Each page is stored with its cursor. */
export async function pull(link: Link) {
  const { store } = link;
  const { settings, counts, awaitsEcho } = await store.read(async (sql) => ({
    settings: await readSettings(sql),
    counts: await countEntries(sql),
    awaitsEcho: await hasAcceptedOverlays(sql),
  }));
  const report = { device: settings.device, ...counts };
  let shelved = false;

  link.report({ phase: 'pulling', progress: 0 });
  let next: ReturnType<typeof fetchPage> | undefined = fetchPage(link, settings, report);
  try {
    for (let first = settings.cursor === ''; next; first = false) {
      const { page, ms, clock }: Awaited<ReturnType<typeof fetchPage>> = await next;
      // The next page travels while this one is stored. If storing fails, nobody awaits it.
      next = page.has_more ? fetchPage(link, page, report) : undefined;
      next?.catch(() => {});

      // Screens are slow without indexes, so those stay away only while pages come quickly.
      const hurried: boolean = (first || shelved) && page.has_more && ms < QUICK_CALL_MS;
      const changes = bringsChanges(page) || awaitsEcho;
      const finished = !page.has_more && { downloaded: true, recovering: false };
      await store.write(
        async (sql) => {
          if (hurried && !shelved) await shelveIndexes(sql);
          if (changes) await applyPage(sql, page);
          if (!hurried) await rebuildIndexes(sql);
          if (finished) await noteAssignments(sql);
          await writeSettings(sql, { cursor: page.cursor, mark: page.mark, clock, ...finished });
        },
        { quiet: !changes },
      );
      shelved = hurried;
      link.report({ phase: 'pulling', progress: page.progress });
    }
  } finally {
    if (shelved) await store.write(rebuildIndexes, { quiet: true });
  }
}
