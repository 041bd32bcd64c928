// Writes the app's tones. Run `node scripts/makeTones.js` after changing the table.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 22_050;
const FADE_MS = 5;
const PEAK = 0.95;

/**
 * @typedef {object} Tone
 * @property {number} hertz
 * @property {number[]} harmonics Strength of the fundamental, then of each multiple of it.
 * @property {number} beeps
 * @property {number} beepMs
 * @property {number} gapMs
 * @property {number} [glide] By how many hertz the pitch moves from the first beep's start to the end.
 */

/**
 * A phone's speaker gives little below 500 Hz, so even the low tone stays above that and gets its
 * weight from harmonics. No two pitches are an octave apart, which the ear takes for one note.
 * @type {Record<string, Tone>}
 */
const TONES = {
  admit: { hertz: 2500, harmonics: [1], beeps: 1, beepMs: 150, gapMs: 0 },
  duplicate: { hertz: 1400, harmonics: [1, 0, 0.25], beeps: 3, beepMs: 80, gapMs: 60 },
  reject: { hertz: 560, harmonics: [1, 0, 0.6, 0, 0.4], beeps: 2, beepMs: 280, gapMs: 80 },
  // High like an admission, but a long trill, so that the volunteer looks at the card.
  attention: { hertz: 2000, harmonics: [1, 0.2], beeps: 5, beepMs: 90, gapMs: 30 },
  // An exit falls and a question rises, as a voice would. No verdict changes its pitch.
  exit: { hertz: 1700, harmonics: [1, 0.3], beeps: 1, beepMs: 340, gapMs: 0, glide: -900 },
  ask: { hertz: 800, harmonics: [1, 0.3], beeps: 2, beepMs: 110, gapMs: 50, glide: 700 },
};

/** @param {Tone} tone */
function synthesise({ hertz, harmonics, beeps, beepMs, gapMs, glide = 0 }) {
  const totalMs = beeps * beepMs + (beeps - 1) * gapMs;
  return Array.from({ length: Math.round((totalMs * SAMPLE_RATE) / 1000) }, (_, index) => {
    const elapsed = (index * 1000) / SAMPLE_RATE;
    const ms = elapsed % (beepMs + gapMs);
    const envelope = Math.max(0, Math.min(1, ms / FADE_MS, (beepMs - ms) / FADE_MS));
    const meanHertz = hertz + (glide * (elapsed - ms / 2)) / totalMs;
    const phase = (2 * Math.PI * meanHertz * ms) / 1000;
    return envelope * harmonics.reduce((sum, gain, n) => sum + gain * Math.sin((n + 1) * phase), 0);
  });
}

/**
 * 16-bit mono PCM, at full volume.
 * @param {number[]} samples
 */
function toWav(samples) {
  const gain = (PEAK * 0x7fff) / Math.max(...samples.map(Math.abs));
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * gain), 44 + index * 2));
  return wav;
}

// Gradle takes assets/tones as a resource folder, and Android wants sounds under raw/ in one.
const folder = new URL('../assets/tones/raw/', import.meta.url);
for (const [kind, tone] of Object.entries(TONES)) {
  writeFileSync(new URL(`${kind}.wav`, folder), toWav(synthesise(tone)));
}
