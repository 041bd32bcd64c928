import { endRetiredTokens, followToken } from './account/leave.js';
import { reportPhone } from './account/phoneReport.js';
import { readClock } from './connection/ask.js';
import { connectionLost } from './connection/state.js';
import { followAccess, followClosedDoors, leaveSessionIfOver } from './door/sessions.js';
import { followLists } from './list/follow.js';
import { followGuests } from './list/guests.js';
import { purgeOldScans } from './scan/history.js';
import { keepSaved, loadStored } from './stored.js';
import { askForErasures } from './sync/erasures.js';
import { followSync, retryNow, syncNow } from './sync/loop.js';
import { followRestores } from './sync/restore.js';
import { followSocket } from './sync/socket.js';

/** @import {Thunk} from './store.js' */

const CLOCK_TICK = 10_000;
const LOGOUT_RETRY = 60_000;
const TIDY_INTERVAL = 60 * 60_000;

/**
 * The calls that need no sign-in. With one, it is each sync that asks for erasures.
 * @returns {Thunk}
 */
const tidyUp =
  () =>
  (dispatch, _, { link }) => {
    dispatch(endRetiredTokens());
    if (!link.api) dispatch(askForErasures());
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
    every(TIDY_INTERVAL, leaveSessionIfOver);
    every(TIDY_INTERVAL, purgeOldScans);
    every(LOGOUT_RETRY, tidyUp);
    watchRadio((connected) => {
      if (!connected) return void dispatch(connectionLost('no_network'));
      dispatch(retryNow());
      dispatch(tidyUp());
    });
    watchForeground((active) => {
      if (!active) return serverClock.pause();
      serverClock.resume();
      dispatch(readClock());
      dispatch(leaveSessionIfOver());
      dispatch(purgeOldScans());
      dispatch(syncNow());
      dispatch(tidyUp());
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
    runtime.started = await dispatch(loadStored());
    if (!runtime.started) return;
    dispatch(keepSaved());
    dispatch(followToken());
    dispatch(reportPhone());
    dispatch(followAccess());
    dispatch(followClosedDoors());
    dispatch(followLists());
    dispatch(followGuests());
    dispatch(followSocket());
    dispatch(followRestores());
    dispatch(followSync());
    dispatch(retryNow());
    dispatch(followDevice());
  };
