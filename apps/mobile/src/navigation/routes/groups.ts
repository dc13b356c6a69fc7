import { t } from '@/i18n';
import type { Routes } from '../types';

export type GroupParams = {
  Group: { id: string };
  GroupForm: { id?: string; communityId?: string };
};

export const groupRoutes: Routes<GroupParams> = {
  Group: {
    title: t.groups.one,
    path: 'group/:id',
    screen: () => require('@/screens/groups/GroupScreen').GroupScreen,
  },
  GroupForm: {
    title: t.groups.add,
    path: 'group-form',
    screen: () => require('@/screens/groups/GroupFormScreen').GroupFormScreen,
  },
};
