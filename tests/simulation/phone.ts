import { fromStored } from '@ngo/domain';
import { Client } from '@ngo/offline';
import { PASSWORD } from '../support/api';
import { DeviceStorage, devicePorts } from '../support/devicePorts';
import { ADDRESS } from './office';

/** One user's phone. Its database and keychain outlive the app, which may die at any statement. */
export class Phone {
  online = true;
  clockError = 0;
  statementsLeft = Infinity;
  /** Forms that are open: each saves what it opened with, however old that has become. */
  forms = [];
  private readonly storage = new DeviceStorage();

  constructor(
    private readonly world,
    readonly user,
  ) {}

  get db() {
    return [...this.storage.files.values()][0];
  }

  get workspace() {
    return this.app.dead ? undefined : this.app.client.state.get().workspace;
  }

  rows(table) {
    const rows = this.db.prepare(`select * from "${table}" order by id`).all();
    return rows.map((row) => fromStored(table, row));
  }

  outbox() {
    const hasTables = this.db?.pragma('user_version', { simple: true }) > 0;
    const rows = hasTables ? this.db.prepare('select * from outbox order by position').all() : [];
    return rows.map((row) => ({
      ...row,
      ...JSON.parse(row.details),
      payload: JSON.parse(row.payload),
    }));
  }

  /** All that its database holds, as text. */
  dump() {
    const tables = this.db.prepare(`select name from sqlite_schema where type = 'table'`).all();
    return JSON.stringify(
      tables.map(({ name }) => this.db.prepare(`select * from "${name}"`).all()),
    );
  }

  kill() {
    this.app.dead = true;
    if (this.db?.inTransaction) this.db.exec('rollback');
  }

  async launch() {
    const app = (this.app = { dead: false, tasks: 0 });
    Object.assign(this, { statementsLeft: Infinity, forms: [] });
    const { network, office, random, record } = this.world;
    const mortal = (port) =>
      Object.fromEntries(
        Object.entries(port).map(([name, call]) => [
          name,
          async (...args) => {
            if (!app.dead && this.statementsLeft-- <= 0) this.kill();
            if (app.dead) throw new Error('The app died.');
            return call(...args);
          },
        ]),
      );
    const { databases, secrets } = this.storage;
    const ports = {
      ...mortal({ http: (request) => network.send(this, request) }),
      databases: mortal({
        open: async (name) => mortal(await databases.open(name)),
        remove: (name) => databases.remove(name).then(() => record.cleared(this)),
      }),
      secrets: mortal(secrets),
      clock: { now: () => office.now + this.clockError, after: () => () => {} },
      connectivity: { isOnline: () => this.online, onChange: () => () => {} },
      newId: random.id,
      reportError: (code) => {
        if (code === 'sync_storage' && !app.dead) record.broke(6, 'a sync crashed');
      },
    };
    app.client = new Client(devicePorts(ports));
    await app.client.start();
  }

  /** Starts whatever gets this phone closer to being in sync. The network decides how it goes. */
  async connect(options?) {
    if (this.app.dead) await this.launch();
    const { app, workspace } = this;
    if (!workspace && app.tasks > 0) return;
    const login = { email: this.user.email, password: PASSWORD };
    this.inBackground(workspace ? workspace.syncNow(options) : app.client.signIn(ADDRESS, login));
  }

  inBackground(task) {
    const { app } = this;
    app.tasks++;
    task
      .catch((error) => {
        if (!app.dead && !('status' in error)) this.world.record.broke(6, error.stack);
      })
      .finally(() => app.tasks--);
  }
}
