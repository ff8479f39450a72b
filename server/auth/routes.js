import { HEADQUARTERS, STAFF } from '@nameplate/common/roles';
import * as forms from '@nameplate/common/schemas/auth';
import { newInvite } from '@nameplate/common/schemas/company';
import { byId } from '@nameplate/common/schemas/fields';
import { z } from 'zod';
import { workspace } from '../company/responses.js';
import { PUBLIC } from '../http/access.js';
import { done, pageOf, string } from '../http/responses.js';
import { invite, join, listInvites, withdrawInvite } from './invites.js';
import {
  changePassword,
  resetPassword,
  sendSignInCode,
} from './passwordReset.js';
import { register } from './register.js';
import { endSession } from './sessions.js';
import { signIn } from './signIn.js';

const session = workspace.extend({ token: string });
const pendingInvite = z.object({
  id: string,
  login: string,
  role: string,
  storeIds: z.array(string),
  expiresAt: string,
});

const wayIn = (route, summary, body, enter) => ({
  route,
  summary,
  access: PUBLIC,
  body,
  response: session,
  ownTransactions: true,
  handle: (context, request) => enter(context, request.body),
});

export const authRoutes = [
  wayIn(
    'POST /auth/register',
    'Create a company, its first store and its owner',
    forms.registration,
    register,
  ),
  wayIn('POST /auth/sign-in', 'Sign in with a password', forms.signIn, signIn),
  wayIn(
    'POST /auth/join',
    'Join a company with an invite code',
    forms.joining,
    join,
  ),
  wayIn(
    'POST /auth/reset-password',
    'Set a new password with a sign-in code',
    forms.passwordReset,
    resetPassword,
  ),
  {
    route: 'POST /auth/send-code',
    summary: 'Send a sign-in code',
    access: PUBLIC,
    body: forms.codeRequest,
    response: done,
    ownTransactions: true,
    handle: (context, { body }) => sendSignInCode(context, body),
  },
  {
    route: 'POST /auth/change-password',
    summary: 'Change your password and end your other sign-ins',
    access: STAFF,
    body: forms.passwordChange,
    response: session,
    ownTransactions: true,
    handle: (context, { body }) => changePassword(context, body),
  },
  {
    route: 'POST /auth/sign-out',
    summary: 'End this sign-in',
    access: STAFF,
    response: done,
    handle: endSession,
  },
  {
    route: 'GET /invites',
    summary: 'List the invites that are waiting',
    access: HEADQUARTERS,
    response: pageOf(pendingInvite),
    handle: async context => ({ items: await listInvites(context) }),
  },
  {
    route: 'POST /invites',
    summary: 'Invite someone by e-mail or text message',
    access: HEADQUARTERS,
    body: newInvite,
    response: pendingInvite,
    ownTransactions: true,
    handle: (context, { body }) => invite(context, body),
  },
  {
    route: 'DELETE /invites/:id',
    summary: 'Withdraw an invite',
    access: HEADQUARTERS,
    params: byId,
    response: done,
    handle: (context, { params }) => withdrawInvite(context, params.id),
  },
];
