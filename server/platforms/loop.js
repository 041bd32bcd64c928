/** Keeps every connected event in step with its platform while a server runs. No door waits for it. */
import { findConnection, listSchedules, updateConnection } from '../db/platforms.js';
import { tellDoors } from '../domain/timeline/setUpChanges.js';
import { ADAPTERS } from './adapters.js';
import { REAL_CLOCK } from './client.js';
import { exchange, isHeld, wordsFor } from './exchange.js';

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

/**
 * How long after one exchange began the next is due.
 * @param {Schedule} schedule
 * @param {number} now
 */
function intervalOf({ platform, opensAt, failures, failure, reading, written, version }, now) {
  const { pollEvery, writing } = ADAPTERS[platform];
  const isNear = opensAt !== null && opensAt - NEAR <= now;
  const isBusy = reading.sweep || (writing && version > written);
  if (isNear || (isBusy && !failure)) {
    return Math.max(pollEvery, Math.min(pollEvery * 2 ** failures, LONGEST_BACKOFF));
  }
  if (isBusy) return MINUTE;
  return opensAt === null ? POLL_AFTER_DOORS : POLL_BEFORE_DOORS;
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
  const events = new Map();

  /** @param {Schedule} schedule */
  function begin({ eventId, platform, triedAt }) {
    const event = events.get(eventId) ?? { running: null, memory: {}, logged: null };
    events.set(eventId, event);
    /** @param {string | null} failure */
    function report(failure) {
      if (signal.aborted || failure === event.logged) return;
      event.logged = failure;
      log(`${ADAPTERS[platform].title}, event ${eventId}: ${failure ?? 'It answers again.'}`);
    }
    // Another server may have had this turn since the schedule was read.
    const isWanted = (/** @type {{triedAt: number}} */ stored) => stored.triedAt === triedAt;
    event.running ??= exchange(db, eventId, { memory: event.memory, isWanted, signal, clock })
      .then(
        (done) => void (done && report(null)),
        async (error) => {
          report(wordsFor(error));
          // Where the database itself has failed, nothing is stored that would space the tries out.
          await clock.sleep(TICK_WITH_NO_PLATFORM, signal).catch(() => {});
        },
      )
      .finally(() => (event.running = null));
  }

  /** @param {string} eventId */
  const tellDoorsOfSilence = (eventId) =>
    db.transaction(async (tx) => {
      const connection = await findConnection(tx, eventId);
      if (!connection?.token || !isNewlySilent(connection, clock.now())) return;
      await updateConnection(tx, eventId, { silentSince: connection.heardAt });
      await tellDoors(tx, [eventId]);
    });

  async function tick() {
    const now = clock.now();
    const schedules = await listSchedules(db, now);
    for (const schedule of schedules) {
      const isDue = Math.abs(now - schedule.triedAt) >= intervalOf(schedule, now);
      if (isDue && !isHeld(schedule, now)) begin(schedule);
      if (isNewlySilent(schedule, now)) await tellDoorsOfSilence(schedule.eventId);
    }
    return schedules.length > 0 ? TICK : TICK_WITH_NO_PLATFORM;
  }

  async function run() {
    while (!signal.aborted) {
      // The server reports a failing database itself.
      const pause = await tick().catch(() => TICK_WITH_NO_PLATFORM);
      await clock.sleep(pause, signal).catch(() => {});
    }
    await Promise.all([...events.values()].map(({ running }) => running));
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
