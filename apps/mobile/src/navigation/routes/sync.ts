import type { Routes } from '../types';

export type SyncParams = {
  SyncStatus: undefined;
};

export const syncRoutes: Partial<Routes<SyncParams>> = {};
