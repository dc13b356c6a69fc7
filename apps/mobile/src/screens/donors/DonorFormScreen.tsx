import { findDonor } from '@ngo/offline';
import { optionsOf } from '@/components';
import { ChoiceField, FormScreen, TextField } from '@/components/form';
import { DeleteButton } from '@/components/form/DeleteButton';
import { useLocalQuery, useNow, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';

const text = t.donors;

export function DonorFormScreen() {
  const { id } = useParams('DonorForm');
  const navigation = useAppNavigation();
  const form = useRecordForm({
    table: 'donors',
    id,
    saved: text.saved,
    opens: 'Donor',
  });
  const { control } = form;
  const hasGiven = useLocalQuery(findDonor, id ?? '', useNow().today).data?.last_gift;
  useHeader({ title: id ? text.edit : text.add });
  return (
    <FormScreen form={form}>
      <TextField control={control} name="name" kind="name" label={text.name} />
      <ChoiceField
        control={control}
        name="kind"
        label={text.kind}
        options={optionsOf(text.kinds)}
      />
      <TextField control={control} name="phone" kind="phone" label={text.phone} optional />
      <TextField control={control} name="email" kind="email" label={text.email} optional />
      {!hasGiven && (
        <ChoiceField
          control={control}
          name="stage"
          label={text.stage}
          hint={text.stageHint}
          options={optionsOf(text.stages)}
        />
      )}
      <TextField control={control} name="lead_source" label={text.source} optional />
      <DeleteButton
        table="donors"
        form={form}
        words={text}
        onDeleted={() => navigation.popToTop()}
      />
    </FormScreen>
  );
}
