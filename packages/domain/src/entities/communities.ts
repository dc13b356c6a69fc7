import { entity } from './entity';
import * as f from './fields';
import { checkPoint, point } from './location';

const COMMUNITY_TYPES = ['village', 'colony', 'ward'] as const;

export const communityOwner = () => f.owner('communities', 'Choose a community.');

export const communities = entity({
  fields: {
    name: f.name(),
    type: f.withDefault(f.choice(COMMUNITY_TYPES), 'village'),
    district: f.line(),
    ...point,
    notes: f.note(),
  },
  derived: {},
  audience: 'community',
  writer: 'admin',
  together: [['lat', 'lng']],
  check: checkPoint,
});

export const groups = entity({
  fields: { community_id: communityOwner(), name: f.name(), purpose: f.note() },
  derived: {},
  audience: 'community',
  writer: 'field',
  parent: 'community_id',
});

export const group_members = entity({
  fields: { group_id: f.owner('groups'), member_id: f.owner('members') },
  derived: { community_id: '' },
  audience: 'community',
  writer: 'field',
  parent: 'group_id',
  pair: ['group_id', 'member_id'],
});
