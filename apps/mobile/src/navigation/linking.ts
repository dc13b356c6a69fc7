import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { routes } from './routes';
import { routesFor, tabsFor, type Tab } from './tabs';

export const linkPrefixes = ['ngo-management://'];

/** An address is the tab's and then the screen's, as in `/communities/household/<id>`. */
export function linkingFor(isAdmin: boolean): LinkingOptions<ParamListBase> {
  const stackOf = ({ root }: Tab) => ({
    path: routes[root].path,
    initialRouteName: root,
    screens: Object.fromEntries(
      routesFor(isAdmin).map(([name, { path }]) => [name, name === root ? '' : path]),
    ),
  });
  const screens = Object.fromEntries(tabsFor(isAdmin).map((tab) => [tab.name, stackOf(tab)]));
  return { prefixes: linkPrefixes, config: { screens } as LinkingOptions<ParamListBase>['config'] };
}
