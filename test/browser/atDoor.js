import { SWEEP } from '../support/sweep.js';
import { handCamera } from './hand.js';
import { describeInBrowser, TICKETS } from './venue.js';

export const [ADA, BEN, CLEO, REFUNDED] = TICKETS.map(({ code }) => code);
export const UUID = '3f2b8c1e-9d4a-4c6b-8e2f-7a1d5c9b0e43';
const tickets = [
  ...TICKETS,
  { code: 'FAMILY-4', holderName: 'Femi Bello', partySize: 4 },
  { code: UUID, holderName: 'Uma Ito' },
];

export const colours = async (phone, count) =>
  (await phone.cards(count)).map(({ colour }) => colour);

/** A suite that runs online and, as a sweep, offline after a restart. Its phones have `handCamera`. */
export function describeAtDoor(name, defineTests) {
  for (const offline of [false, true]) {
    describeInBrowser(
      `${name}, ${offline ? 'offline after a restart' : 'online'}`,
      (venue) =>
        defineTests(async function atDoor(options) {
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
        }),
      offline ? SWEEP : {},
    );
  }
}
