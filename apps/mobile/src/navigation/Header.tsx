import { useIsFocused } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Fill, IconButton, outOfSight, Pinned, Row, Text } from '@/components';
import { t } from '@/i18n';
import { column, headerHeight, makeStyles, space } from '@/theme';

export function Header({ navigation, options, back }: NativeStackHeaderProps) {
  const styles = useStyles();
  const inFront = useIsFocused();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.bar, !inFront && outOfSight]}>
      <Row gap="xs" style={styles.content}>
        {back && (
          <IconButton
            icon="arrow-left"
            color="onBrand"
            label={t.common.back}
            onPress={navigation.goBack}
          />
        )}
        <Fill style={[styles.title, !back && styles.indent]}>
          <Pinned>
            <Text role="heading" aria-level={1} variant="heading" color="onBrand" numberOfLines={2}>
              {options.title}
            </Text>
          </Pinned>
        </Fill>
        {options.headerRight?.({})}
      </Row>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.brand },
  content: { ...column, minHeight: headerHeight, paddingHorizontal: space.xs },
  title: { paddingRight: space.xs },
  indent: { paddingLeft: space.md },
}));
