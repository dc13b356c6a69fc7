import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space, useRoom } from '@/theme';
import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Turns `{ low: 'Low', high: 'High' }` into options, in that order. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** One line of chips and chip groups that scrolls sideways, for the top of a list. */
export function FilterBar({ children }: { children: ReactNode }) {
  // A mouse cannot scroll sideways.
  if (useRoom().wide) return <View style={styles.group}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  barContent: { gap: space.sm, paddingHorizontal: space.lg },
});
