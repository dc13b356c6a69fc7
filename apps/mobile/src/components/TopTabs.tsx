import { useState, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { makeStyles, space } from '@/theme';
import { TabScene } from './TabScene';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tab {
  key: string;
  title: string;
  /** A `PagedList`, or a `Screen`. It is mounted when the tab is first shown. */
  content: ReactNode;
}

/** Swipeable tabs inside a screen. They are not routes, so Back leaves the screen. */
export function TopTabs({ tabs, initial }: { tabs: Tab[]; initial?: string }) {
  const styles = useStyles();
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
        <TabScene current={route.key === tabs[index]?.key}>
          {tabs.find(({ key }) => key === route.key)?.content}
        </TabScene>
      )}
      renderTabBar={({ jumpTo }) => (
        <ScrollView
          horizontal
          role="tablist"
          showsHorizontalScrollIndicator={false}
          style={styles.bar}
          contentContainerStyle={styles.barContent}
        >
          {tabs.map(({ key, title }, position) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={position === index}
              onPress={() => jumpTo(key)}
              style={[styles.tab, position === index && styles.selected]}
            >
              <Text variant="label" color={position === index ? 'primary' : 'muted'} centered>
                {title}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  barContent: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.primary },
}));
