import { SEEN_HEADER } from '../../../rules/api.js';
import { formatPhoneReport, PHONE_HEADER } from '../../../rules/phoneReport.js';
import { OUTCOMES } from '../../../rules/verdict.js';
import { createCaller } from './http.js';

/** @typedef {import('./http.js').CallOptions} CallOptions */
/** @import {Failure} from './http.js' */
/** @import {AxiosResponse as Response} from 'axios' */
/**
 * @template T
 * @typedef {import('./http.js').Reply<T>} Reply
 */

/**
 * What an invitation offers. `joins` says that its doors go to the account that is signed in.
 * @typedef {{state: 'yours' | 'used' | 'cancelled' | 'ended' | 'inactive' | 'invalid'}
 *   | {state: 'open', organizer: string, isLead: boolean, joins: boolean, doors: OfferedDoor[]}} Offer
 * @typedef {{sessionId: string, doorLabel: string, eventName: string, opensAt: string,
 *   closesAt: string, timezone: string}} OfferedDoor
 */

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
 *   report: () => import('../../../rules/phoneReport.js').PhoneReport | null}} options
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
     * @returns {Promise<Reply<import('../../../rules/api.js').LoginReply>>}
     */
    login: (data) => call({ method: 'post', url: '/auth/login', data }, hasUser, { patient: true }),
    /**
     * @param {{invite: string, displayName?: string}} data
     * @returns {Promise<Reply<import('../../../rules/api.js').LoginReply>>}
     */
    invite: (data) =>
      call({ method: 'post', url: '/auth/invite', data }, hasUser, { patient: true }),
    /**
     * @param {string} invite
     * @returns {Promise<Reply<Offer>>}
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
     * @returns {Promise<Reply<import('../../../rules/api.js').Assignment[]>>}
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
     * @returns {Promise<Reply<import('../../../rules/api.js').Snapshot>>}
     */
    snapshot: (sessionId, options) =>
      doorCall({ url: `/sessions/${sessionId}/snapshot` }, hasTickets, options),
    /**
     * @param {string} sessionId
     * @param {string} after A cursor.
     * @param {CallOptions} options
     * @returns {Promise<Reply<import('../../../rules/api.js').Changes>>}
     */
    changes: (sessionId, after, options) =>
      doorCall(
        { url: `/sessions/${sessionId}/changes?after=${after}` },
        (reply) => hasTickets(reply) && isAssignment(reply.data.assignment),
        options,
      ),
    /**
     * @param {string} sessionId
     * @returns {Promise<Reply<import('../../../rules/api.js').ConflictsReply>>}
     */
    conflicts: (sessionId) =>
      doorCall(
        { url: `/sessions/${sessionId}/conflicts` },
        ({ data }) => Array.isArray(data?.conflicts),
        { patient: true },
      ),
    /**
     * @param {import('../../../rules/api.js').ScanRequest} data
     * @returns {Promise<Reply<import('../../../rules/api.js').ValidateReply>>}
     */
    validate: (data) =>
      doorCall({ method: 'post', url: '/scans/validate', data }, (reply) =>
        isOutcome(reply.data?.outcome),
      ),
    /**
     * @param {import('../../../rules/api.js').BatchItem[]} scans
     * @param {CallOptions} options
     * @returns {Promise<Reply<import('../../../rules/api.js').BatchReply>>}
     */
    batch: (scans, options) =>
      doorCall(
        { method: 'post', url: '/scans/batch', data: { scans } },
        ({ data }) => Array.isArray(data?.results) && Array.isArray(data.closedSessionIds),
        options,
      ),
    /**
     * @param {string[]} ids
     * @returns {Promise<Reply<{erased: string[]}>>}
     */
    erasures: (ids) =>
      call(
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
