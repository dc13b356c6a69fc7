import { donorStage, type Row } from '@ngo/domain';
import { IN_LIST } from '../store/rows';
import type { Reader } from '../store/store';
import {
  allOf,
  BY_NAME,
  countRows,
  matches,
  selectRows,
  where,
  type Condition,
  type Page,
} from './select';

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
    orderBy: BY_NAME,
    page,
  });
  return rows.map((row) => ({
    ...row,
    stage_today: donorStage(row, row.last_gift, today),
    follow_up_due: row.follow_up !== null && row.follow_up <= today,
  }));
}

export type DonorSummary = Awaited<ReturnType<typeof selectDonors>>[number];
type Stage = Row<'donors'>['stage'];
export type DonorFilter = Stage | 'due' | 'all';

function followUpDue(today: string) {
  const planned = 'select donor_id from interactions where follow_up <= ?';
  return where(`r.id in (${planned}) and (${NEXT_FOLLOW_UP}) <= ?`, today, today);
}

type StageFacts = Pick<Row<'donors'>, 'id' | 'stage' | 'created_at'> & Pick<Summary, 'last_gift'>;

/** Only `donorStage` knows a stage, so donors are put to it in growing batches until a page is full. */
async function idsInStage(sql: Reader, page: Page, today: string, stage: Stage, among: Condition) {
  const end = page.offset + page.limit;
  const ids: string[] = [];
  for (let offset = 0, limit = 4 * end; ids.length < end; offset += limit, limit *= 2) {
    const batch = await sql.all<StageFacts>(
      `select id, stage, created_at, (${LAST_GIFT}) as last_gift from donors r
      where r.deleted = 0 and ${among.sql} order by ${BY_NAME} limit ? offset ?`,
      [...among.params, limit, offset],
    );
    for (const donor of batch) {
      if (donorStage(donor, donor.last_gift, today) === stage) ids.push(donor.id);
    }
    if (batch.length < limit) break;
  }
  return ids.slice(page.offset, end);
}

export async function listDonors(
  sql: Reader,
  page: Page,
  today: string,
  filter: DonorFilter,
  search: string,
) {
  const found = allOf(matches(search), filter === 'due' && followUpDue(today));
  if (filter === 'all' || filter === 'due') return selectDonors(sql, today, found, page);
  const ids = await idsInStage(sql, page, today, filter, found);
  return selectDonors(sql, today, where(`r.id ${IN_LIST}`, JSON.stringify(ids)));
}

export function countFollowUpsDue(sql: Reader, today: string) {
  return countRows(sql, 'donors', followUpDue(today));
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
