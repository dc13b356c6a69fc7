import { t } from '@/i18n';
import type { Routes } from '../types';

export type DonorParams = { Donors: undefined };

export const donorRoutes: Routes<DonorParams> = {
  Donors: {
    title: t.donors.title,
    path: 'donors',
    screen: () => require('@/screens/donors/DonorsScreen').DonorsScreen,
    adminOnly: true,
  },
};
