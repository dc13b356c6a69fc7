import { readTrail } from '@ngo/domain';
import type { Sql } from '../ports';
import { readSettings } from '../store/settings';
import type { Store } from '../store/store';

export interface Assignment {
  requestId: string;
  service: string;
  household: string;
}

type Untold = Assignment & { assignee: string; creator: string; trail: string | null };

/**
 * Notes which open requests are the user's, in the transaction that ends a download: by then their
 * households are here too. Those of the first download are no news.
 */
export async function noteAssignments(sql: Sql) {
  const { scope, downloaded } = await readSettings(sql);
  // Worded as the index of each user's open requests is.
  const mine = `from service_requests where deleted = 0 and assignee_id is not null
    and coalesce(assignee_id, created_by) = ? and (closed_at is not null) = 0`;
  const params = [scope.user.id];
  await sql.run(`delete from noted_assignments where id not in (select id ${mine})`, params);
  await sql.run(`insert or ignore into noted_assignments select id, ? ${mine}`, [
    Number(!downloaded),
    ...params,
  ]);
}

const assigner = (request: Untold) =>
  readTrail(request)
    .filter(({ changes }) => changes.assignee_id)
    .pop()?.by ?? request.creator;

/** Gives each assignment that sync has brought to one caller only, unless the user made it. */
export function takeAssignments(store: Store): Promise<Assignment[]> {
  const take = async (sql: Sql) => {
    const untold = await sql.all<Untold>(
      `select r.id as requestId, s.name as service, h.head_name as household,
        r.assignee_id as assignee, r.created_by as creator, r.trail
      from noted_assignments a cross join service_requests r on r.id = a.id
      join service_types s on s.id = r.service_type_id
      join households h on h.id = r.household_id
      where a.told = 0 order by r.updated_at`,
    );
    if (untold.length > 0) await sql.run('update noted_assignments set told = 1 where told = 0');
    return untold
      .filter((request) => assigner(request) !== request.assignee)
      .map(({ requestId, service, household }) => ({ requestId, service, household }));
  };
  return store.write(take, { quiet: true });
}
