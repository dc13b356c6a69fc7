import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { useInk, type InkColor } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: InkColor;
}

export function ProgressBar({ label, value, color = 'primary' }: Props) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(Math.max(value || 0, 0), 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: useInk(color) }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: radius.round },
}));
