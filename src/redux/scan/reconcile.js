/** Where the rows and the event's history meet. */
import { holdsAdmission } from './row.js';
import { selectAllScans, selectScansOfCode } from './selectors.js';
import { writeScans } from './writer.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('./row.js').Scan} Scan */

/** @type {Partial<Scan>} */
const ADMITTED_AFTER_ALL = {
  serverOutcome: 'admitted',
  verdict: 'admitted',
  verdictReason: undefined,
  firstScan: undefined,
};

/**
 * Puts back in the queue every scan of these events that the server had before it was restored.
 * @param {string[]} eventIds
 * @returns {Thunk<Promise<boolean>>} Whether that is on disk.
 */
export const resendScans = (eventIds) => (dispatch, getState) =>
  dispatch(
    writeScans(
      selectAllScans(getState())
        .filter(({ eventId }) => eventIds.includes(eventId))
        .map((scan) => ({
          scan,
          move: 'serverRestored',
          facts: { cursor: undefined, version: undefined },
        })),
    ),
  );

/**
 * What a ticket that is newer than a green's answer says of that green.
 * @param {Scan} scan
 * @param {import('../../../rules/api.js').ListedTicket | undefined} listed
 * @param {number} now
 * @returns {Partial<Scan> | false}
 */
function correctionOf(scan, listed, now) {
  if (!listed || scan.state !== 'answered' || listed.version <= (scan.version ?? 0)) return false;
  const entries = [listed, ...(listed.entries ?? [])];
  const stands = entries.some(({ scanId }) => scanId === (scan.readmits ?? scan.id));
  if (holdsAdmission(scan)) return !stands && { undoneAt: new Date(now).toISOString() };
  // After a restore, a green can be refused until the undo or the sale before it has come back.
  return stands && scan.verdict !== 'admitted' && ADMITTED_AFTER_ALL;
}

/**
 * Brings this phone's greens into line with the list, so that History agrees with the server's
 * counts and a restore does not bring an undone admission back.
 * @param {string} eventId
 * @param {string[]} [codes] The tickets that changed. Without it, any may have.
 * @returns {Thunk}
 */
export const reconcileScans =
  (eventId, codes) =>
  (dispatch, getState, { serverClock, ticketList }) => {
    const state = getState();
    const scans = codes
      ? codes.flatMap((code) => selectScansOfCode(state, eventId, code))
      : selectAllScans(state).filter((scan) => scan.eventId === eventId);
    const changes = scans.flatMap((scan) => {
      const facts = correctionOf(scan, ticketList.get(eventId, scan.code), serverClock.now());
      return facts ? [{ scan, facts }] : [];
    });
    dispatch(writeScans(changes));
  };

/**
 * Gives the ticket in the server's answer to the list.
 * @param {Scan} scan
 * @param {import('../../../rules/api.js').Answer} answer
 * @returns {Thunk}
 */
export const learnFrom =
  ({ eventId }, { listed }) =>
  (dispatch, _, { ticketList }) => {
    if (!listed) return;
    ticketList.learn(eventId, listed);
    dispatch(reconcileScans(eventId, [listed.code]));
  };
