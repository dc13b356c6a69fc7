import type { Reader } from '../store/store';
import { rareMatches } from './rareMatches';
import { allOf, anyOf, matches, searchTerms, where, within, type Condition } from './select';

const LINKED = [
  ['households', 'household_id'],
  ['members', 'member_id'],
] as const;

/** The requests that hold a word, or null when they are many. */
async function rareRequests(sql: Reader, word: string): Promise<Condition | null> {
  const types = within('select 1 from service_types r where ', matches(word), '');
  if ((await sql.all(types.sql, types.params)).length > 0) return null;
  let found = await rareMatches(sql, 'service_requests', 'rowid', word);
  for (const [table, link] of LINKED) {
    const ids = found && (await rareMatches(sql, table, 'id', word));
    if (!found || !ids) return null;
    found = where(
      `${found.sql} union all select rowid from service_requests where ${link} in (${ids.sql})`,
      ...found.params,
      ...ids.params,
    );
  }
  return found;
}

/** The cheapest tests come first, since the first that holds settles it. */
const holds = (word: string) =>
  anyOf(
    matches(word),
    within('r.service_type_id in (select id from service_types where ', matches(word, 'search')),
    ...LINKED.map(([table, link]) =>
      matches(word, `(select search from ${table} where id = r.${link})`),
    ),
  );

/** Each typed word is in the request's description, service, household or member. */
export async function requestMatches(sql: Reader, typed: string) {
  const words = searchTerms(typed).sort((a, b) => b.length - a.length);
  const exact = allOf(...words.map(holds));
  for (const word of words) {
    const few = await rareRequests(sql, word);
    if (few) return allOf(within('r.rowid in (', few), exact);
  }
  return exact;
}
