/** What is new in a source's word on a ticket. Only that is applied, so repeating it undoes nothing. */

/** @typedef {import('../../../rules/verdict.js').TicketStatus} TicketStatus */
/** @typedef {import('../../db/ticketImport.js').SourcedTicket} SourcedTicket */
/** @typedef {'file' | 'platform'} Source */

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
 * @property {import('../../db/ticketImport.js').TicketValues} values The ticket from now on.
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
 * @returns {Record<Exclude<keyof SourceTicket, 'code'>, any>} Null for what no file has said.
 */
export function lastFileWord({ fileSaid }) {
  const said = fileSaid ? JSON.parse(fileSaid) : [];
  return {
    status: said[0] ?? null,
    holderName: said[1] ?? null,
    ticketType: said[2] ?? null,
    note: said[3] ?? null,
    validFrom: said[4] ?? null,
    validUntil: said[5] ?? null,
    checkedInAt: said[6] ?? null,
    guest: said[7] ?? null,
  };
}

/**
 * The reverse of `lastFileWord`. The order is stored, so it may only grow.
 * @param {SourceTicket} said
 * @param {string | null} status
 * @param {ReturnType<typeof lastFileWord>} last
 */
function fileWord(said, status, last) {
  const words = [
    status,
    said.holderName ?? last.holderName,
    said.ticketType ?? last.ticketType,
    said.note ?? last.note,
    said.validFrom === undefined ? last.validFrom : said.validFrom,
    said.validUntil === undefined ? last.validUntil : said.validUntil,
    said.checkedInAt ?? last.checkedInAt,
    said.guest ?? last.guest,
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
 * Whether a file says of a ticket only what a file last did, so that it has no news.
 * @param {Pick<SourcedTicket, 'fileSaid'>} stored
 * @param {SourceTicket} said
 */
export function isRepeated(stored, said) {
  const last = lastFileWord(stored);
  return fileWord(said, statusSaid(said, last.status), last) === stored.fileSaid;
}

/**
 * @param {TicketStatus} status
 * @param {SourceTicket} said
 */
export const staysRefused = (status, said) =>
  status !== 'valid' && (said.status ?? 'valid') === 'valid';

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
  const status = stored ? statusSaid(said, lastStatus) : (said.status ?? 'valid');

  // A platform's word is newer than any file, but a file may be older than the platform's word.
  const liftable = isFile ? [lastStatus] : [lastStatus, file.status];
  /** @type {News['values']} */
  const values = {
    status:
      !status || status === lastStatus
        ? before.status
        : statusAfter(before.status, status, liftable),
    holderName: before.holderName,
    ticketType: before.ticketType,
    note: before.note,
    validFrom: before.validFrom,
    validUntil: before.validUntil,
    fileSaid: isFile ? fileWord(said, status, file) : before.fileSaid,
    platformStatus: source === 'platform' && status !== 'absent' ? status : before.platformStatus,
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
    isStillRefused: staysRefused(values.status, said),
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
