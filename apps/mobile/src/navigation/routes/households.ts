import type { Routes } from '../types';

export type HouseholdParams = {
  Household: { id: string };
  HouseholdForm: { id?: string; communityId?: string };
  Member: { id: string };
  MemberForm: { id?: string; householdId?: string };
};

export const householdRoutes: Partial<Routes<HouseholdParams>> = {};
