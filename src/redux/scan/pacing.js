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

/** @import {Option} from './options.js' */
/** @import {Presentation} from './presentation.js' */
/** @import {Sighting} from './view.js' */
/** @import {Store} from '../store.js' */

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
  const { dispatch, getState, clock } = store;
  const { scanner } = store.runtime;
  forgetOldCodes(store);
  startNextTurn(store);

  const { current, inView, cue } = getState().scanner;
  const signs = scanner.view.signs(selectDeciding(getState()) ? undefined : current?.key);
  if (signs.inView !== inView || signs.cue !== cue) dispatch(signsChanged(signs));
  scanner.cancelNextLook();
  if (scanner.view.hasOwed() || signs.inView || signs.cue) {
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
 * The page on whose list a code is.
 * @param {Store} store
 * @param {Presentation} presentation
 */
const listWith = ({ getState }, presentation) =>
  getState().scanner.choices.find((one) => one.kind === 'page' && offerOf(one, presentation));

/** @param {Store} store */
function startNextTurn(store) {
  const { view } = store.runtime.scanner;
  const { phase, waiting, current, card } = store.getState().scanner;
  if (waiting.length > 0 && phase === 'ready') {
    // A green never gives way to a duplicate of its own.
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
    // It never cuts a green short.
    if (!card) (presentation.isInvitation ? offerSlip : giveTurn)(store, presentation);
  } else if (!isOffered && !listWith(store, presentation)) {
    giveTurn(store, presentation, { unasked: true });
  } else if (optionOf(store, { presentation }).status === 'refused') {
    giveTurn(store, presentation);
  } else {
    // A page that is moved shows its tickets one by one, and that is no choice.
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
 * The next guests have come. A list that has nobody left to decide on makes way for them.
 * @param {Store} store
 * @param {Presentation[]} tickets
 */
function noteNewGuests(store, tickets) {
  store.runtime.scanner.view.noteNewGuest(tickets[0].key);
  closePages(store, ['passed', 'refused'], tickets);
}

/**
 * An invitation is no scan. Its repeat window keeps it from coming up again as soon as it is left.
 * @param {Store} store
 * @param {Presentation} presentation
 */
function offerSlip(store, presentation) {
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
  const shutOut = result === 'session_closed' && reason !== 'door_changed';
  // The repeat window runs from the card, however long the answer took.
  view.noteTurn(presentation, { card });
  // A closed door's card has no timer, so that it can be read on Sessions.
  // One that needs attention has none either, and holds up the next guest until it is tapped.
  if (!shutOut && !card.attention) {
    cardTimers.push(clock.after(CARD_DURATION, () => timeCardOut(store)));
    if (green) cardTimers.push(clock.after(GREEN_CARD_HOLD, () => endHold(store)));
  }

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
  store.runtime.scanner.view.see(frame, (presentation) => !!listWith(store, presentation));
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
 * @param {string} [spelled] What those keys give on a US keyboard, if the device tells that.
 */
export function readerScanned(store, text, line = text, spelled) {
  const code = [line, text, spelled].find((one) => one && isRecognised(store, one)) ?? text;
  const presentation = presentationOf(store, code, 'typed');
  const isNew = presentation && !store.runtime.scanner.view.absorbs(presentation);
  lineUp(store, isNew ? { ...presentation, mayBeLayout: !spelled } : null);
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
