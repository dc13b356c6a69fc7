import type { HistoryReply, Mergeable, Value } from '@ngo/domain';
import { formatDay } from '@/format';
import { t } from '@/i18n';

type Changes = HistoryReply['entries'][number]['changes'];

const { households, members } = t;
const text = t.duplicates.history;

const LABELS: Record<Mergeable, Record<string, string>> = {
  households: {
    head_name: households.head,
    community_id: households.community,
    address: households.address,
    phone: households.phone,
    lat: t.form.location.latitude,
    lng: t.form.location.longitude,
    gps_accuracy_m: households.accuracyInMetres,
    income_band: households.income,
    notes: households.notes,
  },
  members: {
    name: members.name,
    household_id: households.title,
    gender: members.gender,
    birth_date: members.birthDate,
    age_approx: members.approximateAge,
    relation: members.relation,
    id_number: members.idNumber,
    phone: households.phone,
    disability: members.disabilityMark,
    is_beneficiary: members.beneficiary,
    presence: members.presence,
    presence_date: members.presenceDate,
  },
};

const CHOICES: Record<string, Record<string, string>> = {
  income_band: households.incomes,
  gender: members.genders,
  presence: members.presences,
};

function describeValue(field: string, value: Value, names: Record<string, string>) {
  if (value === null || value === '') return text.empty;
  if (typeof value === 'boolean') return value ? members.yes : members.no;
  if (field === 'id_number') return text.masked;
  if (field.endsWith('_id')) return names[value] ?? text.elsewhere;
  if (field.endsWith('_date')) return formatDay(String(value));
  return CHOICES[field]?.[value] ?? String(value);
}

/** A label and "old → new" for each field. A registration has only new values. */
export function describeChanges(
  table: Mergeable,
  changes: Changes,
  names: Record<string, string>,
  isFirst: boolean,
) {
  return Object.entries(LABELS[table]).flatMap(([field, label]): [string, string][] => {
    const change = changes[field];
    if (!change) return [];
    // The server blanks both sides of a move for a field worker.
    if (change[1] === change[0]) return isFirst ? [] : [[label, text.changed]];
    const values = change.map((value) => describeValue(field, value, names));
    return [[label, values.slice(isFirst ? 1 : 0).join(' → ')]];
  });
}
