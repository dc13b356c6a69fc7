import {
  LIMITS,
  dismissBody,
  handoverBody,
  marksBody,
  pullQuery,
  pushBody,
  seal,
  sealBody,
  waitQuery,
} from '@ngo/domain';
import { identify } from '../auth/signIns';
import { ADMIN_ONLY, PUBLIC, type Routes } from '../http/access';
import { ApiError } from '../http/apiError';
import { read } from '../http/input';
import { listDevices, recordSync } from './devices';
import { dismissChanges, listHeldChanges, receiveHandover } from './held';
import { unknownMarks } from './marks';
import { pushReceiver } from './push';
import { breakSeal, issueSeal } from './seals';
import { waitForChange } from './wait';

const BATCH = { bodyLimit: LIMITS.pushBytes };
// A page comes compressed, however small, and is inflated for a caller who takes no gzip.
const PAGE = { compress: { threshold: 0, inflateIfDeflated: true } };

export const syncRoutes: Routes = (app, context) => {
  const { db } = context;

  const push = pushReceiver(context);
  app.post('/sync/push', BATCH, ({ caller, body }) => push(caller, read(pushBody, body)));

  app.get('/sync/pull', PAGE, async ({ caller, query }, reply) => {
    const asked = read(pullQuery, query);
    const { isLast, body } = await context.pages.build(caller, asked);
    if (isLast) await recordSync(context, caller, asked);
    return reply.type('application/json; charset=utf-8').send(body);
  });

  const waits = new Set<AbortController>();
  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
    for (const wait of waits) wait.abort();
  });
  app.get('/sync/wait', async ({ caller, query }, reply) => {
    const { since, seconds } = read(waitQuery, query);
    const wait = new AbortController();
    const timer = setTimeout(() => wait.abort(), closing ? 0 : seconds * 1_000);
    reply.raw.once('close', () => wait.abort());
    waits.add(wait);
    try {
      return { changed: await waitForChange(context, caller, since, wait.signal) };
    } finally {
      clearTimeout(timer);
      waits.delete(wait);
    }
  });

  app.post('/sync/marks', PUBLIC, async ({ body }) => ({
    unknown: await unknownMarks(db, read(marksBody, body).marks),
  }));

  app.post('/sync/seal', ({ caller, body }) =>
    issueSeal(context, caller, read(sealBody, body).mark),
  );
  app.post('/sync/unseal', ({ caller, body }) => breakSeal(context, caller, read(seal, body)));

  app.post('/sync/handover', { ...PUBLIC, ...BATCH }, async ({ body }) => {
    const { refresh_token, ops } = read(handoverBody, body);
    const { account } = await identify(context, 'refresh', refresh_token);
    if (account.user.status !== 'deactivated') {
      throw new ApiError(403, 'forbidden', 'Only a deactivated user hands changes over.');
    }
    return receiveHandover(context, account, ops);
  });

  app.get('/devices', ADMIN_ONLY, async ({ caller }) => ({
    devices: await listDevices(db, caller.orgId),
  }));
  app.get('/held-changes', ADMIN_ONLY, async ({ caller }) => ({
    changes: await listHeldChanges(db, caller.orgId),
  }));
  app.post('/held-changes/dismiss', ADMIN_ONLY, ({ caller, body }) =>
    dismissChanges(db, caller.orgId, read(dismissBody, body).change_ids),
  );
};
