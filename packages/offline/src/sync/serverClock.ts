import { DAY, MINUTE } from '@ngo/domain';

/** The server's time at the last contact, and how far the device's clock was behind it. */
export interface ClockReading {
  serverTime: number;
  offset: number;
}

export const NOTICEABLE_OFFSET = 5 * MINUTE;
const LONGEST_SILENCE = 365 * DAY;

/** A reply takes a while to arrive, so a small gap says nothing about the device's clock. */
export function readClock(serverTime: string, deviceTime: number): ClockReading {
  const offset = Date.parse(serverTime) - deviceTime;
  return { serverTime: Date.parse(serverTime), offset: Math.abs(offset) < 5_000 ? 0 : offset };
}

/** The true time, as well as can be told on a device whose clock is wrong or has been reset. */
export function trueTime({ serverTime, offset }: ClockReading, deviceTime: number): number {
  const isPlausible = (time: number) =>
    time >= serverTime - NOTICEABLE_OFFSET && time <= serverTime + LONGEST_SILENCE;
  return [deviceTime + offset, deviceTime].find(isPlausible) ?? serverTime;
}
