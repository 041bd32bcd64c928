/**
 * Recovery from a server's restore. Every call carries the newest cursors that the phone has heard,
 * and a server that never reached one of them names its event. The phone then hands that event's
 * scans back, and decides from its old list until a new one has come.
 */
import { stateAfter } from '../scan/life.js';
import { selectAllScans } from '../scan/selectors.js';
import { writeScans } from '../scan/writer.js';
import { sleep } from '../services/clock.js';
import { SAVE_RETRY } from '../services/storage.js';
import { retryNow } from './loop.js';

/** @import {Store} from '../store.js' */

/**
 * The old cursors are forgotten last. So until the scans are safely queued again, the server goes
 * on refusing every call, also after a crash.
 * @param {Store} store
 * @param {string[]} eventIds
 */
async function recover(store, eventIds) {
  const { runtime, seenCursors } = store;
  for (const eventId of eventIds) runtime.loops.get(eventId)?.abort();
  while (!(await markLost(store, eventIds))) await sleep(store.clock, SAVE_RETRY);
  seenCursors.forget(eventIds);
  runtime.knownVersions.clear();
}

/**
 * @param {Store} store
 * @param {string[]} eventIds
 * @returns {Promise<boolean>} Whether a restart would find their scans and lists marked too.
 */
async function markLost(store, eventIds) {
  const changes = selectAllScans(store.getState())
    .filter(({ eventId }) => eventIds.includes(eventId))
    .map((scan) => ({
      scan,
      move: stateAfter(scan.state, 'serverRestored') && /** @type {const} */ ('serverRestored'),
      facts: { cursor: undefined },
    }));
  const saved = await Promise.all([
    writeScans(store, changes),
    ...eventIds.map((eventId) => store.ticketList.of(eventId)?.outdate() ?? true),
  ]);
  return saved.every(Boolean);
}

/** @param {Store} store */
export function followRestores(store) {
  const { restore } = store.runtime;
  restore.recover = async (eventIds) => {
    if (restore.isUnderWay) return;
    restore.isUnderWay = true;
    restore.generation += 1;
    await recover(store, eventIds);
    restore.isUnderWay = false;
    restore.generation += 1;
    retryNow(store);
  };
}
