import { chunks } from '@ngo/domain';

/** Keeps a statement well under either database's limit on parameters. */
export const perStatement = <T>(rows: T[]) => chunks(rows, 500);
