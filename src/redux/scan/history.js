import { SCAN_RETENTION } from '../../../rules/limits.js';
import { isPending } from './row.js';
import { selectAllScans, selectConflicts } from './selectors.js';
import { scansChanged, scansRemoved } from '../slices/scans.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

/**
 * Takes the banner down. The rows stay conflicts in History.
 * @returns {Thunk<Promise<void>>}
 */
export const dismissConflicts =
  () =>
  async (dispatch, getState, { scanLog }) => {
    const dismissed = selectConflicts(getState()).map((scan) => ({ ...scan, dismissed: true }));
    dispatch(scansChanged(dismissed));
    await scanLog.save(dismissed);
  };

/**
 * Deletes every user's scans 7 days after their session closed, except those still to upload
 * and those that the conflict banner is showing.
 * @returns {Thunk<Promise<void>>}
 */
export const purgeOldScans =
  () =>
  async (dispatch, getState, { scanLog, serverClock }) => {
    const sessions = getState().sessions.assignments ?? [];
    const closings = new Map(sessions.map(({ session }) => [session.id, session.closesAt]));
    const cutoff = new Date(serverClock.now() - SCAN_RETENTION).toISOString();
    const onBanner = new Set(selectConflicts(getState()));
    const old = selectAllScans(getState()).filter(
      (scan) =>
        !isPending(scan) &&
        !onBanner.has(scan) &&
        (closings.get(scan.sessionId) ?? scan.closesAt) < cutoff,
    );
    if (old.length > 0 && (await scanLog.remove(old))) dispatch(scansRemoved(old));
  };
