import { publicStatus } from '../../../../rules/verdict.js';
import { eraseTicket } from '../../../domain/erasure/guests.js';
import {
  PUSH_ENTRY_LIMIT,
  PUSH_LIMIT,
  pushTickets,
} from '../../../domain/organizerApi/pushedTickets.js';
import { readScansAfter, readTicketsAfter } from '../../../domain/organizerApi/reading.js';
import { resolveTicket } from '../../../domain/tickets/tickets.js';
import { isoTime, isoTimeOrNull } from '../../../domain/times.js';
import { Refusal } from '../../../refusal.js';
import { limitValues, takeTurns } from './largeBodies.js';
import { eventIn } from './path.js';
import {
  ENTRY,
  ERASE_GUEST,
  GET_SCANS,
  GET_TICKETS,
  PUSH_TICKETS,
  PUSHED_ENTRY,
  PUSHED_TICKET,
  TICKET,
} from './schemas.js';
import { unknownField } from './unknownFields.js';

/** @import {FastifyRequest as Request} from 'fastify' */

const TICKETS = '/events/:eventRef/tickets';

const PUSH_BODY_LIMIT = 6 * 1024 * 1024;
/** @param {{properties: object}} schema */
const valuesIn = (schema) => Object.keys(schema.properties).length + 2;
const PUSH_VALUE_LIMIT = PUSH_LIMIT * valuesIn(TICKET) + PUSH_ENTRY_LIMIT * valuesIn(ENTRY);
const TOO_MANY = `A batch has at most ${PUSH_LIMIT} tickets and ${PUSH_ENTRY_LIMIT} entries.`;

/** @param {Request} request */
const cursorIn = (request) => /** @type {{after?: string}} */ (request.query).after;

/** @type {import('../../app.js').Routes} */
export function ticketRoutes(api, { db, now }) {
  api.register(async (pushing) => {
    takeTurns(pushing);
    limitValues(pushing, PUSH_VALUE_LIMIT, TOO_MANY);
    // The schema stops at the first bad item, but a refusal must name them all.
    const push = { schema: PUSH_TICKETS, attachValidation: true, bodyLimit: PUSH_BODY_LIMIT };
    pushing.post(TICKETS, push, async (request) => {
      const event = await eventIn(db, request);
      const tickets = /** @type {any} */ (request.body)?.tickets;
      if (!Array.isArray(tickets) || tickets.length > PUSH_LIMIT) throw request.validationError;
      if (tickets.flatMap((item) => item?.entries ?? []).length > PUSH_ENTRY_LIMIT) {
        throw new Refusal('invalid', TOO_MANY);
      }
      const isTicket = request.compileValidationSchema(PUSHED_TICKET);
      const items = tickets.map((item) => shapeRefusal(item, isTicket) ?? item);
      return pushTickets(db, event, items, now);
    });
  });

  api.get(TICKETS, { schema: GET_TICKETS }, async (request) => {
    const page = await readTicketsAfter(db, (await eventIn(db, request)).id, cursorIn(request));
    return { ...page, tickets: page.tickets.map(toTicket) };
  });

  // The code is in the body, since proxies log addresses.
  api.post(`${TICKETS}/erase`, { schema: ERASE_GUEST }, async (request, reply) => {
    const event = await eventIn(db, request);
    const { code } = await resolveTicket(
      db,
      event,
      /** @type {{code: string}} */ (request.body).code,
    );
    await eraseTicket(db, { eventId: event.id, code }, now());
    return reply.code(204).send();
  });

  api.get('/events/:eventRef/scans', { schema: GET_SCANS }, async (request) =>
    readScansAfter(db, (await eventIn(db, request)).id, cursorIn(request)),
  );
}

/** @param {import('../../../db/tickets.js').Ticket} ticket */
const toTicket = (ticket) => ({
  ...ticket,
  reason: null,
  ...publicStatus(ticket.status),
  attention: ticket.attention === 1,
  validFrom: isoTimeOrNull(ticket.validFrom),
  validUntil: isoTimeOrNull(ticket.validUntil),
  erased: ticket.erased === 1,
  entries: ticket.entries.map((entry) => ({
    ...entry,
    at: isoTime(entry.at),
    checkpoint: entry.checkpoint || null,
    isUndone: entry.undoneAt !== null,
  })),
});

/**
 * @param {any} item
 * @param {ReturnType<Request['compileValidationSchema']>} isTicket
 */
function shapeRefusal(item, isTicket) {
  if (!isTicket(item)) {
    const [{ instancePath, message, params }] = /** @type {any[]} */ (isTicket.errors);
    const choices = params.allowedValues ? `: ${params.allowedValues.join(', ')}` : '';
    return new Refusal('invalid', `${instancePath.slice(1) || 'A ticket'} ${message}${choices}.`);
  }
  const { entries = [] } = /** @type {{entries?: object[]}} */ (item);
  return (
    unknownField(item, PUSHED_TICKET, TICKET) ??
    entries.map((entry) => unknownField(entry, PUSHED_ENTRY, ENTRY)).find(Boolean)
  );
}
