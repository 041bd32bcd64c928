/** Finding a guest in the active door's ticket list. */
import { createSelector } from '@reduxjs/toolkit';
import { verdict } from '../../../rules/verdict.js';
import { selectAssignment } from '../door/selectors.js';
import { onChange } from '../listeners.js';
import { selectUnsentAdmissions } from '../scan/selectors.js';
import { entryAt } from '../services/tickets/entries.js';
import { createGuestSearch } from '../services/tickets/guestSearch.js';
import { selectList } from './selectors.js';
import { searchDropped, searchUpdated } from './state.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('../store.js').State} State */
/** @typedef {{query: string, notArrivedOnly?: boolean, limit: number}} GuestQuery */

/**
 * @typedef {object} Guest
 * @property {string} code For admitting them. It is never shown, since it is the ticket.
 * @property {string} codeEnd
 * @property {string} holderName
 * @property {string} ticketType
 * @property {string} [note]
 * @property {import('../../../rules/verdict.js').TicketStatus} status
 * @property {{checkedInAt: string, doorLabel: string | null} | null} entry At this door's checkpoint.
 * @property {import('../../../rules/verdict.js').Ruling} ruling What a scan would give.
 */
/** @typedef {{ready: boolean, guests: Guest[], more: boolean, inside: number, expected: number}} Found */

const CODE_END_LENGTH = 4;
/** @type {Found} */
const NOT_READY = { ready: false, guests: [], more: false, inside: 0, expected: 0 };

/** This phone's greens at the active door's checkpoint that the list cannot show yet, by code. */
export const selectOwnEntries = createSelector(
  [
    selectUnsentAdmissions,
    (/** @type {State} */ state) => selectAssignment(state)?.event.id,
    (/** @type {State} */ state) => selectAssignment(state)?.session.checkpoint ?? '',
  ],
  (scans, eventId, checkpoint) =>
    new Map(
      scans
        .filter((scan) => scan.eventId === eventId && (scan.checkpoint ?? '') === checkpoint)
        .map(({ code, scannedAt, doorLabel }) => [code, { checkedInAt: scannedAt, doorLabel }]),
    ),
);

/** @param {State} state */
export const selectSearchRevision = (state) => state.lists.searchRevision;

/** All that an index is made for. Empty while there is no list to search. */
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
 * Gives the active door its search, and a new one whenever the door or its rules change.
 * @returns {Thunk}
 */
export const followGuests = () =>
  onChange(selectSearchScope, (scope, { dispatch, getState, extra }) => {
    const assignment = scope && selectAssignment(getState());
    const onCaughtUp = () => dispatch(searchUpdated());
    extra.runtime.search?.close();
    extra.runtime.search = assignment
      ? createGuestSearch(extra, assignment.event.id, assignment.session, onCaughtUp)
      : null;
    dispatch(searchDropped());
  });

/** @param {string} [time] */
const parseTime = (time) => (time ? Date.parse(time) : null);

/**
 * Reads only, so it may be dispatched while a screen is drawn.
 * @param {GuestQuery} request
 * @returns {Thunk<Found>}
 */
export const findGuests =
  ({ query, notArrivedOnly = false, limit }) =>
  (_, getState, { runtime: { search }, serverClock, ticketList }) => {
    const state = getState();
    const assignment = selectAssignment(state);
    if (!search || !assignment || selectSearchRevision(state) === 0) return NOT_READY;
    const { admits, checkpoint, eventId } = assignment.session;
    const at = serverClock.now();
    const own = selectOwnEntries(state);
    const codes = search.find({ query, notArrivedOnly, limit: limit + 1 }, own);
    const guests = codes.slice(0, limit).flatMap((code) => {
      const listed = ticketList.get(eventId, code);
      if (!listed) return [];
      const { holderName, ticketType, note, status } = listed;
      const entry = entryAt(listed, checkpoint) ?? own.get(code) ?? null;
      const ticket = {
        status,
        ticketType,
        isUsed: entry !== null,
        validFrom: parseTime(listed.validFrom),
        validUntil: parseTime(listed.validUntil),
      };
      const parsed = { code, eventId: null };
      const ruling = verdict({ parsed, eventId, hasAccess: true, at, admits, ticket });
      const codeEnd = code.slice(-Math.min(CODE_END_LENGTH, code.length >> 1));
      return { code, codeEnd, holderName, ticketType, note, status, entry, ruling };
    });
    const more = codes.length > limit;
    return { ready: true, guests, more, ...search.count(own.keys()) };
  };
