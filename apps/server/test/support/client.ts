import { randomUUID } from 'node:crypto';
import { TABLES } from '@ngo/domain';
import { expect } from 'vitest';
import { pulledRows } from './pulledRows';

export const PASSWORD = 'correct horse battery';
export const SETUP_CODE = 'first-code';
export const ORGANIZATION = { name: 'Helping Hands', country: 'India', currency: 'INR' };

export const setupBody = (email = 'admin@example.org', code = SETUP_CODE) => ({
  code,
  organization: ORGANIZATION,
  admin: { name: 'Meera Joshi', email, password: PASSWORD },
});

export const upsert = (table, payload, row_id = randomUUID(), base_version = 0) => ({
  op_id: randomUUID(),
  table,
  row_id,
  op: 'upsert',
  payload,
  base_version,
});

export const refusal = (status, error) => ({
  status,
  body: { error, message: expect.any(String) },
});

/** One user's view of a server, over `send`, which is `inject` or real HTTP. */
export class Client {
  constructor(
    readonly send,
    public tokens?,
  ) {}

  async call(method, url, body?, headers = {}) {
    const authorization = this.tokens && { authorization: `Bearer ${this.tokens.access_token}` };
    const payload = Buffer.isBuffer(body) ? body : JSON.stringify(body);
    const all = { 'content-type': 'application/json', ...authorization, ...headers };
    const { text, ...reply } = await this.send({ method, url, payload, headers: all });
    return { ...reply, text, body: /json/.test(reply.headers['content-type']) && JSON.parse(text) };
  }

  async ok(method, url, body?) {
    const reply = await this.call(method, url, body);
    expect(reply.status, reply.text).toBe(200);
    return reply.body;
  }

  async signedIn(url, body) {
    return new Client(this.send, await this.ok('POST', url, body));
  }

  setUp = (email?, code?) => this.signedIn('/auth/setup', setupBody(email, code));
  logIn = (email, password = PASSWORD) => this.signedIn('/auth/login', { email, password });
  activate = (email, code, password = PASSWORD) =>
    this.signedIn('/auth/activate', { email, code, password });
  invite = (email, role = 'field') =>
    this.ok('POST', '/users', { name: 'Ravi Meena', email, role });
  assign = (id, community_ids) => this.ok('PUT', `/users/${id}/communities`, { community_ids });
  push = async (...ops) => (await this.ok('POST', '/sync/push', { ops })).results;

  async refresh() {
    const reply = await this.call('POST', '/auth/refresh', this.tokens);
    if (reply.status === 200) this.tokens = reply.body;
    return reply;
  }

  async addUser(email, communities = [], role = 'field') {
    const { id, code } = await this.invite(email, role);
    await this.assign(id, communities);
    return Object.assign(await this.activate(email, code), { id });
  }

  async create(table, payload) {
    const op = upsert(table, payload);
    expect(await this.push(op)).toMatchObject([{ status: 'accepted' }]);
    return op.row_id;
  }

  /** Pulls until nothing is left, and gives the rows by table. */
  async pull(cursor = '', limit = 5_000) {
    const rows = Object.fromEntries(TABLES.map((table) => [table, []]));
    for (let pages = 1; ; pages++) {
      const page = await this.ok('GET', `/sync/pull?since=${cursor}&limit=${limit}`);
      for (const [table, row] of pulledRows(page)) rows[table].push(row);
      cursor = page.cursor;
      if (!page.has_more) return { ...rows, cursor, pages, mark: page.mark };
    }
  }
}

export const httpClient = (origin, tokens?) =>
  new Client(async ({ method, url, payload: body, headers }) => {
    const reply = await fetch(origin + url, { method, body, headers });
    const text = await reply.text();
    return { status: reply.status, headers: Object.fromEntries(reply.headers), text };
  }, tokens);
