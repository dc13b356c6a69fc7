import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, radius, space, touchTarget, usePalette } from '@/theme';
import { useType } from './textSize';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  round?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bare text box. Forms use `TextField`, which adds the label and the error. */
export function Input({ invalid, round, leading, trailing, onBlur, ...props }: InputProps) {
  const styles = useInputStyles();
  const colors = usePalette();
  const { type, allowFontScaling } = useType();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        round && styles.round,
        focused && styles.focus,
        invalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.placeholder}
        aria-invalid={invalid}
        allowFontScaling={allowFontScaling}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[type, styles.text, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  round: { borderRadius: radius.round, paddingLeft: space.lg },
  focus: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: {
    borderColor: colors.tones.danger.text,
    boxShadow: `0 0 0 1px ${colors.tones.danger.text}`,
  },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    padding: space.md,
    color: colors.onField,
    // The box shows the focus, so the browser's own ring is not wanted.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * touchTarget, textAlignVertical: 'top' },
}));
