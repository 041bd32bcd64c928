import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codesRead } from '../../src/redux/scan/frames.js';
import { closeCard, codeTyped } from '../../src/redux/scan/pacing.js';
import { selectCard, selectChecking, selectLastScan } from '../../src/redux/scan/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { guests, openVenue } from '../support/venue.js';

async function atDoor(settings) {
  const venue = await openVenue({
    tickets: [...guests(20), { code: 'REFUNDED', status: 'refunded' }],
  });
  const phone = await venue.openDoor(settings);
  return {
    venue,
    phone,
    results: () => phone.cards.map(({ result }) => result),
    /** Holds codes in front of the camera, at ten frames a second. */
    async show(texts, duration) {
      for (let held = 0; held < duration; held += 100) {
        phone.dispatch(codesRead(texts));
        await venue.time.advance(100);
      }
    },
  };
}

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

test('green gives way after 0.4 s, red after 2 s, and all codes on a sheet are decided', async () => {
  const { show, phone } = await atDoor();
  await show(['GUEST-1', 'REFUNDED', 'GUEST-2'], 5000);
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
  phone.dispatch(closeCard());
  await show(['GUEST-1'], 100);
  assert.deepEqual(results(), ['refunded', 'admitted']);
});

test('typed codes skip the repeat window and wait their turn', async () => {
  const { venue, phone, results } = await atDoor();
  phone.dispatch(codeTyped('GUEST-1'));
  await venue.time.advance(100);
  for (const text of ['GUEST-1', 'NO-SUCH', 'GUEST-2']) phone.dispatch(codeTyped(text));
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
  await show(['GUEST-1', 'GUEST-2'], 600);
  assert.deepEqual(results(), ['admitted', 'admitted']);
});

for (const stray of ['ORDER-1234567', 'https://example.com/advert', 'EV:other|GUEST-5', '12']) {
  test(`a ticket beside ${stray} is green only, whichever is seen first`, async () => {
    for (const first of [[stray], ['GUEST-1'], [stray, 'GUEST-1']]) {
      const { show, results } = await atDoor();
      await show(first, 300);
      await show(['GUEST-1', stray], 1000);
      await show([stray], 6000);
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

test('with no list, both tickets on a sheet are decided', async () => {
  const network = ({ url }) => (url.endsWith('/snapshot') ? FAULTS.serverError : undefined);
  const { show, results } = await atDoor({ network });
  await show(['GUEST-1', 'GUEST-2'], 1000);
  assert.deepEqual(results(), ['admitted', 'admitted']);
});

test('a listed ticket replaces an Unknown card at once', async () => {
  const { show, phone } = await atDoor();
  await show(['ORDER-1234567'], 600);
  await show(['ORDER-1234567', 'GUEST-1'], 5000);
  assert.deepEqual(phone.tones, ['reject', 'admit']);
  assert.equal(phone.cards[1].at - phone.cards[0].at, 100);
});

for (const [name, read] of Object.entries({ typed: codeTyped, seen: (t) => codesRead([t]) })) {
  test(`the same code ${name} again during a hanging check is that one scan`, async () => {
    const { venue, phone, results } = await atDoor();
    phone.network = () => FAULTS.requestLost;
    phone.dispatch(read('GUEST-1'));
    await venue.time.advance(1500);
    phone.dispatch(read('GUEST-1'));
    await venue.time.advance(8000);
    assert.deepEqual(results(), ['provisional']);
  });

  test(`the same code ${name} just after a slow green leaves it its 2 s`, async () => {
    const { venue, phone } = await atDoor();
    phone.network = () => FAULTS.requestLost;
    phone.dispatch(read('GUEST-1'));
    await venue.time.advance(3500);
    phone.dispatch(read('GUEST-1'));
    await venue.time.advance(1400);
    assert.equal(selectCard(phone.state).result, 'provisional');
  });
}

test('an Unknown card shows the text that was typed, but not what the camera read', async () => {
  const { show, phone } = await atDoor();
  assert.equal((await phone.scan(' guest-1 ')).typedText, 'guest-1');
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
