import { DateField, FormScreen, LocationField, TextField } from '@/components/form';
import { useNow, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';

const text = t.trainings.sessions;

export function SessionFormScreen() {
  const { id, trainingId } = useParams('SessionForm');
  const navigation = useAppNavigation();
  const form = useRecordForm({
    table: 'sessions',
    id,
    defaults: { training_id: trainingId, date: useNow().today },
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
