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
const KEYS = /** @type {const} */ ([...DETAILS, 'checkedInAt', 'guest']);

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
 * The same values always give the same text, so that two words can be compared as they are stored.
 * @param {Partial<import('./ticketNews.js').SourceTicket>} said
 * @param {Word} last With its `status`, `origin` and `blocks` as they are now.
 */
export function writeWord(said, last) {
  const { status, origin, blocks } = last;
  /** @type {Record<string, unknown>} */
  const word = { status, origin, blocks, checkIns: checkInsText(said) ?? last.checkIns };
  for (const key of KEYS) {
    const value = said[key] === undefined ? last[key] : said[key];
    if (value !== undefined && value !== null) word[key] = value;
  }
  return JSON.stringify(word);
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
