import { TextField, type FieldProps } from '@/components/form';
import { t } from '@/i18n';
import { useEntrance } from './entrance';

export function EmailField<Output>({ control }: Pick<FieldProps<Output>, 'control'>) {
  return (
    <TextField
      control={control}
      name="email"
      kind="email"
      autoComplete="email"
      label={t.auth.email}
      onChangeText={useEntrance().setEmail}
    />
  );
}
