import admit from '../../../assets/tones/raw/admit.wav';
import ask from '../../../assets/tones/raw/ask.wav';
import attention from '../../../assets/tones/raw/attention.wav';
import duplicate from '../../../assets/tones/raw/duplicate.wav';
import exit from '../../../assets/tones/raw/exit.wav';
import reject from '../../../assets/tones/raw/reject.wav';
import { VIBRATIONS } from './vibrations.js';

/** @import {FeedbackKind} from './vibrations.js' */

const FILES = { admit, attention, duplicate, reject, exit, ask };
const GESTURES = ['click', 'keydown', 'touchend'];
const LATEST_TONE = 1000;

// The card carries the verdict, so a broken speaker or motor is not worth an error.
const ignore = () => undefined;

/** @type {(delay: number) => Promise<undefined[]>} */
const after = (delay) => new Promise((resolve) => setTimeout(resolve, delay, []));

/** Tones and vibration. `play` returns at once and never throws. */
export function createFeedback() {
  /** @type {Partial<Record<FeedbackKind, Promise<AudioBuffer | undefined>>>} */
  const tones = {};
  /**
   * A tone that did not load is fetched again when it is next wanted.
   * @param {FeedbackKind} kind
   */
  const toneFor = (kind) =>
    (tones[kind] ??= load(FILES[kind]).catch(() => void delete tones[kind]));
  for (const kind of /** @type {FeedbackKind[]} */ (Object.keys(FILES))) toneFor(kind);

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
    // With the camera on, a page may sound with no gesture, as after a reload.
    const ready = Promise.all([toneFor(kind), unlock()]);
    // A tone that had to wait would be heard at some other guest.
    const [buffer] = await Promise.race([ready, after(LATEST_TONE)]);
    if (!buffer || context?.state !== 'running') return;
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
  }

  /** @param {FeedbackKind} kind */
  async function vibrate(kind) {
    navigator.vibrate?.(VIBRATIONS[kind]);
  }

  // Otherwise browsers allow sound only after a gesture, and suspend it again after a call.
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
