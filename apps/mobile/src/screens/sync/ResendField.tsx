import { ENTITIES, fieldGroups, type Table } from '@ngo/domain';
import { linkOptions, type Bearings, type Entry } from '@ngo/offline';
import {
  ChoiceField,
  DateField,
  PickerField,
  SwitchField,
  TextField,
  type AppForm,
} from '@/components/form';
import { t } from '@/i18n';
import { isDateField, wordFor } from './wording';

/** What a change is about, or answers to. With another value it would be another change. */
const FIXED = ['session_id', 'follows_id', 'from_status', 'to_status'];

const keypads: Record<string, 'phone' | 'email' | 'multiline' | 'signed'> = {
  phone: 'phone',
  email: 'email',
  lat: 'signed',
  lng: 'signed',
  note: 'multiline',
  notes: 'multiline',
  description: 'multiline',
};

/** All of a new record's fields; of an edit, those that it sets and the one that was refused. */
export function editableFields({ table, op, base, payload, rejection }: Entry, isAdmin: boolean) {
  if (op === 'delete') return [];
  const { fields, adminFields = [] } = ENTITIES[table];
  const touched = fieldGroups(table, [...Object.keys(payload), rejection?.field ?? '']).flat();
  return Object.keys(fields).filter(
    (name) =>
      (base === null || touched.includes(name)) &&
      (isAdmin || !adminFields.includes(name) || Boolean(payload[name])) &&
      !FIXED.includes(name) &&
      (name !== 'request_id' || (table === 'service_records' && Boolean(payload[name]))),
  );
}

interface Props<Output> {
  form: AppForm<Output>;
  table: Table;
  name: string;
  /** The record's links as the form now has them. */
  links: Bearings;
}

/** The control for any field, chosen by the field's description. */
export function ResendField<Output>({ form, table, name, links }: Props<Output>) {
  const field = ENTITIES[table].fields[name];
  if (!field) return null;
  const { kind, link, options, schema } = field;
  const props = { control: form.control, name, label: wordFor(name) };
  if (link?.table === 'service_requests') {
    const keep = { value: form.formState.defaultValues?.[name], label: t.sync.resend.keepLink };
    return <ChoiceField {...props} options={[keep, { value: null, label: t.form.none }]} />;
  }
  if (link) {
    // A member or a request belongs to the household that was chosen before.
    const unlink = () => {
      for (const other of ['member_id', 'request_id']) {
        if (form.getValues(other)) form.setValue(other, null);
      }
    };
    return (
      <PickerField
        {...props}
        table={link.table}
        query={linkOptions}
        args={[link.table, links]}
        optional={schema.safeParse(null).success}
        onPick={name === 'household_id' ? unlink : undefined}
      />
    );
  }
  if (options) {
    return (
      <ChoiceField
        {...props}
        options={options.map((value) => ({ value, label: wordFor(value) }))}
      />
    );
  }
  if (kind === 'boolean') return <SwitchField {...props} />;
  if (isDateField(name)) return <DateField {...props} />;
  return <TextField {...props} kind={keypads[name] ?? (kind === 'number' ? 'decimal' : 'text')} />;
}
