import { CARD_DURATION, GREEN_CARD_HOLD, REPEAT_WINDOW } from '../../../rules/limits.js';
import { namesOtherEvent, parseCode } from '../../../rules/ticketCode.js';
import { isGreen } from '../../../rules/verdict.js';
import { isPending } from './row.js';
import { sessionsClosed } from '../slices/sessions.js';
import { cardClosed, scanDecided } from '../slices/scans.js';
import { decide } from './decide.js';
import { refreshSessions } from '../flows/sessions.js';
import { syncSoon } from '../flows/sync.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('./decide.js').Presentation} Presentation */

/**
 * @param {import('../store.js').State} state
 * @param {string} text
 * @returns {Presentation | null}
 */
const presentationOf = ({ account, sessions }, text) =>
  sessions.active && account.user && { text, door: sessions.active, userId: account.user.id };

/**
 * The bare and the prefixed form of a code share one repeat window.
 * @param {Presentation} presentation
 */
function windowKey({ text, door }) {
  const parsed = parseCode(text);
  const code = parsed && !namesOtherEvent(parsed, door.event.id) ? parsed.code : text;
  return `${door.session.id}|${code}`;
}

/**
 * Starts or slides a code's repeat window.
 * @param {Presentation} presentation
 * @returns {Thunk}
 */
const markSeen =
  (presentation) =>
  (_dispatch, _getState, { clock, runtime: { scanner } }) => {
    const key = windowKey(presentation);
    scanner.lastSeen.delete(key);
    scanner.lastSeen.set(key, clock.monotonic());
  };

/**
 * Lets the next code through, typed ones first.
 * @returns {Thunk}
 */
const release =
  () =>
  (dispatch, _, { runtime: { scanner } }) => {
    scanner.busy = false;
    const next = scanner.typed.shift();
    if (next) dispatch(present(next));
  };

/** @returns {Thunk} */
const stopCardTimers =
  () =>
  (_dispatch, _getState, { runtime: { scanner } }) => {
    for (const cancel of scanner.cardTimers.splice(0)) cancel();
  };

/**
 * @param {Presentation} presentation
 * @returns {Thunk<Promise<void>>}
 */
const present = (presentation) => async (dispatch, _, extra) => {
  const { clock, feedback, newId, runtime, scanLog } = extra;
  const { scanner } = runtime;
  const { event, session } = presentation.door;
  scanner.busy = true;
  scanner.deciding = true;
  dispatch(stopCardTimers());
  dispatch(markSeen(presentation));

  const { scan, problem } = await dispatch(decide(presentation)).catch(
    () => /** @type {const} */ ({ scan: null, problem: 'not_saved' }),
  );
  const result = problem ?? scan.outcome ?? 'unknown';
  const green = !problem && isGreen(scan.outcome);
  scanner.deciding = false;
  // A closed door's card has no timer, so that it can be read on Sessions.
  if (result !== 'session_closed') {
    scanner.cardTimers.push(clock.after(CARD_DURATION, () => dispatch(closeCard())));
  }
  if (green) scanner.cardTimers.push(clock.after(GREEN_CARD_HOLD, () => dispatch(release())));

  const { holderName, ticketType, firstScan } = scan ?? {};
  const { name: eventName, timezone } = event;
  const card = { id: newId(), result, eventName, timezone, holderName, ticketType, firstScan };
  dispatch(scanDecided({ scan, card }));
  // Saved again without `unconfirmed`, now that the card is up.
  if (green) scanLog.save([scan]);
  if (scan && isPending(scan)) dispatch(syncSoon());
  if (result === 'session_closed') {
    dispatch(sessionsClosed([session.id]));
    dispatch(refreshSessions());
    dispatch(release());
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
export const closeCard =
  () =>
  (dispatch, _, { runtime: { scanner } }) => {
    dispatch(stopCardTimers());
    dispatch(cardClosed());
    if (!scanner.deciding) dispatch(release());
  };

/**
 * Takes every code that the camera sees in one frame. A code that comes while the scanner is busy
 * has not started its repeat window, so it is decided from a later frame.
 * @param {string[]} texts
 * @returns {Thunk}
 */
export const codesRead =
  (texts) =>
  (dispatch, getState, { clock, runtime: { scanner } }) => {
    for (const [key, seenAt] of scanner.lastSeen) {
      if (clock.monotonic() - seenAt < REPEAT_WINDOW) break;
      scanner.lastSeen.delete(key);
    }
    for (const text of texts) {
      const presentation = presentationOf(getState(), text);
      if (!presentation) return;
      if (scanner.lastSeen.has(windowKey(presentation))) dispatch(markSeen(presentation));
      else if (!scanner.busy) dispatch(present(presentation));
    }
  };

/**
 * Takes a typed code, which skips the repeat window and waits its turn.
 * @param {string} text
 * @returns {Thunk}
 */
export const codeTyped =
  (text) =>
  (dispatch, getState, { runtime: { scanner } }) => {
    const presentation = presentationOf(getState(), text);
    if (!presentation) return;
    if (scanner.busy) scanner.typed.push(presentation);
    else dispatch(present(presentation));
  };
