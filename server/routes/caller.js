import { hashToken, SIGN_IN_AGAIN } from '../access.js';
import { findTokenOwner } from '../db/tokens.js';
import { HttpError } from '../httpError.js';

/** @typedef {import('fastify').FastifyRequest} Request */
/** @typedef {{userId: string, tokenHash: string}} Caller */

const BEARER = /^Bearer +(\S+)$/i;

export const noAccess = () => new HttpError(403, 'You have no access to this session.');

/**
 * Makes an `onRequest` hook, so that a stranger is refused before the body is read.
 * @param {import('../app.js').Context} context
 * @param {{evenIfInactive?: boolean}} [options]
 */
export function requireSignIn({ db, now }, { evenIfInactive = false } = {}) {
  return async (/** @type {Request} */ request) => {
    const tokenHash = hashToken(BEARER.exec(request.headers.authorization ?? '')?.[1] ?? '');
    const owner = await findTokenOwner(db, tokenHash, now());
    if (!owner) throw new HttpError(401, SIGN_IN_AGAIN, { 'www-authenticate': 'Bearer' });
    if (!owner.orgActive && !evenIfInactive) throw new HttpError(403, 'Organizer account inactive');
    request.setDecorator('caller', { userId: owner.userId, tokenHash });
  };
}

/**
 * @param {Request} request
 * @returns {Caller}
 */
export const callerOf = (request) => request.getDecorator('caller');
