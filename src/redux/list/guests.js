/** Finding and counting guests in the active door's ticket list. */
import { createSelector } from '@reduxjs/toolkit';
import { DAY_TURNS_AFTER } from '../../../rules/days.js';
import { arrivalsAt, headcountsOf } from '../../../rules/headcount.js';
import { codeEndOf } from '../../../rules/ticketCode.js';
import { dayAt, doorRulesOf, judgeTicket, partyAt } from '../../../rules/verdict.js';
import { LAST_RESULT_ONLY, selectNow } from '../connection/state.js';
import { selectAssignment } from '../door/selectors.js';
import { onChange } from '../listeners.js';
import { withOwnScans } from '../scan/judge.js';
import { selectScansOfCode } from '../scan/selectors.js';
import { createGuestSearch } from '../services/tickets/guestSearch.js';
import { asJudged } from '../services/tickets/listedTicket.js';
import { selectList } from './selectors.js';
import { searchDropped, searchUpdated } from './state.js';

/** @import {State, Store} from '../store.js' */
/** @import {Assignment, ListedTicket} from '../../../rules/api.js' */
/** @import {DoorRules, JudgedTicket} from '../../../rules/verdict.js' */
/** @import {GuestFilter, GuestSearch, Standing} from '../services/tickets/guestSearch.js' */
/** @typedef {{query: string, filter?: GuestFilter, limit: number, exempt?: string[]}} GuestQuery */

/**
 * @typedef {object} Guest
 * @property {string} code For admitting them. It is never shown, since it is the ticket.
 * @property {string} codeEnd
 * @property {string} holderName
 * @property {string} ticketType
 * @property {string} [buyerName]
 * @property {string} [order]
 * @property {string} [note]
 * @property {boolean} erased
 * @property {number} partySize
 * @property {number} inside
 * @property {import('../../../rules/entries.js').Entry | null} entry The latest that counts at this door.
 * @property {import('../../../rules/verdict.js').Ruling} ruling What a scan would give.
 */
/** @typedef {{ready: boolean, guests: Guest[], more: boolean}} Found */

/** @type {Found} */
const NOT_READY = { ready: false, guests: [], more: false };

/** @param {State} state */
export const selectSearchRevision = (state) => state.lists.searchRevision;

/** All that a search is prepared for. Empty while there is no list to search. */
const selectSearchScope = createSelector(
  [selectAssignment, (/** @type {State} */ state) => selectList(state) !== null],
  (assignment, hasList) => {
    if (!assignment || !hasList) return '';
    const { admits, checkpoint, daily, timezone } = doorRulesOf(assignment);
    return JSON.stringify([assignment.event.id, admits, checkpoint, daily, timezone]);
  },
);

/** Changes when the day turns, and at midnight, from when the next day's tickets may be valid. */
const selectDay = createSelector(
  [selectAssignment, selectNow],
  (assignment, now) => {
    const day = assignment && dayAt(doorRulesOf(assignment), now);
    return day && `${day.from} ${now >= day.to - DAY_TURNS_AFTER}`;
  },
  LAST_RESULT_ONLY,
);

/**
 * A listed ticket with this phone's scans laid over it, just as a scan would find it.
 * @param {State} state
 * @param {string} eventId
 * @param {ListedTicket} listed
 */
export const ticketAsKnown = (state, eventId, listed) =>
  withOwnScans(asJudged(listed), selectScansOfCode(state, eventId, listed.code));

/**
 * @param {JudgedTicket} ticket
 * @param {DoorRules} door
 * @param {number} now
 * @returns {Standing}
 */
function standingOf(ticket, door, now) {
  const headcounts = headcountsOf(ticket, door, now);
  const inside =
    headcounts.find(({ checkpoint }) => checkpoint === (door.checkpoint ?? ''))?.inside ?? 0;
  return { ...arrivalsAt(ticket, door, now), inside, headcounts };
}

/**
 * @param {Store} store
 * @param {Assignment} assignment
 * @returns {GuestSearch}
 */
function openSearch(store, assignment) {
  const { dispatch, getState } = store;
  const [eventId, door] = [assignment.event.id, doorRulesOf(assignment)];
  return createGuestSearch(
    store,
    eventId,
    (listed) =>
      standingOf(ticketAsKnown(getState(), eventId, listed), door, store.serverClock.now()),
    () => dispatch(searchUpdated()),
  );
}

/**
 * Gives the active door its search, and a new one whenever the door or its rules change.
 * @param {Store} store
 */
export function followGuests(store) {
  const { dispatch, getState, runtime } = store;
  onChange(store, selectDay, () => runtime.search?.reviewAll());
  onChange(store, selectSearchScope, (scope) => {
    const assignment = scope && selectAssignment(getState());
    runtime.search?.close();
    runtime.search = assignment ? openSearch(store, assignment) : null;
    dispatch(searchDropped());
  });
}

/**
 * How many people the active door expects today, and how many are in.
 * @param {Store} store
 * @returns {ReturnType<GuestSearch['count']> | null} Null until the whole list has been read.
 */
export const countGuests = ({ getState, runtime: { search } }) =>
  search && selectSearchRevision(getState()) > 0 ? search.count() : null;

/**
 * @param {Store} store
 * @param {GuestQuery} request
 * @returns {Found}
 */
export function findGuests(
  { getState, runtime: { search }, serverClock, ticketList },
  { query, filter = 'everyone', limit, exempt },
) {
  const assignment = selectAssignment(getState());
  if (!search || !assignment || selectSearchRevision(getState()) === 0) return NOT_READY;
  const [eventId, door, now] = [assignment.event.id, doorRulesOf(assignment), serverClock.now()];
  const codes = search.find({ query, filter, limit: limit + 1, exempt });
  const guests = codes.slice(0, limit).flatMap((code) => {
    const listed = ticketList.get(eventId, code);
    if (!listed) return [];
    const { holderName, ticketType, buyerName, order, note, erased = false } = listed;
    const ticket = ticketAsKnown(getState(), eventId, listed);
    const { partySize, inside, entries } = partyAt(ticket, door, now);
    return {
      code,
      codeEnd: codeEndOf(code),
      holderName,
      ticketType,
      buyerName,
      order,
      note,
      erased,
      partySize,
      inside,
      entry: entries.at(-1) ?? null,
      ruling: judgeTicket(ticket, door, now),
    };
  });
  return { ready: true, guests, more: codes.length > limit };
}
