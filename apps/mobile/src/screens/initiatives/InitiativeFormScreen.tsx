import { optionsOf } from '@/components';
import { ChoiceField, FormScreen, TextField } from '@/components/form';
import { DeleteButton } from '@/components/form/DeleteButton';
import { useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';

const text = t.initiatives;

export function InitiativeFormScreen() {
  const { id } = useParams('InitiativeForm');
  const form = useRecordForm({ table: 'initiatives', id, saved: text.saved });
  const { control } = form;
  useHeader({ title: id ? text.edit : text.add });
  return (
    <FormScreen form={form}>
      <TextField control={control} name="name" label={text.name} />
      <TextField control={control} name="goal" kind="multiline" label={text.goal} optional />
      <TextField
        control={control}
        name="target"
        kind="integer"
        label={text.target}
        hint={text.targetHint}
      />
      <ChoiceField
        control={control}
        name="status"
        label={text.status}
        options={optionsOf(text.statuses)}
      />
      <DeleteButton table="initiatives" form={form} words={text} />
    </FormScreen>
  );
}
