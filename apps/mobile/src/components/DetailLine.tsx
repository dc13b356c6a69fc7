import { isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fill, Row } from './layout';
import { Text } from './Text';

export type Line = [label: string, value: ReactNode];

export function DetailLine({ label, value }: { label: string; value: ReactNode }) {
  if (!value && value !== 0) return null;
  return (
    <Row style={isValidElement(value) ? undefined : styles.top}>
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      <Fill style={styles.value}>
        {isValidElement(value) ? (
          value
        ) : (
          <Text variant="small" style={styles.text}>
            {value}
          </Text>
        )}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  label: { width: '38%' },
  value: { alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
