import { donorStage, lapseCutoff, type Row } from '@ngo/domain';
import type { Reader } from '../store/store';
import { allOf, countRows, matches, selectRows, where, type Condition, type Page } from './select';

const GIFTS = 'from contributions where donor_id = r.id and deleted = 0';
const LAST_GIFT = `select max(date) ${GIFTS}`;

/** A follow-up stays open until another interaction is logged on or after its day. */
const NEXT_FOLLOW_UP = `select min(follow_up) from interactions i
  where donor_id = r.id and deleted = 0 and follow_up is not null and not exists (
    select 1 from interactions later
    where donor_id = r.id and deleted = 0 and date >= i.follow_up
      and (date, created_at) > (i.date, i.created_at))`;

interface Summary {
  /** Summed as whole thousandths, so that no rounding error builds up. */
  total: number;
  last_gift: string | null;
  follow_up: string | null;
}

async function selectDonors(sql: Reader, today: string, condition: Condition, page?: Page) {
  const rows = await selectRows<'donors', Summary>(sql, 'donors', {
    extra: {
      total: `select total(round(amount * 1000)) / 1000 ${GIFTS}`,
      last_gift: LAST_GIFT,
      follow_up: NEXT_FOLLOW_UP,
    },
    where: condition,
    orderBy: 'r.search, r.id',
    page,
  });
  return rows.map((row) => ({
    ...row,
    stage_today: donorStage(row, row.last_gift, today),
    follow_up_due: row.follow_up !== null && row.follow_up <= today,
  }));
}

export type DonorSummary = Awaited<ReturnType<typeof selectDonors>>[number];
export type DonorFilter = Row<'donors'>['stage'] | 'due' | 'all';

/** The stages are those of `donorStage`, as a condition that a page can be cut from. */
function donorsIn(filter: DonorFilter, today: string) {
  if (filter === 'all') return undefined;
  if (filter === 'due') {
    const planned = 'select donor_id from interactions where follow_up <= ?';
    return where(`r.id in (${planned}) and (${NEXT_FOLLOW_UP}) <= ?`, today, today);
  }
  const since = `coalesce((${LAST_GIFT}), iif(r.stage = 'active', r.created_at, null))`;
  const stage = `case ${since} < ? when 1 then 'lapsed' when 0 then 'active' else r.stage end`;
  return where(`${stage} = ?`, lapseCutoff(today), filter);
}

export function listDonors(
  sql: Reader,
  page: Page,
  today: string,
  filter: DonorFilter,
  search: string,
) {
  return selectDonors(sql, today, allOf(matches(search), donorsIn(filter, today)), page);
}

export function countFollowUpsDue(sql: Reader, today: string) {
  return countRows(sql, 'donors', donorsIn('due', today));
}

export async function findDonor(sql: Reader, id: string, today: string) {
  const [donor] = await selectDonors(sql, today, where('r.id = ?', id));
  return donor ?? null;
}

const historyOf = (donorId: string, page: Page) => ({
  where: where('r.donor_id = ?', donorId),
  orderBy: 'r.date desc, r.created_at desc, r.id',
  page,
});

export function listContributions(sql: Reader, page: Page, donorId: string) {
  return selectRows<'contributions', { initiative: string | null }>(sql, 'contributions', {
    extra: {
      initiative: 'select name from initiatives where id = r.initiative_id and deleted = 0',
    },
    ...historyOf(donorId, page),
  });
}

export function listInteractions(sql: Reader, page: Page, donorId: string) {
  return selectRows(sql, 'interactions', historyOf(donorId, page));
}
