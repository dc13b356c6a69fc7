import { FRESH_REQUEST_TEXTS, STALE_REQUESTS } from '../../store/searchIndex';
import { allOf, anyOf, matches, searchTerms, where, within } from '../select';

const holds = (word: string) =>
  anyOf(
    matches(word, 'text'),
    within('service_type_id in (select id from service_types where ', matches(word, 'search')),
  );

/** Each typed word is in the request's description, service, household or member. */
export function requestMatches(typed: string) {
  const words = searchTerms(typed);
  if (words.length === 0) return null;
  const { sql, params } = allOf(...words.map(holds));
  return where(
    `+r.rowid in (
      select request_rowid from request_texts where ${sql} and request_rowid not in (${STALE_REQUESTS})
      union all
      select request_rowid from (${FRESH_REQUEST_TEXTS}) where ${sql})`,
    ...params,
    ...params,
  );
}
