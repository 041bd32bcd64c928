import { callerOf } from '../caller.js';

/**
 * The key's organization, and whichever of the others the route's path has.
 * @param {import('fastify').FastifyRequest} request
 * @returns {{orgId: string, eventRef: string, sessionRef: string, email: string}}
 */
export const addressOf = (request) => ({
  .../** @type {any} */ (request.params),
  orgId: callerOf(request).orgId,
});
