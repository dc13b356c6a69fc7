export const requests = {
  title: 'Requests',
  empty: 'No requests yet',
};
