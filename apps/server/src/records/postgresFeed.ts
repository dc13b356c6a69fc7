import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Commit } from './commitFeed';
import { LocalFeed } from './localFeed';

const RECONNECT_MS = 1_000;
// A notification holds 8,000 bytes.
const MOST_AUDIENCES = 150;

/** Also carries commits between the processes that share a PostgreSQL database. */
export class PostgresFeed extends LocalFeed {
  private readonly sender = randomUUID();
  private client?: pg.Client;
  private sending: Promise<unknown> = Promise.resolve();
  private retry?: NodeJS.Timeout;
  private closed = false;

  private constructor(private readonly connectionString: string) {
    super();
  }

  static async open(connectionString: string) {
    const feed = new PostgresFeed(connectionString);
    await feed.listen();
    return feed;
  }

  override publish(commit: Commit) {
    super.publish(commit);
    const { orgId, audiences = [] } = commit;
    const told = audiences.length > MOST_AUDIENCES ? { orgId } : commit;
    const payload = JSON.stringify({ sender: this.sender, ...told });
    // A lost notice only delays: each wait starts by looking at the database.
    this.sending = this.sending
      .then(() => this.client?.query("select pg_notify('commits', $1)", [payload]))
      .catch(() => {});
  }

  async close() {
    this.closed = true;
    clearTimeout(this.retry);
    await this.sending;
    await this.client?.end();
  }

  private async listen() {
    const { connectionString } = this;
    const client = (this.client = new pg.Client({ connectionString, keepAlive: true }));
    client.on('notification', ({ payload = '{}' }) => {
      const { sender, ...commit } = JSON.parse(payload) as Commit & { sender: string };
      if (sender !== this.sender) super.publish(commit);
    });
    client.on('error', () => void client.end());
    client.once('end', () => {
      if (!this.closed) this.retry = setTimeout(() => void this.listen(), RECONNECT_MS);
    });
    try {
      await client.connect();
      await client.query('listen commits');
      this.wakeEveryone();
    } catch {
      await client.end();
    }
  }
}
