import type { AnyRow, Table } from '@ngo/domain';
import { titleOf } from '../outbox/title';
import { recordSource } from '../store/rows';
import type { Reader } from '../store/store';
import { assigneeOptions } from './requests/requests';
import { allOf, BY_NAME, matches, selectRows, where, type Page } from './select';
import {
  activeServiceOptions,
  beneficiaryOptions,
  householdMemberOptions,
} from './requests/serviceChoices';

/** The links of a record that decide what its other links may be. */
export type Bearings = Partial<
  Record<'household_id' | 'member_id' | 'group_id' | 'session_id', string | null>
>;

/** A tick joins a member with a group or a session of their own community. */
async function communityOfTick(sql: Reader, target: Table, links: Bearings) {
  const source = recordSource(sql);
  const { member_id, group_id, session_id } = links;
  if (target === 'groups' && member_id)
    return (await source.get('members', member_id))?.community_id;
  if (target !== 'members') return undefined;
  if (group_id) return (await source.get('groups', group_id))?.community_id;
  return session_id && (await source.get('sessions', session_id))?.community_id;
}

/** For a picker over any link: the rows of `target` that the record's own form would offer. */
export async function linkOptions(
  sql: Reader,
  page: Page,
  search: string,
  target: Table,
  links: Bearings,
): Promise<{ id: string; label: string; description?: string }[]> {
  const household = links.household_id ?? '';
  if (target === 'households') return beneficiaryOptions(sql, page, search);
  if (target === 'service_types') return activeServiceOptions(sql, page, search);
  if (target === 'users') return assigneeOptions(sql, page, search, household);
  if (target === 'members' && 'household_id' in links) {
    return householdMemberOptions(sql, page, search, household);
  }
  const community = await communityOfTick(sql, target, links);
  const rows: AnyRow[] = await selectRows(sql, target, {
    where: allOf(community && where('r.community_id = ?', community), matches(search)),
    orderBy: BY_NAME,
    page,
  });
  return Promise.all(
    rows.map(async (row) => ({
      id: row.id,
      label: await titleOf(recordSource(sql), target, row),
      description: String(row.district ?? row.relation ?? ''),
    })),
  );
}
