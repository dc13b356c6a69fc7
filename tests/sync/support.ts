import { Client, findRow, listQueuedChanges, selectRows } from '@ngo/offline';
import { onTestFinished } from 'vitest';
import { startServer, testDatabase } from '../../apps/server/test/support/server';
import { SETUP_CODE } from '../../apps/server/test/support/client';
import { DeviceStorage, devicePorts } from '../support/devicePorts';
import { injectHttp } from '../support/injectHttp';

const SERVER = 'https://ngo.example.org';
// The accounts in tests/stored have this password too.
const PASSWORD = 'a long password';

/** A phone with the real engine. `network` stands between it and the server. */
export class Phone extends DeviceStorage {
  online = true;
  skew = 0;
  timers = new Set<{ ms: number; callback: () => void }>();
  network = (request, send) => send(request);
  client;

  constructor(private world) {
    super();
  }

  async launch() {
    const { world } = this;
    const send = injectHttp(() => world.server.app);
    const ports = {
      http: (request) => this.network(request, send),
      clock: {
        now: () => world.now + this.skew,
        after: (ms, callback) => {
          const timer = { ms, callback };
          this.timers.add(timer);
          return () => void this.timers.delete(timer);
        },
      },
      connectivity: { isOnline: () => this.online, onChange: () => () => {} },
    };
    this.client = new Client(devicePorts(ports, this));
    await this.client.start();
    return this;
  }

  async signIn(email) {
    await this.client.signIn(SERVER, { email, password: PASSWORD });
    return this;
  }

  get workspace() {
    return this.client.state.get().workspace;
  }

  get status() {
    return this.workspace.status.get();
  }

  sync = (options?) => this.workspace.syncNow(options);
  call = (method, path, body?) => this.workspace.api.call(method, path, { body });
  create = (table, values) => this.workspace.change((editor) => editor.save(table, values));
  find = (table, id) => this.workspace.store.read((sql) => findRow(sql, table, id));
  rows = (table) => this.workspace.store.read((sql) => selectRows(sql, table));
  queue = (limit = 100) =>
    this.workspace.store.read((sql) => listQueuedChanges(sql, { offset: 0, limit }));
  repair = (work) => this.workspace.repair(work);
  move = (id, update) => this.workspace.change((editor) => editor.addUpdate(id, update));

  async edit(table, id, values) {
    const opened = await this.find(table, id);
    await this.workspace.change((editor) => editor.save(table, values, opened));
  }

  async remove(table, id) {
    const opened = await this.find(table, id);
    await this.workspace.change((editor) => editor.remove(table, opened));
  }
}

export class World {
  now = Date.parse('2026-03-10T08:00:00Z');
  database;
  server;

  async serve(database) {
    this.database = database;
    this.server = await startServer({ database: database.location, now: () => this.now });
  }

  /** Gives a function that takes the server back to this moment. */
  async backUp() {
    await this.server.close();
    const copy = await testDatabase(this.database.copy);
    await this.serve(this.database);
    return async () => {
      await this.server.close();
      await this.serve(copy);
    };
  }

  async phone(email) {
    const phone = await (await new Phone(this).launch()).signIn(email);
    onTestFinished(() => phone.workspace?.stop());
    return phone;
  }
}

export async function syncAll(...phones) {
  for (const phone of phones) await phone.sync();
}

/** An administrator and a worker of the north community, both synced, and one household. */
export async function startWorld() {
  const world = new World();
  await world.serve(await testDatabase());
  const api = (await new Phone(world).launch()).client.apiAt(SERVER);
  const organization = { name: 'Test Trust', country: 'India', currency: 'INR' };
  const first = { name: 'Admin', email: 'admin@example.org', password: PASSWORD };
  await api.call('POST', '/auth/setup', { body: { code: SETUP_CODE, organization, admin: first } });

  const admin = await world.phone(first.email);
  const north = await admin.create('communities', { name: 'North Ward' });
  const south = await admin.create('communities', { name: 'South Ward' });
  const home = await admin.create('households', { community_id: north, head_name: 'Asha Devi' });
  await admin.sync();

  const email = 'worker@example.org';
  const { id, code } = await admin.call('POST', '/users', { name: 'Ravi', email, role: 'field' });
  await api.call('POST', '/auth/activate', { body: { email, code, password: PASSWORD } });
  const assign = (...ids) => admin.call('PUT', `/users/${id}/communities`, { community_ids: ids });
  await assign(north);
  const worker = await world.phone(email);
  await syncAll(worker, admin);
  return { world, admin, worker, workerId: id, assign, north, south, home };
}
