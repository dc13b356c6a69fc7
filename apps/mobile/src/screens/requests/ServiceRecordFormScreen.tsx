import { linkableRequestOptions, readServiceOrigin } from '@ngo/offline';
import { useWatch } from 'react-hook-form';
import { Loaded } from '@/components';
import { DateField, FormScreen, PickerField, TextField, type Typed } from '@/components/form';
import { DeleteButton } from '@/components/form/DeleteButton';
import { useLocalQuery, useNow, useRecord, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';
import { InitiativeField } from '../initiatives/InitiativeField';
import { ServiceFields } from './ServiceFields';
import { useResolveOffer } from './useResolveOffer';

const text = t.requests.record;

function ServiceRecordForm({ id, defaults }: { id?: string; defaults: Typed }) {
  const navigation = useAppNavigation();
  const offerToResolve = useResolveOffer();
  const form = useRecordForm({
    table: 'service_records',
    id,
    defaults,
    saved: text.saved,
    onSaved,
  });
  const { control, opened, setValue } = form;
  const [householdId, typeId, requestId] = useWatch({
    control,
    name: ['household_id', 'service_type_id', 'request_id'],
  });
  const unit = useRecord('service_types', typeId).data?.unit;
  // Once saved, a delivery stays on its request's timeline.
  const linkFixed = Boolean(defaults.request_id ?? opened?.request_id);

  async function onSaved(): Promise<void> {
    if (!id && requestId) await offerToResolve(requestId);
    navigation.goBack();
  }

  return (
    <FormScreen form={form}>
      <ServiceFields form={form} householdFixed={Boolean(id) || linkFixed} dependent="request_id" />
      <DateField control={control} name="date" label={text.date} />
      <TextField
        control={control}
        name="quantity"
        kind="decimal"
        label={unit ? text.quantityIn(unit) : text.quantity}
      />
      <TextField control={control} name="notes" kind="multiline" label={text.notes} optional />
      {householdId && !linkFixed && (
        <PickerField
          control={control}
          name="request_id"
          label={text.request}
          table="service_requests"
          query={linkableRequestOptions}
          args={[householdId]}
          optional
          chosenLabel={text.linked}
          onPick={(option) => {
            if (!option || typeId) return;
            setValue('service_type_id', option.request.service_type_id, { shouldValidate: true });
          }}
        />
      )}
      <InitiativeField control={control} />
      <DeleteButton table="service_records" form={form} words={text} />
    </FormScreen>
  );
}

export function ServiceRecordFormScreen() {
  const { id, ...from } = useParams('ServiceRecordForm');
  const origin = useLocalQuery(readServiceOrigin, from);
  const { today } = useNow();
  useHeader({ title: id ? text.edit : text.add });
  return (
    <Loaded query={origin}>
      {({ beneficiary, request }) => (
        <ServiceRecordForm
          id={id}
          defaults={{ ...beneficiary, request_id: request?.id, date: today }}
        />
      )}
    </Loaded>
  );
}
