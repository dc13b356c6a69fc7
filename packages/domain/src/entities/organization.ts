import { isTimeZone } from '../calendar';
import { isCurrency } from '../input/currency';
import { entity, unset } from './entity';
import * as f from './fields';

export const ROLES = ['admin', 'field'] as const;
const USER_STATUSES = ['invited', 'active', 'deactivated'] as const;
export type Role = (typeof ROLES)[number];

const currency = f.code(isCurrency, 'Enter a currency code such as INR.');

export const organizations = entity({
  fields: {
    name: f.name(),
    country: f.name('Enter a country.'),
    currency: { ...currency, schema: currency.schema.transform((code) => code.toUpperCase()) },
    time_zone: f.withDefault(f.code(isTimeZone, 'Enter a time zone such as Asia/Kolkata.'), 'UTC'),
  },
  derived: {},
  audience: 'organization',
  writer: 'server',
});

export const users = entity({
  fields: {
    name: f.name(),
    email: f.email(),
    role: f.choice(ROLES),
    status: f.withDefault(f.choice(USER_STATUSES), 'invited'),
  },
  /** `auth_subject` is the `sub` of the user's tokens. */
  derived: { auth_subject: unset },
  audience: 'organization',
  writer: 'server',
  privateColumns: ['auth_subject', 'email', 'role', 'status'],
});

export const community_assignments = entity({
  fields: { user_id: f.link('users'), community_id: f.owner('communities') },
  derived: {},
  audience: 'admins',
  writer: 'server',
  pair: ['user_id', 'community_id'],
});
