import assert from 'node:assert/strict';
import { register } from 'node:module';
import { beforeEach, test } from 'node:test';
import { device } from './fakeDevice.js';
import { KINDS } from './project.js';

register('./fakeDevice.js', import.meta.url);
const { createFeedback } = await import('../../src/redux/services/feedback.js');

const loaded = () => device.players.map(({ file }) => file).sort();
const TONES = KINDS.map((kind) => `${kind}.wav`);

beforeEach(() => Object.assign(device, { players: [], heard: [], felt: [], broken: new Set() }));

test('tones are loaded before the first scan, to sound with the ringer off', () => {
  createFeedback();
  assert.deepEqual(loaded(), TONES.toSorted());
  assert.deepEqual(device.session, { category: 'Playback', mixWithOthers: false });
});

test('each verdict has its own tone and its own pulses', () => {
  KINDS.forEach(createFeedback().play);
  assert.deepEqual(device.heard, TONES);
  assert.deepEqual(
    device.felt.map((pulses) => pulses.map(({ time }) => time)),
    [[0], [0, 120, 240, 360, 480], [0, 140, 280], [0, 360], [0], [0, 100]],
  );
});

test('a tone sounds again while the last is still playing, and spent players are released', () => {
  const { play } = createFeedback();
  play('reject');
  play('reject');
  assert.deepEqual(device.heard, ['reject.wav', 'reject.wav']);

  for (const player of [...device.players]) player.end?.();
  assert.deepEqual(loaded(), TONES.toSorted());
});

test('with a broken speaker the phone still vibrates', () => {
  device.broken.add('speaker');
  createFeedback().play('admit');
  assert.equal(device.felt.length, 1);
});

test('with a broken motor the tone still sounds', () => {
  device.broken.add('motor');
  createFeedback().play('admit');
  assert.deepEqual(device.heard, ['admit.wav']);
});
