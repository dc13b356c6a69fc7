import { createServer } from '@ngo/server';
import { PASSWORD, SETUP_CODE } from '../support/api';
import { injectHttp } from '../support/injectHttp';
import { Random } from './random';

export const ADDRESS = 'https://ngo.example.org';
const START = Date.parse('2026-03-10T08:00:00Z');
const ADMIN = { name: 'meera', email: 'meera@example.org', password: PASSWORD };

/** The real server with its organization, and what an operator can do to it. Runs share one. */
export class Office {
  now = START;
  random = new Random('office');
  /** The server dies, in mid-request, when this many more queries have run. */
  queriesLeft = Infinity;
  users = [];
  communities = [];
  http = injectHttp(() => this.server.app);

  static async open(database) {
    const office = new Office();
    office.server = await createServer({
      database,
      setupCode: SETUP_CODE,
      passwordCost: 'cheap',
      rateLimits: false,
      now: () => office.now,
      newId: () => office.random.id(),
    });
    const { context } = office.server;
    office.db = context.db;
    context.db = context.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        if (office.queriesLeft-- <= 0) throw new Error('The server died.');
        return result;
      },
    });
    office.tables = (await office.db.introspection.getTables()).map(({ name }) => name);
    await office.populate();
    office.start = await office.backUp();
    return office;
  }

  async reset(random) {
    Object.assign(this, { random, now: START, signedInAt: undefined });
    await this.restore(this.start);
  }

  rows(table) {
    return this.db.selectFrom(table).selectAll().execute();
  }

  async backUp() {
    const backup = {};
    for (const table of this.tables) backup[table] = await this.rows(table);
    return backup;
  }

  /** Works behind the server's back, as any restoring tool does. */
  restore(backup) {
    return this.db.transaction().execute(async (db) => {
      for (const [table, rows] of Object.entries(backup)) {
        await db.deleteFrom(table).execute();
        if (rows.length > 0) await db.insertInto(table).values(rows).execute();
      }
    });
  }

  async scopeOf(userId) {
    const { role } = (await this.rows('users')).find(({ id }) => id === userId);
    const communities = (await this.rows('community_assignments'))
      .filter((row) => row.user_id === userId && !row.deleted)
      .map((row) => row.community_id);
    return { role, communities };
  }

  async asAdmin(method, path, body = {}) {
    if (this.signedInAt !== this.now) {
      const login = { email: ADMIN.email, password: PASSWORD };
      this.token = (await this.call('POST', '/auth/login', login)).access_token;
      this.signedInAt = this.now;
    }
    return this.call(method, path, body, { authorization: `Bearer ${this.token}` });
  }

  private async call(method, path, body, headers = {}) {
    const reply = await this.server.app.inject({ method, url: path, headers, payload: body });
    if (reply.statusCode >= 300) throw new Error(`${method} ${path}: ${reply.body}`);
    return reply.body && reply.json();
  }

  private async create(table, payload) {
    const row_id = this.random.id();
    const op = { op_id: this.random.id(), table, row_id, op: 'upsert', payload, base_version: 0 };
    const [result] = (await this.asAdmin('POST', '/sync/push', { ops: [op] })).results;
    if (result.status !== 'accepted') throw new Error(`${table}: ${result.message}`);
    return row_id;
  }

  private async populate() {
    const organization = { name: 'River Aid', country: 'India', currency: 'INR' };
    await this.call('POST', '/auth/setup', { code: SETUP_CODE, organization, admin: ADMIN });
    this.users.push(...(await this.rows('users')));

    const date = '2026-03-01';
    const service_type_id = await this.create('service_types', { name: 'Ration kit' });
    await this.create('donors', { name: 'Lotus Trust' });
    for (const name of ['North', 'South']) {
      const community_id = await this.create('communities', { name });
      this.communities.push(community_id);
      const household_id = await this.create('households', { community_id, head_name: name });
      await this.create('members', { household_id, name });
      await this.create('members', { household_id, name: `${name} junior` });
      await this.create('groups', { community_id, name });
      await this.create('service_requests', { household_id, service_type_id });
      const training = { community_id, title: name, start: date, end: date };
      await this.create('sessions', {
        training_id: await this.create('trainings', training),
        date,
      });
    }

    for (const [name, count] of Object.entries({ asha: 1, ravi: 2 })) {
      const email = `${name}@example.org`;
      const { id, code } = await this.asAdmin('POST', '/users', { name, email, role: 'field' });
      await this.call('POST', '/auth/activate', { email, code, password: PASSWORD });
      const community_ids = this.communities.slice(0, count);
      await this.asAdmin('PUT', `/users/${id}/communities`, { community_ids });
      this.users.push({ id, name, email });
    }
  }
}
