import { t } from '@/i18n';
import type { Routes } from '../types';

export type DonorParams = {
  Donors: undefined;
  Donor: { id: string };
  DonorForm: { id?: string };
  ContributionForm: { donorId: string; id?: string };
  InteractionForm: { donorId: string; id?: string };
};

export const donorRoutes: Routes<DonorParams> = {
  Donors: {
    title: t.donors.title,
    path: 'donors',
    screen: () => require('@/screens/donors/DonorsScreen').DonorsScreen,
    adminOnly: true,
  },
  Donor: {
    title: t.donors.donor,
    path: 'donor/:id',
    screen: () => require('@/screens/donors/DonorScreen').DonorScreen,
    adminOnly: true,
  },
  DonorForm: {
    title: t.donors.add,
    path: 'donor-form',
    screen: () => require('@/screens/donors/DonorFormScreen').DonorFormScreen,
    adminOnly: true,
  },
  ContributionForm: {
    title: t.donors.contributions.add,
    path: 'contribution-form',
    screen: () => require('@/screens/donors/ContributionFormScreen').ContributionFormScreen,
    adminOnly: true,
  },
  InteractionForm: {
    title: t.donors.interactions.add,
    path: 'interaction-form',
    screen: () => require('@/screens/donors/InteractionFormScreen').InteractionFormScreen,
    adminOnly: true,
  },
};
