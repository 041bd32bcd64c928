import { after, afterEach, before, describe } from 'node:test';
import { endTokens } from '../../server/domain/people/tokens.js';
import { launchBrowser, skipWithoutBrowser } from '../support/browser.js';
import { runCheckin } from '../support/command.js';
import { startServer } from '../support/server.js';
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

/** Not the phones' zone, so that a time shown in the wrong one is noticed. */
const TIMEZONE = 'Asia/Kolkata';

/** A time as a card should show it. */
export const eventTime = (time) =>
  new Date(time).toLocaleTimeString('en-GB', {
    timeZone: TIMEZONE,
    hour: 'numeric',
    minute: '2-digit',
  });

/** A real server and a browser, with ways to add events and phones. Call `open` first. */
export function createVenue() {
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
    addEvent: (options) =>
      venue.server.addEvent({ tickets: TICKETS, timezone: TIMEZONE, ...options }),
    async phone({ browser = venue.browser, url = venue.server.url, ...options } = {}) {
      const phone = await openPhone(browser, url, { locale: venue.locale, ...options });
      phones.push(phone);
      return phone;
    },
    /** A phone that is signed in and on Scan. */
    async door(event, { staff = event.scanner, sessionId = event.mainDoor, ...options } = {}) {
      const phone = await venue.phone(options);
      await phone.enter(staff, sessionId);
      return phone;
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

/**
 * A suite with one venue. Each test makes its own event and phones.
 * @param {string} name
 * @param {(venue: ReturnType<typeof createVenue>) => void} defineTests
 */
export function describeInBrowser(name, defineTests) {
  describe(name, { skip: skipWithoutBrowser }, () => {
    const venue = createVenue();
    before(() => venue.open());
    afterEach(venue.closePhones);
    after(venue.close);
    defineTests(venue);
  });
}
