import { DAY } from '../calendar';
import type { Row } from '../entities/registry';
import { isFinal, nextStatuses, type RequestStatus } from './requestStatus';
import { isMove } from './statusMove';

type Request = Row<'service_requests'>;

const endOf = ({ closed_at }: Pick<Request, 'closed_at'>, now: number) =>
  closed_at ? Date.parse(closed_at) : now;

/** Whole days. Age stops when the request closes. */
export function requestAge(request: Pick<Request, 'created_at' | 'closed_at'>, now: number) {
  const end = endOf(request, now);
  return Math.max(0, Math.floor((end - Date.parse(request.created_at)) / DAY));
}

export const isOverdue = (request: Pick<Request, 'status' | 'due_date'>, today: string) =>
  !isFinal(request.status) && request.due_date !== null && request.due_date < today;

/** The moves that take a request to resolved. None once it is closed. */
export function movesToResolve(from: RequestStatus): RequestStatus[] {
  if (isFinal(from)) return [];
  return nextStatuses(from).includes('resolved') ? ['resolved'] : ['in_progress', 'resolved'];
}

/** Milliseconds in each open status that the request has had. `updates` are in timeline order. */
export function timeInStatuses(
  request: Pick<Request, 'created_at' | 'closed_at'>,
  updates: Pick<Row<'request_updates'>, 'created_at' | 'from_status' | 'to_status' | 'outcome'>[],
  now: number,
) {
  const spent = new Map<RequestStatus, number>();
  const end = endOf(request, now);
  let status: RequestStatus = 'open';
  let since = Date.parse(request.created_at);
  const stayUntil = (moment: number) => {
    const until = Math.max(since, Math.min(moment, end));
    spent.set(status, (spent.get(status) ?? 0) + until - since);
    since = until;
  };
  for (const update of updates) {
    if (!isMove(update) || update.outcome === 'not_applied' || isFinal(update.to_status)) continue;
    stayUntil(Date.parse(update.created_at));
    status = update.to_status;
  }
  stayUntil(end);
  return spent;
}
