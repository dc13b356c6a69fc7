import { t } from '@/i18n';
import type { Routes } from '../types';

export type UserParams = {
  Users: undefined;
  User: { id: string };
  HeldChanges: undefined;
  UserInvite: undefined;
  UserForm: { id: string };
  UserCommunities: { id: string };
};

export const userRoutes: Routes<UserParams> = {
  Users: {
    title: t.users.title,
    path: 'users',
    screen: () => require('@/screens/users/UsersScreen').UsersScreen,
    adminOnly: true,
  },
  User: {
    title: t.users.user,
    path: 'user/:id',
    screen: () => require('@/screens/users/UserScreen').UserScreen,
    adminOnly: true,
  },
  HeldChanges: {
    title: t.sync.held.title,
    path: 'held-changes',
    screen: () => require('@/screens/sync/HeldChangesScreen').HeldChangesScreen,
    adminOnly: true,
  },
  UserInvite: {
    title: t.users.invite,
    path: 'invite',
    screen: () => require('@/screens/users/InviteScreen').InviteScreen,
    adminOnly: true,
  },
  UserForm: {
    title: t.users.edit,
    path: 'user-form/:id',
    screen: () => require('@/screens/users/UserFormScreen').UserFormScreen,
    adminOnly: true,
  },
  UserCommunities: {
    title: t.users.assign,
    path: 'user-communities/:id',
    screen: () => require('@/screens/users/AssignScreen').AssignScreen,
    adminOnly: true,
  },
};
