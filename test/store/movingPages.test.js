/** Pages and queues as they move in a hand. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { chooseAll, chooseTicket, closeChoice, keepTicket } from '../../src/redux/scan/choices.js';
import { closeCard, codesRead, codeTyped, readerScanned } from '../../src/redux/scan/pacing.js';
import { selectCard } from '../../src/redux/scan/selectors.js';
import { undoScan } from '../../src/redux/scan/writer.js';
import { FAULTS } from '../support/fakeDevice.js';
import { guests } from '../support/venue.js';
import { atDoor, inEveryState } from './scanning.js';

const [A, B, C] = ['GUEST-1', 'GUEST-2', 'GUEST-3'];
const rowsOf = (options) => options.map(({ status, asks }) => (asks ? 'asks' : status));

async function raise({ show }) {
  await show([A], 200);
  await show([A, B], 200);
  await show([A, B, C], 200);
}

for (const [name, answer, after] of [
  ['Keep', (phone, { key }) => phone.call(keepTicket, key), []],
  ['Undo', (phone, { undoes }) => phone.do(undoScan, undoes), ['open', 'passed', 'passed']],
]) {
  inEveryState(`a page whose first ticket was spent stays until ${name}`, async (door) => {
    const { show, phone, options } = door;
    await raise(door);
    phone.call(chooseAll);
    await show([], 10_000);
    phone.call(closeChoice);
    await show(['GUEST-9'], 3000);
    assert.deepEqual(rowsOf(options()), ['asks', 'passed', 'passed']);
    await answer(phone, options()[0]);
    assert.deepEqual(rowsOf(options()), after);
  });
}

test('a ticket that is undone and then chosen is not asked about again', async () => {
  const door = await atDoor();
  await raise(door);
  await door.phone.do(undoScan, door.options()[0].undoes);
  door.phone.call(chooseAll);
  await door.show([], 5000);
  assert.deepEqual([door.results().length, door.choice()], [4, null]);
});

test('a page that is gone before its first ticket’s slow answer is listed all the same', async () => {
  const door = await atDoor();
  door.phone.network = () => FAULTS.requestLost;
  await raise(door);
  await door.show([], 20_000);
  assert.deepEqual(rowsOf(door.options()), ['asks', 'open', 'open']);
});

for (const held of [500, 6000]) {
  inEveryState(
    `the third code of a page that is lifted after ${held} ms is listed`,
    async (door) => {
      const { show, phone, options, names } = door;
      await show([A, B], 300);
      phone.call(chooseAll);
      await show([A, B], held);
      await show([B], 200);
      await show([B, C], 100);
      await show([C], 2000);
      assert.deepEqual([names(), options().at(-1).status], [['Guest 1', 'Guest 2'], 'open']);
    },
  );
}

inEveryState('a page that passes slowly is a list, also across its order barcode', async (door) => {
  for (const frame of [[A], [A, 'ORDER-55120'], ['ORDER-55120', B], [B], [B, C], [C]]) {
    await door.show(frame, 1000);
  }
  assert.deepEqual([door.names(), rowsOf(door.options())], [['Guest 1'], ['asks', 'open', 'open']]);
});

inEveryState(
  'a page’s foreign and false tickets are red rows, and its advert is none',
  async (door) => {
    const { show, phone, options, names } = door;
    await show([A, B, `EV:other|${C}`, 'GUEST-X', 'https://example.com/advert'], 500);
    phone.call(chooseAll);
    await show([], 5000);
    assert.deepEqual(
      options()
        .slice(2)
        .map(({ verdict, holderName }) => [verdict.result, holderName]),
      [
        ['wrong_event', undefined],
        ['unknown', undefined],
      ],
    );
    assert.deepEqual(names(), ['Guest 1', 'Guest 2']);
  },
);

inEveryState('a used ticket of a list that is shown alone is a duplicate', async (door) => {
  const { show, phone, options, results } = door;
  await phone.scan(C);
  await show([], 3000);
  await raise(door);
  await show([C], 1000);
  assert.deepEqual(results(), ['green', 'green', 'duplicate']);
  await show([], 3000);
  await show([A], 1000);
  assert.deepEqual([results()[3], rowsOf(options())], ['duplicate', ['asks', 'open', 'refused']]);
});

test('an unspent ticket of a closed list brings the list back, and a reader scans it', async () => {
  const { show, phone, options, names } = await atDoor();
  await show([A, B], 500);
  phone.call(closeChoice);
  await show([B], 1000);
  assert.deepEqual(rowsOf(options()), ['open', 'open']);
  phone.call(readerScanned, B);
  await show([], 100);
  assert.deepEqual(names(), ['Guest 2']);
});

const WITH_ATTENTION = {
  tickets: guests(5).map((guest, n) => ({ ...guest, attention: n === 1 ? 1 : 0 })),
};

inEveryState(
  'a card that needs attention stays until it is tapped, and no code is lost meanwhile',
  async ({ show, phone, names, cue }) => {
    await show([A], 500);
    await show([B], 1000);
    await show([], 10_000);
    await show([A], 500);
    phone.call(codeTyped, 'GUEST-4');
    await show([C], 1000);
    assert.deepEqual([selectCard(phone.state).holderName, cue()], ['Guest 1', 'waiting']);
    phone.call(closeCard);
    await show([], 2000);
    assert.deepEqual([names(), cue()], [['Guest 1', 'Guest 4', 'Guest 3'], 'missed']);
  },
  WITH_ATTENTION,
);

inEveryState(
  'a card that needs attention covers its page’s list until it is tapped',
  async ({ show, phone, names, choice, options }) => {
    await show([A, B, C], 300);
    const [first, second] = options();
    for (const { key } of [first, second]) phone.call(chooseTicket, key);
    await show([], 20_000);
    phone.call(chooseAll);
    assert.deepEqual(
      [names(), selectCard(phone.state).attention, choice()],
      [['Guest 1'], true, null],
    );
    phone.call(closeCard);
    await show([], 3000);
    assert.deepEqual(rowsOf(options()), ['passed', 'passed', 'open']);
  },
  WITH_ATTENTION,
);

/**
 * One guest or family in front of the camera. Each code of a page comes into view `step` frames after
 * the last, and stays for `overlap` frames of the next one's time.
 */
const visit = fc.record({
  kind: fc.constantFrom('valid', 'valid', 'false', 'refunded', 'page', 'page'),
  size: fc.integer({ min: 2, max: 4 }),
  step: fc.integer({ min: 1, max: 25 }),
  overlap: fc.integer({ min: 3, max: 30 }),
  held: fc.integer({ min: 1100, max: 2500 }),
  pause: fc.integer({ min: 0, max: 1500 }),
  /** Which reads the decoder misses, in turn. It never misses a code in two frames running. */
  misses: fc.array(fc.boolean(), { minLength: 1, maxLength: 11 }),
});
const evening = fc.record({
  visits: fc.array(visit, { minLength: 1, maxLength: 7 }),
  frameTime: fc.constantFrom(33, 66, 100),
  hasOrders: fc.boolean(),
  /** Of each call to the disk or the network. A decision takes about nine. */
  latency: fc.constantFrom(0, 10, 60),
});

const codesOf = ({ kind, size }, n) =>
  Array.from({ length: kind === 'page' ? size : 1 }, (_, place) => `${kind}-${n}-${place}`);

/** The codes that are read in each frame of a visit. */
function framesOf(shown, codes, frameTime) {
  const { kind, step, overlap, held, pause, misses } = shown;
  const stay = kind === 'page' ? step + overlap : Math.ceil(held / frameTime);
  const length = stay + step * (codes.length - 1) + Math.ceil(pause / frameTime);
  let [reads, missed] = [0, []];
  return Array.from({ length }, (_, frame) => {
    const inView = codes.filter((_, place) => frame >= place * step && frame < place * step + stay);
    missed = inView.filter((code) => misses[reads++ % misses.length] && !missed.includes(code));
    return inView.filter((code) => !missed.includes(code));
  });
}

test('moving pages spend at most their first ticket, and every lone code gets its card', async () => {
  async function play({ visits, frameTime, hasOrders, latency }) {
    const tickets = visits.flatMap((shown, n) =>
      codesOf(shown, n)
        .filter(() => shown.kind !== 'false')
        .map((code) => ({
          ...{ code, holderName: code, order: hasOrders ? `ORDER-${n}` : undefined },
          status: shown.kind === 'refunded' ? 'refunded' : 'valid',
        })),
    );
    const { venue, phone, options, choice, cue } = await atDoor({ tickets });
    phone.latency = () => latency;
    /** The pages whose second ticket came just as the decoder first missed their first. */
    const likeTwoGuests = new Set();
    for (const [n, shown] of visits.entries()) {
      const codes = codesOf(shown, n);
      const frames = framesOf(shown, codes, frameTime);
      const second = frames.findIndex((frame) => frame.includes(codes[1]));
      const first = frames.slice(0, second + 1).map((frame) => +frame.includes(codes[0]));
      if (!hasOrders && /^0?1+00?$/.test(first.join(''))) likeTwoGuests.add(n);
      for (const frame of frames) {
        phone.call(codesRead, frame);
        await venue.time.advance(frameTime);
      }
      // Guests stop coming while the screen says that a code is still waiting.
      if (n % 3 === 2) await venue.time.until(() => cue() !== 'waiting');
    }
    await venue.time.advance(8000);

    const rows = new Map();
    for (let lists = 0; choice() && lists < visits.length; lists += 1) {
      for (const option of options()) rows.set(option.holderName, option);
      for (const { key } of options()) phone.call(keepTicket, key);
      phone.call(closeChoice);
    }
    for (const [n, shown] of visits.entries()) {
      const codes = codesOf(shown, n);
      const cards = phone.cards.filter(({ scan }) => codes.includes(scan.code));
      if (shown.kind !== 'page') {
        const result = { valid: 'admitted', false: 'unknown', refunded: 'refunded' }[shown.kind];
        assert.deepEqual(
          cards.map((card) => card.result),
          [result],
          codes[0],
        );
        continue;
      }
      const spent = cards.map(({ scan }) => scan.code);
      assert.ok(spent.length <= (likeTwoGuests.has(n) ? 2 : 1), `${spent}`);
      assert.deepEqual(
        rowsOf(codes.map((code) => rows.get(code) ?? {})),
        codes.map((code) => (spent.includes(code) ? 'asks' : 'open')),
      );
    }
  }
  await fc.assert(fc.asyncProperty(evening, play), { seed: 29, numRuns: 60 });
});
