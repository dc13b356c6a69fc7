import type { Reading } from './reading';
import { toAsciiDigits } from './text';

// Groups of three, or the South Asian 1,50,000.
const GROUPED = /^-?[1-9]\d{0,2}(?:([.,])(?:\d{2,3}\1)*\d{3})(?:(?!\1)[.,](\d+))?$/;
const SPACED = /^-?\d{1,3}(?:[\s'’\u066c]\d{2,3})*[\s'’\u066c]\d{3}(?!\d)/;
const UNGROUPED = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;

/** How to take a lone separator before three digits, as in "1,500". */
export type LoneSeparator = 'decimal' | 'thousands' | 'ambiguous';

function notANumber(typed: string) {
  if (!/\d/.test(typed)) return { problem: 'Enter a number, in digits.' };
  return /[\p{L}\p{Sc}%°]|\/-/u.test(typed)
    ? { problem: 'Type only the number, without a currency, unit or word.' }
    : { problem: 'Enter one number, such as 1500 or 12.5.' };
}

export function readNumber(text: string, loneSeparator: LoneSeparator): Reading<number> {
  const typed = toAsciiDigits(text.normalize('NFKC'))
    .replace(/^\+/, '')
    .replace(/^[\u2212\u2013]\s*/, '-')
    .replace(SPACED, (whole) => whole.replace(/[^\d-]/g, ''));
  // The Arabic decimal separator has only one meaning.
  const certain = typed.includes('\u066b');
  const plain = typed.replace('\u066b', '.');

  const grouped = certain ? null : GROUPED.exec(plain);
  const ungrouped = UNGROUPED.test(plain);
  const asDecimal = plain.replace(',', '.');
  if (!grouped || (ungrouped && loneSeparator === 'decimal')) {
    return ungrouped ? { value: Number(asDecimal) } : notANumber(plain);
  }

  const asThousands = plain.replaceAll(grouped[1] ?? '', '').replace(',', '.');
  if (ungrouped && loneSeparator === 'ambiguous') {
    const fraction = asDecimal.endsWith('0') ? asDecimal.slice(0, -1) : `${asDecimal}0`;
    return { problem: `“${text}” can be read two ways. Type ${asThousands} or ${fraction}.` };
  }
  return { value: Number(asThousands) };
}
