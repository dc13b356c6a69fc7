export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const dayFormats = new Map<string, Intl.DateTimeFormat>();

const dayFormat = (timeZone?: string) =>
  new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });

/**
 * The calendar day, as `YYYY-MM-DD`, that a moment falls on in a time zone. An old phone lacks newer
 * names such as Europe/Kyiv. It goes by its own zone then, since every save needs today's date.
 */
export function dayIn(timeZone: string, moment: number): string {
  const format = dayFormats.get(timeZone) ?? dayFormat(isTimeZone(timeZone) ? timeZone : undefined);
  dayFormats.set(timeZone, format);
  return format.format(moment).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

export function isTimeZone(name: string): boolean {
  try {
    dayFormat(name);
    return true;
  } catch {
    return false;
  }
}

export function toTimestamp(moment: number): string {
  return new Date(moment).toISOString();
}
