import { activeServiceOptions, beneficiaryOptions, householdMemberOptions } from '@ngo/offline';
import { useWatch } from 'react-hook-form';
import { DetailLine, EmptyState } from '@/components';
import { PickerField, type AppForm } from '@/components/form';
import { useRecord, useSession } from '@/hooks';
import { t } from '@/i18n';

const text = t.requests;

interface Props<Output> {
  form: Pick<AppForm<Output>, 'control' | 'setValue'>;
  householdFixed: boolean;
  /** A further field that only makes sense for one household. */
  dependent: string;
}

/** Who gets which service: the start of both a request and a service record. */
export function ServiceFields<Output>({ form, householdFixed, dependent }: Props<Output>) {
  const { control, setValue } = form;
  const { isAdmin } = useSession();
  const householdId: string | null = useWatch({ control, name: 'household_id' });
  const household = useRecord('households', householdId).data;
  return (
    <>
      {householdFixed ? (
        <DetailLine label={text.household} value={household?.head_name} />
      ) : (
        <PickerField
          control={control}
          name="household_id"
          label={text.household}
          hint={text.householdHint}
          table="households"
          query={beneficiaryOptions}
          args={[]}
          onPick={(option) => {
            if (option?.id === householdId) return;
            setValue('member_id', null);
            setValue(dependent, null);
          }}
        />
      )}
      {householdId && (
        <PickerField
          control={control}
          name="member_id"
          label={text.member}
          table="members"
          query={householdMemberOptions}
          args={[householdId]}
          optional
          noneLabel={text.wholeHousehold}
        />
      )}
      <PickerField
        control={control}
        name="service_type_id"
        label={text.serviceType}
        table="service_types"
        query={activeServiceOptions}
        args={[]}
        empty={
          <EmptyState
            icon="playlist-remove"
            title={text.noTypes}
            message={isAdmin ? text.noTypesAdmin : text.noTypesField}
          />
        }
      />
    </>
  );
}
