import type { Row } from '../entities/registry';
import type { Plan } from './plan';
import { isFinal } from './requestStatus';

type Update = Row<'request_updates'>;

export const isMove = (update: Pick<Update, 'from_status' | 'to_status'>) =>
  update.from_status !== update.to_status;

const latest = (times: string[]) => times.reduce((a, b) => (a > b ? a : b));

/** Places a new update on its request's timeline, and decides whether the status follows it. */
export async function planStatusMove(
  plan: Plan,
  request: Row<'service_requests'>,
  update: Update,
  seenVersion: number,
) {
  const moves = (await plan.source.linkedTo('request_updates', 'request_id', request.id)).filter(
    isMove,
  );
  const seen = (move: Update) =>
    move.id === update.follows_id || move.request_version <= seenVersion;
  // Whatever its phone's clock said, an update comes after what its author had seen.
  const at = latest([
    update.created_at,
    request.created_at,
    ...moves.filter(seen).map((move) => move.created_at),
  ]);
  const rivals = moves.filter((move) => !seen(move) && move.outcome !== 'not_applied');

  const prevails =
    isMove(update) &&
    !isFinal(request.status) &&
    (isFinal(update.to_status) || rivals.every((rival) => rival.created_at <= at));
  const met = rivals.length > 0 || update.from_status !== request.status;

  plan.write('request_updates', update.id, {
    created_at: at,
    request_version: request.version + (isMove(update) ? 1 : 0),
    outcome:
      !isMove(update) || (prevails && !met) ? 'applied' : prevails ? 'merged' : 'not_applied',
  });
  if (!prevails) return;
  plan.write('service_requests', request.id, {
    status: update.to_status,
    resolved_at: update.to_status === 'resolved' ? at : null,
    closed_at: isFinal(update.to_status) ? at : null,
  });
}
