import { markSettled, sessionConflicts } from '../../domain/checkIn/counts.js';
import { createValidator } from '../../domain/checkIn/liveScans.js';
import { undoScan } from '../../domain/checkIn/undo.js';
import { uploadScans } from '../../domain/checkIn/uploads.js';
import { findErasures } from '../../domain/erasure/guests.js';
import { toAnswer, toBatchResult, toSessionConflict, toValidateReply } from '../scanReplies.js';
import { callerOf, requireSignIn, seenBy, tokenHashOf } from './caller.js';
import { BATCH, BATCH_ITEM, CONFLICTS, ERASURES, SETTLE, UNDO, VALIDATE } from './scanSchemas.js';

/** @import {FastifyRequest as Request} from 'fastify' */

const BATCH_BODY_LIMIT = 1024 * 1024;

/** @param {Request} request */
const idIn = (request) => /** @type {{id: string}} */ (request.params).id;

/** @type {import('../app.js').Routes} */
export function scanRoutes(api, context) {
  const { db, now } = context;
  const validate = createValidator(context);
  const onRequest = requireSignIn(context);

  // The token is checked inside the shared transaction: a read of its own costs a tenth of the rate.
  api.post('/scans/validate', { schema: VALIDATE, attachValidation: true }, async (request) => {
    if (request.validationError) {
      await onRequest(request);
      throw request.validationError;
    }
    const scan = /** @type {import('../../../rules/api.js').ScanRequest} */ (request.body);
    const tokenHash = tokenHashOf(request);
    return toValidateReply(await validate({ tokenHash, seen: seenBy(request), request: scan }));
  });

  const batch = {
    onRequest: requireSignIn(context, { evenIfInactive: true }),
    schema: BATCH,
    bodyLimit: BATCH_BODY_LIMIT,
  };
  api.post('/scans/batch', batch, async (request) => {
    const { scans } = /** @type {{scans: any[]}} */ (request.body);
    const isItem = request.compileValidationSchema(BATCH_ITEM);
    const items = scans.map((scan) => (isItem(scan) ? scan : null));
    const { answers, closedSessionIds } = await uploadScans(db, callerOf(request), items, {
      now,
      seen: seenBy(request),
    });
    const results = scans.map((scan, index) => toBatchResult(scan?.scanId, answers[index]));
    return { results, closedSessionIds };
  });

  api.post('/scans/:id/undo', { onRequest, schema: UNDO }, async (request) => {
    const seen = seenBy(request);
    return toAnswer(await undoScan(db, callerOf(request), idIn(request), { now, seen }));
  });

  // A phone must hear this even when its account is gone. The ids are random, and name nobody.
  api.post('/erasures', { schema: ERASURES }, async (request) => {
    const { ids } = /** @type {{ids: string[]}} */ (request.body);
    return { erased: await findErasures(db, ids) };
  });

  api.post('/scans/:id/settle', { onRequest, schema: SETTLE }, async (request, reply) => {
    await markSettled(db, callerOf(request).userId, idIn(request), now());
    return reply.code(204).send();
  });

  api.get('/sessions/:id/conflicts', { onRequest, schema: CONFLICTS }, async (request) => {
    const conflicts = await sessionConflicts(db, callerOf(request).userId, idIn(request), now());
    return { conflicts: conflicts.map(toSessionConflict) };
  });
}
