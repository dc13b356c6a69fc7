import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../buttons/Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A checkbox stands alone; radios belong in a `ChipGroup`. */
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, selected, onPress, role = 'checkbox' }: Props) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {selected && <Icon name="check" size={16} color="onPrimary" />}
        <Text variant="label" color={selected ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
