import { t } from '@/i18n';
import type { Routes } from '../types';

export type RequestParams = {
  Requests: undefined;
  Request: { id: string };
  RequestForm: { id?: string; householdId?: string; memberId?: string };
  ServiceRecordForm: { id?: string; householdId?: string; memberId?: string; requestId?: string };
};

export const requestRoutes: Partial<Routes<RequestParams>> = {
  Requests: {
    title: t.requests.title,
    path: 'requests',
    screen: () => require('@/screens/requests/RequestsScreen').RequestsScreen,
  },
};
