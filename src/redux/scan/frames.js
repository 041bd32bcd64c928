/** What the camera tells the scanner. */
import { advance } from './pacing.js';
import { presentationOf } from './presentation.js';

/** @import {Thunk} from '../store.js' */

/**
 * Takes every code that the camera sees in one frame.
 * @param {string[]} texts
 * @returns {Thunk}
 */
export const codesRead =
  (texts) =>
  (dispatch, _, { runtime }) => {
    const frame = texts.flatMap((text) => dispatch(presentationOf(text, 'camera')) ?? []);
    runtime.scanner.view.see(frame);
    dispatch(advance());
  };

/**
 * While the camera is off nobody knows whether a ticket has left, so repeat windows stand still.
 * @param {boolean} running
 * @returns {Thunk}
 */
export const cameraRuns =
  (running) =>
  (_dispatch, _getState, { runtime: { scanner } }) =>
    running ? scanner.view.start() : scanner.view.stop();
