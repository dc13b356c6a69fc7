import { ChoiceField, type FieldProps } from '@/components/form';
import { t } from '@/i18n';

const options = (['field', 'admin'] as const).map((value) => ({
  value,
  label: t.settings.roles[value],
  description: t.users.roleHints[value],
}));

export function RoleField<Output>({ control }: Pick<FieldProps<Output>, 'control'>) {
  return (
    <ChoiceField
      control={control}
      name="role"
      kind="radio"
      label={t.users.role}
      options={options}
    />
  );
}
