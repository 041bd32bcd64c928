import { ACCEPTANCE, INVITE_SECRET, OFFER, SIGNED_IN } from '../../../rules/api.js';
import { object, text } from '../../../rules/schema.js';
import { receiptsOf } from '../../domain/checkIn/receipts.js';
import { deleteAccount } from '../../domain/erasure/erasures.js';
import { acceptInvitation, lookAtInvitation } from '../../domain/people/invitations.js';
import { PASSWORD_MAX_LENGTH } from '../../domain/people/passwords.js';
import { signIn, signOut } from '../../domain/people/signIn.js';
import { requireSameTimeline } from '../../domain/timeline/cursors.js';
import { isoTime } from '../../domain/times.js';
import { toStaffUser } from '../wire.js';
import { callerOf, requireSignIn, seenBy, tokenOf } from './caller.js';
import { ignoreBodies } from './noBody.js';

const LOGIN = {
  operationId: 'signIn',
  summary: 'Sign in with an e-mail address and password',
  body: object({ email: text(320), password: text(PASSWORD_MAX_LENGTH) }),
  response: { 200: SIGNED_IN },
};
const INVITE = {
  operationId: 'acceptInvitation',
  summary: 'Accept an invitation, for the account that is signed in or for a new one',
  body: ACCEPTANCE,
  response: { 200: SIGNED_IN },
};
const LOOK = {
  operationId: 'lookAtInvitation',
  summary: 'What an invitation offers, without spending it',
  body: object(INVITE_SECRET),
  response: { 200: OFFER },
};
const LOGOUT = { operationId: 'signOut', summary: 'End this token' };
const DELETION = { operationId: 'deleteOwnAccount', summary: "Delete the caller's account" };

/** @param {Awaited<ReturnType<typeof lookAtInvitation>>} found */
function toOffer(found) {
  if (found.state !== 'open') return found;
  const { state, org, isLead, isForAll, joins } = found;
  const doors = found.doors.map(({ session, event }) => ({
    sessionId: session.id,
    doorLabel: session.doorLabel,
    eventName: event.name,
    opensAt: isoTime(session.opensAt),
    closesAt: isoTime(session.closesAt),
    timezone: event.timezone,
  }));
  return { state, organizer: org.name, isLead, allEvents: isForAll, joins, doors };
}

/** @type {import('../app.js').Routes} */
export function accountRoutes(api, context) {
  const { db, now } = context;

  api.post('/auth/login', { schema: LOGIN }, async (request, reply) => {
    const { email, password } = /** @type {{email: string, password: string}} */ (request.body);
    const connection = new AbortController();
    reply.raw.once('close', () => connection.abort());
    const { token, user } = await signIn(db, { email, password, left: connection.signal }, now);
    return { token, user: toStaffUser(user) };
  });

  api.post('/auth/invite', { schema: INVITE }, async (request) => {
    const { doorReceipt, ...body } = /** @type {import('../../../rules/api.js').Acceptance} */ (
      request.body
    );
    const former = (await receiptsOf(db)).openDoor(doorReceipt)?.staff;
    const { token, user } = await acceptInvitation(
      db,
      { ...body, former, token: tokenOf(request) },
      now(),
    );
    return { token, user: toStaffUser(user) };
  });

  api.post('/auth/invite/look', { schema: LOOK }, async (request) => {
    const { invite } = /** @type {{invite: string}} */ (request.body);
    return toOffer(await lookAtInvitation(db, { invite, token: tokenOf(request) }, now()));
  });

  api.register(async (leaving) => {
    ignoreBodies(leaving);
    leaving.addHook('onRequest', requireSignIn(context, { evenIfInactive: true }));

    leaving.post('/auth/logout', { schema: LOGOUT }, async (request, reply) => {
      await signOut(db, callerOf(request).tokenHash);
      return reply.code(204).send();
    });

    leaving.delete('/me', { schema: DELETION }, async (request, reply) => {
      const { userId, orgId } = callerOf(request);
      // The phone is about to wipe its scans, which a restored server may lack.
      await requireSameTimeline(db, orgId, seenBy(request));
      await deleteAccount(db, userId);
      return reply.code(204).send();
    });
  });
}
