/**
 * Platforms for `npm test`. They agree with what we believe of each API, so they show how the loop
 * behaves, and not that its calls are right.
 */
import { DAYTIME_ZONE } from '../support/daytime.js';
import { startLoopback } from './support.js';

const HOUR = 60 * 60 * 1000;
const PAGE_SIZE = 50;
const iso = (time) => new Date(time).toISOString();
const toSecond = (time) => iso(time).replace(/\.\d+/, '');

export const TOKEN = 'PRIVATETOKEN123';

/** Eventbrite's API v3, from its published description: one event, its ticket classes and its attendees. */
export async function startEventbrite(t, { now = Date.now, startsAt = now() } = {}) {
  const attendees = [];
  const event = {
    id: '4242',
    name: { text: 'Spring Gala' },
    start: { timezone: DAYTIME_ZONE, utc: toSecond(startsAt) },
    end: { timezone: DAYTIME_ZONE, utc: toSecond(startsAt + 6 * HOUR) },
    is_series_parent: false,
  };
  const expansions = { organizer: { name: 'Gala Society' }, venue: { name: 'Opera House' } };
  const classes = [
    { id: '1', name: 'General Admission', category: 'admission' },
    { id: '2', name: 'Parking', category: 'add_on' },
  ];

  const refusal = (status, error) => ({
    status,
    body: { error, error_description: error, status_code: status },
  });
  function paged(name, all, query) {
    const page = Number(query.get('continuation')?.slice('page-'.length) ?? 1);
    const pageCount = Math.max(1, Math.ceil(all.length / PAGE_SIZE));
    const pagination = {
      object_count: all.length,
      page_number: page,
      page_size: PAGE_SIZE,
      page_count: pageCount,
      has_more_items: page < pageCount,
      ...(page < pageCount && { continuation: `page-${page + 1}` }),
    };
    const body = { pagination, [name]: all.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE) };
    return { body, headers: { date: new Date(now()).toUTCString() } };
  }

  const server = await startLoopback(t, ({ url: { pathname, searchParams: query }, headers }) => {
    if (headers.authorization !== `Bearer ${TOKEN}`) return refusal(401, 'INVALID_AUTH');
    const [since, expand] = [query.get('changed_since') ?? '', query.get('expand')];
    if (since && !/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/.test(since))
      return refusal(400, 'ARGUMENTS_ERROR');
    const routes = {
      '': () => ({ body: { ...event, [expand]: expansions[expand] } }),
      'ticket_classes/': () => paged('ticket_classes', classes, query),
      'attendees/': () =>
        paged(
          'attendees',
          attendees.filter(({ changed }) => changed >= since),
          query,
        ),
    };
    return routes[pathname.replace('/v3/events/4242/', '')]?.() ?? refusal(404, 'NOT_FOUND');
  });

  const change = (attendee, fields) =>
    Object.assign(attendee, { changed: toSecond(now()) }, fields);
  return Object.assign(server, {
    event,
    change,
    /** What follows `checkin connect`. */
    args: [
      'eventbrite',
      'https://www.eventbrite.com/e/spring-gala-tickets-4242?aff=x',
      '--api',
      `${server.url}/v3`,
    ],
    sell(fields) {
      const id = String(1000 + attendees.length);
      const code = `7700${id}001`;
      const attendee = {
        id,
        order_id: `7700${id}`,
        ticket_class_id: '1',
        ticket_class_name: 'General Admission',
        profile: { name: `Guest ${id}` },
        barcodes: [{ barcode: code, status: 'unused' }],
        status: 'Attending',
        checked_in: false,
        cancelled: false,
        refunded: false,
      };
      attendees.push(change(attendee, fields));
      return Object.defineProperty(attendee, 'code', { value: code });
    },
  });
}

/** As much of pretix as a connection needs, to misbehave in ways that the real one will not. */
export async function startLittlePretix(t, { now = Date.now, size = 1 } = {}) {
  const orders = Array.from({ length: size }, (_, index) => ({
    code: `ORDER${index}`,
    status: 'p',
    created: now() - HOUR,
    modified: now() - HOUR,
    positions: [
      { id: index + 1, secret: `secret-${index}`, item: 1, subevent: null, checkins: [] },
    ],
  }));
  const event = { name: { de: 'Ball' }, timezone: DAYTIME_ZONE, date_from: iso(now()) };
  const lists = [{ id: 1, name: 'Entrance', all_products: true }];
  const dates = [];

  function paged(all, query) {
    const end = Number(query.get('page') ?? 1) * PAGE_SIZE;
    const next = end < all.length ? `${server.nextOrigin ?? server.url}/next` : null;
    const body = { count: all.length, next, results: all.slice(end - PAGE_SIZE, end) };
    return { body, headers: { 'x-page-generated': iso(now()) } };
  }
  function redeem({ secret, type, datetime, nonce }) {
    if (!secret) return { status: 400, body: { secret: ['This field is required.'] } };
    const order = orders.find(({ positions }) => positions[0].secret === secret);
    const { checkins } = order.positions[0];
    if (!checkins.some((checkin) => checkin.nonce === nonce)) {
      checkins.push({ id: server.calls.length, list: 1, type, datetime, nonce });
      order.modified = now();
    }
    return { status: 201, body: { status: 'ok' } };
  }

  const server = await startLoopback(t, ({ url: { pathname, searchParams: query }, body }) => {
    const path = pathname.replace(/^\/api\/v1\/organizers\/hall\/(events\/ball\/)?/, '');
    const since = Date.parse(query.get('modified_since')) || 0;
    const before = Date.parse(query.get('created_before')) || Infinity;
    const routes = {
      '': () => ({ body: pathname.includes('events') ? event : { name: 'Town Hall' } }),
      'items/': () => paged([{ id: 1, name: { de: 'Karte' }, admission: true }], query),
      'checkinlists/': () => paged(lists, query),
      'subevents/': () => paged(dates, query),
      'questions/': () => paged([], query),
      'checkins/': () => paged([], query),
      'orders/': () =>
        paged(
          orders.filter(({ created, modified }) => modified >= since && created < before),
          query,
        ),
      'checkinrpc/redeem/': () => redeem(body),
    };
    return routes[path]?.() ?? { status: 404, raw: '<h1>Not found</h1>' };
  });

  return Object.assign(server, {
    event,
    lists,
    dates,
    orders,
    args: ['pretix', `${server.url}/hall/ball/`],
    checkins: () => orders.flatMap(({ positions }) => positions[0].checkins),
  });
}
