import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import type { InkColor } from '../Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: InkColor;
}

export function IconButton({ icon, label, onPress, color = 'primary' }: Props) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
