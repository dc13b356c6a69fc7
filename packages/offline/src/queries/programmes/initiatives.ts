import type { Reader } from '../../store/store';
import { readReaches } from './reach';
import { matches, selectRows, type Page } from '../select';

const orderBy = `r.status = 'closed', r.search, r.id`;

export async function listInitiatives(sql: Reader, page: Page) {
  const rows = await selectRows(sql, 'initiatives', { orderBy, page });
  const reachOf = await readReaches(sql);
  return rows.map((row) => ({ ...row, reach: reachOf(row.id) }));
}

export type InitiativeProgress = Awaited<ReturnType<typeof listInitiatives>>[number];

/** For a picker. Closed initiatives come last. */
export async function initiativeOptions(sql: Reader, page: Page, search: string) {
  const rows = await selectRows(sql, 'initiatives', { where: matches(search), orderBy, page });
  return rows.map(({ id, name, goal }) => ({ id, label: name, description: goal }));
}
