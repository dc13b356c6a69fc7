import { TextField, type FieldProps } from '@/components/form';
import { t } from '@/i18n';

const text = t.settings.organization;

export function OrganizationFields<Output>({ control }: Pick<FieldProps<Output>, 'control'>) {
  return (
    <>
      <TextField control={control} name="name" kind="name" label={text.name} />
      <TextField control={control} name="country" kind="name" label={text.country} />
      <TextField
        control={control}
        name="currency"
        kind="code"
        label={text.currency}
        hint={text.currencyHint}
      />
      <TextField
        control={control}
        name="time_zone"
        kind="url"
        label={text.timeZone}
        hint={text.timeZoneHint}
      />
    </>
  );
}
