import { t } from '@/i18n';
import type { Routes } from '../types';

export type DuplicateParams = {
  Duplicates: undefined;
  DeletedRecords: undefined;
  FieldHistory: { table: string; id: string };
};

export const duplicateRoutes: Routes<DuplicateParams> = {
  Duplicates: {
    title: t.duplicates.title,
    path: 'duplicates',
    screen: () => require('@/screens/duplicates/DuplicatesScreen').DuplicatesScreen,
    adminOnly: true,
  },
  FieldHistory: {
    title: t.duplicates.history.title,
    path: 'changes/:table/:id',
    screen: () => require('@/screens/duplicates/FieldHistoryScreen').FieldHistoryScreen,
  },
  DeletedRecords: {
    title: t.duplicates.deleted.title,
    path: 'deleted',
    screen: () => require('@/screens/duplicates/DeletedRecordsScreen').DeletedRecordsScreen,
    adminOnly: true,
  },
};
