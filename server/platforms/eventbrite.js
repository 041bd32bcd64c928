/** Eventbrite, which can only be read. A ticket is an attendee, and `ref` is its id. */
import { hash } from 'node:crypto';
import { isoTime } from '../domain/times.js';
import { Refusal } from '../refusal.js';
import { safeAddress } from './client.js';
import { asLabel } from './setUp.js';

/** @import {Adapter, Link, PlatformTicket} from './adapters.js' */
/** @import {Client, Query} from './client.js' */
/** @typedef {import('./adapters.js').Place & {event: string}} Place */

const API = 'https://www.eventbriteapi.com/v3';
const HOUR = 60 * 60_000;
const LIST = { id: 'main', name: 'Main door', admits: [], reentry: false };

/** The id alone, the organizer's pages, and the event's own page. */
const EVENT_IDS = [
  /^(\d+)$/,
  /[?&]eid=(\d+)/,
  /\/events\/(\d+)/,
  /\/e\/(?:[^/?#]*-)?(\d+)(?:[/?#]|$)/,
];
const NOT_COMING = /^(not attending|deleted|transferred)$/i;

/** @type {Adapter['locate']} */
function locate(address, { api = API }) {
  const event = EVENT_IDS.map((pattern) => pattern.exec(address.trim())?.[1]).find(Boolean);
  if (!event) {
    throw new Refusal(
      'invalid',
      "That address names no event. Copy it from the event's page, such as https://www.eventbrite.com/e/gala-tickets-123456789.",
    );
  }
  const { origin, pathname } = safeAddress(api);
  /** @type {Place} */
  const place = {
    api: `${origin}${pathname.replace(/\/$/, '')}/events/${event}/`,
    isMetered: true,
    event,
  };
  return place;
}

/**
 * @param {Client} client
 * @param {string} name
 * @param {Query} query
 */
async function readResults(client, name, query) {
  const { body, headers } = await client.call(`${name}/`, { query });
  const { has_more_items: hasMore, continuation, page_number, page_count } = body.pagination ?? {};
  client.expect(Array.isArray(body[name]) && typeof hasMore === 'boolean');
  client.expect(!hasMore || (continuation && continuation !== query.continuation));
  return {
    results: /** @type {any[]} */ (body[name]),
    next: hasMore ? continuation : null,
    share: hasMore ? page_number / page_count || 0 : 1,
    asOf: client.time(headers.get('date')),
  };
}

/**
 * @param {Client} client
 * @param {Place} place
 */
async function inspect(client, place) {
  const { status, body: event } = await client.call('', {
    query: { expand: 'organizer' },
    allow: [400, 403, 404],
  });
  if (status === 400) throw new Refusal('unauthorized', 'Eventbrite does not accept the token.');
  if (status >= 300) {
    throw new Refusal(
      'not_found',
      `Eventbrite has no event ${place.event} that this token may see.`,
    );
  }
  if (event.is_series_parent) {
    throw new Refusal('invalid', 'That event is a series. Give the address of one of its dates.');
  }

  const tooFewRights = new Refusal(
    'forbidden',
    "The token may not read this event's orders and barcodes. Use one from an account that may.",
  );
  const { results, asOf } = await readResults(client, 'attendees', {}).catch((error) => {
    throw error.status === 403 ? tooFewRights : error;
  });
  const barcodes = results.flatMap((attendee) => attendee?.barcodes ?? []).filter(Boolean);
  if (barcodes.length > 0 && !barcodes.some(({ barcode }) => barcode)) throw tooFewRights;
  return {
    place,
    address: `https://www.eventbrite.com/e/${place.event}`,
    orgName: asLabel(event.organizer?.name ?? '') || 'Eventbrite',
    asOf,
  };
}

/** @param {Client} client */
async function readTicketClasses(client) {
  let page = await readResults(client, 'ticket_classes', {});
  const all = page.results;
  while (page.next) {
    page = await readResults(client, 'ticket_classes', { continuation: page.next });
    all.push(...page.results);
  }
  return all;
}

/** @type {Adapter['readSetUp']} */
async function readSetUp(client, _place, last) {
  const { body: event } = await client.call('', { query: { expand: 'venue' } });
  const classes = await readTicketClasses(client).catch((error) =>
    error.status === 404 ? [] : Promise.reject(error),
  );
  const isTicket = (/** @type {any} */ { category }) => (category ?? 'admission') === 'admission';
  const setUp = {
    event: {
      name: asLabel(event.name?.text ?? ''),
      venueLabel: asLabel(event.venue?.name ?? '') || null,
      startsAt: client.time(event.start?.utc),
      endsAt: client.time(event.end?.utc),
      timezone: event.start.timezone,
    },
    admissionAt: null,
    lists: [LIST],
  };
  const shop = {
    leftOut: classes.filter((kind) => !isTicket(kind)).map(({ name }) => asLabel(name ?? '')),
    // Whether each ticket class admits, and is not an add-on or a donation.
    terms: { ...last, ...Object.fromEntries(classes.map((kind) => [kind.id, isTicket(kind)])) },
  };
  return { shop, events: [setUp] };
}

/** @type {Adapter['readPage']} */
async function readPage(link, since, continuation) {
  const { results, ...page } = await readResults(link.client, 'attendees', {
    changed_since: since === null ? null : isoTime(since).replace(/\.\d+/, ''),
    continuation,
  });
  // Eventbrite leaves out any field that is null, and no one attendee may keep the others from the doors.
  const attendees = results.filter((attendee) => attendee?.id);
  const { terms } = link.shop();
  const hasClasses = Object.keys(terms).length > 0;
  if (hasClasses && attendees.some(({ ticket_class_id: id }) => id && !(id in terms)))
    await link.refresh();
  return { ...page, tickets: attendees.map((attendee) => toTicket(link, attendee, page.asOf)) };
}

/**
 * @param {Link} link
 * @param {any} attendee
 * @param {number} asOf
 * @returns {PlatformTicket}
 */
function toTicket(link, attendee, asOf) {
  const ref = String(attendee.id);
  if (link.shop().terms[attendee.ticket_class_id] === false) return { ref, status: 'void' };

  /** @type {any[]} */
  const barcodes = [attendee.barcodes].flat().filter(Boolean);
  const barcode = barcodes.findLast(({ status }) => status !== 'refunded') ?? barcodes.at(-1);
  const isRefunded = attendee.refunded || barcode?.status === 'refunded';
  const isVoid = attendee.cancelled || NOT_COMING.test(attendee.status ?? '');
  const isUnpaid = /^unpaid$/i.test(attendee.status ?? '');
  // No check-in has a time. The barcode's last change is the nearest to one.
  const at = Date.parse(barcode?.changed ?? attendee.changed) || asOf;
  return {
    ref,
    code: barcode?.barcode?.toString(),
    status: isRefunded ? 'refunded' : isVoid ? 'void' : isUnpaid ? 'unpaid' : 'valid',
    holderName: attendee.profile?.name,
    order: attendee.order_id?.toString(),
    ticketType: attendee.ticket_class_name,
    passages: attendee.checked_in
      ? [{ id: `eventbrite-${at}`, list: LIST.id, direction: 'in', at }]
      : [],
  };
}

/** @type {Adapter} */
export const eventbrite = {
  title: 'Eventbrite',
  summary: 'follow an Eventbrite event; check-ins do not go back to it',
  options: [['--api <address>', "for tests: the address that stands for Eventbrite's API"]],
  locate,
  tokenAdvice: () => 'Copy your private token from https://www.eventbrite.com/platform/api-keys.',
  tokenScheme: 'Bearer',
  accountOf: ({ api }, token) => `${new URL(api).host} ${hash('sha256', token).slice(0, 16)}`,
  allowance: { calls: 1000, per: HOUR, burst: 300 },
  pollEvery: 10_000,
  // Eventbrite says that a change can take five minutes to appear.
  overlap: 6 * 60_000,
  // Eventbrite does not say that every transfer and check-in counts as a change.
  readAllEvery: 2 * HOUR,
  inspect,
  readSetUp,
  readPage,
  // An attendee is checked in or not, so any standing check-in of Eventbrite's is this one.
  isSame: (_passage, entry) => entry.sessionId === null && entry.undoneAt === null,
};
