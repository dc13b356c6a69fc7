import { optionsOf } from '@/components';
import { ChoiceField, FormScreen, LocationField, TextField } from '@/components/form';
import { DeleteButton } from '@/components/form/DeleteButton';
import { useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';

const text = t.communities;

export function CommunityFormScreen() {
  const { id } = useParams('CommunityForm');
  const navigation = useAppNavigation();
  const form = useRecordForm({ table: 'communities', id, saved: text.saved });
  const { control } = form;
  useHeader({ title: id ? text.edit : text.add });

  return (
    <FormScreen form={form}>
      <TextField control={control} name="name" kind="name" label={text.name} />
      <ChoiceField
        control={control}
        name="type"
        label={text.type}
        options={optionsOf(text.types)}
      />
      <TextField control={control} name="district" kind="name" label={text.district} optional />
      <LocationField form={form} label={text.centre} />
      <TextField control={control} name="notes" kind="multiline" label={text.notes} optional />
      <DeleteButton
        table="communities"
        form={form}
        words={text}
        onDeleted={() => navigation.popToTop()}
      />
    </FormScreen>
  );
}
