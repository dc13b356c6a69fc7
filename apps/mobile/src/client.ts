import { axiosHttp, Client, systemClock } from '@ngo/offline';
import { connectivity } from '@/platform/connectivity';
import { reportError } from '@/platform/crashReports';
import { databases } from '@/platform/databases';
import { newId } from '@/platform/ids';
import { secrets } from '@/platform/secrets';

const ports = { databases, secrets, connectivity, newId, reportError };

export const createClient = () => new Client({ ...ports, http: axiosHttp, clock: systemClock });

/** The one engine of this process, so that no database is ever opened twice. */
export const deviceClient = createClient();

const starts = new WeakMap<Client, Promise<void>>();

/** Opens the last session, once however many ask. After a failure it can be asked again. */
export function startClient(client: Client): Promise<void> {
  const start = starts.get(client) ?? client.start();
  starts.set(client, start);
  start.catch(() => starts.delete(client));
  return start;
}
