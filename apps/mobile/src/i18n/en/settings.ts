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
    currencyHint: 'Three letters, such as INR, KES or USD.',
    timeZone: 'Time zone',
    timeZoneHint: 'It decides when a day and a month begin.',
    saved: 'Organization saved',
  },
  needsConnection: 'Saving this needs a connection.',
};
