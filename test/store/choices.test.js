import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  chooseAll,
  choosePeople,
  chooseTicket,
  closeChoice,
} from '../../src/redux/scan/choices.js';
import { admitGuest, closeCard, codesRead, codeTyped } from '../../src/redux/scan/pacing.js';
import { undoScan } from '../../src/redux/scan/writer.js';
import { FAULTS } from '../support/fakeDevice.js';
import { atDoor, inEveryState } from './scanning.js';

const PAGE = ['GUEST-1', 'GUEST-2', 'GUEST-3'];
const statuses = (options) => options.map(({ status }) => status);

/** The entries that stand on the server, once the phone has synced. */
async function passages({ venue, phone }) {
  await phone.reconnect();
  const tickets = await venue.tickets();
  return tickets.flatMap(({ code, entries }) =>
    entries
      .filter(({ undoneAt }) => !undoneAt)
      .map(({ direction, people }) => `${code} ${direction} ${people}`),
  );
}

inEveryState(
  'a page spends only the tickets that are chosen, and stays when lowered',
  async (door) => {
    const { show, phone, options, names } = door;
    await show(PAGE, 3000);
    await show([], 20_000);
    assert.deepEqual([phone.rows, phone.tones], [[], ['ask']]);
    assert.deepEqual(
      options().map(
        ({ holderName, ticketType, status }) => `${holderName} ${ticketType} ${status}`,
      ),
      ['Guest 1 General open', 'Guest 2 General open', 'Guest 3 General open'],
    );
    for (const place of [0, 0, 2]) phone.call(chooseTicket, options()[place].key);
    await show([], 5000);
    assert.deepEqual(names(), ['Guest 1', 'Guest 3']);
    assert.deepEqual(statuses(options()), ['passed', 'open', 'passed']);
    assert.deepEqual(await passages(door), ['GUEST-1 in 1', 'GUEST-3 in 1']);
  },
);

inEveryState(
  'one tap admits a whole page, which then goes, although it is still held up',
  async (door) => {
    const { show, phone, results, choice } = door;
    await show(PAGE, 300);
    phone.call(chooseAll);
    phone.call(chooseAll);
    await show(PAGE, 8000);
    assert.deepEqual([results(), choice()], [['green', 'green', 'green'], null]);
  },
);

inEveryState('a page leaves its refused tickets out of all, and stays to say why', async (door) => {
  const { show, phone, options, results } = door;
  await phone.scan('GUEST-2');
  await show([], 3000);
  await show(['GUEST-1', 'GUEST-2', 'REFUNDED', 'ORDER-1234567'], 300);
  phone.call(chooseAll);
  await show([], 5000);
  assert.deepEqual(results(), ['green', 'green']);
  assert.deepEqual(
    options()
      .map(({ verdict }) => verdict.result)
      .slice(1),
    ['duplicate', 'refunded'],
  );
});

for (const others of [['GUEST-2'], ['GUEST-2', 'GUEST-3']]) {
  inEveryState(
    `a ticket read just before its page of ${others.length + 1} is listed as in, and can be undone`,
    async (door) => {
      const { show, phone, options } = door;
      await show(['GUEST-1'], 100);
      await show(['GUEST-1', ...others], 1500);
      assert.deepEqual(statuses(options()), ['passed', ...others.map(() => 'open')]);
      await phone.do(undoScan, options()[0].undoes);
      await show(['GUEST-1'], 5000);
      assert.equal(options()[0].status, 'open');
      assert.deepEqual(await passages(door), []);
    },
  );
}

test('however a decoder misses the codes of a page in view, nothing more is spent', async () => {
  const frames = fc.array(fc.subarray(PAGE), { minLength: 20, maxLength: 70 });
  await fc.assert(
    fc.asyncProperty(frames, async (seen) => {
      const { show, phone, options } = await atDoor();
      await show(PAGE.slice(0, 2), 100);
      await show(PAGE, 100);
      phone.call(chooseTicket, options()[0].key);
      for (const frame of seen) await show(frame, 100);
      assert.deepEqual(
        phone.rows.map(({ code }) => code),
        ['GUEST-1'],
      );
    }),
    { seed: 18, numRuns: 15 },
  );
});

test('a page that is moved gains the codes that come into view, and spends none alone', async () => {
  const { show, phone, options } = await atDoor();
  await show(['GUEST-1', 'GUEST-2'], 500);
  await show(['GUEST-2', 'GUEST-3'], 200);
  await show(['GUEST-3'], 4000);
  await show(['GUEST-1'], 1000);
  assert.deepEqual([statuses(options()), phone.tones], [['open', 'open', 'open'], ['ask']]);
});

test('a page that is closed spends nothing, and stays closed while it is in view', async () => {
  const { show, phone, choice } = await atDoor();
  await show(PAGE, 500);
  phone.call(closeChoice);
  await show(PAGE, 5000);
  assert.deepEqual([choice(), phone.rows], [null, []]);
});

test('the next guest needs no tap, and a page comes back until nobody on it is left', async () => {
  const { show, phone, choice, options, names } = await atDoor();
  await show(['GUEST-1', 'GUEST-2', 'REFUNDED'], 500);
  await show(['GUEST-7'], 300);
  assert.deepEqual([names(), choice()], [['Guest 7'], null]);
  await show([], 2000);
  phone.call(chooseTicket, options()[1].key);
  await show([], 1000);
  await show(['GUEST-8'], 3000);
  assert.deepEqual(statuses(options()), ['open', 'passed', 'refused']);
  phone.call(chooseAll);
  await show([], 500);
  await show(['GUEST-9'], 3000);
  assert.deepEqual(
    [names().slice(1), choice()],
    [['Guest 2', 'Guest 8', 'Guest 1', 'Guest 9'], null],
  );
});

test('with no list, two codes in view are a page too', async () => {
  const network = ({ url }) => (url.endsWith('/snapshot') ? FAULTS.serverError : undefined);
  const { show, phone, results } = await atDoor({ network });
  await show(['GUEST-1', 'GUEST-2'], 1000);
  assert.deepEqual(results(), []);
  phone.call(chooseAll);
  await show([], 1000);
  assert.deepEqual(results(), ['admitted', 'admitted']);
});

test('a choice is left behind with its door, and by a restart', async () => {
  const { show, phone, venue, choice } = await atDoor();
  await show(PAGE, 500);
  await phone.choose(venue.sideDoor);
  assert.equal(choice(), null);
  await show(['FAMILY-4'], 100);
  await phone.start();
  assert.deepEqual([choice(), phone.rows], [null, []]);
});

const WAYS = {
  seen: (store, code) => codesRead(store, [code]),
  typed: codeTyped,
  found: admitGuest,
};
for (const [way, present] of Object.entries(WAYS)) {
  inEveryState(
    `a party that is ${way} comes in by the numbers chosen, and then is amber`,
    async (door) => {
      const { show, phone, options, results } = door;
      for (const [people, everyone] of [
        [2, 4],
        [1, 2],
        [1, 1],
      ]) {
        const rows = phone.rows.length;
        phone.call(present, 'FAMILY-4');
        await show([], 10_000);
        assert.deepEqual([options()[0].everyone, phone.rows.length], [everyone, rows]);
        phone.call(choosePeople, people);
        phone.call(choosePeople, people);
        await show([], 4000);
      }
      phone.call(present, 'FAMILY-4');
      await show([], 500);
      assert.deepEqual(results(), ['green', 'green', 'green', 'duplicate']);
      assert.deepEqual(
        phone.cards.map(({ inside }) => inside),
        [2, 3, 4, 4],
      );
      assert.deepEqual(await passages(door), ['FAMILY-4 in 2', 'FAMILY-4 in 1', 'FAMILY-4 in 1']);
    },
  );
}

test('a party’s question waits out the next guest’s card, and is asked once', async () => {
  const { show, phone, choice, names } = await atDoor();
  for (const code of ['FAMILY-4', 'FAMILY-4', 'GUEST-1']) phone.call(codeTyped, code);
  await show([], 100);
  phone.call(choosePeople, 4);
  assert.deepEqual([names(), choice()], [['Guest 1'], null]);
  phone.call(closeCard);
  phone.call(choosePeople, 3);
  await show([], 3000);
  assert.deepEqual([phone.cards[1].people, choice()], [3, null]);
});

test('a party on a page is asked how many, and the page then comes back', async () => {
  const door = await atDoor();
  const { show, phone, options, choice } = door;
  await show(['FAMILY-4'], 200);
  await show(['FAMILY-4', 'GUEST-1'], 1000);
  phone.call(chooseTicket, options()[0].key);
  assert.equal(choice().kind, 'party');
  phone.call(choosePeople, 3);
  await show([], 3000);
  assert.deepEqual(statuses(options()), ['passed', 'open']);
  phone.call(chooseAll);
  await show([], 3000);
  assert.deepEqual([await passages(door), choice()], [['FAMILY-4 in 3', 'GUEST-1 in 1'], null]);
});

test('a number for which another door has left no room spends nothing', async () => {
  const door = await atDoor();
  const { show, phone, venue, results } = door;
  const side = await venue.openDoor({ user: venue.lead, door: venue.sideDoor });
  for (const each of [phone, side]) each.call(codeTyped, 'FAMILY-4');
  side.call(choosePeople, 2);
  await show([], 500);
  phone.call(choosePeople, 4);
  await show([], 500);
  assert.deepEqual([results(), await passages(door)], [['duplicate'], ['FAMILY-4 in 2']]);
});

inEveryState(
  'an exit has its own tone, asks how many leave, and lets them come back',
  async (door) => {
    const { show, phone, venue, options } = door;
    async function pass(sessionId, people) {
      await phone.choose(sessionId);
      await show(['FAMILY-4'], 100);
      const [{ everyone }] = options();
      phone.call(choosePeople, people);
      await show([], 3000);
      return everyone;
    }
    const offered = [
      await pass(venue.mainDoor, 3),
      await pass(venue.sideDoor, 2),
      await pass(venue.mainDoor, 3),
    ];
    assert.deepEqual(offered, [4, 3, 3]);
    assert.deepEqual(phone.tones, ['ask', 'admit', 'ask', 'exit', 'ask', 'admit']);
    assert.deepEqual(await passages(door), ['FAMILY-4 in 3', 'FAMILY-4 out 2', 'FAMILY-4 in 3']);
  },
  { doors: { side: { exit: true } } },
);
