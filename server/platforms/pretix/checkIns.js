/** Sends the doors' entries and undos to pretix, and knows their echoes among its check-ins. */
import { hash } from 'node:crypto';
import { isoTime } from '../../domain/times.js';
import { PlatformFailure } from '../client.js';
import { asLabel } from '../setUp.js';
import { eventPath, MAY_NOT_CHECK_IN, readAll } from './api.js';

/** @import {Adapter, Link, Passage, Writing} from '../adapters.js' */
/** @import {LinkedEntry} from '../../db/platformRecords.js' */

/** How far a phone's time for a scan may be from the one that the server first recorded. */
const ECHO_TOLERANCE = 60_000;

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
export const isSame = (passage, entry) =>
  entry.sessionId !== null &&
  Math.abs(passage.at - entry.at) <= ECHO_TOLERANCE &&
  passage.id.endsWith(`-${markOf(entry.id)}`);

/**
 * @param {Link} link
 * @param {any[]} checkins
 * @returns {Passage[]}
 */
export const toPassages = (link, checkins) =>
  checkins.map((checkin) => ({
    id: passageId(checkin),
    list: String(checkin.list),
    direction: checkin.type === 'exit' ? 'out' : 'in',
    at: link.client.time(checkin.datetime),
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
 * Redeems or annuls on one list. pretix reports an error for a list both when it is deleted and when the token has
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
  const isKnown = () => link.shop().listIds.includes(list);
  if (body.lists && isKnown()) {
    await link.refresh();
    if (isKnown()) throw new PlatformFailure(MAY_NOT_CHECK_IN, 403);
  }
  return { status, body, reason: body.lists && 'the list is deleted in pretix' };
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

/** @type {Writing['send']} */
async function redeem(link, entry, list) {
  if (await isAnnulled(link, entry, list)) return { isWithdrawn: true };
  const { status, body, reason } = await callCheckIn(link, 'redeem', list, {
    secret: entry.code,
    type: entry.direction === 'out' ? 'exit' : 'entry',
    datetime: isoTime(entry.at).replace('Z', `${markOf(entry.id)}Z`),
    nonce: entry.id,
    // The guest has gone through, whatever pretix would have said.
    force: true,
    questions_supported: false,
  });
  if (status < 300 || reason) return { reason };
  // An error page comes from a proxy, and is not pretix's answer about this entry.
  link.client.expect(Object.keys(body).length > 0);
  if (status === 400) return { reason: `pretix answered "${asLabel(body.reason ?? 'error')}"` };

  // Its secret may have been replaced since the last read.
  const { secret = entry.code } = (await readPosition(link, entry.ref)) ?? {};
  if (secret !== entry.code) return redeem(link, { ...entry, code: secret }, list);
  return { reason: 'the ticket is cancelled or on another date in pretix' };
}

/** @type {Writing['send']} */
async function annul(link, entry, list) {
  const { status, body, reason } = await callCheckIn(link, 'annul', list, {
    nonce: entry.id,
    datetime: isoTime(entry.undoneAt ?? entry.at),
  });
  const answer = JSON.stringify(body);
  // Unless it is annulled now, pretix never had it, has annulled it already, or has deleted its list.
  if (status < 300 || reason || /No check-in found|unsuccessful/.test(answer)) return {};
  if (status === 404) return { reason: 'this pretix is too old to take an undo' };
  const isLate = answer.includes('15 minutes');
  return {
    reason: isLate ? 'pretix takes an undo only within 15 minutes' : 'pretix cannot annul it',
  };
}

/** @type {Writing} */
export const writing = {
  send: (link, entry, list) => (entry.undoneAt === null ? redeem : annul)(link, entry, list),
  async readPassages(link, ref) {
    const position = await readPosition(link, ref);
    return position && toPassages(link, position.checkins);
  },
};
