import type { FastifyInstance } from 'fastify';
import { requests } from '@/domain/protocol';
import { activeSeat } from '../accounts/caller';
import { issueResetCode } from '../accounts/passwords';
import { addBranch, editBranch } from '../business/branches';
import { changeCurrency } from '../business/businesses';
import { invite } from '../business/invites';
import { editMember, listStaff, memberOf } from '../business/members';
import { addRole, deleteRole, editRole } from '../business/roles';
import { writeBusiness } from '../business/writing';
import type { Context } from '../context';
import { admitting, callerOf } from '../http/authentication';
import { bodyOf, idOf } from '../http/input';
import { writing } from './writing';

/** Branches, staff and roles. */
export function businessRoutes(app: FastifyInstance, context: Context): void {
  const member = admitting(context, activeSeat);

  app.patch(
    '/business',
    writing(context, (write, request) => changeCurrency(write, bodyOf(request, requests.changeCurrency))),
  );
  app.post(
    '/branches',
    writing(context, (write, request) => addBranch(write, bodyOf(request, requests.addBranch))),
  );
  app.patch(
    '/branches/:id',
    writing(context, (write, request) =>
      editBranch(write, idOf(request), bodyOf(request, requests.editBranch)),
    ),
  );

  app.get('/members', { onRequest: [member] }, (request) =>
    listStaff(context.db, activeSeat(callerOf(request))),
  );
  app.post(
    '/invites',
    writing(context, (write, request) => invite(write, bodyOf(request, requests.invite))),
  );
  app.patch('/members/:id', { onRequest: [member] }, async (request) => {
    const edited = await writeBusiness(context, callerOf(request), (write) =>
      editMember(write, idOf(request), bodyOf(request, requests.editMember)),
    );
    if (edited.user_id !== null) context.announce({ userId: edited.user_id });
    return memberOf(edited);
  });
  app.post(
    '/members/:id/reset-code',
    writing(context, (write, request) => issueResetCode(write, idOf(request))),
  );

  app.post(
    '/roles',
    writing(context, (write, request) => addRole(write, bodyOf(request, requests.saveRole))),
  );
  app.put(
    '/roles/:id',
    writing(context, (write, request) => editRole(write, idOf(request), bodyOf(request, requests.saveRole))),
  );
  app.delete(
    '/roles/:id',
    writing(context, (write, request) => deleteRole(write, idOf(request))),
  );
}
