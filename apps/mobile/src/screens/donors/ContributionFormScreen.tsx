import { DateField, FormScreen, TextField } from '@/components/form';
import { DeleteButton } from '@/components/form/DeleteButton';
import { useNow, useRecordForm, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';
import { InitiativeField } from '../initiatives/InitiativeField';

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
      <TextField
        control={control}
        name="amount"
        kind="decimal"
        label={text.amount(currency)}
        hint={text.amountHint}
      />
      <TextField
        control={control}
        name="in_kind"
        label={text.inKind}
        hint={text.inKindHint}
        optional
      />
      <DateField control={control} name="date" label={t.donors.date} />
      <InitiativeField control={control} />
      <DeleteButton table="contributions" form={form} words={text} />
    </FormScreen>
  );
}
