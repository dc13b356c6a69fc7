import { assignmentsBody, inviteBody, organizationBody, userEditBody } from '@ngo/domain';
import { ADMIN_ONLY, type Routes } from '../http/access';
import { read, readId } from '../http/input';
import { writing } from '../http/writing';
import { assignCommunities } from './assignments';
import { inviteUser, renewCode } from './invitations';
import { deactivateUser, editUser, reactivateUser } from './manage';
import { editRow, requireRow } from '../records/rows';

export const userRoutes: Routes = (app, context) => {
  app.put(
    '/organization',
    ADMIN_ONLY,
    writing(context, async (ledger, by, { body }) => {
      await editRow(ledger, by, 'organizations', ledger.orgId, read(organizationBody, body));
      return requireRow(ledger, 'organizations', ledger.orgId);
    }),
  );
  app.post('/users', ADMIN_ONLY, ({ caller, body }) =>
    inviteUser(context, caller, read(inviteBody, body)),
  );
  app.post('/users/:id/code', ADMIN_ONLY, (request) =>
    renewCode(context, request.caller, readId(request)),
  );
  app.patch(
    '/users/:id',
    ADMIN_ONLY,
    writing(context, (ledger, by, request) =>
      editUser(ledger, by, readId(request), read(userEditBody, request.body)),
    ),
  );
  app.put(
    '/users/:id/communities',
    ADMIN_ONLY,
    writing(context, (ledger, by, request) => {
      const { community_ids } = read(assignmentsBody, request.body);
      return assignCommunities(ledger, by, readId(request), community_ids);
    }),
  );
  app.post(
    '/users/:id/deactivate',
    ADMIN_ONLY,
    writing(context, (ledger, by, request) => deactivateUser(ledger, by, readId(request))),
  );
  app.post(
    '/users/:id/reactivate',
    ADMIN_ONLY,
    writing(context, (ledger, by, request) => reactivateUser(ledger, by, readId(request))),
  );
};
