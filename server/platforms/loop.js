/** Keeps every connected event in step with its platform while a server runs. No door waits for it. */
import { findConnection, listSchedules, updateConnection } from '../db/platforms.js';
import { ADAPTERS } from './adapters.js';
import { hasCallsToSpare, REAL_CLOCK } from './client.js';
import { exchange, isHeld, notifyDoorsOfConnection, describeFailure } from './exchange.js';
import { isLongPast } from './following.js';

/** @import {Database} from '../db/connection.js' */
/** @import {Schedule} from '../db/platforms.js' */

const MINUTE = 60_000;
const TICK = 200;
const TICK_WITH_NO_PLATFORM = 1000;
/** A door is near from this long before it opens. */
const NEAR = 60 * MINUTE;
const POLL_BEFORE_DOORS = 5 * MINUTE;
const POLL_AFTER_DOORS = 60 * MINUTE;
const LONGEST_BACKOFF = 15_000;
const SILENT_AFTER = 2 * MINUTE;

/** @type {(schedule: Schedule, now: number) => boolean} */
const isLive = ({ opensAt }, now) => opensAt !== null && opensAt - NEAR <= now;

/**
 * How long after one exchange began the next is due.
 * @param {Schedule} schedule
 * @param {number} now
 */
function intervalOf(schedule, now) {
  const { platform, place, opensAt, closesAt, endsAt, failures, failure, reading, ahead } =
    schedule;
  const { pollEvery, writing } = ADAPTERS[platform];
  if (place.whole === 'organizer') return MINUTE;
  const isBusy = reading.sweep || (writing && ahead);
  if (isLive(schedule, now) || (isBusy && !failure)) {
    return Math.max(pollEvery, Math.min(pollEvery * 2 ** failures, LONGEST_BACKOFF));
  }
  // A series can get a further date at any time.
  const isAhead = opensAt !== null || place.whole === 'series';
  if (!isAhead && isLongPast(Math.max(endsAt ?? 0, closesAt ?? 0), now)) return Infinity;
  return isBusy ? MINUTE : isAhead ? POLL_BEFORE_DOORS : POLL_AFTER_DOORS;
}

/**
 * @param {Database} db
 * @param {{log: (line: string) => void, clock?: import('./client.js').Clock}} options `log` hears
 *   when a failure begins, changes and ends.
 * @returns {() => Promise<void>} Stops it, and cuts short any call that is under way.
 */
export function followPlatforms(db, { log, clock = REAL_CLOCK }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  /** @type {Map<string, {running: Promise<void> | null, memory: object, logged: string | null}>} */
  const connections = new Map();
  /** @type {Set<string>} The accounts that have an exchange under way for which no door is waiting. */
  const inBackground = new Set();

  /** @param {Schedule} schedule */
  function begin({ id, eventId, address, platform, triedAt }) {
    const state = connections.get(id) ?? { running: null, memory: {}, logged: null };
    connections.set(id, state);
    /** @param {string | null} failure */
    function report(failure) {
      if (signal.aborted || failure === state.logged) return;
      state.logged = failure;
      const subject = eventId ? `event ${eventId}` : address;
      log(`${ADAPTERS[platform].title}, ${subject}: ${failure ?? 'It answers again.'}`);
    }
    // Another server may have had this turn since the schedule was read.
    const isWanted = (/** @type {{triedAt: number}} */ stored) => stored.triedAt === triedAt;
    return (state.running ??= exchange(db, id, { memory: state.memory, isWanted, signal, clock })
      .then(
        (done) => void (done && report(null)),
        async (error) => {
          report(describeFailure(error));
          // Where the database itself has failed, nothing is stored that would space the tries out.
          await clock.sleep(TICK_WITH_NO_PLATFORM, signal).catch(() => {});
        },
      )
      .finally(() => (state.running = null)));
  }

  /**
   * Live events go first. An account's others take turns at what calls those leave.
   * @param {Schedule} schedule
   * @param {number} now
   */
  async function beginInBackground(schedule, now) {
    const adapter = ADAPTERS[schedule.platform];
    const account = adapter.accountOf(schedule.place, /** @type {string} */ (schedule.token));
    if (inBackground.has(account) || !(await hasCallsToSpare(db, adapter, account, now))) return;
    inBackground.add(account);
    begin(schedule).finally(() => inBackground.delete(account));
  }

  /** @param {string} id */
  const markSilent = (id) =>
    db.transaction(async (tx) => {
      const connection = await findConnection(tx, id);
      if (!connection?.token || !isNewlySilent(connection, clock.now())) return;
      await updateConnection(tx, id, { silentSince: connection.heardAt });
      await notifyDoorsOfConnection(tx, id);
    });

  async function tick() {
    const now = clock.now();
    const schedules = await listSchedules(db, now);
    for (const schedule of schedules) {
      const isDue = Math.abs(now - schedule.triedAt) >= intervalOf(schedule, now);
      if (isDue && !isHeld(schedule, now)) {
        if (isLive(schedule, now)) begin(schedule);
        else await beginInBackground(schedule, now);
      }
      if (isNewlySilent(schedule, now)) await markSilent(schedule.id);
    }
    return schedules.length > 0 ? TICK : TICK_WITH_NO_PLATFORM;
  }

  async function run() {
    while (!signal.aborted) {
      // The server reports a failing database itself.
      const pause = await tick().catch(() => TICK_WITH_NO_PLATFORM);
      await clock.sleep(pause, signal).catch(() => {});
    }
    await Promise.all([...connections.values()].map(({ running }) => running));
  }

  const running = run();
  return () => (stopping.abort(), running);
}

/**
 * @param {Pick<Schedule, 'silentSince' | 'failures' | 'heardAt'>} connection
 * @param {number} now
 */
const isNewlySilent = ({ silentSince, failures, heardAt }, now) =>
  silentSince === null && failures > 0 && now - heardAt >= SILENT_AFTER;
