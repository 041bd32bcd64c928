/**
 * One guest at a time. Codes come from the camera's view or from the waiting line, and `advance`
 * alone gives the next its turn: a card, or a choice for the volunteer.
 */
import { CARD_DURATION, GREEN_CARD_HOLD } from '../../../rules/limits.js';
import { offerInvitation } from '../connection/invitation.js';
import { loseAccess } from '../door/sessions.js';
import { cardFor, isGreenCard, toneOf } from './card.js';
import { decide } from './decide.js';
import { previewTicket } from './judge.js';
import { isAwaited, optionOf } from './options.js';
import { isAtDoor, isRecognised, presentationOf } from './presentation.js';
import {
  cardClosed,
  cardShown,
  choiceClosed,
  codeAddedToWaiting,
  decisionStarted,
  holdEnded,
  offerOf,
  pageOffered,
  partyAsked,
  hintsChanged,
} from './scannerState.js';
import { selectDeciding } from './selectors.js';
import { noteShown } from './writer.js';

/** @import {Option} from './options.js' */
/** @import {Presentation} from './presentation.js' */
/** @import {Sighting} from './view.js' */
/** @import {Store} from '../store.js' */

/** How often the view is read again while time alone can change it. */
const LOOK_EVERY = 100;
/** A volunteer who has been in the search this long is serving another guest. */
const MOVED_ON_AFTER = 10_000;

/**
 * Starts the next turn if one is due, and keeps the screen's hints true. Every frame, typed code,
 * tap and timer ends here.
 * @param {Store} store
 */
export function advance(store) {
  const { dispatch, getState, clock } = store;
  const { scanner } = store.runtime;
  forgetOldCodes(store);
  startNextTurn(store);

  const { current, inView, cue } = getState().scanner;
  const hints = scanner.view.hints(selectDeciding(getState()) ? undefined : current?.key);
  if (hints.inView !== inView || hints.cue !== cue) dispatch(hintsChanged(hints));
  scanner.cancelNextLook();
  if (scanner.view.hasCodeWithoutTurn() || hints.inView || hints.cue) {
    scanner.cancelNextLook = clock.after(LOOK_EVERY, () => advance(store));
  }
}

/** @param {Store} store */
function forgetOldCodes({ getState, runtime }) {
  const { phase, current } = getState().scanner;
  const busyKey = phase === 'ready' ? undefined : current?.key;
  runtime.scanner.view.forget((presentation) => isAtDoor(getState(), presentation), busyKey);
}

/**
 * The page choice that lists a code, if there is one.
 * @param {Store} store
 * @param {Presentation} presentation
 */
const pageChoiceWith = ({ getState }, presentation) =>
  getState().scanner.choices.find((one) => one.kind === 'page' && offerOf(one, presentation));

/** @param {Store} store */
function startNextTurn(store) {
  const { view } = store.runtime.scanner;
  const { phase, waiting, current, card } = store.getState().scanner;
  if (waiting.length > 0 && phase === 'ready') {
    // While a code's green is up, the same code waits, or its Duplicate would replace the green.
    const isOwn = waiting[0].key === current?.key && isGreenCard(card);
    if (!isOwn) return giveTurn(store, waiting[0]);
  }
  const isBusy = phase !== 'ready' || waiting.length > 0;
  const next = view.next(isBusy ? current?.key : undefined);
  // An Unknown card may be for the order barcode beside a ticket, so that ticket need not wait.
  const isFree = !isBusy || (phase === 'holding' && card?.result === 'unknown');
  // A ticket's own page comes up at once, since the page may be gone by the time its card is.
  const hasCurrent = next.some(({ presentation }) => presentation.key === current?.key);
  if (next.length > 1 && (isFree || hasCurrent)) return offerPage(store, next);
  if (next.length !== 1 || !isFree) return;

  const [{ presentation, isOffered }] = next;
  if (!presentation.isListed) {
    // An unlisted code waits until no card is up, so it never cuts a green short.
    if (!card) (presentation.isInvitation ? showInvitation : giveTurn)(store, presentation);
  } else if (!isOffered && !pageChoiceWith(store, presentation)) {
    giveTurn(store, presentation, { unasked: true });
  } else if (optionOf(store, { presentation }).status === 'refused') {
    giveTurn(store, presentation);
  } else {
    // A moving page shows its tickets one by one, which does not mean that one was chosen. Offer the page.
    view.noteTurn(presentation);
    offerPage(store, view.pageOf(next[0]));
  }
}

/**
 * Closes the lists on which every row has one of these statuses, and none awaits Keep or Undo.
 * @param {Store} store
 * @param {Option['status'][]} statuses
 * @param {Presentation[]} [spared] Any list with one of these stays.
 */
export function closePages(store, statuses, spared = []) {
  for (const choice of store.getState().scanner.choices) {
    if (choice.kind !== 'page' || spared.some((one) => offerOf(choice, one))) continue;
    const options = choice.offers.map((offer) => optionOf(store, offer));
    const isOver = options.every(({ status, asks }) => statuses.includes(status) && !asks);
    if (isOver) store.dispatch(choiceClosed(choice.id));
  }
}

/**
 * Notes that the next guests have come, and closes the pages that have nobody left to decide on.
 * @param {Store} store
 * @param {Presentation[]} tickets
 */
function noteNewGuests(store, tickets) {
  store.runtime.scanner.view.noteNewGuest(tickets[0].key);
  closePages(store, ['passed', 'refused'], tickets);
}

/**
 * An invitation makes no scan row. It gets a repeat window, so that it does not come up again as soon as its
 * screen is left.
 * @param {Store} store
 * @param {Presentation} presentation
 */
function showInvitation(store, presentation) {
  store.runtime.scanner.view.noteTurn(presentation);
  offerInvitation(store, presentation.text);
}

/**
 * @param {Store} store
 * @param {Sighting[]} page
 */
function offerPage(store, page) {
  const { dispatch, getState, newId, runtime } = store;
  const { choices, current } = getState().scanner;
  const offers = page.map(({ presentation, card, unasked }) => ({ presentation, card, unasked }));
  const shown = page.map(({ presentation }) => presentation);
  const before = choices.at(-1);
  const isSame = before?.kind === 'page' && shown.some((one) => offerOf(before, one));
  runtime.scanner.view.noteOffered(page);
  if (!isSame) noteNewGuests(store, shown);
  dispatch(pageOffered({ id: isSame ? before.id : newId(), offers }));
  if (!offerOf(getState().scanner.choices.at(-1), current)) {
    stopCardTimers(store);
    dispatch(cardClosed());
  }
  if (!isSame) sound(store, 'ask');
}

/**
 * @param {Store} store
 * @param {Presentation} presentation
 * @param {{unasked?: boolean}} [how] Whether the camera alone has chosen this ticket.
 */
function giveTurn(store, presentation, { unasked = false } = {}) {
  const { dispatch, newId, runtime } = store;
  const asksNumber = needsNumber(store, presentation);
  stopCardTimers(store);
  if (presentation.isListed) noteNewGuests(store, [presentation]);
  runtime.scanner.view.noteTurn(presentation, { unasked: unasked && !asksNumber });
  if (!asksNumber) return void showVerdict(store, presentation);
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
  const hasLostAccess = result === 'session_closed' && reason !== 'door_changed';
  // The repeat window runs from the card, however long the answer took.
  view.noteTurn(presentation, { card });
  // A closed door's card has no timer, so that it can be read on Sessions.
  // One that needs attention has none either, and holds up the next guest until it is tapped.
  if (!hasLostAccess && !card.attention) {
    cardTimers.push(clock.after(CARD_DURATION, () => timeCardOut(store)));
    if (green) cardTimers.push(clock.after(GREEN_CARD_HOLD, () => endHold(store)));
  }

  if (green && scan) noteShown(store, scan);
  store.dispatch(cardShown({ card, last: scan ? { id: scan.id, code: scan.code } : null }));
  sound(store, toneOf(card));
  if (hasLostAccess) {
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

/**
 * A page whose tickets have all had their green goes with the last card.
 * @param {Store} store
 */
function timeCardOut(store) {
  closePages(store, ['passed']);
  store.dispatch(cardClosed());
  advance(store);
}

/**
 * Closes the card before its time, on a tap.
 * @param {Store} store
 */
export function closeCard(store) {
  stopCardTimers(store);
  store.dispatch(cardClosed());
  advance(store);
}

/**
 * Takes every code that the camera has read in one frame.
 * @param {Store} store
 * @param {string[]} texts
 */
export function codesRead(store, texts) {
  const frame = texts.flatMap((text) => presentationOf(store, text, 'camera') ?? []);
  forgetOldCodes(store);
  store.runtime.scanner.view.see(frame, (presentation) => !!pageChoiceWith(store, presentation));
  advance(store);
}

/**
 * While the camera is off nobody knows whether a ticket has left, so repeat windows stand still.
 * @param {Store} store
 * @param {boolean} running
 */
export const cameraRuns = ({ runtime: { scanner } }, running) =>
  running ? scanner.view.start() : scanner.view.stop();

/**
 * Takes a code that someone gave on purpose, which waits its turn. A code whose answer is
 * still awaited is not added again.
 * @param {Store} store
 * @param {Presentation | null} presentation
 */
function addToWaiting(store, presentation) {
  const { dispatch, getState } = store;
  if (presentation?.isInvitation) return showInvitation(store, presentation);
  if (presentation && !isAwaited(getState(), presentation))
    dispatch(codeAddedToWaiting(presentation));
  advance(store);
}

/**
 * A code that a person typed skips the repeat window.
 * @param {Store} store
 * @param {string} text
 */
export const codeTyped = (store, text) => addToWaiting(store, presentationOf(store, text, 'typed'));

/**
 * A reader's scan keeps the repeat window, since triggers get pulled twice.
 * @param {Store} store
 * @param {string} text The keys that came at a reader's pace.
 * @param {string} [line] With all that the field held before them. That is most often half a code
 *   that someone gave up typing, but a reader may also have stalled.
 * @param {string} [spelled] What those keys give on a US keyboard, if the device tells that.
 */
export function readerScanned(store, text, line = text, spelled) {
  const code = [line, text, spelled].find((one) => one && isRecognised(store, one)) ?? text;
  const presentation = presentationOf(store, code, 'typed');
  const isNew = presentation && !store.runtime.scanner.view.noteIfRepeat(presentation);
  addToWaiting(store, isNew ? { ...presentation, mayBeLayout: !spelled } : null);
}

/**
 * After a long search the volunteer is with another guest, so a code that the camera then sees again may be a copy.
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
export const admitGuest = (store, code) =>
  addToWaiting(store, presentationOf(store, code, 'search'));
