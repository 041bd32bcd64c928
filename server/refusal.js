/**
 * @typedef {'invalid' | 'unauthorized' | 'forbidden' | 'not_found' | 'conflict' | 'gone'
 *   | 'throttled' | 'unavailable'} RefusalKind
 */

/**
 * A rule says no, in words for whoever asked. The command prints them, and HTTP adds a status.
 * Throwing one from a transaction undoes that transaction's work.
 */
export class Refusal extends Error {
  /**
   * @param {RefusalKind} kind
   * @param {string} message
   * @param {{code?: import('../rules/api.js').ErrorCode, retryAfter?: number} & Record<string, unknown>} [details]
   *   They go into the error reply. `retryAfter` is in seconds.
   */
  constructor(kind, message, details = {}) {
    super(message);
    this.kind = kind;
    this.details = details;
  }
}

export const organizerInactive = () =>
  new Refusal('forbidden', 'Organizer account inactive', { code: 'organizer_inactive' });
