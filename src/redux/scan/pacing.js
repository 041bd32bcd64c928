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
/** @import {State, Thunk} from '../store.js' */

/** How often the view is read again while time alone can change it. */
const LOOK_EVERY = 100;

/**
 * Starts the next turn if one is due, and keeps the screen's signs true. Every frame, typed code,
 * tap and timer ends here.
 * @returns {Thunk}
 */
export const advance =
  () =>
  (dispatch, getState, { clock, runtime: { scanner } }) => {
    const { view } = scanner;
    view.keepOnly((presentation) => isAtDoor(getState(), presentation));
    if (!selectDeciding(getState())) dispatch(startNextTurn());

    const { current, inView, cue } = getState().scanner;
    const signs = view.signs(selectDeciding(getState()) ? undefined : current?.key);
    if (signs.inView !== inView || signs.cue !== cue) dispatch(signsChanged(signs));
    scanner.cancelNextLook();
    if (view.hasOwed() || signs.inView || signs.cue) {
      scanner.cancelNextLook = clock.after(LOOK_EVERY, () => dispatch(advance()));
    }
  };

/**
 * @param {State} state
 * @param {Presentation} presentation
 */
export const isAtDoor = (state, { assignment, userId }) =>
  selectAssignment(state)?.session.id === assignment.session.id &&
  state.account.user?.id === userId;

/** @returns {Thunk} */
const startNextTurn =
  () =>
  (dispatch, getState, { runtime }) => {
    const { view } = runtime.scanner;
    const { phase, waiting, current, card, choices } = getState().scanner;
    const [next] = waiting;
    if (next) {
      // A green never gives way to a duplicate of its own.
      const isOwn = next.key === current?.key && isGreenCard(card);
      if (phase === 'ready' && !isOwn) dispatch(giveTurn(next));
      return;
    }
    // An Unknown card may be for the order barcode beside a ticket, so the ticket need not wait.
    if (phase !== 'ready' && card?.result !== 'unknown') return;

    const choice = choices.at(-1);
    const open = choice?.kind === 'page' && !choice.answered ? choice.offers : [];
    const more = view.ticketsWith(open.map(({ presentation }) => presentation.key));
    const tickets = more.length > 0 ? more : view.nextTickets();
    const offers = tickets.map(({ presentation, turn }) => ({ presentation, card: turn?.card }));
    if (more.length > 0) return dispatch(offerPage([...open, ...offers]));
    if (offers.length === 0) {
      const unlisted = !card && view.nextUnlisted();
      if (!unlisted) return;
      const { presentation } = unlisted;
      return dispatch(presentation.isInvitation ? offerSlip(presentation) : giveTurn(presentation));
    }
    // A page that is lowered or moved shows its codes one by one, and none of them is a choice.
    const { presentation } = offers[0];
    const isOnPage = choices.some((one) => one.kind === 'page' && offerOf(one, presentation));
    dispatch(offers.length > 1 || isOnPage ? offerPage(offers) : giveTurn(presentation));
  };

/**
 * An invitation is no scan. Its repeat window keeps it from coming up again as soon as it is left.
 * @param {Presentation} presentation
 * @returns {Thunk}
 */
const offerSlip =
  (presentation) =>
  (dispatch, _, { runtime: { scanner } }) => {
    scanner.view.noteTurn(presentation);
    dispatch(offerInvitation(presentation.text));
  };

/**
 * @param {Offer[]} offers
 * @returns {Thunk}
 */
const offerPage =
  (offers) =>
  (dispatch, getState, { newId, runtime: { scanner } }) => {
    const before = getState().scanner.choices.at(-1);
    const isSame = before?.kind === 'page' && offers.some((o) => offerOf(before, o.presentation));
    dispatch(stopCardTimers());
    if (!isSame) scanner.view.noteNewGuest();
    for (const { presentation } of offers) scanner.view.noteTurn(presentation);
    dispatch(pageOffered({ id: isSame ? before.id : newId(), offers }));
    if (!isSame) dispatch(sound('ask'));
  };

/**
 * @param {Presentation} presentation
 * @returns {Thunk}
 */
const giveTurn =
  (presentation) =>
  (dispatch, getState, { newId, runtime: { scanner } }) => {
    const isOffered = getState().scanner.choices.some((choice) => offerOf(choice, presentation));
    dispatch(stopCardTimers());
    if (presentation.isListed && !isOffered) scanner.view.noteNewGuest();
    scanner.view.noteTurn(presentation);
    if (!dispatch(needsNumber(presentation))) return void dispatch(showVerdict(presentation));
    dispatch(partyAsked({ id: newId(), presentation }));
    dispatch(sound('ask'));
    dispatch(startNextTurn());
  };

/**
 * Whether this is a party's ticket that would let people through, and nobody has said how many.
 * @param {Presentation} presentation
 * @returns {Thunk<boolean>}
 */
const needsNumber = (presentation) => (dispatch, getState) => {
  const { parsed, people, isListed } = presentation;
  if (people || !parsed || !isListed || !isAtDoor(getState(), presentation)) return false;
  const ticket = dispatch(previewTicket(parsed.code));
  return ticket?.ruling.outcome === 'admitted' && ticket.partySize > 1;
};

/**
 * Decides a code and shows its card.
 * @param {Presentation} presentation
 * @returns {Thunk<Promise<void>>}
 */
const showVerdict = (presentation) => async (dispatch, _, extra) => {
  const { clock, newId, runtime } = extra;
  const { cardTimers, view } = runtime.scanner;
  dispatch(decisionStarted(presentation));

  /** @type {import('./decide.js').Decision} */
  const decision = await dispatch(decide(presentation)).catch(() => ({ result: 'not_saved' }));
  const { scan, result, reason } = decision;
  const card = cardFor(newId(), presentation, decision);
  const green = isGreenCard(card);
  const shutOut = result === 'session_closed' && reason !== 'door_changed';
  // The repeat window runs from the card, however long the answer took.
  view.noteTurn(presentation, card);
  // A closed door's card has no timer, so that it can be read on Sessions.
  if (!shutOut) cardTimers.push(clock.after(CARD_DURATION, () => dispatch(timeCardOut())));
  if (green) cardTimers.push(clock.after(GREEN_CARD_HOLD, () => dispatch(endHold())));

  if (green && scan) dispatch(noteShown(scan));
  dispatch(cardShown({ card, last: scan ? { id: scan.id, code: scan.code } : null }));
  dispatch(sound(toneOf(card)));
  if (shutOut) {
    const why = /** @type {import('../door/lostAccess.js').WhyLost | undefined} */ (reason);
    dispatch(loseAccess([presentation.assignment.session.id], why));
    dispatch(endHold());
  }
};

/**
 * @param {import('../services/vibrations.js').FeedbackKind} kind
 * @returns {Thunk}
 */
const sound =
  (kind) =>
  (_dispatch, _getState, { feedback }) => {
    try {
      feedback.play(kind);
    } catch {
      // The card is the answer; the tone only repeats it.
    }
  };

/** @returns {Thunk} */
const endHold = () => (dispatch) => {
  dispatch(holdEnded());
  dispatch(advance());
};

/** @returns {Thunk} */
const stopCardTimers =
  () =>
  (_dispatch, _getState, { runtime: { scanner } }) => {
    for (const cancel of scanner.cardTimers.splice(0)) cancel();
  };

/** @returns {Thunk} */
const timeCardOut = () => (dispatch) => {
  dispatch(cardTimedOut());
  dispatch(cardClosed());
  dispatch(advance());
};

/**
 * Closes the card before its time, on a tap.
 * @returns {Thunk}
 */
export const closeCard =
  () =>
  (dispatch, _, { runtime }) => {
    runtime.scanner.view.noteDismissal();
    dispatch(stopCardTimers());
    dispatch(cardClosed());
    dispatch(advance());
  };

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
 * @param {Presentation | null} presentation
 * @returns {Thunk}
 */
const lineUp = (presentation) => (dispatch, getState) => {
  if (presentation?.isInvitation) return dispatch(offerSlip(presentation));
  if (presentation && !isAwaited(getState(), presentation)) dispatch(codeLinedUp(presentation));
  dispatch(advance());
};

/**
 * A code that a person typed skips the repeat window.
 * @param {string} text
 * @returns {Thunk}
 */
export const codeTyped = (text) => (dispatch) =>
  dispatch(lineUp(dispatch(presentationOf(text, 'typed'))));

/**
 * A reader's scan keeps the repeat window, since triggers get pulled twice.
 * @param {string} text The keys that came at a reader's pace.
 * @param {string} [line] With all that the field held before them. That is most often half a code
 *   that someone gave up typing, but a reader may also have stalled.
 * @returns {Thunk}
 */
export const readerScanned =
  (text, line = text) =>
  (dispatch, _, { runtime: { scanner } }) => {
    const code = line !== text && dispatch(isRecognised(line)) ? line : text;
    const presentation = dispatch(presentationOf(code, 'typed'));
    dispatch(lineUp(presentation && !scanner.view.absorbs(presentation) ? presentation : null));
  };

/**
 * Scans a guest who was found in the list.
 * @param {string} code
 * @returns {Thunk}
 */
export const admitGuest = (code) => (dispatch) =>
  dispatch(lineUp(dispatch(presentationOf(code, 'search'))));
