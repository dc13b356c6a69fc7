import type { Reader } from '../../store/store';
import { matches, selectRows, type Page } from '../select';

/** Those in use first, then the deactivated ones. */
export function listServiceTypes(sql: Reader, page: Page, search: string) {
  const orderBy = 'r.active desc, r.search, r.id';
  return selectRows(sql, 'service_types', { where: matches(search), orderBy, page });
}
