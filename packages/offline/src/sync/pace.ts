import { MINUTE } from '@ngo/domain';

export const LONGEST_BACKOFF = 30 * MINUTE;

/** 1, 2, 4 … 30 minutes. */
export const backoff = (failures: number) =>
  Math.min(LONGEST_BACKOFF, 2 ** (failures - 1) * MINUTE);

export const QUICK_CALL_MS = 3_000;

/** How much to put in one call: more while calls are quick, less on a slow or failing link. */
export class Pace {
  constructor(
    public size: number,
    private readonly least: number,
    private readonly most: number,
  ) {}

  took(ms: number) {
    if (ms < QUICK_CALL_MS) this.resize(this.size * 4);
    if (ms > 25_000) this.resize(this.size / 2);
  }

  resize(size: number) {
    this.size = Math.max(this.least, Math.min(this.most, Math.ceil(size)));
  }
}
