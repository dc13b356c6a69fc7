import type { Reading } from './reading';
import { toAsciiDigits } from './text';

export function readPhone(text: string): Reading<string> {
  const value = toAsciiDigits(text.normalize('NFKC')).replace(/[\s().\-/\u2010-\u2015\u2212]/g, '');
  return /^\+?\d{7,15}$/.test(value)
    ? { value }
    : { problem: 'A phone number has 7 to 15 digits, with an optional + in front.' };
}
