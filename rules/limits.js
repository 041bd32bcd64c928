/** The numbers that the app and the server agree on. Durations are in milliseconds. */

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;

export const CODE_MIN_LENGTH = 6;
export const CODE_MAX_LENGTH = 128;
/** A platform's own codes, such as signed ones, may be longer or shorter than the two above. */
export const LISTED_CODE_MAX_LENGTH = 1024;
export const PARTY_LIMIT = 500;
/** The longest holder name or ticket type. It bounds the size of a stored snapshot page. */
export const LABEL_MAX_LENGTH = 200;
export const NOTE_MAX_LENGTH = 300;

export const REQUEST_TIMEOUT = 3 * SECOND;
export const REPEAT_WINDOW = 3 * SECOND;
export const CARD_DURATION = 2 * SECOND;
export const GREEN_CARD_HOLD = 400;

export const BATCH_SIZE = 50;
/** How many events and accounts a phone may ask about at once, to learn what has been erased. */
export const ERASURE_LIMIT = 500;
export const BACKOFF_FIRST = 2 * SECOND;
export const BACKOFF_LONGEST = MINUTE;
export const QUEUE_WARNING = 4500;
export const QUEUE_LIMIT = 5000;

export const UNDO_WINDOW = 10 * MINUTE;
/** @type {(scannedAt: number, at: number) => boolean} */
export const isInUndoWindow = (scannedAt, at) => at <= scannedAt + UNDO_WINDOW;

/** How long before its door opens a phone may fetch the ticket list. */
export const LIST_LEAD_TIME = 3 * DAY;
/** How long after its last door closes a phone that hears nothing keeps the list. */
export const LIST_RETENTION = DAY;
export const SNAPSHOT_STALE_AFTER = 30 * MINUTE;
export const SCAN_RETENTION = 7 * DAY;
/** How long after it closes a door is still listed, on phones and by the command. */
export const PAST_AFTER = 7 * DAY;
export const TOKEN_LIFETIME = 14 * DAY;
