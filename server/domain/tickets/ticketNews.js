/** What is new in a source's word on a ticket. Only that is applied, so repeating it undoes nothing. */
import { NOTE_MAX_LENGTH } from '../../../rules/limits.js';
import { afterFile, blocksOf, filesOwnBlock, isFiner, OWN_EXPORT, topOf } from './fileBlocks.js';
import { lackingEntries } from './fileCheckIns.js';
import { checkInsText, DETAILS, joinNotes, nextWord, notesOf, readWord } from './sourceWords.js';
import { BLANK_ROW, BLANK_TICKET, erasedFields } from './tickets.js';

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
 * @property {string} [slipGroup]
 * @property {string} [platformFacts]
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

/**
 * A ticket's status once a file has spoken, and the word that keeps who blocks it.
 * @param {TicketStatus | undefined} current
 * @param {import('./sourceWords.js').Word | undefined} stored
 * @param {SourceTicket} said
 */
function mergeFileStatus(current, stored, said) {
  const last = stored ?? {};
  const origin = stored ? last.origin : said.list;
  const { status, blocks } = afterFile(current, blocksOf(last), said, origin);
  const own = topOf(blocks) ?? 'valid';
  return {
    status,
    word: nextWord(said, last, {
      origin,
      status: own,
      blocks: blocks.length ? blocks : undefined,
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
  const last = readWord(stored?.said.platform);
  const current = stored?.status ?? 'valid';
  const told = said.status ?? (stored ? last.status : 'valid');
  const word = nextWord(said, last, { status: told });
  if (!told || told === last.status) return { status: current, word };
  if (isFiner(last.status, told)) return { status: current === 'void' ? 'unpaid' : current, word };
  if (told === 'absent') return { status: current === 'valid' ? 'void' : current, word };
  if (told !== 'valid') return { status: told, word };
  const liftable = [last.status, filesOwnBlock(blocksOf(readWord(stored?.said.file)))];
  const isOwn = liftable.some((status) => (status === 'absent' ? 'void' : status) === current);
  return { status: isOwn ? 'valid' : current, word };
}

/**
 * Whether a file says of a ticket only what files last did, so that it has no news.
 * @param {import('../../db/ticketImport.js').FileWord} stored
 * @param {SourceTicket} said
 */
export function isRepeated(stored, said) {
  if (!stored.said) return false;
  const last = readWord(stored.said);
  const { word } = mergeFileStatus(stored.status, last, said);
  for (const key in word) if (Object(word)[key] !== Object(last)[key]) return false;
  return true;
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
  const blanks = erasedFields(stored);
  // The program's own export has the organizer's lines too, which must not become a file's.
  const isEcho = given.list === OWN_EXPORT && given.note === stored?.note;
  const said =
    blanks || isEcho ? { ...given, ...(isEcho && { note: undefined }), ...blanks } : given;
  const before = stored ?? BLANK_ROW;
  const last = readWord(stored?.said[source]);
  const isFile = source === 'file';
  const { status, word: next } = isFile
    ? mergeFileStatus(stored?.status, stored?.said.file ? last : undefined, said)
    : mergePlatformStatus(stored, said);
  const word = JSON.stringify(next);

  const { platformFacts = before.platformFacts } = said;
  const values = Object.assign(
    { ...before },
    { status, platformFacts },
    said.ref ? { ref: said.ref, formerRef: null } : {},
  );
  let isChanged =
    !stored ||
    values.status !== before.status ||
    values.ref !== before.ref ||
    platformFacts !== before.platformFacts;
  for (const field of DETAILS) {
    let value = said[field];
    if (value === undefined || (isFile && value === (last[field] ?? BLANK_TICKET[field]))) continue;
    if (field === 'note' && before.note) {
      const { ownNote } = notesOf(before.note, [stored?.said[source]]);
      if (ownNote) value = joinNotes(String(value), ownNote).slice(0, NOTE_MAX_LENGTH);
    }
    if (value === before[field]) continue;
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
