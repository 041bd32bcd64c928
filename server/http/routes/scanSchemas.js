import { ERASURE_LIMIT, SCAN_SOURCES } from '../../../rules/api.js';
import { BATCH_SIZE, PARTY_LIMIT } from '../../../rules/limits.js';
import { OUTCOMES, REASONS } from '../../../rules/verdict.js';
import {
  BOOLEAN,
  INTEGER,
  LISTED_TICKET,
  listOf,
  object,
  oneOf,
  OPTIONAL_TICKET_FIELDS,
  SESSION_PARAMS,
  STRING,
  STRING_OR_NULL,
  text,
  TICKET_FIELDS,
  TIME,
} from './schemas.js';

const ID = text(128);
const PHONE_TIME = { type: 'string', maxLength: 64, format: 'iso-8601' };
const OUTCOME = oneOf(OUTCOMES);
const VERDICT = oneOf(OUTCOMES.filter((outcome) => outcome !== 'provisional'));
const REASON = oneOf(Object.keys(REASONS));

const SCAN_FIELDS = {
  scanId: ID,
  sessionId: ID,
  // Any text at all: one that is no ticket code gets a verdict, not an error.
  rawCode: STRING,
  deviceId: text(200),
  scannedAt: PHONE_TIME,
};
const SCAN_OPTIONS = {
  source: oneOf(SCAN_SOURCES),
  people: { ...INTEGER, minimum: 1, maximum: PARTY_LIMIT },
};

const FIRST_SCAN = object(
  { scanId: STRING_OR_NULL, scannedAt: TIME, doorLabel: STRING_OR_NULL },
  { staff: STRING },
);
const ANSWER = {
  reason: REASON,
  direction: oneOf(['out']),
  people: INTEGER,
  ticket: object({ id: STRING, ...TICKET_FIELDS, inside: INTEGER }, OPTIONAL_TICKET_FIELDS),
  firstScan: FIRST_SCAN,
  listed: LISTED_TICKET,
  undoneAt: TIME,
  settledAt: TIME,
  cursor: STRING,
};

export const VALIDATE = {
  summary: 'Decide a scan, and check its ticket in if it may enter',
  body: object(SCAN_FIELDS, SCAN_OPTIONS),
  response: { 200: object({ outcome: VERDICT }, ANSWER) },
};

export const BATCH_ITEM = object(SCAN_FIELDS, {
  ...SCAN_OPTIONS,
  direction: oneOf(['in', 'out']),
  outcome: OUTCOME,
  reason: REASON,
  checkpoint: STRING,
  madeBy: ID,
  eventId: ID,
  doorLabel: STRING,
  undoneAt: PHONE_TIME,
  unconfirmed: BOOLEAN,
  resent: object({ mode: oneOf(['online', 'offline']) }, { undoneAt: PHONE_TIME }),
});

const BATCH_RESULT = object(
  { scanId: { description: 'As it was sent.' }, serverOutcome: VERDICT },
  { verdict: VERDICT, refused: BOOLEAN, ...ANSWER },
);
const ANY_ITEM = { description: 'Anything else is refused alone, and the other items go on.' };

export const BATCH = {
  summary: 'Upload the scans that a door decided alone',
  body: object({ scans: { ...listOf({ anyOf: [BATCH_ITEM, ANY_ITEM] }), maxItems: BATCH_SIZE } }),
  response: { 200: object({ results: listOf(BATCH_RESULT), closedSessionIds: listOf(STRING) }) },
};

export const UNDO = {
  summary: 'Take back a check-in of your own, within ten minutes',
  params: object({ id: ID }),
  response: { 200: object({ undoneAt: TIME }, ANSWER) },
};

export const ERASURES = {
  summary:
    'Which of some events and accounts are deleted, and which tickets of those events erased',
  body: object({ ids: { ...listOf(ID), maxItems: ERASURE_LIMIT } }),
  response: { 200: object({ erased: listOf(STRING) }) },
};

export const SETTLE = {
  summary: 'Mark a conflict as followed up, for a lead of its door',
  params: object({ id: ID }),
};

const CONFLICT = object(
  {
    scanId: STRING,
    conflict: oneOf(['turned_away', 'let_in']),
    scannedAt: TIME,
    staff: STRING_OR_NULL,
    outcome: OUTCOME,
    verdict: VERDICT,
    holderName: STRING,
    ticketType: STRING,
    codeEnd: STRING,
  },
  { reason: REASON, firstScan: FIRST_SCAN },
);

export const CONFLICTS = {
  summary: "List a session's conflicts from all phones, for a lead",
  params: SESSION_PARAMS,
  response: { 200: object({ conflicts: listOf(CONFLICT) }) },
};
