import { Loaded } from '@/components';
import { DateField, FormScreen, LocationField, TextField, type Typed } from '@/components/form';
import { useNow, useRecord, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';

const text = t.trainings.sessions;

function SessionForm({ id, defaults }: { id?: string; defaults?: Typed }) {
  const navigation = useAppNavigation();
  const form = useRecordForm({
    table: 'sessions',
    id,
    defaults,
    saved: text.saved,
    onSaved: (sessionId) =>
      id ? navigation.goBack() : navigation.replace('Attendance', { sessionId }),
  });
  useHeader({ title: id ? text.edit : text.add });
  return (
    <FormScreen form={form}>
      <DateField control={form.control} name="date" label={text.date} />
      <TextField control={form.control} name="topic" label={text.topic} optional />
      <LocationField form={form} label={text.location} />
    </FormScreen>
  );
}

export function SessionFormScreen() {
  const { id, trainingId } = useParams('SessionForm');
  const training = useRecord('trainings', trainingId);
  const { today } = useNow();
  if (id) return <SessionForm id={id} />;
  return (
    <Loaded query={training}>
      {({ start, end }) => {
        const nearestDay = today < start ? start : today > end ? end : today;
        return <SessionForm defaults={{ training_id: trainingId, date: nearestDay }} />;
      }}
    </Loaded>
  );
}
