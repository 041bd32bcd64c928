/** What is new in a source's word on a ticket. Only that is applied, so repeating it undoes nothing. */
import { afterFile, blocksOf, filesOwnBlock, topOf } from './fileBlocks.js';
import { lackingEntries } from './fileCheckIns.js';
import { BLANK_TICKET, erasedFields } from './tickets.js';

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
 * @property {number} [attention] 1 or 0.
 * @property {string} [buyerName]
 * @property {string} [order]
 * @property {string} [otherName]
 * @property {number | null} [validFrom]
 * @property {number | null} [validUntil]
 * @property {TicketStatus | 'absent'} [status] `absent`: a whole list no longer has it.
 * @property {boolean} [isCleared] Its file says "not refunded", or the like, and nothing more.
 * @property {string} [list] Which of the event's lists its file is.
 * @property {number | 'undated'} [checkedInAt] The whole party's way in at the main checkpoint.
 * @property {import('./fileCheckIns.js').CheckIn[]} [checkIns] Any others.
 * @property {import('./ticketSource.js').SourceEntry[]} [entries] A platform's own, by their ids.
 * @property {string} [guest] Tells the guests of one name apart, for a code that the import made.
 * @property {'surely' | 'unlessKnown'} [isNew] The organizer's word on a guest who has no code.
 * @property {number} [row] Its number in the file.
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
  'attention',
]);

/**
 * @param {string | null} [stored] A source's last word on a ticket.
 * @returns {Record<(typeof DETAILS)[number] | 'status' | 'checkedInAt' | 'guest' | 'origin'
 *   | 'blocks' | 'checkIns', any>} Null for what it has not said.
 */
export function lastImportedValues(stored) {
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
    origin: said[12] ?? null,
    blocks: said[13] ?? null,
    checkIns: said[14] ?? null,
    attention: said[15] ?? null,
  };
}

/**
 * The reverse of `lastImportedValues`. The order is stored, so it may only grow.
 * @param {SourceTicket} said
 * @param {ReturnType<typeof lastImportedValues>} last With its `status`, `origin` and `blocks` as they are now.
 */
function encodeImportedValues(said, last) {
  const words = [
    last.status,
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
    last.origin,
    last.blocks,
    said.checkIns ? checkInsText(said) : last.checkIns,
    said.attention ?? last.attention,
  ];
  while (words.at(-1) === null) words.pop();
  return JSON.stringify(words);
}

/** @param {SourceTicket} said */
const checkInsText = ({ checkIns = [] }) =>
  checkIns.map(({ checkpoint, at, people }) => [checkpoint, at, people]).join();

/**
 * A ticket's status once a file has spoken, and the word that keeps who blocks it.
 * @param {TicketStatus | undefined} current
 * @param {string | null | undefined} stored
 * @param {SourceTicket} said
 */
function mergeFileStatus(current, stored, said) {
  const last = lastImportedValues(stored);
  const origin = stored ? last.origin : (said.list ?? null);
  const { status, blocks } = afterFile(current, blocksOf(last), said, origin);
  const own = topOf(blocks) ?? 'valid';
  return {
    status,
    word: encodeImportedValues(said, {
      ...last,
      origin,
      status: own,
      blocks: blocks.length ? blocks : null,
    }),
  };
}

/**
 * A platform's refund, block or void always applies. Its "valid" lifts its own or a file's, as its
 * word is newer than any file, but never the organizer's.
 * @param {SourcedTicket | undefined} stored
 * @param {SourceTicket} said
 */
function mergePlatformStatus(stored, said) {
  const last = lastImportedValues(stored?.said.platform);
  const current = stored?.status ?? 'valid';
  const told = said.status ?? (stored ? last.status : 'valid');
  const word = encodeImportedValues(said, { ...last, status: told });
  if (!told || told === last.status) return { status: current, word };
  if (told === 'absent') return { status: current === 'valid' ? 'void' : current, word };
  if (told !== 'valid') return { status: told, word };
  const liftable = [last.status, filesOwnBlock(blocksOf(lastImportedValues(stored?.said.file)))];
  const isOwn = liftable.some((status) => (status === 'absent' ? 'void' : status) === current);
  return { status: isOwn ? 'valid' : current, word };
}

/**
 * Whether a file says of a ticket only what files last did, so that it has no news.
 * @param {import('../../db/ticketImport.js').FileWord} stored
 * @param {SourceTicket} said
 */
export const isRepeated = (stored, said) =>
  mergeFileStatus(stored.status, stored.said, said).word === stored.said;

/**
 * What a source last said, with some of it blanked.
 * @param {string} stored
 * @param {Partial<SourceTicket>} blanks With the `guest` that a made code still knows them by.
 */
export const erasedWord = (stored, blanks) =>
  encodeImportedValues({ code: '', ...blanks }, lastImportedValues(stored));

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
  const blanks = erasedFields(stored);
  const said = blanks ? { ...given, ...blanks } : given;
  const before = stored ?? BLANK_TICKET;
  const last = lastImportedValues(stored?.said[source]);
  const isFile = source === 'file';
  const { status, word } = isFile
    ? mergeFileStatus(stored?.status, stored?.said.file, said)
    : mergePlatformStatus(stored, said);

  const values = { ...before, status, ...(said.ref && { ref: said.ref, formerRef: null }) };
  let isChanged = !stored || values.status !== before.status || values.ref !== before.ref;
  for (const field of DETAILS) {
    const value = said[field];
    if (value === undefined || value === before[field]) continue;
    if (isFile && value === (last[field] ?? BLANK_TICKET[field])) continue;
    /** @type {Record<string, unknown>} */ (values)[field] = value;
    isChanged = true;
  }

  const { checkedInAt: at } = said;
  const checkIns = [
    ...(at === undefined || at === last.checkedInAt ? [] : [{ checkpoint: '', at }]),
    ...(said.checkIns && checkInsText(said) !== last.checkIns ? said.checkIns : []),
  ];
  const entries = lackingEntries(stored?.entries ?? [], checkIns, values.partySize, now);
  isChanged ||= entries.length > 0;
  return {
    values,
    word,
    isChanged,
    isWritten: isChanged || word !== stored?.said[source],
    isStillRefused: staysRefused(values.status, said),
    entries,
  };
}
