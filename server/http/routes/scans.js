import {
  ANSWER,
  BATCH_ITEM,
  BATCH_REPLY,
  ERASURES_REPLY,
  HAND_BACK_REPLY,
  HANDED_BACK,
  ID,
  SCAN_REQUEST,
  VALIDATE_REPLY,
} from '../../../rules/api.js';
import { BATCH_SIZE, ERASURE_LIMIT } from '../../../rules/limits.js';
import { listOf, object } from '../../../rules/schema.js';
import { markSettled } from '../../domain/checkIn/counts.js';
import { createValidator } from '../../domain/checkIn/liveScans.js';
import { receiptsOf } from '../../domain/checkIn/receipts.js';
import { recoverScans } from '../../domain/checkIn/recovery.js';
import { undoScan } from '../../domain/checkIn/undo.js';
import { uploadScans } from '../../domain/checkIn/uploads.js';
import { findErasures } from '../../domain/erasure/guests.js';
import { findLostEvents } from '../../domain/timeline/cursors.js';
import { createNewTicketReader } from '../../platforms/newTickets.js';
import { toAnswer, toBatchResult, toScanResult, toValidateReply } from '../scanReplies.js';
import { callerOf, explainRefusal, requireSignIn, seenBy, tokenHashOf } from './caller.js';

/** @import {FastifyRequest as Request} from 'fastify' */

const BATCH_BODY_LIMIT = 1024 * 1024;
const BY_ID = object({ id: ID });
const ANY_ITEM = { description: 'Anything else is refused alone, and the other items go on.' };

const VALIDATE = {
  operationId: 'validateScan',
  summary: 'Decide a scan, and check its ticket in if it may enter',
  body: SCAN_REQUEST,
  response: { 200: VALIDATE_REPLY },
};
const BATCH = {
  operationId: 'uploadScans',
  summary: 'Upload the scans that a door decided alone',
  body: object({
    scans: { type: 'array', items: { anyOf: [BATCH_ITEM, ANY_ITEM] }, maxItems: BATCH_SIZE },
  }),
  response: { 200: BATCH_REPLY },
};
const HAND_BACK = {
  operationId: 'handBackScans',
  summary: 'Bring back scans that a restore has lost, by their receipts',
  body: object({ scans: { ...listOf(HANDED_BACK), maxItems: BATCH_SIZE } }),
  response: { 200: HAND_BACK_REPLY },
};
const UNDO = {
  operationId: 'undoScan',
  summary: 'Take back a check-in of your own, within ten minutes',
  params: BY_ID,
  response: { 200: ANSWER },
};
const ERASURES = {
  operationId: 'findErasures',
  summary:
    'Which of some events and accounts are deleted, and which tickets of those events erased',
  body: object({ ids: { ...listOf(ID), maxItems: ERASURE_LIMIT } }),
  response: { 200: ERASURES_REPLY },
};
const SETTLE = {
  operationId: 'settleConflict',
  summary: 'Mark a conflict as followed up, for a lead of its door',
  params: BY_ID,
};

/** @param {Request} request */
const idIn = (request) => /** @type {{id: string}} */ (request.params).id;

/** @type {import('../app.js').Routes} */
export function scanRoutes(api, context) {
  const { db, now } = context;
  const validate = createValidator(context, createNewTicketReader(db));
  const onRequest = requireSignIn(context);

  // The token is checked inside the shared transaction: a read of its own costs a tenth of the rate.
  api.post('/scans/validate', { schema: VALIDATE, attachValidation: true }, async (request) => {
    if (request.validationError) {
      await onRequest(request);
      throw request.validationError;
    }
    const scan = /** @type {import('../../../rules/api.js').ScanRequest} */ (request.body);
    const receipts = await receiptsOf(db);
    try {
      const tokenHash = tokenHashOf(request);
      return toValidateReply(
        await validate({ tokenHash, seen: seenBy(request), request: scan }),
        receipts,
      );
    } catch (error) {
      throw await explainRefusal(db, request, error);
    }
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
    const receipts = await receiptsOf(db);
    const { answers, closedSessionIds } = await uploadScans(db, callerOf(request), items, {
      now,
      seen: seenBy(request),
    });
    const results = scans.map((scan, index) =>
      toBatchResult(scan?.scanId, answers[index], receipts),
    );
    return { results, closedSessionIds };
  });

  // A receipt is its own proof, and the answers name nobody.
  api.post(
    '/scans/receipts',
    { schema: HAND_BACK, bodyLimit: BATCH_BODY_LIMIT },
    async (request) => {
      const { scans } = /** @type {{scans: import('../../../rules/api.js').HandedBack[]}} */ (
        request.body
      );
      const receipts = await receiptsOf(db);
      const results = (await recoverScans(db, scans, now)).map((recorded) =>
        recorded
          ? { ...toScanResult(recorded, receipts), madeBy: recorded.scan.userId ?? undefined }
          : toBatchResult(null, null, receipts),
      );
      return { results };
    },
  );

  api.post('/scans/:id/undo', { onRequest, schema: UNDO }, async (request) => {
    const receipts = await receiptsOf(db);
    return toAnswer(
      await undoScan(db, callerOf(request), idIn(request), { now, seen: seenBy(request) }),
      receipts,
    );
  });

  // A phone must hear this even when nobody is signed in. The ids are random, and name nobody.
  api.post('/erasures', { schema: ERASURES }, async (request) => {
    const { ids } = /** @type {{ids: string[]}} */ (request.body);
    const restored = await findLostEvents(db, seenBy(request));
    return { erased: await findErasures(db, ids), ...(restored.length > 0 && { restored }) };
  });

  api.post('/scans/:id/settle', { onRequest, schema: SETTLE }, async (request, reply) => {
    await markSettled(db, callerOf(request).userId, idIn(request), now());
    return reply.code(204).send();
  });
}
