import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one under another. */
export function Stack({ gap = 'md', style, ...props }: Props) {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

/** Children side by side. With `wrap`, those that do not fit move to the next line. */
export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, { gap: space[gap] }, style]} />;
}

/** Takes the room that its siblings leave. */
export function Fill({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
