import { areDistinct } from './distinct';
import { fits, nameKey, nameShapes, type Shape } from './names';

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
  trail?: string | null;
}

// The device's indexes `*_by_phone` and `members_by_id_number` hold the same two keys.
/** The last nine digits, which leaves out a country code or a leading zero. */
export const phoneKey = (phone: string) => phone.slice(-9);
export const idNumberKey = (text: string) =>
  text.replace(/[ \-/.]/g, '').replace(/[a-z]/g, (letter) => letter.toUpperCase());

type Key = Shape & { by: Likeness };

function keysOf({ id_number, phone, name, community_id }: Person): Key[] {
  const keys: Key[] = [];
  const idNumber = idNumberKey(id_number ?? '');
  if (idNumber) keys.push({ by: 'id_number', key: `id/${idNumber}` });
  if (phone) keys.push({ by: 'phone', key: `phone/${phoneKey(phone)}` });
  for (const { key, word } of nameShapes(nameKey(name))) {
    keys.push({ by: 'name', key: `${community_id}/${key}`, word });
  }
  return keys;
}

function ruledOut(by: Likeness, a: Person, b: Person) {
  const differ = (x: string | null, y: string | null) => !!x && !!y && x !== y;
  if (areDistinct(a, b)) return true;
  if (by === 'id_number') return false;
  if (differ(idNumberKey(a.id_number ?? ''), idNumberKey(b.id_number ?? ''))) return true;
  // Relatives share a phone.
  if (by === 'phone') return !!a.household_id && a.household_id === b.household_id;
  return differ(a.birth_date, b.birth_date);
}

/** Those of `people` who may be `person`, the likeliest first. */
export function likelyMatches<P extends Person>(person: Person, people: P[]) {
  const others = people.filter(({ id }) => id !== person.id);
  const keyed = others.map((other) => ({ other, keys: keysOf(other) }));
  const found = new Map<string, P & { by: Likeness }>();
  for (const sought of keysOf(person)) {
    const { by } = sought;
    for (const { other, keys } of keyed) {
      if (found.has(other.id) || !keys.some((key) => fits(sought, key))) continue;
      if (!ruledOut(by, person, other)) found.set(other.id, { ...other, by });
    }
  }
  return [...found.values()];
}

/** Pairs each person with one earlier likely match, so that ten namesakes make nine pairs. */
export function likelyPairs<P extends Person>(people: P[]) {
  const earlier = new Map<string, { first: P; key: Key }[]>();
  const pairs: { first: P; second: P; by: Likeness }[] = [];
  for (const second of people) {
    let match: { first: P } | undefined;
    for (const key of keysOf(second)) {
      const alike = earlier.get(key.key) ?? [];
      if (!match) {
        match = alike.findLast(
          ({ first, key: theirs }) =>
            first !== second && fits(key, theirs) && !ruledOut(key.by, first, second),
        );
        if (match) pairs.push({ first: match.first, second, by: key.by });
      }
      alike.push({ first: second, key });
      earlier.set(key.key, alike);
    }
  }
  return pairs;
}
