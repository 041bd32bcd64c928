/** What the camera sees, frame by frame, and which of it is a scan. */
import { REPEAT_WINDOW } from '../../../rules/limits.js';
import { present } from './pacing.js';
import { markInView, presentationOf } from './presentation.js';
import { lastCodeInView } from './scannerState.js';
import { selectDeciding } from './selectors.js';

/** @import {Presentation} from './presentation.js' */
/** @import {Thunk} from '../store.js' */

/** How long an unlisted code waits for a ticket beside it. Decoders miss one of two codes at times. */
const UNLISTED_GRACE = 500;
/** A code that no frame has shown for this long has left the camera's view. */
const OUT_OF_VIEW = 1000;

/** @param {import('../store.js').State} state */
const selectIsReady = ({ scanner }) => scanner.phase === 'ready' && scanner.waiting.length === 0;

/**
 * An Unknown card may be for the order barcode beside a ticket, so the ticket need not wait.
 * @param {import('../store.js').State} state
 */
const selectShowsUnknown = ({ scanner: { phase, waiting, card } }) =>
  phase === 'holding' && waiting.length === 0 && card?.result === 'unknown';

/**
 * Slides a code's repeat window. If it is the last scan's, the screen is told that it is in view.
 * @param {Presentation} presentation
 * @returns {Thunk}
 */
const keepInView =
  (presentation) =>
  (dispatch, getState, { clock, runtime: { scanner } }) => {
    const away = clock.monotonic() - (scanner.lastInView.get(presentation.key) ?? 0);
    dispatch(markInView(presentation));
    const { current, inView } = getState().scanner;
    if (presentation.key !== current?.key || selectDeciding(getState())) return;
    if (!inView) dispatch(lastCodeInView(away < OUT_OF_VIEW ? 'still' : 'again'));
    scanner.cancelOutOfView();
    scanner.cancelOutOfView = clock.after(OUT_OF_VIEW, () => dispatch(lastCodeInView(null)));
  };

/**
 * Gives an unlisted code its card, unless a listed one shows up first.
 * @param {Presentation} presentation
 * @returns {Thunk}
 */
const presentUnlisted =
  (presentation) =>
  (dispatch, getState, { clock, runtime: { scanner } }) => {
    if (scanner.unlisted) return;
    const cancel = clock.after(UNLISTED_GRACE, () => {
      scanner.unlisted = null;
      if (selectIsReady(getState())) dispatch(present(presentation));
    });
    scanner.unlisted = { presentation, cancel };
  };

/**
 * Calls off the card of an unlisted code, since a ticket has shown up. That may be the very same
 * code, if the list has just heard of its sale.
 * @param {Presentation[]} tickets
 * @returns {Thunk}
 */
const dropUnlisted =
  (tickets) =>
  (dispatch, _, { runtime: { scanner } }) => {
    if (!scanner.unlisted) return;
    const { presentation, cancel } = scanner.unlisted;
    scanner.unlisted = null;
    cancel();
    if (!tickets.some(({ key }) => key === presentation.key)) dispatch(markInView(presentation));
  };

/**
 * Takes every code that the camera sees in one frame. A code that comes while the scanner is busy
 * has not started its repeat window, so it is decided from a later frame. An unlisted code beside
 * a listed one starts its window with no card, and so is ignored while it stays in view.
 * @param {string[]} texts
 * @returns {Thunk}
 */
export const codesRead =
  (texts) =>
  (dispatch, getState, { clock, runtime: { scanner } }) => {
    for (const [key, seenAt] of scanner.lastInView) {
      if (clock.monotonic() - seenAt < REPEAT_WINDOW) break;
      scanner.lastInView.delete(key);
    }
    const inView = texts.flatMap((text) => dispatch(presentationOf(text, 'camera')) ?? []);
    const tickets = inView.filter(({ isListed }) => isListed);
    if (tickets.length > 0) dispatch(dropUnlisted(tickets));

    for (const presentation of inView) {
      const state = getState();
      if (scanner.lastInView.has(presentation.key)) dispatch(keepInView(presentation));
      else if (presentation.isListed) {
        if (selectIsReady(state) || selectShowsUnknown(state)) dispatch(present(presentation));
      } else if (tickets.length > 0) dispatch(markInView(presentation));
      else if (selectIsReady(state)) dispatch(presentUnlisted(presentation));
    }
  };
