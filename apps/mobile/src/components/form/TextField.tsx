import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { IconButton } from '../buttons/IconButton';
import { Input, type InputProps } from '../Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

const literal = { autoCapitalize: 'none', autoCorrect: false } as const;

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // For coordinates: the decimal keypads of iOS and of browsers have no minus sign.
  signed: {
    ...literal,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const),
  },
  email: { ...literal, inputMode: 'email' },
  url: { ...literal, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  password: { ...literal, autoComplete: 'current-password' },
  newPassword: { ...literal, autoComplete: 'new-password' },
} satisfies Record<string, InputProps>;

type Extras = Pick<
  InputProps,
  'placeholder' | 'trailing' | 'autoComplete' | 'autoFocus' | 'onSubmitEditing' | 'onChangeText'
>;

interface Props<Output> extends FieldProps<Output>, Extras {
  /** Chooses the keypad. The value is always the text as typed; the form's schema parses it. */
  kind?: keyof typeof kinds;
}

export function TextField<Output>(props: Props<Output>) {
  const { control, name, label, hint, optional, kind = 'text', onChangeText, ...extras } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { error } = fieldState;
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <FieldFrame {...{ label, hint, optional, error, noteId }}>
      <Input
        ref={ref}
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        // Passing through an empty field is no mistake yet.
        onBlur={() => value && onBlur()}
        // A browser would offer the previous family's details for the next one.
        autoComplete="off"
        secureTextEntry={secret && !revealed}
        trailing={
          secret && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              color="placeholder"
              label={revealed ? t.form.hidePassword : t.form.showPassword}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...kinds[kind]}
        {...extras}
      />
    </FieldFrame>
  );
}
