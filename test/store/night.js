import { chooseSession, refreshSnapshot } from '../../src/redux/flows/sessions.js';
import { closeCard, codesRead, codeTyped } from '../../src/redux/scan/pacing.js';
import { FAULTS } from '../support/fakeDevice.js';
import { seedStaff } from '../support/server.js';
import { guests, openVenue } from '../support/venue.js';

const STEPS = 160;
const HOUR = 3_600_000;

function seededRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b9) >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/**
 * Runs three doors through a night of everything going wrong, then lets it all heal.
 * Each seed gives one night.
 */
export async function simulateNight(seed) {
  const random = seededRandom(seed);
  const chance = (share) => random() < share;
  const pick = (items) => items[Math.floor(random() * items.length)];

  const outside = guests(60);
  const venue = await openVenue({ tickets: outside });
  const { time, mainDoor, sideDoor, orgId } = venue;
  const third = await seedStaff(venue.db, { orgId, sessionIds: [mainDoor, sideDoor] });
  const phones = [];
  for (const user of [venue.scanner, venue.lead, third]) {
    const door = pick([mainDoor, sideDoor]);
    const clockError = pick([0, 0, -30 * HOUR, 7 * HOUR]);
    phones.push(await venue.openDoor({ user, door, clockError, staff: user }));
  }
  for (const phone of phones) {
    phone.latency = () => Math.floor(random() * 8);
    phone.hears = () => phone.radio && chance(0.6);
  }

  const presented = ['NO-SUCH-TICKET'];
  function present(phone, code) {
    presented.push(code);
    const text = chance(0.2) ? `EV:${venue.eventId}|${code}` : code;
    phone.dispatch(chance(0.5) ? codeTyped(text) : codesRead([text]));
  }
  const laterOn = (undo) => time.after(20_000 * random(), () => time.hold(undo()));

  /** What can happen next, each with its weight. */
  const EVENTS = [
    [26, (phone) => present(phone, outside.pop()?.code ?? pick(presented))],
    [10, (phone) => present(phone, pick(presented))],
    [12, (phone) => present(phone, pick(presented.slice(-3)))],
    [4, (phone) => phone.dispatch(closeCard())],
    [2, (phone) => void phone.dispatch(refreshSnapshot())],
    [5, (phone) => phone.setRadio(chance(0.6))],
    [1, (phone) => (phone.clockError += pick([-20, 3]) * HOUR)],
    [
      2,
      () => outside.length > 0 && venue.setStatus(pick(outside).code, pick(['refunded', 'void'])),
    ],
    [
      5,
      async () => {
        outside.push({ code: `LATE-${presented.length}-${time.now()}`, holderName: 'Late Buyer' });
        await venue.sell(outside.at(-1));
      },
    ],
    [
      8,
      (phone) => {
        const share = pick([0, 0, 0.3, 0.8]);
        phone.network = () => (chance(share) ? pick(Object.values(FAULTS)) : undefined);
      },
    ],
    [
      3,
      (phone) => {
        const share = pick([0, 0, 0.3]);
        phone.diskFails = (method) => method !== 'getAllKeys' && chance(share);
      },
    ],
    [
      8,
      (phone) => {
        let steps = Math.ceil(random() * 12);
        phone.onStep = () => --steps === 0 && phone.kill();
      },
    ],
    [
      1,
      async ({ staff }) => {
        const door = pick([mainDoor, sideDoor]);
        await venue.revoke(staff, door);
        laterOn(() => venue.assign(staff, door));
      },
    ],
    [
      1,
      async () => {
        const door = pick([mainDoor, sideDoor]);
        await venue.closeAt(door);
        laterOn(() => venue.closeAt(door, time.now() + 12 * HOUR));
      },
    ],
  ].flatMap(([weight, event]) => Array(weight).fill(event));

  const isRunning = (phone) => phone.alive && phone.state.account.storage !== 'unreadable';
  for (let step = 0; step < STEPS; step += 1) {
    const phone = pick(phones);
    const { active, download, assignments: sessions } = phone.state.sessions;
    if (!isRunning(phone)) phone.launch();
    else if (!active && !download && sessions?.length)
      phone.dispatch(chooseSession(pick(sessions)));
    else await pick(EVENTS)(phone);
    await time.advance(pick([1, 10, 200, 600, 2500]));
  }

  for (const phone of phones) {
    Object.assign(phone, { network: () => undefined, diskFails: () => false, onStep: () => {} });
    phone.radio = true;
  }
  await time.advance(1000);
  for (const phone of phones) if (!isRunning(phone) || chance(0.5)) phone.launch();
  await time.advance(90_000);
  return { phones, scans: await venue.scans(), tickets: await venue.tickets() };
}
