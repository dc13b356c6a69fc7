import type { Routes } from '../types';

export type InitiativeParams = {
  Initiatives: undefined;
};

export const initiativeRoutes: Partial<Routes<InitiativeParams>> = {};
