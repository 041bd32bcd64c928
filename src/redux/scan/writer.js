/** The only code that changes scan rows. Redux takes each change at once, and the disk follows. */
import { isGreen } from '../../../rules/verdict.js';
import { isUnderWay, LIFE, stateAfter } from './life.js';
import { findRow, scansWritten } from './rowsState.js';
import { selectAllScans, selectScansOfTicket } from './selectors.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('./row.js').Scan} Scan */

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
 * @param {Change[]} changes At most one for each row.
 * @returns {Thunk<Promise<boolean>>} Whether they are on disk. If not, it keeps trying.
 */
export const writeScans = (changes) => async (dispatch, getState) => {
  const changed = changes.flatMap(({ scan, move, facts }) => {
    const row = scan.state === 'new' ? scan : findRow(getState().scans, scan);
    const state = row && (move ? stateAfter(row.state, move) : row.state);
    return row && state ? [{ ...row, ...facts, state }] : [];
  });
  if (changed.length === 0) return true;
  dispatch(scansWritten(changed));
  return dispatch(save(changed));
};

/**
 * Notes a green on the ticket's earlier refusals. They then know that their guest is in, whatever
 * becomes of the green's own row.
 * @param {import('../store.js').State} state
 * @param {Scan} green
 * @returns {Change[]}
 */
const refusalsBefore = (state, green) =>
  selectScansOfTicket(state, green)
    .filter(({ outcome, letInSince }) => !isGreen(outcome) && !letInSince)
    .map((scan) => ({ scan, facts: { letInSince: true } }));

/**
 * @param {Scan} scan A green whose card is up.
 * @returns {Thunk<Promise<boolean>>}
 */
export const noteShown = (scan) => (dispatch, getState) =>
  dispatch(writeScans([{ scan, move: 'shown' }, ...refusalsBefore(getState(), scan)]));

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
      const green = isGreen(scan.outcome);
      const facts = green ? { unconfirmed: true } : { mode: /** @type {const} */ ('offline') };
      const refusals = green ? refusalsBefore(getState(), scan) : [];
      dispatch(writeScans([{ scan, move: 'interrupted', facts }, ...refusals]));
    }
  };
