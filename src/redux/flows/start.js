import { shallowEqual } from 'react-redux';
import { selectOnline } from '../selectors.js';
import { connectionLost } from '../slices/connection.js';
import { readClock } from './ask.js';
import { leaveSessionIfOver } from './sessions.js';
import { purgeOldScans } from '../scan/history.js';
import { wipeUser } from './leave.js';
import { followDoor, selectFollowedDoor } from './live.js';
import { restore, SAVED_STATE } from './restore.js';
import { retryNow, syncNow, syncOnReturn, syncSoon } from './sync.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

const CLOCK_TICK = 10_000;
const TIDY_INTERVAL = 60 * 60_000;
const SAVE_RETRY = 2000;

/** @returns {Thunk} */
const tidyUp = () => (dispatch) => {
  dispatch(leaveSessionIfOver());
  dispatch(purgeOldScans());
};

/**
 * Keeps the disk, the socket and the sync loop in step with the state.
 * @returns {Thunk}
 */
const followState =
  () =>
  (dispatch, getState, { clock, runtime, storage }) => {
    /**
     * Runs `effect` now, and whenever the selected value changes.
     * @template T
     * @param {(state: import('../store.js').State) => T} select
     * @param {(value: T) => unknown} effect
     */
    function watch(select, effect) {
      let last = select(getState());
      runtime.subscribe(() => {
        const value = select(getState());
        if (shallowEqual(value, last)) return;
        last = value;
        effect(value);
      });
      effect(last);
    }

    for (const [key, select] of Object.entries(SAVED_STATE)) {
      let cancelRetry = () => {};
      watch(select, async function save() {
        const saved = await storage.write([[key, select(getState())]]);
        cancelRetry();
        if (!saved) cancelRetry = clock.after(SAVE_RETRY, save);
      });
    }
    watch(
      (state) => state.sessions.download !== null,
      (downloading) => downloading || runtime.download?.abort(),
    );
    watch(
      (state) => selectFollowedDoor(state)?.session.id,
      () => dispatch(followDoor()),
    );
    watch(selectOnline, (online) => dispatch(online ? syncOnReturn() : syncSoon()));
    watch(
      ({ account }) => account.expired && account.deletionAsked,
      (deleted) => deleted && dispatch(wipeUser()),
    );
  };

/**
 * Reacts to the radio, the foreground and the passing of time.
 * @returns {Thunk}
 */
const followDevice =
  () =>
  (dispatch, _, { clock, serverClock, watchForeground, watchRadio }) => {
    /**
     * @param {number} interval
     * @param {() => Thunk<unknown>} flow
     */
    function every(interval, flow) {
      dispatch(flow());
      clock.after(interval, () => every(interval, flow));
    }

    every(CLOCK_TICK, readClock);
    every(TIDY_INTERVAL, tidyUp);
    watchRadio((connected) => {
      if (connected) dispatch(retryNow());
      else dispatch(connectionLost());
    });
    watchForeground((active) => {
      if (!active) return serverClock.pause();
      serverClock.resume();
      dispatch(readClock());
      dispatch(tidyUp());
      dispatch(syncNow());
    });
  };

/**
 * Loads what is stored and starts the background work. If loading fails, it can be tried again.
 * @returns {Thunk<Promise<void>>}
 */
export const start =
  () =>
  async (dispatch, _, { runtime }) => {
    if (runtime.started) return;
    runtime.started = true;
    runtime.started = await dispatch(restore());
    if (!runtime.started) return;
    dispatch(followState());
    dispatch(retryNow());
    dispatch(followDevice());
  };
