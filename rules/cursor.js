/**
 * A cursor is a place in one event's timeline. Every change takes the event's next version, and
 * every commit a random stamp, by which a restored database knows a place that it never reached.
 * @typedef {{eventId: string, version: number, stamp: string}} Place
 */

const CURSOR = /^([\w-]{1,64})\.(\d{1,15})\.([\w-]{1,32})$/;

/** @param {Place} place */
export const formatCursor = ({ eventId, version, stamp }) => `${eventId}.${version}.${stamp}`;

/**
 * @param {string} cursor
 * @returns {Place | null}
 */
export function parseCursor(cursor) {
  const match = CURSOR.exec(cursor);
  return match && { eventId: match[1], version: Number(match[2]), stamp: match[3] };
}

/** @param {string | null} [cursor] With none, the result is below every version. */
export const versionAt = (cursor) => parseCursor(cursor ?? '')?.version ?? -1;
