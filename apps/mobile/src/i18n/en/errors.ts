export const errors = {
  title: 'Something went wrong',
  noConnection: 'This needs a connection',
  unknown: 'Try again. If it keeps happening, close the app and open it again.',
  crashed: 'Everything you saved is still on this device.',
  diskFull: 'This device has no storage left. Free some space, then try again.',
};
