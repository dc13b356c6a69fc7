import { foldText } from '../input/text';

/** Why two records may be one, strongest first. */
export type Likeness = 'id_number' | 'phone' | 'name';

/** A member, or a household under its head's name. */
export interface Person {
  id: string;
  community_id: string;
  household_id: string | null;
  name: string;
  phone: string | null;
  id_number: string | null;
  birth_date: string | null;
}

/** The same for a name in any word order, and in the usual spellings of one sound. */
export function nameKey(name: string): string {
  const sounds = foldText(name)
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replaceAll('y', 'i')
    .replace(/([bdgjkpst])h/g, '$1')
    .replace(/(\p{L})\1+/gu, '$1');
  return (sounds.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).sort().join(' ');
}

// The device's indexes `*_by_phone` and `members_by_id_number` hold the same two keys.
/** The last nine digits, which leaves out a country code or a leading zero. */
export const phoneKey = (phone: string) => phone.slice(-9);
export const idNumberKey = (text: string) =>
  text.replace(/[ \-/.]/g, '').replace(/[a-z]/g, (letter) => letter.toUpperCase());

function keysOf({ id_number, phone, name, community_id }: Person) {
  const keys: [Likeness, string][] = [
    ['id_number', idNumberKey(id_number ?? '')],
    ['phone', phoneKey(phone ?? '')],
    ['name', nameKey(name)],
  ];
  return keys
    .filter(([, key]) => key)
    .map(([by, key]) => ({ by, key: `${by}/${by === 'name' ? community_id : ''}/${key}` }));
}

function ruledOut(by: Likeness, a: Person, b: Person) {
  const differ = (x: string | null, y: string | null) => !!x && !!y && x !== y;
  if (by === 'id_number') return false;
  if (differ(idNumberKey(a.id_number ?? ''), idNumberKey(b.id_number ?? ''))) return true;
  // Relatives share a phone.
  if (by === 'phone') return !!a.household_id && a.household_id === b.household_id;
  return differ(a.birth_date, b.birth_date);
}

/** Those of `people` who may be `person`, the likeliest first. */
export function likelyMatches<P extends Person>(person: Person, people: P[]) {
  const others = people.filter(({ id }) => id !== person.id);
  const keyed = others.map((other) => ({ other, keys: keysOf(other).map(({ key }) => key) }));
  const found = new Map<string, P & { by: Likeness }>();
  for (const { by, key } of keysOf(person)) {
    for (const { other, keys } of keyed) {
      if (found.has(other.id) || !keys.includes(key) || ruledOut(by, person, other)) continue;
      found.set(other.id, { ...other, by });
    }
  }
  return [...found.values()];
}

/** Pairs each person with one earlier likely match, so that ten namesakes make nine pairs. */
export function likelyPairs<P extends Person>(people: P[]) {
  const earlier = new Map<string, P[]>();
  const pairs: { first: P; second: P; by: Likeness }[] = [];
  for (const second of people) {
    let paired = false;
    for (const { by, key } of keysOf(second)) {
      const alike = earlier.get(key) ?? [];
      const first = paired ? undefined : alike.findLast((other) => !ruledOut(by, other, second));
      if (first) {
        pairs.push({ first, second, by });
        paired = true;
      }
      alike.push(second);
      earlier.set(key, alike);
    }
  }
  return pairs;
}
