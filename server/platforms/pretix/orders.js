/** Reads orders as tickets. A ticket is an order's position, and `ref` is its id. */
import { isoTime } from '../../domain/times.js';
import { eventPath, readResults } from './api.js';
import { toPassages } from './checkIns.js';

/** @import {Adapter, Link, PlatformTicket} from '../adapters.js' */
/** @import {Product} from './setUp.js' */

const POSITION_FIELDS =
  'id secret item variation subevent attendee_name addon_to seat canceled blocked valid_from valid_until checkins';
const ORDER_FIELDS = [
  ...'code status testmode require_approval valid_if_pending checkin_text invoice_address.name'.split(
    ' ',
  ),
  ...POSITION_FIELDS.split(' ').map((field) => `positions.${field}`),
];

/** @type {Adapter['readPage']} */
export async function readPage(link, since, next) {
  const { client, place } = link;
  const query = {
    modified_since: since === null ? null : isoTime(since),
    // Among changes this filter would hide an order that has just moved to another date.
    subevent: since === null ? place.date : null,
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

  const isNew = (/** @type {any} */ { item, subevent, checkins }) =>
    (subevent ?? null) === place.date &&
    (!link.terms().products[item] ||
      checkins.some((/** @type {any} */ { list }) => !(list in link.terms().countsExits)));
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
  if ((position.subevent ?? null) !== place.date) return { ref, status: 'void' };
  /** @type {Product | undefined} */
  const product = link.terms().products[position.item];
  client.expect(product);
  if (!product?.isTicket) return { ref, status: 'void' };

  const main = order.positions.find((/** @type {any} */ { id }) => id === position.addon_to);
  const buyerName = order.invoice_address?.name ?? '';
  const notes = [
    product.variations[position.variation],
    position.seat?.name,
    order.checkin_text,
    product.note,
  ];
  return {
    ref,
    code: position.secret,
    status: statusOf(order, position),
    holderName: position.attendee_name || main?.attendee_name || buyerName,
    buyerName,
    order: order.code,
    ticketType: product.type,
    note: notes.filter(Boolean).join('\n'),
    validFrom: position.valid_from ? client.time(position.valid_from) : null,
    validUntil: position.valid_until ? client.time(position.valid_until) : null,
    passages: toPassages(link, position.checkins),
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
  return isPending && (order.require_approval || !order.valid_if_pending) ? 'void' : 'valid';
}
