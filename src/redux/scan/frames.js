/** What the camera tells the scanner. */
import { advance } from './pacing.js';
import { presentationOf } from './presentation.js';

/** @import {Store} from '../store.js' */

/**
 * Takes every code that the camera sees in one frame.
 * @param {Store} store
 * @param {string[]} texts
 */
export function codesRead(store, texts) {
  const { runtime } = store;
  const frame = texts.flatMap((text) => presentationOf(store, text, 'camera') ?? []);
  runtime.scanner.view.see(frame);
  advance(store);
}

/**
 * While the camera is off nobody knows whether a ticket has left, so repeat windows stand still.
 * @param {Store} store
 * @param {boolean} running
 */
export const cameraRuns = ({ runtime: { scanner } }, running) =>
  running ? scanner.view.start() : scanner.view.stop();
