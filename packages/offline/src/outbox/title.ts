import { ENTITIES, LINKS, type RecordSource, type Table, type Values } from '@ngo/domain';

const REQUIRED_NAMES = ['name', 'head_name', 'title'];
const NAME_FIELDS = [...REQUIRED_NAMES, 'guest_name', 'topic'];
const NAMING_LINKS = [
  'member_id',
  'household_id',
  'request_id',
  'donor_id',
  'training_id',
  'session_id',
];

export const hasOwnName = (table: Table) =>
  REQUIRED_NAMES.some((field) => field in ENTITIES[table].fields);

/** What people call a record: its own name, or that of whom it concerns. */
export async function titleOf(source: RecordSource, table: Table, row: Values): Promise<string> {
  const own = NAME_FIELDS.map((field) => row[field]).find(Boolean);
  if (own) return String(own);

  const titleAt = async (field: string | undefined) => {
    const target = LINKS[table].find((link) => link.field === field)?.table;
    const linked = field && target && row[field] && (await source.get(target, String(row[field])));
    return target && linked ? titleOf(source, target, linked) : '';
  };
  const parts = [
    await titleAt('service_type_id'),
    await titleAt(NAMING_LINKS.find((field) => row[field])),
  ];
  return parts.filter(Boolean).join(' – ');
}
