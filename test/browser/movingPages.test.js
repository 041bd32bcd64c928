import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SWEEP } from '../support/sweep.js';
import { handCamera, hold } from './hand.js';
import { describeAgainInBrowser, SMALL } from './venue.js';

const FAMILY = ['7KQ2', '9XW4', '3MD8'].map((end) => `OKAFOR-${end}`);
const [A, B, C] = FAMILY;
const tickets = [
  ...FAMILY.map((code) => ({ code, holderName: 'Ada Okafor', ticketType: 'Standard' })),
  ...Array.from({ length: 20 }, (_, n) => ({ code: `GUEST-${n}`, holderName: `Guest ${n}` })),
  { code: 'STUDENT-1', holderName: 'Sam Roe', attention: 1, note: 'Check student ID' },
];
const rowOf = (phone, code) => phone.id('choice-row').filter({ hasText: `…${code.slice(-4)}` });
const colours = async (phone, count) => (await phone.cards(count)).map(({ colour }) => colour);

describeAgainInBrowser('pages and queues that move', (venue) => {
  async function atDoor(options) {
    const event = await venue.addEvent({ tickets });
    const phone = await venue.door(event, { prepare: handCamera, ...options });
    return { phone, checkedIn: async () => (await venue.checkedIn(event)).sort() };
  }

  it('keeps a raised page’s list until the first guest is kept or undone', async () => {
    const { phone, checkedIn } = await atDoor();
    await hold(phone, [[A]]);
    await phone.cards(1);
    await hold(phone, [[A, B], 300], [FAMILY]);
    await rowOf(phone, C).waitFor();
    await hold(phone, [[]]);
    await phone.tap('choice-all');
    await rowOf(phone, C).getByTestId('undo').waitFor();
    await rowOf(phone, B).getByTestId('undo').waitFor();
    await phone.id('result-card').waitFor({ state: 'detached' });
    await phone.sees('Is this guest here?', 'choice-card');
    assert.equal(await phone.id('choice-close').count(), 0);
    await rowOf(phone, A).getByTestId('undo').click();
    await phone.tap('choice-close');
    await phone.hasQueued(0);
    assert.deepEqual(await checkedIn(), [B, C].sort());
  });

  it('lists a page that passes slowly, and answers its used ticket when shown alone', async () => {
    const { phone, checkedIn } = await atDoor(SMALL);
    await hold(phone, ...[[A], [A, B], [B], [B, C], [C]].map((codes) => [codes, 1000]), [[], 500]);
    assert.deepEqual([await phone.id('choice-row').count(), await checkedIn()], [3, [A]]);
    await hold(phone, [[A]]);
    await phone.sees('Duplicate', 'result-card');
    await phone.tap('choice-keep');
    await phone.id('choice-close').waitFor();
  });

  it('adds a lifted page’s last code to its list, which returns after the next guest', async () => {
    const { phone, checkedIn } = await atDoor();
    await hold(phone, [[A, B, 'EV:another|OKAFOR-5TZ1']]);
    await phone.sees('Wrong event', 'choice-row');
    await phone.tap('choice-all');
    await phone.cards(2);
    await hold(phone, [[B, C], 500], [[C], 1500], [[], 500], [['GUEST-1']]);
    await phone.sees('Guest 1', 'result-card');
    await rowOf(phone, C).getByTestId('choice-admit').waitFor();
    assert.deepEqual(await checkedIn(), ['GUEST-1', A, B]);
  });

  for (const [length, options] of [[5], [20, SWEEP]]) {
    it(
      `gives each guest of a queue of ${length} a card, and a red one its time`,
      options,
      async () => {
        const { phone } = await atDoor();
        const isFalse = (n) => [3, 8, 9, 15].includes(n);
        const queue = Array.from({ length }, (_, n) => (isFalse(n) ? `FORGED-${n}` : `GUEST-${n}`));
        await hold(phone, ...queue.map((code) => [[code], 1400]));
        assert.deepEqual(
          await colours(phone, length),
          queue.map((_, n) => (isFalse(n) ? 'red' : 'green')),
        );
        const cards = await phone.cards();
        assert.ok(cards[4].drawnAt - cards[3].drawnAt > 1500);
      },
    );
  }

  it('calls a copy a duplicate after a long time in Find', async () => {
    const { phone } = await atDoor();
    await hold(phone, [[A]]);
    await phone.cards(1);
    await phone.tap('find-guest');
    await phone.page.waitForTimeout(11_000);
    await phone.tap('close-search');
    await phone.sees('Duplicate', 'result-card');
  });

  it('keeps a card that needs attention over its list until it is tapped', async () => {
    const { phone, checkedIn } = await atDoor();
    await hold(phone, [['STUDENT-1', 'GUEST-1']]);
    await phone.id('choice-row').filter({ hasText: 'Sam' }).getByTestId('choice-admit').click();
    await hold(phone, [['GUEST-2'], 3000]);
    await phone.sees('Check student ID', 'result-card');
    await phone.id('scan-cue').waitFor();
    assert.deepEqual(await checkedIn(), ['STUDENT-1']);
    await phone.tap('result-card');
    await phone.sees('Guest 2', 'result-card');
  });
});
