import { isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useRoom } from '@/theme';
import { Text } from './Text';

export type Line = [label: string, value: ReactNode];

/** More characters than this would make a tall strip beside the label, or in one cell. */
const LONG_VALUE = 40;
const isLong = (value: ReactNode) => typeof value === 'string' && value.length > LONG_VALUE;

/** A label and its value: side by side on a phone, and one above the other where that is cramped. */
export function DetailLine(props: { label: string; value: ReactNode; cell?: boolean }) {
  const { label, value, cell } = props;
  const { largeText } = useRoom();
  if (!value && value !== 0) return null;
  const roomy = largeText || isLong(value);
  const beside = !roomy && !cell;
  const isControl = isValidElement(value);
  return (
    <View
      style={[
        beside && [styles.beside, isControl && styles.middle],
        roomy && !cell && styles.apart,
        cell && (roomy ? styles.wholeRow : styles.cell),
      ]}
    >
      <Text variant="small" color="muted" style={beside && styles.label}>
        {label}
      </Text>
      {isControl ? (
        <View style={[styles.control, beside && styles.value]}>{value}</View>
      ) : (
        <Text variant="small" style={beside && styles.value}>
          {value}
        </Text>
      )}
    </View>
  );
}

/** Lines with an empty value are left out. On a desktop they stand in columns. */
export function DetailLines({ lines }: { lines: Line[] }) {
  const { wide } = useRoom();
  if (!lines.some(([, value]) => value || value === 0)) return null;
  return (
    <View style={wide ? styles.grid : styles.list}>
      {lines.map(([label, value]) => (
        <DetailLine key={label} label={label} value={value} cell={wide} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: space.sm },
  apart: { marginVertical: space.xs },
  middle: { alignItems: 'center' },
  label: { width: '40%' },
  value: { flex: 1 },
  control: { alignItems: 'flex-start' },
  list: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { width: '25%', paddingRight: space.md },
  wholeRow: { width: '100%' },
});
