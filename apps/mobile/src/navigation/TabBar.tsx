import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Fill, Mark, Pinned, Row, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { column, headerHeight, makeStyles, radius, space, useRoom } from '@/theme';

/** The main tabs: along the bottom of a phone, and down the side of a desktop. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { wide } = useRoom();
  const tabs = state.routes.map(({ key, name }, index) => {
    const focused = index === state.index;
    const { title, tabBarIcon } = descriptors[key]?.options ?? {};
    const icon = tabBarIcon?.({ focused, color: '', size: 24 });
    const color = focused ? 'primary' : 'muted';
    const open = () => {
      // The stack hears this, and returns to its first screen when its tab is the current one.
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (!focused) navigation.navigate(name);
    };
    const tab = { role: 'tab', 'aria-selected': focused, onPress: open } as const;
    return wide ? (
      <Touchable key={key} {...tab} style={[styles.sideTab, focused && styles.current]}>
        {icon}
        <Text variant="label" color={color}>
          {title}
        </Text>
      </Touchable>
    ) : (
      <Touchable key={key} {...tab} style={styles.tab}>
        <View style={[styles.icon, focused && styles.current]}>{icon}</View>
        <Text variant={focused ? 'tag' : 'caption'} color={color} maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
      </Touchable>
    );
  });

  if (!wide) {
    const { bottom: paddingBottom, left: paddingLeft, right: paddingRight } = insets;
    return (
      <View style={[styles.bar, { paddingBottom, paddingLeft, paddingRight }]}>
        <View role="tablist" style={styles.tabs}>
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.side}>
      <Row style={[styles.brand, { paddingTop: insets.top, height: insets.top + headerHeight }]}>
        <Mark size={32} />
        <Text variant="cardTitle" color="onBrand" maxFontSizeMultiplier={1}>
          {t.common.appName}
        </Text>
      </Row>
      <Fill role="tablist" style={styles.sideTabs}>
        <Pinned>{tabs}</Pinned>
      </Fill>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  tabs: { ...column, flexDirection: 'row', paddingHorizontal: space.xs },
  // A long label takes room from its neighbours, so that five fit in 320 dp.
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: { paddingHorizontal: space.md, paddingVertical: 2, borderRadius: radius.round },
  current: { backgroundColor: colors.tint },
  side: { width: 240, backgroundColor: colors.card },
  brand: { paddingHorizontal: space.xl, backgroundColor: colors.brand },
  sideTabs: { gap: space.xs, padding: space.md, borderRightWidth: 1, borderColor: colors.border },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
}));
