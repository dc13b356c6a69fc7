import { communityOptions } from '@ngo/offline';
import { PickerField, type FieldProps } from '@/components/form';
import { t } from '@/i18n';

export function CommunityField<Output>({ control }: Pick<FieldProps<Output>, 'control'>) {
  return (
    <PickerField
      control={control}
      name="community_id"
      label={t.communities.one}
      table="communities"
      query={communityOptions}
      args={[]}
    />
  );
}
