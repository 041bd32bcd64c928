import { ask } from '../connection/ask.js';
import { syncNow } from '../sync/loop.js';
import { isUnsent } from './life.js';
import { learnFrom } from './reconcile.js';
import { holdsAdmission } from './row.js';
import { selectScan } from './selectors.js';
import { placeOf } from './wire.js';
import { writeScans } from './writer.js';

/**
 * Takes back an admission that the user gave. Only the server can, so an unsent one goes up first.
 * After `unreachable` it is safe to try again.
 * @param {string} id
 * @returns {import('../store.js').Thunk<Promise<'done' | 'unreachable' | 'too_late' | 'refused'>>}
 */
export const undoScan = (id) => async (dispatch, getState) => {
  const before = selectScan(getState(), id);
  if (before && isUnsent(before)) await dispatch(syncNow());
  const scan = selectScan(getState(), id);
  if (scan?.undoneAt) return 'done';
  if (!scan || !holdsAdmission(scan)) return 'refused';
  if (isUnsent(scan)) return 'unreachable';

  const reply = await dispatch(ask((api) => api.undo(id)));
  if (!reply.ok) {
    if (reply.code === 'undo_too_late') return 'too_late';
    return ['unreachable', 'throttled'].includes(reply.failure) ? 'unreachable' : 'refused';
  }
  const facts = { undoneAt: reply.data.undoneAt, ...placeOf(reply.data) };
  const saved = dispatch(writeScans([{ scan, facts }]));
  dispatch(learnFrom(scan, reply.data));
  await saved;
  return 'done';
};
