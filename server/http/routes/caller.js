import { hashToken, SIGN_IN_AGAIN } from '../../domain/access.js';
import { findTokenOwner } from '../../db/tokens.js';
import { HttpError } from '../httpError.js';

/** @typedef {import('fastify').FastifyRequest} Request */
/** @typedef {{userId: string, tokenHash: string}} Caller */
/** @typedef {{evenIfInactive?: boolean}} Leniency */

const BEARER = /^Bearer +(\S+)$/i;

export const noAccess = () => new HttpError(403, 'You have no access to this session.');

/**
 * @param {import('../../db/queries.js').Queries} db
 * @param {Request} request
 * @param {number} now
 * @param {Leniency} [leniency]
 * @returns {Promise<Caller | HttpError>} A refusal is not thrown, which would undo a shared commit.
 */
export async function identify(db, request, now, { evenIfInactive = false } = {}) {
  const tokenHash = hashToken(BEARER.exec(request.headers.authorization ?? '')?.[1] ?? '');
  const owner = await findTokenOwner(db, tokenHash, now);
  if (!owner) return new HttpError(401, SIGN_IN_AGAIN, { 'www-authenticate': 'Bearer' });
  if (!owner.orgActive && !evenIfInactive) return new HttpError(403, 'Organizer account inactive');
  return { userId: owner.userId, tokenHash };
}

/**
 * Makes an `onRequest` hook, so that a stranger is refused before the body is read.
 * @param {import('../app.js').Context} context
 * @param {Leniency} [leniency]
 */
export function requireSignIn({ db, now }, leniency) {
  return async (/** @type {Request} */ request) => {
    const caller = await identify(db, request, now(), leniency);
    if (caller instanceof HttpError) throw caller;
    request.setDecorator('caller', caller);
  };
}

/**
 * @param {Request} request
 * @returns {Caller}
 */
export const callerOf = (request) => request.getDecorator('caller');
