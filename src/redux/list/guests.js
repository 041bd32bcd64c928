/** Finding a guest in the active door's ticket list. */
import { createSelector } from '@reduxjs/toolkit';
import { firstWayIn, occupancy } from '../../../rules/entries.js';
import { admitsType, judgeTicket } from '../../../rules/verdict.js';
import { selectAssignment } from '../door/selectors.js';
import { addListener, onChange } from '../listeners.js';
import { withOwnScans } from '../scan/judge.js';
import { scansWritten } from '../scan/rowsState.js';
import { selectScansOfCode } from '../scan/selectors.js';
import { createGuestSearch } from '../services/tickets/guestSearch.js';
import { asJudged } from '../services/tickets/listedTicket.js';
import { selectList } from './selectors.js';
import { searchDropped, searchUpdated } from './state.js';

/** @import {State, Thunk} from '../store.js' */
/** @typedef {{query: string, notArrivedOnly?: boolean, limit: number}} GuestQuery */

/**
 * @typedef {object} Guest
 * @property {string} code For admitting them. It is never shown, since it is the ticket.
 * @property {string} codeEnd
 * @property {string} holderName
 * @property {string} ticketType
 * @property {string} [note]
 * @property {import('../../../rules/verdict.js').TicketStatus} status
 * @property {import('../../../rules/entries.js').Entry | null} entry The first way in at this door's checkpoint.
 * @property {import('../../../rules/verdict.js').Ruling} ruling What a scan would give.
 */
/** @typedef {{ready: boolean, guests: Guest[], more: boolean, inside: number, expected: number}} Found */

const CODE_END_LENGTH = 4;
/** @type {Found} */
const NOT_READY = { ready: false, guests: [], more: false, inside: 0, expected: 0 };

/** @param {State} state */
export const selectSearchRevision = (state) => state.lists.searchRevision;

/** All that a search is prepared for. Empty while there is no list to search. */
const selectSearchScope = createSelector(
  [selectAssignment, (/** @type {State} */ state) => selectList(state) !== null],
  (assignment, hasList) =>
    assignment && hasList
      ? JSON.stringify([
          assignment.event.id,
          assignment.session.checkpoint,
          assignment.session.admits,
        ])
      : '',
);

/**
 * A listed ticket with this phone's scans laid over it, just as a scan would find it.
 * @param {string} eventId
 * @param {import('../../../rules/api.js').ListedTicket} listed
 * @returns {Thunk<import('../../../rules/verdict.js').JudgedTicket>}
 */
const ticketAsKnown = (eventId, listed) => (_, getState) =>
  withOwnScans(asJudged(listed), selectScansOfCode(getState(), eventId, listed.code));

/**
 * @param {import('../../../rules/api.js').Session} session
 * @returns {Thunk<import('../services/tickets/guestSearch.js').GuestSearch>}
 */
const openSearch =
  ({ eventId, admits = [], checkpoint = '' }) =>
  (dispatch, _, extra) => {
    /** @param {string} code */
    function standingOf(code) {
      const listed = extra.ticketList.get(eventId, code);
      if (listed?.status !== 'valid' || !admitsType(admits, listed.ticketType)) return null;
      const { entries } = dispatch(ticketAsKnown(eventId, listed));
      return occupancy(entries, checkpoint, 1).inside > 0 ? 'in' : 'awaited';
    }
    return createGuestSearch(extra, eventId, standingOf, () => dispatch(searchUpdated()));
  };

/**
 * Gives the active door its search, and a new one whenever the door or its rules change.
 * @returns {Thunk}
 */
export const followGuests =
  () =>
  (dispatch, getState, { runtime }) => {
    dispatch(
      onChange(selectSearchScope, (scope) => {
        const assignment = scope && selectAssignment(getState());
        runtime.search?.close();
        runtime.search = assignment ? dispatch(openSearch(assignment.session)) : null;
        dispatch(searchDropped());
      }),
    );
    dispatch(
      addListener({
        actionCreator: scansWritten,
        effect: ({ payload }) => runtime.search?.review(payload.map(({ code }) => code)),
      }),
    );
  };

/**
 * Reads only, so it may be dispatched while a screen is drawn.
 * @param {GuestQuery} request
 * @returns {Thunk<Found>}
 */
export const findGuests =
  ({ query, notArrivedOnly = false, limit }) =>
  (dispatch, getState, { runtime: { search }, serverClock, ticketList }) => {
    const session = selectAssignment(getState())?.session;
    if (!search || !session || selectSearchRevision(getState()) === 0) return NOT_READY;
    const codes = search.find({ query, notArrivedOnly, limit: limit + 1 });
    const guests = codes.slice(0, limit).flatMap((code) => {
      const listed = ticketList.get(session.eventId, code);
      if (!listed) return [];
      const { holderName, ticketType, note, status } = listed;
      const ticket = dispatch(ticketAsKnown(session.eventId, listed));
      const entry = firstWayIn(ticket.entries, session.checkpoint ?? '') ?? null;
      const ruling = judgeTicket(ticket, session, serverClock.now());
      const codeEnd = code.slice(-Math.min(CODE_END_LENGTH, code.length >> 1));
      return { code, codeEnd, holderName, ticketType, note, status, entry, ruling };
    });
    return { ready: true, guests, more: codes.length > limit, ...search.count() };
  };
