import type { IconName } from '@/components';
import { routes, type StackParams } from './routes';

export interface Tab {
  name: string;
  /** The screen at the bottom of the tab's stack, which gives the tab its title and address. */
  root: keyof StackParams;
  icon: IconName;
  currentIcon: IconName;
}

const tab = (root: Tab['root'], currentIcon: IconName, icon: IconName): Tab => ({
  name: `${root}Tab`,
  root,
  icon,
  currentIcon,
});

const tabs = [
  tab('Home', 'home', 'home-outline'),
  tab('Communities', 'map-marker-radius', 'map-marker-radius-outline'),
  tab('Requests', 'clipboard-text', 'clipboard-text-outline'),
  tab('Donors', 'hand-heart', 'hand-heart-outline'),
  tab('More', 'dots-horizontal-circle', 'dots-horizontal-circle-outline'),
];

export const routesFor = (isAdmin: boolean) =>
  Object.entries(routes).filter(([, route]) => isAdmin || !route.adminOnly);

export const tabsFor = (isAdmin: boolean) =>
  tabs.filter(({ root }) => isAdmin || !routes[root].adminOnly);
