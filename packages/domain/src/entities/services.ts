import { REQUEST_STATUSES, nextStatuses, type RequestStatus } from '../rules/requestStatus';
import { entity, unset } from './entity';
import { householdOwner } from './families';
import * as f from './fields';

const PRIORITIES = ['low', 'normal', 'urgent'] as const;

/** `merged`: it met another device's move and prevailed. `not_applied`: the other move did. */
type UpdateOutcome = 'applied' | 'merged' | 'not_applied';

const service = {
  household_id: householdOwner(),
  member_id: f.optional(f.owner('members')),
  service_type_id: f.link('service_types', 'Choose a service type.'),
};

export const service_types = entity({
  fields: { name: f.name(), unit: f.line(), active: f.flag(true) },
  derived: {},
  audience: 'organization',
  writer: 'admin',
});

export const service_requests = entity({
  fields: {
    ...service,
    description: f.note(),
    priority: f.withDefault(f.choice(PRIORITIES), 'normal'),
    assignee_id: f.optional(f.link('users')),
    due_date: f.optional(f.date()),
  },
  derived: {
    community_id: '',
    status: 'open' as RequestStatus,
    resolved_at: unset,
    closed_at: unset,
    trail: unset,
  },
  audience: 'community',
  writer: 'field',
  parent: 'household_id',
  adminFields: ['assignee_id'],
  together: [['household_id', 'member_id']],
  trailed: ['assignee_id', 'priority', 'due_date'],
});

export const request_updates = entity({
  fields: {
    request_id: f.link('service_requests'),
    note: f.note(),
    from_status: f.choice(REQUEST_STATUSES),
    to_status: f.choice(REQUEST_STATUSES),
    /** The latest move that the author had seen. */
    follows_id: f.optional(f.id()),
  },
  derived: { community_id: '', outcome: 'applied' as UpdateOutcome, request_version: 0 },
  audience: 'community',
  writer: 'field',
  parent: 'request_id',
  check: ({ note, from_status: from, to_status: to }) => ({
    note: from === to && note === '' && 'Write a note, or choose a new status.',
    to_status:
      !!from &&
      !!to &&
      from !== to &&
      !nextStatuses(from).includes(to) &&
      `A request cannot move from ${from} to ${to}.`.replaceAll('_', ' '),
  }),
});

export const service_records = entity({
  fields: {
    ...service,
    request_id: f.optional(f.link('service_requests')),
    initiative_id: f.optional(f.link('initiatives')),
    date: f.date(),
    quantity: f.amount(),
    notes: f.note(),
  },
  derived: { community_id: '', trail: unset },
  audience: 'community',
  writer: 'field',
  parent: 'household_id',
  together: [['household_id', 'member_id']],
  trailed: ['service_type_id', 'date', 'quantity', 'deleted'],
});
