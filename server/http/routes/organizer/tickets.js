import { eventOf, readScansAfter } from '../../../domain/events/platform.js';
import { PUSH_LIMIT, pushTickets } from '../../../domain/tickets/platformTickets.js';
import { Refusal } from '../../../refusal.js';
import { addressOf } from '../caller.js';
import { GET_SCANS, PUSH_TICKETS, PUSHED_TICKET } from './schemas.js';
import { unknownField } from './unknownFields.js';

/** Room for a full batch whose every character is written as an escape. */
const PUSH_BODY_LIMIT = 6 * 1024 * 1024;

/** @type {import('../../app.js').Routes} */
export function ticketRoutes(api, { db, now }) {
  // The schema stops at the first bad item, and a refusal is to name them all.
  const push = { schema: PUSH_TICKETS, attachValidation: true, bodyLimit: PUSH_BODY_LIMIT };
  api.post('/events/:eventRef/tickets', push, async (request) => {
    const { orgId, eventRef } = addressOf(request);
    const event = await eventOf(db, orgId, eventRef);
    const tickets = /** @type {any} */ (request.body)?.tickets;
    if (!Array.isArray(tickets) || tickets.length > PUSH_LIMIT) throw request.validationError;
    const isTicket = request.compileValidationSchema(PUSHED_TICKET);
    const items = tickets.map((item) => shapeRefusal(item, isTicket) ?? item);
    return pushTickets(db, event, items, now);
  });

  api.get('/events/:eventRef/scans', { schema: GET_SCANS }, async (request) => {
    const { orgId, eventRef } = addressOf(request);
    const { after } = /** @type {{after?: string}} */ (request.query);
    return readScansAfter(db, (await eventOf(db, orgId, eventRef)).id, after);
  });
}

/**
 * @param {any} item
 * @param {ReturnType<import('fastify').FastifyRequest['compileValidationSchema']>} isTicket
 */
function shapeRefusal(item, isTicket) {
  if (!isTicket(item)) {
    const [{ instancePath, message, params }] = /** @type {any[]} */ (isTicket.errors);
    const choices = params.allowedValues ? `: ${params.allowedValues.join(', ')}` : '';
    return new Refusal('invalid', `${instancePath.slice(1) || 'A ticket'} ${message}${choices}.`);
  }
  return unknownField(item, PUSHED_TICKET);
}
