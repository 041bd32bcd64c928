/** What is new in a source's word on a ticket. Only that is applied, so repeating it undoes nothing. */

/** @typedef {import('../../rules/verdict.js').TicketStatus} TicketStatus */
/** @typedef {import('../db/ticketImport.js').SourcedTicket} SourcedTicket */
/** @typedef {'file' | 'platform' | 'hand'} Source */

/**
 * A ticket as a source gives it. An undefined field stays as it is. Times are epoch milliseconds.
 * @typedef {object} SourceTicket
 * @property {string} code
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note]
 * @property {number | null} [validFrom]
 * @property {number | null} [validUntil]
 * @property {TicketStatus | 'absent'} [status] `absent`: a whole list no longer has it.
 * @property {number | 'undated'} [checkedInAt]
 * @property {string} [guest] Tells the guests of one name apart, for a code that the import made.
 */

/**
 * @typedef {object} News
 * @property {import('../db/ticketImport.js').TicketValues} values The ticket from now on.
 * @property {boolean} isChanged Doors must hear of it.
 * @property {boolean} isWritten It is changed, or the memory of its source is.
 * @property {boolean} isStillRefused The source does not refuse it, yet it is not valid.
 * @property {number} [checkedInAt] A check-in to record.
 */

const DETAILS = /** @type {const} */ ([
  'holderName',
  'ticketType',
  'note',
  'validFrom',
  'validUntil',
]);
/** The stored order of what a file said. It may only grow. */
const SAID = /** @type {const} */ (['status', ...DETAILS, 'checkedInAt', 'guest']);

/** @type {Omit<SourcedTicket, 'id' | 'code'>} */
const BLANK = {
  version: 0,
  status: 'valid',
  holderName: '',
  ticketType: '',
  note: '',
  validFrom: null,
  validUntil: null,
  fileSaid: null,
  platformStatus: null,
  isUsed: 0,
  undoneAt: null,
};

/**
 * @param {Pick<SourcedTicket, 'fileSaid'>} ticket
 * @returns {Record<(typeof SAID)[number], any>} Null for what no file has said.
 */
export function lastFileWord({ fileSaid }) {
  const said = fileSaid ? JSON.parse(fileSaid) : [];
  const [status = null, holderName = null, ticketType = null, note = null] = said;
  const [, , , , validFrom = null, validUntil = null, checkedInAt = null, guest = null] = said;
  return { status, holderName, ticketType, note, validFrom, validUntil, checkedInAt, guest };
}

/**
 * @param {SourcedTicket | undefined} stored
 * @param {SourceTicket} said
 * @param {Source} source
 * @param {number} now
 * @returns {News}
 */
export function newsOf(stored, said, source, now) {
  const before = stored ?? BLANK;
  const file = lastFileWord(before);
  const isFile = source === 'file';
  const lastStatus = isFile ? file.status : before.platformStatus;
  const status = said.status ?? (!stored || lastStatus === 'absent' ? 'valid' : lastStatus);

  // A platform's word is newer than any file, but a file may be older than the platform's word.
  const liftable = isFile ? [lastStatus] : [lastStatus, file.status];
  /** @type {News['values']} */
  const values = {
    status: status === lastStatus ? before.status : statusAfter(before.status, status, liftable),
    holderName: before.holderName,
    ticketType: before.ticketType,
    note: before.note,
    validFrom: before.validFrom,
    validUntil: before.validUntil,
    fileSaid: isFile ? JSON.stringify(wordsOf(said, status, file)) : before.fileSaid,
    platformStatus: source === 'platform' ? status : before.platformStatus,
  };
  let isChanged = !stored || values.status !== before.status;
  for (const field of DETAILS) {
    const value = said[field];
    if (value === undefined || value === before[field]) continue;
    if (isFile && value === (file[field] ?? BLANK[field])) continue;
    /** @type {Record<string, unknown>} */ (values)[field] = value;
    isChanged = true;
  }

  const checkedInAt =
    said.checkedInAt === file.checkedInAt ? undefined : checkInTime(before, said.checkedInAt, now);
  isChanged ||= checkedInAt !== undefined;
  const isRemembered =
    values.fileSaid === before.fileSaid && values.platformStatus === before.platformStatus;
  return {
    values,
    isChanged,
    isWritten: isChanged || !isRemembered,
    isStillRefused: values.status !== 'valid' && (said.status ?? 'valid') === 'valid',
    checkedInAt,
  };
}

/**
 * A refusal always applies. "Valid" lifts only the source's own refusal, never the organizer's.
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
 * @param {SourceTicket} said
 * @param {string | null} status
 * @param {ReturnType<typeof lastFileWord>} last
 */
function wordsOf(said, status, last) {
  const words = SAID.map((field) => (said[field] === undefined ? last[field] : said[field]));
  words[0] = status;
  while (words.at(-1) === null) words.pop();
  return words;
}

/**
 * After an undo, only a check-in that is known to be later counts.
 * @param {Pick<SourcedTicket, 'isUsed' | 'undoneAt'>} ticket
 * @param {SourceTicket['checkedInAt']} said
 * @param {number} now
 */
function checkInTime({ isUsed, undoneAt }, said, now) {
  if (said === undefined || isUsed) return undefined;
  if (said === 'undated' || said > now) return undoneAt === null ? now : undefined;
  return undoneAt === null || said > undoneAt ? said : undefined;
}
