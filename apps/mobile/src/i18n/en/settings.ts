import { counted } from './counted';

export const settings = {
  more: 'More',
  roles: { admin: 'Administrator', field: 'Field worker' },
  profile: { title: 'Profile', email: 'E-mail', organization: 'Organization' },
  password: {
    title: 'Change password',
    current: 'Current password',
    saved: 'Password changed',
  },
  organization: {
    title: 'Organization settings',
    name: 'Organization name',
    country: 'Country',
    currency: 'Currency',
    currencyHint: 'Three letters, such as INR, KES or USD. Changing it converts no amounts.',
    timeZone: 'Time zone',
    timeZoneHint: 'It decides when a day and a month begin.',
    saved: 'Organization saved',
  },
  signOut: {
    label: 'Sign out',
    question: {
      title: 'Sign out?',
      message: 'All your changes have been sent. Signing in again needs a connection.',
      confirmLabel: 'Sign out',
    },
    withPending: (count: number) => ({
      title: `${counted(count, 'change has', 'changes have')} not been sent`,
      message:
        'Nothing is deleted: your changes stay on this device, and are sent when you sign in here again. Signing in again needs a connection.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    }),
  },
  needsConnection: 'Saving this needs a connection.',
};
