/** @typedef {'scheduled' | 'open' | 'closed'} SessionStatus */

/**
 * A door is open from `opensAt` up to, but not at, `closesAt`. All times are epoch milliseconds.
 * @param {number} opensAt
 * @param {number} closesAt
 * @param {number} now The server's time.
 * @returns {SessionStatus}
 */
export function sessionStatus(opensAt, closesAt, now) {
  if (now >= closesAt) return 'closed';
  return now < opensAt ? 'scheduled' : 'open';
}
