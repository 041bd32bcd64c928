/** Keeps each made code with its guest from one import to the next, and asks where it cannot tell. */
import { randomInt } from 'node:crypto';
import { blocksOf, wasMissing } from './fileBlocks.js';
import { lastImportedValues } from './importedValues.js';

/** @import {SourceTicket} from './ticketNews.js' */
/** @import {LastImport} from '../../db/ticketImport.js' */
/** @import {KeyedHash} from './importMemory.js' */

/**
 * A guest in the file or in the event. `address` and `row` are keyed hashes.
 * @typedef {{name: string, address: string, row: string, details: string, status: string}} Guest
 */
/** @typedef {Guest & {code: string, id: string, label: string, erasedName: string, isGone: boolean}} Stored */
/** @typedef {{ticket: SourceTicket, candidates: {code: string, label: string}[], isInPart: boolean}} Doubt */

/** No two look alike, and with no vowels they spell nothing. */
const SYMBOLS = '23456789BCDFGHJKMNPQRSTVWXZ';
const LENGTH = 10;
const MOST_CANDIDATES = 5;

export const newCode = () =>
  `G-${Array.from({ length: LENGTH }, () => SYMBOLS[randomInt(SYMBOLS.length)]).join('')}`;

const MADE_CODE = new RegExp(`^G-[${SYMBOLS}]{${LENGTH}}$`);
/** @param {string} code */
export const isMadeCode = (code) => MADE_CODE.test(code);

/** @param {{holderName?: string | null}} ticket */
const nameOf = ({ holderName }) =>
  (holderName ?? '').normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

/**
 * A stored `guest` is "address.row", and ".name" after that once the guest is erased. Format 2 had
 * only the address, hashed with no key, and the keyed hash is taken of that hash.
 * @type {(guest: string, hash: KeyedHash) => {address: string, row: string, name: string}}
 */
function hashesOf(guest, hash) {
  if (!guest.includes('.')) return { address: guest && hash(guest), row: '', name: '' };
  const [address, row, name = ''] = guest.split('.');
  return { address, row, name };
}

/** @type {(values: import('./importedValues.js').ImportedValues, hash: KeyedHash) => string | undefined} */
export function erasedGuest(values, hash) {
  if (values.guest === undefined) return undefined;
  const { address, row, name } = hashesOf(values.guest, hash);
  return [address, row, name || hash(nameOf(values))].join('.');
}

/**
 * @param {Pick<SourceTicket, 'holderName' | 'ticketType' | 'note' | 'status'>} ticket
 * @param {{address: string, row: string}} hashes
 * @returns {Guest}
 */
const guestOf = (ticket, { address, row }) => ({
  name: nameOf(ticket),
  address,
  row,
  details: `${ticket.ticketType ?? ''}\n${ticket.note ?? ''}`,
  status: ticket.status ?? 'valid',
});

/** @param {Guest} guest */
const identityOf = ({ name, address }) => `${name}\n${address}`;

/**
 * From the surest match to the loosest: a key, and whether the stored and the listed guests who
 * share it are the same ones, in order. Guests at one address all get their codes there.
 * @type {[(guest: Guest) => string, (stored: Guest[], listed: Guest[]) => boolean][]}
 */
const MATCHES = [
  [(g) => g.row, (stored, listed) => stored.length === listed.length || listed[0].address !== ''],
  [(g) => `${identityOf(g)}\n${g.details}\n${g.status}`, (a, b) => a.length === b.length],
  [(g) => `${identityOf(g)}\n${g.details}`, (a, b) => a.length === b.length],
  [identityOf, (a, b) => a.length + b.length === 2 || a[0].address !== ''],
  // An address has been added or removed.
  [(g) => g.name, (a, b) => a.length + b.length === 2 && !(a[0].address && b[0].address)],
];

/** @type {<T>(items: T[], keysOf: (item: T) => string[]) => Map<string, T[]>} */
function indexBy(items, keysOf) {
  const index = new Map();
  for (const item of items) {
    for (const key of keysOf(item)) if (key && !index.get(key)?.push(item)) index.set(key, [item]);
  }
  return index;
}

/** @param {Guest} guest */
const sureSigns = ({ name, address }) => [address && `@${address}`, name && `=${name}`];

/**
 * What a corrected name may still share with the old one: a word, or its initials.
 * @param {Guest} guest
 */
function faintSigns({ name }) {
  const plain = name.normalize('NFD').replace(/\p{M}/gu, '');
  const words = plain.match(/\p{L}+/gu) ?? [];
  return [`.${words.map((word) => word[0]).join('')}`, ...words];
}

/**
 * The event's guests who have a made code that the file does not give.
 * @type {(stored: Map<string, LastImport>, taken: Set<string>, hash: KeyedHash) => Stored[]}
 */
function storedGuests(stored, taken, hash) {
  const guests = [...stored.values()].flatMap(({ code, id, imported }) => {
    const values = lastImportedValues(imported);
    if (values.guest === undefined || taken.has(code)) return [];
    const hashes = hashesOf(values.guest, hash);
    const label = [values.holderName, values.ticketType, values.note].filter(Boolean).join(', ');
    const isGone = wasMissing(blocksOf(values));
    return { ...guestOf(values, hashes), code, id, label, erasedName: hashes.name, isGone };
  });
  // Ids count up, so namesakes who are otherwise alike keep their order.
  return guests.sort((a, b) => (a.id < b.id ? -1 : 1));
}

/**
 * Fills in each empty code: with the one that was made for that guest before, else a new one.
 * @param {SourceTicket[]} tickets
 * @param {Map<string, LastImport>} stored By code.
 * @param {{hash: KeyedHash, mayBePart?: boolean}} options
 * @returns {{made: Set<string>, doubts: Doubt[]}} A doubt is a new guest who may be a stored one.
 */
export function giveCodes(tickets, stored, { hash, mayBePart }) {
  const all = tickets
    .filter(({ code }) => !code)
    .map((ticket) => ({ ...guestOf(ticket, hashesOf(ticket.guest ?? '', hash)), ticket }));
  for (const ticket of tickets.filter(({ code, guest }) => code && guest)) {
    const { name } = hashesOf(
      lastImportedValues(stored.get(ticket.code)?.imported).guest ?? '',
      hash,
    );
    if (name) ticket.guest += `.${hash(nameOf(ticket))}`;
  }
  if (all.length === 0) return { made: new Set(), doubts: [] };
  let waiting = all.filter(({ ticket }) => ticket.isNew !== 'surely');
  let free = storedGuests(stored, new Set(tickets.map(({ code }) => code)), hash);

  if (free.some(({ erasedName }) => erasedName)) {
    const names = new Map(waiting.map(({ name }) => [hash(name), name]));
    for (const guest of free) guest.name ||= names.get(guest.erasedName) ?? '';
  }

  let isPart = false;
  for (const [index, [keyOf, areSame]] of MATCHES.entries()) {
    const storedByKey = indexBy(free, (guest) => [keyOf(guest)]);
    for (const [key, listed] of indexBy(waiting, (guest) => [keyOf(guest)])) {
      const earlier = storedByKey.get(key);
      if (!earlier || !areSame(earlier, listed)) continue;
      for (const [place, { ticket, address }] of listed.entries()) {
        const same = earlier[place];
        // In a list of late guests, a name alone may be a namesake's.
        if (!same || (isPart && !(address && same.address))) continue;
        ticket.code = same.code;
        if (same.erasedName) ticket.guest += `.${same.erasedName}`;
      }
    }
    const given = new Set(waiting.map(({ ticket }) => ticket.code));
    free = free.filter(({ code }) => !given.has(code));
    waiting = waiting.filter(({ ticket }) => !ticket.code);
    if (index === 2)
      isPart = Boolean(mayBePart) && waiting.length === all.length && free.length > waiting.length;
  }

  const bySign = indexBy(free, (guest) => [
    ...sureSigns(guest),
    ...(isPart || guest.isGone || guest.erasedName ? [] : faintSigns(guest)),
  ]);
  const doubts = waiting.flatMap((guest) => {
    const alike = [...sureSigns(guest), ...faintSigns(guest)]
      .map((sign) => bySign.get(sign) ?? [])
      .sort((a, b) => a.length - b.length)
      .flatMap((guests) => guests.slice(0, MOST_CANDIDATES));
    const candidates = [...new Set(alike)].slice(0, MOST_CANDIDATES);
    const { ticket } = guest;
    return candidates[0] && !ticket.isNew ? { ticket, candidates, isInPart: isPart } : [];
  });
  const lacking = all.filter(({ ticket }) => !ticket.code);
  return { made: new Set(lacking.map(({ ticket }) => (ticket.code = newCode()))), doubts };
}
