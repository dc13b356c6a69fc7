import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Text, Touchable } from '@/components';
import { column, makeStyles, radius, space } from '@/theme';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          const { title, tabBarIcon } = descriptors[key]?.options ?? {};
          const open = () => {
            // The stack hears this, and returns to its first screen when its tab is the current one.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!focused) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={focused}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.icon, focused && styles.current]}>
                {tabBarIcon?.({ focused, color: '', size: 24 })}
              </View>
              <Text
                variant={focused ? 'tag' : 'caption'}
                color={focused ? 'primary' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  tabs: { ...column, flexDirection: 'row' },
  // A long label takes room from its neighbours, so that five fit in 320 dp.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  icon: { paddingHorizontal: space.lg, paddingVertical: 2, borderRadius: radius.round },
  current: { backgroundColor: colors.tint },
}));
