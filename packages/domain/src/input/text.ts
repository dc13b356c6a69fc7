const ASCII = /^[ -~\n]*$/;
const DIGIT = /\p{Nd}/u;
// Control characters and lone surrogates cannot be stored; the rest are invisible direction marks.
const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
// Accents and optional points only: the vowel signs of Indic scripts are part of the word.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0640|\u093c|\u200c|\u200d/g;
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Text as it is stored: composed, trimmed, with line breaks kept. */
export function cleanText(text: string): string {
  return (ASCII.test(text) ? text : text.replace(UNSTORABLE, '').normalize('NFC')).trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

export function countCharacters(text: string): number {
  return [...text].length;
}

export function toAsciiDigits(text: string): string {
  return text.replace(/[^\P{Nd}0-9]/gu, (digit) => {
    // Unicode lays out every script's digits as a run from zero to nine.
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
    return String((code - zero) % 10);
  });
}

/** Text as it is compared in a search: no case, no accents, ASCII digits. */
export function foldText(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return toAsciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(ACCENTS, '')
    .replace(/[ßæœøđłıς’]/g, (letter) => UNDECOMPOSED[letter] ?? letter);
}
