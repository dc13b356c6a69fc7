import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Icon } from '../Icon';
import { Fill } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../buttons/Touchable';

const icons = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface Props {
  label: string;
  description?: string;
  checked: boolean;
  onPress: () => unknown;
  role?: keyof typeof icons;
  trailing?: ReactNode;
}

/** A line of a checklist, or of a radio group. */
export function CheckRow(props: Props) {
  const { label, description, checked, onPress, role = 'checkbox', trailing } = props;
  return (
    <Touchable role={role} aria-checked={checked} onPress={() => onPress()} style={styles.row}>
      <Icon
        name={icons[role][checked ? 'on' : 'off']}
        size={24}
        color={checked ? 'primary' : 'muted'}
      />
      <Fill>
        <Text>{label}</Text>
        {Boolean(description) && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Fill>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
