import { OPEN_STATUSES } from '@ngo/domain';
import type { Reader } from '../store/store';
import { countRows, where } from './select';

export async function readHomeCounts(sql: Reader, today: string) {
  const month = today.slice(0, 7);
  const isOpen = where(`r.status in (${OPEN_STATUSES.map(() => '?').join()})`, ...OPEN_STATUSES);
  const thisMonth = where('r.date between ? and ?', `${month}-01`, `${month}-31`);
  return {
    communities: await countRows(sql, 'communities'),
    households: await countRows(sql, 'households'),
    openRequests: await countRows(sql, 'service_requests', isOpen),
    sessions: await countRows(sql, 'sessions', thisMonth),
  };
}
