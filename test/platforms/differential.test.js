/** Seeded steps on both sides. After each, our verdicts on the ticket that it touched equal pretix's own. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { findEvent } from '../../server/db/events.js';
import { findTickets } from '../../server/db/tickets.js';
import { inspectTicket } from '../../server/domain/tickets/tickets.js';
import { NEEDS_PRETIX, startPretix } from './pretix/server.js';
import { openShop } from './pretix/shop.js';
import { openOffice } from './support.js';

const STEPS = Number(process.env.STEPS ?? 1000);
const SEED = Number(process.env.SEED ?? 1);
/** Steps fall on the newest few tickets, so that each has a long story. */
const IN_PLAY = 6;

/** What a door may say for each of pretix's answers. */
const OURS_FOR = {
  ok: ['admitted'],
  already_redeemed: ['duplicate'],
  product: ['wrong_door', 'void'],
  canceled: ['void'],
  unpaid: ['void'],
  blocked: ['revoked'],
  revoked: ['revoked'],
  invalid: ['revoked', 'void'],
};

test(`our verdict equals pretix's after each of ${STEPS} steps`, NEEDS_PRETIX, async (t) => {
  const pretix = await startPretix();
  t.after(() => pretix.stop());
  const [shop, office] = [await openShop(pretix.url), await openOffice(t)];
  const lists = {
    Entrance: shop.list,
    Lounge: await shop.addList('Lounge', {
      limit_products: [shop.vip],
      allow_multiple_entries: true,
    }),
    Dinner: await shop.addList('Dinner', { allow_entry_after_exit: false }),
  };
  const event = await office.connect('door-token', 'pretix', shop.address);
  await office.checkin('session', 'add', event.id, 'Way out', '--exit');
  const phones = {};
  for (const { doorLabel } of await event.doors()) phones[doorLabel] = await event.phone(doorLabel);
  const stored = await findEvent(office.db, event.id);

  const tickets = [];
  const onOrder = (ticket, action) =>
    shop.api('POST', `orders/${ticket.order}/${action}/`, { send_email: false, force: true });
  const onPosition = (ticket, action, body) =>
    shop.api('POST', `orderpositions/${ticket.id}/${action}/`, body);
  const scanHere = async (ticket, door) => {
    const scan = phones[door].scan(ticket.secret);
    if ((await phones[door].validate(scan)).body.outcome === 'admitted')
      ticket.undo = () => phones[door].undo(scan);
  };
  const scanThere = async (ticket, door, type) => {
    const nonce = randomUUID();
    if ((await shop.scan(ticket.secret, lists[door], { nonce, type })) === 'ok')
      ticket.undo = () => shop.annul(nonce, lists[door]);
  };

  /** Each with its weight. */
  const ACTIONS = {
    sale: [3, null],
    'cancellation or payment': [
      2,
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
      2,
      async (ticket) => {
        ticket.oldSecret = ticket.secret;
        ticket.secret = (await onPosition(ticket, 'regenerate_secrets')).secret;
      },
    ],
    'entry here': [6, scanHere],
    'exit here': [3, (ticket) => scanHere(ticket, 'Way out')],
    'entry there': [6, (ticket, door) => scanThere(ticket, door, 'entry')],
    'exit there': [3, (ticket, door) => scanThere(ticket, door, 'exit')],
    undo: [3, (ticket) => ticket.undo?.()],
  };
  async function sell(number) {
    const isPaid = number % 5 > 0;
    const [position] = await shop.sell([{ item: number % 2 ? shop.vip : shop.regular }], {
      status: isPaid ? 'p' : 'n',
    });
    tickets.unshift({ ...position, isPaid: isPaid || null });
    return tickets[0];
  }

  const seen = {};
  async function compare(secret, doors, story) {
    const [ticket] = await findTickets(office.db, event.id, [secret]);
    const { sessions } = await inspectTicket(office.db, stored, ticket, Date.now());
    const theirs = await Promise.all(
      doors.map((door) => shop.scan(secret, lists[door], { simulate: true })),
    );
    for (const [index, door] of doors.entries()) {
      const { reason, outcome } = sessions.find(({ doorLabel }) => doorLabel === door).ruling;
      const [ours, said] = [reason ?? outcome, theirs[index]];
      assert.ok(
        OURS_FOR[said].includes(ours),
        `${story}: at ${door} pretix says ${said}, and we say ${ours}.`,
      );
      seen[said] = (seen[said] ?? 0) + 1;
    }
  }

  const names = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));
  const doorNames = ['Entrance', ...Object.keys(lists)];
  const steps = fc.sample(
    fc.noBias(fc.tuple(fc.constantFrom(...names), fc.constantFrom(...doorNames), fc.nat(9999))),
    { seed: SEED, numRuns: STEPS },
  );
  for (const [index, [name, door, number]] of steps.entries()) {
    const isSale = name === 'sale' || tickets.length === 0;
    const ticket = isSale
      ? await sell(number)
      : tickets[number % Math.min(IN_PLAY, tickets.length)];
    if (!isSale) await ACTIONS[name][1](ticket, door);
    await event.sync({ isThorough: false });
    const story = `Step ${index + 1} of seed ${SEED}, ${name} at ${door}`;
    await compare(ticket.secret, [...new Set(['Entrance', door])], story);
    if (name === 'new secret' && !isSale) await compare(ticket.oldSecret, [door], story);
  }

  await event.sync();
  for (const ticket of tickets) {
    await compare(ticket.secret, Object.keys(lists), 'At the end');
    // Exits from a list that allows no return change no verdict, so they are not kept.
    const counted = (await shop.checkins(ticket)).filter(
      ({ type, list }) => type === 'entry' || list !== lists.Dinner,
    );
    assert.equal((await event.ticket(ticket.secret)).entries.length, counted.length);
  }
  t.diagnostic(JSON.stringify(seen));
  for (const said of [
    'ok',
    'already_redeemed',
    'product',
    'canceled',
    'unpaid',
    'blocked',
    'invalid',
  ])
    assert.ok(seen[said] >= STEPS / 100, `Too few steps gave ${said}.`);
});
