import type { Routes } from '../types';

export type GroupParams = {
  Group: { id: string };
  GroupForm: { id?: string; communityId?: string };
};

export const groupRoutes: Partial<Routes<GroupParams>> = {};
