import { t } from '@/i18n';
import type { Routes } from '../types';

export type CommunityParams = {
  Communities: undefined;
  CommunityForm: { id?: string };
  Community: { id: string };
  FamilySearch: undefined;
};

export const communityRoutes: Routes<CommunityParams> = {
  Communities: {
    title: t.communities.title,
    path: 'communities',
    screen: () => require('@/screens/communities/CommunitiesScreen').CommunitiesScreen,
  },
  Community: {
    title: t.communities.one,
    path: 'community/:id',
    screen: () => require('@/screens/communities/CommunityScreen').CommunityScreen,
  },
  FamilySearch: {
    title: t.families.title,
    path: 'families',
    screen: () => require('@/screens/families/FamilySearchScreen').FamilySearchScreen,
  },
  CommunityForm: {
    title: t.communities.add,
    path: 'community-form',
    screen: () => require('@/screens/communities/CommunityFormScreen').CommunityFormScreen,
    adminOnly: true,
  },
};
