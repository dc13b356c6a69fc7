import { addToList, foldText } from '@ngo/domain';
import type { Reader } from '../../store/store';
import { allOf, where } from '../select';

export interface Reach {
  services: number;
  /** Distinct households with a service, whether for the family or for one member. */
  households: number;
  /** Distinct members with a service or at a session. This is an initiative's progress. */
  members: number;
  /** Guests have no record, so one name in one community counts once. */
  guests: number;
}

export interface ReachFilter {
  initiativeId: string | null;
  /** Both days are included. */
  period?: { from: string; to: string };
}

type Reached = Exclude<keyof Reach, 'services'>;

/** One training, or an initiative's services in one community, with a line for each one reached. */
type Work = Record<Reached, string | null> & {
  initiative_id: string | null;
  community_id: string;
  services: number;
};

/** Reads indexes alone. SQLite's own distinct counts take several times as long as `tally`. */
function readWork(sql: Reader, { initiativeId, period }: ReachFilter) {
  const { sql: condition, params } = allOf(
    initiativeId && where('initiative_id = ?', initiativeId),
    period && where('date between ? and ?', period.from, period.to),
  );
  const lines = (value: string) => `group_concat(${value}, '\n')`;
  return sql.all<Work>(
    `select initiative_id, community_id, count(*) as services,
      ${lines('household_id')} as households, ${lines('member_id')} as members, null as guests
    from service_records where deleted = 0 and ${condition} group by initiative_id, community_id
    union all
    select t.initiative_id, t.community_id, 0, null, ${lines('a.member_id')},
      ${lines('t.community_id || a.guest_name')}
    from trainings t
    cross join sessions s on s.training_id = t.id and s.deleted = 0
    cross join attendance a on a.session_id = s.id and a.deleted = 0
    where t.deleted = 0 and ${condition} group by t.rowid`,
    [...params, ...params],
  );
}

function tally(work: Work[]): Reach {
  const distinct = (kind: Reached, keyOf = (one: string) => one) => {
    const seen = new Set<string>();
    for (const part of work) for (const one of part[kind]?.split('\n') ?? []) seen.add(keyOf(one));
    return seen.size;
  };
  return {
    services: work.reduce((sum, { services }) => sum + services, 0),
    households: distinct('households'),
    members: distinct('members'),
    guests: distinct('guests', foldText),
  };
}

/** Gives each initiative's reach to date. */
export async function readReaches(sql: Reader) {
  const work = await readWork(sql, { initiativeId: null });
  return (id: string) => tally(work.filter(({ initiative_id }) => initiative_id === id));
}

interface ReportLine extends Reach {
  key: string;
  /** Null for work that belongs to no initiative. */
  initiative: string | null;
  community: string;
}

async function namesInOrder(sql: Reader, rows: string) {
  const found = await sql.all<{ id: string; name: string }>(
    `select id, name from ${rows} order by search, id`,
  );
  return new Map<string | null, string | null>(found.map(({ id, name }) => [id, name]));
}

/** The total is counted by itself, since one person can be in several lines. */
export async function funderReport(sql: Reader, filter: Required<ReachFilter>) {
  const work = await readWork(sql, filter);
  const initiatives = (await namesInOrder(sql, 'initiatives where deleted = 0')).set(null, null);
  const communities = await namesInOrder(sql, 'communities');
  const byLine = new Map<string, Work[]>();
  const keyOf = (community: string | null, initiative: string | null) =>
    `${community}${initiatives.has(initiative) ? (initiative ?? '') : ''}`;
  for (const part of work) {
    addToList(byLine, keyOf(part.community_id, part.initiative_id), part);
  }
  const lines: ReportLine[] = [];
  for (const [initiativeId, initiative] of initiatives) {
    for (const [communityId, community] of communities) {
      const key = keyOf(communityId, initiativeId);
      const parts = byLine.get(key);
      if (parts) lines.push({ key, initiative, community: community ?? '', ...tally(parts) });
    }
  }
  return { ...filter.period, lines, total: tally(work) };
}

export type FunderReport = Awaited<ReturnType<typeof funderReport>>;
