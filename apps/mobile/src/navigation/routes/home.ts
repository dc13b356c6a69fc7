import { t } from '@/i18n';
import type { Routes } from '../types';

export type HomeParams = { Home: undefined };

export const homeRoutes: Routes<HomeParams> = {
  Home: {
    title: t.home.title,
    path: 'home',
    screen: () => require('@/screens/home/HomeScreen').HomeScreen,
  },
};
