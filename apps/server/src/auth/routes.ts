import {
  activateBody,
  loginBody,
  passwordBody,
  pushTokenBody,
  refreshBody,
  resetBody,
  setupBody,
} from '@ngo/domain';
import { PUBLIC, type Routes } from '../http/access';
import { read } from '../http/input';
import { describeScope, readGrants } from '../records/scope';
import { storePushToken } from './accounts';
import { activate, changePassword, logIn, requestReset } from './credentials';
import { setUp } from './setup';
import { endSignIn, refreshSignIn } from './signIns';

export const authRoutes: Routes = (app, context) => {
  const { db } = context;

  app.post('/auth/setup', PUBLIC, ({ body, ip }) => setUp(context, read(setupBody, body), ip));
  app.post('/auth/login', PUBLIC, ({ body, ip }) => logIn(context, read(loginBody, body), ip));
  app.post('/auth/activate', PUBLIC, ({ body, ip }) =>
    activate(context, read(activateBody, body), ip),
  );
  app.post('/auth/refresh', PUBLIC, ({ body }) =>
    refreshSignIn(context, read(refreshBody, body).refresh_token),
  );
  app.post('/auth/logout', PUBLIC, async ({ body }) => {
    await endSignIn(context, read(refreshBody, body).refresh_token);
    return {};
  });
  app.post('/auth/reset', PUBLIC, async ({ body, ip }) => {
    await requestReset(context, read(resetBody, body).email, ip);
    return { sends_email: !!context.mailer };
  });

  app.get('/me/scope', async ({ caller }) =>
    describeScope(db, caller, await readGrants(db, caller)),
  );
  app.post('/me/password', ({ caller, body, ip }) =>
    changePassword(context, caller, read(passwordBody, body), ip),
  );
  app.put('/me/push-token', async ({ caller, body }) => {
    await storePushToken(db, caller.user.id, read(pushTokenBody, body).push_token);
    return {};
  });
};
