import admit from '../../../assets/tones/raw/admit.wav';
import duplicate from '../../../assets/tones/raw/duplicate.wav';
import reject from '../../../assets/tones/raw/reject.wav';
import { VIBRATIONS } from './vibrations.js';

/** @typedef {import('./vibrations.js').FeedbackKind} FeedbackKind */

const GESTURES = ['click', 'keydown', 'touchend'];

// The card carries the verdict, so a broken speaker or motor is not worth an error.
const ignore = () => undefined;

/** Tones and vibration. `play` returns at once and never throws. */
export function createFeedback() {
  const tones = {
    admit: load(admit).catch(ignore),
    duplicate: load(duplicate).catch(ignore),
    reject: load(reject).catch(ignore),
  };
  /** @type {AudioContext | undefined} */
  let context;

  async function unlock() {
    // Safari mutes Web Audio with the ringer switch unless the page asks for playback.
    if ('audioSession' in navigator) {
      /** @type {{ type: string }} */ (navigator.audioSession).type = 'playback';
    }
    context ??= new AudioContext();
    await context.resume();
  }

  /** @param {FeedbackKind} kind */
  async function sound(kind) {
    const buffer = await tones[kind];
    // A suspended context would keep the tone and play it later, at some other guest.
    if (!buffer || context?.state !== 'running') return;
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
  }

  /** @param {FeedbackKind} kind */
  async function vibrate(kind) {
    navigator.vibrate?.(VIBRATIONS[kind]);
  }

  // Browsers allow sound only after a gesture, and suspend it again after a call or a screen lock.
  for (const gesture of GESTURES) {
    window.addEventListener(gesture, () => unlock().catch(ignore), { capture: true });
  }

  return {
    /** @param {FeedbackKind} kind */
    play(kind) {
      vibrate(kind).catch(ignore);
      sound(kind).catch(ignore);
    },
  };
}

/**
 * Decodes in an offline context, which needs no gesture.
 * @param {string} url
 */
async function load(url) {
  const response = await fetch(url);
  return new OfflineAudioContext(1, 1, 48_000).decodeAudioData(await response.arrayBuffer());
}
