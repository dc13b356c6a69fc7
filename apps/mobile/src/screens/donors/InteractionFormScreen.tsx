import { optionsOf } from '@/components';
import { ChoiceField, DateField, FormScreen, TextField } from '@/components/form';
import { DeleteButton } from '@/components/form/DeleteButton';
import { useNow, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';

const text = t.donors.interactions;

export function InteractionFormScreen() {
  const { id, donorId } = useParams('InteractionForm');
  const defaults = { donor_id: donorId, date: useNow().today };
  const form = useRecordForm({ table: 'interactions', id, defaults, saved: text.saved });
  const { control } = form;
  useHeader({ title: id ? text.edit : text.add });
  return (
    <FormScreen form={form}>
      <ChoiceField
        control={control}
        name="channel"
        label={text.channel}
        options={optionsOf(text.channels)}
      />
      <DateField control={control} name="date" label={t.donors.date} />
      <TextField control={control} name="note" kind="multiline" label={text.note} optional />
      <DateField
        control={control}
        name="follow_up"
        label={t.donors.followUp}
        hint={text.followUpHint}
        optional
      />
      <DeleteButton table="interactions" form={form} words={text} />
    </FormScreen>
  );
}
