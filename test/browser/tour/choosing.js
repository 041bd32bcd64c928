import { seedDoor } from '../../support/server.js';
import { handCamera, hold } from '../hand.js';
import { holdStill } from './holdStill.js';

const CHILD = { ticketType: 'Child' };
const TICKETS = [
  { code: 'PAGE-01', holderName: 'Ada Okafor', ticketType: 'Adult', note: 'Row F, seat 12' },
  { code: 'PAGE-02', holderName: 'Chidi Okafor-Wolfeschlegelsteinhausen', ...CHILD },
  { code: 'PAGE-03', holderName: 'Ngozi Okafor', ...CHILD, status: 'refunded' },
  { code: 'FAMILY-4', holderName: 'Ben Sato', ticketType: 'Family', partySize: 4 },
  { code: 'SCHOOL-30', holderName: 'Riverside School', note: 'Two wheelchairs', partySize: 30 },
  { code: 'SINGLE-1', holderName: 'Cleo Marsh', ticketType: 'Weekend' },
];

/** A page of tickets, parties, an exit and a re-entry door, at an event of their own. */
export async function choosing(venue, _, stop) {
  const event = await venue.addEvent({ tickets: TICKETS, doors: { side: { exit: true } } });
  const tent = { doorLabel: 'Tent', checkpoint: 'Tent', reentry: true };
  const tentDoor = await seedDoor(venue.server.db, event, tent);
  const phone = await venue.door(event, { prepare: `(${holdStill})(); (${handCamera})()` });
  const at = (name) => stop(name, phone);
  async function card(name, code, people) {
    await phone.id('code-input').fill(code);
    await phone.id('code-input').press('Enter');
    if (people) {
      await phone.id('choice-card').waitFor();
      if (name) await at(`${name}-question`);
      await phone.tap(`party-${people}`);
    }
    await phone.id('result-card').waitFor();
    if (name) await at(`card-${name}`);
    await phone.tap('result-card');
  }
  async function goTo(door) {
    await phone.tap('tab-sessions');
    await phone.tap(`session-${door}`);
    await phone.isOn('scan');
  }

  await hold(phone, [['PAGE-01', 'PAGE-02', 'PAGE-03']]);
  await phone.id('choice-row').nth(2).waitFor();
  await hold(phone, [[]]);
  await at('page');
  await phone.id('choice-row').filter({ hasText: 'Ada' }).getByTestId('choice-admit').click();
  await phone.id('undo').click({ trial: true });
  await at('page-chosen');
  await phone.tap('choice-close');
  await hold(phone, [['FORGED-1']]);
  await phone.id('scan-cue').waitFor();
  await at('scan-cue');
  await phone.tap('result-card');
  await phone.sees('Unknown', 'result-card');
  await hold(phone, [[]]);
  await phone.tap('result-card');

  await card('party', 'FAMILY-4', 2);
  await card('party-rest', 'FAMILY-4', 2);
  await card('party-all-in', 'FAMILY-4');
  await card('party-large', 'SCHOOL-30', 27);
  await card(null, 'SINGLE-1');

  await goTo(event.sideDoor);
  await at('scan-exit');
  await card('exit', 'SINGLE-1');
  await card('exit-party', 'FAMILY-4', 1);
  await card('exit-not-inside', 'PAGE-02');
  await card('exit-unknown', 'NO-SUCH');
  await goTo(event.mainDoor);
  await card('back-in', 'SINGLE-1');
  await goTo(tentDoor);
  await card(null, 'SINGLE-1');
  await card('reentry', 'SINGLE-1');
}
