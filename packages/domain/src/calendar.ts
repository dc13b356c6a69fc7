export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar day, as `YYYY-MM-DD`, that a moment falls on in a time zone. */
export function dayIn(timeZone: string, moment: number): string {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormats.set(timeZone, format);
  return format.format(moment).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

export function isTimeZone(name: string): boolean {
  try {
    dayIn(name, 0);
    return true;
  } catch {
    return false;
  }
}

export function toTimestamp(moment: number): string {
  return new Date(moment).toISOString();
}
