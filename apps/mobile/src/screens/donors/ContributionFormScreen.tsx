import { initiativeOptions } from '@ngo/offline';
import { DateField, FormScreen, PickerField, TextField } from '@/components/form';
import { DeleteButton } from '@/components/form/DeleteButton';
import { useNow, useRecordForm, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';

const text = t.donors.contributions;

export function ContributionFormScreen() {
  const { id, donorId } = useParams('ContributionForm');
  const { currency } = useSession().organization;
  const defaults = { donor_id: donorId, date: useNow().today };
  const form = useRecordForm({ table: 'contributions', id, defaults, saved: text.saved });
  const { control } = form;
  useHeader({ title: id ? text.edit : text.add });
  return (
    <FormScreen form={form}>
      <TextField control={control} name="amount" kind="decimal" label={text.amount(currency)} />
      <TextField
        control={control}
        name="in_kind"
        label={text.inKind}
        hint={text.inKindHint}
        optional
      />
      <DateField control={control} name="date" label={t.donors.date} />
      <PickerField
        control={control}
        name="initiative_id"
        label={t.initiatives.initiative}
        table="initiatives"
        query={initiativeOptions}
        args={[]}
        optional
      />
      <DeleteButton table="contributions" form={form} label={text.remove} {...text.deletion} />
    </FormScreen>
  );
}
