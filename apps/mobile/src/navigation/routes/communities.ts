import { t } from '@/i18n';
import type { Routes } from '../types';

export type CommunityParams = {
  Communities: undefined;
  CommunityForm: { id?: string };
  Community: { id: string };
};

export const communityRoutes: Partial<Routes<CommunityParams>> = {
  Communities: {
    title: t.communities.title,
    path: 'communities',
    screen: () => require('@/screens/communities/CommunitiesScreen').CommunitiesScreen,
  },
  CommunityForm: {
    title: t.communities.add,
    path: 'community-form',
    screen: () => require('@/screens/communities/CommunityFormScreen').CommunityFormScreen,
    adminOnly: true,
  },
};
