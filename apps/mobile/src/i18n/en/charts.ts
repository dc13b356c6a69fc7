import { counted } from './counted';

export const charts = {
  title: 'Request overview',
  byStatus: 'Open requests by status',
  byAge: 'Open requests by age',
  byCommunity: 'Communities with most open requests',
  bar: (label: string, count: number) => `${label}: ${counted(count, 'request')}`,
  median: 'Median days to resolve',
  medianOver: (days: number) => `Requests resolved in the last ${days} days`,
  noneResolved: (days: number) => `Nothing was resolved in the last ${days} days`,
};
