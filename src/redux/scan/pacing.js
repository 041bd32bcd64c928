/**
 * One guest at a time. Codes come from the camera's view or from the waiting line, and `advance`
 * alone gives the next its turn: a card, or a choice for the volunteer.
 */
import { CARD_DURATION, GREEN_CARD_HOLD } from '../../../rules/limits.js';
import { offerInvitation } from '../connection/invitation.js';
import { selectAssignment } from '../door/selectors.js';
import { loseAccess } from '../door/sessions.js';
import { cardFor, isGreenCard, toneOf } from './card.js';
import { decide } from './decide.js';
import { previewTicket } from './judge.js';
import { isRecognised, presentationOf } from './presentation.js';
import {
  cardClosed,
  cardShown,
  cardTimedOut,
  codeLinedUp,
  decisionStarted,
  holdEnded,
  offerOf,
  pageOffered,
  partyAsked,
  signsChanged,
} from './scannerState.js';
import { selectDeciding } from './selectors.js';
import { noteShown } from './writer.js';

/** @import {Presentation} from './presentation.js' */
/** @import {Offer} from './scannerState.js' */
/** @import {State, Store} from '../store.js' */

/** How often the view is read again while time alone can change it. */
const LOOK_EVERY = 100;
/** A volunteer who has been in the search this long is serving another guest. */
const MOVED_ON_AFTER = 10_000;

/**
 * Starts the next turn if one is due, and keeps the screen's signs true. Every frame, typed code,
 * tap and timer ends here.
 * @param {Store} store
 */
export function advance(store) {
  const {
    dispatch,
    getState,
    clock,
    runtime: { scanner },
  } = store;
  const { view } = scanner;
  view.keepOnly((presentation) => isAtDoor(getState(), presentation));
  if (!selectDeciding(getState())) startNextTurn(store);

  const { current, inView, cue } = getState().scanner;
  const signs = view.signs(selectDeciding(getState()) ? undefined : current?.key);
  if (signs.inView !== inView || signs.cue !== cue) dispatch(signsChanged(signs));
  scanner.cancelNextLook();
  if (view.hasOwed() || signs.inView || signs.cue) {
    scanner.cancelNextLook = clock.after(LOOK_EVERY, () => advance(store));
  }
}

/**
 * @param {State} state
 * @param {Presentation} presentation
 */
export const isAtDoor = (state, { assignment, userId }) =>
  selectAssignment(state)?.session.id === assignment.session.id &&
  state.account.user?.id === userId;

/** @param {Store} store */
function startNextTurn(store) {
  const { getState, runtime } = store;
  const { view } = runtime.scanner;
  const { phase, waiting, current, card, choices } = getState().scanner;
  const [next] = waiting;
  if (next) {
    // A green never gives way to a duplicate of its own.
    const isOwn = next.key === current?.key && isGreenCard(card);
    if (phase === 'ready' && !isOwn) giveTurn(store, next);
    return;
  }
  // An Unknown card may be for the order barcode beside a ticket, so the ticket need not wait.
  if (phase !== 'ready' && card?.result !== 'unknown') return;

  const choice = choices.at(-1);
  const open = choice?.kind === 'page' && !choice.answered ? choice.offers : [];
  const more = view.ticketsWith(open.map(({ presentation }) => presentation.key));
  const tickets = more.length > 0 ? more : view.nextTickets();
  const offers = tickets.map(({ presentation, turn }) => ({ presentation, card: turn?.card }));
  if (more.length > 0) return offerPage(store, [...open, ...offers]);
  if (offers.length === 0) {
    const unlisted = !card && view.nextUnlisted();
    if (!unlisted) return;
    const { presentation } = unlisted;
    return (presentation.isInvitation ? offerSlip : giveTurn)(store, presentation);
  }
  // A page that is lowered or moved shows its codes one by one, and none of them is a choice.
  const { presentation } = offers[0];
  const isOnPage = choices.some((one) => one.kind === 'page' && offerOf(one, presentation));
  if (offers.length > 1 || isOnPage) offerPage(store, offers);
  else giveTurn(store, presentation);
}

/**
 * An invitation is no scan. Its repeat window keeps it from coming up again as soon as it is left.
 * @param {Store} store
 * @param {Presentation} presentation
 */
function offerSlip(store, presentation) {
  const {
    runtime: { scanner },
  } = store;
  scanner.view.noteTurn(presentation);
  offerInvitation(store, presentation.text);
}

/**
 * @param {Store} store
 * @param {Offer[]} offers
 */
function offerPage(store, offers) {
  const {
    dispatch,
    getState,
    newId,
    runtime: { scanner },
  } = store;
  const before = getState().scanner.choices.at(-1);
  const isSame = before?.kind === 'page' && offers.some((o) => offerOf(before, o.presentation));
  stopCardTimers(store);
  if (!isSame) scanner.view.noteNewGuest();
  for (const { presentation } of offers) scanner.view.noteTurn(presentation);
  dispatch(pageOffered({ id: isSame ? before.id : newId(), offers }));
  if (!isSame) sound(store, 'ask');
}

/**
 * @param {Store} store
 * @param {Presentation} presentation
 */
function giveTurn(store, presentation) {
  const {
    dispatch,
    getState,
    newId,
    runtime: { scanner },
  } = store;
  const isOffered = getState().scanner.choices.some((choice) => offerOf(choice, presentation));
  stopCardTimers(store);
  if (presentation.isListed && !isOffered) scanner.view.noteNewGuest();
  scanner.view.noteTurn(presentation);
  if (!needsNumber(store, presentation)) return void showVerdict(store, presentation);
  dispatch(partyAsked({ id: newId(), presentation }));
  sound(store, 'ask');
  startNextTurn(store);
}

/**
 * Whether this is a party's ticket that would let people through, and nobody has said how many.
 * @param {Store} store
 * @param {Presentation} presentation
 * @returns {boolean}
 */
function needsNumber(store, presentation) {
  const { parsed, people, isListed } = presentation;
  if (people || !parsed || !isListed || !isAtDoor(store.getState(), presentation)) return false;
  const ticket = previewTicket(store, parsed.code);
  return ticket?.ruling.outcome === 'admitted' && ticket.partySize > 1;
}

/**
 * Decides a code and shows its card.
 * @param {Store} store
 * @param {Presentation} presentation
 */
async function showVerdict(store, presentation) {
  const { clock, newId, runtime } = store;
  const { cardTimers, view } = runtime.scanner;
  store.dispatch(decisionStarted(presentation));

  /** @type {import('./decide.js').Decision} */
  const decision = await decide(store, presentation).catch(() => ({ result: 'not_saved' }));
  const { scan, result, reason } = decision;
  const card = cardFor(newId(), presentation, decision);
  const green = isGreenCard(card);
  const shutOut = result === 'session_closed' && reason !== 'door_changed';
  // The repeat window runs from the card, however long the answer took.
  view.noteTurn(presentation, card);
  // A closed door's card has no timer, so that it can be read on Sessions.
  if (!shutOut) cardTimers.push(clock.after(CARD_DURATION, () => timeCardOut(store)));
  if (green) cardTimers.push(clock.after(GREEN_CARD_HOLD, () => endHold(store)));

  if (green && scan) noteShown(store, scan);
  store.dispatch(cardShown({ card, last: scan ? { id: scan.id, code: scan.code } : null }));
  sound(store, toneOf(card));
  if (shutOut) {
    const why = /** @type {import('../door/lostAccess.js').WhyLost | undefined} */ (reason);
    loseAccess(store, [presentation.assignment.session.id], why);
    endHold(store);
  }
}

/**
 * @param {Store} store
 * @param {import('../services/vibrations.js').FeedbackKind} kind
 */
function sound({ feedback }, kind) {
  try {
    feedback.play(kind);
  } catch {
    // The card is the answer; the tone only repeats it.
  }
}

/** @param {Store} store */
function endHold(store) {
  store.dispatch(holdEnded());
  advance(store);
}

/** @param {Store} store */
function stopCardTimers({ runtime: { scanner } }) {
  for (const cancel of scanner.cardTimers.splice(0)) cancel();
}

/** @param {Store} store */
function timeCardOut(store) {
  store.dispatch(cardTimedOut());
  store.dispatch(cardClosed());
  advance(store);
}

/**
 * Closes the card before its time, on a tap.
 * @param {Store} store
 */
export function closeCard(store) {
  const { dispatch, runtime } = store;
  runtime.scanner.view.noteDismissal();
  stopCardTimers(store);
  dispatch(cardClosed());
  advance(store);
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
 * Takes a code that someone gave on purpose, which waits its turn. While its own answer is awaited,
 * the same code again is that one scan.
 * @param {Store} store
 * @param {Presentation | null} presentation
 */
function lineUp(store, presentation) {
  const { dispatch, getState } = store;
  if (presentation?.isInvitation) return offerSlip(store, presentation);
  if (presentation && !isAwaited(getState(), presentation)) dispatch(codeLinedUp(presentation));
  advance(store);
}

/**
 * A code that a person typed skips the repeat window.
 * @param {Store} store
 * @param {string} text
 */
export const codeTyped = (store, text) => lineUp(store, presentationOf(store, text, 'typed'));

/**
 * A reader's scan keeps the repeat window, since triggers get pulled twice.
 * @param {Store} store
 * @param {string} text The keys that came at a reader's pace.
 * @param {string} [line] With all that the field held before them. That is most often half a code
 *   that someone gave up typing, but a reader may also have stalled.
 */
export function readerScanned(store, text, line = text) {
  const {
    runtime: { scanner },
  } = store;
  const code = line !== text && isRecognised(store, line) ? line : text;
  const presentation = presentationOf(store, code, 'typed');
  lineUp(store, presentation && !scanner.view.absorbs(presentation) ? presentation : null);
}

/**
 * The camera is off in the search, but a code that it sees after a long one may be a copy.
 * @param {Store} store
 * @returns {() => void} To be called when the search is left.
 */
export const searchOpened = ({ clock, runtime }) =>
  clock.after(MOVED_ON_AFTER, runtime.scanner.view.noteNewGuest);

/**
 * Scans a guest who was found in the list.
 * @param {Store} store
 * @param {string} code
 */
export const admitGuest = (store, code) => lineUp(store, presentationOf(store, code, 'search'));
