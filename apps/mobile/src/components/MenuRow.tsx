import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { makeStyles, radius, shadow, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './buttons/Touchable';

interface Props {
  label: string;
  description?: string;
  icon?: IconName;
  /** Takes the icon's place: an avatar. */
  leading?: ReactNode;
  /** Takes the arrow's place: a pill, or null for nothing. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress: () => unknown;
}

export function MenuRow({ label, description, icon, leading, trailing, danger, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {leading ?? (icon && <Icon name={icon} size={24} color={danger ? 'danger' : 'primary'} />)}
      <Fill>
        <Text color={danger ? 'danger' : 'text'}>{label}</Text>
        {Boolean(description) && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Fill>
      {trailing === undefined ? <Icon name="chevron-right" /> : trailing && <View>{trailing}</View>}
    </Touchable>
  );
}

/** A card of menu rows, with a line between them. */
export function MenuGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  group: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadow },
}));
