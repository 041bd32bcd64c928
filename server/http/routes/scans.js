import { isGreen } from '../../../rules/verdict.js';
import { canScan } from '../../domain/access.js';
import { findDoor, wasRevokedAt } from '../../db/assignments.js';
import { HttpError } from '../httpError.js';
import { recordScan } from '../../domain/checkIn.js';
import { toFirstScan, toTicketDetails } from '../wire.js';
import { callerOf, identify, noAccess, requireSignIn } from './caller.js';
import { BATCH, BATCH_ITEM, SCAN } from './schemas.js';

/** @typedef {import('../../db/queries.js').Queries} Queries */
/** @typedef {import('../../../rules/api.js').ScanRequest} ScanRequest */
/** @typedef {import('../../../rules/api.js').BatchItem} BatchItem */
/** @typedef {import('../../domain/checkIn.js').Recorded} Recorded */
/** @typedef {{door: import('../../db/assignments.js').Door, recorded: Recorded | null, isOpen: boolean}} Handled */

const BATCH_BODY_LIMIT = 1024 * 1024;

/** @type {import('../app.js').Routes} */
export function scanRoutes(api, context) {
  const { db, now, announce } = context;

  /** @param {Handled | null} handled */
  function announceCheckin(handled) {
    if (handled?.recorded?.checkin) announce(handled.door.eventId, handled.recorded.checkin);
  }

  // The token is checked inside the shared transaction: a read of its own costs a tenth of the rate.
  const validate = { schema: { body: SCAN }, attachValidation: true };
  api.post('/scans/validate', validate, async (request) => {
    const scan = /** @type {ScanRequest} */ (request.body);
    const handled = await db.transaction(async (tx) => {
      const caller = await identify(tx, request, now());
      if (caller instanceof HttpError) return caller;
      return request.validationError ?? decideLive(tx, caller.userId, scan, now());
    });
    if (handled instanceof Error) throw handled;
    if (!handled) throw noAccess();
    if (!handled.recorded) throw new HttpError(409, 'This scan id is already in use.');
    announceCheckin(handled);
    return toValidateReply(handled.recorded, handled.isOpen);
  });

  const batch = {
    onRequest: requireSignIn(context, { evenIfInactive: true }),
    schema: { body: BATCH },
    bodyLimit: BATCH_BODY_LIMIT,
  };
  api.post('/scans/batch', batch, async (request) => {
    const { scans } = /** @type {{scans: any[]}} */ (request.body);
    const { userId } = callerOf(request);
    const isItem = request.compileValidationSchema(BATCH_ITEM);
    const handled = await db.transaction(async (tx) => {
      const items = [];
      for (const scan of scans) {
        items.push(isItem(scan) ? await acceptUpload(tx, userId, scan, now()) : null);
      }
      return items;
    });
    handled.forEach(announceCheckin);

    const closed = scans.filter((_, index) => handled[index]?.isOpen === false);
    return {
      results: scans.map((scan, index) => toBatchResult(scan?.scanId, handled[index]?.recorded)),
      closedSessionIds: [...new Set(closed.map((scan) => scan.sessionId))],
    };
  });
}

/**
 * A guest is at the door now, so the door must be open now.
 * @param {Queries} tx
 * @param {string} userId
 * @param {ScanRequest} request
 * @param {number} now
 * @returns {Promise<Handled | null>}
 */
async function decideLive(tx, userId, request, now) {
  const door = await findDoor(tx, userId, request.sessionId);
  if (!door) return null;
  const isOpen = canScan(door, now);
  const recorded = await recordScan(tx, { request, userId, door, hasAccess: isOpen, now });
  return { door, recorded, isOpen };
}

/**
 * The guest is already inside, so the scan counts unless it was made without an assignment.
 * @param {Queries} tx
 * @param {string} userId
 * @param {BatchItem} request
 * @param {number} now
 * @returns {Promise<Handled | null>}
 */
async function acceptUpload(tx, userId, request, now) {
  const door = await findDoor(tx, userId, request.sessionId);
  if (!door) return null;
  const hasAccess = !(await wasRevokedAt(tx, door, Math.min(Date.parse(request.scannedAt), now)));
  const shown = request.outcome ?? 'provisional';
  const recorded = await recordScan(tx, { request, userId, door, hasAccess, shown, now });
  return { door, recorded, isOpen: canScan(door, now) };
}

/**
 * @param {Recorded} recorded
 * @param {boolean} isOpen
 * @returns {import('../../../rules/api.js').ValidateReply}
 */
function toValidateReply(recorded, isOpen) {
  const { scan, ticket } = recorded;
  // Or someone who has lost access could upload a code, and replay its scan id to learn the name.
  const mayLearnName = isOpen || scan.mode === 'online';
  return {
    outcome: scan.serverOutcome,
    ticket: ticket && mayLearnName ? toTicketDetails(ticket) : undefined,
    firstScan: toFirstScan(recorded),
  };
}

/**
 * @param {any} sentId
 * @param {Recorded | null} [recorded]
 * @returns {import('../../../rules/api.js').BatchResult}
 */
function toBatchResult(sentId, recorded) {
  // An object could be nested too deeply to write back.
  const scanId = sentId === undefined || typeof sentId === 'object' ? null : sentId;
  if (!recorded) return { scanId, serverOutcome: 'unknown' };
  const { scan, ticket } = recorded;
  const turnedAway = ticket && scan.checkedIn && !isGreen(scan.outcome);
  return {
    scanId,
    serverOutcome: scan.serverOutcome,
    firstScan: toFirstScan(recorded),
    ticket: turnedAway ? toTicketDetails(ticket) : undefined,
  };
}
