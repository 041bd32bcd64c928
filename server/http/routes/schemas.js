import { TICKET_STATUSES } from '../../../rules/verdict.js';
import { PASSWORD_MAX_LENGTH } from '../../domain/people/passwords.js';

/** @param {number} maxLength */
export const text = (maxLength) => ({ type: 'string', minLength: 1, maxLength });

/**
 * @param {Record<string, object>} required
 * @param {Record<string, object>} [optional]
 */
export const object = (required, optional) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

/** @param {object} items */
export const listOf = (items) => ({ type: 'array', items });

/** @param {readonly string[]} words */
export const oneOf = (words) => ({ type: 'string', enum: words });

export const BOOLEAN = { type: 'boolean' };
export const INTEGER = { type: 'integer' };
export const STRING = { type: 'string' };
export const STRING_OR_NULL = { type: 'string', nullable: true };
export const TIME = { type: 'string', format: 'date-time' };
export const TIME_OR_NULL = { ...TIME, nullable: true };

export const SESSION_STATUS = oneOf(['scheduled', 'open', 'closed']);

export const FORMATS = {
  'iso-8601': (/** @type {string} */ time) =>
    /^[+-]?\d{4,6}-\d\d-\d\d/.test(time) && !Number.isNaN(Date.parse(time)),
};

export const LOGIN = object({ email: text(320), password: text(PASSWORD_MAX_LENGTH) });
export const SESSION_PARAMS = object({ id: text(128) });

export const TICKET_FIELDS = {
  status: oneOf(TICKET_STATUSES),
  holderName: STRING,
  ticketType: STRING,
  checkedInAt: TIME_OR_NULL,
};
export const OPTIONAL_TICKET_FIELDS = {
  partySize: INTEGER,
  note: STRING,
  validFrom: TIME,
  validUntil: TIME,
};

const ENTRY = object(
  {
    id: STRING,
    checkpoint: STRING,
    direction: oneOf(['in', 'out']),
    people: INTEGER,
    at: TIME,
    doorLabel: STRING_OR_NULL,
  },
  { undoneAt: TIME, folds: object({ entries: INTEGER, waysIn: INTEGER }) },
);
const WAY_IN = object(
  { checkpoint: STRING, checkedInAt: TIME, doorLabel: STRING_OR_NULL },
  { scanId: STRING },
);
export const LISTED_TICKET = object(
  {
    code: STRING,
    ticketId: STRING,
    version: INTEGER,
    ...TICKET_FIELDS,
    doorLabel: STRING_OR_NULL,
  },
  {
    scanId: STRING,
    entries: listOf(WAY_IN),
    log: listOf(ENTRY),
    foldedUntil: TIME,
    buyerName: STRING,
    order: STRING,
    otherName: STRING,
    erased: BOOLEAN,
    ...OPTIONAL_TICKET_FIELDS,
  },
);
