/**
 * What the camera has seen lately, as one sighting for each code. Codes that have shared a frame
 * belong together, also through a chain of frames, and tickets that belong together are a page.
 */
import { REPEAT_WINDOW } from '../../../rules/limits.js';

/** @import {Card} from './card.js' */
/** @import {Presentation} from './presentation.js' */

/** Decoders miss a code at times. One that is read again within this time never left. */
const LEFT_AFTER = 300;
/** How long an unlisted code waits for a ticket to show up beside it, and any code before it gets a hint. */
const GRACE = 500;
/** A code that is alone this long is held up on purpose, and one that is away this long is lowered. */
const ON_PURPOSE = 800;
/** An unlisted code beside a ticket is most often its order barcode, so it must be alone this long. */
const UNLISTED_ALONE = 1500;
/** A lowered code keeps its turn through a slow answer and its card. Then its holder may have gone. */
const KEEPS_TURN = 5000;

const NEVER = -Infinity;

/**
 * Times are monotonic.
 * @typedef {object} Sighting
 * @property {Presentation} presentation
 * @property {symbol} group The same for all codes that belong together.
 * @property {number} since When it came into view.
 * @property {number} seenAt
 * @property {number} frame The number of the frame that it was last read in.
 * @property {boolean} [wasMissed] The decoder has missed it while it was in view.
 * @property {number} aloneSince When another ticket was last in view with it, or it came into view.
 * @property {number} alone Its longest time in view with no other ticket.
 * @property {number} needsAlone How long that must be before it gets a card.
 * @property {number} windowFrom The start of its repeat window, after which it is forgotten.
 * @property {boolean} [isPaused] It was in view when the camera stopped, so its window stands still.
 * @property {number} [notBefore] The end of the window of an earlier sighting, of which it may be a copy.
 * @property {boolean} [isOffered] It has been put on a page's list.
 * @property {boolean} [lostTurn]
 * @property {Turn} [turn]
 * @property {Card} [card] Its latest.
 * @property {boolean} [unasked] It was scanned because it seemed to be a lone ticket.
 */

/**
 * @typedef {object} Turn
 * @property {number} at
 * @property {number} [againAt] When it was last shown, having been away.
 * @property {boolean} [overtaken] Another guest has come, so whatever shows this code next may be a copy.
 */

/**
 * What the screen says of the codes that have no card.
 * @typedef {object} Hints
 * @property {'still' | 'again' | null} inView The last card's code is in front of the camera.
 * @property {'waiting' | 'missed' | null} cue Another code awaits its turn, or left without one.
 */

/** @param {Sighting} sighting */
const isTicket = ({ presentation }) => presentation.isListed;

/** @param {Sighting} sighting */
const isDue = ({ turn, lostTurn, alone, needsAlone }) => !turn && !lostTurn && alone >= needsAlone;

/**
 * Whether a code that belongs with a ticket is a row of that ticket's page. An unlisted one is if it
 * is another event's ticket or a false one, as far as its prefix or its length tell.
 * @type {(other: Sighting, ticket: Sighting) => boolean}
 */
function fitsPage({ presentation: other }, { presentation: ticket }) {
  if (other.isListed) return !other.order || !ticket.order || other.order === ticket.order;
  return !!other.parsed?.eventId || other.parsed?.code.length === ticket.parsed?.code.length;
}

/** @param {import('../services/clock.js').Clock} clock */
export function createView(clock) {
  /** @type {Map<string, Sighting>} In the order of their coming. */
  const sightings = new Map();
  let frames = 0;

  const all = () => [...sightings.values()];
  const ago = (time = NEVER) => clock.monotonic() - time;

  /**
   * @param {Sighting} ticket
   * @param {symbol} [group]
   */
  const pageOf = (ticket, group = ticket.group) =>
    all().filter((other) => other.group === group && fitsPage(other, ticket));

  /**
   * @param {Presentation} presentation
   * @param {Partial<Sighting>} [facts]
   */
  function add(presentation, facts) {
    const now = clock.monotonic();
    /** @type {Sighting} */
    const sighting = {
      ...{ presentation, group: Symbol(), since: now, seenAt: NEVER, frame: 0, windowFrom: now },
      ...{ aloneSince: now, alone: 0, needsAlone: 0, ...facts },
    };
    sightings.delete(presentation.key);
    sightings.set(presentation.key, sighting);
    return sighting;
  }

  /**
   * @param {Presentation} presentation
   * @param {boolean} isOnList
   */
  function sightingOf(presentation, isOnList) {
    const known = sightings.get(presentation.key);
    if (!known || known.lostTurn)
      return add(presentation, { needsAlone: isOnList ? ON_PURPOSE : 0 });
    if (!known.turn?.overtaken || ago(known.seenAt) < LEFT_AFTER) return known;
    const { card, unasked, windowFrom } = known;
    const notBefore = windowFrom + REPEAT_WINDOW;
    return add(presentation, { card, unasked, notBefore, needsAlone: ON_PURPOSE });
  }

  /**
   * Notes that a code is in this frame, with all that were read since the decoder last found it.
   * @param {Sighting} sighting
   * @param {Presentation} presentation
   */
  function sight(sighting, presentation) {
    const now = clock.monotonic();
    const { turn, seenAt, frame, windowFrom } = sighting;
    const hasStayed = ago(seenAt) < LEFT_AFTER;
    if (hasStayed && frame < frames - 1) sighting.wasMissed = true;
    if (ago(seenAt) >= ON_PURPOSE) sighting.aloneSince = now;
    if (turn) turn.overtaken = false;
    if (turn && (turn.againAt !== undefined || ago(windowFrom) >= ON_PURPOSE)) turn.againAt = now;
    // An unlisted code whose sale has just been heard of is a ticket like any other.
    if (presentation.isListed && !isTicket(sighting)) sighting.needsAlone = 0;
    Object.assign(sighting, { presentation, seenAt: now, windowFrom: now, frame: frames });

    for (const other of all()) {
      if (other === sighting || other.frame <= (hasStayed ? frame : frames - 1)) continue;
      const { group } = other;
      for (const member of all()) if (member.group === group) member.group = sighting.group;
      if (isTicket(other)) noteSeenWithTicket(sighting);
      if (isTicket(sighting)) noteSeenWithTicket(other);
    }
  }

  /** @param {Sighting} sighting One that is in view with another code, which is a ticket. */
  function noteSeenWithTicket(sighting) {
    sighting.aloneSince = clock.monotonic();
    if (!isTicket(sighting)) sighting.needsAlone = UNLISTED_ALONE;
  }

  /**
   * Whether a code that was read a moment ago may still be in view, and make a page with this ticket.
   * One that was read in every frame has gone, unless it is known to be from a page or the same order.
   * @param {Sighting} ticket
   */
  function mayBePartOfPage(ticket) {
    const { order } = ticket.presentation;
    return all().some(
      ({ group, seenAt, wasMissed }) =>
        group !== ticket.group &&
        ago(seenAt) < LEFT_AFTER &&
        pageOf(ticket, group)
          .filter(isTicket)
          .some((other) => wasMissed || other.isOffered || (order && other.presentation.order)),
    );
  }

  function start() {
    for (const sighting of all().filter(({ isPaused }) => isPaused)) {
      Object.assign(sighting, { isPaused: false, windowFrom: clock.monotonic() });
    }
  }

  return {
    start,
    stop() {
      for (const one of all()) if (one.turn && ago(one.seenAt) < ON_PURPOSE) one.isPaused = true;
    },

    /**
     * @param {Presentation[]} frame
     * @param {(presentation: Presentation) => boolean} isOnList
     */
    see(frame, isOnList) {
      start();
      frames += 1;
      for (const shown of frame) sight(sightingOf(shown, isOnList(shown)), shown);
      for (const one of all()) one.alone = Math.max(one.alone, one.seenAt - one.aloneSince);
    },

    /**
     * Forgets the codes whose repeat window is over, and those of another door.
     * @param {(presentation: Presentation) => boolean} isAtDoor
     * @param {string} [busyKey] The code whose card is awaited or must stay, however long that takes.
     */
    forget(isAtDoor, busyKey) {
      for (const [key, one] of sightings) {
        const isKept = ago(one.windowFrom) < REPEAT_WINDOW || one.isPaused || isDue(one);
        if (!isAtDoor(one.presentation) || !(isKept || key === busyKey)) sightings.delete(key);
      }
    },

    /**
     * Starts a code's repeat window afresh, however the code came.
     * @param {Presentation} presentation
     * @param {Pick<Sighting, 'card' | 'unasked'>} [facts]
     */
    noteTurn(presentation, facts) {
      const at = clock.monotonic();
      const sighting = sightings.get(presentation.key) ?? add(presentation);
      Object.assign(sighting, facts, { turn: { at }, windowFrom: at, lostTurn: false });
    },

    /** @param {Sighting[]} page From now on, none of its codes gets a card for being seen alone briefly. */
    noteOffered(page) {
      for (const one of page.filter(({ isOffered }) => !isOffered)) {
        const needsAlone = isTicket(one) ? ON_PURPOSE : UNLISTED_ALONE;
        const aloneSince = clock.monotonic();
        Object.assign(one, { isOffered: true, needsAlone, aloneSince, alone: 0 });
        Object.assign(one, { unasked: false, lostTurn: false, windowFrom: aloneSince });
      }
    },

    /**
     * Another guest has come. The next frames take the mark off any ticket that is still in view.
     * @param {string} [key] Their code, if it is known.
     */
    noteNewGuest(key = '') {
      const group = sightings.get(key)?.group;
      for (const one of all()) {
        if (!one.turn || (one.group === group && ago(one.seenAt) < ON_PURPOSE)) continue;
        one.turn.overtaken = true;
        one.isPaused = false;
      }
    },

    /**
     * Whether a reader's scan repeats what has just had its turn. If so, the screen will say so.
     * @param {Presentation} presentation
     */
    noteIfRepeat({ key }) {
      const { turn, windowFrom, isOffered, card } = sightings.get(key) ?? {};
      if (!turn || turn.overtaken || ago(windowFrom) >= REPEAT_WINDOW) return false;
      if (isOffered && !card) return false;
      turn.againAt = clock.monotonic();
      return true;
    },

    pageOf,

    /**
     * The next guest: a page that has a row still to be offered, or one code.
     * @param {string} [busyKey] The code whose card is awaited or up. Only codes of its group are considered.
     * @returns {Sighting[]}
     */
    next(busyKey) {
      for (const one of all()) {
        if (one.lostTurn || (busyKey && one.group !== sightings.get(busyKey)?.group)) continue;
        const page = isTicket(one) ? pageOf(one) : [];
        if (page.filter(isTicket).length > 1 && page.some((row) => !row.isOffered)) return page;
        if (!isDue(one) || ago(one.notBefore) < 0) continue;
        if (!isTicket(one) && (busyKey || ago(one.since) < GRACE)) continue;
        if (ago(one.seenAt) < KEEPS_TURN) return isTicket(one) && mayBePartOfPage(one) ? [] : [one];
        if (!busyKey) Object.assign(one, { lostTurn: true, windowFrom: clock.monotonic() });
      }
      return [];
    },

    /**
     * @param {string} [lastKey] The last card's code.
     * @returns {Hints}
     */
    hints(lastKey = '') {
      const isFresh = (time = NEVER) => ago(time) < ON_PURPOSE;
      const { turn, seenAt = NEVER } = sightings.get(lastKey) ?? {};
      const isStill = turn && isFresh(seenAt) && seenAt > turn.at;

      const withoutTurn = all().filter((one) => !one.turn && (!one.isOffered || isDue(one)));
      const isWaiting = (/** @type {Sighting} */ one) =>
        isDue(one) || (isFresh(one.seenAt) && (isTicket(one) || one.alone >= GRACE));
      // Most tickets wait a moment for the last green, and a flash before each would tire the eye.
      const waits = withoutTurn.some(
        (one) => isWaiting(one) && (ago(one.since) >= GRACE || one.notBefore),
      );
      const missed = withoutTurn.some(
        (one) => !isWaiting(one) && (one.lostTurn || one.alone >= ON_PURPOSE),
      );
      return {
        inView: isFresh(turn?.againAt) ? 'again' : isStill ? 'still' : null,
        cue: missed ? 'missed' : waits ? 'waiting' : null,
      };
    },

    /** Whether some code has had no turn yet. If so, time alone can change whose turn it is. */
    hasCodeWithoutTurn: () => all().some(({ turn }) => !turn),
  };
}
