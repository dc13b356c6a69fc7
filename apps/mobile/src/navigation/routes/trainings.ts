import type { Routes } from '../types';

export type TrainingParams = {
  Trainings: undefined;
  Training: { id: string };
  TrainingForm: { id?: string; communityId?: string };
};

export const trainingRoutes: Partial<Routes<TrainingParams>> = {};
