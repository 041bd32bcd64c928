/** What a file or a platform last said of a ticket. Comparing with it tells news from repetition. */

/**
 * It lacks what the source has not said.
 * @typedef {Partial<Pick<import('./ticketNews.js').SourceTicket, (typeof DETAILS)[number] | 'status'
 *   | 'checkedInAt' | 'guest'>> & {checkIns?: string, origin?: string,
 *   blocks?: import('./fileBlocks.js').Blocks}} Word
 */

export const DETAILS = /** @type {const} */ ([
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
  'slipGroup',
]);

/** Formats 2 and 3 stored a word as an array, in this order. */
const OLD_ORDER = [
  ...['status', 'holderName', 'ticketType', 'note', 'validFrom', 'validUntil', 'checkedInAt'],
  ...['guest', 'partySize', 'buyerName', 'order', 'otherName', 'origin', 'blocks', 'checkIns'],
];

/**
 * @param {string | null} [stored]
 * @returns {Word}
 */
export function readWord(stored) {
  const word = stored ? JSON.parse(stored) : {};
  if (!Array.isArray(word)) return word;
  return Object.fromEntries(word.map((value, place) => [OLD_ORDER[place], value ?? undefined]));
}

/** @param {Pick<import('./ticketNews.js').SourceTicket, 'checkIns'>} said */
export const checkInsText = ({ checkIns }) =>
  checkIns?.map(({ checkpoint, at, people }) => [checkpoint, at, people]).join();

/**
 * A source's word once it has spoken again. It is stored as JSON.
 * @param {Partial<import('./ticketNews.js').SourceTicket>} said
 * @param {Word} last
 * @param {Pick<Word, 'status' | 'origin' | 'blocks'>} [standing] As it is now.
 * @returns {Word}
 */
export function nextWord(said, last, { status, origin, blocks } = last) {
  // A loop over the names takes thrice as long, which a large import shows.
  return {
    status,
    origin,
    blocks,
    checkIns: checkInsText(said) ?? last.checkIns,
    validFrom: (said.validFrom === undefined ? last.validFrom : said.validFrom) ?? undefined,
    validUntil: (said.validUntil === undefined ? last.validUntil : said.validUntil) ?? undefined,
    holderName: said.holderName ?? last.holderName,
    ticketType: said.ticketType ?? last.ticketType,
    note: said.note ?? last.note,
    partySize: said.partySize ?? last.partySize,
    buyerName: said.buyerName ?? last.buyerName,
    order: said.order ?? last.order,
    otherName: said.otherName ?? last.otherName,
    attention: said.attention ?? last.attention,
    slipGroup: said.slipGroup ?? last.slipGroup,
    checkedInAt: said.checkedInAt ?? last.checkedInAt,
    guest: said.guest ?? last.guest,
  };
}

/** @param {string[]} notes Each line is kept once. */
export const joinNotes = (...notes) =>
  [...new Set(notes.flatMap((note) => note.split('\n')))].filter(Boolean).join('\n');

/**
 * Parts a ticket's note into the lines that these sources gave, and the rest.
 * @param {string} note
 * @param {(string | undefined)[]} words As they are stored.
 */
export function notesOf(note, words) {
  const given = words.flatMap((word) => readWord(word).note?.split('\n') ?? []);
  const lines = note.split('\n');
  return {
    listNote: lines.filter((line) => given.includes(line)).join('\n'),
    ownNote: lines.filter((line) => !given.includes(line)).join('\n'),
  };
}
