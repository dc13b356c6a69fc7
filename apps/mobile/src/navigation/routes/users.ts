import type { Routes } from '../types';

export type UserParams = {
  Users: undefined;
};

export const userRoutes: Partial<Routes<UserParams>> = {};
