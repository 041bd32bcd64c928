import { sessionStatus } from '../../../../rules/sessionStatus.js';
import {
  eventOf,
  putEvent,
  putSession,
  putStaff,
  sessionOf,
  staffOf,
} from '../../../domain/events/platform.js';
import { parseTimezone } from '../../../domain/events/timezones.js';
import { assign, revoke } from '../../../domain/people/assignments.js';
import { isoTime, parseTime } from '../../../domain/times.js';
import { addressOf } from '../caller.js';
import { ignoreBodies } from '../noBody.js';
import { DELETE_ASSIGNMENT, PUT_ASSIGNMENT, PUT_EVENT, PUT_SESSION, PUT_STAFF } from './schemas.js';
import { unknownField } from './unknownFields.js';

const SESSION = '/events/:eventRef/sessions/:sessionRef';
const ASSIGNMENT = `${SESSION}/staff/:email`;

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

/** @type {import('../../app.js').Routes} */
export function setUpRoutes(api, { db, now }) {
  api.put('/events/:eventRef', strictly(PUT_EVENT), async (request) => {
    const { orgId, eventRef } = addressOf(request);
    const body = /** @type {any} */ (request.body);
    const { name, venueLabel, barcode } = body;
    const timezone = parseTimezone(body.timezone);
    const [startsAt, endsAt] = [body.startsAt, body.endsAt].map((time) =>
      parseTime(time, timezone, now()),
    );
    const fields = { name, venueLabel, barcode, timezone, startsAt, endsAt };
    const event = await putEvent(db, { orgId, ref: eventRef }, fields);
    return { ...event, startsAt: isoTime(event.startsAt), endsAt: isoTime(event.endsAt) };
  });

  api.put(SESSION, strictly(PUT_SESSION), async (request) => {
    const { orgId, eventRef, sessionRef } = addressOf(request);
    const { doorLabel, opensAt, closesAt, admits, checkpoint } = /** @type {any} */ (request.body);
    const event = await eventOf(db, orgId, eventRef);
    const time = now();
    const changes = {
      doorLabel,
      opensAt: opensAt === undefined ? undefined : parseTime(opensAt, event.timezone, time),
      closesAt: closesAt === undefined ? undefined : parseTime(closesAt, event.timezone, time),
      admits: admits === null ? [] : admits,
      checkpoint: checkpoint === null ? '' : checkpoint,
    };
    const session = await putSession(db, { eventId: event.id, ref: sessionRef }, changes, time);
    return {
      ...session,
      opensAt: isoTime(session.opensAt),
      closesAt: isoTime(session.closesAt),
      status: sessionStatus(session.opensAt, session.closesAt, time),
      checkpoint: session.checkpoint || null,
    };
  });

  api.put('/staff/:email', strictly(PUT_STAFF), async (request) => {
    const user = await putStaff(db, addressOf(request), /** @type {any} */ (request.body));
    return { id: user.id, orgId: user.orgId, email: user.email, displayName: user.displayName };
  });

  /** @param {import('fastify').FastifyRequest} request */
  async function pairOf(request) {
    const { orgId, eventRef, sessionRef, email } = addressOf(request);
    const event = await eventOf(db, orgId, eventRef);
    const session = await sessionOf(db, event.id, sessionRef);
    const user = await staffOf(db, orgId, email);
    return { sessionId: session.id, userId: user.id, email: user.email };
  }

  api.put(ASSIGNMENT, strictly(PUT_ASSIGNMENT), async (request) => {
    const { isLead } = /** @type {{isLead: boolean}} */ (request.body);
    const assignment = { ...(await pairOf(request)), isLead };
    return { id: await assign(db, assignment, now()), ...assignment };
  });

  api.register(async (bodiless) => {
    ignoreBodies(bodiless);
    bodiless.delete(ASSIGNMENT, { schema: DELETE_ASSIGNMENT }, async (request, reply) => {
      await revoke(db, await pairOf(request), now());
      return reply.code(204).send();
    });
  });
}
