import { SCAN_SOURCES } from '../../../../rules/api.js';
import { OUTCOMES, REASONS, TICKET_STATUSES } from '../../../../rules/verdict.js';
import { SCAN_PAGE_LIMIT } from '../../../domain/events/platform.js';
import { PUSH_LIMIT } from '../../../domain/tickets/platformTickets.js';
import {
  BOOLEAN,
  INTEGER,
  listOf,
  object,
  oneOf,
  SESSION_STATUS,
  STRING,
  STRING_OR_NULL,
  text,
  TIME,
  TIME_OR_NULL,
} from '../schemas.js';

const REF = { ...STRING, description: "The platform's own id, or ours." };
const GIVEN_TIME = {
  ...STRING,
  description: "ISO 8601. With no offset, in the event's time zone.",
};
const GIVEN_TIME_OR_NULL = { ...GIVEN_TIME, nullable: true };

/** @param {readonly string[]} words */
const oneOfOrNull = (words) => ({ ...STRING_OR_NULL, enum: [...words, null] });

const AT_EVENT = object({ eventRef: REF });
const AT_SESSION = object({ eventRef: REF, sessionRef: REF });
const AT_ASSIGNMENT = object({ eventRef: REF, sessionRef: REF, email: STRING });
const IDS = { id: STRING, ref: STRING_OR_NULL };
const EVENT_OPTIONS = { venueLabel: STRING_OR_NULL, barcode: STRING_OR_NULL };

export const PUT_EVENT = {
  summary: 'Add or change an event',
  params: AT_EVENT,
  body: object(
    { name: STRING, startsAt: GIVEN_TIME, endsAt: GIVEN_TIME, timezone: text(64) },
    EVENT_OPTIONS,
  ),
  response: {
    200: object({
      ...IDS,
      orgId: STRING,
      name: STRING,
      startsAt: TIME,
      endsAt: TIME,
      timezone: STRING,
      ...EVENT_OPTIONS,
    }),
  },
};

export const PUT_SESSION = {
  summary: 'Add or change a door',
  params: AT_SESSION,
  body: object(
    { doorLabel: STRING },
    {
      opensAt: GIVEN_TIME,
      closesAt: GIVEN_TIME,
      admits: { ...listOf(STRING), nullable: true },
      checkpoint: STRING_OR_NULL,
    },
  ),
  response: {
    200: object({
      ...IDS,
      eventId: STRING,
      doorLabel: STRING,
      opensAt: TIME,
      closesAt: TIME,
      status: SESSION_STATUS,
      admits: listOf(STRING),
      checkpoint: STRING_OR_NULL,
    }),
  },
};

export const PUT_STAFF = {
  summary: 'Add or change an account',
  params: object({ email: STRING }),
  body: object({ displayName: STRING }, { password: STRING }),
  response: { 200: object({ id: STRING, orgId: STRING, email: STRING, displayName: STRING }) },
};

export const PUT_ASSIGNMENT = {
  summary: 'Let someone scan at a door, or change their role there',
  params: AT_ASSIGNMENT,
  body: object({}, { isLead: { ...BOOLEAN, default: false } }),
  response: {
    200: object({ id: STRING, sessionId: STRING, userId: STRING, email: STRING, isLead: BOOLEAN }),
  },
};

export const DELETE_ASSIGNMENT = {
  summary: "End someone's access to a door",
  params: AT_ASSIGNMENT,
};

export const PUSHED_TICKET = object(
  { code: STRING },
  {
    holderName: STRING_OR_NULL,
    ticketType: STRING_OR_NULL,
    status: oneOf(TICKET_STATUSES),
    note: STRING_OR_NULL,
    validFrom: GIVEN_TIME_OR_NULL,
    validUntil: GIVEN_TIME_OR_NULL,
  },
);

export const PUSH_TICKETS = {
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

const SCAN = object({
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
  outcome: oneOf(OUTCOMES),
  serverOutcome: oneOf(OUTCOMES),
  verdict: oneOfOrNull(OUTCOMES),
  reason: oneOfOrNull(Object.keys(REASONS)),
  conflict: oneOfOrNull(['turned_away', 'let_in']),
  mode: oneOf(['online', 'offline']),
  source: oneOfOrNull(SCAN_SOURCES),
  undoneAt: TIME_OR_NULL,
  undoneBy: STRING_OR_NULL,
  settledAt: TIME_OR_NULL,
});

export const GET_SCANS = {
  summary: `Up to ${SCAN_PAGE_LIMIT} scans that were made or changed after a cursor, in commit order`,
  params: AT_EVENT,
  querystring: object({}, { after: STRING }),
  response: { 200: object({ scans: listOf(SCAN), cursor: STRING, more: BOOLEAN }) },
};
