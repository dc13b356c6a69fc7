import { likelyMatches, likelyPairs } from '@ngo/domain';
import { findLikelyMatches, funderReport, listInitiatives, listLikelyPairs } from '@ngo/offline';
import { expect, test } from 'vitest';
import { EVERYTHING, Tables } from './support';

const CONTACTS = `(
  select initiative_id, community_id, date, id as service, household_id, member_id, null as guest
  from service_records where deleted = 0
  union all
  select t.initiative_id, t.community_id, s.date, null, null, a.member_id, t.community_id || lower(a.guest_name)
  from trainings t join sessions s on s.training_id = t.id join attendance a on a.session_id = s.id
  where t.deleted + s.deleted + a.deleted = 0)`;
const COUNTS = `count(service) as services, count(distinct household_id) as households,
  count(distinct member_id) as members, count(distinct guest) as guests`;

test('progress and the report are SQLite’s own distinct counts', async () => {
  const tables = await Tables.open(2);
  const { sql, pick, maybe } = tables;
  const named = (table, count) =>
    tables.add(table, count, () => ({ name: tables.id(), status: 'active' }));
  const [communities, initiatives] = [
    await named('communities', 4),
    await named('initiatives', 30),
  ];
  const place = () => ({
    community_id: pick(communities).id,
    initiative_id: maybe(80, pick(initiatives).id),
  });
  const date = () => `2026-0${1 + tables.below(9)}-01`;
  const someone = (percent) => maybe(percent, String(tables.below(60)));
  await tables.add('service_records', 900, () => ({
    ...place(),
    date: date(),
    household_id: someone(100),
    member_id: someone(50),
  }));
  const trainings = await tables.add('trainings', 60, place);
  const sessions = await tables.add('sessions', 120, () => ({
    training_id: pick(trainings).id,
    date: date(),
  }));
  await tables.add('attendance', 900, () => ({
    session_id: pick(sessions).id,
    ...(tables.chance(70)
      ? { member_id: someone(100) }
      : { guest_name: pick(['Ravi', 'RAVI', 'Rai, Sita']) }),
  }));

  const count = async (condition) =>
    (await sql.all(`select ${COUNTS} from ${CONTACTS} where ${condition}`))[0];
  const listed = await listInitiatives(sql, EVERYTHING);
  expect(listed.length).toBeLessThan(initiatives.length);
  for (const { id, reach } of listed) expect(reach).toEqual(await count(`initiative_id = '${id}'`));

  const period = { from: '2026-03-01', to: '2026-07-01' };
  for (const initiativeId of [null, listed[0].id]) {
    const chosen = `date between '${period.from}' and '${period.to}'
      and ${initiativeId ? `initiative_id = '${initiativeId}'` : 'true'}`;
    const lines = await sql.all(
      `select c.id || coalesce(i.id, '') as key, i.name as initiative, c.name as community, ${COUNTS}
      from ${CONTACTS} r join communities c on c.id = r.community_id
      left join initiatives i on i.id = r.initiative_id and i.deleted = 0
      where ${chosen} group by i.id, c.id order by i.id is null, i.search, c.search`,
    );
    expect(await funderReport(sql, { initiativeId, period })).toEqual({
      ...period,
      lines,
      total: await count(chosen),
    });
  }
});

test('likely duplicates are those that comparing all members finds', async () => {
  const tables = await Tables.open(3);
  const { sql, pick, maybe, below } = tables;
  const homes = await tables.add('households', 100, () => ({
    community_id: pick(['north', 'south']),
    head_name: 'Head',
  }));
  await tables.add('members', 400, () => {
    const { id: household_id, community_id } = pick(homes);
    return {
      household_id,
      community_id,
      name: `${pick(['Seeta', 'Sita', 'JOSÉ', 'Jose', 'राम'])} ${below(200)}`,
      phone: maybe(40, `${pick(['+977', '0'])}${971_000_000 + below(400)}`),
      id_number: maybe(40, `${pick(['ab-', 'AB '])}${below(400)}`),
    };
  });
  const everyone = (await tables.live('members')).sort((a, b) =>
    a.created_at < b.created_at ? -1 : 1,
  );
  const brief = ({ first, second, by }) => [first.id, second.id, by];
  const local = ({ first, second }) => [first, second].some((one) => one.community_id === 'north');
  const pairs = await listLikelyPairs(sql, EVERYTHING, 'members', 'north');
  expect(new Set(pairs.map(({ by }) => by)).size).toBe(3);
  expect(pairs.map(brief)).toEqual(likelyPairs(everyone).filter(local).reverse().map(brief));

  const ids = (matches) => matches.slice(0, 3).map(({ id }) => id);
  for (const person of everyone.slice(0, 50)) {
    expect(ids(await findLikelyMatches(sql, 'members', person))).toEqual(
      ids(likelyMatches(person, everyone)),
    );
  }
});
