import axios from 'axios';
import { SERVER_TIME_HEADER } from '../../../rules/api.js';
import { REQUEST_TIMEOUT } from '../../../rules/limits.js';
import { OUTCOMES } from '../../../rules/verdict.js';

/** A download may take as long as it needs, but not stall for longer than this. */
const SNAPSHOT_STALL_TIMEOUT = 20_000;
/** For calls that keep no guest waiting, and that must get through on a slow network too. */
const LONG_TIMEOUT = 10_000;

/** @typedef {{patient?: boolean, signal?: AbortSignal}} CallOptions */
/** @typedef {'unreachable' | 'unauthorized' | 'forbidden' | 'throttled'} Failure */
/**
 * @template T
 * @typedef {{ok: true, data: T} | {ok: false, failure: Failure}} Reply
 */

/** @type {Record<number, Failure | undefined>} */
const REFUSALS = { 401: 'unauthorized', 403: 'forbidden', 429: 'throttled' };

/** @param {any} value */
export const isOutcome = (value) => OUTCOMES.includes(value);

/**
 * The calls to one server with one token, which therefore goes nowhere else. No call rejects, and
 * whatever is not a reply of this API, such as a captive portal's page, is `unreachable`.
 * @param {object} options
 * @param {string} options.server
 * @param {string} [options.token]
 * @param {import('./clock.js').Clock} options.clock
 * @param {import('./clock.js').ServerClock} options.serverClock
 * @param {import('axios').AxiosAdapter} [options.adapter]
 */
export function createApi({ server, token, clock, serverClock, adapter }) {
  const http = axios.create({ baseURL: server, adapter, maxRedirects: 0, validateStatus: null });
  http.interceptors.request.use((config) => {
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  /**
   * @param {import('axios').AxiosRequestConfig} request
   * @param {(response: import('axios').AxiosResponse) => unknown} isExpected
   * @param {CallOptions & {onProgress?: (bytes: number) => void}} [options]
   * @returns {Promise<Reply<any>>}
   */
  async function call(request, isExpected, { patient, signal, onProgress } = {}) {
    const timeout = patient ? LONG_TIMEOUT : REQUEST_TIMEOUT;
    // On iOS axios's timeout counts idle time only, so an abort backs it.
    const controller = new AbortController();
    const abort = () => controller.abort();
    signal?.addEventListener('abort', abort);
    const startTimer = () => clock.after(onProgress ? SNAPSHOT_STALL_TIMEOUT : timeout, abort);
    let stopTimer = startTimer();
    const sentAt = clock.monotonic();
    /** @param {import('axios').AxiosProgressEvent} progress */
    const onDownloadProgress = ({ loaded }) => {
      stopTimer();
      stopTimer = startTimer();
      onProgress?.(loaded);
    };
    try {
      const response = await http.request({
        ...request,
        ...(onProgress ? { onDownloadProgress } : { timeout }),
        signal: controller.signal,
      });
      const time = Date.parse(response.headers[SERVER_TIME_HEADER]);
      if (!Number.isNaN(time)) serverClock.heard(time, clock.monotonic() - sentAt);
      if (response.status < 300 && isExpected(response)) return { ok: true, data: response.data };
      const refusal = typeof response.data?.message === 'string' && REFUSALS[response.status];
      return { ok: false, failure: refusal || 'unreachable' };
    } catch {
      return { ok: false, failure: 'unreachable' };
    } finally {
      signal?.removeEventListener('abort', abort);
      stopTimer();
    }
  }

  /** @param {import('axios').AxiosResponse} response */
  const isEmpty = ({ status }) => status === 204;

  return {
    server,
    token,
    /**
     * @param {{email: string, password: string}} data
     * @returns {Promise<Reply<import('../../../rules/api.js').LoginReply>>}
     */
    login: (data) =>
      call({ method: 'post', url: '/auth/login', data }, (reply) => reply.data?.user?.id, {
        patient: true,
      }),
    logout: () => call({ method: 'post', url: '/auth/logout', data: {} }, isEmpty),
    deleteAccount: () => call({ method: 'delete', url: '/me' }, isEmpty, { patient: true }),
    /**
     * @param {CallOptions} options
     * @returns {Promise<Reply<import('../../../rules/api.js').Assignment[]>>}
     */
    sessions: (options) =>
      call(
        { url: '/sessions' },
        ({ data }) => Array.isArray(data) && data.every((item) => item.session.id && item.event.id),
        options,
      ),
    /**
     * @param {string} sessionId
     * @param {{signal: AbortSignal, onProgress: (bytes: number) => void}} options
     * @returns {Promise<Reply<import('../../../rules/api.js').Snapshot>>}
     */
    snapshot: (sessionId, options) =>
      call(
        { url: `/sessions/${sessionId}/snapshot` },
        ({ data }) => data.takenAt && Array.isArray(data.tickets),
        options,
      ),
    /**
     * @param {import('../../../rules/api.js').ScanRequest} data
     * @returns {Promise<Reply<import('../../../rules/api.js').ValidateReply>>}
     */
    validate: (data) =>
      call({ method: 'post', url: '/scans/validate', data }, (reply) =>
        isOutcome(reply.data.outcome),
      ),
    /**
     * @param {import('../../../rules/api.js').BatchItem[]} scans
     * @param {CallOptions} options
     * @returns {Promise<Reply<import('../../../rules/api.js').BatchReply>>}
     */
    batch: (scans, options) =>
      call(
        { method: 'post', url: '/scans/batch', data: { scans } },
        ({ data }) => Array.isArray(data.results) && Array.isArray(data.closedSessionIds),
        options,
      ),
  };
}

/** @typedef {ReturnType<typeof createApi>} Api */
