import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { ASSIGNMENT, CHANGES, ID, SESSION_CONFLICT, SNAPSHOT } from '../../../rules/api.js';
import { listOf, object, STRING } from '../../../rules/schema.js';
import { sessionConflicts } from '../../domain/checkIn/counts.js';
import { readDoors, readNews } from '../../domain/checkIn/news.js';
import { receiptsOf } from '../../domain/checkIn/receipts.js';
import { requireListAccess } from '../../domain/people/access.js';
import { requireSameTimeline } from '../../domain/timeline/cursors.js';
import { isoTime } from '../../domain/times.js';
import { toScanResult, toSessionConflict } from '../scanReplies.js';
import { createSnapshots } from '../snapshots.js';
import { toAssignment, toListedTicket } from '../wire.js';
import { callerOf, phoneOf, requireSignIn, seenBy } from './caller.js';

/** @import {FastifyRequest as Request} from 'fastify' */

const JSON_TYPE = 'application/json; charset=utf-8';
const ACCEPTS_GZIP = /(^|,)\s*gzip\s*(?!\s*;\s*q=0(\.0*)?\s*(,|$))(;|,|$)/i;
/** A shorter reply fits a packet or two as it is. */
const WORTH_COMPRESSING = 4096;
const compress = promisify(gzip);

const BY_ID = object({ id: ID });

const GET_SESSIONS = {
  operationId: 'listOwnSessions',
  summary: "The caller's sessions, with a lead's counts",
  response: { 200: listOf(ASSIGNMENT) },
};
const GET_SNAPSHOT = {
  operationId: 'getSnapshot',
  summary: "All of the event's tickets, and a cursor",
  params: BY_ID,
  response: { 200: SNAPSHOT },
};
const GET_CHANGES = {
  operationId: 'getChanges',
  summary: "What is new at the session's event: tickets, doors, counts, scans and conflicts",
  params: BY_ID,
  querystring: object({}, { after: STRING, known: { ...STRING, pattern: '^\\d{1,15}$' } }),
  response: { 200: CHANGES },
};
const GET_CONFLICTS = {
  operationId: 'listConflicts',
  summary: "List a session's conflicts from all phones, for a lead",
  params: BY_ID,
  response: { 200: object({ conflicts: listOf(SESSION_CONFLICT) }) },
};

/** @param {Request} request */
const userAndDoorIn = (request) => ({
  userId: callerOf(request).userId,
  sessionId: /** @type {{id: string}} */ (request.params).id,
});

/** @param {Request} request */
const acceptsGzip = ({ headers }) => ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');

/** @type {import('../app.js').Routes} */
export function sessionRoutes(api, context) {
  const { db, now } = context;
  const snapshotOf = createSnapshots(context);

  /** @param {Request} request */
  const sameTimeline = (request) =>
    requireSameTimeline(db, callerOf(request).orgId, seenBy(request));
  // Phones poll these, and must not be told Online by a server that cannot record a scan.
  const onRequest = [requireSignIn(context), sameTimeline, async () => db.checkWritable()];

  api.get('/sessions', { onRequest, schema: GET_SESSIONS }, async (request) => {
    const receipts = await receiptsOf(db);
    const doors = await readDoors(db, { userId: callerOf(request).userId }, now());
    return doors.map((door) => toAssignment(door, receipts, now()));
  });

  api.get(
    '/sessions/:id/conflicts',
    { onRequest: requireSignIn(context), schema: GET_CONFLICTS },
    async (request) => ({
      conflicts: (await sessionConflicts(db, userAndDoorIn(request), now())).map(toSessionConflict),
    }),
  );

  api.get('/sessions/:id/snapshot', { onRequest, schema: GET_SNAPSHOT }, async (request, reply) => {
    const { userId, sessionId } = userAndDoorIn(request);
    const gzipped = await snapshotOf(
      (await requireListAccess(db, userId, sessionId, now())).eventId,
    );
    reply.type(JSON_TYPE).header('vary', 'accept-encoding');
    if (!acceptsGzip(request)) return reply.send(pipeline(gzipped, createGunzip(), () => {}));
    return reply.header('content-encoding', 'gzip').send(gzipped);
  });

  api.get('/sessions/:id/changes', { onRequest, schema: GET_CHANGES }, async (request, reply) => {
    const takenAt = isoTime(now());
    const { after, known } = /** @type {{after?: string, known?: string}} */ (request.query);
    const asked = {
      ...userAndDoorIn(request),
      after,
      known: known === undefined ? known : Number(known),
      deviceId: phoneOf(request)?.deviceId,
    };
    const receipts = await receiptsOf(db);
    const { door, doors, tickets, scans, conflicts, ...news } = await readNews(db, asked, now());
    /** @type {import('../../../rules/api.js').Changes} */
    const changes = {
      ...news,
      takenAt,
      tickets: tickets.map(toListedTicket),
      assignment: toAssignment(door, receipts, now()),
      assignments: doors.map((one) => toAssignment(one, receipts, now())),
      scans: scans?.map((scan) => toScanResult(scan, receipts)),
      conflicts: conflicts?.map(toSessionConflict),
    };
    const json = JSON.stringify(changes);
    reply.type(JSON_TYPE).header('vary', 'accept-encoding');
    if (json.length < WORTH_COMPRESSING || !acceptsGzip(request)) return reply.send(json);
    return reply.header('content-encoding', 'gzip').send(await compress(json));
  });
}
