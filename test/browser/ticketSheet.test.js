import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { launchBrowser, skipWithoutBrowser } from '../support/browser.js';
import { newEvent, newPath } from '../ticketFiles/command.js';
import { decode } from '../ticketFiles/decode.js';

const GUESTS = [
  {
    code: 'G-7KQ2M9XB4C',
    holderName: 'Zoë Núñez',
    ticketType: 'Family',
    partySize: 4,
    note: 'Owes us',
  },
  { code: 'G-2B3C4D5F6G', holderName: 'محمد عبد الله' },
  { code: '0770041223388104001', holderName: 'דנה כהן' },
  { code: 'ñandú-李-1', holderName: '森川 葵' },
  { code: `=${'Qk9+u3/Zt7'.repeat(12)}`, holderName: '<img src=x> & "Ann"' },
];

test(
  "the app's decoder reads each printed slip, beside its guest's name",
  { skip: skipWithoutBrowser },
  async (t) => {
    const event = await newEvent({ tickets: [...GUESTS, { code: 'ABC121', status: 'void' }] });
    const file = newPath('tickets.html');
    assert.match(await event.ticket('sheet', file), /Wrote 5 tickets/);
    const browser = await launchBrowser();
    t.after(() => browser.close());
    const page = await browser.newPage({ deviceScaleFactor: 2 });
    await page.emulateMedia({ media: 'print' });
    await page.goto(pathToFileURL(file).href);

    const read = {};
    for (const slip of await page.locator('section').all()) {
      read[await slip.locator('h2').innerText()] = await decode(await slip.screenshot());
    }
    assert.deepEqual(
      read,
      Object.fromEntries(GUESTS.map(({ holderName, code }) => [holderName, [code]])),
    );
    const family = await page.locator('section', { hasText: 'Zoë' }).innerText();
    assert.match(family, /\d{4}, \d\d:\d\d.*Family\s+Admits 4/s);
    assert.doesNotMatch(family, /Owes/);
  },
);

test('a sheet can have chosen tickets, but none that a door would refuse', async () => {
  const event = await newEvent({ tickets: [...GUESTS, { code: 'ABC121', status: 'refunded' }] });
  const [file, list] = [newPath('tickets.html'), newPath('guests.csv')];
  await event.ticket('sheet', file, '--code', GUESTS[0].code, '--code', GUESTS[1].code);
  assert.equal(readFileSync(file, 'utf8').match(/<section>/g).length, 2);
  await assert.rejects(event.ticket('sheet', file, '--code', 'ABC121'), /is refunded/);
  writeFileSync(list, 'kept');
  await assert.rejects(event.ticket('sheet', list), /already exists/);
  await assert.rejects((await newEvent()).ticket('sheet', file), /no valid ticket/);
});
