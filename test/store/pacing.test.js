import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closeCard, codesRead, codeTyped } from '../../src/redux/scan/pacing.js';
import { FAULTS } from '../support/fakeDevice.js';
import { guests, openVenue } from '../support/venue.js';

async function atDoor() {
  const venue = await openVenue({ tickets: guests(20) });
  const phone = await venue.openDoor();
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
  await show(['GUEST-1', 'NO-SUCH-TICKET', 'GUEST-2'], 5000);
  assert.deepEqual(
    phone.cards.map(({ result, at }) => [result, at - phone.cards[0].at]),
    [
      ['admitted', 0],
      ['unknown', 400],
      ['admitted', 2400],
    ],
  );
});

test('each card has its own 2 s', async () => {
  const { show, phone } = await atDoor();
  await show(['GUEST-1'], 1500);
  await show(['GUEST-2'], 1900);
  assert.equal(phone.state.scans.card.holderName, 'Guest 2');
  await show([], 100);
  assert.equal(phone.state.scans.card, null);
});

test('a tap on a red card lets the next code through', async () => {
  const { show, phone, results } = await atDoor();
  await show(['NO-SUCH-TICKET'], 100);
  phone.dispatch(closeCard());
  await show(['GUEST-1'], 100);
  assert.deepEqual(results(), ['unknown', 'admitted']);
});

test('typed codes skip the repeat window and wait their turn', async () => {
  const { venue, phone, results } = await atDoor();
  for (const text of ['GUEST-1', 'GUEST-1', 'NO-SUCH', 'GUEST-2']) phone.dispatch(codeTyped(text));
  await venue.time.advance(5000);
  assert.deepEqual(results(), ['admitted', 'duplicate', 'unknown', 'admitted']);
  assert.deepEqual(phone.tones, ['admit', 'duplicate', 'reject', 'admit']);
});

test("the last guest's green is gone while the server is asked about the next", async () => {
  const { show, phone } = await atDoor();
  await show(['GUEST-1'], 500);
  phone.fail('/validate', FAULTS.replyLate);
  await show(['GUEST-2'], 100);
  assert.deepEqual([phone.state.scans.card, phone.state.scans.checking], [null, true]);
});

for (const [name, fault] of Object.entries({ 'an unknown code': undefined, ...FAULTS })) {
  test(`the next valid ticket is green after ${name}`, async () => {
    const { show, phone } = await atDoor();
    phone.fail('/validate', fault);
    await show(['NO-SUCH-TICKET'], 100);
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
