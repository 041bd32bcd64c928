import { SEEN_HEADER } from '../../../rules/api.js';
import { parsePhoneReport, PHONE_HEADER } from '../../../rules/phoneReport.js';
import { withLostEvents } from '../../domain/timeline/cursors.js';
import { recordPhoneReport } from '../../domain/people/phones.js';
import { hashToken, identify } from '../../domain/people/tokens.js';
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

/**
 * Makes an `onRequest` hook, so that a stranger is refused before the body is read.
 * @param {import('../app.js').Context} context
 * @param {{evenIfInactive?: boolean}} [leniency]
 */
export function requireSignIn({ db, now }, leniency) {
  return async (/** @type {Request} */ request) => {
    const caller = await identify(db, tokenHashOf(request), now(), leniency);
    if (caller instanceof Refusal) throw await withLostEvents(db, caller, seenBy(request));
    request.setDecorator('caller', caller);
    const report = parsePhoneReport(request.headers[PHONE_HEADER]);
    // No call waits or fails for this, and the phone's next one says it again.
    if (report) recordPhoneReport(db, caller, report, now()).catch(() => {});
  };
}

/**
 * @param {Request} request
 * @returns {Caller}
 */
export const callerOf = (request) => request.getDecorator('caller');

/**
 * The key's organization, and whichever of the others the route's path has.
 * @param {Request} request
 * @returns {{orgId: string, eventRef: string, sessionRef: string, email: string}}
 */
export const addressOf = (request) => ({
  .../** @type {any} */ (request.params),
  orgId: callerOf(request).orgId,
});
