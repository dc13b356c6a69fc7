import { communityOptions } from '@ngo/offline';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Text, TopTabs } from '@/components';
import { DateField, FormScreen, PickerField, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks';
import { routes } from '@/navigation/routes';
import {
  choose,
  fill,
  newOrganization,
  renderApp,
  screen,
  see,
  seeNo,
  tab,
  tap,
  waitFor,
} from './support';

function SampleForm() {
  const form = useRecordForm({
    table: 'trainings',
    defaults: { end: '2030-01-01' },
    saved: 'Saved',
  });
  const { control } = form;
  return (
    <FormScreen form={form} secondary={{ label: 'Add another', onPress: form.saveAndAddAnother }}>
      <TextField control={control} name="title" label="Title" />
      <PickerField
        control={control}
        name="community_id"
        label="Community"
        table="communities"
        query={communityOptions}
        args={[]}
      />
      <DateField control={control} name="start" label="Start" />
    </FormScreen>
  );
}

function SampleTabs() {
  const tabs = ['First', 'Second'].map((title) => ({
    key: title,
    title,
    content: <Text>{title} content</Text>,
  }));
  return <TopTabs tabs={tabs} />;
}

async function show(Sample) {
  jest.spyOn(routes.Profile, 'screen').mockReturnValue(Sample);
  const admin = await newOrganization();
  const ids = await admin.createMany('communities', [
    { name: 'North Ward' },
    { name: 'South Colony' },
  ]);
  await renderApp(admin, 'Profile');
  return { admin, south: ids[1] };
}

test('a picked record and a typed date are saved, and the form is ready for another', async () => {
  const { admin, south } = await show(SampleForm);
  await fill({ Title: 'Hygiene', Start: '25 march 2027' });
  await tap('Add another');
  await see('Choose a community.');
  await tap('Community: Choose…');
  await fill({ Search: 'south' });
  await seeNo('North Ward');
  await choose('South Colony');
  await screen.findByLabelText('Community: South Colony');
  await tap('Add another');

  await screen.findByLabelText('Community: Choose…');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  const saved = { title: 'Hygiene', community_id: south, start: '2027-03-25' };
  await waitFor(async () => expect(await admin.rows('trainings')).toMatchObject([saved]));
  await tap('Back');
  await see('Hello, Meera Nair');
});

test('an ambiguous date gets its message when typing pauses', async () => {
  await show(SampleForm);
  await fill({ Start: '3/4/2027' });
  await see(/can be read two ways/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the calendar opens on the typed day, and gives the local day picked', async () => {
  await show(SampleForm);
  await fill({ Start: '25 Mar 2027' });
  await tap('Open calendar');
  const onIos = Platform.OS === 'ios';
  const [calendar] = (onIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall;
  expect(calendar.value).toEqual(new Date(2027, 2, 25));
  act(() => calendar.onValueChange({}, new Date(2027, 3, 1, 23, 59)));
  if (onIos) await tap('Done');
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('2027-04-01');
});

test('a top tab is mounted when it is first opened', async () => {
  await show(SampleTabs);
  await see('First content');
  await seeNo('Second content');
  await tab('Second');
  await see('Second content');
  expect(screen.getByRole('tab', { name: 'Second' })).toBeSelected();
});
