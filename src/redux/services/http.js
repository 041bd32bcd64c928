import axios from 'axios';
import { ORG_HEADER, SERVER_TIME_HEADER } from '../../../rules/headers.js';
import { REQUEST_TIMEOUT } from '../../../rules/limits.js';

/** A download may take as long as it needs, but not stall for longer than this. */
const STALL_TIMEOUT = 20_000;
/** For calls that keep no guest waiting, and that must get through on a slow network too. */
const LONG_TIMEOUT = 10_000;

/**
 * @typedef {object} CallOptions
 * @property {boolean} [patient]
 * @property {AbortSignal} [signal]
 * @property {(bytes: number) => void} [onProgress] Makes the call a download.
 */
/** @typedef {'unreachable' | 'unauthorized' | 'forbidden' | 'throttled' | 'refused'} Failure */
/** @typedef {'no_network' | 'timeout' | 'not_our_server' | 'other_database' | 'cannot_write'
 *   | 'busy' | 'server_error'} Cause */
/**
 * @typedef {object} Failed
 * @property {false} ok
 * @property {Failure} failure
 * @property {Cause} [cause] Absent when the server refused, or the caller gave up.
 * @property {import('../../../rules/api.js').ErrorCode} [code]
 * @property {string[]} [eventIds]
 * @property {number} [retryAfter] In seconds.
 */
/**
 * @template T
 * @typedef {{ok: true, data: T} | Failed} Reply
 */

/** @type {Record<number, Pick<Failed, 'failure' | 'cause'> | undefined>} */
const FAILURES = {
  401: { failure: 'unauthorized' },
  403: { failure: 'forbidden' },
  408: { failure: 'unreachable', cause: 'timeout' },
  410: { failure: 'unreachable' },
  429: { failure: 'throttled', cause: 'busy' },
  503: { failure: 'unreachable', cause: 'busy' },
};

/**
 * @param {import('axios').AxiosResponse} response One of this server's.
 * @returns {Failed}
 */
function failureOf({ status, headers, data }) {
  const { code, eventIds } = data ?? {};
  const retryAfter = Number(headers['retry-after']) || undefined;
  const known = { ok: /** @type {const} */ (false), code, eventIds, retryAfter };
  if (code === 'cannot_write' || code === 'other_database')
    return { ...known, failure: 'unreachable', cause: code };
  if (FAILURES[status]) return { ...known, ...FAILURES[status] };
  if (status >= 400 && status < 500) return { ...known, failure: 'refused' };
  return { ...known, failure: 'unreachable', cause: 'server_error' };
}

/**
 * Android reports a text reply's count as it stood before the first byte, so count the text.
 * @param {import('axios').AxiosProgressEvent} progress
 */
const bytesOf = ({ loaded, event }) => Math.max(loaded, event?.target?.responseText?.length ?? 0);

/**
 * Makes requests to one server with one token, which therefore goes nowhere else. None rejects.
 * Only a reply with the server's clock on it is the server's: a portal's page, or a gateway's own
 * 401, is `unreachable`.
 * @param {object} options
 * @param {string} options.server
 * @param {string} [options.token]
 * @param {string} [options.orgId] The token's.
 * @param {import('./clock.js').Clock} options.clock
 * @param {import('./clock.js').ServerClock} options.serverClock
 * @param {() => string} options.newId
 * @param {import('axios').AxiosAdapter} [options.adapter]
 */
export function createCaller({ server, token, orgId, clock, serverClock, newId, adapter }) {
  const http = axios.create({ baseURL: server, adapter, maxRedirects: 0, validateStatus: null });
  http.interceptors.request.use((config) => {
    if (token) config.headers.Authorization = `Bearer ${token}`;
    if (orgId) config.headers[ORG_HEADER] = orgId;
    // A Wi-Fi portal can answer any address with a page that may be cached for a year. No cache,
    // in a phone, a browser or a proxy, has a page for an address that is used only once.
    if (config.method === 'get') config.params = { once: newId() };
    config.headers['Cache-Control'] = 'no-store';
    return config;
  });

  /**
   * @param {import('axios').AxiosRequestConfig} request
   * @param {(response: import('axios').AxiosResponse) => unknown} isExpected
   * @param {CallOptions} [options]
   * @returns {Promise<Reply<any>>}
   */
  return async function call(request, isExpected, { patient, signal, onProgress } = {}) {
    const timeout = patient ? LONG_TIMEOUT : REQUEST_TIMEOUT;
    // On iOS axios's timeout counts idle time only, so an abort backs it.
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    const startTimer = () => clock.after(onProgress ? STALL_TIMEOUT : timeout, abort);
    let stopTimer = startTimer();
    const sentAt = clock.monotonic();
    /** @param {import('axios').AxiosProgressEvent} progress */
    const onDownloadProgress = (progress) => {
      stopTimer();
      stopTimer = startTimer();
      onProgress?.(bytesOf(progress));
    };
    try {
      const response = await http.request({
        ...request,
        ...(onProgress ? { onDownloadProgress } : { timeout }),
        signal: controller.signal,
      });
      const time = Date.parse(response.headers[SERVER_TIME_HEADER]);
      if (Number.isNaN(time)) return { ok: false, failure: 'unreachable', cause: 'not_our_server' };
      serverClock.heard(time, clock.monotonic() - sentAt);
      const isGood = response.status < 300 && isExpected(response);
      return isGood ? { ok: true, data: response.data } : failureOf(response);
    } catch (error) {
      if (signal?.aborted) return { ok: false, failure: 'unreachable' };
      const timedOut =
        controller.signal.aborted || (axios.isAxiosError(error) && error.code === 'ECONNABORTED');
      return { ok: false, failure: 'unreachable', cause: timedOut ? 'timeout' : 'no_network' };
    } finally {
      signal?.removeEventListener('abort', abort);
      stopTimer();
    }
  };
}
