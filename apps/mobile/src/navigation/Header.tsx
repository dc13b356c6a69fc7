import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Fill, IconButton, Row, Text } from '@/components';
import { t } from '@/i18n';
import { column, makeStyles, space } from '@/theme';

export function Header({ navigation, options, back }: NativeStackHeaderProps) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <Row gap="xs" style={styles.content}>
        {back && (
          <IconButton
            icon="arrow-left"
            color="onBrand"
            label={t.common.back}
            onPress={navigation.goBack}
          />
        )}
        <Fill style={!back && styles.indent}>
          <Text
            role="heading"
            aria-level={1}
            variant="heading"
            color="onBrand"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {options.title}
          </Text>
        </Fill>
        {options.headerRight?.({})}
      </Row>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.brand },
  content: { ...column, minHeight: 56, paddingHorizontal: space.xs },
  indent: { paddingLeft: space.md },
}));
