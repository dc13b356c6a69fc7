import { t } from '@/i18n';
import type { Routes } from '../types';

export type InitiativeParams = {
  Initiatives: undefined;
  InitiativeForm: { id?: string };
  Report: undefined;
};

export const initiativeRoutes: Routes<InitiativeParams> = {
  Initiatives: {
    title: t.initiatives.title,
    path: 'initiatives',
    screen: () => require('@/screens/initiatives/InitiativesScreen').InitiativesScreen,
    adminOnly: true,
  },
  InitiativeForm: {
    title: t.initiatives.add,
    path: 'initiative-form',
    screen: () => require('@/screens/initiatives/InitiativeFormScreen').InitiativeFormScreen,
    adminOnly: true,
  },
  Report: {
    title: t.initiatives.report.title,
    path: 'report',
    screen: () => require('@/screens/initiatives/ReportScreen').ReportScreen,
    adminOnly: true,
  },
};
