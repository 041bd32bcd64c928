/** The one way in for tickets from a file or from a ticketing platform. */
import { LABEL_MAX_LENGTH, NOTE_MAX_LENGTH, PARTY_LIMIT } from '../../../rules/limits.js';
import { CODE_RULE, namesOtherEvent, parseCode } from '../../../rules/ticketCode.js';
import { TICKET_STATUSES } from '../../../rules/verdict.js';
import { moveEntries } from '../../db/entries.js';
import { findSourcedTickets, saveImportedValues } from '../../db/ticketImport.js';
import { findTickets, newTicketId } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { spellCheckpoint } from '../ledger/checkpoints.js';
import { undoByOrganizer } from '../ledger/review.js';
import { oneLine } from '../text.js';
import { pauseForDoors } from '../timeline/versions.js';
import { newsOf } from './ticketNews.js';
import { NOTE_RULE, platformEntry, writeTickets } from './tickets.js';

/** @import {SourcedTicket} from '../../db/ticketImport.js' */
/** @import {Source, SourceTicket} from './ticketNews.js' */

/**
 * One of a platform's own entries. Each is taken once, by its id, and one that is undone stays so.
 * @typedef {object} SourceEntry
 * @property {string} id With `isUndone`, it may also be a door's.
 * @property {number} [at] By default, now.
 * @property {string} [checkpoint] By default, the main one.
 * @property {'in' | 'out'} [direction]
 * @property {number} [people] By default, the whole party.
 * @property {boolean} [isUndone]
 */

export const TICKETS_PER_TRANSACTION = 1000;

/** The statuses that an organizer, a file or a platform can give a ticket. */
export const GIVEN_STATUSES = /** @type {const} */ ([...TICKET_STATUSES, 'unpaid']);

const LABELS = /** @type {const} */ ([
  'holderName',
  'ticketType',
  'buyerName',
  'order',
  'otherName',
  'slipGroup',
]);
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/**
 * Text copied from an e-mail or a web page brings characters that no barcode has.
 * @param {string} text
 */
export const withoutInvisible = (text) => text.replace(INVISIBLE, '');

/**
 * @param {SourceTicket} input
 * @param {string} eventId
 * @param {{anyLength?: boolean}} [codes] For the codes of a connected platform.
 * @returns {SourceTicket | string} The ticket as it is stored, or what is wrong with it.
 */
export function checkTicket(input, eventId, codes) {
  const parsed = parseCode(input.code, codes);
  if (!parsed) return CODE_RULE;
  if (parsed.eventId !== null && parseCode(parsed.code, codes)?.code !== parsed.code)
    return CODE_RULE;
  if (namesOtherEvent(parsed, eventId)) {
    return "The code's prefix names another event, so every door would refuse it.";
  }
  const note = input.note && input.note.split('\n').map(oneLine).filter(Boolean).join('\n');
  const ticket = Object.assign({ ...input }, { code: parsed.code, note });
  for (const field of LABELS) ticket[field] &&= oneLine(ticket[field]);
  if (LABELS.some((field) => (ticket[field]?.length ?? 0) > LABEL_MAX_LENGTH)) {
    return `A name or ticket type has at most ${LABEL_MAX_LENGTH} characters, as has an order.`;
  }
  const { partySize = 1 } = input;
  if (!Number.isInteger(partySize) || partySize < 1 || partySize > PARTY_LIMIT) {
    return `A party is 1 to ${PARTY_LIMIT} people.`;
  }
  if (note && note.length > NOTE_MAX_LENGTH) return NOTE_RULE;
  if (input.status !== undefined && !GIVEN_STATUSES.some((status) => status === input.status)) {
    return `A status is one of ${GIVEN_STATUSES.join(', ')}.`;
  }
  return ticket;
}

/**
 * As `checkTicket`, for a ticket that does not come from a file.
 * @param {SourceTicket} input
 * @param {string} eventId
 * @returns {SourceTicket}
 */
export function requireWellFormed(input, eventId) {
  const ticket = checkTicket({ ...input, code: withoutInvisible(input.code) }, eventId);
  if (typeof ticket === 'string') throw new Refusal('invalid', ticket);
  if ((ticket.validFrom ?? -Infinity) <= (ticket.validUntil ?? Infinity)) return ticket;
  throw new Refusal('invalid', 'A ticket cannot expire before it becomes valid.');
}

/**
 * Applies what is new, in order and in short transactions, so that doors are answered meanwhile.
 * Each leaves whole tickets: if it is interrupted, applying the same again finishes it.
 * @param {import('../../db/connection.js').Database} db
 * @param {string} eventId
 * @param {SourceTicket[]} tickets Checked, and each code once.
 * @param {{source: Source, now: () => number}} options
 */
export async function applyTickets(db, eventId, tickets, { source, now }) {
  const result = { added: 0, changed: 0, unchanged: 0, stillRefused: /** @type {string[]} */ ([]) };

  for (let start = 0; start < tickets.length; start += TICKETS_PER_TRANSACTION) {
    if (start > 0) await pauseForDoors();
    const slice = tickets.slice(start, start + TICKETS_PER_TRANSACTION);
    const effects = await db.transaction((tx) => applySlice(tx, eventId, slice, source, now()));
    for (const { code, effect, isStillRefused } of effects) {
      result[effect]++;
      if (isStillRefused) result.stillRefused.push(code);
    }
  }
  return result;
}

/**
 * @param {import('../../db/connection.js').Transaction} tx
 * @param {string} eventId
 * @param {SourceTicket[]} tickets
 * @param {Source} source
 * @param {number} now
 * @returns {Promise<{code: string, effect: 'added' | 'changed' | 'unchanged', isStillRefused: boolean}[]>}
 */
async function applySlice(tx, eventId, tickets, source, now) {
  await reissue(tx, eventId, tickets, now);
  const found = await findSourcedTickets(
    tx,
    eventId,
    tickets.map(({ code }) => code),
  );
  const storedByCode = new Map(found.map((ticket) => [ticket.code, ticket]));

  /** @type {Parameters<typeof writeTickets>[2]} */
  const changes = [];
  /** @type {Parameters<typeof saveImportedValues>[1]} */
  const toStore = [];
  /** @type {Parameters<typeof undoByOrganizer>[2]} */
  const undos = [];
  const effects = tickets.map((given) => {
    const { code } = given;
    const before = storedByCode.get(code);
    const news = newsOf(before, given, source, now);
    const { values, imported, isStillRefused } = news;
    const { added, undone } = entryNews(
      before?.entries ?? [],
      given.entries ?? [],
      values.partySize,
      now,
    );
    const id = before?.id ?? newTicketId();
    const isChanged = news.isChanged || added.length + undone.length > 0;
    if (isChanged)
      changes.push({
        before,
        after: Object.assign(values, { id, code }),
        entries: [...news.entries, ...added],
      });
    if (imported !== before?.imported[source]) toStore.push({ ticketId: id, source, imported });
    undos.push(...undone.map((entry) => ({ ...entry, code })));
    /** @type {'added' | 'changed' | 'unchanged'} */
    const effect = !before ? 'added' : isChanged ? 'changed' : 'unchanged';
    return { code, effect, isStillRefused };
  });

  const entries = changes.flatMap((change) => change.entries ?? []);
  for (const name of new Set(entries.map(({ checkpoint }) => checkpoint))) {
    const spelled = await spellCheckpoint(tx, eventId, name);
    for (const entry of entries) if (entry.checkpoint === name) entry.checkpoint = spelled;
  }
  await writeTickets(tx, eventId, changes, now);
  await saveImportedValues(tx, toStore);
  await undoByOrganizer(tx, eventId, undos, now);
  return effects;
}

/**
 * @param {import('../../db/entries.js').Entry[]} stored
 * @param {SourceEntry[]} given
 * @param {number} partySize
 * @param {number} now
 */
function entryNews(stored, given, partySize, now) {
  const byId = new Map(given.map((entry) => [entry.id, entry]));
  const undone = stored.filter(({ id, undoneAt }) => undoneAt === null && byId.get(id)?.isUndone);
  for (const { id } of stored) byId.delete(id);
  const added = Array.from(
    byId.values(),
    ({ at = now, people = partySize, isUndone, ...entry }) => ({
      ...platformEntry(Math.min(at, now), { ...entry, people }),
      undoneAt: isUndone ? now : null,
    }),
  );
  return { added, undone };
}

/**
 * Where a platform has given a ticket a new code, that code takes the ticket over.
 * @param {import('../../db/connection.js').Transaction} tx
 * @param {string} eventId
 * @param {SourceTicket[]} tickets
 * @param {number} now
 */
async function reissue(tx, eventId, tickets, now) {
  const codes = new Map(tickets.flatMap(({ ref, code }) => (ref ? [[ref, code]] : [])));
  for (const { ref, code: oldCode } of await findTickets(tx, eventId, [...codes.keys()], {
    by: 'ref',
  })) {
    const code = /** @type {string} */ (codes.get(ref ?? ''));
    if (code === oldCode) continue;
    const both = await findSourcedTickets(tx, eventId, [oldCode, code]);
    const [old, before] = [oldCode, code].map((key) => both.find((ticket) => ticket.code === key));
    if (old?.ref !== ref) continue;
    await handOver(tx, eventId, { old, code, before, left: { ref: null, formerRef: ref } }, now);
  }
}

/**
 * A new code takes a ticket over, with its entries and what its sources have said. The old code
 * stays on the list as replaced, so that doors can say why it is no good.
 * @param {import('../../db/connection.js').Transaction} tx
 * @param {string} eventId
 * @param {{old: SourcedTicket, code: string, before?: SourcedTicket, left: Partial<SourcedTicket>}} change
 *   `before` is what has the new code already, and `left` what else changes about the old one.
 * @param {number} now
 */
export async function handOver(tx, eventId, { old, code, before, left }, now) {
  const after = { ...old, id: before?.id ?? newTicketId(), code };
  await moveEntries(tx, old.id, after);
  await writeTickets(
    tx,
    eventId,
    [{ before: old, after: { ...old, ...left, status: 'replaced' } }],
    now,
  );
  await writeTickets(tx, eventId, [{ before, after }], now);
  const sources = /** @type {[Source, string][]} */ (Object.entries(old.imported));
  await saveImportedValues(
    tx,
    sources.map(([source, imported]) => ({ ticketId: after.id, source, imported })),
  );
}
