/** Walks through every screen and state, for the accessibility test and for screenshots. */
import { seedDoor } from '../../support/server.js';
import { TICKETS } from '../venue.js';
import { joining, signingIn, withoutCameraOrList } from './arriving.js';
import { choosing } from './choosing.js';
import { aLongNight } from './night.js';

const HOUR = 36e5;
const PATRON = { ticketType: 'Patron' };
const LONG_TYPE = 'Gold sponsor, with dinner and cloakroom';

const GUESTS = [
  { ...TICKETS[0], note: 'Table 14' },
  ...TICKETS.slice(1),
  {
    code: 'LONG-NAME',
    holderName: 'Maria-Magdalena Wolfeschlegelsteinhausen y Fernández de Córdoba',
    ticketType: LONG_TYPE,
    note: 'Table 2\nParty of 6\nRequires special attention',
  },
  { code: 'ARABIC-1', holderName: 'عبد الرحمن بن خالد', ticketType: 'VIP' },
  {
    code: 'JAPANESE-1',
    holderName: '佐々木 さくら',
    ticketType: '一般',
    note: 'Row F, seat 12',
    checkedInAt: Date.now() - 24 * HOUR,
  },
  { code: 'NO-NAME-1', ...PATRON },
  { code: 'PARKING-1', holderName: 'Omar Kaya', ticketType: 'Parking' },
  {
    code: 'SUNDAY-1',
    holderName: 'Ines Okada',
    ...PATRON,
    validFrom: Date.now() + 24 * HOUR,
    validUntil: Date.now() + 48 * HOUR,
  },
  { code: 'MATINEE-1', holderName: 'Tom Stokes', ...PATRON, validUntil: Date.now() - HOUR },
  { code: 'UNPAID-1', holderName: 'Una Price', ...PATRON, status: 'unpaid' },
  { code: 'CANCELLED-1', holderName: 'Cal Reyes', ...PATRON, status: 'void' },
  { code: 'REPLACED-1', holderName: 'Rhea Novak', ...PATRON, status: 'replaced' },
  {
    code: 'STUDENT-1',
    holderName: 'Stu Adeyemi',
    ...PATRON,
    attention: 1,
    note: 'Check the student card',
  },
];

/**
 * @param {object} venue See ../venue.js.
 * @param {(name: string, phone: {page: import('playwright-core').Page}) => Promise<void>} look
 */
export async function tour(venue, look) {
  const event = await venue.addEvent({
    tickets: GUESTS,
    name: 'Riverside Hospice Spring Gala',
    doors: { main: { admits: ['Patron', 'Standard', 'Volunteer', 'VIP', '一般', LONG_TYPE] } },
  });
  await seedDoor(venue.server.db, event, {
    doorLabel: 'After-party entrance, behind the orangery',
    opensAt: Date.now() + 5 * HOUR,
  });
  async function stop(name, phone) {
    await phone.rests?.();
    await look(name, phone);
  }
  for (const part of [signingIn, joining, aLongNight, choosing, withoutCameraOrList]) {
    await part(venue, event, stop);
    await venue.closePhones();
  }
}
