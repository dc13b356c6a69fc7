// SQLite blocks the thread that calls it. With pulls in a second process, a large download holds up
// no push, and a commit no pull. A worker thread could not load the TypeScript source on Node.js 20.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { openDatabase } from '../database/open';
import { ApiError } from '../http/apiError';
import { localPages, type Page, type Pages } from '../sync/pages';

/** Set, to the database's file, only in the second process. */
export const PAGES_OF = 'NGO_MANAGEMENT_PAGES_OF';

type Order = { id: number; args: Parameters<Pages['build']> };
type Failure = Error & { code: string; status?: number };
type Answer = { id: number; page?: Page; failure?: Failure };

const toError = ({ status, ...failure }: Failure) =>
  status
    ? new ApiError(status, failure.code, failure.message)
    : Object.assign(new Error(), failure);

/** The server's side. If the process dies, its pulls fail and the next one starts another. */
export class PageProcess implements Pages {
  private readonly waiting = new Map<number, (answer?: Answer) => void>();
  private lastId = 0;
  private child?: ChildProcess;

  constructor(private readonly database: string) {
    this.child = this.start();
  }

  async build(...args: Order['args']) {
    const id = ++this.lastId;
    const answer = await new Promise<Answer | undefined>((resolve) => {
      this.waiting.set(id, resolve);
      (this.child ??= this.start()).send({ id, args } satisfies Order);
    }).finally(() => this.waiting.delete(id));
    if (answer?.page) return answer.page;
    throw answer?.failure ? toError(answer.failure) : new Error('The page process ended.');
  }

  async close() {
    const { child } = this;
    if (!child?.connected) return;
    child.disconnect();
    await once(child, 'exit');
  }

  private start() {
    const env = { ...process.env, [PAGES_OF]: this.database };
    const child = fork(process.argv[1] ?? '', { env, serialization: 'advanced' });
    const forget = () => {
      if (this.child !== child) return;
      this.child = undefined;
      for (const settle of this.waiting.values()) settle();
    };
    child.on('message', (answer: Answer) => this.waiting.get(answer.id)?.(answer));
    return child.on('error', forget).on('disconnect', forget);
  }
}

/** The second process's side. It lives exactly as long as the server needs it. */
export function servePages(database: string) {
  // A signal to the whole group must leave it to finish the pulls in flight.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', () => process.exit());

  // Opened at the first pull, by when the server has migrated it.
  let pages: Promise<Pages> | undefined;
  const open = async () => localPages({ db: (await openDatabase(database)).db, now: Date.now });
  // A failed send means that the server has gone.
  const send = (answer: Answer) => process.send?.(answer, () => {});
  process.on('message', async ({ id, args }: Order) => {
    (await (pages ??= open())).build(...args).then(
      (page) => send({ id, page }),
      ({ name, message, stack, code, status }: Failure) =>
        send({ id, failure: { name, message, stack, code, status } }),
    );
  });
}
