import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  admitGuest,
  cameraRuns,
  closeCard,
  codesRead,
  codeTyped,
  readerScanned,
  searchOpened,
} from '../../src/redux/scan/pacing.js';
import { selectCard, selectChecking, selectLastScan } from '../../src/redux/scan/selectors.js';
import { undoScan } from '../../src/redux/scan/writer.js';
import { FAULTS } from '../support/fakeDevice.js';
import { guests } from '../support/venue.js';
import { atDoor, inEveryState } from './scanning.js';

test('a ticket held in view for 10 s is one scan, and a new one after 3 s away', async () => {
  const { show, results, venue } = await atDoor();
  await show(['GUEST-1'], 10_000);
  await show([], 2800);
  await show([`EV:${venue.eventId}|GUEST-1`], 100);
  assert.deepEqual(results(), ['admitted']);
  await show([], 3000);
  await show(['GUEST-1'], 100);
  assert.deepEqual(results(), ['admitted', 'duplicate']);
});

test('twenty tickets shown for half a second each are all decided', async () => {
  const { show, results } = await atDoor();
  for (const { code } of guests(20)) await show([code], 500);
  assert.deepEqual(results(), Array(20).fill('admitted'));
});

test('green gives way after 0.4 s, and red after 2 s', async () => {
  const { show, phone } = await atDoor();
  await show(['GUEST-1'], 200);
  await show(['REFUNDED'], 400);
  await show(['GUEST-2'], 5000);
  assert.deepEqual(
    phone.cards.map(({ result, at }) => [result, at - phone.cards[0].at]),
    [
      ['admitted', 0],
      ['refunded', 400],
      ['admitted', 2400],
    ],
  );
});

test('each card has its own 2 s', async () => {
  const { show, phone } = await atDoor();
  await show(['GUEST-1'], 1500);
  await show(['GUEST-2'], 1900);
  assert.equal(selectCard(phone.state).holderName, 'Guest 2');
  await show([], 100);
  assert.equal(selectCard(phone.state), null);
});

test('a tap on a red card lets the next code through', async () => {
  const { show, phone, results } = await atDoor();
  await show(['REFUNDED'], 100);
  phone.call(closeCard);
  await show(['GUEST-1'], 100);
  assert.deepEqual(results(), ['refunded', 'admitted']);
});

test('typed codes skip the repeat window and wait their turn', async () => {
  const { venue, phone, results } = await atDoor();
  phone.call(codeTyped, 'GUEST-1');
  await venue.time.advance(100);
  for (const text of ['GUEST-1', 'NO-SUCH', 'GUEST-2']) phone.call(codeTyped, text);
  await venue.time.advance(7000);
  assert.deepEqual(results(), ['admitted', 'duplicate', 'unknown', 'admitted']);
  assert.deepEqual(phone.tones, ['admit', 'duplicate', 'reject', 'admit']);
});

test("the last guest's green is gone while the server is asked about the next", async () => {
  const { show, phone } = await atDoor();
  await show(['GUEST-1'], 500);
  phone.fail('/validate', FAULTS.replyLate);
  await show(['GUEST-2'], 100);
  assert.deepEqual([selectCard(phone.state), selectChecking(phone.state)], [null, true]);
});

for (const [name, fault] of Object.entries({ 'an unknown code': undefined, ...FAULTS })) {
  test(`the next valid ticket is green after ${name}`, async () => {
    const { show, phone } = await atDoor();
    phone.fail('/validate', fault);
    await show(['NO-SUCH-TICKET'], 600);
    await show(['GUEST-1'], 9000);
    assert.equal(phone.cards[0].result, 'unknown');
    assert.deepEqual(phone.tones, ['reject', 'admit']);
  });
}

test('a failed tone holds up no decision', async () => {
  const { show, phone, results } = await atDoor();
  phone.play = () => assert.fail('No speaker');
  await show(['GUEST-1'], 300);
  await show(['GUEST-2'], 300);
  assert.deepEqual(results(), ['admitted', 'admitted']);
});

for (const stray of ['ORDER-1234567', 'https://example.com/advert', 'EV:other|GUEST-5', '12']) {
  test(`a ticket beside ${stray} is green only, whichever is seen first`, async () => {
    for (const first of [[stray], ['GUEST-1'], [stray, 'GUEST-1']]) {
      const { show, results } = await atDoor();
      await show(first, 300);
      await show(['GUEST-1', stray], 1000);
      await show([stray], 1400);
      await show([], 6000);
      assert.deepEqual(results(), ['admitted']);
    }
  });
}

test('a code that was beside a ticket gets its own card once it has been away', async () => {
  const { show, results } = await atDoor();
  await show(['GUEST-1', 'ORDER-1234567'], 500);
  await show([], 3000);
  await show(['ORDER-1234567'], 600);
  assert.deepEqual(results(), ['admitted', 'unknown']);
});

test('a ticket whose sale is heard while it is in view is green', async () => {
  const { show, results, venue } = await atDoor();
  await show(['SOLD-LATE'], 200);
  await venue.sell({ code: 'SOLD-LATE' });
  await show(['SOLD-LATE'], 1000);
  assert.deepEqual(results(), ['admitted']);
});

test('a listed ticket replaces an Unknown card at once', async () => {
  const { show, phone } = await atDoor();
  await show(['ORDER-1234567'], 600);
  await show(['ORDER-1234567', 'GUEST-1'], 5000);
  assert.deepEqual(phone.tones, ['reject', 'admit']);
  assert.equal(phone.cards[1].at - phone.cards[0].at, 100);
});

for (const [name, read] of Object.entries({
  typed: codeTyped,
  seen: (store, text) => codesRead(store, [text]),
})) {
  test(`the same code ${name} again during a hanging check is that one scan`, async () => {
    const { venue, phone, results } = await atDoor();
    phone.network = () => FAULTS.requestLost;
    phone.call(read, 'GUEST-1');
    await venue.time.advance(1500);
    phone.call(read, 'GUEST-1');
    await venue.time.advance(8000);
    assert.deepEqual(results(), ['provisional']);
  });

  test(`the same code ${name} just after a slow green leaves it its 2 s`, async () => {
    const { venue, phone } = await atDoor();
    phone.network = () => FAULTS.requestLost;
    phone.call(read, 'GUEST-1');
    await venue.time.advance(3500);
    phone.call(read, 'GUEST-1');
    await venue.time.advance(1400);
    assert.equal(selectCard(phone.state).result, 'provisional');
  });
}

test('an Unknown card shows the text that was typed, but not what the camera read', async () => {
  const { show, phone } = await atDoor();
  assert.equal((await phone.scan(' guest-x ')).typedText, 'guest-x');
  await show([], 1000);
  await show(['guest-2'], 600);
  assert.deepEqual([phone.cards[1].result, phone.cards[1].typedText], ['unknown', undefined]);
});

test('the last scan outlives its card, and says when its code is still or again in view', async () => {
  const { show, phone } = await atDoor();
  const line = () => {
    const { scan, inView } = selectLastScan(phone.state);
    return [scan.holderName, inView];
  };
  await show(['GUEST-1'], 2500);
  assert.deepEqual([selectCard(phone.state), line()], [null, ['Guest 1', 'still']]);
  await show([], 1500);
  assert.deepEqual(line(), ['Guest 1', null]);
  await show(['GUEST-1'], 300);
  assert.deepEqual(line(), ['Guest 1', 'again']);
  await show(['GUEST-2'], 100);
  assert.deepEqual(line(), ['Guest 2', null]);
});

inEveryState(
  'a ticket in view is not spent again after its undo, until it has left',
  async (door) => {
    const { show, phone, results, venue } = door;
    await show(['GUEST-1'], 2500);
    phone.call(cameraRuns, false);
    await venue.time.advance(4000);
    await phone.do(undoScan, phone.cards[0].scanId);
    await venue.time.advance(60_000);
    phone.call(cameraRuns, true);
    await show([], 800);
    await show(['GUEST-1'], 5000);
    assert.deepEqual(results(), ['green']);
    await show([], 3000);
    await show(['GUEST-1'], 100);
    assert.deepEqual(results(), ['green', 'green']);
  },
);

test('a repeat window runs on once the camera is back, also with no code in view', async () => {
  const { show, phone, results, venue } = await atDoor();
  await show(['GUEST-1'], 100);
  phone.call(cameraRuns, false);
  await venue.time.advance(4000);
  phone.call(cameraRuns, true);
  await venue.time.advance(3000);
  await show(['GUEST-1'], 100);
  assert.deepEqual(results(), ['admitted', 'duplicate']);
});

inEveryState('a false ticket that overlaps the last guest’s gets its card', async (door) => {
  const { show, results, cue, gaps } = door;
  await show(['GUEST-1'], 500);
  await show(['GUEST-1', 'FORGED-1'], 300);
  await show(['FORGED-1'], 700);
  assert.deepEqual([results(), cue()], [['green'], 'waiting']);
  await show(['FORGED-1'], 4000);
  assert.deepEqual([results(), cue(), gaps()], [['green', 'unknown'], null, [2200]]);
});

inEveryState(
  'a ticket that overlaps one of another order gets its own card',
  async ({ show, names, choice }) => {
    await show(['GUEST-1'], 500);
    await show(['GUEST-1', 'GUEST-2'], 1500);
    await show(['GUEST-2'], 500);
    assert.deepEqual([names(), choice()], [['Guest 1', 'Guest 2'], null]);
  },
  { tickets: guests(3).map((guest) => ({ ...guest, order: guest.code })) },
);

test('a ticket that is only glimpsed beside the last guest’s is listed, unspent', async () => {
  const { show, names, options } = await atDoor();
  await show(['GUEST-1'], 500);
  await show(['GUEST-1', 'GUEST-2'], 100);
  await show([], 10_000);
  assert.deepEqual([names(), options()[1].status], [['Guest 1'], 'open']);
});

inEveryState('a copy that is held up after the next guest is a duplicate', async (door) => {
  const { show, results, cue } = door;
  await show(['GUEST-1'], 600);
  await show(['GUEST-2'], 600);
  await show(['GUEST-1'], 300);
  assert.equal(cue(), 'waiting');
  await show(['GUEST-1'], 9000);
  assert.deepEqual([results(), cue()], [['green', 'green', 'duplicate'], null]);
});

inEveryState('a ticket’s order barcode never cuts its green short', async (door) => {
  const { show, results, gaps } = door;
  await show(['GUEST-1'], 300);
  await show(['GUEST-1', 'ORDER-1234567'], 100);
  await show(['ORDER-1234567'], 700);
  await show([], 4000);
  assert.deepEqual(results(), ['green']);
  await show(['GUEST-2'], 300);
  await show(['ORDER-7654321'], 3000);
  assert.deepEqual([results(), gaps()[1]], [['green', 'green', 'unknown'], 2000]);
});

test('after a card is tapped away, a false ticket is not taken for its order barcode', async () => {
  const { show, phone, results } = await atDoor();
  await show(['GUEST-1'], 300);
  phone.call(closeCard);
  await show(['FORGED-1'], 600);
  assert.deepEqual(results(), ['admitted', 'unknown']);
});

test('a false ticket that is alone for a second after sharing a frame is asked for again', async () => {
  const { show, cue } = await atDoor();
  await show(['GUEST-1', 'FORGED-1'], 300);
  await show(['FORGED-1'], 1000);
  await show([], 1000);
  assert.equal(cue(), 'missed');
  await show([], 7000);
  assert.equal(cue(), null);
});

for (const [code, result] of [
  ['GUEST-1', 'green'],
  ['FORGED-1', 'unknown'],
]) {
  inEveryState(`${code}, shown for a second during a red card, waits its turn`, async (door) => {
    const { show, results, cue } = door;
    await show(['REFUNDED'], 100);
    await show([], code === 'GUEST-1' ? 0 : 1000);
    await show([code], 800);
    assert.equal(cue(), 'waiting');
    await show([], 2000);
    assert.deepEqual([results(), cue()], [['refunded', result], null]);
  });
}

test('a ticket that is shown for a second during a slow answer waits its turn', async () => {
  const { show, phone, names } = await atDoor();
  phone.network = () => FAULTS.requestLost;
  await show(['GUEST-1'], 300);
  await show(['GUEST-2'], 1000);
  await show([], 4000);
  assert.deepEqual(names(), ['Guest 1', 'Guest 2']);
});

test('a ticket that was lowered long before its turn is asked for again, unspent', async () => {
  const { show, phone, results, cue } = await atDoor();
  phone.network = () => FAULTS.requestLost;
  phone.call(codeTyped, 'REFUNDED');
  phone.call(codeTyped, 'NO-SUCH');
  await show(['GUEST-2'], 1000);
  await show([], 7000);
  assert.deepEqual([results(), cue()], [['refunded', 'unknown'], 'missed']);
  await show(['GUEST-2'], 100);
  assert.deepEqual([results()[2], cue()], ['provisional', null]);
});

inEveryState('twenty guests of 1.4 s each get twenty cards, also the false', async (door) => {
  const { show, results, phone } = door;
  const isFalse = (n) => [3, 8, 9, 15].includes(n);
  for (const [n, { code }] of guests(20).entries())
    await show([isFalse(n) ? `FORGED-${n}` : code], 1400);
  await show([], 3000);
  assert.deepEqual(
    results(),
    guests(20).map((_, n) => (isFalse(n) ? 'unknown' : 'green')),
  );
  assert.equal(phone.rows.length, 20);
});

test('an Unknown card keeps its time before a ticket that shares no frame with it', async () => {
  const { show, results, gaps } = await atDoor();
  await show(['FORGED-1'], 800);
  await show(['GUEST-1'], 3000);
  assert.deepEqual([results(), gaps()], [['unknown', 'admitted'], [2000]]);
});

for (const [name, meanwhile] of Object.entries({
  'the ticket had been lowered': { lowered: 1000 },
  'another guest was admitted': { act: (phone) => phone.call(admitGuest, 'GUEST-2') },
  'the volunteer was in Find': { act: (phone) => phone.call(searchOpened) },
})) {
  test(`a copy is a duplicate after 20 s with no camera, if ${name}`, async () => {
    const { show, phone, venue, results } = await atDoor();
    await show(['GUEST-1'], 500);
    await show([], meanwhile.lowered ?? 0);
    phone.call(cameraRuns, false);
    meanwhile.act?.(phone);
    await venue.time.advance(20_000);
    phone.call(cameraRuns, true);
    await show(['GUEST-1'], 100);
    assert.equal(results().at(-1), 'duplicate');
  });
}

inEveryState(
  'a reader that is pulled twice, or follows the camera, gives one card',
  async (door) => {
    const { show, phone, results } = door;
    async function pull(code, pause) {
      phone.call(readerScanned, code);
      await show([], pause);
    }
    await pull('GUEST-1', 600);
    await pull('GUEST-1', 300);
    assert.equal(selectLastScan(phone.state).inView, 'again');
    await show(['GUEST-2'], 500);
    await pull('GUEST-2', 500);
    assert.deepEqual(results(), ['green', 'green']);
    await pull('GUEST-1', 3000);
    await pull('GUEST-1', 100);
    assert.deepEqual(results().slice(2), ['duplicate', 'duplicate']);
  },
);

inEveryState(
  'a reader’s keys are not joined to half a typed code, unless they complete it',
  async (door) => {
    const { show, phone, names } = door;
    phone.call(readerScanned, 'GUEST-2', 'GUESGUEST-2');
    phone.call(readerScanned, 'UEST-13', 'GUEST-13');
    await show([], 1000);
    assert.deepEqual(names(), ['Guest 2', 'Guest 13']);
  },
);

const UUID = '3f2b8c1e-9d4a-4c6b-8e2f-7a1d5c9b0e43';
const tickets = [
  ...guests(3),
  ...[UUID, 'MixedCase', 'TWIN-A', 'Twin-A'].map((code) => ({ code, holderName: code })),
];

inEveryState(
  'a code with a reader’s prefix, a suffix or another case is the one ticket that fits',
  async ({ phone, results, names }) => {
    for (const text of [
      '\\000001GUEST-1',
      `${UUID}-01`,
      'guest-2',
      'MIXEDCASE',
      'Twin-A',
      'twin-a',
    ])
      await phone.scan(text);
    assert.deepEqual(names(), ['Guest 1', UUID, 'Guest 2', 'MixedCase', 'Twin-A', undefined]);
    assert.deepEqual(results(), [...Array(5).fill('green'), 'unknown']);
  },
  { tickets, barcode: '{code}-*' },
);

for (const [way, read] of Object.entries({
  camera: (store, text) => codesRead(store, [text]),
  reader: readerScanned,
  keyboard: codeTyped,
})) {
  test(`an invitation that comes by ${way} is offered, and its secret is stored nowhere`, async () => {
    const { show, phone } = await atDoor();
    phone.call(read, 'https://door.test/#invite=SECRET-OF-A-SLIP');
    await show([], 2000);
    assert.equal(phone.state.account.invitation.invite, 'SECRET-OF-A-SLIP');
    assert.deepEqual([phone.cards, phone.rows], [[], []]);
    assert.doesNotMatch(JSON.stringify([...phone.disk.values, phone.requests]), /SECRET/);
  });
}

test('a ticket beside an invitation is only a ticket', async () => {
  const { show, phone, results } = await atDoor();
  await show(['https://door.test/#invite=SECRET-OF-A-SLIP', 'GUEST-1'], 4000);
  assert.deepEqual([results(), phone.state.account.invitation], [['admitted'], null]);
});
