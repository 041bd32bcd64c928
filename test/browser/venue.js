import assert from 'node:assert/strict';
import { after, afterEach, before, describe } from 'node:test';
import { endTokens } from '../../server/domain/people/tokens.js';
import { client } from '../server/harness.js';
import { launchBrowser, skipWithoutBrowser } from '../support/browser.js';
import { runCheckin } from '../support/command.js';
import { DAYTIME_ZONE } from '../support/daytime.js';
import { startServer } from '../support/server.js';
import { SWEEP } from '../support/sweep.js';
import { openPhone } from './phone.js';

export const TICKETS = [
  { code: 'ADA-0001', holderName: 'Ada Okafor', ticketType: 'Patron' },
  { code: 'BEN-0002', holderName: 'Ben Sato', ticketType: 'Standard' },
  { code: 'CLEO-0003', holderName: 'Cleo Marsh', ticketType: 'Volunteer' },
  { code: 'REFUNDED-4', holderName: 'Dev Rao', ticketType: 'Standard', status: 'refunded' },
  { code: 'REVOKED-5', holderName: 'Eli Brandt', ticketType: 'Standard', status: 'revoked' },
];

/** The smallest phone that the app is made for. */
export const SMALL = { viewport: { width: 320, height: 568 } };

/** A time as a card should show it. */
export const eventTime = (time) =>
  new Date(time).toLocaleTimeString('en-GB', {
    timeZone: DAYTIME_ZONE,
    hour: 'numeric',
    minute: '2-digit',
  });

/**
 * A real server and a browser, with ways to add events and phones. Call `open` first.
 * @param {Parameters<typeof openPhone>[2]} [atDoors] The usual options of the phones that `door` opens.
 */
export function createVenue(atDoors = {}) {
  const phones = [];
  const venue = {
    /** Of the phones that are opened next. */
    locale: 'en-GB',
    /** @param {Parameters<typeof launchBrowser>[0]} [camera] */
    async open(camera) {
      venue.browser = await launchBrowser(camera);
      venue.server = await startServer({ run: runCheckin });
    },
    close: () => Promise.all([venue.browser?.close(), venue.server?.stop()]),
    closePhones: () => Promise.all(phones.splice(0).map(({ context }) => context.close())),
    addEvent: (options) => venue.server.addEvent({ tickets: TICKETS, ...options }),
    async phone({ browser = venue.browser, url = venue.server.url, ...options } = {}) {
      const phone = await openPhone(browser, url, { locale: venue.locale, ...options });
      phones.push(phone);
      return phone;
    },
    /** A phone that is signed in and on Scan. */
    async door(event, { staff = event.scanner, sessionId = event.mainDoor, ...options } = {}) {
      const phone = await venue.phone({ ...atDoors, ...options });
      await phone.enter(staff, sessionId);
      return phone;
    },
    /** The lead checks a guest in at the side door, by the request that a phone would send. */
    async admitAtSide({ lead, sideDoor }, code) {
      const token = await venue.server.token(lead);
      const { body } = await client(venue.server.url, { token, sessionId: sideDoor }).validate(
        code,
      );
      assert.equal(body.outcome, 'admitted');
    },
    /** The link of a new invitation. */
    invite: (sessionId) => venue.server.checkin('invite', sessionId, '--url', venue.server.url),
    /** Ends every sign-in of a user, as a new password does. */
    endSignIns: ({ id }) => venue.server.db.transaction((tx) => endTokens(tx, id)),
    /** The codes that the server has checked in. */
    checkedIn: async ({ eventId }) =>
      (await venue.server.tickets(eventId))
        .filter((ticket) => ticket.checkedInAt)
        .map(({ code }) => code),
  };

  return venue;
}

/** The suites of one process share a venue, which opens with the first of them. */
let shared = null;

function sharedVenue() {
  if (shared) return shared;
  const venue = createVenue({ installsWhenAsked: true });
  let opened;
  after(venue.close);
  shared = { venue, open: () => (opened ??= venue.open()) };
  return shared;
}

/**
 * A suite with a venue. Each test makes its own event and phones.
 * @param {string} name
 * @param {(venue: ReturnType<typeof createVenue>) => void} defineTests
 * @param {{skip?: string | false}} [options]
 */
export function describeInBrowser(name, defineTests, { skip } = {}) {
  const { venue, open } = sharedVenue();
  describe(name, { skip: skipWithoutBrowser || skip }, () => {
    before(open);
    afterEach(venue.closePhones);
    defineTests(venue);
  });
}

/**
 * A suite that repeats in a browser what the store's tests or Jest's check in `npm test`.
 * @type {typeof describeInBrowser}
 */
export const describeAgainInBrowser = (name, defineTests) =>
  describeInBrowser(name, defineTests, SWEEP);
