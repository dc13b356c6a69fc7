import { ActivityIndicator, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Text, useInk } from '../Text';
import { Touchable } from './Touchable';

const inks = { primary: 'onPrimary', tonal: 'primary', text: 'primary', danger: 'danger' } as const;

export interface ButtonProps extends Pick<ViewProps, 'style' | 'aria-label'> {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof inks;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

/** Paper's button cuts its label to one line, which loses words at large text sizes. */
export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, disabled, busy, style } = props;
  const styles = useStyles();
  const ink = inks[variant];
  const spinnerColor = useInk(ink);
  return (
    <Touchable
      aria-label={props['aria-label']}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!busy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.action },
  tonal: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.tones.danger.fill },
  text: {},
}));
