import { View } from 'react-native';
import { t } from '@/i18n';
import { makeStyles, radius, space } from '@/theme';
import { Card } from '../Card';
import { Stack } from '../layout';

const widths = ['55%', '85%', '70%'] as const;

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t.common.loading}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {widths.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    height: space.md,
    marginVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
}));
