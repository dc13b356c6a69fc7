import { foldText } from '../input/text';

/**
 * A key for each line, the same for a name in any word order and in the usual spellings of one
 * sound. Many lines at once take far less time than each by itself.
 */
export function nameKeys(lines: string): string[] {
  return foldText(lines)
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replaceAll('y', 'i')
    .replace(/([bdgjkpst])h/g, '$1')
    .replace(/(\p{L})h\b/gu, '$1')
    .replace(/(\p{L})\1+/gu, '$1')
    .replace(/[^\p{L}\p{M}\p{N} \n]/gu, ' ')
    .split('\n')
    .map((line) => line.split(' ').sort().join(' ').trimStart());
}

export const nameKey = (name: string) => nameKeys(name).join(' ');

/** One letter added, dropped or swapped with the next, or in a longer word replaced. */
function isOneSlip(a: string, b: string) {
  const length = Math.max(a.length, b.length);
  if (length < 4 || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < length && a[at] === b[at]) at++;
  const sameAfter = (inA: number, inB: number) => a.slice(at + inA) === b.slice(at + inB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && sameAfter(2, 2);
  return swapped || sameAfter(1, 0) || sameAfter(0, 1) || (length > 4 && sameAfter(1, 1));
}

/** Two that share a key are alike, if the `word` that it leaves out differs by at most a slip. */
export interface Shape {
  key: string;
  word?: string;
}

export const fits = (a: Shape, b: Shape) =>
  a.key === b.key && (!a.word || isOneSlip(a.word, b.word ?? ''));

/** A `nameKey` whole, then with each word cut to its first letter, which tells Sita from Gita. */
export function nameShapes(key: string): Shape[] {
  if (!key) return [];
  const cut = key.split(' ').map((word, at, words) => ({
    key: `${words.filter((_, other) => other !== at).join(' ')}/${word[0]}`,
    word,
  }));
  return [{ key }, ...cut];
}

/** Those of some `nameKey`s that are `key`, or one slip from it. */
export function keysLike(key: string, keys: Iterable<string>): string[] {
  const own = nameShapes(key);
  return [...keys].filter(
    (other) =>
      Math.abs(other.length - key.length) <= 1 &&
      nameShapes(other).some((shape) => own.some((mine) => fits(mine, shape))),
  );
}

/** Those of some different `nameKey`s that are one slip from another of them. */
export function keysWithASlip(keys: Iterable<string>): Set<string> {
  const earlier = new Map<string, { whole: string; shape: Shape }[]>();
  const slipped = new Set<string>();
  for (const whole of keys) {
    for (const shape of nameShapes(whole).slice(1)) {
      const alike = earlier.get(shape.key) ?? [];
      for (const other of alike) {
        if (other.whole !== whole && fits(shape, other.shape)) slipped.add(whole).add(other.whole);
      }
      alike.push({ whole, shape });
      earlier.set(shape.key, alike);
    }
  }
  return slipped;
}
