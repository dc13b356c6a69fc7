import { DateField, FormScreen, TextField } from '@/components/form';
import { useNow, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';
import { CommunityField } from '../communities/CommunityField';
import { InitiativeField } from '../initiatives/InitiativeField';

const text = t.trainings;

export function TrainingFormScreen() {
  const { id, communityId } = useParams('TrainingForm');
  const { today } = useNow();
  const form = useRecordForm({
    table: 'trainings',
    id,
    defaults: { community_id: communityId, start: today, end: today },
    saved: text.saved,
    opens: 'Training',
  });
  const { control } = form;
  useHeader({ title: id ? text.edit : text.add });
  return (
    <FormScreen form={form}>
      <TextField control={control} name="title" label={text.name} />
      <InitiativeField control={control} />
      <CommunityField control={control} />
      <DateField control={control} name="start" label={text.start} />
      <DateField control={control} name="end" label={text.end} />
      <TextField
        control={control}
        name="facilitator"
        kind="name"
        label={text.facilitator}
        optional
      />
    </FormScreen>
  );
}
