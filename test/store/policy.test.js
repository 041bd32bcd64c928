/** A platform's list at a phone's door, and the evidence that a replaced code leaves. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { savePolicies } from '../../server/db/sessions.js';
import { reissueTicket } from '../../server/domain/tickets/guests.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { offsetsOf } from '../../server/platforms/pretix/lists.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { openVenue } from '../support/venue.js';

const HOUR = 3_600_000;
const push = (venue, ...tickets) =>
  venue.time.hold(
    applyTickets(venue.db, venue.eventId, tickets, { source: 'platform', now: venue.time.now }),
  );

/** Runs a test online and offline. Either way, the server must agree with every card. */
function bothWays(name, { policy, tickets, doors }, check) {
  for (const radio of [true, false]) {
    test(`${name}, ${radio ? 'online' : 'offline'}`, async () => {
      const venue = await openVenue({ tickets: [], doors });
      const row = { eventId: venue.eventId, checkpoint: '', policy: JSON.stringify(policy) };
      await venue.db.transaction((tx) => savePolicies(tx, [row]));
      await push(venue, ...tickets(venue.time.now()));
      const phone = await venue.openDoor();
      phone.setRadio(radio);
      const say = async (text) => {
        await venue.time.advance(6000);
        const { result, failure } = await phone.scan(text);
        return failure?.kind ?? result.replace('provisional', 'admitted');
      };
      await check({ venue, phone, say });
      await phone.reconnect();
      assert.deepEqual(new Set(phone.rows.map(syncStateOf)), new Set(['synced']));
    });
  }
}

bothWays(
  'a pass is refused once its entries are used, also when most are a summary',
  {
    policy: {
      logic: { '<': [{ var: 'entries_today' }, 15] },
      offsets: offsetsOf('Pacific/Auckland', [Date.UTC(2027)]),
    },
    tickets: () => [{ code: 'FESTIVAL' }],
    doors: { main: { reentry: true } },
  },
  async ({ say }) => {
    for (let entry = 0; entry < 15; entry++) assert.equal(await say('FESTIVAL'), 'admitted');
    assert.equal(await say('FESTIVAL'), 'today');
  },
);

const withAddOns = (...codes) =>
  JSON.stringify({ product: 1, addOns: codes.map((code) => ({ code, product: 2 })) });

bothWays(
  'a main ticket spends its one add-on, and cannot choose between two',
  {
    policy: { addOns: [2] },
    tickets: () => [
      { code: 'MAIN-ONE', platformFacts: withAddOns('ADD-ON-1') },
      { code: 'MAIN-TWO', platformFacts: withAddOns('ADD-ON-2', 'ADD-ON-3') },
      ...[1, 2, 3].map((n) => ({
        code: `ADD-ON-${n}`,
        ticketType: 'Workshop',
        platformFacts: '{"product":2}',
      })),
    ],
    doors: { main: { admits: ['Workshop'] } },
  },
  async ({ say }) => {
    const said = [];
    for (const code of ['MAIN-ONE', 'ADD-ON-1', 'MAIN-ONE', 'MAIN-TWO']) said.push(await say(code));
    assert.deepEqual(said, ['admitted', 'duplicate', 'duplicate', 'add_ons']);
  },
);

bothWays(
  'the main exit counts where the guest came in today',
  {
    policy: { exitsFollow: true },
    tickets: (now) => [
      {
        code: 'WEEKEND',
        entries: [
          { id: 'first', at: now - 24 * HOUR },
          { id: 'second', at: now - 2 * HOUR, checkpoint: 'Day 2' },
          { id: 'third', at: now - HOUR, checkpoint: 'Lounge' },
        ],
      },
    ],
    doors: { main: { exit: true } },
  },
  async ({ venue, phone, say }) => {
    assert.equal(await say('WEEKEND'), 'admitted');
    assert.equal(phone.cards[0].wasOutside, undefined);
    await phone.reconnect();
    assert.deepEqual(
      (await venue.scans()).map(({ checkpoint }) => checkpoint),
      ['Day 2'],
    );
  },
);

test('a code that is shown offline after it was replaced is the conflict, and the buyer gets in', async () => {
  const venue = await openVenue({ tickets: [] });
  await push(venue, { ref: '1', code: 'SELLERS', holderName: 'Sam Seller' });
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await push(venue, { ref: '1', code: 'BUYERS', holderName: 'Bea Buyer' });
  await venue.time.advance(60_000);
  assert.equal(await phone.result('SELLERS'), 'provisional');
  await phone.reconnect();

  const [{ code, reason, conflict }] = await venue.scans();
  assert.deepEqual([code, reason, conflict], ['SELLERS', 'replaced', 'let_in']);
  assert.equal(phone.rows[0].holderName, 'Sam Seller');
  assert.equal(await phone.result('BUYERS'), 'admitted');
});

test('a green from before two reissues spends the newest code', async () => {
  const venue = await openVenue({ tickets: [{ code: 'FIRST-CODE' }] });
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await phone.scan('FIRST-CODE');
  let code = 'FIRST-CODE';
  for (let reissue = 0; reissue < 2; reissue++) {
    await venue.time.advance(60_000);
    code = await venue.time.hold(
      reissueTicket(venue.db, { id: venue.eventId }, code, venue.time.now()),
    );
  }
  await phone.reconnect();
  assert.deepEqual(phone.rows.map(syncStateOf), ['synced']);
  assert.equal(await phone.result(code), 'duplicate');
});
