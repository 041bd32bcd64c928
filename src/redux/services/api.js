import { formatPhoneReport, PHONE_HEADER, SEEN_HEADER } from '../../../rules/headers.js';
import { OUTCOMES } from '../../../rules/verdict.js';
import { createCaller } from './http.js';

/** @typedef {import('./http.js').CallOptions} CallOptions */
/** @import * as Wire from '../../../rules/api.js' */
/** @import {AxiosResponse as Response} from 'axios' */
/** @import {Reply} from './http.js' */

/** @param {any} value */
const isOutcome = (value) => OUTCOMES.includes(value);

/** @param {any} value */
const isAssignment = (value) => value?.session?.id && value.event?.id;
/** @param {Response} response */
const isEmpty = ({ status }) => status === 204;
/** @param {Response} response */
const hasUser = ({ data }) => data?.user?.id;
/** @param {Response} response */
const hasTickets = ({ data }) => data?.takenAt && data.cursor && Array.isArray(data.tickets);

/**
 * The calls of docs/api.md.
 * @param {Parameters<typeof createCaller>[0] & {seenCursors: () => string[],
 *   report: () => import('../../../rules/headers.js').PhoneReport | null}} options
 */
export function createApi({ seenCursors, report, ...options }) {
  const call = createCaller(options);

  /**
   * A call that reads or writes an event's records, which a restored server may have lost.
   * @type {typeof call}
   */
  function doorCall(request, ...rest) {
    const seen = seenCursors().join();
    const phone = report();
    const headers = {
      ...(seen && { [SEEN_HEADER]: seen }),
      ...(phone && { [PHONE_HEADER]: formatPhoneReport(phone) }),
    };
    return call({ ...request, headers }, ...rest);
  }

  return {
    server: options.server,
    token: options.token,
    /**
     * @param {{email: string, password: string}} data
     * @returns {Promise<Reply<Wire.LoginReply>>}
     */
    login: (data) => call({ method: 'post', url: '/auth/login', data }, hasUser, { patient: true }),
    /**
     * @param {Wire.Acceptance} data
     * @returns {Promise<Reply<Wire.LoginReply>>}
     */
    invite: (data) =>
      call({ method: 'post', url: '/auth/invite', data }, hasUser, { patient: true }),
    /**
     * @param {string} invite
     * @returns {Promise<Reply<Wire.Offer>>}
     */
    lookAtInvite: (invite) =>
      call(
        { method: 'post', url: '/auth/invite/look', data: { invite } },
        ({ data }) => data?.state,
        { patient: true },
      ),
    logout: () => call({ method: 'post', url: '/auth/logout', data: {} }, isEmpty),
    deleteAccount: () => doorCall({ method: 'delete', url: '/me' }, isEmpty, { patient: true }),
    /** @param {CallOptions} options */
    health: (options) => call({ url: '/health' }, () => true, options),
    /**
     * @param {CallOptions} options
     * @returns {Promise<Reply<Wire.Assignment[]>>}
     */
    sessions: (options) =>
      doorCall(
        { url: '/sessions' },
        ({ data }) => Array.isArray(data) && data.every(isAssignment),
        options,
      ),
    /**
     * @param {string} sessionId
     * @param {CallOptions} options
     * @returns {Promise<Reply<Wire.Snapshot>>}
     */
    snapshot: (sessionId, options) =>
      doorCall({ url: `/sessions/${sessionId}/snapshot` }, hasTickets, options),
    /**
     * @param {string} sessionId
     * @param {{after?: string, known: number}} params
     * @param {CallOptions} options
     * @returns {Promise<Reply<Wire.Changes>>}
     */
    changes: (sessionId, { after, known }, options) =>
      doorCall(
        { url: `/sessions/${sessionId}/changes?known=${known}${after ? `&after=${after}` : ''}` },
        (reply) => hasTickets(reply) && reply.data.assignments?.every(isAssignment),
        options,
      ),

    /**
     * @param {Wire.ScanRequest} data
     * @returns {Promise<Reply<Wire.ValidateReply>>}
     */
    validate: (data) =>
      doorCall({ method: 'post', url: '/scans/validate', data }, (reply) =>
        isOutcome(reply.data?.outcome),
      ),
    /**
     * @param {Wire.BatchItem[]} scans
     * @param {CallOptions} options
     * @returns {Promise<Reply<Wire.BatchReply>>}
     */
    batch: (scans, options) =>
      doorCall(
        { method: 'post', url: '/scans/batch', data: { scans } },
        ({ data }) => Array.isArray(data?.results) && Array.isArray(data.closedSessionIds),
        options,
      ),
    /**
     * @param {Wire.HandedBack[]} scans
     * @param {CallOptions} options
     * @returns {Promise<Reply<Wire.HandBackReply>>}
     */
    handBack: (scans, options) =>
      call(
        { method: 'post', url: '/scans/receipts', data: { scans } },
        ({ data }) => data?.results?.length === scans.length,
        options,
      ),

    /**
     * @param {string[]} ids
     * @returns {Promise<Reply<Wire.ErasuresReply>>}
     */
    erasures: (ids) =>
      doorCall(
        { method: 'post', url: '/erasures', data: { ids } },
        ({ data }) => Array.isArray(data?.erased),
        { patient: true },
      ),
    /** @param {string} scanId */
    settle: (scanId) =>
      doorCall(
        { method: 'post', url: `/scans/${encodeURIComponent(scanId)}/settle`, data: {} },
        isEmpty,
        { patient: true },
      ),
  };
}

/** @typedef {ReturnType<typeof createApi>} Api */
