/** A phone says with its calls which one it is, and how many of its scans the server lacks. */

/** @typedef {{deviceId: string, unsent: number}} PhoneReport */

export const PHONE_HEADER = 'x-checkin-phone';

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
