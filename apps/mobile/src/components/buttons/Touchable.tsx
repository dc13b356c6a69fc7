import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { touchTarget } from '@/theme';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** The base of everything that can be tapped: large enough for a thumb, and dimmed when pressed. */
export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
