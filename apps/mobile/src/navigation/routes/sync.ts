import { t } from '@/i18n';
import type { Routes } from '../types';

export type SyncParams = {
  SyncStatus: undefined;
  Conflict: { opId: string };
  Resend: { opId: string };
};

export const syncRoutes: Routes<SyncParams> = {
  SyncStatus: {
    title: t.sync.title,
    path: 'sync',
    screen: () => require('@/screens/sync/SyncStatusScreen').SyncStatusScreen,
  },
  Conflict: {
    title: t.sync.conflict.title,
    path: 'conflict/:opId',
    screen: () => require('@/screens/sync/ConflictScreen').ConflictScreen,
  },
  Resend: {
    title: t.sync.resend.title,
    path: 'resend/:opId',
    screen: () => require('@/screens/sync/ResendScreen').ResendScreen,
  },
};
