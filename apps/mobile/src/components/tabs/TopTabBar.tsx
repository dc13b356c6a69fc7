import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '@/i18n';
import { column, makeStyles, space, useRoom } from '@/theme';
import { Text } from '../Text';
import { Pinned } from '../textSize';
import { Touchable } from '../buttons/Touchable';

interface Props {
  tabs: { key: string; title: string }[];
  index: number;
  onOpen: (key: string) => void;
}

export function TopTabBar({ tabs, index, onOpen }: Props) {
  const styles = useStyles();
  const { wide, narrow } = useRoom();
  const scroller = useRef<ScrollView>(null);
  // With large text the bar scrolls, and a swipe may lead to a tab that is out of sight.
  const inLastHalf = index >= tabs.length / 2;
  useEffect(() => {
    if (inLastHalf) scroller.current?.scrollToEnd({ animated: false });
    else scroller.current?.scrollTo({ x: 0, animated: false });
  }, [inLastHalf]);
  return (
    <View style={styles.band}>
      <ScrollView
        ref={scroller}
        horizontal
        role="tablist"
        aria-label={t.common.sections}
        showsHorizontalScrollIndicator={false}
        style={column}
        contentContainerStyle={styles.content}
      >
        <Pinned>
          {tabs.map(({ key, title }, position) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={position === index}
              onPress={() => onOpen(key)}
              style={[styles.tab, wide && styles.wideTab, position === index && styles.selected]}
            >
              <Text
                variant={narrow && tabs.length > 4 ? 'tag' : 'label'}
                color={position === index ? 'primary' : 'muted'}
                centered
              >
                {title}
              </Text>
            </Touchable>
          ))}
        </Pinned>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderColor: colors.card,
  },
  wideTab: { flexGrow: 0, marginHorizontal: space.lg, paddingHorizontal: 0 },
  selected: { borderColor: colors.primary },
}));
