/** The one way in for tickets from a file or from a ticketing platform. */
import { LABEL_MAX_LENGTH, NOTE_MAX_LENGTH } from '../../../rules/limits.js';
import { CODE_RULE, namesOtherEvent, parseCode } from '../../../rules/ticketCode.js';
import { TICKET_STATUSES } from '../../../rules/verdict.js';
import { findSourcedTickets, saveSourceWords } from '../../db/ticketImport.js';
import { newTicketId } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { pauseForDoors } from '../changes/versions.js';
import { oneLine } from '../text.js';
import { newsOf } from './ticketNews.js';
import { platformEntry, writeTickets } from './tickets.js';

/** @import {Source, SourceTicket} from './ticketNews.js' */

export const TICKETS_PER_TRANSACTION = 1000;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/**
 * Text copied from an e-mail or a web page brings characters that no barcode has.
 * @param {string} text
 */
export const withoutInvisible = (text) => text.replace(INVISIBLE, '');

/**
 * @param {SourceTicket} input
 * @param {string} eventId
 * @returns {SourceTicket | string} The ticket as it is stored, or what is wrong with it.
 */
export function checkTicket(input, eventId) {
  const parsed = parseCode(input.code);
  if (!parsed) return CODE_RULE;
  if (parsed.eventId !== null && parseCode(parsed.code)?.code !== parsed.code) return CODE_RULE;
  if (namesOtherEvent(parsed, eventId)) {
    return "The code's prefix names another event, so every door would refuse it.";
  }
  const holderName = input.holderName && oneLine(input.holderName);
  const ticketType = input.ticketType && oneLine(input.ticketType);
  const note = input.note && input.note.split('\n').map(oneLine).filter(Boolean).join('\n');
  if (Math.max(holderName?.length ?? 0, ticketType?.length ?? 0) > LABEL_MAX_LENGTH) {
    return `A name or ticket type has at most ${LABEL_MAX_LENGTH} characters.`;
  }
  if (note && note.length > NOTE_MAX_LENGTH) {
    return `A ticket's notes have at most ${NOTE_MAX_LENGTH} characters in all.`;
  }
  if (input.status !== undefined && !TICKET_STATUSES.some((status) => status === input.status)) {
    return `A status is one of ${TICKET_STATUSES.join(', ')}.`;
  }
  return { ...input, code: parsed.code, holderName, ticketType, note };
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
 * @param {{source: Source, now: () => number, onProgress?: (done: number, total: number) => void}} options
 */
export async function applyTickets(db, eventId, tickets, { source, now, onProgress }) {
  const result = { added: 0, changed: 0, unchanged: 0, stillRefused: /** @type {string[]} */ ([]) };

  for (let start = 0; start < tickets.length; start += TICKETS_PER_TRANSACTION) {
    if (start > 0) await pauseForDoors();
    const slice = tickets.slice(start, start + TICKETS_PER_TRANSACTION);
    const effects = await db.transaction((tx) => applySlice(tx, eventId, slice, source, now()));
    for (const { code, effect, isStillRefused } of effects) {
      result[effect]++;
      if (isStillRefused) result.stillRefused.push(code);
    }
    onProgress?.(start + slice.length, tickets.length);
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
  const found = await findSourcedTickets(
    tx,
    eventId,
    tickets.map(({ code }) => code),
  );
  const storedByCode = new Map(found.map((ticket) => [ticket.code, ticket]));

  /** @type {Parameters<typeof writeTickets>[2]} */
  const changes = [];
  /** @type {Parameters<typeof saveSourceWords>[1]} */
  const words = [];
  const effects = tickets.map((said) => {
    const { code } = said;
    const before = storedByCode.get(code);
    const { values, word, checkedInAt, isChanged, isStillRefused } = newsOf(
      before,
      said,
      source,
      now,
    );
    const id = before?.id ?? newTicketId();
    const entries = checkedInAt === undefined ? [] : [platformEntry(checkedInAt)];
    if (isChanged) changes.push({ before, after: { ...values, id, code }, entries });
    if (word !== before?.said[source]) words.push({ ticketId: id, source, said: word });
    /** @type {'added' | 'changed' | 'unchanged'} */
    const effect = !before ? 'added' : isChanged ? 'changed' : 'unchanged';
    return { code, effect, isStillRefused };
  });
  await writeTickets(tx, eventId, changes, now);
  await saveSourceWords(tx, words);
  return effects;
}
