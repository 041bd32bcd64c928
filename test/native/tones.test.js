import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VIBRATIONS } from '../../src/redux/services/vibrations.js';
import { KINDS, readBytes } from './project.js';

const WINDOW_MS = 10;

function readWav(kind) {
  const wav = readBytes(`assets/tones/raw/${kind}.wav`);
  assert.equal(wav.toString('ascii', 8, 16), 'WAVEfmt ');
  const format = [wav.readUInt16LE(20), wav.readUInt16LE(22), wav.readUInt16LE(34)];
  assert.deepEqual(format, [1, 1, 16], 'PCM, mono, 16 bits');
  const length = wav.readUInt32LE(40) / 2;
  return {
    rate: wav.readUInt32LE(24),
    samples: Array.from({ length }, (_, index) => wav.readInt16LE(44 + index * 2) / 0x8000),
  };
}

/** The level of each 10 ms, from 0 to 1. */
function levels({ rate, samples }) {
  const size = Math.round((rate * WINDOW_MS) / 1000);
  return Array.from({ length: Math.floor(samples.length / size) }, (_, index) => {
    const window = samples.slice(index * size, (index + 1) * size);
    return Math.hypot(...window) / Math.sqrt(size);
  });
}

/** The strongest frequency in the first 50 ms. */
function pitch({ rate, samples }) {
  const start = samples.slice(0, rate / 20);
  const strength = (hertz) => {
    const part = (wave) =>
      start.reduce((sum, sample, n) => sum + sample * wave((2 * Math.PI * hertz * n) / rate), 0);
    return Math.hypot(part(Math.sin), part(Math.cos));
  };
  const candidates = Array.from({ length: 400 }, (_, index) => (index + 1) * 20);
  const strengths = candidates.map(strength);
  return candidates[strengths.indexOf(Math.max(...strengths))];
}

function measure(kind) {
  const wav = readWav(kind);
  const loudness = levels(wav);
  const sounding = loudness.map((level) => level > 0.1);
  return {
    hertz: pitch(wav),
    endHertz: pitch({ ...wav, samples: wav.samples.slice(-wav.rate / 20) }),
    beeps: sounding.filter((on, index) => on && !sounding[index - 1]).length,
    level: Math.max(...loudness),
    ms: (wav.samples.length * 1000) / wav.rate,
  };
}

const tones = Object.fromEntries(KINDS.map((kind) => [kind, measure(kind)]));
const { admit, duplicate, reject, exit, ask } = tones;

test('the pitch falls by more than a fifth from admit to duplicate to reject', () => {
  assert.ok(admit.hertz / duplicate.hertz > 1.5);
  assert.ok(duplicate.hertz / reject.hertz > 1.5);
});

test('admit is one beep, reject two and duplicate three', () => {
  assert.deepEqual([admit.beeps, reject.beeps, duplicate.beeps], [1, 2, 3]);
});

test('an exit falls and a question rises, where every other tone keeps its pitch', () => {
  assert.ok(exit.hertz / exit.endHertz > 1.5);
  assert.ok(ask.endHertz / ask.hertz > 1.5);
  for (const tone of [admit, duplicate, reject]) assert.equal(tone.endHertz, tone.hertz);
  assert.ok(VIBRATIONS.exit[0] > 3 * VIBRATIONS.admit[0]);
});

test('admit and exit are over before the next guest can be scanned', () => {
  assert.ok(admit.ms < 400 && exit.ms < 400);
});

for (const [kind, tone] of Object.entries(tones)) {
  test(`${kind} is short, loud and within a phone speaker's range`, () => {
    assert.ok(tone.ms < 1000, `${tone.ms} ms`);
    assert.ok(tone.level > 0.5, `level ${tone.level}`);
    assert.ok(tone.hertz >= 500 && tone.hertz <= 4000, `${tone.hertz} Hz`);
  });

  test(`${kind} vibrates once for each beep`, () => {
    assert.equal((VIBRATIONS[kind].length + 1) / 2, tone.beeps);
  });
}
