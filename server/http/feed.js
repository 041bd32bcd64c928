import { formatCursor } from '../../rules/cursor.js';
import { oneAtATime } from '../../rules/oneAtATime.js';
import { headSince, readCheckins } from '../domain/checkIn/listeners.js';
import { readChanges } from '../domain/checkIn/ticketList.js';
import { isoTime } from '../domain/times.js';
import { toCheckinEvent, toListedTicket } from './wire.js';

/** @import {Head} from '../db/versions.js' */
/** @import {Topic} from '../domain/checkIn/listeners.js' */
/** @import {ChangesEvent} from '../../rules/api.js' */
/** @typedef {{topic: Topic, hear: (messages: any[]) => unknown, onBreak?: () => void}} Follower */

/** Beyond this many pages, as in an import, phones ask for the rest at their own pace. */
const PAGES_PUSHED = 3;

/**
 * Watches the versions of the events that anyone follows. No writer has to announce anything, so
 * the command and other servers are heard just as this one is.
 * @param {import('./app.js').Context} context
 */
export function createFeed({ db, now }) {
  /** @type {Map<string, {head: Head | null, followers: Set<Follower>}>} */
  const events = new Map();

  /** @type {Record<Topic, (before: Head, head: Head, takenAt: string) => Promise<object[]>>} */
  const READ = {
    async checkin({ version: after }, { eventId, version: upTo }) {
      return (await readCheckins(db, eventId, { after, upTo })).map(toCheckinEvent);
    },
    async changes(before, head, takenAt) {
      /** @type {ChangesEvent[]} */
      const pushes = [];
      for (let after = before.version; ;) {
        const { tickets, version, cursor, more } = await readChanges(db, head, after, now());
        const push = { after, cursor, takenAt, tickets: tickets.map(toListedTicket), more: false };
        if (pushes.push(push) === PAGES_PUSHED || !more) {
          push.more = more || head.setupVersion > before.version;
          return pushes;
        }
        after = version;
      }
    },
  };

  async function lookNow() {
    for (const [eventId, event] of events) {
      const before = event.head;
      const takenAt = isoTime(now());
      const { head, followsOn } = await headSince(db, eventId, before);
      if (!followsOn) for (const { onBreak } of event.followers) onBreak?.();
      else if (before && head && head.version > before.version) {
        for (const { topic, hear } of event.followers) {
          await hear(await READ[topic](before, head, takenAt));
        }
      }
      event.head = head;
    }
  }

  return {
    /**
     * Hears what is committed after the next look.
     * @param {string} eventId
     * @param {Follower} follower
     * @returns {() => void} Stops it.
     */
    follow(eventId, follower) {
      const event = events.get(eventId) ?? { head: null, followers: new Set() };
      events.set(eventId, event);
      event.followers.add(follower);
      return () => {
        if (event.followers.delete(follower) && event.followers.size === 0) events.delete(eventId);
      };
    },

    /** Resolves once followers have heard all that was committed before the call. */
    look: oneAtATime(lookNow).run,
  };
}

/**
 * An empty push for a phone that is dropped from its room. It makes the phone ask, and so learn why.
 * @param {string} eventId
 * @param {number} now
 * @returns {ChangesEvent}
 */
export function lastPush(eventId, now) {
  const cursor = formatCursor({ eventId, version: 0, stamp: '0' });
  return { after: 0, cursor, takenAt: isoTime(now), tickets: [], more: true };
}

/** @typedef {ReturnType<typeof createFeed>} Feed */
