import { selectDoor, selectOnline } from '../selectors.js';
import {
  doorEntered,
  doorsClosed,
  downloadEnded,
  downloadProgressed,
  downloadStarted,
  organizerWentInactive,
  sessionsLoaded,
  sessionsUnreachable,
} from '../slices/door.js';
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
    const patient = !selectDoor(getState());
    const reply = await dispatch(ask(({ sessions }) => sessions({ patient, signal })));
    if (!api || api !== runtime.api) return;
    dispatch(readClock());
    if (reply.ok) dispatch(sessionsLoaded(reply.data));
    else dispatch(reply.failure === 'forbidden' ? organizerWentInactive() : sessionsUnreachable());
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
    /** @param {Partial<import('../slices/door.js').Download>} progress */
    const report = (progress) => signal.aborted || dispatch(downloadProgressed(progress));

    dispatch(downloadStarted(door));
    await new Promise((resolve) => {
      runtime.room?.joined.then(resolve);
      clock.after(JOIN_PATIENCE, () => resolve(null));
    });
    const replace = ticketList.beginRefresh(signal);
    // A door with no list can only scan online, so a failed download must not take it offline.
    const reply = await dispatch(
      ask((api) => api.snapshot(door.session.id, (bytes) => report({ bytes })), { isProbe: false }),
    );
    if (signal.aborted) return;
    if (!reply.ok) {
      const refused = reply.failure === 'forbidden';
      dispatch(refused ? doorsClosed([door.session.id]) : downloadEnded(null));
      return;
    }
    const { takenAt, tickets } = reply.data;
    const list = { id: newId(), eventId: door.event.id, takenAt, count: tickets.length };
    const replaced = await replace(list, tickets, (saved) => report({ saved }));
    dispatch(readClock());
    if (!signal.aborted) dispatch(downloadEnded(replaced ? list : null));
  };

/**
 * Downloads the ticket list, then opens the door. Offline, the door opens at once.
 * @param {Assignment} door
 * @returns {Thunk<Promise<void>>}
 */
export const chooseSession =
  (door) =>
  async (dispatch, getState, { runtime }) => {
    if (!runtime.api) return;
    const download = dispatch(downloadList(door));
    if (!selectOnline(getState())) dispatch(doorEntered(door));
    await download;
  };

/** @returns {Thunk<Promise<void>>} */
export const refreshSnapshot = () => async (dispatch, getState) => {
  const door = selectDoor(getState());
  if (door && !getState().door.download) await dispatch(downloadList(door));
};
