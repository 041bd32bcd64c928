import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser } from './venue.js';

const GUESTS = Array.from({ length: 12 }, (_, n) => ({
  code: `GUEST-${n}`,
  holderName: `Guest ${n}`,
}));

/** Runs in the page. Taps an Admit that the card covered, a moment after the card has gone. */
async function tapAsCardCloses() {
  const [card] = document.querySelectorAll('[data-testid="result-card"]');
  const { top, bottom } = card.getBoundingClientRect();
  const { x, y } = [...document.querySelectorAll('[data-testid="guest-admit"]')]
    .map((button) => button.getBoundingClientRect())
    .find((box) => box.top + 10 > top && box.top + 10 < bottom);
  while (card.isConnected) await new Promise((later) => setTimeout(later, 20));
  await new Promise((later) => setTimeout(later, 150));
  const target = document.elementFromPoint(x + 10, y + 10);
  target.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  return target.dataset.testid;
}

describeInBrowser('taps in Find', (venue) => {
  async function find(tickets, query) {
    const event = await venue.addEvent({ tickets });
    const phone = await venue.door(event);
    await phone.tap('find-guest');
    await phone.id('guest-search').fill(query);
    await phone.id('guest-admit').first().click();
    return { event, phone };
  }

  it('admits nobody by a tap on a closing card, and undoes from the row', async () => {
    const { event, phone } = await find(GUESTS, 'guest');
    await phone.cards(1);
    assert.equal(await phone.page.evaluate(tapAsCardCloses), 'card-shield');
    await phone.id('card-shield').waitFor({ state: 'detached' });
    assert.equal((await venue.checkedIn(event)).length, 1);
    await phone.tap('guest-undo');
    await phone.sees('0 of 12 in', 'guest-count');
    await phone.hasQueued(0);
    assert.deepEqual([await venue.checkedIn(event), await phone.id('guest-undo').count()], [[], 0]);
  });

  it('takes an unanswered "How many?" away when the search changes', async () => {
    const families = ['Bello', 'Sato'].map((name) => ({
      code: `FAMILY-${name}`,
      holderName: name,
      partySize: 4,
    }));
    const { event, phone } = await find(families, 'bello');
    await phone.sees('Bello', 'choice-card');
    await phone.id('guest-search').fill('sato');
    await phone.id('choice-card').waitFor({ state: 'detached' });
    assert.deepEqual(await venue.checkedIn(event), []);
  });
});
