import { pullReply } from '@ngo/domain';
import { hasCode } from '../api/callError';
import { countEntries } from '../outbox/entries';
import { hasAcceptedOverlays } from '../outbox/layers';
import { readSettings, writeSettings } from '../store/settings';
import { applyPage, bringsChanges } from './applyPage';
import { noteAssignments } from './assignments';
import type { Link } from './link';
import { readClock } from './serverClock';

/** Downloads until the device has all of its scope. Each page is stored with its cursor. */
export async function pull(link: Link) {
  const { store, api, ports, pullPace, signal } = link;
  const { settings, counts, awaitsEcho } = await store.read(async (sql) => ({
    settings: await readSettings(sql),
    counts: await countEntries(sql),
    awaitsEcho: await hasAcceptedOverlays(sql),
  }));

  const fetchPage = async ({ cursor, mark }: { cursor: string; mark: string | null }) => {
    const started = ports.clock.now();
    const query = { since: cursor, mark, limit: pullPace.size, device: settings.device, ...counts };
    try {
      const options = { query, reply: pullReply, timeoutMs: 120_000, signal };
      const page = await api.call('GET', '/sync/pull', options);
      if (page.has_more) pullPace.took(ports.clock.now() - started);
      return { page, clock: readClock(page.server_time, ports.clock.now()) };
    } catch (error) {
      if (hasCode(error, 'timeout', 'unreachable')) pullPace.resize(pullPace.size / 4);
      throw error;
    }
  };

  link.report({ phase: 'pulling', progress: 0 });
  for (let next: ReturnType<typeof fetchPage> | undefined = fetchPage(settings); next;) {
    const { page, clock }: Awaited<ReturnType<typeof fetchPage>> = await next;
    // The next page travels while this one is stored. If storing fails, nobody awaits it.
    next = page.has_more ? fetchPage(page) : undefined;
    next?.catch(() => {});

    const changes = bringsChanges(page) || awaitsEcho;
    const finished = !page.has_more && { downloaded: true, recovering: false };
    await store.write(
      async (sql) => {
        if (changes) await applyPage(sql, page);
        if (finished) await noteAssignments(sql);
        await writeSettings(sql, { cursor: page.cursor, mark: page.mark, clock, ...finished });
      },
      { quiet: !changes },
    );
    link.report({ phase: 'pulling', progress: page.progress });
  }
}
