import { useState } from 'react';
import { Loaded, optionsOf } from '@/components';
import {
  ChoiceField,
  DateField,
  FormScreen,
  SwitchField,
  TextField,
  type Typed,
} from '@/components/form';
import { formatDay } from '@/format';
import { useRecord, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';
import { LikelyMatches } from '../duplicates/LikelyMatches';

const text = t.members;

export function MemberFormScreen() {
  const { id, householdId, head } = useParams('MemberForm');
  const household = useRecord('households', householdId);
  useHeader({ title: id ? text.edit : text.add });
  if (id) return <MemberForm id={id} />;
  return (
    <Loaded query={household}>
      {({ id: household_id, head_name: name, phone }) =>
        head ? (
          <MemberForm defaults={{ household_id, name, phone, relation: text.headRelation }} />
        ) : (
          <MemberForm defaults={{ household_id }} repeats />
        )
      }
    </Loaded>
  );
}

function MemberForm({
  id,
  defaults,
  repeats = false,
}: {
  id?: string;
  defaults?: Typed;
  repeats?: boolean;
}) {
  const form = useRecordForm({ table: 'members', id, defaults, saved: text.saved });
  const { control, opened } = form;
  const [round, setRound] = useState(0);

  async function addAnother() {
    await form.saveAndAddAnother();
    // A new name field takes the focus, and so brings the emptied form back to its top.
    if (!form.getValues('name')) setRound(round + 1);
  }

  return (
    <FormScreen form={form} secondary={repeats && { label: text.another, onPress: addAnother }}>
      <TextField
        key={round}
        autoFocus={round > 0}
        control={control}
        name="name"
        kind="name"
        label={text.name}
      />
      {!id && <LikelyMatches table="members" of="name" control={control} />}
      <ChoiceField
        control={control}
        name="gender"
        label={text.gender}
        options={optionsOf(text.genders)}
      />
      <DateField control={control} name="birth_date" label={text.birthDate} optional />
      <TextField
        control={control}
        name="age_approx"
        kind="integer"
        label={text.approximateAge}
        hint={
          opened?.age_given_on ? text.givenOn(formatDay(opened.age_given_on)) : text.approximateHint
        }
        optional
      />
      <TextField control={control} name="relation" label={text.relation} optional />
      <TextField control={control} name="id_number" kind="code" label={text.idNumber} optional />
      <TextField control={control} name="phone" kind="phone" label={t.households.phone} optional />
      {!id && <LikelyMatches table="members" of="numbers" control={control} />}
      <SwitchField control={control} name="disability" label={text.disability} />
      <SwitchField control={control} name="is_beneficiary" label={text.beneficiary} />
    </FormScreen>
  );
}
