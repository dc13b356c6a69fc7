import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { Scene } from '../Scene';
import { TopTabBar } from './TopTabBar';

export interface Tab {
  key: string;
  title: string;
  /** A `PagedList`, or a `Screen`. It is mounted when the tab is first shown. */
  content: ReactNode;
}

/** Swipeable tabs inside a screen. They are not routes, so Back leaves the screen. */
export function TopTabs({ tabs, initial }: { tabs: Tab[]; initial?: string }) {
  const [current, setCurrent] = useState(initial);
  const index = Math.max(
    tabs.findIndex(({ key }) => key === current),
    0,
  );
  return (
    <TabView
      lazy
      // A browser scrolls sideways for good if something takes the focus during the slide.
      animationEnabled={Platform.OS !== 'web'}
      navigationState={{ index, routes: tabs.map(({ key }) => ({ key })) }}
      onIndexChange={(next) => setCurrent(tabs[next]?.key)}
      renderScene={({ route }) => (
        <Scene current={route.key === tabs[index]?.key}>
          {tabs.find(({ key }) => key === route.key)?.content}
        </Scene>
      )}
      renderTabBar={({ jumpTo }) => <TopTabBar tabs={tabs} index={index} onOpen={jumpTo} />}
    />
  );
}
