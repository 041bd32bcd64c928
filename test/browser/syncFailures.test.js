import { it } from 'node:test';
import { SERVER_TIME_HEADER } from '../../rules/headers.js';
import { describeInBrowser } from './venue.js';

/** A reply that passes for the server's own. */
const answer = (status, json) => (route) =>
  route.fulfill({ status, json, headers: { [SERVER_TIME_HEADER]: new Date().toISOString() } });

const FAULTS = {
  'The server cannot be reached': (route) => route.abort(),
  'The server is not answering in time': () => {},
  'Something else answers in the server’s place': (route) => route.fulfill({ body: 'Log in' }),
  'The server cannot save scans': answer(503, { code: 'cannot_write' }),
  'The server is busy': answer(503, {}),
  'The server has a fault': answer(500, {}),
};

describeInBrowser('Status says why a sync failed', (venue) => {
  const atDoor = async () => venue.door(await venue.addEvent(), { serviceWorkers: 'block' });

  async function scanAndRead(phone, words) {
    await phone.scan('ADA-0001');
    await phone.tap('tab-status');
    await phone.sees(words);
    await phone.hasQueued(1);
  }

  for (const [words, fault] of Object.entries(FAULTS)) {
    it(words, async () => {
      const phone = await atDoor();
      await phone.page.route(/\/(scans|sessions|health)/, fault);
      await scanAndRead(phone, words);
    });
  }

  for (const status of [200, 400]) {
    it(`The server did not take some scans, once it answers with ${status}`, async () => {
      const phone = await atDoor();
      await phone.page.route('**/batch', answer(status, { results: [], closedSessionIds: [] }));
      await phone.setOnline(false);
      await scanAndRead(phone, 'The server cannot be reached');
      await phone.setOnline(true);
      await phone.sees('The server did not take some scans');
    });
  }

  it('promises no sync while the sign-in has ended', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await venue.endSignIns(event.scanner);
    await phone.isOn('sessions');
    await phone.setOnline(false);
    await phone.tap('tab-status');
    await phone.sees('Scans stay on this phone until you sign in again.');
  });
});
