import { t } from '@/i18n';
import type { Routes } from '../types';

export type RequestParams = {
  /** `status` is a status, `active` (the default) or `all`. Ages are whole days, ends included. */
  Requests: { status?: string; communityId?: string; minAge?: string; maxAge?: string } | undefined;
  Request: { id: string };
  RequestForm: { id?: string; copyOf?: string; householdId?: string; memberId?: string };
  ServiceRecordForm: { id?: string; householdId?: string; memberId?: string; requestId?: string };
};

export const requestRoutes: Partial<Routes<RequestParams>> = {
  Requests: {
    title: t.requests.title,
    path: 'requests',
    screen: () => require('@/screens/requests/RequestsScreen').RequestsScreen,
  },
};
