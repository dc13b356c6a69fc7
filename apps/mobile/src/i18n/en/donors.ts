export const donors = {
  title: 'Donors',
  empty: 'No donors yet',
};
