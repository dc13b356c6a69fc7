import { communityOwner } from './communities';
import { entity, unset } from './entity';
import * as f from './fields';
import { checkPoint, point } from './location';

const INCOME_BANDS = ['low', 'mid', 'high', 'unknown'] as const;
const GENDERS = ['f', 'm', 'other', 'undisclosed'] as const;
const PRESENCES = ['present', 'left', 'deceased'] as const;

export const householdOwner = () => f.owner('households', 'Choose a household.');

export const households = entity({
  fields: {
    community_id: communityOwner(),
    head_name: f.name(),
    address: f.line(),
    ...point,
    gps_accuracy_m: f.optional(f.measure(0, 10_000_000)),
    phone: f.optional(f.phone()),
    income_band: f.withDefault(f.choice(INCOME_BANDS), 'unknown'),
    notes: f.note(),
  },
  derived: { merged_into: unset, trail: unset },
  audience: 'community',
  writer: 'field',
  parent: 'community_id',
  together: [['lat', 'lng', 'gps_accuracy_m']],
  trailed: ['community_id'],
  check: checkPoint,
});

export const members = entity({
  fields: {
    household_id: householdOwner(),
    name: f.name(),
    gender: f.withDefault(f.choice(GENDERS), 'undisclosed'),
    birth_date: f.optional(f.date()),
    age_approx: f.optional(f.wholeNumber(0, 120)),
    relation: f.line(),
    id_number: f.optional(f.identifier()),
    disability: f.flag(false),
    phone: f.optional(f.phone()),
    is_beneficiary: f.flag(false),
    presence: f.withDefault(f.choice(PRESENCES), 'present'),
    presence_date: f.optional(f.date()),
  },
  derived: { community_id: '', age_given_on: unset, merged_into: unset, trail: unset },
  audience: 'community',
  writer: 'field',
  parent: 'household_id',
  together: [
    ['birth_date', 'age_approx'],
    ['presence', 'presence_date'],
  ],
  trailed: ['household_id', 'presence'],
  check: ({ birth_date, presence, presence_date }, today) => ({
    birth_date: !!birth_date && birth_date > today && 'A birth date cannot be in the future.',
    presence_date: presence_date
      ? presence_date > today && 'This date cannot be in the future.'
      : presence !== 'present' && 'Enter the date.',
  }),
});
