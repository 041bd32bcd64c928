/** A refusal whose message is meant for the caller. */
export class HttpError extends Error {
  /**
   * @param {number} statusCode
   * @param {string} message
   * @param {Record<string, string | number>} [headers]
   */
  constructor(statusCode, message, headers = {}) {
    super(message);
    this.statusCode = statusCode;
    this.headers = headers;
  }
}
