import { readDate } from '@ngo/domain';
import { useController } from 'react-hook-form';
import { t } from '@/i18n';
import { CalendarButton } from '@/platform/CalendarButton';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

/** A day that is typed or picked. */
export function DateField<Output>(props: FieldProps<Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  const typed = readDate(field.value ?? '');
  return (
    <TextField
      {...props}
      placeholder={t.form.datePlaceholder}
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
