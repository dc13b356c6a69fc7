import { readDate } from '@ngo/domain';
import { useController } from 'react-hook-form';
import { t } from '@/i18n';
import { CalendarButton } from '@/platform/CalendarButton';
import { useRoom } from '@/theme';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

/** A day that is typed or picked. */
export function DateField<Output>(props: FieldProps<Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  const typed = readDate(field.value ?? '');
  // A placeholder cannot wrap, so with large text the example goes under the field.
  const example = useRoom().largeText
    ? { hint: [t.form.dateExample, props.hint].filter(Boolean).join('\n') }
    : { placeholder: t.form.dateExample };
  return (
    <TextField
      {...props}
      {...example}
      trailing={
        <CalendarButton
          title={props.label}
          day={'value' in typed ? typed.value : null}
          onPick={(day) => {
            field.onChange(day);
            field.onBlur();
          }}
        />
      }
    />
  );
}
