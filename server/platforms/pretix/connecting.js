/** Finds the organizer, event or date that an address names, and checks the token's rights. */
import { DateTime } from 'luxon';
import { formatTime } from '../../domain/times.js';
import { Refusal } from '../../refusal.js';
import { listSome } from '../../wording.js';
import { PlatformFailure, safeAddress } from '../client.js';
import { asLabel } from '../setUp.js';
import { addressOf, eventPath, MAY_NOT_CHECK_IN, readAll, RIGHTS } from './api.js';
import { needsWristband } from './lists.js';
import { readLists } from './setUp.js';

/** @import {Adapter} from '../adapters.js' */
/** @import {Client} from '../client.js' */
/** @import {Place} from './api.js' */

const SLUG = '([a-z0-9][a-z0-9.-]*)';
/** The back office, the API and the shop. Each names an organizer, and may name an event and a date. */
const ADDRESSES = [
  `^/control/event/${SLUG}/${SLUG}(?:/subevents/(\\d+))?(?:/|$)`,
  `^/control/organizer/${SLUG}(?:/|$)`,
  `^/api/v1/organizers/${SLUG}(?:/events/${SLUG}(?:/subevents/(\\d+))?)?(?:/|$)`,
  `^/(?!(?:control|api)(?:/|$))${SLUG}(?:/${SLUG}(?:/(\\d+))?)?(?:/|$)`,
].map((pattern) => new RegExp(pattern, 'i'));

/** @type {Adapter['locate']} */
export function locate(address) {
  const url = safeAddress(address);
  const found = ADDRESSES.map((pattern) => pattern.exec(url.pathname)).find(Boolean);
  if (!found) {
    throw new Refusal(
      'invalid',
      "That address names no event. Open the event in pretix's back office and copy the address, such as https://pretix.eu/control/event/organizer/event/.",
    );
  }
  const [, organizer, event = null, date] = found;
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
 * @param {{date?: string, yes?: boolean}} options
 */
export async function inspect(client, located, options) {
  if (!located.event) return inspectOrganizer(client, located, options);
  const path = eventPath(located);
  const { body: event, status } = await client.call(path, { allow: [403] }).catch(explainNoApi);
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

  const wanted = event.has_subevents && (options.date ?? located.date?.toString());
  const items = options.yes ? await readAll(client, `${path}items/`) : [];
  /** @type {Place} */
  const place = {
    ...located,
    date: wanted ? await chooseDate(client, located, event, wanted) : null,
    whole: event.has_subevents && !wanted ? 'series' : undefined,
    withoutWristband: items.filter(needsWristband).map(({ id }) => id),
  };
  const [list] = await readLists(client, place);
  if (list) {
    // With no secret this records nothing, and the answer has an error for the list only if that is forbidden.
    const probe = await client.call(`${place.organizer}/checkinrpc/redeem/`, {
      body: { lists: [list.id] },
      allow: [400, 403, 404],
    });
    if (probe.status === 403 || probe.body.lists) {
      throw new Refusal('forbidden', MAY_NOT_CHECK_IN);
    }
  }

  return describe(client, place, client.time(orders.headers.get('x-page-generated')));
}

/**
 * Each of its events is checked when it is connected.
 * @param {Client} client
 * @param {Place} located
 * @param {{date?: string}} options
 */
async function inspectOrganizer(client, located, options) {
  if (options.date) throw new Refusal('invalid', '--date goes with the address of a series.');
  const { status } = await client
    .call(`${located.organizer}/events/`, { query: { page_size: 1 }, allow: [403] })
    .catch(explainNoApi);
  if (status === 403) {
    throw new Refusal(
      'not_found',
      `pretix has no organizer "${located.organizer}" that this token may see. For a shop on its own domain, use the address in the back office.`,
    );
  }
  return describe(client, { ...located, whole: 'organizer' }, Date.now());
}

/** @type {(error: unknown) => never} */
const explainNoApi = (error) => {
  if (!(error instanceof PlatformFailure) || error.status !== 404) throw error;
  throw new Refusal(
    'not_found',
    "pretix's API is not at that address. For a shop on its own domain, use the event's address in the back office.",
  );
};

/**
 * @param {Client} client
 * @param {Place} place
 * @param {number} asOf
 */
async function describe(client, place, asOf) {
  const { body } = await client.call(`${place.organizer}/`, { allow: [403, 404] });
  return { place, address: addressOf(place), orgName: asLabel(body.name ?? place.organizer), asOf };
}

/** @type {NonNullable<Adapter['listEvents']>} */
export async function listEvents(client, organizer) {
  const events = await readAll(client, `${organizer.organizer}/events/`, {}, 'slug');
  return events.map(({ slug, has_subevents: isSeries, date_from: start, date_to: end }) => {
    const place = { ...organizer, event: slug, whole: undefined };
    return {
      place,
      address: addressOf(place),
      endsAt: isSeries ? null : client.time(end ?? start),
    };
  });
}

/**
 * @param {Client} client
 * @param {Place} place
 * @param {{timezone: string}} event
 * @param {string} wanted A day, a day with its time, or pretix's id.
 * @returns {Promise<number>}
 */
async function chooseDate(client, place, { timezone }, wanted) {
  const dates = (await readAll(client, `${eventPath(place)}subevents/`)).map((date) => {
    const at = client.time(date.date_from);
    return { id: date.id, at, start: formatTime(at, timezone).replace(' ', 'T') };
  });
  const typed = wanted.trim().replace(' ', 'T');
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
    `The series ${fault}. Choose one with --date: ${names || 'it has none yet'}.`,
  );
}
