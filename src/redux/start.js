import { endRetiredTokens, followToken } from './account/leave.js';
import { reportPhone } from './account/phoneReport.js';
import { readClock } from './connection/ask.js';
import { connectionLost } from './connection/state.js';
import { followAccess, leaveSessionIfOver } from './door/sessions.js';
import { followLists } from './list/follow.js';
import { followGuests } from './list/guests.js';
import { purgeOldScans } from './scan/history.js';
import { keepSaved, loadStored } from './stored.js';
import { followSync, retryNow, syncNow } from './sync/loop.js';
import { followRestores } from './sync/restore.js';
import { followSocket } from './sync/socket.js';

/** @import {Store} from './store.js' */

const CLOCK_TICK = 10_000;
const LOGOUT_RETRY = 60_000;
const TIDY_INTERVAL = 60 * 60_000;

/**
 * Ends the tokens of users who have signed out. It also syncs if nobody is signed in, since the sync then has no timer.
 * @param {Store} store
 */
function retrySignedOutWork(store) {
  const { link } = store;
  endRetiredTokens(store);
  if (!link.api) syncNow(store);
}

/**
 * Reacts to the radio, the foreground and the passing of time.
 * @param {Store} store
 */
function followDevice(store) {
  const { dispatch, clock, serverClock, watchForeground, watchRadio } = store;
  /**
   * @param {number} interval
   * @param {(store: Store) => unknown} job
   */
  function every(interval, job) {
    job(store);
    clock.after(interval, () => every(interval, job));
  }

  every(CLOCK_TICK, readClock);
  every(TIDY_INTERVAL, leaveSessionIfOver);
  every(TIDY_INTERVAL, purgeOldScans);
  every(LOGOUT_RETRY, retrySignedOutWork);
  watchRadio((connected) => {
    if (!connected) return void dispatch(connectionLost('no_network'));
    retryNow(store);
    endRetiredTokens(store);
  });
  watchForeground((active) => {
    if (!active) return serverClock.pause();
    serverClock.resume();
    readClock(store);
    leaveSessionIfOver(store);
    purgeOldScans(store);
    syncNow(store);
    endRetiredTokens(store);
  });
}

/**
 * Loads what is stored and starts the background work. If loading fails, it can be tried again.
 * @param {Store} store
 */
export async function start(store) {
  const { runtime } = store;
  if (runtime.started) return;
  runtime.started = true;
  runtime.started = await loadStored(store);
  if (!runtime.started) return;
  keepSaved(store);
  followToken(store);
  reportPhone(store);
  followAccess(store);
  followLists(store);
  followGuests(store);
  followSocket(store);
  followRestores(store);
  followSync(store);
  retryNow(store);
  followDevice(store);
}
