/** The only code that changes scan rows. Redux takes each change at once, and the disk follows. */
import { conflictOf } from '../../../rules/conflict.js';
import { isInUndoWindow } from '../../../rules/limits.js';
import { isGreen } from '../../../rules/verdict.js';
import { isUnderWay, LIFE, stateAfter } from './life.js';
import { holdsEntry, namesGuest, NO_NAMES } from './row.js';
import { findRow, scansWritten } from './rowsState.js';
import { selectAllScans, selectScan, selectScansOfTicket } from './selectors.js';

/** @import {Scan} from './row.js' */
/** @import {Thunk} from '../store.js' */

/**
 * @typedef {object} Change
 * @property {Scan} scan Only names the row, unless it is new. The change is made to the present row.
 * @property {import('./life.js').Move} [move] With a move that the row's state does not allow, the
 *   whole change is dropped: something else came first.
 * @property {Partial<Scan>} [facts]
 */

const SAVE_RETRY = 2000;

/**
 * @param {Scan[]} scans
 * @returns {Thunk<Promise<boolean>>}
 */
const save =
  (scans) =>
  async (dispatch, getState, { clock, scanLog }) => {
    if (await scanLog.write(scans)) return true;
    clock.after(SAVE_RETRY, () =>
      dispatch(save(scans.map((old) => findRow(getState().scans, old) ?? gone(old)))),
    );
    return false;
  };

/**
 * @param {Scan} scan
 * @returns {Scan}
 */
const gone = (scan) => ({ ...scan, state: 'gone' });

/**
 * What the list says of a scan that its row lacks: that its guest has been erased, or that the entry
 * which the server has of it was undone, as by the organizer.
 * @param {Scan} scan
 * @param {import('../services/tickets/ticketList.js').TicketList} ticketList
 * @returns {Partial<Scan> | null}
 */
function listNews(scan, ticketList) {
  const listed = ticketList.get(scan.eventId, scan.code);
  const isErased = listed?.erased && namesGuest(scan);
  const mayBeUndone =
    scan.state === 'answered' && holdsEntry(scan) && !ticketList.isOutdated(scan.eventId);
  const undoneAt = mayBeUndone && listed?.log?.find(({ id }) => id === scan.id)?.undoneAt;
  return isErased || undoneAt ? { ...(isErased && NO_NAMES), ...(undoneAt && { undoneAt }) } : null;
}

/**
 * @param {Change[]} changes At most one for each row.
 * @returns {Thunk<Promise<boolean>>} Whether they are on disk. If not, it keeps trying.
 */
export const writeScans =
  (changes) =>
  async (dispatch, getState, { ticketList }) => {
    const changed = changes.flatMap(({ scan, move, facts }) => {
      const row = scan.state === 'new' ? scan : findRow(getState().scans, scan);
      const state = row && (move ? stateAfter(row.state, move) : row.state);
      if (!row || !state) return [];
      const next = { ...row, ...facts, state };
      // The list may have heard its news while the scan's own answer was on its way.
      return { ...next, ...listNews(next, ticketList) };
    });
    if (changed.length === 0) return true;
    dispatch(scansWritten(changed));
    return dispatch(save(changed));
  };

/**
 * Copies the list's news to these scans' rows, which outlive the list.
 * @param {Scan[]} scans
 * @returns {Thunk}
 */
export const noteListNews =
  (scans) =>
  (dispatch, _, { ticketList }) => {
    const changed = scans.filter((scan) => listNews(scan, ticketList));
    dispatch(writeScans(changed.map((scan) => ({ scan }))));
  };

/**
 * Also settles the ticket's earlier rejections at once, since their guest is now in.
 * @param {Scan} scan A green whose card is up.
 * @returns {Thunk<Promise<boolean>>}
 */
export const noteShown = (scan) => (dispatch, getState) => {
  const settled = selectScansOfTicket(getState(), scan)
    .filter((row) => !isGreen(row.outcome) && conflictOf(row))
    .map((row) => ({ scan: row, facts: { settledAt: scan.scannedAt } }));
  return dispatch(writeScans([{ scan, move: 'shown' }, ...settled]));
};

/**
 * A damaged row must not keep the others from loading.
 * @param {Scan} scan
 */
const isWhole = (scan) =>
  scan?.state in LIFE && [scan.id, scan.code, scan.scannedAt].every((x) => typeof x === 'string');

/**
 * Loads the stored rows, and queues those that the app was deciding when it died.
 * @returns {Thunk<Promise<void>>}
 */
export const loadScans =
  () =>
  async (dispatch, getState, { scanLog }) => {
    dispatch(scansWritten((await scanLog.load()).filter(isWhole)));
    for (const scan of selectAllScans(getState()).filter(isUnderWay)) {
      const facts = isGreen(scan.outcome)
        ? { unconfirmed: true }
        : { mode: /** @type {const} */ ('offline') };
      dispatch(writeScans([{ scan, move: 'interrupted', facts }]));
    }
  };

/**
 * Takes back a green that the user gave. The undo is queued like a scan, so it needs no network.
 * @param {string} id
 * @returns {Thunk<Promise<'done' | 'too_late' | 'refused'>>}
 */
export const undoScan =
  (id) =>
  async (dispatch, getState, { serverClock }) => {
    const scan = selectScan(getState(), id);
    if (scan?.undoneAt) return 'done';
    if (!scan || !holdsEntry(scan)) return 'refused';
    const now = serverClock.now();
    if (!isInUndoWindow(Date.parse(scan.scannedAt), now)) return 'too_late';
    const facts = { undoneAt: new Date(now).toISOString() };
    await dispatch(writeScans([{ scan, move: 'undone', facts }]));
    return 'done';
  };
