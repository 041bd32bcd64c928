import { STATUS_CODES } from 'node:http';
import { SERVER_TIME_HEADER } from '../../rules/headers.js';
import { isoTime } from '../domain/times.js';
import { Refusal } from '../refusal.js';

/** @type {Record<string, number>} */
const STATUS_BY_CLIENT_ERROR = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };

/** @type {Record<import('../refusal.js').RefusalKind, number>} */
const STATUS_BY_REFUSAL = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  gone: 410,
  throttled: 429,
  unavailable: 503,
};

/** @param {Error & {statusCode?: number}} error */
export const statusOf = (error) =>
  error instanceof Refusal ? STATUS_BY_REFUSAL[error.kind] : (error.statusCode ?? 500);

/** @param {Error & {statusCode?: number}} error A fault's own message may quote a name or a code. */
export const messageOf = (error) =>
  statusOf(error) === 500 ? 'Something went wrong on the server.' : error.message;

export function refuseUnknownAddress() {
  throw new Refusal('not_found', 'There is nothing at this address.');
}

/**
 * Every failure, at whatever depth, is answered as JSON with a message and the server's time.
 * @param {() => number} now
 * @param {object} log
 * @param {(error: unknown) => void} log.onError Told of the failures that are the server's own.
 * @param {(text: string) => void} log.note
 */
export function errorReplies(now, { onError, note }) {
  return {
    /**
     * @param {Error & {statusCode?: number}} error
     * @param {import('fastify').FastifyRequest} _request
     * @param {import('fastify').FastifyReply} reply
     */
    toRequest(error, _request, reply) {
      const status = statusOf(error);
      const { retryAfter, ...details } = error instanceof Refusal ? error.details : {};
      if (status >= 500) onError(error);
      if (details.code === 'locked_out')
        note('An account is locked out after too many wrong passwords.');
      if (status === 401) reply.header('www-authenticate', 'Bearer');
      if (retryAfter !== undefined) reply.header('retry-after', retryAfter);
      reply
        .code(status)
        .removeHeader('content-encoding')
        .headers({ [SERVER_TIME_HEADER]: isoTime(now()), 'cache-control': 'no-store' })
        .send({ message: messageOf(error), ...details });
    },

    /**
     * For bytes that never became a request.
     * @param {Error & {code: string}} error
     * @param {import('node:net').Socket} socket
     */
    toConnection(error, socket) {
      const status = STATUS_BY_CLIENT_ERROR[error.code] ?? 400;
      const body = JSON.stringify({ message: STATUS_CODES[status] });
      const head = [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'content-type: application/json',
        `content-length: ${body.length}`,
        `${SERVER_TIME_HEADER}: ${isoTime(now())}`,
      ];
      if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
      socket.destroy();
    },
  };
}
