/** What a choice offers, and the volunteer's answers to it. pacing.js says when one comes up. */
import { codeEndOf } from '../../../rules/ticketCode.js';
import { selectAssignment } from '../door/selectors.js';
import { isGreenCard } from './card.js';
import { previewTicket } from './judge.js';
import { advance, closeCard, isAtDoor, isAwaited } from './pacing.js';
import { holdsEntry, oldestFirst } from './row.js';
import { findRow } from './rowsState.js';
import { choiceClosed, choiceMade, offerOf } from './scannerState.js';
import { selectCanUndo, selectDeciding, selectScansOfCode } from './selectors.js';

/** @import {Presentation} from './presentation.js' */
/** @import {State, Store} from '../store.js' */

/**
 * A ticket on a choice, as it stands now.
 * @typedef {object} Option
 * @property {string} key
 * @property {'open' | 'checking' | 'passed' | 'refused'} status
 * @property {string} codeEnd
 * @property {boolean} isKnown With no list, only a scan can tell how it stands.
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note]
 * @property {number} partySize
 * @property {number} inside
 * @property {number} everyone How many people "all" means.
 * @property {number} most How many people can be chosen.
 * @property {boolean} isSpent Choosing it again could add nothing to this phone's green.
 * @property {Pick<import('./card.js').Card, 'result' | 'reason' | 'direction' | 'people' | 'partySize'>} [verdict]
 *   What its card said, or would say if it is refused.
 * @property {string} [undoes] The id of the scan that can be taken back.
 */

/**
 * The choice on screen. Another guest's card takes its place for as long as that is up.
 * @param {State} state
 */
export function selectChoice(state) {
  const { choices, card, current } = state.scanner;
  const choice = choices.at(-1);
  if (!choice || !isAtDoor(state, choice.offers[0].presentation)) return null;
  const isCovered = (card || selectDeciding(state)) && !offerOf(choice, current);
  return isCovered ? null : choice;
}

/**
 * The id of a guest's latest scan from the search at this door, while it can be taken back.
 * @param {State} state
 * @param {string} code
 */
export function selectSearchUndo(state, code) {
  const session = selectAssignment(state)?.session;
  return selectScansOfCode(state, session?.eventId ?? '', code)
    .filter((scan) => scan.source === 'search' && scan.sessionId === session?.id)
    .filter((scan) => selectCanUndo(state, scan.id))
    .sort(oldestFirst)
    .at(-1)?.id;
}

/**
 * @param {Store} store
 * @param {import('./scannerState.js').Offer} offer
 * @returns {Option}
 */
function optionOf(store, { presentation, card }) {
  const state = store.getState();
  const { exit, reentry } = presentation.assignment.session;
  const code = presentation.parsed?.code ?? '';
  const ticket = previewTicket(store, code);
  const { holderName, ticketType, note, partySize = 1 } = ticket ?? card ?? {};
  const { inside = 0, most = partySize } = ticket ?? {};
  const facts = {
    ...{
      key: presentation.key,
      codeEnd: codeEndOf(code),
      isKnown: !!ticket,
      holderName,
      ticketType,
      note,
    },
    // An exit may not have heard of every way in.
    ...{ partySize, inside, everyone: most, most: exit ? partySize : most, isSpent: false },
  };
  if (isAwaited(state, presentation)) return { ...facts, status: 'checking' };

  const scan = card?.scanId ? findRow(state.scans, { id: card.scanId, code }) : undefined;
  if (scan && holdsEntry(scan)) {
    const undoes = selectCanUndo(state, scan.id) ? scan.id : undefined;
    const isSpent = partySize === 1 || most === 0 || !!exit || !!reentry;
    return { ...facts, status: 'passed', verdict: card, undoes, isSpent };
  }
  if (card && !isGreenCard(card)) return { ...facts, status: 'refused', verdict: card };
  if (!ticket || ticket.ruling.outcome === 'admitted') return { ...facts, status: 'open' };
  const { outcome: result, reason } = ticket.ruling;
  return { ...facts, status: 'refused', verdict: { result, reason } };
}

/**
 * @param {Store} store
 * @returns {Option[]} Of the choice on screen.
 */
export const listOptions = (store) =>
  selectChoice(store.getState())?.offers.map((offer) => optionOf(store, offer)) ?? [];

/**
 * @param {Store} store
 * @param {(option: Option, presentation: Presentation) => Presentation | false} pick
 */
function choose(store, pick) {
  const { dispatch, getState } = store;
  const chosen = selectChoice(getState())?.offers.flatMap((offer) => {
    const option = optionOf(store, offer);
    return (
      (option.status !== 'checking' && !option.isSpent && pick(option, offer.presentation)) || []
    );
  });
  const assignment = selectAssignment(getState());
  if (!assignment || !chosen?.length) return;
  const isIdle = !selectDeciding(getState()) && getState().scanner.waiting.length === 0;
  // The door's rules may have changed while the choice was up.
  dispatch(choiceMade(chosen.map((presentation) => ({ ...presentation, assignment }))));
  // Whoever taps has seen the last card, so it need not have the rest of its time.
  (isIdle ? closeCard : advance)(store);
}

/**
 * Scans one ticket of the page. A party's then asks how many.
 * @param {Store} store
 * @param {string} key
 */
export const chooseTicket = (store, key) =>
  choose(store, (option, presentation) => option.key === key && presentation);

/**
 * Scans every ticket of the page that can pass, each for all of its party.
 * @param {Store} store
 */
export const chooseAll = (store) =>
  choose(
    store,
    ({ status, everyone }, presentation) =>
      status === 'open' && { ...presentation, people: everyone },
  );

/**
 * Answers a party's "how many?".
 * @param {Store} store
 * @param {number} people
 */
export function choosePeople(store, people) {
  if (selectChoice(store.getState())?.kind !== 'party') return;
  choose(store, (_, presentation) => ({ ...presentation, people }));
}

/**
 * Puts the choice away. What was not chosen stays unspent.
 * @param {Store} store
 */
export function closeChoice(store) {
  const { dispatch, getState } = store;
  if (!selectChoice(getState())) return;
  dispatch(choiceClosed());
  advance(store);
}
