import { foldText } from '@ngo/domain';
import { countRequests, listRequests, searchFamilies } from '@ngo/offline';
import { expect, test } from 'vitest';
import { dropRows, putRows } from '../../packages/offline/src/store/rows';
import { startWorld, syncAll } from '../sync/support';
import { EVERYTHING, Tables } from './support';

const SYLLABLES = ['ra', 'ma', 'ki', 'lo', 'sé', 'tu', 'रा', 'ब', 'ne', 'jo'];

const folded = new Map();
const fold = (text) => folded.get(text) ?? folded.set(text, foldText(text ?? '')).get(text);
const holds = (word, ...values) => values.some((value) => fold(value).includes(fold(word)));
const ids = (rows) => rows.map(({ id }) => id).sort();

test('search finds what reading every row finds, however the rows have changed', async () => {
  const tables = await Tables.open(1);
  const word = () => Array.from({ length: 4 }, () => tables.pick(SYLLABLES)).join('');
  const name = () => `${word()} ${word()}`;
  const types = await tables.add('service_types', 3, () => ({ name: word() }));
  const household = () => ({ community_id: tables.pick(['north', 'south']), head_name: name() });
  const homes = await tables.add('households', 500, household);
  const member = () => ({
    household_id: tables.pick(homes).id,
    name: name(),
    phone: tables.maybe(30, String(9e9 + tables.below(1e9))),
  });
  const people = await tables.add('members', 1_500, member);
  const request = () => ({
    household_id: tables.pick(homes).id,
    member_id: tables.maybe(50, tables.pick(people).id),
    service_type_id: tables.pick(types).id,
    description: name(),
    status: 'open',
  });
  await tables.add('service_requests', 200, request);

  for (let round = 0; round < 6; round++) {
    if (round > 0) await tables.extendIndex();
    await tables.stir('households', household);
    await tables.stir('members', member);
    await tables.stir('service_requests', request);
    const [households, members, requests] = await Promise.all(
      ['households', 'members', 'service_requests'].map(tables.live),
    );
    const stored = async (table) =>
      new Map((await tables.sql.all(`select * from ${table}`)).map((row) => [row.id, row]));
    const [homeOf, personOf, typeOf] = await Promise.all(
      ['households', 'members', 'service_types'].map(stored),
    );
    const theirs = new Map();
    for (const { household_id, name, phone } of members) {
      theirs.set(household_id, [...(theirs.get(household_id) ?? []), name, phone]);
    }
    const kin = members.find((row) => !homeOf.get(row.household_id)?.deleted);
    const across = `${kin.name.split(' ')[0]} ${homeOf.get(kin.household_id).head_name}`;
    const { phone } = members.findLast((row) => row.phone);
    const latest = [households.at(-1).head_name, members.at(-1).name, requests.at(-1).description];
    const older = [tables.pick(members).name, tables.pick(households).head_name.slice(0, 5)];
    for (const text of [
      tables.pick(['RA', 'se ki']),
      'zuzu',
      phone,
      across,
      types[0].name,
      ...latest,
      ...older,
    ]) {
      const inAll = (...values) => text.split(' ').every((part) => holds(part, ...values));
      const communityId = tables.pick([undefined, 'north']);
      const families = households
        .filter((row) => !communityId || row.community_id === communityId)
        .filter((row) => inAll(row.head_name, ...(theirs.get(row.id) ?? [])));
      expect(
        ids(await searchFamilies(tables.sql, EVERYTHING, { text, communityId })),
        text,
      ).toEqual(ids(families));

      const asked = requests.filter(({ description, household_id, member_id, service_type_id }) => {
        const { name, phone } = personOf.get(member_id) ?? {};
        return inAll(
          description,
          homeOf.get(household_id)?.head_name,
          name,
          phone,
          typeOf.get(service_type_id).name,
        );
      });
      expect(ids(await listRequests(tables.sql, EVERYTHING, { search: text })), text).toEqual(
        ids(asked),
      );
      expect((await countRequests(tables.sql, { search: text })).all).toBe(asked.length);
    }
  }
});

test('a row that takes the rowid of a removed one is found', async () => {
  const tables = await Tables.open(4);
  const add = async (table, count, values) =>
    (await tables.add(table, count, () => ({ deleted: false, ...values }))).at(-1);
  const replaceLast = async (table, values) => {
    const last = await add(table, 32, {});
    await putRows(tables.sql, table, [last]);
    await tables.extendIndex();
    await putRows(tables.sql, table, [last]);
    await dropRows(tables.sql, table, [last.id]);
    return [(await add(table, 1, values)).id];
  };
  const household = await replaceLast('households', { head_name: 'Asha' });
  expect(ids(await searchFamilies(tables.sql, EVERYTHING, { text: 'asha' }))).toEqual(household);
  const request = await replaceLast('service_requests', { description: 'Roof' });
  expect(ids(await listRequests(tables.sql, EVERYTHING, { search: 'roof' }))).toEqual(request);
});

test('search follows unsent changes, and keeps no name of a community that was taken away', async () => {
  const { admin, worker, north, south, home, assign } = await startWorld();
  const addFamilies = (community_id) =>
    admin.workspace.change(async (editor) => {
      for (let n = 0; n < 40; n++)
        await editor.save('households', { community_id, head_name: `Head ${n}` });
    });
  await addFamilies(south);
  await addFamilies(north);
  await assign(north, south);
  await syncAll(admin, worker);
  const read = (query) => worker.workspace.store.read(query);
  const found = async (text) => ids(await read((sql) => searchFamilies(sql, EVERYTHING, { text })));
  const traces = () =>
    read((sql) =>
      sql.all(
        `select 1 from (select text from search_blocks union all select text from request_texts) where instr(text, 'asha')`,
      ),
    );
  expect(await found('asha')).toEqual([home]);

  await worker.edit('households', home, { head_name: 'Lata Devi' });
  expect([await found('asha'), await found('lata')]).toEqual([[], [home]]);
  await worker.sync();
  expect(await traces()).toHaveLength(1);

  await assign(south);
  await worker.sync();
  expect([await found('lata'), await traces()]).toEqual([[], []]);
  expect(await found('head')).toHaveLength(40);
});
