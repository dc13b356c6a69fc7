import { t } from '@/i18n';
import type { Routes } from '../types';

export type TrainingParams = {
  Trainings: undefined;
  Training: { id: string };
  TrainingForm: { id?: string; communityId?: string };
  SessionForm: { id?: string; trainingId?: string };
  Attendance: { sessionId: string };
};

export const trainingRoutes: Routes<TrainingParams> = {
  Trainings: {
    title: t.trainings.title,
    path: 'trainings',
    screen: () => require('@/screens/trainings/TrainingList').TrainingList,
  },
  Training: {
    title: t.trainings.one,
    path: 'training/:id',
    screen: () => require('@/screens/trainings/TrainingScreen').TrainingScreen,
  },
  TrainingForm: {
    title: t.trainings.add,
    path: 'training-form',
    screen: () => require('@/screens/trainings/TrainingFormScreen').TrainingFormScreen,
  },
  SessionForm: {
    title: t.trainings.sessions.add,
    path: 'session-form',
    screen: () => require('@/screens/trainings/SessionFormScreen').SessionFormScreen,
  },
  Attendance: {
    title: t.trainings.attendance.title,
    path: 'attendance/:sessionId',
    screen: () => require('@/screens/trainings/AttendanceScreen').AttendanceScreen,
  },
};
