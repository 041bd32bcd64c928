import { Platform } from 'react-native';
import { triggerPattern } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import { VIBRATIONS } from './vibrations.js';

/** @import {FeedbackKind} from './vibrations.js' */

const HAPTIC_OPTIONS = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };

/** Tones and haptics. `play` returns at once and never throws. */
export function createFeedback() {
  // Playback sounds with the ringer off. On iOS, mixing with other audio makes the library ask for
  // a Bluetooth option that Playback does not take, which would leave the tones muted.
  attempt(() => Sound.setCategory('Playback', Platform.OS === 'android'));
  const kinds = /** @type {FeedbackKind[]} */ (Object.keys(VIBRATIONS));
  const tones = Object.fromEntries(kinds.map((kind) => [kind, load(kind)]));

  /**
   * A player is used once. Android ignores `play` on one that is still sounding, and iOS replays
   * the last one kept whenever a call ends or a headset connects.
   * @param {FeedbackKind} kind
   */
  function sound(kind) {
    const tone = tones[kind];
    attempt(() => tone?.play(() => attempt(() => tone.release())));
    tones[kind] = load(kind);
  }

  return {
    /** @param {FeedbackKind} kind */
    play(kind) {
      attempt(() => triggerPattern(toHapticEvents(VIBRATIONS[kind]), HAPTIC_OPTIONS));
      sound(kind);
    },
  };
}

/** @param {FeedbackKind} kind */
function load(kind) {
  return attempt(() => new Sound(`${kind}.wav`, Sound.MAIN_BUNDLE));
}

/**
 * @param {number[]} vibration
 * @returns {import('react-native-haptic-feedback').HapticEvent[]}
 */
function toHapticEvents(vibration) {
  let elapsed = 0;
  return vibration.flatMap((duration, index) => {
    const time = elapsed;
    elapsed += duration;
    return index % 2 === 0 ? [{ type: 'continuous', time, duration, intensity: 1 }] : [];
  });
}

/**
 * The card carries the verdict, so a broken speaker or motor is not worth an error.
 * @template T
 * @param {() => T} action
 */
function attempt(action) {
  try {
    return action();
  } catch {
    return undefined;
  }
}
