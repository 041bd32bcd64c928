import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SWEEP } from '../support/sweep.js';
import { read } from './reader.js';
import { describeInBrowser } from './venue.js';

const CODES = ['G-7KQZ-MAY2', 'wz=a_/Y9+', 'G-4MAZ-QWY8'];
const SHIFT = 8;
/** The key of each sign on a US keyboard, and whether it takes Shift. */
const SIGNS = {
  '-': ['Minus'],
  _: ['Minus', SHIFT],
  '=': ['Equal'],
  '+': ['Equal', SHIFT],
  '/': ['Slash'],
};
/** What the US keys of these codes type, where that differs. A dead key types nothing by itself. */
const LAYOUTS = {
  German: { '-': 'ß', _: '?', '=': 'Dead', '+': 'Dead', '/': '-', Y: 'Z', Z: 'Y', z: 'y' },
  French: {
    ...{
      '-': ')',
      _: '°',
      '/': '!',
      A: 'Q',
      Q: 'A',
      W: 'Z',
      Z: 'W',
      M: '?',
      a: 'q',
      w: 'z',
      z: 'w',
    },
    ...{ 2: 'é', 4: "'", 7: 'è', 8: '_', 9: 'ç' },
  },
};

function pressOf(sign, layout) {
  const capital = sign.toUpperCase();
  const [code, modifiers = 0] =
    SIGNS[sign] ??
    (/\d/.test(sign) ? [`Digit${sign}`] : [`Key${capital}`, sign === capital ? SHIFT : 0]);
  const key = layout[sign] ?? sign;
  return { code, modifiers, key, text: key === 'Dead' ? undefined : key };
}

describeInBrowser('a reader that is set to US', (venue) => {
  const tickets = CODES.map((code, n) => ({ code, holderName: `Guest ${n}` }));

  for (const [name, layout] of Object.entries(LAYOUTS)) {
    const options = name === 'German' ? {} : SWEEP;
    it(`reads tickets on a ${name} layout, on Scan, in Find and on Status`, options, async () => {
      const event = await venue.addEvent({ tickets });
      const phone = await venue.door(event);
      async function scan(n, end) {
        await read(phone, [...[...CODES[n]].map((sign) => pressOf(sign, layout)), ...end]);
        assert.match((await phone.cards(n + 1))[n].text, new RegExp(`Admit\\s+Guest ${n}`));
        await phone.id('result-card').waitFor({ state: 'detached' });
      }
      await scan(0, '\n');
      await phone.tap('find-guest');
      await scan(1, '');
      assert.equal(await phone.id('guest-search').inputValue(), '');
      await phone.tap('tab-status');
      await scan(2, '\t');
    });
  }

  it('takes the text itself from a reader that is set to the device’s layout', async () => {
    const twins = ['ZY-1234', 'YZ-1234'].map((code) => ({ code, holderName: code }));
    const phone = await venue.door(await venue.addEvent({ tickets: twins }));
    await read(phone, [...[...'YZ-1234'].map((sign) => pressOf(sign, { Y: 'Z', Z: 'Y' })), '\n']);
    assert.match((await phone.cards(1))[0].text, /Admit\s+ZY-1234/);
  });

  it('names the layout on an Unknown card only where the keys are not told', async () => {
    const phone = await venue.door(await venue.addEvent({ tickets }));
    await read(phone, 'Gß7KQY-MAZ2\n');
    assert.match((await phone.cards(1))[0].text, /Unknown ticket.*keyboard layout/s);
    await read(phone, [...[...'G-FORGED'].map((sign) => pressOf(sign, {})), '\n']);
    assert.doesNotMatch((await phone.cards(2))[1].text, /keyboard layout/);
  });
});
