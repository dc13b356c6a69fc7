import { TextField, type AppForm } from '@/components/form';
import { t } from '@/i18n';

interface Props<Output> {
  form: AppForm<Output>;
  label?: string;
}

export function NewPasswordField<Output>({ form, label = t.auth.newPassword }: Props<Output>) {
  return (
    <TextField
      control={form.control}
      name="password"
      kind="newPassword"
      label={label}
      hint={t.auth.passwordHint}
      onSubmitEditing={form.submit}
    />
  );
}
