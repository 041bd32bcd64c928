/** The values that a file or a platform last gave a ticket. Comparing with them tells a change from a repeat. */

/**
 * A field that the source has never given is absent.
 * @typedef {Partial<Pick<import('./ticketNews.js').SourceTicket, (typeof DETAILS)[number] | 'status'
 *   | 'checkedInAt' | 'guest'>> & {checkIns?: string, origin?: string,
 *   blocks?: import('./fileBlocks.js').Blocks}} ImportedValues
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

/** Formats 2 and 3 stored the values as an array, in this order. */
const OLD_ORDER = [
  ...['status', 'holderName', 'ticketType', 'note', 'validFrom', 'validUntil', 'checkedInAt'],
  ...['guest', 'partySize', 'buyerName', 'order', 'otherName', 'origin', 'blocks', 'checkIns'],
];

/**
 * @param {string | null} [stored]
 * @returns {ImportedValues}
 */
export function lastImportedValues(stored) {
  const values = stored ? JSON.parse(stored) : {};
  if (!Array.isArray(values)) return values;
  return Object.fromEntries(values.map((value, place) => [OLD_ORDER[place], value ?? undefined]));
}

/** @param {Pick<import('./ticketNews.js').SourceTicket, 'checkIns'>} given */
export const checkInsText = ({ checkIns }) =>
  checkIns?.map(({ checkpoint, at, people }) => [checkpoint, at, people]).join();

/**
 * A source's values after a further import. They are stored as JSON.
 * @param {Partial<import('./ticketNews.js').SourceTicket>} given
 * @param {ImportedValues} last
 * @param {Pick<ImportedValues, 'status' | 'origin' | 'blocks'>} [standing] As it is now.
 * @returns {ImportedValues}
 */
export function mergeValues(given, last, { status, origin, blocks } = last) {
  // A loop over the names takes thrice as long, which a large import shows.
  return {
    status,
    origin,
    blocks,
    checkIns: checkInsText(given) ?? last.checkIns,
    validFrom: (given.validFrom === undefined ? last.validFrom : given.validFrom) ?? undefined,
    validUntil: (given.validUntil === undefined ? last.validUntil : given.validUntil) ?? undefined,
    holderName: given.holderName ?? last.holderName,
    ticketType: given.ticketType ?? last.ticketType,
    note: given.note ?? last.note,
    partySize: given.partySize ?? last.partySize,
    buyerName: given.buyerName ?? last.buyerName,
    order: given.order ?? last.order,
    otherName: given.otherName ?? last.otherName,
    attention: given.attention ?? last.attention,
    slipGroup: given.slipGroup ?? last.slipGroup,
    checkedInAt: given.checkedInAt ?? last.checkedInAt,
    guest: given.guest ?? last.guest,
  };
}

/** @param {string[]} notes Each line is kept once. */
export const joinNotes = (...notes) =>
  [...new Set(notes.flatMap((note) => note.split('\n')))].filter(Boolean).join('\n');

/**
 * Parts a ticket's note into the lines that these sources gave, and the rest.
 * @param {string} note
 * @param {(string | undefined)[]} stored As they are stored.
 */
export function notesOf(note, stored) {
  const given = stored.flatMap((json) => lastImportedValues(json).note?.split('\n') ?? []);
  const lines = note.split('\n');
  return {
    listNote: lines.filter((line) => given.includes(line)).join('\n'),
    ownNote: lines.filter((line) => !given.includes(line)).join('\n'),
  };
}
