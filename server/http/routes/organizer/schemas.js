import {
  CONFLICT,
  DIRECTION,
  MODE,
  OUTCOME,
  PEOPLE,
  REASON,
  SCAN_SOURCE,
  SESSION_STATUS,
} from '../../../../rules/api.js';
import {
  BOOLEAN,
  INTEGER,
  listOf,
  named,
  object,
  oneOf,
  orNull,
  STRING,
  STRING_OR_NULL,
  text,
  TIME,
  TIME_OR_NULL,
} from '../../../../rules/schema.js';
import { TICKET_STATUSES } from '../../../../rules/verdict.js';
import { PUSH_LIMIT } from '../../../domain/organizerApi/pushedTickets.js';
import { PAGE_LIMIT } from '../../../domain/organizerApi/reading.js';
import { GIVEN_STATUSES } from '../../../domain/tickets/ticketSource.js';

const REF = { ...STRING, description: "The platform's own id, or ours." };
const GIVEN_TIME = {
  ...STRING,
  description: "ISO 8601. With no offset, in the event's time zone.",
};
const GIVEN_TIME_OR_NULL = { ...GIVEN_TIME, nullable: true };

const AT_EVENT = object({ eventRef: REF });
const AT_SESSION = object({ eventRef: REF, sessionRef: REF });
const AT_ASSIGNMENT = object({ eventRef: REF, sessionRef: REF, email: STRING });
const IDS = { id: STRING, ref: STRING_OR_NULL };
const AT_STAFF = object({ email: STRING });
const AFTER_CURSOR = object({}, { after: STRING });
const EVENT_OPTIONS = { venueLabel: STRING_OR_NULL, barcode: STRING_OR_NULL, daily: BOOLEAN };
const SESSION_RULES = { checkpoint: STRING_OR_NULL, exit: BOOLEAN, reentry: BOOLEAN };

const EVENT = named(
  'Event',
  object({
    ...IDS,
    orgId: STRING,
    name: STRING,
    startsAt: TIME,
    endsAt: TIME,
    timezone: STRING,
    ...EVENT_OPTIONS,
  }),
);

const SESSION = named(
  'Session',
  object({
    ...IDS,
    eventId: STRING,
    doorLabel: STRING,
    opensAt: TIME,
    closesAt: TIME,
    status: SESSION_STATUS,
    admits: listOf(STRING),
    ...SESSION_RULES,
  }),
);

const ASSIGNMENT = named(
  'Assignment',
  object({
    id: STRING,
    sessionId: STRING,
    userId: STRING,
    email: STRING,
    isLead: BOOLEAN,
    revoked: BOOLEAN,
  }),
);

export const GET_EVENTS = {
  operationId: 'listEvents',
  summary: "The organization's events",
  response: { 200: object({ events: listOf(EVENT) }) },
};

export const GET_EVENT = {
  operationId: 'getEvent',
  summary: 'An event, with its doors and their staff',
  params: AT_EVENT,
  response: {
    200: object({ ...EVENT.properties, sessions: listOf(SESSION), staff: listOf(ASSIGNMENT) }),
  },
};

export const PUT_EVENT = {
  operationId: 'putEvent',
  summary: 'Add or change an event',
  params: AT_EVENT,
  body: object(
    { name: STRING, startsAt: GIVEN_TIME, endsAt: GIVEN_TIME, timezone: text(64) },
    EVENT_OPTIONS,
  ),
  response: { 200: EVENT },
};

export const DELETE_EVENT = {
  operationId: 'deleteEvent',
  summary: 'Erase an event with its doors, tickets and scans',
  params: AT_EVENT,
};

export const PUT_SESSION = {
  operationId: 'putSession',
  summary: 'Add or change a door',
  params: AT_SESSION,
  body: object(
    { doorLabel: STRING },
    {
      opensAt: GIVEN_TIME,
      closesAt: GIVEN_TIME,
      admits: { ...listOf(STRING), nullable: true },
      ...SESSION_RULES,
    },
  ),
  response: { 200: SESSION },
};

export const POST_INVITATIONS = {
  operationId: 'makeInvitations',
  summary: 'Make invitations, each for one volunteer at all of these doors',
  params: AT_EVENT,
  body: object(
    { sessions: { ...listOf(REF), minItems: 1, maxItems: 100 } },
    { count: INTEGER, isLead: BOOLEAN },
  ),
  response: {
    200: object({
      invitations: listOf(
        object({
          invite: STRING,
          path: { ...STRING, description: "The link is the server's address and then this." },
        }),
      ),
    }),
  },
};

export const DELETE_INVITATIONS = {
  operationId: 'cancelInvitations',
  summary: "End a door's invitations that are not yet used",
  params: AT_SESSION,
};

export const PUT_STAFF = {
  operationId: 'putStaff',
  summary: 'Add or change an account',
  params: AT_STAFF,
  body: object({ displayName: STRING }, { password: STRING }),
  response: { 200: object({ id: STRING, orgId: STRING, email: STRING, displayName: STRING }) },
};

export const DELETE_STAFF = {
  operationId: 'deleteStaff',
  summary: 'Delete an account, and take its name off its scans',
  params: AT_STAFF,
};

export const PUT_ASSIGNMENT = {
  operationId: 'putAssignment',
  summary: 'Let someone scan at a door, or change their role there',
  params: AT_ASSIGNMENT,
  body: object({}, { isLead: { ...BOOLEAN, default: false } }),
  response: { 200: ASSIGNMENT },
};

export const DELETE_ASSIGNMENT = {
  operationId: 'deleteAssignment',
  summary: "End someone's access to a door",
  params: AT_ASSIGNMENT,
};

export const PUSHED_ENTRY = named(
  'PushedEntry',
  object(
    { id: { ...STRING, description: "The platform's own, or with isUndone a door's." } },
    {
      at: GIVEN_TIME,
      checkpoint: STRING_OR_NULL,
      direction: DIRECTION,
      people: { ...PEOPLE, description: 'By default, the whole party.' },
      isUndone: BOOLEAN,
    },
  ),
);

/** Far above any field's own limit, which applies once its white space has been tidied. */
const PUSHED_TEXT = { ...STRING_OR_NULL, maxLength: 2000 };

export const PUSHED_TICKET = named(
  'PushedTicket',
  object(
    { code: STRING },
    {
      holderName: PUSHED_TEXT,
      ticketType: PUSHED_TEXT,
      status: oneOf(GIVEN_STATUSES),
      attention: BOOLEAN,
      note: PUSHED_TEXT,
      validFrom: GIVEN_TIME_OR_NULL,
      validUntil: GIVEN_TIME_OR_NULL,
      partySize: { ...PEOPLE, nullable: true },
      buyerName: PUSHED_TEXT,
      order: PUSHED_TEXT,
      entries: listOf(PUSHED_ENTRY),
    },
  ),
);

export const PUSH_TICKETS = {
  operationId: 'pushTickets',
  summary: 'Add and change tickets, all of them or none',
  params: AT_EVENT,
  body: object({ tickets: { ...listOf(PUSHED_TICKET), maxItems: PUSH_LIMIT } }),
  response: {
    200: object({
      added: INTEGER,
      changed: INTEGER,
      unchanged: INTEGER,
      stillRefused: listOf(STRING),
    }),
  },
};

export const ENTRY = named(
  'Entry',
  object({
    id: STRING,
    at: TIME,
    checkpoint: STRING_OR_NULL,
    direction: DIRECTION,
    people: INTEGER,
    isUndone: BOOLEAN,
    sessionId: STRING_OR_NULL,
    doorLabel: STRING_OR_NULL,
  }),
);

export const TICKET = named(
  'Ticket',
  object({
    id: STRING,
    version: INTEGER,
    code: STRING,
    status: oneOf(TICKET_STATUSES),
    reason: orNull(oneOf(['unpaid', 'replaced'])),
    attention: BOOLEAN,
    holderName: STRING,
    ticketType: STRING,
    note: STRING,
    validFrom: TIME_OR_NULL,
    validUntil: TIME_OR_NULL,
    partySize: INTEGER,
    buyerName: STRING,
    order: STRING,
    erased: BOOLEAN,
    entries: listOf(ENTRY),
  }),
);

export const GET_TICKETS = {
  operationId: 'listTickets',
  summary: `Up to ${PAGE_LIMIT} tickets that were added, changed or scanned after a cursor`,
  params: AT_EVENT,
  querystring: AFTER_CURSOR,
  response: { 200: object({ tickets: listOf(TICKET), cursor: STRING, more: BOOLEAN }) },
};

export const ERASE_GUEST = {
  operationId: 'eraseGuest',
  summary: "Erase a guest's details from their ticket and its scans",
  params: AT_EVENT,
  body: object({ code: STRING }),
};

const SCAN = named(
  'Scan',
  object({
    version: INTEGER,
    scanId: STRING,
    sessionId: STRING,
    scannedAt: TIME,
    doorLabel: STRING,
    checkpoint: STRING_OR_NULL,
    staff: STRING_OR_NULL,
    staffEmail: STRING_OR_NULL,
    deliveredBy: STRING_OR_NULL,
    code: STRING_OR_NULL,
    holderName: STRING_OR_NULL,
    outcome: OUTCOME,
    serverOutcome: OUTCOME,
    verdict: orNull(OUTCOME),
    reason: orNull(REASON),
    conflict: orNull(CONFLICT),
    mode: MODE,
    source: orNull(SCAN_SOURCE),
    undoneAt: TIME_OR_NULL,
    undoneBy: STRING_OR_NULL,
    settledAt: TIME_OR_NULL,
    direction: DIRECTION,
    people: INTEGER,
    letIn: BOOLEAN,
  }),
);

export const GET_SCANS = {
  operationId: 'listScans',
  summary: `Up to ${PAGE_LIMIT} scans that were made or changed after a cursor, in commit order`,
  params: AT_EVENT,
  querystring: AFTER_CURSOR,
  response: { 200: object({ scans: listOf(SCAN), cursor: STRING, more: BOOLEAN }) },
};
