import { StyleSheet, View } from 'react-native';
import { Card, Fill, ProgressBar, Row, Stack, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

interface Bar {
  label: string;
  count: number;
  tone?: Tone;
  onPress: () => void;
}

export function BarChart({ title, bars }: { title: string; bars: Bar[] }) {
  const longest = Math.max(...bars.map(({ count }) => count));
  return (
    <Card title={title}>
      <View>
        {bars.map(({ label, count, tone, onPress }, position) => (
          <Touchable
            key={position}
            aria-label={t.charts.bar(label, count)}
            onPress={onPress}
            style={styles.bar}
          >
            <Stack aria-hidden gap="xs">
              <Row>
                <Fill>
                  <Text variant="small">{label}</Text>
                </Fill>
                <Text variant="label">{count.toLocaleString()}</Text>
              </Row>
              <ProgressBar label={label} value={count / longest} color={tone} />
            </Stack>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'center' } });
