/** Where the rows and the event's history meet. */
import { holdsAdmission } from './row.js';
import { selectAllScans, selectScansOfCode } from './selectors.js';
import { writeScans } from './writer.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('./row.js').Scan} Scan */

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
 * @param {Scan} scan
 * @param {import('../../../rules/api.js').ListedTicket | undefined} listed
 */
function wasUndone(scan, listed) {
  if (!listed || scan.state !== 'answered' || !holdsAdmission(scan)) return false;
  const standing = [listed, ...(listed.entries ?? [])].map(({ scanId }) => scanId);
  return listed.version > (scan.version ?? 0) && !standing.includes(scan.readmits ?? scan.id);
}

/**
 * Marks this phone's admissions that the list no longer has, so that History agrees with the
 * server's counts and a restore does not bring them back.
 * @param {string} eventId
 * @param {string[]} [codes] The tickets that changed. Without it, any may have.
 * @returns {Thunk}
 */
export const noteUndone =
  (eventId, codes) =>
  (dispatch, getState, { serverClock, ticketList }) => {
    const state = getState();
    const scans = codes
      ? codes.flatMap((code) => selectScansOfCode(state, eventId, code))
      : selectAllScans(state).filter((scan) => scan.eventId === eventId);
    const undone = scans.filter((scan) => wasUndone(scan, ticketList.get(eventId, scan.code)));
    if (undone.length === 0) return;
    const facts = { undoneAt: new Date(serverClock.now()).toISOString() };
    dispatch(writeScans(undone.map((scan) => ({ scan, facts }))));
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
    dispatch(noteUndone(eventId, [listed.code]));
  };
