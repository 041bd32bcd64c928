import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { formatCursor } from '../../rules/cursor.js';
import { findHead } from '../../server/db/versions.js';
import { writeStorage } from './storage.js';
import { describeInBrowser } from './venue.js';

const FIXTURE = readFileSync('test/fixtures/phone-format-2.json', 'utf8');
const QUEUED_SCAN = 'f2fab6b0-fe37-4494-a354-32d993328bab';

/** What version 0.2.0 stored, as if its night had been this event's, and had begun a minute ago. */
function storedFor(event, cursor) {
  const { 'state:door': door, 'state:account': account } = JSON.parse(FIXTURE).disk;
  const [main, side] = door.sessions;
  const shift = Date.now() - 60_000 - Date.parse('2027-03-06T18:00:00Z');
  return JSON.parse(
    FIXTURE.replace(/[\da-f-]{36}\.\d+\.[\w-]+/g, cursor)
      .replace(/2027-[\d-]+T[\d:.]+Z/g, (time) => new Date(Date.parse(time) + shift).toISOString())
      .replaceAll(main.event.id, event.eventId)
      .replaceAll(main.session.id, event.mainDoor)
      .replaceAll(side.session.id, event.sideDoor)
      .replaceAll(account.user.id, event.scanner.id),
  ).disk;
}

describeInBrowser('a browser that ran 0.2.0', (venue) => {
  it('opens the new app offline with its door, list and scans, and delivers its queue', async () => {
    const { server } = venue;
    const event = await venue.addEvent({ tickets: [{ code: 'GUEST-3' }, { code: 'GUEST-4' }] });
    const cursor = formatCursor(await findHead(server.db, event.eventId));
    const token = await server.token(event.scanner);
    const phone = await venue.phone();
    await phone.id('sign-in').waitFor();
    await phone.isInstalled();
    await writeStorage(phone, Object.entries(storedFor(event, cursor)));
    await phone.page.evaluate(
      (entry) => localStorage.setItem('checkin.token', JSON.stringify(entry)),
      { server: server.url, token, userId: event.scanner.id },
    );

    await phone.context.setOffline(true);
    await phone.page.reload();
    await phone.hasQueued(1);
    await phone.sees('Guest 0', 'conflict-banner');
    assert.equal((await phone.scan('GUEST-3')).colour, 'amber');
    assert.equal((await phone.scan('GUEST-4')).colour, 'green');
    await phone.tap('tab-history');
    await phone.sees('Wrong event', 'scan-row');
    assert.equal(await phone.id('scan-row').count(), 6);

    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), ['GUEST-3', 'GUEST-4']);
    assert.equal((await server.ticket(event.eventId, 'GUEST-3')).entries[0].id, QUEUED_SCAN);
  });
});
