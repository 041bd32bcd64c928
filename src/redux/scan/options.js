/** What the volunteer is offered: the choice on screen, and how each of its tickets stands. */
import { codeEndOf, namesOtherEvent } from '../../../rules/ticketCode.js';
import { selectAssignment } from '../door/selectors.js';
import { isGreenCard } from './card.js';
import { previewTicket } from './judge.js';
import { isAtDoor } from './presentation.js';
import { holdsEntry, oldestFirst } from './row.js';
import { findRow } from './rowsState.js';
import { offerOf } from './scannerState.js';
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
 * @property {Pick<import('./card.js').Card, 'result' | 'reason' | 'direction' | 'people' | 'partySize' | 'attention'>} [verdict]
 *   What its card said, or would say if it is refused.
 * @property {string} [undoes] The id of the scan that can be taken back.
 * @property {boolean} asks It was scanned before its page came into view, and awaits Keep or Undo.
 */

/**
 * The choice on screen. Another guest's card, or one that needs attention, takes its place for as
 * long as that is up.
 * @param {State} state
 */
export function selectChoice(state) {
  const { choices, card, current } = state.scanner;
  const choice = choices.at(-1);
  if (!choice || card?.attention || !isAtDoor(state, choice.offers[0].presentation)) return null;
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
 * Whether a code's answer is still to come.
 * @param {State} state
 * @param {Presentation} presentation
 */
export function isAwaited(state, { key }) {
  const { current, waiting } = state.scanner;
  return (selectDeciding(state) && current?.key === key) || waiting.some((one) => one.key === key);
}

/**
 * @param {Store} store
 * @param {import('./scannerState.js').Offer} offer
 * @returns {Option}
 */
export function optionOf(store, { presentation, card, unasked = false }) {
  const state = store.getState();
  const { key, parsed, assignment } = presentation;
  const { exit, reentry } = assignment.session;
  const code = parsed?.code ?? '';
  const isForeign = !!parsed && namesOtherEvent(parsed, assignment.event.id);
  const ticket = isForeign ? null : previewTicket(store, code);
  const { holderName, ticketType, note, partySize = 1 } = ticket ?? card ?? {};
  const { inside = 0, most = partySize } = ticket ?? {};
  const facts = {
    ...{ key, codeEnd: codeEndOf(code), isKnown: !!ticket, holderName, ticketType, note },
    // An exit may not have heard of every way in.
    ...{ partySize, inside, everyone: most, most: exit ? partySize : most },
    ...{ isSpent: false, asks: false },
  };
  if (isAwaited(state, presentation)) return { ...facts, status: 'checking', asks: unasked };

  const scan = card?.scanId ? findRow(state.scans, { id: card.scanId, code }) : undefined;
  if (scan && holdsEntry(scan)) {
    const undoes = selectCanUndo(state, scan.id) ? scan.id : undefined;
    const isSpent = partySize === 1 || most === 0 || !!exit || !!reentry;
    const asks = unasked && !!undoes;
    return { ...facts, status: 'passed', verdict: card, undoes, isSpent, asks };
  }
  if (card && !isGreenCard(card)) return { ...facts, status: 'refused', verdict: card };
  if (!ticket && !presentation.isListed) {
    const result = isForeign ? 'wrong_event' : 'unknown';
    return { ...facts, status: 'refused', verdict: { result } };
  }
  if (!ticket || ticket.ruling.outcome === 'admitted') return { ...facts, status: 'open' };
  const { outcome: result, reason } = ticket.ruling;
  return { ...facts, status: 'refused', verdict: { result, reason } };
}
