/** One guest at a time, at a table by the door. */
import { DateTime } from 'luxon';
import { PARTY_LIMIT } from '../../rules/limits.js';
import { undoEntries } from '../domain/checkIn/undo.js';
import { eraseTicket } from '../domain/erasure/guests.js';
import { findShutOutTypes } from '../domain/events/doorTraps.js';
import { doorsOf } from '../domain/reports/organization.js';
import { daysOf, todayOf } from '../domain/tickets/days.js';
import {
  addGuest,
  changeGuest,
  findGuests,
  readGuest,
  reissueTicket,
} from '../domain/tickets/guests.js';
import { formatTime } from '../domain/times.js';
import { qrPicture } from '../pages/qr.js';
import { Refusal } from '../refusal.js';
import { ERASED_GUEST, STATUS_LABELS } from '../wording.js';
import { requireOwnTickets } from './pages.js';

/** @import {Pages, Visit} from './pages.js' */
/** @typedef {Awaited<ReturnType<typeof readGuest>>} Guest */

const MOST_FOUND = 50;
/** The choice of day for a ticket whose validity is no single day. */
const OTHER_TIMES = 'other';

/** The buttons that change a status, each with the statuses that it is offered for. */
const STATUS_CHANGES = /** @type {const} */ ({
  paid: { from: ['unpaid'], status: 'valid', notice: 'is marked paid' },
  unpaid: { from: ['valid'], status: 'unpaid', notice: 'is marked unpaid' },
  cancel: { from: ['valid', 'unpaid'], status: 'void', notice: 'is cancelled' },
  restore: { from: ['void', 'refunded', 'revoked'], status: 'valid', notice: 'is valid again' },
});

/** @param {Pick<Guest, 'holderName' | 'erased'>} guest */
const nameOf = ({ holderName, erased }) => (erased ? ERASED_GUEST : holderName || 'No name');

/** How the templates speak of a guest. */
const WORDS = {
  nameOf,
  labels: STATUS_LABELS,
  dayOf: (/** @type {Guest} */ { day }) =>
    day && DateTime.fromISO(day, { locale: 'en' }).toFormat('ccc d LLL'),
};

/** @param {Visit} visit */
const guestOf = ({ db, event, query, now }) => readGuest(db, event, query.get('code') ?? '', now);

/** @type {(visit: Visit, code?: string) => string} A code can be any text, so it is no part of a path. */
const pathOf = ({ base, query }, code = query.get('code') ?? '') =>
  `${base}/guest?${new URLSearchParams({ code })}`;

/**
 * What the forms of a new and of a known guest offer.
 * @param {Visit} visit
 * @param {Guest} [guest]
 */
async function choicesFor({ db, event }, guest) {
  const days = daysOf(event).map(({ date, label }) => [date, label]);
  const isListed = guest?.day === '' || days.some(([date]) => date === guest?.day);
  const own = guest && !isListed ? [[guest.day ?? OTHER_TIMES, 'As it is now']] : [];
  return {
    days: days.length + own.length > 1 ? [...own, ['', 'Every day'], ...days] : null,
    mostSeats: PARTY_LIMIT,
    types: [...new Set((await doorsOf(db, event.id)).flatMap(({ admits }) => admits))],
  };
}

/** @param {Visit} visit */
const readDetails = ({ form, text }) => ({
  holderName: text('name').trim(),
  partySize: Number(text('seats')),
  ticketType: text('type').trim(),
  day: form.has('day') && text('day') !== OTHER_TIMES ? text('day') : undefined,
  note: text('note').replaceAll('\r\n', '\n').trim(),
  attention: form.has('attention'),
});

/**
 * @param {Pages} pages
 * @param {import('./uploads.js').Uploads} uploads
 */
export function guestPages({ get, page, button, question }, uploads) {
  page('/guests', 'guests', async ({ db, event, query, now }) => {
    const search = query.get('search') ?? '';
    const found = await findGuests(db, event, search, { now, limit: MOST_FOUND + 1 });
    const guests = found.slice(0, MOST_FOUND);
    return { ...WORDS, search, guests, hasMore: found.length > MOST_FOUND };
  });

  page(
    '/walk-in',
    'walkIn',
    async (visit) => {
      requireOwnTickets(visit);
      const { event, query, now } = visit;
      const values = {
        name: query.get('name'),
        seats: 1,
        paid: true,
        day: todayOf(event, now)?.date,
      };
      return { ...(await choicesFor(visit)), values };
    },
    async (visit) => {
      requireOwnTickets(visit);
      const { db, event, form, now } = visit;
      const details = readDetails(visit);
      const status = form.has('paid') ? 'valid' : 'unpaid';
      const { code } = await addGuest(db, event, { ...details, status }, now);
      return {
        to: `${pathOf(visit, code)}&show`,
        notice: 'Added. A door can scan this code, or find the name.',
        warnings: await findShutOutTypes(db, event.id, [details.ticketType]),
      };
    },
  );

  page(
    '/guest',
    'guest',
    async (visit) => {
      const guest = await guestOf(visit);
      const values = {
        name: guest.holderName,
        seats: guest.partySize,
        type: guest.ticketType,
        day: guest.day ?? OTHER_TIMES,
        note: guest.ownNote,
        attention: guest.attention === 1,
      };
      const offers = (/** @type {keyof typeof STATUS_CHANGES} */ name) =>
        STATUS_CHANGES[name].from.some((status) => status === guest.status);
      const showsCode = visit.query.has('show');
      return { ...WORDS, ...(await choicesFor(visit, guest)), guest, values, offers, showsCode };
    },
    async (visit) => {
      requireOwnTickets(visit);
      const { db, event, now } = visit;
      const guest = await guestOf(visit);
      // What the organizer has left alone goes on following the list.
      const stored = { ...guest, note: guest.ownNote, attention: guest.attention === 1 };
      const changes = Object.fromEntries(
        Object.entries(readDetails(visit)).filter(
          ([field, value]) => value !== undefined && value !== Object(stored)[field],
        ),
      );
      await changeGuest(db, event, guest.code, changes, now);
      const types = 'ticketType' in changes ? [String(changes.ticketType)] : [];
      const warnings = await findShutOutTypes(db, event.id, types);
      return { to: pathOf(visit), notice: 'The guest is saved.', warnings };
    },
  );

  get('/guest/code.png', async (visit) =>
    visit.reply.type('image/png').send(qrPicture((await guestOf(visit)).code)),
  );

  /** A button in the search's results leads back to them. */
  const back = (/** @type {Visit} */ visit) =>
    visit.form.has('search')
      ? `${visit.base}/guests?${new URLSearchParams({ search: visit.text('search') })}`
      : pathOf(visit);
  for (const [name, { from, status, notice }] of Object.entries(STATUS_CHANGES)) {
    button(`/guest/${name}`, back, async (visit) => {
      requireOwnTickets(visit);
      const guest = await guestOf(visit);
      if (![...from, status].some((one) => one === guest.status)) {
        const message = `Nothing was changed, since the ticket is now: ${STATUS_LABELS[guest.status]}.`;
        throw new Refusal('conflict', message);
      }
      await changeGuest(visit.db, visit.event, guest.code, { status }, visit.now);
      return { to: back(visit), notice: `${nameOf(guest)} ${notice}.` };
    });
  }

  question(
    '/guest/reissue',
    async (visit) => ({
      title: `Give ${nameOf(await guestOf(visit))} a new code?`,
      text: 'The old code stops working for good, and reads Replaced at the door. The new one takes over its check-ins.',
      yes: 'Reissue ticket',
      back: pathOf(visit),
    }),
    async (visit) => {
      requireOwnTickets(visit);
      const { db, event, now } = visit;
      const code = await reissueTicket(db, event, (await guestOf(visit)).code, now);
      return { to: `${pathOf(visit, code)}&show`, notice: 'This is the new ticket.' };
    },
  );

  /** @param {Visit} visit */
  async function entryOf(visit) {
    const guest = await guestOf(visit);
    const entry = guest.entries.find(
      ({ id, undoneAt }) => id === visit.query.get('entry') && undoneAt === null,
    );
    if (entry) return { guest, entry, kind: entry.direction === 'in' ? 'check-in' : 'exit' };
    throw new Refusal('not_found', 'The ticket has no such entry that stands.');
  }
  question(
    '/guest/undo',
    async (visit) => {
      const { guest, entry, kind } = await entryOf(visit);
      return {
        title: `Undo the ${kind} of ${nameOf(guest)}?`,
        text: `The scan of ${formatTime(entry.at, visit.event.timezone)} no longer counts, at any door.`,
        yes: `Undo ${kind}`,
        back: pathOf(visit),
      };
    },
    async (visit) => {
      const { guest, entry, kind } = await entryOf(visit);
      const which = { eventId: visit.event.id, code: guest.code, entryId: entry.id };
      await undoEntries(visit.db, which, visit.now);
      return { to: pathOf(visit), notice: `The ${kind} is undone.` };
    },
  );

  question(
    '/guest/erase',
    async (visit) => ({
      title: `Erase ${nameOf(await guestOf(visit))}?`,
      text: 'This erases their name, notes, buyer and order for good, here and on the phones. The ticket still works, and the counts stay.',
      yes: 'Erase guest',
      back: pathOf(visit),
    }),
    async (visit) => {
      const { db, event, now } = visit;
      await eraseTicket(db, { eventId: event.id, code: (await guestOf(visit)).code }, now);
      uploads.drop(event.id);
      return { to: pathOf(visit), notice: 'The guest is erased.' };
    },
  );
}
