import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SWEEP } from '../support/sweep.js';
import { ADA, BEN, colours, describeAtDoor, REFUNDED } from './atDoor.js';
import { handCamera, hold } from './hand.js';
import { holdStill } from './tour/holdStill.js';
import { describeAgainInBrowser } from './venue.js';

describeAtDoor('codes held up', (atDoor) => {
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
});

describeAgainInBrowser('codes held up', (venue) => {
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

  for (const [viewport, options] of [
    [{ width: 740, height: 310 }, SWEEP],
    [{ width: 360, height: 300 }],
  ]) {
    it(
      `shows the name and the reason at ${viewport.width} by ${viewport.height}`,
      options,
      async () => {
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
      },
    );
  }
});
