import { t } from '@/i18n';
import type { Routes } from '../types';

export type HouseholdParams = {
  Household: { id: string };
  HouseholdForm: { id?: string; communityId?: string };
  Member: { id: string };
  /** With `head`, a new member starts from the household's head. */
  MemberForm: { id?: string; householdId?: string; head?: 'yes' };
  MemberPresence: { id: string };
};

export const householdRoutes: Routes<HouseholdParams> = {
  Household: {
    title: t.households.title,
    path: 'household/:id',
    screen: () => require('@/screens/households/HouseholdScreen').HouseholdScreen,
  },
  HouseholdForm: {
    title: t.households.add,
    path: 'household-form',
    screen: () => require('@/screens/households/HouseholdFormScreen').HouseholdFormScreen,
  },
  Member: {
    title: t.members.title,
    path: 'member/:id',
    screen: () => require('@/screens/members/MemberScreen').MemberScreen,
  },
  MemberForm: {
    title: t.members.add,
    path: 'member-form',
    screen: () => require('@/screens/members/MemberFormScreen').MemberFormScreen,
  },
  MemberPresence: {
    title: t.members.changePresence,
    path: 'member-status/:id',
    screen: () => require('@/screens/members/PresenceScreen').PresenceScreen,
  },
};
