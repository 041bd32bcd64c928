/** @param {number} time Epoch milliseconds. */
export const isoTime = (time) => new Date(time).toISOString();

/** @param {number | null} time */
export const isoTimeOrNull = (time) => (time === null ? null : isoTime(time));

/** A phone that claims a time older than this has had its clock reset. */
const OLDEST_BELIEVABLE = 365 * 24 * 60 * 60 * 1000;

/**
 * @param {string} claimed A phone's word for when something happened.
 * @param {number} now
 */
export function believableTime(claimed, now) {
  const time = Date.parse(claimed);
  return time <= now && time > now - OLDEST_BELIEVABLE ? time : now;
}
