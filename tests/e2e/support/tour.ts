import { createRequire } from 'node:module';

// The app's files are CommonJS to Node.
const { routes } = createRequire(import.meta.url)('../../../apps/mobile/src/navigation/routes');

interface Stop {
  /** The route's params. A screen that lacks one it needs fails the tour. */
  params?: Record<string, string>;
  /** For a screen whose address cannot be known: the route, and the button there, that lead to it. */
  from?: [route: string, button: string];
  /** The controls that open a sheet or a dialog. */
  opens?: (string | RegExp)[];
}

const plans = (ids): Record<string, Stop> => ({
  Community: { params: { id: ids.community }, opens: ['Map and details'] },
  CommunityForm: { params: { id: ids.community } },
  Household: { params: { id: ids.household }, opens: ['Delete household'] },
  HouseholdForm: { params: { communityId: ids.community }, opens: [/^Community: /] },
  Member: { params: { id: ids.member }, opens: ['Move to another household'] },
  MemberForm: { params: { householdId: ids.household } },
  MemberPresence: { params: { id: ids.member } },
  FieldHistory: { params: { table: 'households', id: ids.household } },
  Group: { params: { id: ids.group }, opens: ['Delete group'] },
  GroupForm: { params: { id: ids.group }, opens: [/^Choose members/] },
  Duplicates: { opens: [/^Community: /] },
  Requests: { opens: ['Community'] },
  Request: { params: { id: ids.request } },
  RequestForm: { params: { householdId: ids.household } },
  RequestUpdateForm: { params: { requestId: ids.request } },
  ServiceRecordForm: { params: { householdId: ids.household } },
  Training: { params: { id: ids.training } },
  SessionForm: { params: { trainingId: ids.training } },
  Attendance: { params: { sessionId: ids.session }, opens: ['Add guest'] },
  Donor: { params: { id: ids.donor } },
  ContributionForm: { params: { donorId: ids.donor } },
  InteractionForm: { params: { donorId: ids.donor } },
  User: { params: { id: ids.user } },
  UserForm: { params: { id: ids.user } },
  UserCommunities: { params: { id: ids.user } },
  More: { opens: ['Sign out'] },
  Conflict: { from: ['SyncStatus', 'Choose what to keep'] },
  Resend: { from: ['SyncStatus', 'Edit and resend'] },
});

const TAB_ROOTS = ['Home', 'Communities', 'Requests', 'Donors', 'More'];

function addressOf(name, params = {}) {
  const { path } = routes[name];
  const query = new URLSearchParams(params);
  const filled = path.replace(/:(\w+)/g, (_, key) => {
    if (!params[key]) throw new Error(`Give the route ${name} its “${key}” in tour.ts.`);
    query.delete(key);
    return params[key];
  });
  return `${TAB_ROOTS.includes(name) ? '' : '/more'}/${filled}?${query}`;
}

/** Every registered route, so a new one joins the tour by itself. */
export const stopsOf = (ids) =>
  Object.keys(routes).map((name) => {
    const { params, from, opens = [] } = plans(ids)[name] ?? {};
    return { name, address: addressOf(from?.[0] ?? name, params), button: from?.[1], opens };
  });

export const SIGNED_OUT = ['sign-in', 'awaiting-activation', 'reset', 'activate', 'setup'];
