import { isInUndoWindow } from '../../../rules/limits.js';
import { holdsEntry } from './row.js';
import { selectScan } from './selectors.js';
import { writeScans } from './writer.js';

/**
 * Takes back a green that the user gave. The undo is queued like a scan, so it needs no network.
 * @param {string} id
 * @returns {import('../store.js').Thunk<Promise<'done' | 'too_late' | 'refused'>>}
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
