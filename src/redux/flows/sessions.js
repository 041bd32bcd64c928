import { selectAssignment, selectOnline, statusOf } from '../selectors.js';
import { accountFound } from '../slices/account.js';
import {
  sessionEntered,
  sessionsClosed,
  downloadCancelled,
  downloadEnded,
  downloadProgressed,
  downloadStarted,
  organizerWentInactive,
  sessionsLoaded,
  sessionsUnreachable,
} from '../slices/sessions.js';
import { ask, readClock } from './ask.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('../../../rules/api.js').Assignment} Assignment */

/** How long a download waits for the socket, so that no check-in falls between the two. */
const JOIN_PATIENCE = 1000;

/**
 * Loads the user's sessions, with a lead's counts, and leaves a door that is no longer theirs.
 * @param {AbortSignal} [signal]
 * @returns {Thunk<Promise<void>>}
 */
export const refreshSessions =
  (signal) =>
  async (dispatch, getState, { runtime }) => {
    const { api } = runtime;
    const patient = !selectAssignment(getState());
    const reply = await dispatch(ask(({ sessions }) => sessions({ patient, signal })));
    if (!api || api !== runtime.api) return;
    dispatch(readClock());
    if (!reply.ok) {
      dispatch(reply.failure === 'forbidden' ? organizerWentInactive() : sessionsUnreachable());
      return;
    }
    dispatch(accountFound());
    dispatch(sessionsLoaded(reply.data));
  };

/**
 * @param {Assignment} door
 * @returns {Thunk<Promise<void>>}
 */
const downloadList =
  (door) =>
  async (dispatch, _, { clock, newId, runtime, ticketList }) => {
    runtime.download?.abort();
    runtime.download = new AbortController();
    const { signal } = runtime.download;
    /** @param {Partial<import('../slices/sessions.js').Download>} progress */
    const report = (progress) => signal.aborted || dispatch(downloadProgressed(progress));

    dispatch(downloadStarted(door));
    await new Promise((resolve) => {
      runtime.room?.joined.then(resolve);
      clock.after(JOIN_PATIENCE, () => resolve(null));
    });
    if (signal.aborted) return;
    const replace = ticketList.beginRefresh(signal);
    // A door with no list can only scan online, so a failed download must not take it offline.
    const reply = await dispatch(
      ask(
        (api) =>
          api.snapshot(door.session.id, { signal, onProgress: (bytes) => report({ bytes }) }),
        { isProbe: false },
      ),
    );
    if (signal.aborted) return;
    if (!reply.ok) {
      const refused = reply.failure === 'forbidden';
      dispatch(
        refused ? sessionsClosed([door.session.id]) : downloadEnded({ problem: 'unreachable' }),
      );
      return;
    }
    const { takenAt, tickets } = reply.data;
    const list = { id: newId(), eventId: door.event.id, takenAt, count: tickets.length };
    const replaced = await replace(list, tickets, (saved) => report({ saved }));
    dispatch(readClock());
    if (!signal.aborted) dispatch(downloadEnded(replaced ? { list } : { problem: 'not_saved' }));
  };

/**
 * Downloads the ticket list, then opens the door. Offline, or with the event's list in hand, the
 * door opens at once. Choosing the active door takes back a choice that is still downloading.
 * @param {Assignment} door
 * @returns {Thunk<Promise<void>>}
 */
export const chooseSession =
  (door) =>
  async (dispatch, getState, { runtime }) => {
    if (!runtime.api) return;
    const { active, download, list } = getState().sessions;
    const isDownloading = download?.door.session.id === door.session.id;
    if (active?.session.id === door.session.id) {
      if (!isDownloading) dispatch(downloadCancelled());
      return;
    }
    const downloaded = isDownloading || dispatch(downloadList(door));
    if (!selectOnline(getState()) || list?.eventId === door.event.id)
      dispatch(sessionEntered(door));
    await downloaded;
  };

/**
 * Leaves a door whose closing time has passed with no word from the server.
 * @returns {Thunk}
 */
export const leaveSessionIfOver =
  () =>
  (dispatch, getState, { serverClock }) => {
    const door = selectAssignment(getState());
    if (door && statusOf(door, serverClock.now()) === 'closed') {
      dispatch(sessionsClosed([door.session.id]));
    }
  };

/** @returns {Thunk<Promise<void>>} */
export const refreshSnapshot = () => async (dispatch, getState) => {
  const door = selectAssignment(getState());
  if (door && !getState().sessions.download) await dispatch(downloadList(door));
};
