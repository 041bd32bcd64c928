import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SWEEP } from '../support/sweep.js';
import { handCamera, hold } from './hand.js';
import { describeInBrowser } from './venue.js';

const LONG = 'q7hd3kx9mv2tc8wn5rb4zy6fp3ju9eas';
const tilts = [-30, -21, -12, -6, 5, 9, 17, 26, 30];
const KINDS = {
  'a tilted PDF417': tilts.flatMap((tilt) => [
    { format: 'pdf417', tilt, scale: 2, text: LONG },
    { format: 'pdf417', tilt, text: LONG.repeat(3) },
  ]),
  'a tilted Code 128': tilts.map((tilt) => ({ format: 'code128', tilt, scale: 2, text: LONG })),
  'white bars on black': ['pdf417', 'code128'].flatMap((format) =>
    [0, 90, -14, 28, 170].map((tilt) => ({ format, tilt, inverted: true, text: 'TICKET' })),
  ),
};

describeInBrowser('codes that the decoder cannot read as they are', (venue) => {
  async function doorFor(codes) {
    const tickets = codes.map(({ text }, n) => ({ code: text, holderName: `Guest ${n}.` }));
    return venue.door(await venue.addEvent({ tickets }), { prepare: handCamera });
  }

  async function readsEach(kinds) {
    const codes = kinds.map((code, n) => ({ ...code, text: `${code.text}-${n}` }));
    const phone = await doorFor(codes);
    for (const [n, code] of codes.entries()) {
      await hold(phone, [[code]]);
      assert.ok((await phone.cards(n + 1))[n].text.includes(`Guest ${n}.`));
    }
  }

  it('reads one of each kind', () => readsEach(Object.values(KINDS).map((kinds) => kinds.at(-1))));

  for (const [name, kinds] of Object.entries(KINDS)) {
    it(`reads ${name}, at many angles`, SWEEP, () => readsEach(kinds));
  }

  it('reads a tilted ticket beside a code that reads as it is', async () => {
    const ticket = { format: 'pdf417', tilt: 20, text: 'TICKET-1' };
    const phone = await doorFor([ticket]);
    await hold(phone, [[{ format: 'qr', tilt: 20, text: 'https://example.org/beer' }, ticket]]);
    await phone.sees('Guest 0.', 'result-card');
  });
});
