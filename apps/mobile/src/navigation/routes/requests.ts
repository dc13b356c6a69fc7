import { t } from '@/i18n';
import type { Routes } from '../types';

export type RequestParams = {
  /** `status` is a status, `active` (the default) or `all`. Ages are whole days, ends included. */
  Requests:
    | { status?: string; communityId?: string; minAge?: string; maxAge?: string; mine?: 'yes' }
    | undefined;
  Request: { id: string };
  RequestUpdateForm: { requestId: string };
  RequestForm: { id?: string; copyOf?: string; householdId?: string; memberId?: string };
  ServiceRecordForm: { id?: string; householdId?: string; memberId?: string; requestId?: string };
};

export const requestRoutes: Routes<RequestParams> = {
  Requests: {
    title: t.requests.title,
    path: 'requests',
    screen: () => require('@/screens/requests/RequestsScreen').RequestsScreen,
  },
  Request: {
    title: t.requests.one,
    path: 'request/:id',
    screen: () => require('@/screens/requests/RequestScreen').RequestScreen,
  },
  RequestForm: {
    title: t.requests.add,
    path: 'request-form',
    screen: () => require('@/screens/requests/RequestFormScreen').RequestFormScreen,
  },
  RequestUpdateForm: {
    title: t.requests.update.add,
    path: 'request-update',
    screen: () => require('@/screens/requests/UpdateFormScreen').UpdateFormScreen,
  },
  ServiceRecordForm: {
    title: t.requests.record.add,
    path: 'service-record-form',
    screen: () => require('@/screens/requests/ServiceRecordFormScreen').ServiceRecordFormScreen,
  },
};
