import type { Reader } from '../../store/store';
import { familyMatches } from '../families/familySearch';
import { listRequests } from './requests';
import {
  allOf,
  BY_NAME,
  COMMUNITY_NAME,
  findRow,
  matches,
  selectRows,
  where,
  type Page,
} from '../select';

/** Found by its own details or by a member's. */
export async function beneficiaryOptions(sql: Reader, page: Page, search: string) {
  const households = await selectRows<'households', { community: string | null }>(
    sql,
    'households',
    {
      extra: { community: COMMUNITY_NAME },
      where: allOf(await familyMatches(sql, search)),
      orderBy: 'r.search, r.rowid',
      page,
    },
  );
  return households.map(({ id, head_name, community, address }) => ({
    id,
    label: head_name,
    description: [community, address].filter(Boolean).join(' · '),
  }));
}

export async function householdMemberOptions(sql: Reader, page: Page, search: string, id: string) {
  const condition = allOf(where('r.household_id = ?', id), matches(search));
  const rows = await selectRows(sql, 'members', { where: condition, orderBy: BY_NAME, page });
  return rows.map(({ id, name }) => ({ id, label: name }));
}

export async function activeServiceOptions(sql: Reader, page: Page, search: string) {
  const condition = allOf(where('r.active'), matches(search));
  const rows = await selectRows(sql, 'service_types', { where: condition, orderBy: BY_NAME, page });
  return rows.map(({ id, name, unit }) => ({ id, label: name, description: unit }));
}

export async function linkableRequestOptions(sql: Reader, page: Page, search: string, id: string) {
  const rows = await listRequests(sql, page, { householdId: id, search });
  return rows.map((request) => ({
    id: request.id,
    label: request.service_name ?? '',
    description: [request.member_name, request.description].filter(Boolean).join(' · '),
    request,
  }));
}

export interface ServiceOrigin {
  householdId?: string;
  memberId?: string;
  requestId?: string;
}

/** What a new request or service record takes over from where it was started. */
export async function readServiceOrigin(sql: Reader, origin: ServiceOrigin) {
  const request = origin.requestId
    ? await findRow(sql, 'service_requests', origin.requestId)
    : null;
  const memberId = request?.member_id ?? origin.memberId;
  const member = memberId ? await findRow(sql, 'members', memberId) : null;
  const type = request && (await findRow(sql, 'service_types', request.service_type_id));
  return {
    request,
    stillOffered: Boolean(type?.active),
    beneficiary: {
      household_id: request?.household_id ?? member?.household_id ?? origin.householdId,
      member_id: member?.id,
      service_type_id: request?.service_type_id,
    },
  };
}
