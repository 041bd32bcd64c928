/** Reads orders as tickets. A ticket is an order's position, and `ref` is its id. */
import { isoTime } from '../../domain/times.js';
import { eventPath, readResults } from './api.js';
import { toPassages } from './checkIns.js';

/** @import {Adapter, Link, PlatformTicket} from '../adapters.js' */
/** @import {Product, Shop} from './setUp.js' */

const POSITION_FIELDS =
  'id secret item variation subevent attendee_name addon_to seat canceled blocked valid_from valid_until checkins answers';
const ORDER_FIELDS = [
  ...'code status last_modified testmode require_approval valid_if_pending checkin_attention checkin_text'.split(
    ' ',
  ),
  'invoice_address.name',
  'invoice_address.company',
  ...POSITION_FIELDS.split(' ').map((field) => `positions.${field}`),
];

/** @type {Adapter['readPage']} */
export async function readPage(link, since, next) {
  const { client, place } = link;
  const query = {
    modified_since: since === null ? null : isoTime(since),
    // Among changes this filter would hide an order that has just moved to another date.
    subevent: since === null && link.shop().terms.forAllDates.length === 0 ? place.date : null,
    // An order that changes meanwhile moves to the front, so none slips between two pages.
    ordering: '-last_modified',
    include_canceled_positions: 'true',
    include: ORDER_FIELDS,
  };
  const page = await readResults(client, `${eventPath(place)}orders/`, query, next);
  const orders = page.results.filter((order) => !order.testmode);
  for (const { status, positions } of orders) {
    client.expect(typeof status === 'string' && Array.isArray(positions));
    for (const { id, secret, checkins } of positions)
      client.expect(id && typeof secret === 'string' && Array.isArray(checkins));
  }

  /** @type {Shop} */
  const { terms, dateIds, listIds } = link.shop();
  /** A date that is connected alone does not know the other dates' lists. */
  const isOurs = (/** @type {any} */ { subevent }) => !place.date || subevent === place.date;
  const isNew = (/** @type {any} */ position) =>
    !terms.products[position.item] ||
    (position.subevent && !dateIds.includes(String(position.subevent))) ||
    (isOurs(position) &&
      position.checkins.some((/** @type {any} */ { list }) => !listIds.includes(String(list))));
  if (orders.some(({ positions }) => positions.some(isNew))) await link.refresh();

  return {
    tickets: orders.flatMap((order) =>
      order.positions.map((/** @type {any} */ position) => toTicket(link, order, position)),
    ),
    next: page.next,
    share: page.share,
    asOf: client.time(page.headers.get('x-page-generated')),
  };
}

/** @type {NonNullable<Adapter['countOrders']>} */
export async function countOrders(client, place, before) {
  const { body } = await client.call(`${eventPath(place)}orders/`, {
    query: { created_before: isoTime(before), testmode: 'false', page_size: 1, include: 'code' },
  });
  client.expect(Number.isInteger(body.count));
  return { before, count: body.count };
}

/**
 * @param {Link} link
 * @param {any} order
 * @param {any} position
 * @returns {PlatformTicket}
 */
function toTicket(link, order, position) {
  const { client, place } = link;
  const ref = String(position.id);
  /** @type {Shop} */
  const { terms } = link.shop();
  const product = terms.products[position.item];
  client.expect(product);
  const date = position.subevent ?? null;
  const isOnOwnEvent = terms.forAllDates.includes(position.item) || date === place.date;
  const dateIds = [...(place.whole && date ? [String(date)] : []), ...(isOnOwnEvent ? [''] : [])];
  if (!product.isTicket || dateIds.length === 0) return { ref, status: 'void', dateIds: [] };

  /** @type {any[]} */
  const positions = order.positions;
  const main = positions.find(({ id }) => id === position.addon_to);
  const addOns = positions.filter((other) => other.addon_to === position.id && !other.canceled);
  const { name = '', company = '' } = order.invoice_address ?? {};
  const holderName = position.attendee_name || main?.attendee_name || name || company || '';
  const variation = product.variations[position.variation];
  const { answered, open } = answersOf(terms, position);
  // A long note is cut, so what calls for attention comes first.
  const notes = [
    ...open,
    variation?.name,
    position.seat?.name,
    order.checkin_text,
    variation?.note,
    product.note,
    ...answered,
    ...addOns.map((addOn) => `+ ${nameOf(terms.products[addOn.item], addOn.variation)}`),
    company !== holderName && company,
  ];
  const isFlagged = order.checkin_attention || product.attention || variation?.attention;
  /** @type {import('../../../rules/policy.js').PlatformFacts} */
  const facts = {
    product: position.item,
    variation: position.variation ?? undefined,
    date: date ?? undefined,
    addOns:
      terms.matchesAddOns && addOns.length > 0
        ? addOns.map((one) => ({ code: one.secret, product: one.item, ...validityOf(client, one) }))
        : undefined,
  };
  return {
    ref,
    dateIds,
    code: position.secret,
    status: statusOf(order, position),
    holderName,
    buyerName: name || company || '',
    order: order.code,
    ticketType: product.type,
    note: notes.filter(Boolean).join('\n'),
    attention: isFlagged || open.length > 0 ? 1 : 0,
    platformFacts: JSON.stringify(facts),
    ...validityOf(client, position),
    changedAt: Date.parse(order.last_modified) || undefined,
    passages: toPassages(link, position.checkins),
  };
}

/** @type {(product: Product | undefined, variation: number | null) => string} */
const nameOf = (product, variation) =>
  [product?.type, product?.variations[variation ?? '']?.name].filter(Boolean).join(', ');

/**
 * @param {Link['client']} client
 * @param {any} position
 */
const validityOf = (client, { valid_from: from, valid_until: until }) => ({
  validFrom: from ? client.time(from) : null,
  validUntil: until ? client.time(until) : null,
});

/**
 * @param {Shop['terms']} terms
 * @param {any} position
 * @returns The answers that pretix's scanner shows, and the questions that it would ask.
 */
function answersOf({ questions }, { item, answers }) {
  /** @type {Map<number, string>} */
  const given = new Map(answers?.map((/** @type {any} */ one) => [one.question, one.answer]));
  return {
    answered: questions
      .filter(({ id, isShown }) => isShown && given.has(id))
      .map(({ id, text, isYesNo }) => {
        // pretix writes these as True and False, and a door may speak any language.
        const answer = isYesNo ? (given.get(id) === 'True' ? '✓' : '✗') : given.get(id);
        return `${text}${/[?:]$/.test(text) ? '' : ':'} ${answer}`;
      }),
    open: questions
      .filter(({ id, askedOf }) => askedOf.includes(item) && !given.has(id))
      .map(({ text }) => text),
  };
}

/**
 * @param {any} order
 * @param {any} position
 */
function statusOf(order, position) {
  const isPending = order.status === 'n';
  if (position.canceled || !(isPending || order.status === 'p')) return 'void';
  if (position.blocked?.length > 0) return 'revoked';
  return isPending && (order.require_approval || !order.valid_if_pending) ? 'unpaid' : 'valid';
}
