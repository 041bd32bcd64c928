/** Who is still inside at a door that has closed, as for a fire drill. It needs no network. */
import { headcountsOf } from '../../../rules/headcount.js';
import { doorRulesOf } from '../../../rules/verdict.js';
import { ticketAsKnown } from './guests.js';
import { selectRecentDoors } from './selectors.js';

/** @import {Assignment} from '../../../rules/api.js' */
/** @import {Store} from '../store.js' */

/**
 * @param {Store} store
 * @param {string} eventId
 * @returns {import('../services/tickets/rolls.js').Roll | undefined} Nothing without a whole ticket list.
 */
function takeRoll({ getState, serverClock, ticketList }, eventId) {
  const state = getState();
  const doors = selectRecentDoors(state).filter(({ event }) => event.id === eventId);
  const { takenAt, tickets } = ticketList.of(eventId)?.contents ?? {};
  if (!takenAt || !tickets || doors.length === 0) return undefined;
  const closedAt = Math.max(...doors.map(({ session }) => Date.parse(session.closesAt)));
  const [days, at] = [doorRulesOf(doors[0]), Math.min(serverClock.now(), closedAt - 1)];
  const guests = [...tickets.values()].flatMap((listed) => {
    const { ticketId, holderName, ticketType } = listed;
    const counts = headcountsOf(ticketAsKnown(state, eventId, listed), days, at);
    if (!counts.some(({ inside }) => inside > 0)) return [];
    const inside = Object.fromEntries(counts.map((count) => [count.checkpoint, count.inside]));
    return { ticketId, holderName, ticketType, inside };
  });
  return { takenAt, guests };
}

/**
 * Call it just before the event's ticket list is erased.
 * @param {Store} store
 * @param {string} eventId
 */
export function keepRoll(store, eventId) {
  const roll = takeRoll(store, eventId);
  if (roll) store.rolls.keep(eventId, roll);
}

/**
 * @param {Store} store
 * @param {Assignment} assignment
 * @returns The guests at the door's checkpoint, by name. Null if the phone cannot know them.
 */
export function whoIsInside(store, { event, session: { checkpoint = '' } }) {
  const roll = takeRoll(store, event.id) ?? store.rolls.of(event.id);
  if (!roll) return null;
  const { compare } = new Intl.Collator();
  const guests = roll.guests
    .map(({ inside, ...guest }) => ({ ...guest, people: inside[checkpoint] }))
    .filter(({ people }) => people > 0)
    .sort((a, b) => compare(a.holderName, b.holderName));
  const people = guests.reduce((sum, guest) => sum + guest.people, 0);
  return { takenAt: roll.takenAt, people, guests };
}
