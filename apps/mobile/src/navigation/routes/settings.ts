import { t } from '@/i18n';
import type { Routes } from '../types';

export type SettingsParams = {
  More: undefined;
  Profile: undefined;
  Password: undefined;
  Organization: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {
  More: {
    title: t.settings.more,
    path: 'more',
    screen: () => require('@/screens/settings/MoreScreen').MoreScreen,
  },
  Profile: {
    title: t.settings.profile.title,
    path: 'profile',
    screen: () => require('@/screens/settings/ProfileScreen').ProfileScreen,
  },
  Password: {
    title: t.settings.password.title,
    path: 'password',
    screen: () => require('@/screens/settings/PasswordScreen').PasswordScreen,
  },
  Organization: {
    title: t.settings.organization.title,
    path: 'organization',
    screen: () => require('@/screens/settings/OrganizationScreen').OrganizationScreen,
    adminOnly: true,
  },
};
