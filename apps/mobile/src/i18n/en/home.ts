import { counted } from './counted';

export const home = {
  title: 'Home',
  greeting: (name: string) => `Hello, ${name}`,
  households: 'Households',
  openRequests: 'Open requests',
  sessions: 'Sessions this month',
  badge: {
    pending: (count: number) => `${count.toLocaleString()} pending`,
    rejected: (count: number) => `${counted(count, 'needs', 'need')} attention`,
    lastSync: (ago: string) => `Last sync ${ago}`,
    neverSynced: 'Not synced yet',
    upToDate: 'Synced',
    waiting: 'Waiting',
    syncing: 'Syncing',
    offline: 'Offline',
    incomplete: 'Not all sent',
    failed: 'Sync failed',
  },
  download: {
    title: 'Downloading your records',
    progress: (percent: number) => `${percent}% done. You can start work meanwhile.`,
    paused: 'The download is paused. It will go on from where it stopped.',
  },
};
