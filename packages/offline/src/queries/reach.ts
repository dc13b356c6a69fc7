import type { Reader } from '../store/store';
import { allOf, where } from './select';

export interface Reach {
  services: number;
  /** Distinct households with a service, whether for the family or for one member. */
  households: number;
  /** Distinct members with a service or at a session. This is an initiative's progress. */
  members: number;
  /** Guests have no record, so one name in one community counts once. */
  guests: number;
}

/** One row for each service delivered and for each person present at a session. */
const CONTACTS = `(
  select initiative_id, community_id, date, id as service, household_id, member_id, null as guest
  from service_records where deleted = 0
  union all
  select t.initiative_id, t.community_id, s.date, null, null, a.member_id,
    t.community_id || lower(a.guest_name)
  from trainings t
  cross join sessions s on s.training_id = t.id and s.deleted = 0
  cross join attendance a on a.session_id = s.id and a.deleted = 0
  where t.deleted = 0)`;

const COUNTS = `count(service) as services, count(distinct household_id) as households,
  count(distinct member_id) as members, count(distinct guest) as guests`;

export interface ReachFilter {
  initiativeId: string | null;
  /** Both days are included. */
  period?: { from: string; to: string };
}

const conditionOf = ({ initiativeId, period }: ReachFilter) =>
  allOf(
    initiativeId && where('initiative_id = ?', initiativeId),
    period && where('date between ? and ?', period.from, period.to),
  );

export async function countReach(sql: Reader, filter: ReachFilter): Promise<Reach> {
  const { sql: condition, params } = conditionOf(filter);
  const rows = await sql.all<Reach>(`select ${COUNTS} from ${CONTACTS} where ${condition}`, params);
  return rows[0] as Reach;
}

export interface ReportLine extends Reach {
  key: string;
  /** Null for work that belongs to no initiative. */
  initiative: string | null;
  community: string;
}

/** The total is counted by itself, since one person can be in several lines. */
export async function funderReport(sql: Reader, filter: Required<ReachFilter>) {
  const { sql: condition, params } = conditionOf(filter);
  const lines = await sql.all<ReportLine>(
    `select c.id || coalesce(i.id, '') as key, i.name as initiative, c.name as community, ${COUNTS}
    from ${CONTACTS} r
    cross join communities c on c.id = r.community_id
    left join initiatives i on i.id = r.initiative_id and i.deleted = 0
    where ${condition} group by i.id, c.id order by i.id is null, i.search, i.id, c.search`,
    params,
  );
  return { ...filter.period, lines, total: await countReach(sql, filter) };
}

export type FunderReport = Awaited<ReturnType<typeof funderReport>>;
