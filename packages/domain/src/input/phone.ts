import type { Reading } from './reading';
import { toAsciiDigits } from './text';

export function readPhone(text: string): Reading<string> {
  const bare = toAsciiDigits(text.normalize('NFKC')).replace(/[\s().\-\u2010-\u2015\u2212]/g, '');
  if (/\d{7}[/,;]\+?\d{7}/.test(bare)) return { problem: 'Enter only one phone number.' };
  const value = bare.replaceAll('/', '');
  return /^\+?\d{7,15}$/.test(value)
    ? { value }
    : { problem: 'A phone number has 7 to 15 digits, with an optional + in front.' };
}
