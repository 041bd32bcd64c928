/** The only code that changes scan rows. Redux takes each change at once, and the disk follows. */
import { conflictOf } from '../../../rules/conflict.js';
import { isInUndoWindow } from '../../../rules/limits.js';
import { isGreen } from '../../../rules/verdict.js';
import { SAVE_RETRY } from '../services/storage.js';
import { isUnderWay, TRANSITIONS, stateAfter } from './life.js';
import { holdsEntry, isBlanked, NO_NAMES } from './row.js';
import { findRow, scansWritten } from './rowsState.js';
import { selectAllScans, selectScan, selectScansOfTicket } from './selectors.js';

/** @import {Scan} from './row.js' */
/** @import {Store} from '../store.js' */

/**
 * @typedef {object} Change
 * @property {Scan} scan Only names the row, unless it is new. The change is made to the present row.
 * @property {import('./life.js').Move} [move] With a move that the row's state does not allow, the
 *   whole change is dropped: something else came first.
 * @property {Partial<Scan>} [facts]
 */

/**
 * @param {Store} store
 * @param {Scan[]} scans
 * @returns {Promise<boolean>}
 */
async function save(store, scans) {
  const { getState, clock, scanLog } = store;
  if (await scanLog.write(scans)) return true;
  clock.after(SAVE_RETRY, () =>
    save(
      store,
      scans.map((old) => findRow(getState().scans, old) ?? gone(old)),
    ),
  );
  return false;
}

/**
 * @param {Scan} scan
 * @returns {Scan}
 */
const gone = (scan) => ({ ...scan, state: 'gone' });

/**
 * Whether a row still names a guest whom the list has as erased.
 * @param {Scan} scan
 * @param {import('../services/tickets/ticketList.js').TicketList} ticketList
 */
const namesErased = (scan, ticketList) =>
  !isBlanked(scan) && ticketList.get(scan.eventId, scan.code)?.erased;

/**
 * @param {Store} store
 * @param {Change[]} changes At most one for each row.
 * @returns {Promise<boolean>} Whether they are on disk. If not, it keeps trying.
 */
export async function writeScans(store, changes) {
  const { dispatch, getState, ticketList } = store;
  const changed = changes.flatMap(({ scan, move, facts }) => {
    const row = scan.state === 'new' ? scan : findRow(getState().scans, scan);
    const state = row && (move ? stateAfter(row.state, move) : row.state);
    if (!row || !state) return [];
    const next = { ...row, ...facts, state };
    // The list may have heard of an erasure while the scan's own answer was on its way.
    return namesErased(next, ticketList) ? { ...next, ...NO_NAMES } : next;
  });
  if (changed.length === 0) return true;
  dispatch(scansWritten(changed));
  store.runtime.search?.review(changed.map(({ code }) => code));
  return save(store, changed);
}

/**
 * Takes erased guests' names off these scans' rows, which outlive the list.
 * @param {Store} store
 * @param {Scan[]} scans
 */
export function forgetErasedNames(store, scans) {
  const { ticketList } = store;
  const changed = scans.filter((scan) => namesErased(scan, ticketList));
  writeScans(
    store,
    changed.map((scan) => ({ scan })),
  );
}

/**
 * Records that a green was shown. It also settles the ticket's earlier rejections, since the guest is now in.
 * @param {Store} store
 * @param {Scan} scan A green whose card is up.
 * @returns {Promise<boolean>}
 */
export function noteShown(store, scan) {
  const settled = selectScansOfTicket(store.getState(), scan)
    .filter((row) => !isGreen(row.outcome) && conflictOf(row))
    .map((row) => ({ scan: row, facts: { settledAt: scan.scannedAt } }));
  return writeScans(store, [{ scan, move: 'shown' }, ...settled]);
}

/**
 * A damaged row must not keep the others from loading.
 * @param {Scan} scan
 */
const isWhole = (scan) =>
  scan?.state in TRANSITIONS &&
  [scan.id, scan.code, scan.scannedAt].every((x) => typeof x === 'string');

/**
 * Loads the stored rows, and queues those that the app was deciding when it died.
 * @param {Store} store
 */
export async function loadScans(store) {
  const { dispatch, getState, scanLog } = store;
  dispatch(scansWritten((await scanLog.load()).filter(isWhole)));
  for (const scan of selectAllScans(getState()).filter(isUnderWay)) {
    const facts = isGreen(scan.outcome)
      ? { unconfirmed: true }
      : { mode: /** @type {const} */ ('offline') };
    writeScans(store, [{ scan, move: 'interrupted', facts }]);
  }
}

/**
 * Takes back a green that the user gave. The undo is queued like a scan, so it needs no network.
 * @param {Store} store
 * @param {string} id
 * @returns {Promise<'done' | 'too_late' | 'refused'>}
 */
export async function undoScan(store, id) {
  const { getState, serverClock } = store;
  const scan = selectScan(getState(), id);
  if (scan?.undoneAt) return 'done';
  if (!scan || !holdsEntry(scan)) return 'refused';
  const now = serverClock.now();
  if (!isInUndoWindow(Date.parse(scan.scannedAt), now)) return 'too_late';
  const facts = { undoneAt: new Date(now).toISOString() };
  await writeScans(store, [{ scan, move: 'undone', facts }]);
  return 'done';
}
