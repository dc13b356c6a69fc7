import { DAY, HOUR, MINUTE } from '@ngo/domain';
import { checkWrites } from './checks';
import { Repairer } from './userRepairs';

const FATES = [
  [14, 'deliver'],
  [2, 'duplicate'],
  [2, 'drop'],
  [1, 'timeout'],
  [1, 'portal'],
  [1, 'kill server'],
];

const byUser = (action) => (world, phone) =>
  phone.workspace && new Repairer(world, phone)[action]();

const toWorker = (act) => (world, phone) =>
  phone !== world.phones[0] && act(world, `/users/${phone.user.id}`);

async function moveMessages({ network, random }) {
  const fates = [];
  for (let hops = 0; hops < 4 && network.inFlight.length > 0; hops++) {
    const [message, fate] = [random.pick(network.inFlight), random.weighted(FATES)];
    const what = `${new URL(message.request.url).pathname}${message.reply ? ' reply' : ''}`;
    fates.push(`${fate} ${message.phone.user.name}'s ${what}`);
    await network.move(message, fate);
  }
  return fates.join(', ');
}

async function deliverStray({ network }) {
  const stray = network.strays.shift();
  if (stray) await network.move(stray);
  return stray?.request.url;
}

async function syncWell({ network }, phone) {
  phone.online = true;
  await phone.connect();
  await network.drain(phone);
  return true;
}

async function restoreServer(world) {
  const { office, record, backups, random } = world;
  const index = random.below(backups.length);
  const history = await office.rows('history');
  checkWrites(world, history);
  record.restored(history);
  await office.restore(backups[index]);
  return `to backup ${index}`;
}

function signOut(_, phone) {
  if (phone.workspace) phone.inBackground(phone.app.client.signOut());
  return !!phone.workspace;
}

const assign = toWorker(async ({ office, random }, user) => {
  const community_ids = office.communities.filter(() => random.chance(65));
  await office.asAdmin('PUT', `${user}/communities`, { community_ids });
  return `[${community_ids}]`;
});

const changeRole = toWorker(async ({ office, random }, user) => {
  const role = random.pick(['admin', 'field']);
  await office.asAdmin('PATCH', user, { role });
  return role;
});

const changeStatus = toWorker(async ({ office, random }, user) => {
  const action = random.pick(['deactivate', 'reactivate']);
  await office.asAdmin('POST', `${user}/${action}`);
  return action;
});

const byId = (a, b) => a.id.localeCompare(b.id);

async function merge({ office, random, record }) {
  const table = random.pick(['households', 'members']);
  const live = (await office.rows(table)).filter((row) => !row.deleted).sort(byId);
  const [duplicate, survivor] = [random.pick(live), random.pick(live)];
  if (duplicate === survivor) return;
  await office.asAdmin('POST', `/records/${table}/${duplicate.id}/merge`, { into: survivor.id });
  record.merges.push([duplicate.id, survivor.id]);
  return `${table} ${duplicate.id} into ${survivor.id}`;
}

async function undelete({ office, random }) {
  const table = random.pick(['households', 'members', 'groups']);
  const deleted = (await office.rows(table)).filter((row) => row.deleted);
  const row = random.pick(deleted.filter((row) => !row.merged_into).sort(byId));
  const isOrphan = (await office.rows('households')).some(
    (h) => h.id === row?.household_id && h.deleted,
  );
  if (!row || isOrphan) return;
  await office.asAdmin('POST', `/records/${table}/${row.id}/restore`);
  return `${table} ${row.id}`;
}

const CLOCK_ERRORS = [0, -3 * HOUR, 200 * DAY, 3_000 * DAY, -3_000 * DAY];

/** All that can happen, with its weight. An event gives something falsy when it did not apply. */
export const EVENTS = Object.entries({
  create: [8, byUser('create')],
  'open form': [3, byUser('openForm')],
  edit: [18, byUser('edit')],
  move: [4, byUser('move')],
  delete: [3, byUser('remove')],
  status: [6, byUser('moveStatus')],
  tick: [6, byUser('tick')],
  repair: [12, byUser('repair')],
  'start sync': [12, (_, phone) => phone.connect().then(() => true)],
  'sync well': [8, syncWell],
  network: [20, moveMessages],
  'late copy': [2, deliverStray],
  signal: [1, (_, phone) => ((phone.online = !phone.online) ? 'on' : 'off')],
  'doom app': [3, ({ random }, phone) => String((phone.statementsLeft = random.below(60)))],
  'sign out': [1, signOut],
  'set clock': [1, ({ random }, phone) => String((phone.clockError = random.pick(CLOCK_ERRORS)))],
  wait: [3, ({ office, random }) => (office.now += random.pick([MINUTE, HOUR, DAY]))],
  assign: [3, assign],
  role: [1, changeRole],
  account: [1, changeStatus],
  merge: [3, merge],
  undelete: [2, undelete],
  'back up': [1, async ({ office, backups }) => backups.push(await office.backUp())],
  restore: [1, restoreServer],
}).map(([name, [weight, happen]]) => [weight, { name, happen }]);
