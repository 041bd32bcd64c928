/** pretix, in both directions. A ticket is an order's position, and `ref` is its id. */
import { hash } from 'node:crypto';
import { DateTime } from 'luxon';
import { isSameLabel } from '../../rules/verdict.js';
import { formatTime, isoTime } from '../domain/times.js';
import { Refusal } from '../refusal.js';
import { listSome } from '../ticketFiles/wording.js';
import { asLabel } from './setUp.js';
import { PlatformFailure, safeAddress } from './client.js';

/** @import {Adapter, Link, List, Passage, PlatformTicket} from './adapters.js' */
/** @import {Client, Query} from './client.js' */
/** @import {LinkedEntry} from '../db/platforms.js' */
/** @typedef {import('./adapters.js').Place & {organizer: string, event: string, date: number | null}} Place */
/** @typedef {{type: string, isTicket: boolean, note: string, variations: Record<string, string>}} Product */
/** @typedef {{products: Record<string, Product>, countsExits: Record<string, boolean>}} Terms */

const SLUG = '([a-z0-9][a-z0-9.-]*)';
/** The back office, the API and the shop. */
const ADDRESSES = [
  `^/control/event/${SLUG}/${SLUG}(?:/subevents/(\\d+))?(?:/|$)`,
  `^/api/v1/organizers/${SLUG}/events/${SLUG}(?:/subevents/(\\d+))?(?:/|$)`,
  `^/(?!control/|api/)${SLUG}/${SLUG}(?:/(\\d+))?(?:/|$)`,
].map((pattern) => new RegExp(pattern, 'i'));

const POSITION_FIELDS =
  'id secret item variation subevent attendee_name addon_to seat canceled blocked valid_from valid_until checkins';
const ORDER_FIELDS = [
  ...'code status testmode require_approval valid_if_pending checkin_text invoice_address.name'.split(
    ' ',
  ),
  ...POSITION_FIELDS.split(' ').map((field) => `positions.${field}`),
];

/** How far a phone's time for a scan may be from the one that the server first recorded. */
const ECHO_TOLERANCE = 60_000;
const RIGHTS = 'Under Orders, give its team "View all and check-in".';
const MAY_NOT_CHECK_IN = `The token may not check guests in. ${RIGHTS}`;

/** @param {Place} place */
const eventPath = ({ organizer, event }) => `${organizer}/events/${event}/`;

/** @param {string | Record<string, string> | null} text One for each of the shop's languages. */
const inOneLanguage = (text) =>
  asLabel(
    typeof text === 'string' ? text : text?.en || Object.values(text ?? {}).find(Boolean) || '',
  );

/**
 * Pages are asked for by number. A `next` link may name any host, so it only says that there is more.
 * @param {Client} client
 * @param {string} path
 * @param {Query} query
 * @param {{page: number, seen: number} | null} position
 */
async function readResults(client, path, query, position) {
  const { page, seen: before } = position ?? { page: 1, seen: 0 };
  const { body, headers } = await client.call(path, { query: { ...query, page } });
  client.expect(Array.isArray(body.results));
  const seen = before + body.results.length;
  client.expect(body.next ? seen > before && seen < body.count : seen >= body.count);
  return {
    results: /** @type {any[]} */ (body.results),
    next: body.next ? { page: page + 1, seen } : null,
    share: body.next ? seen / body.count : 1,
    headers,
  };
}

/**
 * @param {Client} client
 * @param {string} path
 * @param {Query} [query]
 */
async function readAll(client, path, query = {}) {
  let page = await readResults(client, path, query, null);
  const all = page.results;
  while (page.next) all.push(...(page = await readResults(client, path, query, page.next)).results);
  return all;
}

/** @type {Adapter['locate']} */
function locate(address) {
  const url = safeAddress(address);
  const found = ADDRESSES.map((pattern) => pattern.exec(url.pathname)).find(Boolean);
  if (!found) {
    throw new Refusal(
      'invalid',
      "That address names no event. Open the event in pretix's back office and copy the address, such as https://pretix.eu/control/event/organizer/event/.",
    );
  }
  const [, organizer, event, date] = found;
  /** @type {Place} */
  const place = {
    api: `${url.origin}/api/v1/organizers/`,
    account: `${url.host}/${organizer}`,
    isMetered: /(^|\.)pretix\.eu$/.test(url.hostname),
    organizer,
    event,
    date: date ? Number(date) : null,
  };
  return place;
}

/**
 * @param {Client} client
 * @param {Place} located
 * @param {{date?: string}} options
 */
async function inspect(client, located, options) {
  const path = eventPath(located);
  const { body: event, status } = await client.call(path, { allow: [403] }).catch((error) => {
    if (!(error instanceof PlatformFailure) || error.status !== 404) throw error;
    throw new Refusal(
      'not_found',
      "pretix's API is not at that address. For a shop on its own domain, use the event's address in the back office.",
    );
  });
  if (status === 403) {
    throw new Refusal(
      'not_found',
      `pretix has no event "${located.event}" of the organizer "${located.organizer}" that this token may see. Check the address, and the events of the token's team.`,
    );
  }
  if (!event.has_subevents && options.date) {
    throw new Refusal('invalid', 'That event is not a series, so leave --date out.');
  }

  const orders = await client.call(`${path}orders/`, {
    query: { page_size: 1, include: 'code' },
    allow: [403],
  });
  if (orders.status === 403)
    throw new Refusal('forbidden', `The token may not read orders. ${RIGHTS}`);

  const date = event.has_subevents ? await chooseDate(client, located, event, options.date) : null;
  const place = { ...located, date };
  const [list] = await readLists(client, place);
  if (list) {
    // With no secret this records nothing, and the answer faults the list only if it is forbidden.
    const probe = await client.call(`${place.organizer}/checkinrpc/redeem/`, {
      body: { lists: [list.id] },
      allow: [400, 403, 404],
    });
    if (probe.status === 403 || probe.body.lists) {
      throw new Refusal('forbidden', MAY_NOT_CHECK_IN);
    }
  }

  const organizer = await client.call(`${place.organizer}/`, { allow: [403, 404] });
  return {
    place,
    address: `${new URL(place.api).origin}/${place.organizer}/${place.event}/${date ? `${date}/` : ''}`,
    orgName: asLabel(organizer.body.name ?? place.organizer),
    asOf: client.time(orders.headers.get('x-page-generated')),
  };
}

/**
 * @param {Client} client
 * @param {Place} place
 * @param {{timezone: string}} event
 * @param {string} [wanted] A day, a day with its time, or pretix's id.
 * @returns {Promise<number>}
 */
async function chooseDate(client, place, { timezone }, wanted = place.date?.toString()) {
  const dates = (await readAll(client, `${eventPath(place)}subevents/`)).map((date) => {
    const at = client.time(date.date_from);
    return { id: date.id, at, start: formatTime(at, timezone).replace(' ', 'T') };
  });
  const typed = wanted?.trim().replace(' ', 'T');
  const matches = dates.filter(({ id, start }) =>
    [String(id), start, start.slice(0, 10)].some((name) => name === typed),
  );
  if (matches.length === 1) return matches[0].id;

  const today = DateTime.now().setZone(timezone).startOf('day').toMillis();
  const coming = dates.filter(({ at }) => at >= today);
  const choices = [matches, coming, dates].find(({ length }) => length > 0) ?? [];
  const fault = matches.length > 1 ? 'has several dates then' : 'has no such date';
  const names = listSome(choices, ({ id, start }) => `${start} (id ${id})`);
  throw new Refusal(
    'invalid',
    `${wanted ? `The series ${fault}` : 'That event is a series'}. Choose one with --date: ${names || 'it has none yet'}.`,
  );
}

/**
 * @param {Client} client
 * @param {Place} place
 */
async function readLists(client, place) {
  const lists = await readAll(client, `${eventPath(place)}checkinlists/`, {
    subevent_match: place.date,
    exclude: ['checkin_count', 'position_count'],
  });
  return lists
    .filter(({ subevent }) => !subevent || subevent === place.date)
    .sort((a, b) => a.id - b.id);
}

/**
 * @param {Client} client
 * @param {Place} place
 * @param {Terms} [last]
 * @returns {ReturnType<Adapter['readSetUp']>}
 */
async function readSetUp(client, place, last) {
  const path = eventPath(place);
  const { body: series } = await client.call(path);
  const event = place.date ? (await client.call(`${path}subevents/${place.date}/`)).body : series;
  const items = await readAll(client, `${path}items/`);
  const lists = await readLists(client, place);
  const questions = await readAll(client, `${path}questions/`, { ask_during_checkin: 'true' });

  const named = lists.flatMap((list) => (list.all_products ? [] : list.limit_products));
  const products = { ...last?.products };
  for (const item of items) {
    const name = inOneLanguage(item.name);
    const isTaken = Object.values(products).some(({ type }) => isSameLabel(type, name));
    products[item.id] = {
      // Doors admit by type, so a new name would refuse tickets until each had been read again.
      type: products[item.id]?.type ?? (isTaken || !name ? asLabel(name, `#${item.id}`) : name),
      isTicket: item.admission || named.includes(item.id),
      note: item.checkin_text ?? '',
      variations: Object.fromEntries(
        (item.variations ?? []).map((/** @type {any} */ { id, value }) => [
          id,
          inOneLanguage(value),
        ]),
      ),
    };
  }
  const isExtraListed = items.some((item) => !item.admission && products[item.id].isTicket);

  /** @returns {List} */
  function toList(/** @type {any} */ list) {
    /** @type {number[]} */
    const ids = list.all_products
      ? items.filter((item) => item.admission).map(({ id }) => id)
      : list.limit_products;
    client.expect(Array.isArray(ids) && ids.every((id) => products[id]));
    const types = ids.length > 0 ? ids.map((id) => products[id].type) : ['No product'];
    const isAsked = (/** @type {any} */ question) =>
      question.ask_during_checkin && ids.some((id) => question.items.includes(id));
    const obstacles = {
      'custom rules': Object.keys(list.rules ?? {}).length > 0,
      'questions at check-in': questions.some(isAsked),
      'add-ons that are checked in by their main ticket': list.addon_match,
      'tickets that are exchanged for a wristband or card': items.some(
        (item) => item.media_policy && ids.includes(item.id),
      ),
    };
    return {
      id: String(list.id),
      name: asLabel(list.name),
      admits: list.all_products && !isExtraListed ? [] : types,
      reentry: Boolean(list.allow_multiple_entries),
      obstacles: Object.entries(obstacles).flatMap(([words, applies]) => (applies ? words : [])),
    };
  }

  const optionalTime = (/** @type {string | null} */ text) => (text ? client.time(text) : null);
  return {
    event: {
      name: inOneLanguage(event.name),
      venueLabel: inOneLanguage(event.location) || null,
      startsAt: client.time(event.date_from),
      endsAt: optionalTime(event.date_to),
      timezone: series.timezone,
    },
    admissionAt: optionalTime(event.date_admission),
    lists: lists.map(toList),
    leftOut: items.flatMap(({ id }) => (products[id].isTicket ? [] : products[id].type)),
    terms: {
      products,
      countsExits: Object.fromEntries(
        lists.map((list) => [list.id, list.allow_entry_after_exit !== false]),
      ),
    },
  };
}

/** @type {Adapter['readPage']} */
async function readPage(link, since, next) {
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

/*
 * pretix does not show a check-in's nonce, but it keeps microseconds and our times have none. So the
 * last three digits of each time that we send are a mark made from the entry's id. By that mark an
 * echo is known, even when a restore has lost the entry and a phone sends it again later.
 */

/** @param {string} entryId */
const markOf = (entryId) =>
  String(1 + (parseInt(hash('sha256', entryId).slice(0, 8), 16) % 999)).padStart(3, '0');

/** @param {any} checkin */
const passageId = ({ id, datetime }) =>
  `pretix-${id}-${/\.\d{3}(\d{3})/.exec(datetime)?.[1] ?? '000'}`;

/** @type {Adapter['isSame']} */
const isSame = (passage, entry) =>
  entry.sessionId !== null &&
  Math.abs(passage.at - entry.at) <= ECHO_TOLERANCE &&
  passage.id.endsWith(`-${markOf(entry.id)}`);

/**
 * @param {Link} link
 * @param {any[]} checkins
 * @returns {Passage[]}
 */
const toPassages = (link, checkins) =>
  checkins.map((checkin) => ({
    id: passageId(checkin),
    list: String(checkin.list),
    direction: checkin.type === 'exit' ? 'out' : 'in',
    at: link.client.time(checkin.datetime),
    isIgnored: checkin.type === 'exit' && !link.terms().countsExits[checkin.list],
  }));

/**
 * pretix takes an annulled check-in's nonce again, so one that a restore has brought back must
 * not be sent. A pretix that cannot annul has no such list.
 * @param {Link} link
 * @param {LinkedEntry} entry
 * @param {string} list
 */
async function isAnnulled(link, entry, list) {
  const { client, place, memory } = link;
  memory.annulled ??= await readAll(client, `${eventPath(place)}checkins/`, {
    error_reason: 'annulled',
  }).catch((error) => (error.status === 404 ? [] : Promise.reject(error)));
  return memory.annulled.some(
    (/** @type {any} */ checkin) =>
      String(checkin.position) === entry.ref &&
      String(checkin.list) === list &&
      isSame({ id: passageId(checkin), at: client.time(checkin.datetime) }, entry),
  );
}

/**
 * Redeems or annuls on one list. pretix faults a list both when it is deleted and when the token has
 * lost its right to it, and only the first is final.
 * @param {Link} link
 * @param {'redeem' | 'annul'} action
 * @param {string} list
 * @param {object} fields
 */
async function callCheckIn(link, action, list, fields) {
  const { client, place } = link;
  const { status, body } = await client.call(`${place.organizer}/checkinrpc/${action}/`, {
    body: { lists: [Number(list)], ...fields },
    allow: [400, 404],
  });
  if (status < 300) client.expect(body.status === 'ok');
  if (body.lists && list in link.terms().countsExits) {
    await link.refresh();
    if (list in link.terms().countsExits) throw new PlatformFailure(MAY_NOT_CHECK_IN);
  }
  return { status, body, refusal: body.lists && 'the list is deleted in pretix' };
}

/**
 * @param {Link} link
 * @param {string | null} ref
 * @returns {Promise<any>} Undefined if pretix has no such position.
 */
async function readPosition({ client, place }, ref) {
  const { status, body } = await client.call(`${eventPath(place)}orderpositions/${ref}/`, {
    query: { include_canceled_positions: 'true' },
    allow: [404],
  });
  if (status === 404) return undefined;
  client.expect(typeof body.secret === 'string' && Array.isArray(body.checkins));
  return body;
}

/** @type {import('./adapters.js').Writing['send']} */
async function redeem(link, entry, list) {
  if (await isAnnulled(link, entry, list)) return { isWithdrawn: true };
  const { status, body, refusal } = await callCheckIn(link, 'redeem', list, {
    secret: entry.code,
    type: entry.direction === 'out' ? 'exit' : 'entry',
    datetime: isoTime(entry.at).replace('Z', `${markOf(entry.id)}Z`),
    nonce: entry.id,
    // The guest has gone through, whatever pretix would have said.
    force: true,
    questions_supported: false,
  });
  if (status < 300 || refusal) return { refusal };
  // An error page is a proxy's, and no word of pretix on this entry.
  link.client.expect(Object.keys(body).length > 0);
  if (status === 400) return { refusal: `pretix answered "${asLabel(body.reason ?? 'error')}"` };

  // Its secret may have been replaced since the last read.
  const { secret = entry.code } = (await readPosition(link, entry.ref)) ?? {};
  if (secret !== entry.code) return redeem(link, { ...entry, code: secret }, list);
  return { refusal: 'the ticket is cancelled or on another date in pretix' };
}

/** @type {import('./adapters.js').Writing['send']} */
async function annul(link, entry, list) {
  const { status, body, refusal } = await callCheckIn(link, 'annul', list, {
    nonce: entry.id,
    datetime: isoTime(entry.undoneAt ?? entry.at),
  });
  const said = JSON.stringify(body);
  // Unless it is annulled now, pretix never had it, has annulled it already, or has deleted its list.
  if (status < 300 || refusal || /No check-in found|unsuccessful/.test(said)) return {};
  if (status === 404) return { refusal: 'this pretix is too old to take an undo' };
  const isLate = said.includes('15 minutes');
  return {
    refusal: isLate ? 'pretix takes an undo only within 15 minutes' : 'pretix cannot annul it',
  };
}

/** @type {Adapter} */
export const pretix = {
  title: 'pretix',
  summary: 'follow a pretix event, and send it the check-ins',
  options: [
    ['--date <date>', 'of a series, such as 2027-06-12 or 2027-06-12T19:30'],
    ['--yes', 'also make doors for lists with rules or questions that a door cannot follow'],
  ],
  locate,
  tokenAdvice: ({ api, organizer }) =>
    `Make a token at ${new URL(api).origin}/control/organizer/${organizer}/teams: open a team that has this event, and add one under "API tokens". ${RIGHTS}`,
  tokenScheme: 'Token',
  allowance: { calls: 180, per: 60_000, burst: 20 },
  pollEvery: 2000,
  overlap: 3000,
  inspect,
  readSetUp,
  readPage,
  isSame,
  writing: {
    send: (link, entry, list) => (entry.undoneAt === null ? redeem : annul)(link, entry, list),
    async readPassages(link, ref) {
      const position = await readPosition(link, ref);
      return position && toPassages(link, position.checkins);
    },
  },
};
