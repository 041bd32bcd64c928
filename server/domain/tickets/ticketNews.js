/** What is new in a source's word on a ticket. Only that is applied, so repeating it undoes nothing. */
import { firstWayIn } from '../../../rules/entries.js';
import { BLANK_TICKET, NO_GUEST, platformEntry } from './tickets.js';

/** @import {TicketStatus} from '../../../rules/verdict.js' */
/** @import {SourcedTicket} from '../../db/ticketImport.js' */
/** @typedef {import('../../db/ticketImport.js').Source} Source */

/**
 * A ticket as a source gives it. An undefined field stays as it is. Times are epoch milliseconds.
 * @typedef {object} SourceTicket
 * @property {string} code
 * @property {string} [ref] The platform's own id for it.
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note]
 * @property {number} [partySize]
 * @property {string} [buyerName]
 * @property {string} [order]
 * @property {string} [otherName]
 * @property {number | null} [validFrom]
 * @property {number | null} [validUntil]
 * @property {TicketStatus | 'absent'} [status] `absent`: a whole list no longer has it.
 * @property {number | 'undated'} [checkedInAt]
 * @property {import('./ticketSource.js').SourceEntry[]} [entries] A platform's own, by their ids.
 * @property {string} [guest] Tells the guests of one name apart, for a code that the import made.
 */

/**
 * @typedef {object} News
 * @property {typeof BLANK_TICKET} values The ticket from now on.
 * @property {string} word What its source has now said of it, to be stored.
 * @property {boolean} isChanged Doors must hear of it.
 * @property {boolean} isWritten It is changed, or the memory of its source is.
 * @property {boolean} isStillRefused The source does not refuse it, yet it is not valid.
 * @property {SourcedTicket['entries']} entries The check-ins to record.
 */

const DETAILS = /** @type {const} */ ([
  'holderName',
  'ticketType',
  'note',
  'validFrom',
  'validUntil',
  'partySize',
  'buyerName',
  'order',
  'otherName',
]);

/**
 * @param {string | null} [stored] A source's last word on a ticket.
 * @returns {Record<Exclude<keyof SourceTicket, 'code' | 'ref' | 'entries'>, any>} Null for what it has not said.
 */
export function readWord(stored) {
  const said = stored ? JSON.parse(stored) : [];
  return {
    status: said[0] ?? null,
    holderName: said[1] ?? null,
    ticketType: said[2] ?? null,
    note: said[3] ?? null,
    validFrom: said[4] ?? null,
    validUntil: said[5] ?? null,
    checkedInAt: said[6] ?? null,
    guest: said[7] ?? null,
    partySize: said[8] ?? null,
    buyerName: said[9] ?? null,
    order: said[10] ?? null,
    otherName: said[11] ?? null,
  };
}

/**
 * The reverse of `readWord`. The order is stored, so it may only grow.
 * @param {SourceTicket} said
 * @param {string | null} status
 * @param {ReturnType<typeof readWord>} last
 */
function writeWord(said, status, last) {
  const words = [
    status,
    said.holderName ?? last.holderName,
    said.ticketType ?? last.ticketType,
    said.note ?? last.note,
    said.validFrom === undefined ? last.validFrom : said.validFrom,
    said.validUntil === undefined ? last.validUntil : said.validUntil,
    said.checkedInAt ?? last.checkedInAt,
    said.guest ?? last.guest,
    said.partySize ?? last.partySize,
    said.buyerName ?? last.buyerName,
    said.order ?? last.order,
    said.otherName ?? last.otherName,
  ];
  while (words.at(-1) === null) words.pop();
  return JSON.stringify(words);
}

/**
 * @param {SourceTicket} said
 * @param {TicketStatus | 'absent' | null} last
 */
const statusSaid = (said, last) => said.status ?? (last === 'absent' ? 'valid' : last);

/**
 * Whether a source says of a ticket only what it last did, so that it has no news.
 * @param {string | null} stored
 * @param {SourceTicket} said
 */
export function isRepeated(stored, said) {
  const last = readWord(stored);
  return writeWord(said, statusSaid(said, last.status), last) === stored;
}

/**
 * A source's word with nothing of the guest left in it.
 * @param {string} stored
 */
export function erasedWord(stored) {
  const last = readWord(stored);
  return writeWord({ code: '', ...NO_GUEST }, last.status, last);
}

/**
 * @param {TicketStatus} status
 * @param {SourceTicket} said
 */
export const staysRefused = (status, said) =>
  status !== 'valid' && (said.status ?? 'valid') === 'valid';

/**
 * @param {SourcedTicket | undefined} stored
 * @param {SourceTicket} given
 * @param {Source} source
 * @param {number} now
 * @returns {News}
 */
export function newsOf(stored, given, source, now) {
  const said = stored?.erased ? { ...given, ...NO_GUEST } : given;
  const before = stored ?? BLANK_TICKET;
  const last = readWord(stored?.said[source]);
  const isFile = source === 'file';
  const status = stored ? statusSaid(said, last.status) : (said.status ?? 'valid');

  // A platform's word is newer than any file, but a file may be older than the platform's word.
  const liftable = isFile ? [last.status] : [last.status, readWord(stored?.said.file).status];
  const values = { ...before, ...(said.ref && { ref: said.ref, formerRef: null }) };
  if (status && status !== last.status)
    values.status = statusAfter(before.status, status, liftable);
  let isChanged = !stored || values.status !== before.status || values.ref !== before.ref;
  for (const field of DETAILS) {
    const value = said[field];
    if (value === undefined || value === before[field]) continue;
    if (isFile && value === (last[field] ?? BLANK_TICKET[field])) continue;
    /** @type {Record<string, unknown>} */ (values)[field] = value;
    isChanged = true;
  }

  const isOldCheckIn = said.checkedInAt === last.checkedInAt;
  const checkedInAt = isOldCheckIn
    ? undefined
    : checkInTime(stored?.entries ?? [], said.checkedInAt, now);
  isChanged ||= checkedInAt !== undefined;
  const word = writeWord(said, status, last);
  return {
    values,
    word,
    isChanged,
    isWritten: isChanged || word !== stored?.said[source],
    isStillRefused: staysRefused(values.status, said),
    entries:
      checkedInAt === undefined ? [] : [platformEntry(checkedInAt, { people: values.partySize })],
  };
}

/**
 * A refund, block or void always applies. "Valid" lifts only the source's own, never the organizer's.
 * @param {TicketStatus} current
 * @param {TicketStatus | 'absent'} said
 * @param {(string | null)[]} liftable
 * @returns {TicketStatus}
 */
function statusAfter(current, said, liftable) {
  if (said === 'absent') return current === 'valid' ? 'void' : current;
  if (said !== 'valid') return said;
  const isOwn = liftable.some((status) => (status === 'absent' ? 'void' : status) === current);
  return isOwn ? 'valid' : current;
}

/**
 * After an undo, only a check-in that is known to be later counts.
 * @param {SourcedTicket['entries']} entries
 * @param {SourceTicket['checkedInAt']} said
 * @param {number} now
 */
function checkInTime(entries, said, now) {
  if (said === undefined || firstWayIn(entries, '')) return undefined;
  const undos = entries.flatMap(({ checkpoint, undoneAt }) => (checkpoint ? [] : (undoneAt ?? [])));
  if (said === 'undated' || said > now) return undos.length === 0 ? now : undefined;
  return undos.every((undoneAt) => said > undoneAt) ? said : undefined;
}
