/**
 * Seeded steps on both sides of a series. After each, our verdicts on the ticket that it touched equal
 * pretix's own: the server's, and those from a phone's list, now and at a later time.
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addOnFor } from '../../rules/policy.js';
import { doorRulesOf, judgeTicket } from '../../rules/verdict.js';
import { findSessionRules } from '../../server/db/access.js';
import { findTickets } from '../../server/db/tickets.js';
import { asJudged } from '../../src/redux/services/tickets/listedTicket.js';
import { HOUR, iso, MINUTE } from '../server/harness.js';
import { anyRules } from './pretix/anyRules.js';
import { NEEDS_PRETIX, startPretix } from './pretix/server.js';
import { openShop } from './pretix/shop.js';
import { openOffice } from './support.js';

const STEPS = Number(process.env.STEPS ?? 1000);
const SEED = Number(process.env.SEED ?? 1);
/** Steps fall on the newest few tickets, so that each has a long story. */
const IN_PLAY = 6;

/** What a door may say for each of pretix's answers. It looks at a ticket's status first. */
const OURS_FOR = {
  ok: ['admitted'],
  already_redeemed: ['duplicate'],
  rules: ['rule'],
  ambiguous: ['rule', 'revoked', 'unpaid', 'void'],
  product: ['wrong_door', 'unpaid'],
  canceled: ['void'],
  unpaid: ['unpaid'],
  blocked: ['revoked'],
  revoked: ['replaced'],
  invalid: ['replaced', 'void', 'unknown'],
};

/** @param {(code: string) => Promise<object | undefined> | object | undefined} find */
async function verdictOf(code, find, door, at) {
  const main = await find(code);
  if (!main) return 'unknown';
  const addOn = addOnFor(main, door.policy, at);
  const { reason, outcome } = judgeTicket((addOn && (await find(addOn))) || main, door, at);
  return reason ?? outcome;
}

/** A door with the list that its phone would have, which follows the server by its changes. */
async function openDoor(event, doorLabel) {
  const phone = await event.phone(doorLabel);
  const list = new Map();
  let { cursor } = (await phone.snapshot()).body;
  async function catchUp() {
    const path = `/sessions/${phone.sessionId}/changes?after=${encodeURIComponent(cursor)}`;
    const { body } = await phone.call('GET', path);
    for (const listed of body.tickets) list.set(listed.code, asJudged(listed));
    cursor = body.cursor;
    return body.more ? catchUp() : doorRulesOf(body.assignment);
  }
  return { ...phone, eventId: event.id, list, catchUp };
}

test(`our verdict equals pretix's after each of ${STEPS} steps`, NEEDS_PRETIX, async (t) => {
  const pretix = await startPretix();
  t.after(() => pretix.stop());
  const [shop, office] = [await openShop(pretix.url, { has_subevents: true }), await openOffice(t)];
  const start = Date.now();
  const dates = [
    await shop.addDate(start, {
      date_to: iso(start + 30 * HOUR),
      date_admission: iso(start - HOUR),
    }),
    await shop.addDate(start + 40 * HOUR),
  ];
  const workshop = await shop.addProduct('Workshop', { admission: false });
  for (const subevent of dates)
    await shop.addQuota({ subevent, items: [shop.regular, shop.vip, workshop] });
  const tonight = (name, more) => shop.addList(name, { subevent: dates[0], ...more });
  const lists = {
    Stalls: await tonight('Stalls'),
    Lounge: await tonight('Lounge', { limit_products: [shop.vip], allow_multiple_entries: true }),
    Dinner: await tonight('Dinner', { allow_entry_after_exit: false }),
    Workshop: await tonight('Workshop', { limit_products: [workshop], addon_match: true }),
    Festival: await tonight('Festival', { allow_multiple_entries: true }),
    // For all dates.
    Entrance: shop.list,
  };
  await shop.api('PATCH', `checkinlists/${shop.list}/`, { allow_multiple_entries: true });
  const { events } = await office.connect('door-token', 'pretix', shop.address);
  const doors = {};
  for (const event of events) {
    if ((await event.doors()).length > 1)
      await office.checkin('session', 'add', event.id, 'Way out', '--exit');
    for (const { doorLabel } of await event.doors())
      doors[doorLabel] = await openDoor(event, doorLabel);
  }

  const ruleSets = fc.sample(anyRules(start, [shop.regular, shop.vip]), {
    seed: SEED,
    numRuns: STEPS + 2,
  });
  const changeRules = (door) =>
    shop.api('PATCH', `checkinlists/${lists[door]}/`, { rules: ruleSets.pop() });
  for (const door of ['Festival', 'Entrance']) await changeRules(door);
  await events[0].sync();

  const seen = {};
  let story;
  function expectSame(said, ours, where) {
    assert.ok(
      OURS_FOR[said]?.includes(ours),
      `${story}: pretix says ${said}, and we say ${ours} ${where}.`,
    );
    seen[said] = (seen[said] ?? 0) + 1;
  }
  async function compare(secret, name, at) {
    const { eventId, sessionId, list, catchUp } = doors[name];
    const said = await shop.scan(secret, lists[name], { simulate: true, datetime: iso(at) });
    const stored = async (code) => (await findTickets(office.db, eventId, [code]))[0];
    const [onServer, onPhone] = [await findSessionRules(office.db, sessionId), await catchUp()];
    const where = `at ${name}, ${iso(at)}, by ${JSON.stringify(onServer.policy.logic)}`;
    expectSame(said, await verdictOf(secret, stored, onServer, at), where);
    expectSame(
      said,
      await verdictOf(secret, (code) => list.get(code), onPhone, at),
      `offline ${where}`,
    );
  }

  const tickets = [];
  const onOrder = (ticket, action) =>
    shop.api('POST', `orders/${ticket.order}/${action}/`, { send_email: false, force: true });
  const onPosition = (ticket, action, body) =>
    shop.api('POST', `orderpositions/${ticket.id}/${action}/`, body);
  const scanHere = async (ticket, door) => {
    const scan = doors[door].scan(ticket.secret);
    const { outcome, reason = outcome } = (await doors[door].validate(scan)).body;
    if (lists[door]) {
      const ours = reason.replace('other_event', 'unknown');
      const ask = (datetime) => shop.scan(ticket.secret, lists[door], { simulate: true, datetime });
      const [answeredAt, said] = [iso(Date.now()), await ask(scan.scannedAt)];
      // A rule's time may have passed while the scan was on its way.
      expectSame(
        OURS_FOR[said].includes(ours) ? said : await ask(answeredAt),
        ours,
        `live at ${door}`,
      );
    }
    if (outcome === 'admitted') ticket.undo = () => doors[door].undo(scan);
  };
  const scanThere = async (ticket, door, type) => {
    const nonce = randomUUID();
    if ((await shop.scan(ticket.secret, lists[door], { nonce, type })) === 'ok')
      ticket.undo = () => shop.annul(nonce, lists[door]);
  };
  const ruled = (door) => (door === 'Entrance' ? door : 'Festival');

  /** Each with its weight. */
  const ACTIONS = {
    sale: [2, null],
    'cancellation or payment': [
      1,
      async (ticket) => {
        await onOrder(
          ticket,
          ticket.isPaid ? 'mark_canceled' : ticket.isPaid === null ? 'mark_paid' : 'reactivate',
        );
        ticket.isPaid = !ticket.isPaid;
      },
    ],
    block: [
      1,
      async (ticket) => {
        await onPosition(ticket, ticket.isBlocked ? 'remove_block' : 'add_block', {
          name: 'api:test',
        });
        ticket.isBlocked = !ticket.isBlocked;
      },
    ],
    'new secret': [
      1,
      async (ticket) => {
        ticket.oldSecret = ticket.secret;
        ticket.secret = (await onPosition(ticket, 'regenerate_secrets')).secret;
      },
    ],
    'new rules': [2, (_, door) => changeRules(ruled(door))],
    // Enough of them that the older ones become a summary.
    'earlier visits': [
      2,
      async (ticket, door, number) => {
        for (let visit = 1; visit <= 5; visit++) {
          const datetime = iso(start - (1 + ((number * visit * 37) % 4000)) * MINUTE);
          const type = (number + visit) % 4 ? 'entry' : 'exit';
          await shop.scan(ticket.secret, lists[ruled(door)], { force: true, datetime, type });
        }
      },
    ],
    'entry here': [8, scanHere],
    'exit here': [3, (ticket) => scanHere(ticket, 'Way out')],
    'entry there': [6, (ticket, door) => scanThere(ticket, door, 'entry')],
    'exit there': [3, (ticket, door) => scanThere(ticket, door, 'exit')],
    undo: [3, (ticket) => ticket.undo?.()],
  };
  async function sell(number) {
    const isPaid = number % 7 > 0;
    const subevent = dates[Number(number % 5 === 0)];
    const addOns = [2, 3]
      .slice(0, number % 3)
      .map((positionid) => ({ item: workshop, addon_to: 1, positionid, subevent }));
    const [position] = await shop.sell(
      [{ item: number % 2 ? shop.vip : shop.regular, positionid: 1, subevent }, ...addOns],
      { status: isPaid ? 'p' : 'n' },
    );
    tickets.unshift({ ...position, isPaid: isPaid || null });
    return tickets[0];
  }

  const names = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));
  const steps = fc.sample(
    fc.noBias(
      fc.tuple(fc.constantFrom(...names), fc.constantFrom(...Object.keys(lists)), fc.nat(9999)),
    ),
    { seed: SEED, numRuns: STEPS },
  );
  for (const [index, [name, door, number]] of steps.entries()) {
    story = `Step ${index + 1} of seed ${SEED}, ${name} at ${door}`;
    const isSale = name === 'sale' || tickets.length === 0;
    const ticket = isSale
      ? await sell(number)
      : tickets[number % Math.min(IN_PLAY, tickets.length)];
    if (!isSale) await ACTIONS[name][1](ticket, door, number);
    await events[0].sync({ isThorough: name === 'new rules' });
    await compare(ticket.secret, door, Date.now());
    await compare(ticket.secret, ruled(door), Date.now() + (number % 3000) * MINUTE);
    if (name === 'new secret' && !isSale) await compare(ticket.oldSecret, door, Date.now());
  }

  story = 'At the end';
  await events[0].sync();
  for (const ticket of tickets) {
    for (const door of Object.keys(lists)) await compare(ticket.secret, door, Date.now());
    const ours = await Promise.all(events.map((event) => event.ticket(ticket.secret)));
    const entries = ours.flatMap((one) => one?.entries ?? []);
    assert.equal(entries.length, (await shop.checkins(ticket)).length);
  }
  const summaries = [...doors.Entrance.list.values(), ...doors.Festival.list.values()].filter(
    ({ entries }) => entries.some(({ folds }) => folds?.spans),
  );
  t.diagnostic(JSON.stringify({ ...seen, summaries: summaries.length }));
  if (STEPS < 1000) return;
  assert.ok(summaries.length > 0, 'No ticket had a summary.');
  for (const said of Object.keys(OURS_FOR).filter((word) => word !== 'revoked'))
    assert.ok(seen[said] >= STEPS / 100, `Too few steps gave ${said}.`);
});
