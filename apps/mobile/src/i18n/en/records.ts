import type { Table } from '@ngo/domain';
import { donors } from './donors';
import { form } from './form';
import { households } from './households';
import { members } from './members';
import { requests } from './requests';
import { trainings } from './trainings';

/** Words for screens that show a record of any table. */
export const records = {
  yes: members.yes,
  no: members.no,
  empty: 'Empty',
  elsewhere: 'Not on this device',
  nouns: {
    organizations: 'organization',
    users: 'user',
    communities: 'community',
    community_assignments: 'assignment',
    service_types: 'service type',
    initiatives: 'initiative',
    households: 'household',
    members: 'member',
    groups: 'group',
    group_members: 'group member',
    service_requests: 'request',
    request_updates: 'request update',
    service_records: 'service record',
    trainings: 'training',
    sessions: 'session',
    attendance: 'attendance',
    donors: 'donor',
    contributions: 'contribution',
    interactions: 'interaction',
  } satisfies Record<Table, string>,
  /** Fields and choices that are not simply called by their own name. */
  words: {
    head_name: households.head,
    lat: form.location.latitude,
    lng: form.location.longitude,
    gps_accuracy_m: households.accuracyInMetres,
    age_approx: members.approximateAge,
    relation: members.relation,
    id_number: members.idNumber,
    disability: members.disability,
    is_beneficiary: members.beneficiary,
    presence: members.presence,
    presence_date: 'Status date',
    email: donors.email,
    lead_source: donors.source,
    follow_up: donors.followUp,
    in_kind: donors.contributions.inKind,
    from_status: 'Earlier status',
    to_status: requests.update.status,
    start: trainings.start,
    end: trainings.end,
    ...households.incomes,
    ...members.genders,
    ...members.presences,
  } as Record<string, string>,
};
