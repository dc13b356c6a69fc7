import type { SyncMark } from '@ngo/offline';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Row } from './layout';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { fill, text } = usePalette().tones[tone];
  return (
    <Row style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <Text variant="tag" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks a record that has changes the server has not accepted. */
export function UnsentMark({ row }: { row: { sync_mark: SyncMark } }) {
  if (!row.sync_mark) return null;
  return row.sync_mark === 'rejected' ? (
    <Pill label={t.common.rejected} tone="danger" />
  ) : (
    <Pill label={t.common.unsent} tone="warning" />
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1 },
});
