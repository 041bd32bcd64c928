import { BATCH_SIZE } from '../../../rules/limits.js';
import { OUTCOMES } from '../../../rules/verdict.js';
import { PASSWORD_MAX_LENGTH } from '../../domain/passwords.js';

/** @param {number} maxLength */
const text = (maxLength) => ({ type: 'string', minLength: 1, maxLength });

/**
 * @param {Record<string, object>} required
 * @param {Record<string, object>} [optional]
 */
const object = (required, optional) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

const SCAN_FIELDS = {
  scanId: text(128),
  sessionId: text(128),
  // Any text at all: one that is no ticket code gets a verdict, not an error.
  rawCode: { type: 'string' },
  deviceId: text(200),
  scannedAt: { type: 'string', maxLength: 64, format: 'iso-8601' },
};

export const FORMATS = {
  'iso-8601': (/** @type {string} */ time) =>
    /^[+-]?\d{4,6}-\d\d-\d\d/.test(time) && !Number.isNaN(Date.parse(time)),
};

export const LOGIN = object({ email: text(320), password: text(PASSWORD_MAX_LENGTH) });
export const SESSION_PARAMS = object({ id: text(128) });
export const SCAN = object(SCAN_FIELDS);

/** The items are checked one by one, so that a bad one cannot fail the rest. */
export const BATCH = object({ scans: { type: 'array', maxItems: BATCH_SIZE } });
export const BATCH_ITEM = object(SCAN_FIELDS, { outcome: { enum: OUTCOMES } });
