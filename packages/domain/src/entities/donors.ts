import { entity } from './entity';
import * as f from './fields';

const DONOR_KINDS = ['individual', 'organization'] as const;
const DONOR_STAGES = ['lead', 'active', 'lapsed'] as const;
const CHANNELS = ['call', 'visit', 'message', 'event'] as const;

const adminsOnly = { derived: {}, audience: 'admins', writer: 'admin' } as const;

export const donors = entity({
  ...adminsOnly,
  fields: {
    name: f.name(),
    kind: f.withDefault(f.choice(DONOR_KINDS), 'individual'),
    phone: f.optional(f.phone()),
    email: f.optional(f.email()),
    stage: f.withDefault(f.choice(DONOR_STAGES), 'lead'),
    lead_source: f.optional(f.line()),
  },
});

export const contributions = entity({
  ...adminsOnly,
  fields: {
    donor_id: f.owner('donors'),
    date: f.date(),
    amount: f.optional(f.amount()),
    in_kind: f.optional(f.line()),
    initiative_id: f.optional(f.link('initiatives')),
  },
  check: ({ amount, in_kind }) => ({
    amount: amount === null && in_kind === null && 'Enter an amount, or describe the in-kind gift.',
  }),
});

export const interactions = entity({
  ...adminsOnly,
  fields: {
    donor_id: f.owner('donors'),
    date: f.date(),
    channel: f.withDefault(f.choice(CHANNELS), 'call'),
    note: f.note(),
    follow_up: f.optional(f.date()),
  },
  together: [['date', 'follow_up']],
  check: ({ date, follow_up }) => ({
    follow_up:
      !!date && !!follow_up && follow_up < date && 'A follow-up cannot be before its interaction.',
  }),
});
