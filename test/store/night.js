import { copyFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after } from 'node:test';
import { addSession } from '../../server/domain/events/sessions.js';
import { signInAgain } from '../../src/redux/account/leave.js';
import { signIn } from '../../src/redux/account/signIn.js';
import { chooseSession } from '../../src/redux/list/opening.js';
import { SERVER } from '../support/phone.js';
import { makeTempDir, removeDir, seedDoor, seedStaff } from '../support/server.js';
import { guests, openVenue } from '../support/venue.js';
import { heal, nightEvents } from './nightEvents.js';
import { createOracle } from './nightOracle.js';

const STEPS = 160;
const HOUR = 3_600_000;
const DAY = 24 * HOUR;
/** A backup copies every earlier night too, so the database is emptied now and then. */
const NIGHTS_TO_A_DATABASE = 25;

function createDice(seed) {
  let state = Math.imul(seed, 0x9e3779b9) >>> 0;
  const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return {
    random,
    chance: (share) => random() < share,
    pick: (items) => items[Math.floor(random() * items.length)],
  };
}

const first = await openVenue({ tickets: [] });
const emptyDatabase = join(makeTempDir(), 'empty.db');
copyFileSync(await first.backUp(), emptyDatabase);
after(() => removeDir(dirname(emptyDatabase)));

/** Moves the clock to `lead` milliseconds before the next 06:00, and gives that time. */
async function skipToMorning(lead) {
  const { time } = first;
  const morning = Math.ceil((time.now() + lead - 6 * HOUR) / DAY) * DAY + 6 * HOUR;
  time.dropTimers();
  await time.advance(morning - lead - time.now());
  return morning;
}

async function setUp(seed) {
  if (seed % NIGHTS_TO_A_DATABASE === 0) await first.restore(emptyDatabase);
  const dice = createDice(seed);
  const { chance, pick, random } = dice;
  // Two nights in three have families, an exit and a lounge, and half of those run past 06:00.
  const isFestival = chance(2 / 3);
  const daily = isFestival && chance(0.5);
  const dayTurnsAt = daily ? await skipToMorning(20_000 + Math.floor(random() * 80_000)) : Infinity;
  const soon = () => first.time.now() + Math.floor(random() * 120_000);
  const outside = guests(60).map((guest) => ({
    ...guest,
    ticketType: chance(0.5) ? 'VIP' : 'General',
    ...(isFestival && chance(0.4) && { partySize: pick([2, 3, 5]) }),
    ...(chance(0.15) && { [pick(['validFrom', 'validUntil'])]: soon() }),
  }));
  const venue = await openVenue({
    tickets: outside,
    barcode: '*?code={code}&*',
    daily,
    doors: { side: { exit: isFestival && chance(0.7) } },
  });
  const rules = pick([{ admits: ['VIP'] }, { checkpoint: 'Lounge', reentry: isFestival }]);
  const third = await seedDoor(venue.db, venue, { doorLabel: 'Third door', ...rules });
  const doors = [venue.mainDoor, venue.sideDoor, third];
  const { orgId, db, time } = venue;
  const secondLead = await seedStaff(db, {
    orgId,
    sessionIds: doors,
    isLead: true,
    now: time.now(),
  });
  const staff = [venue.scanner, venue.lead, secondLead];

  const { eventId, opensAt, closesAt } = venue;
  const unstaffed = await addSession(db, { eventId, doorLabel: 'Fourth door', opensAt, closesAt });

  const oracle = await createOracle(venue, dayTurnsAt);
  const night = {
    ...dice,
    venue,
    oracle,
    doors: [...doors, unstaffed],
    staff,
    /** Those who joined since the backup. */
    newcomers: [],
    outside,
    phones: [],
  };
  for (const user of staff) {
    const clockError = pick([0, 0, -30 * HOUR, 7 * HOUR]);
    const phone = await venue.openDoor({ user, door: pick(doors), clockError });
    phone.latency = () => Math.floor(random() * 8);
    phone.onCard = (...shown) => oracle.checkCard(phone, ...shown);
    night.phones.push(phone);
  }
  return night;
}

/** The step that brings a phone nearer to scanning, if it needs one. */
function nextStepOf(phone, { pick, staff, newcomers, venue }) {
  const { account, sessions } = phone.state;
  if (!phone.alive || account.storage === 'unreadable') return () => phone.launch();
  if (account.storage !== 'ready') return null;
  if (account.expired) return () => phone.call(signInAgain);
  if (!account.user) {
    if (phone.signingIn === phone.run) return null;
    return async () => {
      phone.signingIn = phone.run;
      const form = {
        server: SERVER,
        email: pick([...staff, ...newcomers, ...newcomers]).email,
        password: venue.password,
      };
      await phone.call(signIn, form);
      phone.signingIn = null;
    };
  }
  const open = sessions.assignments?.filter(({ session }) => session.status === 'open') ?? [];
  if (sessions.active || sessions.opening || open.length === 0) return null;
  return () => phone.call(chooseSession, pick(open));
}

/**
 * Runs three phones through a night of everything going wrong, then lets it all heal. Each seed
 * gives one night.
 */
export async function simulateNight(seed) {
  const night = await setUp(seed);
  const { venue, oracle, phones, doors, staff, chance, pick } = night;
  const { time } = venue;
  const events = nightEvents(night);

  for (let step = 0; step < STEPS; step += 1) {
    const phone = pick(phones);
    const needed = nextStepOf(phone, night);
    if (needed && chance(0.7)) needed();
    else await pick(events)(phone);
    await oracle.readServer();
    await time.advance(pick([1, 10, 200, 600, 2500]));
  }

  phones.forEach(heal);
  await time.advance(20_000);
  // The last door is not staffed again: its scans must arrive all the same.
  for (const door of doors.slice(0, -1)) {
    await venue.closeAt(door, time.now() + 12 * HOUR);
    for (const user of staff) await venue.assign(user, door);
  }
  await oracle.readServer();
  for (const phone of phones) if (chance(0.5)) phone.launch();
  for (let round = 0; round < 5; round += 1) {
    for (const phone of phones) nextStepOf(phone, night)?.();
    await time.advance(1000);
  }
  // The second round is for a conflict that the first one's uploads have settled.
  for (let round = 0; round < 2; round += 1) {
    phones.forEach(heal);
    await time.advance(5000);
  }
  return night;
}
