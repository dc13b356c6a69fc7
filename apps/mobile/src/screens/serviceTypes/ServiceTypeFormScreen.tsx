import { saveServiceType } from '@ngo/offline';
import { FormScreen, SwitchField, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';

const text = t.serviceTypes;

export function ServiceTypeFormScreen() {
  const { id } = useParams('ServiceTypeForm');
  const form = useRecordForm({
    table: 'service_types',
    id,
    saved: text.saved,
    save: saveServiceType,
  });
  const { control } = form;
  useHeader({ title: id ? text.edit : text.add });
  return (
    <FormScreen form={form}>
      <TextField control={control} name="name" label={text.name} />
      <TextField control={control} name="unit" label={text.unit} hint={text.unitHint} optional />
      {form.opened && (
        <SwitchField control={control} name="active" label={text.active} hint={text.activeHint} />
      )}
    </FormScreen>
  );
}
