import { eventOf } from '../../../domain/organizerApi/setUp.js';
import { callerOf } from '../caller.js';

/** @import {FastifyRequest as Request} from 'fastify' */

/**
 * The key's organization, and whichever of the others the route's path has.
 * @param {Request} request
 * @returns {{orgId: string, eventRef: string, sessionRef: string, email: string}}
 */
export const addressOf = (request) => ({
  .../** @type {any} */ (request.params),
  orgId: callerOf(request).orgId,
});

/** @type {(db: import('../../../db/queries.js').Queries, request: Request) => ReturnType<typeof eventOf>} */
export const eventIn = (db, request) =>
  eventOf(db, addressOf(request).orgId, addressOf(request).eventRef);
