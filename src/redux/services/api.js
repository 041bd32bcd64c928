import axios from 'axios';
import { SERVER_TIME_HEADER } from '../../../rules/api.js';
import { REQUEST_TIMEOUT } from '../../../rules/limits.js';
import { OUTCOMES } from '../../../rules/verdict.js';

/** A download may take as long as it needs, but not stall for longer than this. */
const SNAPSHOT_STALL_TIMEOUT = 20_000;
/** Hashing a password is slow on purpose, and a whole team signs in at once. */
const LOGIN_TIMEOUT = 15_000;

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
   * @param {{patience?: number, onProgress?: (bytes: number) => void}} [options]
   * @returns {Promise<Reply<any>>}
   */
  async function call(request, isExpected, { patience = REQUEST_TIMEOUT, onProgress } = {}) {
    // On iOS axios's timeout counts idle time only, so an abort backs it.
    const controller = new AbortController();
    const startTimer = () => clock.after(patience, () => controller.abort());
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
        ...(onProgress ? { onDownloadProgress } : { timeout: patience }),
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
        patience: LOGIN_TIMEOUT,
      }),
    logout: () => call({ method: 'post', url: '/auth/logout', data: {} }, isEmpty),
    deleteAccount: () => call({ method: 'delete', url: '/me' }, isEmpty),
    /** @returns {Promise<Reply<import('../../../rules/api.js').Assignment[]>>} */
    sessions: () =>
      call(
        { url: '/sessions' },
        ({ data }) => Array.isArray(data) && data.every((item) => item.session.id && item.event.id),
      ),
    /**
     * @param {string} sessionId
     * @param {(bytes: number) => void} onProgress
     * @returns {Promise<Reply<import('../../../rules/api.js').Snapshot>>}
     */
    snapshot: (sessionId, onProgress) =>
      call(
        { url: `/sessions/${sessionId}/snapshot` },
        ({ data }) => data.takenAt && Array.isArray(data.tickets),
        { patience: SNAPSHOT_STALL_TIMEOUT, onProgress },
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
     * @returns {Promise<Reply<import('../../../rules/api.js').BatchReply>>}
     */
    batch: (scans) =>
      call(
        { method: 'post', url: '/scans/batch', data: { scans } },
        ({ data }) => Array.isArray(data.results) && Array.isArray(data.closedSessionIds),
      ),
  };
}

/** @typedef {ReturnType<typeof createApi>} Api */
