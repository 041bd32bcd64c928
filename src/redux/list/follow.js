/**
 * Follows each of the user's events. Its list is downloaded once, and from then on one call brings all that is
 * new: tickets, the user's doors with their counts, this phone's scans, and a lead's conflicts. Each push puts
 * off the next poll, so a dead socket costs seconds and never a verdict.
 */
import { versionAt } from '../../../rules/cursor.js';
import { ask } from '../connection/ask.js';
import { selectOnline } from '../connection/state.js';
import { whyLostBy } from '../door/lostAccess.js';
import { selectAssignment } from '../door/selectors.js';
import { refreshSessions } from '../door/sessions.js';
import { accessRefused, eventDoorsHeard } from '../door/state.js';
import { onChange, until } from '../listeners.js';
import { takeRevisions } from '../scan/answers.js';
import { takeConflicts } from '../scan/othersConflicts.js';
import { selectDeciding, selectScansOfCode } from '../scan/selectors.js';
import { forgetErasedNames } from '../scan/writer.js';
import { sleep } from '../services/clock.js';
import { keepRoll } from './roll.js';
import {
  selectFollowed,
  selectFollowedEvent,
  selectKeptEventIds,
  selectRecentDoors,
} from './selectors.js';
import { catchUpEnded, downloadEnded, downloadProgressed, listsChanged } from './state.js';

/** @import {Failed} from '../services/http.js' */
/** @import {EventList} from '../services/tickets/eventList.js' */
/** @import {Store} from '../store.js' */
/** @typedef {{eventId: string, sessionId: string, list?: EventList, signal: AbortSignal}} Job With no list,
 *   its doors have closed. */

/** With a dead socket, this is how long a change can go unheard. */
const POLL_INTERVAL = 3000;
/** Pages back to back would keep the phone too busy to scan at its usual speed. */
const PAGE_GAP = 30;

/**
 * @param {Store} store
 * @param {Required<Job>} job
 * @returns {Promise<Failed | null>}
 */
async function download(store, { eventId, sessionId, list, signal }) {
  const { dispatch } = store;
  /** @param {Partial<import('./state.js').Progress>} progress */
  const report = (progress) =>
    signal.aborted || dispatch(downloadProgressed({ eventId, ...progress }));
  report({});
  const onProgress = (/** @type {number} */ bytes) => report({ bytes: bytes || null });
  const reply = await ask(store, (api) => api.snapshot(sessionId, { signal, onProgress }), {
    isProbe: false,
  });
  if (!reply.ok) {
    dispatch(downloadEnded({ eventId, failed: reply.cause !== undefined }));
    return reply;
  }
  await list.takeSnapshot(reply.data, signal);
  if (!signal.aborted) await list.saveNow((saved) => report({ saved }));
  dispatch(downloadEnded({ eventId, failed: false }));
  return null;
}

/**
 * @param {Store} store
 * @param {Job} job
 * @param {boolean} patient
 * @returns {Promise<Failed | null>}
 */
async function pull(store, { eventId, sessionId, list, signal }, patient) {
  const { dispatch, clock, runtime, serverClock } = store;
  while (!signal.aborted) {
    const after = list?.contents.cursor ?? undefined;
    const known = runtime.knownVersions.get(eventId) ?? 0;
    const askedAt = clock.monotonic();
    const reply = await ask(
      store,
      (api) => api.changes(sessionId, { after, known }, { signal, patient }),
      { isProbe: false },
    );
    if (!reply.ok) return reply;
    if (signal.aborted) break;

    const { assignments, scans = [], conflicts, more } = reply.data;
    if (after) list?.advance(reply.data);
    const tookAll = takeRevisions(store, scans);
    if (tookAll) runtime.knownVersions.set(eventId, reply.data.known ?? known);
    if (conflicts) takeConflicts(store, eventId, conflicts);
    dispatch(eventDoorsHeard({ eventId, assignments, askedAt, now: serverClock.now() }));
    if (!more || (!tookAll && reply.data.tickets.length === 0)) break;

    patient = true;
    await sleep(clock, PAGE_GAP);
    // A guest who is waiting for a card goes before the next page of an import.
    await until(store, (state) => !selectDeciding(state));
  }
  return null;
}

/**
 * @param {Store} store
 * @param {string} eventId
 * @returns {import('../services/loop.js').Loop}
 */
function loopOf(store, eventId) {
  const { runtime } = store;
  return runtime.loopOf(eventId, (signal) => attempt(store, eventId, signal));
}

/**
 * Only live events are polled, and only online. The others catch up with each sync.
 * @param {Store} store
 * @param {string} eventId
 */
function poll(store, eventId) {
  const state = store.getState();
  if (selectFollowedEvent(state, eventId)?.isLive && selectOnline(state)) catchUp(store, eventId);
}

/**
 * One attempt. Neither call takes the phone offline: a door whose list lags still scans online.
 * @param {Store} store
 * @param {string} eventId
 * @param {AbortSignal} signal
 */
async function attempt(store, eventId, signal) {
  const { dispatch, getState, clock, runtime, ticketList } = store;
  const followed = selectFollowedEvent(getState(), eventId);
  const list = followed?.hasList ? ticketList.of(eventId) : undefined;
  const isWanted = runtime.downloadsWanted.delete(eventId);
  if (!followed) return;

  const { sessionId } = followed;
  const wantsDownload = list && (isWanted || !list.contents.cursor);
  const job = { eventId, sessionId, list, signal };
  const askedAt = clock.monotonic();
  const failures = getState().lists.failures[eventId]?.count ?? 0;
  const patient = wantsDownload || failures > 0 || !selectOnline(getState());
  const failed =
    (wantsDownload && (await download(store, { ...job, list }))) ||
    (await pull(store, job, patient));
  if (signal.aborted) return;

  if (failed?.failure === 'forbidden') {
    dispatch(
      accessRefused({ sessionId, why: (failed.code && whyLostBy(failed)) ?? null, askedAt }),
    );
    // At the active door, `followAccess` asks a moment later.
    if (sessionId !== selectAssignment(getState())?.session.id) refreshSessions(store);
  }
  const loop = loopOf(store, eventId);
  const again = () => poll(store, eventId);
  if (failed) loop.backOff(failures, again);
  else loop.after(Math.max(0, askedAt + POLL_INTERVAL - clock.monotonic()), again);
  dispatch(catchUpEnded({ eventId, failed }));
}

/**
 * Resolves once an attempt that began after this call has ended, however it went.
 * @param {Store} store
 * @param {string} eventId
 */
export const catchUp = (store, eventId) => loopOf(store, eventId).run();

/**
 * @param {Store} store
 * @param {{afresh?: boolean}} [options] With `afresh`, requests under way are aborted first, since
 *   they may be hanging on a network that has gone. A download is left to its own timer.
 */
export async function catchUpAll(store, { afresh = false } = {}) {
  const state = store.getState();
  const eventIds = selectFollowed(state).flatMap(({ eventId }) =>
    state.lists.downloads[eventId] ? [] : eventId,
  );
  if (afresh) for (const eventId of eventIds) loopOf(store, eventId).abort();
  await Promise.all(eventIds.map((eventId) => catchUp(store, eventId)));
}

/**
 * Takes a push that follows on from the list's cursor, and pulls whatever it leaves out. A list
 * with no cursor is waiting for its download.
 * @param {Store} store
 * @param {string} eventId
 * @param {import('../../../rules/api.js').ChangesEvent} push
 */
export async function applyPush(store, eventId, push) {
  const { runtime, seenCursors, ticketList } = store;
  runtime.serverHeard();
  const list = ticketList.of(eventId);
  if (!list?.contents.cursor) return;
  const fits = push.after <= versionAt(list.contents.cursor);
  if (fits) {
    seenCursors.note(push.cursor);
    list.advance(push);
  }
  if (fits && !push.more) {
    // A push has no counts, so a lead's phone goes on polling.
    if (selectFollowedEvent(store.getState(), eventId)?.isLead) return;
    return loopOf(store, eventId).after(POLL_INTERVAL, () => poll(store, eventId));
  }
  await catchUp(store, eventId);
  // A push with version 0 means that the server has put the socket out of the room, so join again.
  if (versionAt(push.cursor) === 0) runtime.room?.join();
}

/**
 * Keeps a list for each event at which the user has a door, and tells the store and the rows of it.
 * @param {Store} store
 */
export function followLists(store) {
  const { dispatch, getState, runtime, ticketList } = store;
  const tellStore = () => dispatch(listsChanged(ticketList.summaries()));
  ticketList.subscribe((eventId, codes) => {
    tellStore();
    forgetErasedNames(
      store,
      codes.flatMap((code) => selectScansOfCode(getState(), eventId, code)),
    );
  });
  onChange(
    store,
    (state) => selectRecentDoors(state).map(({ event }) => event.id),
    store.rolls.keepOnly,
  );
  onChange(store, selectKeptEventIds, (eventIds) => {
    for (const { eventId } of ticketList.summaries())
      if (!eventIds.includes(eventId)) keepRoll(store, eventId);
    for (const erased of ticketList.keepOnly(eventIds)) runtime.loops.get(erased)?.abort();
    tellStore();
  });
  onChange(
    store,
    (state) =>
      selectFollowed(state).map(
        ({ sessionId, hasList, isLive }) => `${sessionId} ${hasList} ${isLive}`,
      ),
    () => selectOnline(getState()) && catchUpAll(store),
  );
  onChange(store, selectOnline, (online) => online && catchUpAll(store, { afresh: true }));
}
