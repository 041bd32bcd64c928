/** The volunteer's answers to a choice. pacing.js says when one comes up. */
import { selectAssignment } from '../door/selectors.js';
import { optionOf, selectChoice } from './options.js';
import { advance, closeCard, closePages } from './pacing.js';
import { choiceClosed, choiceMade, offerKept } from './scannerState.js';
import { selectScannerBusy } from './selectors.js';

/** @import {Option} from './options.js' */
/** @import {Presentation} from './presentation.js' */
/** @import {Store} from '../store.js' */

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
  const isIdle = !selectScannerBusy(getState());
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
 * Says that the guest of a ticket that was scanned before its page is here.
 * @param {Store} store
 * @param {string} key
 */
export function keepTicket(store, key) {
  store.dispatch(offerKept(key));
  if (!store.getState().scanner.card) closePages(store, ['passed']);
}

/**
 * Puts the choice away, unless a ticket of it awaits Keep or Undo. What was not chosen stays unspent.
 * @param {Store} store
 */
export function closeChoice(store) {
  const choice = selectChoice(store.getState());
  if (!choice || listOptions(store).some(({ asks }) => asks)) return;
  store.dispatch(choiceClosed(choice.id));
  advance(store);
}
