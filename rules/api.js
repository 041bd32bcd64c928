/**
 * The shapes that cross the wire between a door and the server, each written once. The app takes
 * only their types. docs/api.md says what the calls do.
 */
import { PARTY_LIMIT } from './limits.js';
import {
  BOOLEAN,
  INTEGER,
  listOf,
  named,
  object,
  oneOf,
  STRING,
  STRING_OR_NULL,
  text,
  TIME,
  TIME_OR_NULL,
} from './schema.js';
import { OUTCOMES, REASONS, TICKET_STATUSES } from './verdict.js';

/** @import {Static} from './schema.js' */

export const ID = text(128);
const PHONE_TIME = { ...STRING, maxLength: 64, format: 'iso-8601' };
/** Sealed by the server. A phone only keeps it and hands it back. */
const RECEIPT = text(8192);

export const OUTCOME = oneOf(OUTCOMES);
const VERDICT = oneOf(OUTCOMES.filter((outcome) => outcome !== 'provisional'));
export const REASON = oneOf(/** @type {import('./verdict.js').Reason[]} */ (Object.keys(REASONS)));
export const CONFLICT = oneOf(['turned_away', 'let_in']);
export const DIRECTION = oneOf(['in', 'out']);
export const MODE = oneOf(['online', 'offline']);
export const PEOPLE = { ...INTEGER, minimum: 1, maximum: PARTY_LIMIT };
export const SESSION_STATUS = oneOf(['scheduled', 'open', 'closed']);

/** @typedef {Static<typeof SCAN_SOURCE>} ScanSource */
export const SCAN_SOURCE = oneOf(['camera', 'typed', 'search']);

/**
 * @typedef {'signed_out' | 'account_deleted' | 'wrong_password' | 'organizer_inactive'
 *   | 'no_access' | 'door_closed' | 'other_history' | 'other_database' | 'invite_invalid' | 'invite_used'
 *   | 'invite_ended' | 'undo_too_late' | 'undo_refused' | 'locked_out' | 'busy' | 'cannot_write'
 * } ErrorCode
 */

export const REFUSAL = named(
  'Refusal',
  object(
    { message: STRING },
    {
      code: STRING,
      /** The events that a restore has set back. */
      eventIds: listOf(STRING),
      problems: listOf(object({ index: INTEGER, message: STRING })),
    },
  ),
);

/** @typedef {Static<typeof STAFF_USER>} StaffUser */
const STAFF_USER = object(
  { id: STRING, email: STRING, displayName: STRING, orgId: STRING, orgActive: BOOLEAN },
  {
    /** The account came from an invitation, and has no password. */
    invited: BOOLEAN,
  },
);

/** @typedef {Static<typeof SIGNED_IN>} LoginReply */
export const SIGNED_IN = named('SignedIn', object({ token: STRING_OR_NULL, user: STAFF_USER }));

export const INVITE_SECRET = {
  invite: { ...STRING, description: 'What follows #invite= in the link.' },
};

/** @typedef {Static<typeof ACCEPTANCE>} Acceptance */
export const ACCEPTANCE = object(INVITE_SECRET, {
  displayName: { ...STRING, description: 'Needed for a new account.' },
  /** Of the phone's last user. If a restore has lost their account, and the name is theirs, they get it back. */
  doorReceipt: RECEIPT,
});

const OFFERED_DOOR = object({
  sessionId: STRING,
  doorLabel: STRING,
  eventName: STRING,
  opensAt: TIME,
  closesAt: TIME,
  timezone: STRING,
});

/** @typedef {Required<Static<typeof OFFER>> & {state: 'open'}} OpenOffer Only an open one has more than a state. */
/** @typedef {OpenOffer | {state: Exclude<Static<typeof OFFER>['state'], 'open'>}} Offer */
export const OFFER = object(
  { state: oneOf(['open', 'yours', 'used', 'cancelled', 'ended', 'inactive', 'invalid']) },
  {
    organizer: STRING,
    isLead: BOOLEAN,
    /** It gives the organizer's future doors too. */
    allEvents: BOOLEAN,
    /** Its doors would go to the account that is signed in. */
    joins: BOOLEAN,
    doors: listOf(OFFERED_DOOR),
  },
);

/** `admitted` and `left` are people, and the others are scans. `left` is absent while it is none. */
const TALLY = { admitted: INTEGER, duplicate: INTEGER, rejected: INTEGER };

/** @type {import('./schema.js').Schema<import('./policy.js').Policy> & {additionalProperties: true}} */
const POLICY = { type: 'object', additionalProperties: true };
const SPAN = /** @type {import('./schema.js').Schema<import('./policy.js').Span>} */ (
  /** @type {unknown} */ (listOf(INTEGER))
);

/** @typedef {Static<typeof SESSION>} Session */
const SESSION = object(
  {
    id: STRING,
    eventId: STRING,
    doorLabel: STRING,
    opensAt: TIME,
    closesAt: TIME,
    status: SESSION_STATUS,
  },
  {
    /** The ticket types that it lets in. Absent for all. */
    admits: listOf(STRING),
    /** Where it counts entries. Absent for the event's main one. */
    checkpoint: STRING,
    /** It scans guests out. */
    exit: BOOLEAN,
    /** It admits a valid ticket again and again. */
    reentry: BOOLEAN,
    /** What the platform's check-in list at its checkpoint asks besides. */
    policy: POLICY,
  },
);

const EVENT = object(
  {
    id: STRING,
    orgId: STRING,
    name: STRING,
    venueLabel: STRING_OR_NULL,
    startsAt: TIME,
    endsAt: TIME,
    timezone: STRING,
  },
  {
    barcode: STRING,
    daily: BOOLEAN,
    /** When a day begins, and each later one that follows a change of the clocks. */
    dayTurns: listOf(TIME),
    /** The checkpoints at which nobody can know who is inside. */
    cameOnly: listOf(STRING),
  },
);

/** @typedef {Static<typeof ASSIGNMENT>} Assignment */
export const ASSIGNMENT = named(
  'DoorAssignment',
  object(
    { id: STRING, isLead: BOOLEAN, session: SESSION, event: EVENT },
    {
      /** Proves that this user had this door, to a server that has lost either. */
      doorReceipt: RECEIPT,
      /** For leads. A conflict counts only as one. */
      counts: object({ ...TALLY, conflict: INTEGER }, { left: INTEGER }),
      /** For leads: by the card that the door showed, as History's filters are. */
      shown: object(TALLY, { left: INTEGER }),
      /** For leads: how many of the conflicts are guests who may still be outside. */
      turnedAway: INTEGER,
      /** The event's ticketing platform has not answered since then. */
      platformSilentSince: TIME,
    },
  ),
);

const TICKET_FIELDS = {
  status: oneOf(TICKET_STATUSES),
  /** Empty when the ticket has no name. */
  holderName: STRING,
  ticketType: STRING,
  /** The first way in at the main checkpoint or, in an answer, at the scan's. */
  checkedInAt: TIME_OR_NULL,
};

const TICKET_OPTIONS = {
  /** Says more of a status that is not valid. */
  reason: oneOf(['unpaid', 'replaced']),
  /** Its green stays until it is tapped. The note says why. */
  attention: BOOLEAN,
  partySize: INTEGER,
  /** Lines such as "Table 14", with a line feed between them. */
  note: STRING,
  validFrom: TIME,
  validUntil: TIME,
};

/** @typedef {Static<typeof LISTED_ENTRY>} ListedEntry */
const LISTED_ENTRY = object(
  {
    id: STRING,
    checkpoint: STRING,
    direction: DIRECTION,
    people: INTEGER,
    at: TIME,
    doorLabel: STRING_OR_NULL,
  },
  {
    reentry: BOOLEAN,
    undoneAt: TIME,
    folds: object({ entries: INTEGER, waysIn: INTEGER, came: INTEGER }, { spans: listOf(SPAN) }),
  },
);

/** @typedef {Static<typeof LISTED_TICKET>} ListedTicket All that is known of a ticket at one version. */
const LISTED_TICKET = named(
  'ListedTicket',
  object(
    {
      code: STRING,
      ticketId: STRING,
      version: INTEGER,
      ...TICKET_FIELDS,
      doorLabel: STRING_OR_NULL,
    },
    {
      ...TICKET_OPTIONS,
      /** Its entries, undone ones too. */
      log: listOf(LISTED_ENTRY),
      /** Entries up to this time are in the log only as summaries. */
      foldedUntil: TIME,
      /** JSON: what a session's `policy` reads of it. */
      platformFacts: STRING,
      buyerName: STRING,
      /** The order's number. */
      order: STRING,
      /** The holder's name in another script, for the search. */
      otherName: STRING,
      /** Its guest's details have been erased, and must go from the phone too. */
      erased: BOOLEAN,
      /** The same for its buyer's name alone. */
      buyerErased: BOOLEAN,
    },
  ),
);

const SCAN_FIELDS = {
  scanId: ID,
  sessionId: ID,
  /** Any text at all: one that is no ticket code gets a verdict, not an error. */
  rawCode: STRING,
  deviceId: text(200),
  scannedAt: PHONE_TIME,
};

/** Without `people`, a scan is for all of a party who can pass. */
const SCAN_OPTIONS = { source: SCAN_SOURCE, people: PEOPLE };

/** @typedef {Static<typeof SCAN_REQUEST>} ScanRequest */
export const SCAN_REQUEST = object(SCAN_FIELDS, SCAN_OPTIONS);

/** @typedef {Static<typeof BATCH_ITEM>} BatchItem */
export const BATCH_ITEM = named(
  'UploadedScan',
  object(SCAN_FIELDS, {
    ...SCAN_OPTIONS,
    /** What the door showed. */
    outcome: OUTCOME,
    reason: REASON,
    /** Where the door counted entries when it scanned. Empty for the main one. */
    checkpoint: STRING,
    /** Which way the door scanned then. */
    direction: DIRECTION,
    doorReceipt: RECEIPT,
    /** The id of the colleague who made it on this phone. */
    madeBy: ID,
    /** When the door took its green back. */
    undoneAt: PHONE_TIME,
    /** Nobody knows whether its green was shown. */
    unconfirmed: BOOLEAN,
    /** It has been answered before, and this is how its door had decided it. */
    resent: object({ mode: MODE }),
  }),
);

/** @typedef {Static<typeof HANDED_BACK>} HandedBack */
export const HANDED_BACK = object({ receipt: RECEIPT }, { doorReceipt: RECEIPT });

/** @typedef {Static<typeof FIRST_SCAN>} FirstScan The ticket's first other way in. A platform's has no scan id or door. */
const FIRST_SCAN = object(
  { scanId: STRING_OR_NULL, scannedAt: TIME, doorLabel: STRING_OR_NULL },
  { staff: STRING },
);

/** How a scan stands in the record. It names nobody. */
const STANDING = {
  /** The reason for the verdict. */
  reason: REASON,
  undoneAt: TIME,
  /** When its conflict was settled. */
  settledAt: TIME,
  /** A place in the event's timeline that has the scan as it is told here. */
  cursor: STRING,
  /** Brings the scan back as it is now, if a restore loses it. */
  receipt: RECEIPT,
};

/** @typedef {Static<typeof ANSWER>} Answer */
export const ANSWER = object(
  {},
  {
    ...STANDING,
    /** The scan was made at an exit. */
    direction: oneOf(['out']),
    /** The ticket's `attention`. */
    attention: BOOLEAN,
    /** For a party's green: how many it was for. */
    people: INTEGER,
    ticket: object({ id: STRING, ...TICKET_FIELDS, inside: INTEGER }, TICKET_OPTIONS),
    firstScan: FIRST_SCAN,
    /** With the reason `other_event`: the one that the ticket is for. */
    otherEvent: object({ name: STRING, startsAt: TIME, timezone: STRING }),
    /** The ticket as it is now, for a caller who may fetch the list. */
    listed: LISTED_TICKET,
  },
);

/** @typedef {Static<typeof VALIDATE_REPLY>} ValidateReply */
export const VALIDATE_REPLY = object({ outcome: VERDICT }, ANSWER.properties);

/** @typedef {Static<typeof SCAN_RESULT>} ScanResult */
const SCAN_RESULT = named(
  'ScanResult',
  object(
    {
      scanId: /** @type {typeof STRING} */ ({ description: 'As it was sent.' }),
      /** The server's verdict or, if the door rejected the scan, the door's own outcome again. */
      serverOutcome: VERDICT,
    },
    {
      /** Always the server's own. */
      verdict: VERDICT,
      /** Nothing was stored. */
      refused: BOOLEAN,
      /** For a scan that was handed back: the account that has it now. */
      madeBy: STRING,
      ...ANSWER.properties,
    },
  ),
);

/** @typedef {Static<typeof BATCH_REPLY>} BatchReply */
export const BATCH_REPLY = object({
  results: listOf(SCAN_RESULT),
  closedSessionIds: listOf(STRING),
});

/** @typedef {Static<typeof HAND_BACK_REPLY>} HandBackReply */
export const HAND_BACK_REPLY = object({ results: listOf(SCAN_RESULT) });

/** @typedef {Static<typeof ERASURES_REPLY>} ErasuresReply `restored` has the events that a restore has set back. */
export const ERASURES_REPLY = object({ erased: listOf(STRING) }, { restored: listOf(STRING) });

/** @typedef {Static<typeof SESSION_CONFLICT>} SessionConflict */
export const SESSION_CONFLICT = named(
  'Conflict',
  object(
    {
      scanId: STRING,
      sessionId: STRING,
      conflict: CONFLICT,
      scannedAt: TIME,
      /** Who scanned. */
      staff: STRING_OR_NULL,
      outcome: OUTCOME,
      verdict: VERDICT,
      holderName: STRING,
      ticketType: STRING,
      /** The last few characters of the code. */
      codeEnd: STRING,
    },
    {
      reason: REASON,
      firstScan: FIRST_SCAN,
      /** For a party: how many the scan was for. */
      people: INTEGER,
      /** The guest has been erased. */
      erased: BOOLEAN,
    },
  ),
);

const LIST_FIELDS = { takenAt: TIME, cursor: STRING, tickets: listOf(LISTED_TICKET) };

/** @typedef {Static<typeof SNAPSHOT>} Snapshot */
export const SNAPSHOT = object(LIST_FIELDS);

/** @typedef {Static<typeof CHANGES>} Changes */
export const CHANGES = object(
  {
    ...LIST_FIELDS,
    more: BOOLEAN,
    assignment: ASSIGNMENT,
    /** All of the caller's doors at the event. */
    assignments: listOf(ASSIGNMENT),
  },
  {
    /** To send with the next call. It and the next two come only to a call that has it. */
    known: INTEGER,
    /** This phone's scans that have since been disputed, settled or undone. */
    scans: listOf(SCAN_RESULT),
    /** All open ones at the doors that the caller leads. Absent while they are as before. */
    conflicts: listOf(SESSION_CONFLICT),
  },
);

/**
 * The socket's `changes`: what changed from version `after` up to `cursor`. With `more`, or when
 * the phone is not yet at `after`, it must ask for the rest.
 * @typedef {Snapshot & {after: number, more: boolean}} ChangesEvent
 */
/** @typedef {{ticketId: string, code: string, checkedInAt: string, sessionId: string, doorLabel: string, scanId: string, checkpoint?: string}} CheckinEvent */
