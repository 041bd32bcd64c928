import { ORG_HEADER, parsePhoneReport, PHONE_HEADER, SEEN_HEADER } from '../../../rules/headers.js';
import { hasOrg } from '../../domain/events/orgs.js';
import { recordPhoneReport } from '../../domain/people/phones.js';
import { hashToken, identify } from '../../domain/people/tokens.js';
import { findLostEvents } from '../../domain/timeline/cursors.js';
import { Refusal } from '../../refusal.js';

/** @import {FastifyRequest as Request} from 'fastify' */
/** @import {Caller} from '../../domain/people/tokens.js' */

const BEARER = /^Bearer +(\S+)$/i;

/** @param {Request} request */
export const tokenOf = (request) => BEARER.exec(request.headers.authorization ?? '')?.[1];

/** @param {Request} request */
export const tokenHashOf = (request) => hashToken(tokenOf(request) ?? '');

/** @param {Request} request */
export const seenBy = (request) => request.headers[SEEN_HEADER];

/** @param {Request} request */
export const phoneOf = (request) => parsePhoneReport(request.headers[PHONE_HEADER]);

/**
 * A token that is unknown here may be of another database, or have been lost in a restore. Its phone
 * must learn that, since it may hold the only copy of its scans.
 * @param {import('../app.js').Context['db']} db
 * @param {Request} request
 * @param {unknown} error
 */
export async function explainRefusal(db, request, error) {
  if (!(error instanceof Refusal) || error.kind !== 'unauthorized') return error;
  const orgId = request.headers[ORG_HEADER];
  if (orgId && !(await hasOrg(db, String(orgId)))) {
    const message =
      "This server's database does not have the organization that a phone is signed in to.";
    return new Refusal('unavailable', message, { code: 'other_database' });
  }
  const eventIds = await findLostEvents(db, seenBy(request));
  if (eventIds.length > 0) error.details.eventIds = eventIds;
  return error;
}

/**
 * Makes an `onRequest` hook, so that a stranger is refused before the body is read.
 * @param {import('../app.js').Context} context
 * @param {{evenIfInactive?: boolean}} [leniency]
 */
export function requireSignIn({ db, now }, leniency) {
  return async (/** @type {Request} */ request) => {
    const caller = await identify(db, tokenHashOf(request), now(), leniency);
    if (caller instanceof Refusal) throw await explainRefusal(db, request, caller);
    request.setDecorator('caller', caller);
    const report = phoneOf(request);
    // No call waits or fails for this, and the phone's next one says it again.
    if (report) recordPhoneReport(db, caller, report, now()).catch(() => {});
  };
}

/**
 * @param {Request} request
 * @returns {Caller}
 */
export const callerOf = (request) => request.getDecorator('caller');
