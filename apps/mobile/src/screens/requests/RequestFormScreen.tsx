import {
  activeServiceOptions,
  assigneeOptions,
  firstRequests,
  readServiceOrigin,
  type RequestFilter,
} from '@ngo/offline';
import { useWatch } from 'react-hook-form';
import { Loaded, Notice, optionsOf } from '@/components';
import {
  ChoiceField,
  DateField,
  FormScreen,
  PickerField,
  TextField,
  type Typed,
} from '@/components/form';
import { DeleteButton } from '@/components/form/DeleteButton';
import { useLocalQuery, useRecordForm, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation, useHeader, useParams } from '@/navigation';
import { ServiceFields } from './ServiceFields';

const text = t.requests;

function NoTypesNotice() {
  const { isAdmin } = useSession();
  const types = useLocalQuery(activeServiceOptions, { offset: 0, limit: 1 }, '').data;
  if (types?.length !== 0) return null;
  const message = isAdmin ? text.noTypesAdmin : text.noTypesField;
  return <Notice tone="warning" title={text.noTypes} message={message} />;
}

function DuplicateNotice({ ownId, filter }: { ownId?: string; filter: RequestFilter }) {
  const { push } = useAppNavigation();
  const other = useLocalQuery(firstRequests, 2, filter).data?.find(({ id }) => id !== ownId);
  if (!other) return null;
  const action = { label: text.openDuplicate, onPress: () => push('Request', { id: other.id }) };
  return <Notice tone="warning" message={text.duplicate} action={action} />;
}

function RequestForm({ id, defaults }: { id?: string; defaults: Typed }) {
  const { isAdmin } = useSession();
  const navigation = useAppNavigation();
  const form = useRecordForm({
    table: 'service_requests',
    id,
    defaults,
    saved: text.saved,
    opens: 'Request',
  });
  const { control } = form;
  const [householdId, memberId, serviceTypeId] = useWatch({
    control,
    name: ['household_id', 'member_id', 'service_type_id'],
  });
  return (
    <FormScreen form={form}>
      {!id && <NoTypesNotice />}
      <ServiceFields form={form} householdFixed={Boolean(id)} dependent="assignee_id" />
      {householdId && serviceTypeId && !form.formState.isSubmitting && (
        <DuplicateNotice
          ownId={id}
          filter={{ status: 'active', householdId, memberId, familyOnly: !memberId, serviceTypeId }}
        />
      )}
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label={text.description}
        optional
      />
      <ChoiceField
        control={control}
        name="priority"
        label={text.priority}
        options={optionsOf(text.priorities)}
      />
      <DateField control={control} name="due_date" label={text.dueDate} optional />
      {isAdmin && householdId && (
        <PickerField
          control={control}
          name="assignee_id"
          label={text.assignee}
          table="users"
          query={assigneeOptions}
          args={[householdId]}
          optional
          noneLabel={text.unassigned}
        />
      )}
      <DeleteButton
        table="service_requests"
        form={form}
        words={text}
        onDeleted={() => navigation.pop(2)}
      />
    </FormScreen>
  );
}

export function RequestFormScreen() {
  const { id, copyOf, householdId, memberId } = useParams('RequestForm');
  const origin = useLocalQuery(readServiceOrigin, { householdId, memberId, requestId: copyOf });
  useHeader({ title: id ? text.edit : text.add });
  return (
    <Loaded query={origin}>
      {({ beneficiary, request, stillOffered }) => (
        <RequestForm
          id={id}
          defaults={{
            ...beneficiary,
            ...(!stillOffered && { service_type_id: null }),
            description: request?.description,
            priority: request?.priority,
          }}
        />
      )}
    </Loaded>
  );
}
