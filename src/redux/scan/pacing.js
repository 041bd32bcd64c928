/** One card at a time: which code gets the next one, and how long each stays. */
import { CARD_DURATION, GREEN_CARD_HOLD } from '../../../rules/limits.js';
import { loseAccess } from '../door/sessions.js';
import { cardFor, isGreenCard } from './card.js';
import { decide } from './decide.js';
import { markInView, presentationOf } from './presentation.js';
import { cardClosed, cardShown, codeLinedUp, decisionStarted, holdEnded } from './scannerState.js';
import { selectDeciding } from './selectors.js';
import { noteShown } from './writer.js';

/** @import {Presentation} from './presentation.js' */
/** @import {Thunk} from '../store.js' */

/**
 * Lets the next waiting code through. A green card never gives way to a duplicate of its own.
 * @returns {Thunk}
 */
const takeNext = () => (dispatch, getState) => {
  const { phase, waiting, current, card } = getState().scanner;
  const [next] = waiting;
  if (phase !== 'ready' || !next || (next.key === current?.key && isGreenCard(card))) return;
  dispatch(present(next));
};

/** @returns {Thunk} */
const endHold = () => (dispatch) => {
  dispatch(holdEnded());
  dispatch(takeNext());
};

/** @returns {Thunk} */
const stopCardTimers =
  () =>
  (_dispatch, _getState, { runtime: { scanner } }) => {
    for (const cancel of scanner.cardTimers.splice(0)) cancel();
  };

/**
 * Decides a code and shows its card.
 * @param {Presentation} presentation
 * @returns {Thunk<Promise<void>>}
 */
export const present = (presentation) => async (dispatch, _, extra) => {
  const { clock, feedback, newId, runtime } = extra;
  const { cardTimers } = runtime.scanner;
  dispatch(stopCardTimers());
  dispatch(decisionStarted(presentation));
  dispatch(markInView(presentation));

  /** @type {import('./decide.js').Decision} */
  const decision = await dispatch(decide(presentation)).catch(() => ({ result: 'not_saved' }));
  const { scan, result, reason } = decision;
  const card = cardFor(newId(), presentation, decision);
  const green = isGreenCard(card);
  const shutOut = result === 'session_closed' && reason !== 'door_changed';
  // The repeat window runs from the card, however long the answer took.
  dispatch(markInView(presentation));
  // A closed door's card has no timer, so that it can be read on Sessions.
  if (!shutOut) cardTimers.push(clock.after(CARD_DURATION, () => dispatch(closeCard())));
  if (green) cardTimers.push(clock.after(GREEN_CARD_HOLD, () => dispatch(endHold())));

  if (green && scan) dispatch(noteShown(scan));
  dispatch(cardShown({ card, last: scan ? { id: scan.id, code: scan.code } : null }));
  if (shutOut) {
    const why = /** @type {import('../door/lostAccess.js').WhyLost | undefined} */ (reason);
    dispatch(loseAccess([presentation.assignment.session.id], why));
    dispatch(endHold());
  }
  try {
    feedback.play(green ? 'admit' : result === 'duplicate' ? 'duplicate' : 'reject');
  } catch {
    // The card is the answer; the tone only repeats it.
  }
};

/**
 * Closes the card, on a tap or when its time is up.
 * @returns {Thunk}
 */
export const closeCard = () => (dispatch) => {
  dispatch(stopCardTimers());
  dispatch(cardClosed());
  dispatch(takeNext());
};

/**
 * Takes a code that someone gave on purpose. It skips the repeat window and waits its turn. While
 * its own answer is awaited, the same code again is that one scan.
 * @param {string} text
 * @param {Presentation['source']} source
 * @returns {Thunk}
 */
const lineUp = (text, source) => (dispatch, getState) => {
  const presentation = dispatch(presentationOf(text, source));
  const { current, waiting } = getState().scanner;
  const awaited = selectDeciding(getState()) ? [current, ...waiting] : waiting;
  if (!presentation || awaited.some((other) => other?.key === presentation.key)) return;
  dispatch(codeLinedUp(presentation));
  dispatch(takeNext());
};

/** @param {string} text */
export const codeTyped = (text) => lineUp(text, 'typed');

/**
 * Scans a guest who was found in the list.
 * @param {string} code
 */
export const admitGuest = (code) => lineUp(code, 'search');
