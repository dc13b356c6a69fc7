import { t } from '@/i18n';
import type { Routes } from '../types';

export type ServiceTypeParams = {
  ServiceTypes: undefined;
  ServiceTypeForm: { id?: string };
};

export const serviceTypeRoutes: Routes<ServiceTypeParams> = {
  ServiceTypes: {
    title: t.serviceTypes.title,
    path: 'service-types',
    screen: () => require('@/screens/serviceTypes/ServiceTypesScreen').ServiceTypesScreen,
    adminOnly: true,
  },
  ServiceTypeForm: {
    title: t.serviceTypes.add,
    path: 'service-type-form',
    screen: () => require('@/screens/serviceTypes/ServiceTypeFormScreen').ServiceTypeFormScreen,
    adminOnly: true,
  },
};
