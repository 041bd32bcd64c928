import { sessionStatus } from '../../../../rules/sessionStatus.js';
import { deleteAccount, deleteEvent } from '../../../domain/erasure/erasures.js';
import { parseTimezone } from '../../../domain/events/timezones.js';
import { doorsAndStaffOf } from '../../../domain/organizerApi/reading.js';
import {
  putAssignment,
  putEvent,
  putSession,
  putStaff,
  removeAssignment,
  sessionOf,
  staffOf,
} from '../../../domain/organizerApi/setUp.js';
import { cancelInvitations, invitationLink, invite } from '../../../domain/people/invitations.js';
import { eventsOf } from '../../../domain/reports/organization.js';
import { isoTime, parseTime } from '../../../domain/times.js';
import { Refusal } from '../../../refusal.js';
import { ignoreBodies } from '../noBody.js';
import { addressOf, eventIn } from './path.js';
import { unknownField } from './unknownFields.js';
import * as schemas from './schemas.js';

/** @import {FastifyRequest as Request} from 'fastify' */

const EVENT = '/events/:eventRef';
const SESSION = `${EVENT}/sessions/:sessionRef`;
const STAFF = '/staff/:email';
const ASSIGNMENT = SESSION + STAFF;

/**
 * @param {{body: {properties: object}, response: {200: {properties: object}}}} schema
 * @returns {import('fastify').RouteShorthandOptions}
 */
const strictly = (schema) => ({
  schema,
  async preHandler({ body }) {
    const refusal = unknownField(/** @type {object} */ (body), schema.body, schema.response[200]);
    if (refusal) throw refusal;
  },
});

/**
 * @template T
 * @param {Promise<T>} record
 */
const ifStored = (record) =>
  record.catch((error) => {
    if (error instanceof Refusal && error.kind === 'not_found') return null;
    throw error;
  });

/** @param {import('../../../db/events.js').Event} event */
const toEvent = (event) => ({
  ...event,
  startsAt: isoTime(event.startsAt),
  endsAt: isoTime(event.endsAt),
});

/**
 * @param {import('../../../db/sessions.js').Session} session
 * @param {number} now
 */
const toSession = (session, now) => ({
  ...session,
  opensAt: isoTime(session.opensAt),
  closesAt: isoTime(session.closesAt),
  status: sessionStatus(session.opensAt, session.closesAt, now),
  checkpoint: session.checkpoint || null,
});

/** @type {import('../../app.js').Routes} */
export function setUpRoutes(api, { db, now }) {
  /** @type {(request: Request) => ReturnType<typeof sessionOf>} */
  const sessionIn = async (request) =>
    sessionOf(db, (await eventIn(db, request)).id, addressOf(request).sessionRef);

  /** @type {(request: Request) => ReturnType<typeof staffOf>} */
  const staffIn = (request) => staffOf(db, addressOf(request).orgId, addressOf(request).email);

  /** @param {Request} request */
  async function pairIn(request) {
    const [session, user] = [await sessionIn(request), await staffIn(request)];
    return { sessionId: session.id, userId: user.id, email: user.email };
  }

  api.get('/events', { schema: schemas.GET_EVENTS }, async (request) => ({
    events: (await eventsOf(db, addressOf(request).orgId)).map(toEvent),
  }));

  api.get(EVENT, { schema: schemas.GET_EVENT }, async (request) => {
    const event = await eventIn(db, request);
    const { sessions, assignments } = await doorsAndStaffOf(db, event.id);
    return {
      ...toEvent(event),
      sessions: sessions.map((session) => toSession(session, now())),
      staff: assignments.map((held) => ({
        ...held,
        isLead: held.isLead === 1,
        revoked: held.revokedAt !== null,
      })),
    };
  });

  api.put(EVENT, strictly(schemas.PUT_EVENT), async (request) => {
    const { orgId, eventRef } = addressOf(request);
    const body = /** @type {any} */ (request.body);
    const { name, venueLabel, barcode, daily } = body;
    const timezone = parseTimezone(body.timezone);
    const stored = await ifStored(eventIn(db, request));
    const startsAt = parseTime(body.startsAt, timezone, now(), stored?.startsAt);
    const endsAt = parseTime(body.endsAt, timezone, now(), stored?.endsAt);
    const fields = { name, venueLabel, barcode, daily, timezone, startsAt, endsAt };
    return toEvent(await putEvent(db, { orgId, ref: eventRef }, fields));
  });

  api.put(SESSION, strictly(schemas.PUT_SESSION), async (request) => {
    const { sessionRef } = addressOf(request);
    const body = /** @type {any} */ (request.body);
    const { doorLabel, admits, checkpoint, exit, reentry } = body;
    const event = await eventIn(db, request);
    const stored = await ifStored(sessionOf(db, event.id, sessionRef));
    const time = now();
    const [opensAt, closesAt] = /** @type {const} */ (['opensAt', 'closesAt']).map((field) =>
      body[field] === undefined
        ? undefined
        : parseTime(body[field], event.timezone, time, stored?.[field]),
    );
    const changes = {
      doorLabel,
      opensAt,
      closesAt,
      admits: admits === null ? [] : admits,
      checkpoint: checkpoint === null ? '' : checkpoint,
      exit,
      reentry,
    };
    const session = await putSession(db, { eventId: event.id, ref: sessionRef }, changes, time);
    return toSession(session, time);
  });

  api.put(STAFF, strictly(schemas.PUT_STAFF), async (request) => {
    const user = await putStaff(db, addressOf(request), /** @type {any} */ (request.body));
    return { id: user.id, orgId: user.orgId, email: user.email, displayName: user.displayName };
  });

  api.put(ASSIGNMENT, strictly(schemas.PUT_ASSIGNMENT), async (request) => {
    const { isLead } = /** @type {{isLead: boolean}} */ (request.body);
    const { email, ...pair } = await pairIn(request);
    return { email, ...pair, ...(await putAssignment(db, { ...pair, isLead }, now())) };
  });

  api.post(`${EVENT}/invitations`, strictly(schemas.POST_INVITATIONS), async (request) => {
    const { sessions, count, isLead } = /** @type {any} */ (request.body);
    const event = await eventIn(db, request);
    const sessionIds = [];
    for (const ref of sessions) sessionIds.push((await sessionOf(db, event.id, ref)).id);
    const secrets = await invite(db, { sessionIds, count, isLead }, now());
    return {
      invitations: secrets.map((secret) => ({ invite: secret, path: invitationLink('', secret) })),
    };
  });

  api.register(async (bodiless) => {
    ignoreBodies(bodiless);
    /** @type {(path: string, schema: object, remove: (request: Request) => Promise<unknown>) => unknown} */
    const addDelete = (path, schema, remove) =>
      bodiless.delete(path, { schema }, async (request, reply) => {
        await remove(request);
        return reply.code(204).send();
      });

    addDelete(ASSIGNMENT, schemas.DELETE_ASSIGNMENT, async (request) =>
      removeAssignment(db, await pairIn(request), now()),
    );
    addDelete(`${SESSION}/invitations`, schemas.DELETE_INVITATIONS, async (request) =>
      cancelInvitations(db, (await sessionIn(request)).id),
    );
    addDelete(STAFF, schemas.DELETE_STAFF, async (request) =>
      deleteAccount(db, (await staffIn(request)).id),
    );
    addDelete(EVENT, schemas.DELETE_EVENT, async (request) =>
      deleteEvent(db, (await eventIn(db, request)).id),
    );
  });
}
