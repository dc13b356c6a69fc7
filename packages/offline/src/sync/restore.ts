import { chunks, LIMITS, marksReply, TABLES } from '@ngo/domain';
import type { Api } from '../api/api';
import { UNSENT, readEntries, writeEntries, type Entry } from '../outbox/entries';
import { journalMarks, takeFromJournal } from '../outbox/journal';
import { beneathOverlays, loadLayers, saveLayers } from '../outbox/layers';
import { UNKNOWN_VERSION } from '../outbox/versions';
import { writeSettings } from '../store/settings';
import type { Link } from './link';
import { fetchSealKeys, unsealRecords } from './seals';

/** Those of a device's marks whose commits the server no longer has. */
export async function lostMarks(api: Api, marks: string[], timeoutMs?: number) {
  const lost: string[] = [];
  for (const some of chunks(marks, LIMITS.pushOperations)) {
    const body = { marks: some };
    const reply = await api.call('POST', '/sync/marks', { body, reply: marksReply, timeoutMs });
    lost.push(...reply.unknown);
  }
  return lost;
}

/** Versions from before a restore mean nothing after it. */
function withoutVersions(entry: Entry): Entry {
  const base_version = entry.base ? UNKNOWN_VERSION : 0;
  const { rejection } = entry;
  const current = rejection?.current && { ...rejection.current, version: -1 };
  return { ...entry, base_version, rejection: rejection && { ...rejection, current } };
}

/**
 * After the server was restored: forgets its rows, and puts the accepted changes that it lost back
 * in the Outbox. They keep their `op_id`, so any that it does have are not applied twice.
 */
export async function startOver(link: Link) {
  const { store, api } = link;
  const marks = await store.read(journalMarks);
  const lost = await lostMarks(api.anonymous, marks);
  const keys = await fetchSealKeys(link, lost);

  await store.write(async (sql) => {
    await unsealRecords(sql, keys, lost);
    const dropAllRows = () => sql.exec(TABLES.map((table) => `delete from "${table}"`).join(';'));
    await beneathOverlays(sql, dropAllRows, { dropAccepted: true });

    const records = await takeFromJournal(sql, lost);
    const overlays = records.flatMap((record) => record.overlays);
    const layers = await loadLayers(
      sql,
      overlays.map(([key]) => key),
    );
    for (const [key, overlay] of overlays) layers.get(key)?.overlays.push(overlay);
    await saveLayers(sql, layers.values());

    const again = records.map(({ entry }) => ({ ...entry, ...UNSENT, sent: true }));
    await writeEntries(sql, [...again, ...(await readEntries(sql))].map(withoutVersions));
    // The newest surviving mark stays, so that a second restore is noticed too.
    const mark = marks.filter((kept) => !lost.includes(kept)).at(-1) ?? null;
    await writeSettings(sql, { cursor: '', mark, downloaded: false, recovering: true });
  });
}
