import { requireSameTimeline } from '../../domain/changes/cursors.js';
import { acceptInvitation } from '../../domain/people/invitations.js';
import { signIn, signOut } from '../../domain/people/signIn.js';
import { deleteAccount } from '../../domain/people/staff.js';
import { toStaffUser } from '../wire.js';
import { callerOf, requireSignIn, seenBy } from './caller.js';
import { ignoreBodies } from './noBody.js';
import { LOGIN, object, STRING } from './schemas.js';

const INVITE = {
  summary: 'Accept an invitation, which signs its new account in',
  body: object({
    invite: { ...STRING, description: 'What follows #invite= in the link.' },
    displayName: STRING,
  }),
};

/** @type {import('../app.js').Routes} */
export function accountRoutes(api, context) {
  const { db, now } = context;

  const login = { schema: { summary: 'Sign in with an e-mail address and password', body: LOGIN } };
  api.post('/auth/login', login, async (request, reply) => {
    const { email, password } = /** @type {{email: string, password: string}} */ (request.body);
    const connection = new AbortController();
    reply.raw.once('close', () => connection.abort());
    const { token, user } = await signIn(db, { email, password, left: connection.signal }, now);
    return { token, user: toStaffUser(user) };
  });

  api.post('/auth/invite', { schema: INVITE }, async (request) => {
    const body = /** @type {{invite: string, displayName: string}} */ (request.body);
    const { token, user } = await acceptInvitation(db, body, now());
    return { token, user: toStaffUser(user) };
  });

  api.register(async (leaving) => {
    ignoreBodies(leaving);
    leaving.addHook('onRequest', requireSignIn(context, { evenIfInactive: true }));

    const logout = { schema: { summary: 'End this token' } };
    leaving.post('/auth/logout', logout, async (request, reply) => {
      await signOut(db, callerOf(request).tokenHash);
      return reply.code(204).send();
    });

    const deletion = { schema: { summary: "Delete the caller's account" } };
    leaving.delete('/me', deletion, async (request, reply) => {
      const { userId, orgId } = callerOf(request);
      // The phone is about to wipe its scans, which a restored server may lack.
      await requireSameTimeline(db, orgId, seenBy(request));
      await deleteAccount(db, userId);
      return reply.code(204).send();
    });
  });
}
