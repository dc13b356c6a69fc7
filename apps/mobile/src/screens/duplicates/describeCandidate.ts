import type { Candidate } from '@ngo/offline';
import { t } from '@/i18n';

/** Where a household or a member lives. */
export const placeOf = ({ household_id, head_name, address, community }: Candidate) =>
  [household_id ? t.households.of(head_name) : address, community].filter(Boolean).join(' · ');

export const PROFILES = { households: 'Household', members: 'Member' } as const;
