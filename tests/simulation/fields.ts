/** The fields of each table that users type in. */
export const TEXT_FIELDS = {
  households: ['head_name', 'address', 'notes'],
  members: ['name', 'relation'],
  groups: ['name', 'purpose'],
  service_requests: ['description'],
  service_records: ['notes'],
};

/** The link by which a row is moved, or put somewhere else when it is sent again. */
export const PARENTS = {
  households: ['community_id', 'communities'],
  members: ['household_id', 'households'],
};

/** Each list that members are ticked on, with the link to what it is a list of. */
export const CHECKLISTS = {
  attendance: ['session_id', 'sessions'],
  group_members: ['group_id', 'groups'],
};

const oneOf = (field, values) => values.map((value) => ({ [field]: value }));

/**
 * Each table's other fields, with the values to choose from. They are few, so that two users often
 * choose the same one. Fields that are named together change as one.
 */
export const CHOICES = {
  households: [
    oneOf('income_band', ['low', 'mid', 'high', 'unknown']),
    [
      { lat: 10, lng: 70, gps_accuracy_m: 5 },
      { lat: 10, lng: 71, gps_accuracy_m: null },
      { lat: 11, lng: 70, gps_accuracy_m: 5 },
      { lat: null, lng: null, gps_accuracy_m: null },
    ],
  ],
  members: [
    oneOf('gender', ['f', 'm', 'other']),
    oneOf('disability', [true, false]),
    [
      { birth_date: '1990-05-01', age_approx: null },
      { birth_date: null, age_approx: 30 },
      { birth_date: null, age_approx: 40 },
    ],
  ],
  service_requests: [oneOf('priority', ['normal', 'urgent'])],
  service_records: [oneOf('quantity', [1, 2.5, 3]), oneOf('date', ['2026-02-01', '2026-03-01'])],
};
