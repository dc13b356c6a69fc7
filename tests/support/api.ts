import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { pairId } from '@ngo/domain';
import { pulledRows } from '../../apps/server/test/support/pulledRows';

export const SETUP_CODE = 'TEST-SETUP';
export const PASSWORD = 'a long test password';

const emailOf = (name) => `${name.toLowerCase().replace(/\W+/g, '.')}@example.org`;

async function call(url, method, path, data?, token?) {
  const reply = await axios.request({
    url: url + path,
    method,
    data: data ?? (method === 'GET' ? undefined : {}),
    // A kept connection would be dead after a restart of the server.
    headers: { connection: 'close', ...(token && { authorization: `Bearer ${token}` }) },
    validateStatus: null,
  });
  if (reply.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(reply.data)}`);
  return reply.data;
}

/** A user who arranges and inspects records through the API, without the app. */
export class Account {
  id = '';
  password = PASSWORD;

  constructor(
    readonly url: string,
    readonly name: string,
    readonly email: string,
    private token: string,
  ) {}

  static async from(url, name, tokens) {
    const account = new Account(url, name, emailOf(name), tokens.access_token);
    account.id = (await account.call('GET', '/me/scope')).user.id;
    return account;
  }

  static async signIn(url, email, password) {
    const { access_token } = await call(url, 'POST', '/auth/login', { email, password });
    const { user } = await call(url, 'GET', '/me/scope', undefined, access_token);
    const account = new Account(url, user.name, email, access_token);
    return Object.assign(account, { id: user.id, password });
  }

  call(method, path, body?) {
    return call(this.url, method, path, body, this.token);
  }

  /** Sends operations, and throws if one is rejected. */
  async push(ops) {
    const sent = ops.map((op) => ({ op_id: randomUUID(), op: 'upsert', base_version: 0, ...op }));
    const { results } = await this.call('POST', '/sync/push', { ops: sent });
    const rejected = results.find(({ status }) => status === 'rejected');
    if (rejected) throw new Error(`Rejected: ${JSON.stringify(rejected)}`);
  }

  /** Creates up to 1,000 rows, and gives their ids. */
  async createMany(table, rows) {
    const ops = rows.map((payload) => ({
      table,
      row_id: pairId(table, payload) ?? randomUUID(),
      payload,
    }));
    await this.push(ops);
    return ops.map(({ row_id }) => row_id);
  }

  async create(table, values) {
    return (await this.createMany(table, [values]))[0];
  }

  async update(table, id, payload) {
    const { version } = (await this.rows(table)).find((row) => row.id === id);
    await this.push([{ table, row_id: id, payload, base_version: version }]);
  }

  /** The table's rows on the server that are not deleted. Flags are 0 or 1. */
  async rows(table) {
    const rows = new Map();
    let page = { cursor: '', has_more: true };
    while (page.has_more) {
      page = await this.call('GET', `/sync/pull?since=${encodeURIComponent(page.cursor)}`);
      for (const [from, row] of pulledRows(page)) if (from === table) rows.set(row.id, row);
    }
    return [...rows.values()].filter((row) => !row.deleted);
  }

  /** Invites a user who has yet to activate the account with `code`. */
  async invite(name, role = 'field') {
    const email = emailOf(name);
    return { email, ...(await this.call('POST', '/users', { name, email, role })) };
  }

  assign(user, communityIds) {
    return this.call('PUT', `/users/${user.id}/communities`, { community_ids: communityIds });
  }

  /** An active user, assigned to the given communities. */
  async addUser(name, communityIds = [], role = 'field') {
    const { id, email, code } = await this.invite(name, role);
    await this.assign({ id }, communityIds);
    const body = { email, code, password: PASSWORD };
    return Account.from(this.url, name, await call(this.url, 'POST', '/auth/activate', body));
  }
}

/** Sets up a new server's organization, and gives its administrator. */
export async function setUpOrganization(url) {
  const name = 'Meera Nair';
  const tokens = await call(url, 'POST', '/auth/setup', {
    code: SETUP_CODE,
    organization: {
      name: 'River Aid',
      country: 'India',
      currency: 'INR',
      time_zone: 'Asia/Kolkata',
    },
    admin: { name, email: emailOf(name), password: PASSWORD },
  });
  return Account.from(url, name, tokens);
}
