import { createGunzip } from 'node:zlib';
import { findOpenDoor } from '../../domain/access.js';
import { listAssignmentsOf } from '../../db/assignments.js';
import { countScans } from '../../db/scans.js';
import { createSnapshots } from '../snapshots.js';
import { toAssignment } from '../wire.js';
import { callerOf, noAccess, requireSignIn } from './caller.js';
import { SESSION_PARAMS } from './schemas.js';

const ACCEPTS_GZIP = /(^|,)\s*gzip\s*(?!\s*;\s*q=0(\.0*)?\s*(,|$))(;|,|$)/i;

/** @type {import('../app.js').Routes} */
export function sessionRoutes(api, context) {
  const { db, now } = context;
  const onRequest = requireSignIn(context);
  const snapshotOf = createSnapshots(context);

  api.get('/sessions', { onRequest }, async (request) => {
    const assignments = [];
    for (const row of await listAssignmentsOf(db, callerOf(request).userId)) {
      const counts = row.isLead ? await countScans(db, row.sessionId) : undefined;
      assignments.push({ ...toAssignment(row, now()), counts });
    }
    return assignments;
  });

  const options = { onRequest, schema: { params: SESSION_PARAMS } };
  api.get('/sessions/:id/snapshot', options, async (request, reply) => {
    const { id } = /** @type {{id: string}} */ (request.params);
    const door = await findOpenDoor(db, callerOf(request).tokenHash, id, now());
    if (!door) throw noAccess();

    const gzipped = await snapshotOf(door.eventId);
    reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
    if (ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
      return reply.header('content-encoding', 'gzip').send(gzipped);
    }
    return reply.send(createGunzip().end(gzipped));
  });
}
