import { deleteAccount } from '../../domain/erasure/erasures.js';
import { acceptInvitation, lookAtInvitation } from '../../domain/people/invitations.js';
import { signIn, signOut } from '../../domain/people/signIn.js';
import { requireSameTimeline } from '../../domain/timeline/cursors.js';
import { isoTime } from '../../domain/times.js';
import { toStaffUser } from '../wire.js';
import { callerOf, requireSignIn, seenBy, tokenOf } from './caller.js';
import { ignoreBodies } from './noBody.js';
import { BOOLEAN, listOf, LOGIN, object, STRING, TIME } from './schemas.js';

const SECRET = { invite: { ...STRING, description: 'What follows #invite= in the link.' } };

const INVITE = {
  summary: 'Accept an invitation, for the account that is signed in or for a new one',
  body: object(SECRET, { displayName: { ...STRING, description: 'Needed for a new account.' } }),
};

const DOOR = object({
  sessionId: STRING,
  doorLabel: STRING,
  eventName: STRING,
  opensAt: TIME,
  closesAt: TIME,
  timezone: STRING,
});
const LOOK = {
  summary: 'What an invitation offers, without spending it',
  body: object(SECRET),
  response: {
    200: object(
      {
        state: {
          ...STRING,
          enum: ['open', 'yours', 'used', 'cancelled', 'ended', 'inactive', 'invalid'],
        },
      },
      { organizer: STRING, isLead: BOOLEAN, joins: BOOLEAN, doors: listOf(DOOR) },
    ),
  },
};

/** @param {Awaited<ReturnType<typeof lookAtInvitation>>} found */
function toOffer(found) {
  if (found.state !== 'open') return found;
  const { state, org, isLead, joins } = found;
  const doors = found.doors.map(({ session, event }) => ({
    sessionId: session.id,
    doorLabel: session.doorLabel,
    eventName: event.name,
    opensAt: isoTime(session.opensAt),
    closesAt: isoTime(session.closesAt),
    timezone: event.timezone,
  }));
  return { state, organizer: org.name, isLead, joins, doors };
}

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
    const body = /** @type {{invite: string, displayName?: string}} */ (request.body);
    const { token, user } = await acceptInvitation(db, { ...body, token: tokenOf(request) }, now());
    return { token, user: toStaffUser(user) };
  });

  api.post('/auth/invite/look', { schema: LOOK }, async (request) => {
    const { invite } = /** @type {{invite: string}} */ (request.body);
    return toOffer(await lookAtInvitation(db, { invite, token: tokenOf(request) }, now()));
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
