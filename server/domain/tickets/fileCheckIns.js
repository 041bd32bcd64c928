/** Turns the check-ins that a source reports, which have no ids, into the entries that are still lacking. */
import { platformEntry } from './tickets.js';

/** @import {Entry} from '../../db/entries.js' */
/**
 * @typedef {object} CheckIn
 * @property {string} checkpoint
 * @property {number | 'undated'} at
 * @property {number} [people] How many have come in so far. By default, the whole party.
 * @property {{from: number, to: number}} [day] In a daily event, the day that it counts for.
 * @property {'in' | 'out'} [direction] It is one entry of this program's own export, with its people.
 */

/** @param {Entry[]} entries */
const peopleOf = (entries) => entries.reduce((sum, { people }) => sum + people, 0);

/**
 * @param {Entry[]} stored
 * @param {CheckIn[]} checkIns
 * @param {number} partySize
 * @param {number} now
 */
export function lackingEntries(stored, checkIns, partySize, now) {
  return checkIns.flatMap(({ checkpoint, at, people: count, day, direction }) => {
    const there = stored.filter(
      (entry) =>
        entry.checkpoint.toLowerCase() === checkpoint.toLowerCase() &&
        entry.direction === (direction ?? 'in') &&
        (!day || (entry.at >= day.from && entry.at < day.to)),
    );
    const isDated = at !== 'undated' && at <= now;
    const standing = there.filter(({ undoneAt }) => undoneAt === null);
    // After an undo, only a check-in that is known to be later counts.
    const isUndone = there.some(({ undoneAt }) => undoneAt !== null && !(isDated && at > undoneAt));

    let people = standing.length > 0 || isUndone ? 0 : partySize;
    if (direction) {
      people = there.some((entry) => entry.at === at) ? 0 : (count ?? partySize);
    } else if (count) {
      // The source's count does not have those who came through the doors.
      const counted = peopleOf(there.filter(({ sessionId }) => sessionId === null));
      people = Math.min(Math.min(count, partySize) - counted, partySize - peopleOf(standing));
    }
    return people > 0 ? platformEntry(isDated ? at : now, { checkpoint, people, direction }) : [];
  });
}
