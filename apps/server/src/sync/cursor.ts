import type { Role } from '@ngo/domain';
import { ApiError } from '../http/apiError';

/** A download goes in rounds, each taking a device from counter value `done` to `horizon`. */
export interface Cursor {
  done: number;
  horizon: number;
  /** How far the round has come. It starts at 0 when older rows have entered the scope. */
  at: number;
  role: Role;
  /** A digest of the scope that the device was last told. */
  scope: string;
  mark: string;
}

const SHAPE = /^(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.(admin|field)\.([\w-]+)\.(\w+)$/;

export const formatCursor = ({ done, horizon, at, role, scope, mark }: Cursor) =>
  [done, horizon, at, role, scope, mark].join('.');

export function parseCursor(since: string, currentRole: Role): Cursor {
  if (since === '') return { done: 0, horizon: 0, at: 0, role: currentRole, scope: '', mark: '' };
  const [, done, horizon, at, role, scope, mark] = SHAPE.exec(since) ?? [];
  if (!scope || !mark) {
    throw new ApiError(400, 'invalid', '`since` must be empty or a cursor from an earlier pull.');
  }
  const position = { done: Number(done), horizon: Number(horizon), at: Number(at) };
  return { ...position, role: role as Role, scope, mark };
}
