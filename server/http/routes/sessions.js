import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { PAST_AFTER } from '../../../rules/limits.js';
import { headOf, requireSameTimeline, versionOf } from '../../domain/timeline/cursors.js';
import { readChanges } from '../../domain/checkIn/ticketList.js';
import { newsFor } from '../../domain/checkIn/counts.js';
import { assignmentsOf, requireListAccess } from '../../domain/people/access.js';
import { isoTime } from '../../domain/times.js';
import { createSnapshots } from '../snapshots.js';
import { optionalTime, toAssignment, toListedTicket } from '../wire.js';
import { callerOf, requireSignIn, seenBy } from './caller.js';
import { object, SESSION_PARAMS, STRING } from './schemas.js';

/** @import {FastifyRequest as Request} from 'fastify' */

const JSON_TYPE = 'application/json; charset=utf-8';
const ACCEPTS_GZIP = /(^|,)\s*gzip\s*(?!\s*;\s*q=0(\.0*)?\s*(,|$))(;|,|$)/i;
/** A shorter reply fits a packet or two as it is. */
const WORTH_COMPRESSING = 4096;
const compress = promisify(gzip);

const SESSIONS = { summary: "The caller's sessions, with a lead's counts" };
const SNAPSHOT = { summary: "All of the event's tickets, and a cursor", params: SESSION_PARAMS };
const CHANGES = {
  summary: 'The tickets that changed after a cursor, and the session as it is now',
  params: SESSION_PARAMS,
  querystring: object({ after: STRING }),
};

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

  /** @param {Request} request */
  function accessOf(request) {
    const { id } = /** @type {{id: string}} */ (request.params);
    return requireListAccess(db, callerOf(request).userId, id, now());
  }

  /** @param {import('../../db/access.js').Access} access */
  async function withNews(access) {
    const { platformSilentSince, ...counts } = await newsFor(db, access);
    return {
      ...toAssignment(access, now()),
      ...counts,
      platformSilentSince: optionalTime(platformSilentSince),
    };
  }

  api.get('/sessions', { onRequest, schema: SESSIONS }, async (request) =>
    Promise.all(
      (await assignmentsOf(db, callerOf(request).userId, now() - PAST_AFTER)).map(withNews),
    ),
  );

  api.get('/sessions/:id/snapshot', { onRequest, schema: SNAPSHOT }, async (request, reply) => {
    const gzipped = await snapshotOf((await accessOf(request)).eventId);
    reply.type(JSON_TYPE).header('vary', 'accept-encoding');
    if (!acceptsGzip(request)) return reply.send(pipeline(gzipped, createGunzip(), () => {}));
    return reply.header('content-encoding', 'gzip').send(gzipped);
  });

  api.get('/sessions/:id/changes', { onRequest, schema: CHANGES }, async (request, reply) => {
    const takenAt = isoTime(now());
    const { eventId } = await accessOf(request);
    const after = await versionOf(
      db,
      eventId,
      /** @type {{after: string}} */ (request.query).after,
    );
    const { tickets, cursor, more } = await readChanges(
      db,
      await headOf(db, eventId),
      after,
      now(),
    );
    // Read again, so that the session is at least as new as the cursor.
    const assignment = await withNews(await accessOf(request));
    /** @type {import('../../../rules/api.js').Changes} */
    const changes = { cursor, takenAt, tickets: tickets.map(toListedTicket), more, assignment };
    const json = JSON.stringify(changes);
    reply.type(JSON_TYPE).header('vary', 'accept-encoding');
    if (json.length < WORTH_COMPRESSING || !acceptsGzip(request)) return reply.send(json);
    return reply.header('content-encoding', 'gzip').send(await compress(json));
  });
}
