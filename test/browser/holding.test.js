import assert from 'node:assert/strict';
import { it } from 'node:test';
import { handCamera, hold } from './hand.js';
import { read } from './reader.js';
import { holdStill } from './tour/holdStill.js';
import { describeInBrowser, TICKETS } from './venue.js';

const [ADA, BEN, CLEO, REFUNDED] = TICKETS.map(({ code }) => code);
const UUID = '3f2b8c1e-9d4a-4c6b-8e2f-7a1d5c9b0e43';
const tickets = [
  ...TICKETS,
  { code: 'FAMILY-4', holderName: 'Femi Bello', partySize: 4 },
  { code: UUID, holderName: 'Uma Ito' },
];

const wordsOf = ({ text }) => text.replace(/[^\p{L}\p{N}\p{P}]+/gu, ' ').trim();
const colours = async (phone, count) => (await phone.cards(count)).map(({ colour }) => colour);

for (const offline of [false, true]) {
  describeInBrowser(`codes held up, ${offline ? 'offline after a restart' : 'online'}`, (venue) => {
    async function atDoor(options) {
      const event = await venue.addEvent({ tickets, ...options });
      const phone = await venue.door(event, { prepare: handCamera });
      if (offline) {
        await phone.isInstalled();
        await phone.setOnline(false);
        await phone.page.reload();
        await phone.id('code-input').waitFor();
      }
      async function checkedIn() {
        await phone.setOnline(true);
        await phone.hasQueued(0);
        return venue.checkedIn(event);
      }
      return { event, phone, checkedIn };
    }
    const rowOf = (phone, name) => phone.id('choice-row').filter({ hasText: name });

    it('lists a page, keeps it when lowered, and spends only what is chosen', async () => {
      const { phone, checkedIn } = await atDoor();
      await hold(phone, [[ADA, BEN, CLEO]]);
      await phone.sees(/Ben Sato.*Not in yet · Standard/, 'choice-row');
      await hold(phone, [[], 1500]);
      assert.deepEqual([await phone.id('choice-row').count(), await phone.cards()], [3, []]);
      for (const name of ['Ada', 'Ben', 'Cleo']) {
        await rowOf(phone, name).getByTestId('choice-admit').click();
        await rowOf(phone, name).getByTestId('undo').waitFor();
        if (name === 'Ben') await rowOf(phone, name).getByTestId('undo').click();
      }
      await phone.sees(/Ben Sato.*Not in yet/, 'choice-row');
      assert.deepEqual(await checkedIn(), [ADA, CLEO]);
    });

    it('lists a ticket that was read just before its page as in', async () => {
      const { phone, checkedIn } = await atDoor();
      await hold(phone, [[ADA]]);
      await phone.cards(1);
      await hold(phone, [[ADA, BEN, CLEO]]);
      await rowOf(phone, 'Ada').getByTestId('undo').waitFor();
      await phone.tap('choice-all');
      await phone.cards(3);
      await phone.id('choice-card').waitFor({ state: 'detached' });
      assert.deepEqual(await checkedIn(), [ADA, BEN, CLEO]);
    });

    it('does not spend a ticket again that stays in view over its sheet and its undo', async () => {
      const { phone, checkedIn } = await atDoor();
      await hold(phone, [[ADA]]);
      await phone.tap('last-scan');
      await phone.page.waitForTimeout(4000);
      await phone.tap('undo');
      await phone.tap('confirm-undo');
      await phone.press('Close');
      await phone.sees('Code still in view', 'last-scan');
      await hold(phone, [[ADA], 3500]);
      assert.deepEqual([await colours(phone), await checkedIn()], [['green'], []]);
    });

    it('calls a false ticket unknown that overlapped the last guest’s', async () => {
      const { phone } = await atDoor();
      await hold(phone, [[ADA]]);
      await phone.cards(1);
      await hold(phone, [[ADA, 'FORGED-1'], 300], [['FORGED-1']]);
      assert.deepEqual(await colours(phone, 2), ['green', 'red']);
    });

    it('calls a copy that follows the next guest a duplicate', async () => {
      const { phone } = await atDoor();
      await hold(phone, [[ADA]]);
      await phone.cards(1);
      await hold(phone, [[BEN], 1200], [[ADA]]);
      assert.deepEqual(await colours(phone, 3), ['green', 'green', 'amber']);
    });

    it('leaves a green its time when the order’s barcode comes into view', async () => {
      const { phone } = await atDoor();
      await hold(phone, [[ADA], 1000], [[{ format: 'code128', text: 'ORDER-55120' }]]);
      await phone.cards(2);
      await phone.page.waitForFunction(() => window.cards[1].drawnAt);
      const [green, red] = await phone.cards();
      assert.deepEqual([green.colour, red.colour], ['green', 'red']);
      assert.ok(red.drawnAt - green.drawnAt > 1500);
    });

    it('decides a ticket that was shown and lowered during a red card', async () => {
      const { phone } = await atDoor();
      await hold(phone, [[REFUNDED], 700], [[BEN], 1000], [[]]);
      assert.deepEqual(await colours(phone, 2), ['red', 'green']);
    });

    it('does not join a reader’s code to half a typed one', async () => {
      const { phone } = await atDoor();
      await phone.page.keyboard.type('ADA-0', { delay: 150 });
      await hold(phone, [[ADA]]);
      await phone.cards(1);
      await read(phone, `${BEN}\n`);
      await phone.cards(2);
      await phone.page.keyboard.type('XY-1', { delay: 250 });
      await read(phone, `${CLEO}\n`);
      assert.deepEqual(await colours(phone, 3), ['green', 'green', 'green']);
    });

    it('gives one card for a reader pulled twice, on Find, History or a sheet', async () => {
      const { phone } = await atDoor();
      async function pullTwice(code, count) {
        await read(phone, `${code}\n${code}\n`);
        await phone.cards(count);
        await phone.id('result-card').waitFor({ state: 'detached' });
      }
      await phone.tap('find-guest');
      await phone.page.keyboard.type('cl', { delay: 250 });
      await pullTwice(ADA, 1);
      assert.equal(await phone.id('guest-search').inputValue(), 'cl');
      await phone.tap('tab-history');
      await pullTwice(BEN, 2);
      await phone.id('scan-row').first().click();
      await phone.id('sheet').waitFor();
      await pullTwice(CLEO, 3);
      assert.equal(await phone.id('sheet').count(), 0);
      await pullTwice('FORGED-1', 4);
      assert.deepEqual(await colours(phone), ['green', 'green', 'green', 'red']);
    });

    it('finds the ticket behind a reader’s prefix, a template and lower case', async () => {
      const { phone } = await atDoor({ barcode: '{code}-*' });
      await hold(phone, [[`${UUID}-01`]]);
      await phone.cards(1);
      await read(phone, `\\000001${ADA}\n`);
      await phone.cards(2);
      await phone.scan(BEN.toLowerCase());
      const names = (await phone.cards()).map(
        ({ text }) => /Admit.*(Uma|Ada|Ben)/s.exec(text)?.[1],
      );
      assert.deepEqual(names, ['Uma', 'Ada', 'Ben']);
    });

    it('lets a party in by parts, out by the exit two taps away, and back', async () => {
      const { phone, event } = await atDoor({ doors: { side: { exit: true } } });
      async function answer(people) {
        const before = (await phone.cards()).length;
        await phone.tap(`party-${people}`);
        const card = (await phone.cards(before + 1))[before];
        await phone.id('result-card').waitFor({ state: 'detached' });
        return `${card.colour}: ${wordsOf(card)}`;
      }
      const type = () =>
        phone
          .id('code-input')
          .fill('FAMILY-4')
          .then(() => phone.id('code-input').press('Enter'));
      async function goTo(door, marks) {
        await phone.tap('tab-sessions');
        await phone.tap(`session-${door}`);
        await phone.isOn('scan');
        assert.equal(await phone.id('exit-mark').count(), marks);
      }

      await hold(phone, [['FAMILY-4']]);
      await phone.sees('All 4', 'party-4');
      await hold(phone, [[]]);
      const [one, all] = await Promise.all([1, 4].map((n) => phone.id(`party-${n}`).boundingBox()));
      assert.ok(all.width > one.width && all.height > one.height);
      assert.match(await answer(2), /^green: Admit 2 .*Femi Bello 2 more to come/);
      await phone.tap('find-guest');
      await phone.id('guest-search').fill('femi');
      await phone.id('guest-row').filter({ hasText: 'Femi' }).getByTestId('guest-admit').click();
      assert.match(await answer(2), /^green: Admit 2 .*All 4 are in/);
      await phone.tap('tab-history');
      await phone.tap('tab-scan');
      assert.match(
        wordsOf(await phone.scan('FAMILY-4')),
        /^Duplicate .*All 4 are in\.( 2 came at \d+:\d\d\.){2}$/,
      );
      await phone.tap('result-card');

      await goTo(event.sideDoor, 1);
      await type();
      assert.match(await answer(1), /^blue: 1 out .*3 still inside/);
      assert.match(wordsOf(await phone.scan(ADA)), /^Out .*not known to be inside/);
      await goTo(event.mainDoor, 0);
      await type();
      assert.match(await answer(1), /^green: Admit 1 .*1 left at \d+:\d\d/);
      assert.match(wordsOf(await phone.scan(ADA)), /^Admit .*Left at \d+:\d\d/);
    });

    it('says when a ticket was last at a re-entry door', async () => {
      const { phone } = await atDoor({ doors: { main: { reentry: true } } });
      assert.doesNotMatch(wordsOf(await phone.scan(ADA)), /Last here/);
      assert.match(wordsOf(await phone.scan(ADA)), /^Admit .*Last here at \d+:\d\d/);
    });
  });
}

describeInBrowser('codes held up', (venue) => {
  it('offers an invitation once while it stays in view, and records no scan', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { prepare: handCamera });
    await hold(phone, [[await venue.invite(event.sideDoor)]]);
    await phone.press('Not now');
    await phone.id('code-input').waitFor();
    await phone.page.waitForTimeout(2000);
    await phone.tap('tab-history');
    await phone.sees('No scans yet');
    assert.deepEqual([await phone.cards(), await venue.server.scans(event.eventId)], [[], []]);
  });

  for (const viewport of [
    { width: 740, height: 310 },
    { width: 360, height: 300 },
  ]) {
    it(`shows the name and the reason at ${viewport.width} by ${viewport.height}`, async () => {
      const phone = await venue.door(await venue.addEvent(), { viewport, prepare: holdStill });
      await phone.scan(REFUNDED);
      for (const words of ['Refunded', 'Dev Rao', 'paid back']) {
        const isWhole = await phone
          .id('result-card')
          .getByText(words)
          .evaluate((line) => {
            const { left, top, bottom } = line.getBoundingClientRect();
            return [top + 2, bottom - 2].every((y) =>
              line.contains(document.elementFromPoint(left + 4, y)),
            );
          });
        assert.ok(isWhole, words);
      }
    });
  }
});
