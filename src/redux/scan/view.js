/**
 * What the camera has seen lately, as one sighting for each code. A frame only updates the
 * sightings. Whose turn is next, and what the screen says of the others, are read from them.
 */
import { REPEAT_WINDOW } from '../../../rules/limits.js';

/** @import {Card} from './card.js' */
/** @import {Presentation} from './presentation.js' */

/** Decoders miss one of two codes at times, so a code has left only after this long. */
const LEFT_AFTER = 400;
/** A code that comes back after this long is being shown anew. */
const SHOWN_ANEW_AFTER = 1000;
/** A ticket that stays beside the last guest's for this long is on one page with it. */
const PAGE_AFTER = 800;
/** How long an unlisted code waits for a ticket to show up beside it. */
const UNLISTED_GRACE = 500;
/** An unlisted code near a ticket is most often its order barcode, so it must be alone this long. */
const UNLISTED_ALONE = 1500;
/** An unlisted code that was alone this long was held up on purpose. */
const UNLISTED_MEANT = 800;
/** A code that was lowered keeps its turn this long. After that its holder may have moved on. */
const KEEPS_TURN = 3000;
/** Until when the screen asks for a code that lost its turn. */
const MISSED_FOR = 7000;

const NEVER = -Infinity;

/**
 * Times are monotonic.
 * @typedef {object} Sighting
 * @property {Presentation} presentation
 * @property {number} since When it came into view.
 * @property {number} seenAt
 * @property {number} besideAt When another listed ticket was last in view with it.
 * @property {number} alone Its longest time in view since then.
 * @property {Turn} [turn] Set once it has had its card, or been offered on a choice.
 */

/**
 * @typedef {object} Turn
 * @property {number} at
 * @property {number} windowFrom The start of its repeat window.
 * @property {Card} [card]
 * @property {number} [againAt] When it was last shown, having been away.
 * @property {boolean} [dismissed] The volunteer has tapped its card away, and so has moved on.
 * @property {boolean} [overtaken] Another guest's turn came while it was away, so whatever shows
 *   this code now may be a copy. Its window slides no more.
 */

/**
 * What the screen says of the codes that have no card.
 * @typedef {object} Signs
 * @property {'still' | 'again' | null} inView The last card's code is in front of the camera.
 * @property {'waiting' | 'missed' | null} cue Another code awaits its turn, or left without one.
 */

/** @type {(a: Sighting, b: Sighting) => boolean} */
const areTogether = (a, b) =>
  a !== b && a.seenAt !== NEVER && a.since <= b.seenAt && b.since <= a.seenAt;

/** @type {(a: Sighting, b: Sighting) => number} */
const timeTogether = (a, b) => Math.min(a.seenAt, b.seenAt) - Math.max(a.since, b.since);

/** @param {Sighting} sighting */
const isTicket = ({ presentation }) => presentation.isListed;

/**
 * Whether a code is the only ticket that its holder is showing.
 * @param {Sighting} sighting
 * @param {number} now
 */
function standsAlone(sighting, now) {
  const { since, seenAt, besideAt, alone } = sighting;
  if (isTicket(sighting)) return seenAt - besideAt >= LEFT_AFTER;
  return besideAt === NEVER ? now - since >= UNLISTED_GRACE : alone >= UNLISTED_ALONE;
}

/** @param {import('../services/clock.js').Clock} clock */
export function createView(clock) {
  /** @type {Map<string, Sighting>} */
  const sightings = new Map();
  /** @type {number | null} */
  let stoppedAt = null;

  /** @param {Sighting} sighting Its repeat window stands still while the camera is off. */
  const isHeldStill = ({ turn, seenAt }) => stoppedAt !== null && !!turn && seenAt !== NEVER;

  function recent() {
    const now = clock.monotonic();
    for (const [key, sighting] of sightings) {
      const { turn, seenAt } = sighting;
      const isOver = turn ? now - turn.windowFrom >= REPEAT_WINDOW : now - seenAt >= MISSED_FOR;
      if (isOver && !isHeldStill(sighting)) sightings.delete(key);
    }
    return [...sightings.values()];
  }

  /** The codes that have a turn to come, in the order of their coming. */
  const inLine = () =>
    recent().filter(({ turn, seenAt }) => !turn && clock.monotonic() - seenAt < KEEPS_TURN);

  /** @param {Sighting[]} some */
  const ticketsBeside = (some) =>
    recent().filter(
      (other) =>
        isTicket(other) && !some.includes(other) && some.some((one) => areTogether(one, other)),
    );

  /**
   * @param {Presentation} presentation
   * @param {number} seenAt
   */
  function add(presentation, seenAt) {
    /** @type {Sighting} */
    const sighting = { presentation, since: seenAt, seenAt, besideAt: NEVER, alone: 0 };
    sightings.delete(presentation.key);
    sightings.set(presentation.key, sighting);
    return sighting;
  }

  /**
   * @param {Presentation} presentation
   * @param {number} now
   */
  function sight(presentation, now) {
    const known = sightings.get(presentation.key);
    const anew = !known || now - known.seenAt >= SHOWN_ANEW_AFTER;
    if (!known?.turn && anew) return void add(presentation, now);
    const sighting = /** @type {Sighting} */ (known);
    const { turn } = sighting;
    if (turn) {
      const away = now - turn.windowFrom;
      if (away < LEFT_AFTER) turn.overtaken = false;
      if (turn.againAt !== undefined || away >= SHOWN_ANEW_AFTER) turn.againAt = now;
      if (!turn.overtaken) turn.windowFrom = now;
    }
    Object.assign(sighting, { presentation, seenAt: now, since: anew ? now : sighting.since });
  }

  /**
   * @param {Sighting} sighting One that has had no turn.
   * @param {Sighting[]} tickets
   */
  function noteCompany(sighting, tickets) {
    for (const ticket of tickets) {
      const together = areTogether(sighting, ticket);
      // A phone that moves over one printed ticket sees its two codes one after the other.
      const gap = Math.max(sighting.since - ticket.seenAt, ticket.since - sighting.seenAt);
      const near = !isTicket(sighting) && gap < SHOWN_ANEW_AFTER && !ticket.turn?.dismissed;
      if (together || near) {
        sighting.besideAt = Math.max(sighting.besideAt, ticket.seenAt);
      }
      if (together) sighting.alone = 0;
    }
    const { seenAt, since, besideAt, alone } = sighting;
    sighting.alone = Math.max(alone, seenAt - Math.max(since, besideAt));
  }

  function start() {
    const now = clock.monotonic();
    const off = now - (stoppedAt ?? now);
    for (const { turn } of recent().filter(isHeldStill)) {
      if (turn) turn.windowFrom = Math.min(now, turn.windowFrom + off);
    }
    stoppedAt = null;
  }

  return {
    start,
    stop() {
      recent();
      stoppedAt ??= clock.monotonic();
    },

    /** @param {Presentation[]} frame */
    see(frame) {
      start();
      const now = clock.monotonic();
      for (const presentation of frame) sight(presentation, now);
      const all = recent();
      const tickets = all.filter(isTicket);
      for (const sighting of all) if (!sighting.turn) noteCompany(sighting, tickets);
    },

    /** @param {(presentation: Presentation) => boolean} isWanted */
    keepOnly(isWanted) {
      for (const [key, { presentation }] of sightings) {
        if (!isWanted(presentation)) sightings.delete(key);
      }
    },

    /**
     * Starts a code's repeat window afresh, however the code came.
     * @param {Presentation} presentation
     * @param {Card} [card]
     */
    noteTurn(presentation, card) {
      const now = clock.monotonic();
      const sighting = sightings.get(presentation.key) ?? add(presentation, NEVER);
      sighting.turn = { at: now, windowFrom: now, card: card ?? sighting.turn?.card };
    },

    /** Another guest's turn has come. A ticket that is still in view says so in the next frames. */
    noteNewGuest() {
      for (const { turn } of sightings.values()) if (turn) turn.overtaken = true;
    },

    noteDismissal() {
      for (const { turn } of sightings.values()) if (turn) turn.dismissed = true;
    },

    /**
     * Whether a reader's scan repeats what has just had its turn. If so, the screen will say so.
     * @param {Presentation} presentation
     */
    absorbs({ key }) {
      const now = clock.monotonic();
      const turn = sightings.get(key)?.turn;
      if (!turn || turn.overtaken || now - turn.windowFrom >= REPEAT_WINDOW) return false;
      turn.againAt = now;
      return true;
    },

    /**
     * The next guest: one ticket alone, or the several of a page.
     * @returns {Sighting[]}
     */
    nextTickets() {
      for (const sighting of inLine().filter(isTicket)) {
        const beside = ticketsBeside([sighting]);
        if (beside.some((other) => !other.turn || timeTogether(sighting, other) >= PAGE_AFTER)) {
          const page = [sighting, ...beside];
          page.push(...ticketsBeside(page));
          return recent().filter((one) => page.includes(one));
        }
        if (standsAlone(sighting, clock.monotonic())) return [sighting];
      }
      return [];
    },

    /** The next code that is not on the list. */
    nextUnlisted: () =>
      inLine().find((sighting) => !isTicket(sighting) && standsAlone(sighting, clock.monotonic())),

    /**
     * The other tickets that have been in view with any of these.
     * @param {string[]} keys
     */
    ticketsWith: (keys) => ticketsBeside(keys.flatMap((key) => sightings.get(key) ?? [])),

    /**
     * @param {string | undefined} lastKey The last card's code.
     * @returns {Signs}
     */
    signs(lastKey) {
      const now = clock.monotonic();
      const isFresh = (time = NEVER) => now - time < SHOWN_ANEW_AFTER;
      const all = recent();
      const last = all.find(({ presentation }) => presentation.key === lastKey);
      const isStill = last?.turn && isFresh(last.seenAt) && last.seenAt > last.turn.at;

      const line = inLine();
      const owed = all.filter((one) => !one.turn);
      const isWaiting = (/** @type {Sighting} */ one) =>
        (isTicket(one) || one.alone >= LEFT_AFTER) &&
        (isFresh(one.seenAt) || (line.includes(one) && standsAlone(one, now)));
      const copyWaits = all.some(
        ({ turn, seenAt }) => turn?.overtaken && isFresh(seenAt) && seenAt > turn.windowFrom,
      );
      // Most tickets wait a moment for the last green, and a flash before each would tire the eye.
      const waits = owed.some((one) => isWaiting(one) && now - one.since >= LEFT_AFTER);
      const missed = owed.some(
        (one) => !isWaiting(one) && (isTicket(one) || one.alone >= UNLISTED_MEANT),
      );
      return {
        inView: isFresh(last?.turn?.againAt) ? 'again' : isStill ? 'still' : null,
        cue: copyWaits || waits ? 'waiting' : missed ? 'missed' : null,
      };
    },

    /** Whether time alone can change whose turn it is. */
    hasOwed: () => recent().some(({ turn }) => !turn),
  };
}
