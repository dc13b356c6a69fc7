import { DAY, OPEN_STATUSES, toTimestamp } from '@ngo/domain';
import type { Reader } from '../../store/store';

/** In whole days, both ends included. */
const AGE_BANDS = [{ min: 0, max: 7 }, { min: 8, max: 30 }, { min: 31, max: 90 }, { min: 91 }];
const BUSIEST_COMMUNITIES = 5;
export const MEDIAN_WINDOW_DAYS = 90;

const OPEN = 'from service_requests where deleted = 0 and (closed_at is not null) = 0';

async function countByStatus(sql: Reader) {
  const rows = await sql.all<{ status: string; count: number }>(
    `select status, count(*) as count ${OPEN} group by +status`,
  );
  return OPEN_STATUSES.map((status) => ({
    status,
    count: rows.find((row) => row.status === status)?.count ?? 0,
  }));
}

async function countByAge(sql: Reader, now: number) {
  const bands = [];
  for (const { min, max } of AGE_BANDS) {
    // A request stamped a little ahead of this device's time belongs to the first band.
    const newest = min > 0 ? toTimestamp(now - min * DAY) : '9999';
    const oldest = max === undefined ? '' : toTimestamp(now - (max + 1) * DAY);
    const [row] = await sql.all<{ count: number }>(
      `select count(*) as count ${OPEN}
      and (priority <> 'urgent') in (0, 1) and created_at > ? and created_at <= ?`,
      [oldest, newest],
    );
    bands.push({ min, max, count: row?.count ?? 0 });
  }
  return bands;
}

function countByCommunity(sql: Reader) {
  return sql.all<{ id: string; name: string; count: number }>(
    `select id, name, count from communities
    join (select community_id, count(*) as count ${OPEN} group by +community_id) on community_id = id
    order by count desc, search limit ${BUSIEST_COMMUNITIES}`,
  );
}

/** Null when nothing was resolved in the window. */
async function medianDaysToResolve(sql: Reader, now: number) {
  const [row] = await sql.all<{ median: number | null }>(
    `with spans as (
      select max(0, julianday(resolved_at) - julianday(created_at)) as days
      from service_requests where deleted = 0 and resolved_at >= ?)
    select avg(days) as median from (
      select days from spans order by days
      limit 2 - (select count(*) from spans) % 2 offset (select (count(*) - 1) / 2 from spans))`,
    [toTimestamp(now - MEDIAN_WINDOW_DAYS * DAY)],
  );
  return row?.median ?? null;
}

export async function readRequestCharts(sql: Reader, now: number) {
  return {
    byStatus: await countByStatus(sql),
    byAge: await countByAge(sql, now),
    byCommunity: await countByCommunity(sql),
    medianDays: await medianDaysToResolve(sql, now),
  };
}
