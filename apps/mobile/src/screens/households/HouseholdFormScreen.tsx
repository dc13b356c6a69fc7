import { optionsOf } from '@/components';
import { ChoiceField, FormScreen, LocationField, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';
import { CommunityField } from '../communities/CommunityField';
import { LikelyMatches } from '../duplicates/LikelyMatches';

const text = t.households;

export function HouseholdFormScreen() {
  const { id, communityId } = useParams('HouseholdForm');
  const form = useRecordForm({
    table: 'households',
    id,
    defaults: { community_id: communityId },
    saved: text.saved,
    opens: 'Household',
  });
  const { control } = form;
  useHeader({ title: id ? text.edit : text.add });
  return (
    <FormScreen form={form}>
      {!id && <CommunityField control={control} />}
      <TextField control={control} name="head_name" kind="name" label={text.head} />
      {!id && <LikelyMatches table="households" of="name" control={control} />}
      <TextField control={control} name="address" label={text.address} optional />
      <TextField control={control} name="phone" kind="phone" label={text.phone} optional />
      {!id && <LikelyMatches table="households" of="numbers" control={control} />}
      <LocationField form={form} label={text.location} />
      <ChoiceField
        control={control}
        name="income_band"
        label={text.income}
        options={optionsOf(text.incomes)}
      />
      <TextField control={control} name="notes" kind="multiline" label={text.notes} optional />
    </FormScreen>
  );
}
