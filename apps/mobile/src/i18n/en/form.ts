export const form = {
  save: 'Save',
  draftRestored: 'Your unsaved draft is back',
  discard: {
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  nothingToChoose: 'There is nothing to choose from yet',
  optional: 'optional',
  fixErrors: 'Correct the marked fields to continue.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  dateExample: 'Such as 25 Mar 1990',
  openCalendar: 'Open calendar',
  choose: 'Choose…',
  none: 'None',
  location: {
    use: 'Use my location',
    latitude: 'Latitude',
    longitude: 'Longitude',
    accuracy: (metres: number) => `Accurate to about ${metres} m.`,
    poorAccuracy: (metres: number) =>
      `This reading is only accurate to about ${metres} m. Move into the open and try again, or keep it.`,
    denied:
      'Location permission is off for this app. Allow it in your settings, type the coordinates, or leave them empty.',
    timeout: 'No position came in time. Move into the open and try again, or type the coordinates.',
    unavailable:
      'This device could not find its position. Turn location on, or type the coordinates.',
  },
};
