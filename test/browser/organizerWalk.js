/** A school's concert, from an empty folder to its deletion, with `serve` as the only command. */
import assert from 'node:assert/strict';
import { DateTime } from 'luxon';
import { DAYTIME_ZONE } from '../support/daytime.js';
import { makeTempDir, PASSWORD, removeDir, spawnListening } from '../support/server.js';
import { decode } from '../ticketFiles/decode.js';
import { openPhone } from './phone.js';

const start = DateTime.now().setZone(DAYTIME_ZONE).minus({ minutes: 5 });
const [TONIGHT, TOMORROW] = [start, start.plus({ days: 1 })].map((day) =>
  day.toFormat('cccc d LLLL', { locale: 'en' }),
);

const LIST = `Timestamp,Email address,Parent's name,Child's class,Which night?,How many seats?,Paid?,Any access needs?
02/11/2026 08:01:10,amara@example.org,Amara Nwosu,2A,${TONIGHT},3,Yes,Aisle seat
02/11/2026 08:15:42,jonas@example.org,Jonas Lindqvist,4C,${TOMORROW},2,Yes,
02/11/2026 13:30:05,zoe@example.org,Zoë O’Connor-Featherstonehaugh,2A,${TONIGHT},1,No,
03/11/2026 19:44:58,rafael@example.org,Rafael Domínguez,6B,${TONIGHT},2,will bring cash,
`;

/**
 * @param {import('playwright-core').Browser} browser
 * @param {(name: string, page: import('playwright-core').Page) => Promise<void>} look Called on each page.
 */
export async function walk(browser, look) {
  const dir = makeTempDir();
  const server = await spawnListening(['serve', '--port', '0', '--data', dir]);
  try {
    const [link] = /http\S+\/join\/\S+/.exec(server.output.stdout);
    // The app's service worker is in charge of this browser, and must leave the page alone.
    const laptop = await openPhone(browser, server.url, { timezoneId: DAYTIME_ZONE });
    await laptop.isInstalled();
    await laptop.page.goto(link);
    await organize(laptop.page, look, (invitation) => openPhone(browser, invitation));
    assert.deepEqual(
      laptop.errors.filter((text) => !text.includes('status of 4')),
      [],
    );
  } finally {
    await server.stop();
    removeDir(dir);
  }
}

async function organize(page, look, openInvitation) {
  const main = page.getByRole('main');
  const press = (name) =>
    page.getByRole('button', { name }).or(main.getByRole('link', { name })).first().click();
  const open = (name) => page.getByRole('banner').getByRole('link', { name, exact: true }).click();
  const fill = async (fields) => {
    for (const [label, text] of Object.entries(fields))
      await page.getByLabel(label, { exact: true }).fill(text);
  };
  async function sees(text, name) {
    await main.getByText(text).filter({ visible: true }).first().waitFor();
    await page.waitForLoadState();
    if (name) await look(name, page);
  }
  const fieldTime = (time) => time.toFormat("yyyy-MM-dd'T'HH:mm");

  await sees('Set up your organization', 'join');
  const account = { 'E-mail': 'office@example.org', Password: PASSWORD };
  await fill({ Organization: 'Riverside School', 'Your name': 'Olga Reyes', ...account });
  await press('Create account');
  await sees('No event is coming up', 'no-events');
  await press('New event');
  await fill({
    'Event name': 'Winter Concert',
    Venue: 'Main Hall',
    Starts: fieldTime(start),
    Ends: fieldTime(start.minus({ days: 1 })),
  });
  await press('Create event');
  await sees('must end after it starts', 'event-form');
  assert.equal(await page.getByLabel('Time zone').inputValue(), DAYTIME_ZONE);
  await fill({ Ends: fieldTime(start.plus({ days: 1, hours: 3 })) });
  await press('Create event');
  await sees('The event is made', 'new-event');
  await press('Add a door');
  await fill({ 'Door name': 'Way out' });
  await page.getByLabel('Exit').check();
  await sees('Add a door', 'door-form');
  await press('Save door');

  await open('Guests');
  await sees('There are no guests yet', 'no-guests');
  await press('Upload the list');
  await sees('A column of names is enough', 'upload');
  await page
    .getByLabel('Guest list')
    .setInputFiles({ name: 'replies.csv', mimeType: 'text/csv', buffer: Buffer.from(LIST) });
  await press('Upload list');
  await sees('Confirm the columns', 'columns');
  await press('Confirm columns');
  await sees('will bring cash', 'questions');
  await page.getByLabel('It is unpaid').check();
  await press('Continue');
  await sees('Amara Nwosu', 'preview');
  await press('Apply list');
  await sees('The list is applied', 'applied');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press('Download mail merge'),
  ]);
  assert.equal(download.suggestedFilename(), 'Winter-Concert-mail-merge.zip');

  await open('Tickets');
  await sees('2 valid tickets', 'tickets');
  await press('Print all tickets');
  const printed = async (name) =>
    (
      await decode(await page.locator('section', { hasText: name }).screenshot({ scale: 'device' }))
    )[0];
  const [amara, jonas] = [await printed('Amara'), await printed('Jonas')];
  await page.goBack();

  await open('Volunteers');
  await fill({ 'How many invitations': '2' });
  await page.getByLabel('Way out').uncheck();
  await press('Show invitations');
  await sees('Invitation 1 of 2', 'invitations');
  const door = await openInvitation(
    await main.getByRole('link', { name: '#invite=' }).first().innerText(),
  );
  await door.id('display-name').fill('Vera Volunteer');
  await door.tap('accept-invitation');
  await door.isOn('scan');
  assert.equal((await door.scan(jonas)).colour, 'red');
  await door.id('code-input').fill(amara);
  await door.id('code-input').press('Enter');
  await door.tap('party-3');
  assert.match((await door.cards(2))[1].text, /Admit/);

  await open('Guests');
  await sees('3 of 3 inside', 'guests');
  await page.getByRole('searchbox').pressSequentially('zoe');
  await main.getByText('Amara').waitFor({ state: 'detached' });
  await press('Mark paid');
  await sees('is marked paid', 'paid');
  await press(/^Zoë/);
  await main.getByText('Show code').click();
  await sees('Not checked in', 'guest');
  const [zoe] = await decode(await page.getByAltText('QR code').screenshot());
  assert.equal((await door.scan(zoe)).colour, 'green');
  await open('Guests');
  await press('Add a walk-in');
  await fill({ Name: 'Noor Jalali' });
  await sees('Add a walk-in', 'walk-in');
  await press('Add guest');
  await sees('A door can scan this code');

  await open('Volunteers');
  await sees('Vera Volunteer', 'volunteers');
  await open('Attendance');
  await sees('Came 4', 'attendance');
  await open('All events');
  await sees('Under way', 'events');
  await open('Organizers');
  await press('Invite an organizer');
  await sees('Send this link', 'organizers');
  await press('Sign out');
  await sees('You are signed out', 'sign-in');
  await fill(account);
  await page.keyboard.press('Enter');
  await press('Winter Concert');
  await sees('1 volunteer at the doors', 'event');
  await press('Copy event');
  await sees('The copy has the doors', 'copy');
  await press('Go back');
  await press('Delete event');
  await sees('for good', 'delete');
  const address = page.url();
  await press('Delete event');
  await sees('Winter Concert is deleted');
  await page.goto(address);
  await sees('There is no such event', 'problem');
}
