import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { t } from '@/i18n';
import { Stack } from '../layout';
import { Text } from '../Text';

interface Caption {
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface FieldProps<Output> extends Caption {
  control: Control<FieldValues, unknown, Output>;
  name: string;
}

interface Props extends Caption {
  error: { message?: string } | undefined;
  /** The id of the error or hint, for the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, optional, error, noteId, children }: Props) {
  const note = error?.message ?? hint;
  return (
    <Stack gap="xs">
      {label !== '' && (
        <Text variant="label">
          {label}
          {optional && <Text variant="small" color="muted">{` (${t.form.optional})`}</Text>}
        </Text>
      )}
      {children}
      {Boolean(note) && (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="small"
          color={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </Stack>
  );
}
