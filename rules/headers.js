/** What the app and the server say to each other beside a call's body. */

/** On every reply: the server's clock. It also tells this server's replies from a gateway's. */
export const SERVER_TIME_HEADER = 'x-server-time';

/**
 * On a door's request: the newest cursor that the phone has heard of each event, with commas
 * between. If one is not of this database's timeline, the reply is 410 and nothing is changed.
 */
export const SEEN_HEADER = 'x-seen';
export const SEEN_LIMIT = 20;

/** Beside a token: the id of its organization. A database that lacks it is not the token's. */
export const ORG_HEADER = 'x-checkin-org';

/** A phone says with its calls which one it is, and how many of its scans the server lacks. */
export const PHONE_HEADER = 'x-checkin-phone';

/** @typedef {{deviceId: string, unsent: number}} PhoneReport */

/** @param {PhoneReport} report */
export const formatPhoneReport = ({ deviceId, unsent }) => `${deviceId} ${unsent}`;

/**
 * @param {unknown} header
 * @returns {PhoneReport | null}
 */
export function parsePhoneReport(header) {
  const [, deviceId, unsent] = /^([\w-]{1,64}) (\d{1,7})$/.exec(String(header)) ?? [];
  return deviceId ? { deviceId, unsent: Number(unsent) } : null;
}
