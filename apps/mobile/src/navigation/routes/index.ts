import type { Routes } from '../types';
import { communityRoutes, type CommunityParams } from './communities';
import { donorRoutes, type DonorParams } from './donors';
import { duplicateRoutes, type DuplicateParams } from './duplicates';
import { groupRoutes, type GroupParams } from './groups';
import { homeRoutes, type HomeParams } from './home';
import { householdRoutes, type HouseholdParams } from './households';
import { initiativeRoutes, type InitiativeParams } from './initiatives';
import { requestRoutes, type RequestParams } from './requests';
import { serviceTypeRoutes, type ServiceTypeParams } from './serviceTypes';
import { settingsRoutes, type SettingsParams } from './settings';
import { syncRoutes, type SyncParams } from './sync';
import { trainingRoutes, type TrainingParams } from './trainings';
import { userRoutes, type UserParams } from './users';

export type StackParams = CommunityParams &
  DonorParams &
  DuplicateParams &
  GroupParams &
  HomeParams &
  HouseholdParams &
  InitiativeParams &
  RequestParams &
  ServiceTypeParams &
  SettingsParams &
  SyncParams &
  TrainingParams &
  UserParams;

export const routes = {
  ...communityRoutes,
  ...donorRoutes,
  ...duplicateRoutes,
  ...groupRoutes,
  ...homeRoutes,
  ...householdRoutes,
  ...initiativeRoutes,
  ...requestRoutes,
  ...serviceTypeRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...trainingRoutes,
  ...userRoutes,
} as Routes<StackParams>;
