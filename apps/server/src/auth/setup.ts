import type { setupBody } from '@ngo/domain';
import type * as z from 'zod';
import type { Database } from '../database/schema';
import { claimState, readState } from '../database/serverState';
import { writeRecords } from '../records/writeRecords';
import { addUser } from '../users/manage';
import { addRow } from '../records/rows';
import { storePassword } from './accounts';
import { countAttempt } from './attempts';
import type { AuthContext } from './authContext';
import { hashCode, invalidCode, issueCode, redeemCode, type Store } from './codes';
import { startSignIn } from './signIns';

const SETUP = 'setup';
const FIRST_ORGANIZATION = 'first-organization';

export const hasOrganization = async (db: Database) => !!(await readState(db, FIRST_ORGANIZATION));

/** A code for one more organization on this server. */
export const issueSetupCode = (store: Store) => issueCode(store, SETUP, 'setup');

export async function setUp(context: AuthContext, body: z.infer<typeof setupBody>, ip: string) {
  const forgive = await countAttempt(context, SETUP, ip);
  const hash = await context.passwords.hash(body.admin.password);
  const [orgId, id] = [context.newId(), context.newId()];

  const { outcome: setAt } = await writeRecords(context, orgId, async (ledger) => {
    const { db } = ledger;
    const isFirst = await claimState(db, FIRST_ORGANIZATION, orgId);
    const isAllowed =
      (isFirst && hashCode(SETUP, body.code) === hashCode(SETUP, context.setupCode)) ||
      (await redeemCode({ ...context, db }, SETUP, body.code));
    if (!isAllowed) throw invalidCode(403);

    await addRow(ledger, id, 'organizations', orgId, body.organization);
    const { name, email } = body.admin;
    const user = await addUser(ledger, id, id, { name, email, role: 'admin', status: 'active' });
    return storePassword(db, { user, passwordSetAt: 0 }, hash, context.now());
  });
  await forgive();
  return startSignIn(context, id, setAt);
}
