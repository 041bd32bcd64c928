/** What is new in the values that a source gives a ticket. Only that is applied, so a repeat undoes nothing. */
import { NOTE_MAX_LENGTH } from '../../../rules/limits.js';
import { afterFile, blocksOf, filesOwnBlock, isFiner, OWN_EXPORT, topOf } from './fileBlocks.js';
import { lackingEntries } from './fileCheckIns.js';
import {
  checkInsText,
  DETAILS,
  joinNotes,
  mergeValues,
  notesOf,
  lastImportedValues,
} from './importedValues.js';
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
 * @property {'surely' | 'unlessKnown'} [isNew] The organizer's answer about a guest who has no code.
 * @property {number} [row] Its number in the file.
 */

/**
 * @typedef {object} News
 * @property {typeof BLANK_TICKET} values The ticket from now on.
 * @property {string} imported The values that its source has now given it, as they are stored.
 * @property {boolean} isChanged Doors must hear of it.
 * @property {boolean} isWritten It is changed, or the memory of its source is.
 * @property {boolean} isStillRefused The source does not refuse it, yet it is not valid.
 * @property {SourcedTicket['entries']} entries The check-ins to record.
 */

/**
 * A ticket's status after a file's import, and the values to store, which keep who blocks it.
 * @param {TicketStatus | undefined} current
 * @param {import('./importedValues.js').ImportedValues | undefined} stored
 * @param {SourceTicket} given
 */
function mergeFileStatus(current, stored, given) {
  const last = stored ?? {};
  const origin = stored ? last.origin : given.list;
  const { status, blocks } = afterFile(current, blocksOf(last), given, origin);
  const own = topOf(blocks) ?? 'valid';
  return {
    status,
    imported: mergeValues(given, last, {
      origin,
      status: own,
      blocks: blocks.length ? blocks : undefined,
    }),
  };
}

/**
 * A platform's refund, block or void always applies. Its "valid" lifts its own or a file's, as it
 * is newer than any file, but never the organizer's.
 * @param {SourcedTicket | undefined} stored
 * @param {SourceTicket} given
 */
function mergePlatformStatus(stored, given) {
  const last = lastImportedValues(stored?.imported.platform);
  const current = stored?.status ?? 'valid';
  const told = given.status ?? (stored ? last.status : 'valid');
  const imported = mergeValues(given, last, { status: told });
  if (!told || told === last.status) return { status: current, imported };
  if (isFiner(last.status, told))
    return { status: current === 'void' ? 'unpaid' : current, imported };
  if (told === 'absent') return { status: current === 'valid' ? 'void' : current, imported };
  if (told !== 'valid') return { status: told, imported };
  const liftable = [
    last.status,
    filesOwnBlock(blocksOf(lastImportedValues(stored?.imported.file))),
  ];
  const isOwn = liftable.some((status) => (status === 'absent' ? 'void' : status) === current);
  return { status: isOwn ? 'valid' : current, imported };
}

/**
 * Whether a file says of a ticket only what files last did, so that it has no news.
 * @param {import('../../db/ticketImport.js').LastImport} stored
 * @param {SourceTicket} given
 */
export function isRepeated(stored, given) {
  if (!stored.imported) return false;
  const last = lastImportedValues(stored.imported);
  const { imported } = mergeFileStatus(stored.status, last, given);
  for (const key in imported) if (Object(imported)[key] !== Object(last)[key]) return false;
  return true;
}

/**
 * @param {TicketStatus} status
 * @param {SourceTicket} given
 */
export const staysRefused = (status, given) =>
  status !== 'valid' && (given.status ?? 'valid') === 'valid';

/**
 * @param {SourcedTicket | undefined} stored
 * @param {SourceTicket} input
 * @param {Source} source
 * @param {number} now
 * @returns {News}
 */
export function newsOf(stored, input, source, now) {
  const blanks = erasedFields(stored);
  // The program's own export has the organizer's lines too, which must not become a file's.
  const isEcho = input.list === OWN_EXPORT && input.note === stored?.note;
  const given =
    blanks || isEcho ? { ...input, ...(isEcho && { note: undefined }), ...blanks } : input;
  const before = stored ?? BLANK_ROW;
  const last = lastImportedValues(stored?.imported[source]);
  const isFile = source === 'file';
  const { status, imported: next } = isFile
    ? mergeFileStatus(stored?.status, stored?.imported.file ? last : undefined, given)
    : mergePlatformStatus(stored, given);
  const imported = JSON.stringify(next);

  const { platformFacts = before.platformFacts } = given;
  const values = Object.assign(
    { ...before },
    { status, platformFacts },
    given.ref ? { ref: given.ref, formerRef: null } : {},
  );
  let isChanged =
    !stored ||
    values.status !== before.status ||
    values.ref !== before.ref ||
    platformFacts !== before.platformFacts;
  for (const field of DETAILS) {
    let value = given[field];
    if (value === undefined || (isFile && value === (last[field] ?? BLANK_TICKET[field]))) continue;
    if (field === 'note' && before.note) {
      const { ownNote } = notesOf(before.note, [stored?.imported[source]]);
      if (ownNote) value = joinNotes(String(value), ownNote).slice(0, NOTE_MAX_LENGTH);
    }
    if (value === before[field]) continue;
    /** @type {Record<string, unknown>} */ (values)[field] = value;
    isChanged = true;
  }

  const { checkedInAt: at } = given;
  const checkIns = [
    ...(at === undefined || at === last.checkedInAt ? [] : [{ checkpoint: '', at }]),
    ...(given.checkIns && checkInsText(given) !== last.checkIns ? given.checkIns : []),
  ];
  const entries = lackingEntries(stored?.entries ?? [], checkIns, values.partySize, now);
  isChanged ||= entries.length > 0;
  return {
    values,
    imported,
    isChanged,
    isWritten: isChanged || imported !== stored?.imported[source],
    isStillRefused: staysRefused(values.status, given),
    entries,
  };
}
