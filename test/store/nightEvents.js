/** What can happen in a simulated night. */
import { undoEntries } from '../../server/domain/checkIn/undo.js';
import { addSession } from '../../server/domain/events/sessions.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { endSession, signOut } from '../../src/redux/account/leave.js';
import { refreshSessions } from '../../src/redux/door/sessions.js';
import { chooseSession, refreshSnapshot } from '../../src/redux/list/opening.js';
import { choosePeople, closeChoice, listOptions } from '../../src/redux/scan/choices.js';
import { admitGuest, closeCard, codesRead, codeTyped } from '../../src/redux/scan/pacing.js';
import { undoScan } from '../../src/redux/scan/writer.js';
import { FAULTS } from '../support/fakeDevice.js';
import { seedStaff } from '../support/seed.js';

const HOUR = 3_600_000;
/** Longer than any request can hang. */
const RECOVERY = 21_000;
/** How soon an online phone knows of a change, even with a dead socket. */
const CATCH_UP = 3500;

/** Ends every fault of a phone but a dead socket. */
export function heal(phone) {
  Object.assign(phone, { network: () => undefined, diskFails: () => false, onStep: () => {} });
  phone.setRadio(true);
}

/** @returns The events, each as many times as its weight. An event takes the phone that it befalls. */
export function nightEvents({ venue, oracle, phones, doors, staff, newcomers, outside, ...dice }) {
  const { chance, pick, random } = dice;
  const { time, eventId } = venue;
  const presented = ['NO-SUCH-TICKET', '12', 'EV:another|GUEST-1'];
  const hasRestore = chance(0.35);
  let backup = null;
  let sold = 0;

  const FORMS = [(code) => `EV:${eventId}|${code}`, (code) => `https://t.test/?code=${code}&n=1`];
  const WAYS = [
    codeTyped,
    codeTyped,
    admitGuest,
    ...Array(3).fill((store, text) => codesRead(store, [text])),
  ];
  function sayHowMany(phone) {
    const [party] = phone.call(listOptions) || [];
    if (party?.most > 0) phone.call(choosePeople, Math.ceil(random() * party.most));
  }
  function present(phone, code) {
    presented.push(code);
    const way = pick(WAYS);
    phone.call(way, way !== admitGuest && chance(0.2) ? pick(FORMS)(code) : code);
    if (chance(0.9)) sayHowMany(phone);
  }

  const laterOn = (mend) =>
    time.after(20_000 * random(), () => time.hold(mend().then(oracle.readServer)));
  const newTicket = () => {
    outside.push({ code: `LATE-${(sold += 1)}`, holderName: 'Late Buyer', ticketType: 'VIP' });
    return outside.at(-1);
  };
  const anyTicket = (among = () => true) => pick(oracle.tickets().filter(among));

  /** The organizer's changes to tickets. Each gives a code that it has changed. */
  async function sell() {
    const ticket = newTicket();
    await venue.sell(ticket);
    return ticket.code;
  }
  async function changeStatus() {
    const { code } = anyTicket();
    await venue.setStatus(code, pick(['refunded', 'refunded', 'void', 'valid']));
    return code;
  }
  async function undo() {
    const ticket = anyTicket(({ entries }) => entries.length > 0);
    if (!ticket) return sell();
    const { checkpoint } = pick(ticket.entries);
    await undoEntries(venue.db, { eventId, code: ticket.code, checkpoint }, time.now());
    return ticket.code;
  }
  async function importFile() {
    const change = pick([
      { ticketType: 'General' },
      { status: 'refunded' },
      { validUntil: time.now(), validFrom: null },
      { checkedInAt: time.now() },
    ]);
    const { code } = anyTicket();
    const tickets = [{ code, ...change }, newTicket(), newTicket()];
    await applyTickets(venue.db, eventId, tickets, { source: 'file', now: time.now });
    return code;
  }
  const TICKET_CHANGES = [sell, sell, changeStatus, changeStatus, undo, importFile];

  /** A phone is online when a ticket changes, then loses its network and is shown that ticket. */
  async function dropOut(phone) {
    heal(phone);
    await time.advance(RECOVERY);
    const atDoor = () => phone.alive && phone.state.sessions.active;
    if (!atDoor()) return;
    const code = await pick(TICKET_CHANGES)();
    const changed = await oracle.readServer();
    await time.advance(CATCH_UP);
    if (!atDoor() || phone.state.sessions.lost) return;
    oracle.mustKnow(phone, changed);
    phone.setRadio(false);
    phone.call(codeTyped, code);
  }

  /** A phone with no network is shown a ticket that has just been refunded, maybe by mistake. */
  async function refundUnheard(phone) {
    const { code } = anyTicket((ticket) => ticket.code.startsWith('GUEST'));
    phone.setRadio(false);
    await venue.setStatus(code, 'refunded');
    if (chance(0.5)) laterOn(() => venue.setStatus(code, 'valid'));
    await oracle.readServer();
    await time.advance(200);
    present(phone, code);
  }

  async function moveToDoor(phone, door) {
    await phone.call(refreshSessions);
    const held = phone.state.sessions.assignments?.find(({ session }) => session.id === door);
    if (held?.session.status === 'open') phone.call(chooseSession, held);
  }

  /** Backs up, and then changes the set-up in ways that the restore will lose. */
  async function backUp() {
    const [returning, at] = [pick(staff), pick(doors.slice(0, -1))];
    await venue.revoke(returning, at);
    await oracle.readServer();
    await time.advance(10);
    backup = await venue.backUp();
    await venue.assign(returning, at);

    const { db, orgId, opensAt, closesAt } = venue;
    const added = {
      eventId,
      doorLabel: 'Added door',
      opensAt,
      closesAt,
      checkpoint: pick(['', 'Garden']),
    };
    const door = chance(0.5) ? await addSession(db, added) : doors.at(-1);
    if (
      door === doors.at(-1) &&
      !phones.some(({ state }) =>
        state.sessions.assignments?.some(({ session }) => session.id === door),
      )
    ) {
      await venue.setDoor(door, { checkpoint: 'Annex' });
    }
    for (const user of staff) if (chance(0.7)) await venue.assign(user, door);
    newcomers.push(await seedStaff(db, { orgId, sessionIds: [door, doors[0]], now: time.now() }));
    await oracle.readServer();
    for (const phone of phones) {
      if (chance(0.6)) moveToDoor(phone, door);
      else if (chance(0.5)) phone.call(signOut, { confirmed: true });
    }
  }

  async function serveEmptyFolder() {
    const back = await venue.serveEmptyFolder();
    const ended = () => phones.filter(({ alive, state }) => alive && state.account.expired).length;
    await time.advance(6000);
    const before = ended();
    for (const phone of phones) present(phone, pick(presented));
    await time.advance(5000);
    if (ended() > before) oracle.faults.push('an empty server ended a sign-in');
    oracle.kinds.add('empty server');
    back();
  }

  async function backUpOrRestore() {
    if (!backup) return backUp();
    newcomers.length = 0;
    // The server is down for longer than a reply can take.
    const networks = phones.map(({ network }) => network);
    for (const phone of phones) phone.network = () => FAULTS.noRoute;
    await time.advance(6000);
    await venue.restore(backup);
    backup = null;
    phones.forEach((phone, index) => (phone.network = networks[index]));
  }

  return [
    [52, (phone) => present(phone, outside.pop()?.code ?? pick(presented))],
    [20, (phone) => present(phone, pick(presented))],
    [24, (phone) => present(phone, pick(presented.slice(-3)))],
    [8, (phone) => phone.call(closeCard)],
    [8, sayHowMany],
    [1, (phone) => phone.call(closeChoice)],
    [5, (phone) => void phone.call(undoScan, pick(phone.cards.slice(-3))?.scanId)],
    [3, (phone) => void phone.call(refreshSnapshot)],
    [2, (phone) => void phone.call(endSession, { confirmed: true })],
    [2, (phone) => void phone.call(signOut, { confirmed: true })],
    [10, (phone) => phone.setRadio(chance(0.6))],
    [5, (phone) => (phone.hears = pick([() => true, () => false, () => chance(0.6)]))],
    [2, (phone) => (phone.clockError += pick([-20, 3]) * HOUR)],
    [16, () => pick(TICKET_CHANGES)()],
    [2, dropOut],
    [2, refundUnheard],
    [hasRestore ? 4 : 0, backUpOrRestore],
    [chance(0.3) ? 1 : 0, () => venue.restartServer()],
    [chance(0.3) ? 1 : 0, serveEmptyFolder],
    [
      16,
      (phone) => {
        const share = pick([0, 0, 0.3, 0.8]);
        phone.network = () => (chance(share) ? pick(Object.values(FAULTS)) : undefined);
      },
    ],
    [
      6,
      (phone) => {
        const share = pick([0, 0, 0.3]);
        phone.diskFails = (method) => method !== 'getAllKeys' && chance(share);
      },
    ],
    [
      14,
      (phone) => {
        let steps = Math.ceil(random() * 12);
        phone.onStep = () => --steps === 0 && phone.kill();
        if (chance(0.5)) present(phone, outside.pop()?.code ?? pick(presented));
      },
    ],
    [
      2,
      async () => {
        const [user, door] = [pick(staff), pick(doors)];
        await venue.revoke(user, door);
        laterOn(() => venue.assign(user, door));
      },
    ],
    [
      3,
      async () => {
        const door = pick(doors);
        await venue.closeAt(door, time.now() + pick([0, 5000, 15_000]));
        laterOn(() => venue.closeAt(door, time.now() + 12 * HOUR));
      },
    ],
    [1, () => venue.setDoor(pick(doors), { admits: pick([[], [], ['VIP']]) })],
  ].flatMap(([weight, event]) => Array(weight).fill(event));
}
