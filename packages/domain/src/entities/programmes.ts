import { communityOwner } from './communities';
import { entity } from './entity';
import * as f from './fields';
import { checkPoint, point } from './location';

const INITIATIVE_STATUSES = ['planned', 'active', 'closed'] as const;

export const initiatives = entity({
  fields: {
    name: f.name(),
    goal: f.note(),
    target: f.withDefault(f.wholeNumber(0, 1_000_000_000), 0),
    status: f.withDefault(f.choice(INITIATIVE_STATUSES), 'planned'),
  },
  derived: {},
  audience: 'organization',
  writer: 'admin',
});

export const trainings = entity({
  fields: {
    title: f.name('Enter a title.'),
    initiative_id: f.optional(f.link('initiatives')),
    community_id: communityOwner(),
    start: f.date(),
    end: f.date(),
    facilitator: f.line(),
  },
  derived: {},
  audience: 'community',
  writer: 'field',
  parent: 'community_id',
  together: [['start', 'end']],
  check: ({ start, end }) => ({
    end: !!start && !!end && end < start && 'The end date must be on or after the start date.',
  }),
});

export const sessions = entity({
  fields: { training_id: f.owner('trainings'), date: f.date(), topic: f.line(), ...point },
  derived: { community_id: '' },
  audience: 'community',
  writer: 'field',
  parent: 'training_id',
  together: [['lat', 'lng']],
  check: checkPoint,
});

export const attendance = entity({
  fields: {
    session_id: f.owner('sessions'),
    member_id: f.optional(f.owner('members')),
    guest_name: f.optional(f.name()),
  },
  derived: { community_id: '' },
  audience: 'community',
  writer: 'field',
  parent: 'session_id',
  pair: ['session_id', 'member_id'],
  check: ({ member_id, guest_name }) => ({
    guest_name: !member_id === !guest_name && 'Give either a member or a guest’s name.',
  }),
});
