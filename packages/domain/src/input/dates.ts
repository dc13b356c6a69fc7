import type { Reading } from './reading';
import { foldText } from './text';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const NOT_A_DATE = { problem: 'Enter a date such as 25 Mar 1990 or 1990-03-25.' };

function calendarDay(year: number, month: number, day: number): Reading<string> {
  if (year < 1880 || year > 2200) return { problem: 'Enter a year from 1880 to 2200.' };
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? { value: date.toISOString().slice(0, 10) }
    : { problem: 'The calendar has no such day.' };
}

/** Reads a day as `YYYY-MM-DD`. It never guesses between day-first and month-first. */
export function readDate(text: string): Reading<string> {
  const parts =
    foldText(text)
      .replace(/^(\d\d)(\d\d)((?:19|20)\d\d)$/, '$1-$2-$3')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(\d)(?:st|nd|rd|th)\b|\bof\b/g, '$1')
      .match(/\d+|\p{L}+/gu) ?? [];
  if (parts.length !== 3) return NOT_A_DATE;

  const yearAt = parts.findIndex((part) => /^\d{4}$/.test(part));
  if (yearAt === -1) return { problem: 'Write the year with four digits.' };
  const year = Number(parts[yearAt]);
  const rest = parts.filter((_, index) => index !== yearAt);

  const word = rest.find((part) => !/\d/.test(part));
  if (word !== undefined) {
    const month = MONTHS.findIndex((name) => name.toLowerCase().startsWith(word));
    const day = Number(rest.find((part) => part !== word));
    return month === -1 || word.length < 3 || !day ? NOT_A_DATE : calendarDay(year, month + 1, day);
  }

  const [first = 0, second = 0] = rest.map(Number);
  if (yearAt === 1) return NOT_A_DATE;
  if (yearAt === 0 || second > 12) return calendarDay(year, first, second);
  if (first > 12 || first === second || !first || !second) return calendarDay(year, second, first);
  const spell = (day: number, month: number) => `${day} ${MONTHS[month - 1]?.slice(0, 3)} ${year}`;
  return {
    problem: `“${text}” can be read two ways. Type ${spell(first, second)} or ${spell(second, first)}.`,
  };
}
