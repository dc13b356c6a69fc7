import { TABLES, fromStored } from '@ngo/domain';
import { isText, tracesOf, writesIn } from './record';
import { visiblePart } from './scope';

/** Promises 2 and 3, on the server's history before each restore and at the end. */
export function checkWrites({ record }, history) {
  const arrived = new Set();
  for (const { trace, replaced } of writesIn(history)) {
    if (isText(trace) && arrived.has(trace)) record.broke(2, `${trace} was written twice`);
    arrived.add(trace);
    if (!isText(replaced)) continue;
    const { phone, seen } = record.saves.get(trace);
    if (seen.includes(replaced) || record.saves.get(replaced).phone === phone) continue;
    record.broke(3, `${phone.user.name}'s ${trace} replaced ${replaced} unseen`);
  }
  record.choices.checkOverwrites(history);
}

/** Promise 1: the users' saves against the server's history and the Outboxes. */
export function checkSaves({ record, phones }, history) {
  const waiting = phones.flatMap((phone) => phone.outbox());
  const found = new Set([
    ...writesIn(history).map(({ trace }) => trace),
    ...waiting.flatMap(tracesOf),
  ]);
  for (const [trace, { phone, discarded, typedOver, cleared }] of record.saves) {
    const isIn = (traces) => record.namesOf(trace).some((name) => traces.has(name));
    if (isIn(found) || discarded || typedOver || (cleared && isIn(record.lostInRestore))) continue;
    record.broke(1, `${phone.user.name}'s ${trace} is nowhere`);
  }
  if (waiting.length === 0) record.choices.checkArrived(history);
}

/** Promise 4, once every Outbox is empty. */
export async function checkConvergence({ office, record, phones }) {
  const scopes = await Promise.all(phones.map(({ user }) => office.scopeOf(user.id)));
  for (const table of TABLES) {
    const stored = (await office.rows(table)).map((row) => fromStored(table, row));
    phones.forEach((phone, index) => {
      const due = stored.flatMap((row) => visiblePart(scopes[index], table, row) ?? []);
      const [wanted, held] = [due, phone.rows(table)].map((rows) =>
        rows.map((row) => JSON.stringify(row)),
      );
      const lacks = wanted.find((row) => !held.includes(row));
      const extra = held.find((row) => !wanted.includes(row));
      if (!lacks && !extra) return;
      record.broke(4, `in ${table}, ${phone.user.name} lacks ${lacks} and has ${extra}`);
    });
  }
}

/** Promise 5, once every Outbox is empty: no text lingers of a record that left the scope. */
export async function checkNothingLingers({ office, record, phones }) {
  const writes = writesIn(await office.rows('history'));
  for (const phone of phones) {
    const inScope = TABLES.flatMap((table) => phone.rows(table));
    const held = new Set(inScope.map(({ id }) => id));
    // A household's trail names the members who left it.
    const due = new Set(JSON.stringify(inScope).match(/text-\d+/g));
    // A merge brings a duplicate's texts to the survivor.
    const rowsOf = (text) =>
      writes.filter(({ trace }) => trace === text).flatMap(({ row }) => record.survivorsOf(row));
    for (const text of new Set(phone.dump().match(/text-\d+/g))) {
      const rows = rowsOf(text);
      if (due.has(text) || rows.length === 0 || rows.some((id) => held.has(id))) continue;
      record.broke(5, `${text} is still on ${phone.user.name}'s phone`);
    }
  }
}

/** Promise 6, whenever a phone is at rest. */
export function checkBadge({ record }, phone) {
  // No run lasts as long as a sign-in does.
  if (phone.app.client.state.get().ended === 'expired') record.broke(6, 'signed out for no reason');
  if (!phone.workspace || phone.app.tasks > 0) return;
  const outbox = phone.outbox();
  const refused = outbox.filter(({ state }) => state === 'rejected');
  const { unsent, rejected } = phone.workspace.status.get();
  const isTrue = unsent === outbox.length - refused.length && rejected === refused.length;
  if (!isTrue) record.broke(6, `${phone.user.name}'s badge says ${unsent} and ${rejected}`);
  if (refused.some(({ error }) => !error)) record.broke(6, 'a rejection gives no reason');
}

/** Promise 6, after a sync on a good network: only a rejection may hold a change back. */
export function checkNothingStuck({ record }, phone) {
  const [first] = phone.outbox();
  const problem = phone.workspace ? phone.workspace.status.get().problem?.code : 'signed out';
  if (problem) record.broke(6, `${phone.user.name} cannot sync: ${problem}`);
  if (first && first.state !== 'rejected') record.broke(6, `${first.op_id} is stuck`);
}
