import { headedBy } from './headers.js';
import { wordKey } from './vocabulary.js';

export const FIELDS = /** @type {const} */ ([
  'code',
  'holderName',
  'ticketType',
  'status',
  'checkedInAt',
  'note',
  'validFrom',
  'validUntil',
  'date',
  'partySize',
  'companions',
  'buyerName',
  'order',
  'otherName',
]);

/** @typedef {(typeof FIELDS)[number]} Field */
/** @typedef {Partial<Record<Field, string[]>>} NamedColumns An empty header stands for none. */
/** @typedef {Exclude<import('../../rules/verdict.js').TicketStatus, 'unpaid' | 'replaced'> | 'checkedIn'} Meaning */
/** @typedef {{header?: string, word: string, meaning: Meaning}} Value With no header, for any column. */
/** @typedef {{header: string, word: string}} Only */

/**
 * What the organizer has said of a kind of file.
 * @typedef {object} Answers
 * @property {NamedColumns} named
 * @property {string[]} ignored
 * @property {Value[]} values
 * @property {boolean} [makeCodes]
 * @property {'dmy' | 'mdy'} [dateOrder]
 * @property {Record<string, string>} [checkpoints] By the check-in list or the column's header.
 * @property {Only[]} [only] The rows of other events are left out.
 * @property {Record<string, 'guest' | 'skip'>} [rows] By the row's keyed hash.
 */

/** @type {Answers} */
export const NO_ANSWERS = { named: {}, ignored: [], values: [] };

/** Forgetting one of these columns because another was named could admit a cancelled ticket. */
const CUMULATIVE = ['status', 'checkedInAt'];

/**
 * Finds the header in "Header:word". Both may have colons of their own.
 * @param {Value} value
 * @param {import('./headers.js').Column[]} columns
 * @returns {Value}
 */
export function withHeader(value, columns) {
  for (const { index } of value.word.matchAll(/:/g)) {
    const [column] = headedBy(columns, value.word.slice(0, index));
    if (column) return { ...value, header: column.header, word: value.word.slice(index + 1) };
  }
  return value;
}

/**
 * What is said now replaces what was said before of the same field, column or word.
 * @param {Answers} earlier
 * @param {Answers} given
 * @returns {Answers}
 */
export function mergeAnswers(earlier, given) {
  const lackedBy = (/** @type {(string | undefined)[]} */ headers) => {
    const keys = new Set(headers.flatMap((header) => (header ? [wordKey(header)] : [])));
    return (/** @type {string} */ header) => !keys.has(wordKey(header));
  };
  const nowNamed = Object.values(given.named).flat();
  const isNotRestated = lackedBy([...nowNamed, ...given.ignored]);
  const named = { ...given.named };
  for (const field of FIELDS) {
    const kept = earlier.named[field]?.filter(isNotRestated) ?? [];
    if (kept.length > 0 && (!named[field] || CUMULATIVE.includes(field))) {
      named[field] = [...kept, ...(named[field] ?? [])];
    }
  }
  const isNotIgnored = lackedBy(given.ignored);
  const isNotRead = lackedBy([...nowNamed, ...given.values.map(({ header }) => header)]);
  return {
    named,
    ignored: [...earlier.ignored.filter(isNotRead).filter(isNotIgnored), ...given.ignored],
    values: [...earlier.values.filter(({ header = '' }) => isNotIgnored(header)), ...given.values],
    makeCodes: given.makeCodes ?? earlier.makeCodes,
    dateOrder: given.dateOrder ?? earlier.dateOrder,
    checkpoints: { ...earlier.checkpoints, ...given.checkpoints },
    only: given.only ?? earlier.only?.filter(({ header }) => isNotIgnored(header)),
    rows: { ...earlier.rows },
  };
}

/**
 * The options that give these answers.
 * @param {Answers} answers
 * @returns {import('./problems.js').Option[]}
 */
export function asOptions({ named, ignored, values, makeCodes, dateOrder, checkpoints, only }) {
  /** @type {Record<string, string[]>} */
  const valuesByOption = {
    '--column': Object.entries(named).flatMap(([field, headers]) =>
      headers.map((header) => `${field}=${header}`),
    ),
    '--ignore': ignored,
    '--value': values.map(({ header, word, meaning }) =>
      header ? `${header}:${word}=${meaning}` : `${word}=${meaning}`,
    ),
    '--only': (only ?? []).map(({ header, word }) => `${header}=${word}`),
    '--checkpoint': Object.entries(checkpoints ?? {}).map((pair) => pair.join('=')),
    '--date-order': dateOrder ? [dateOrder] : [],
  };
  /** @type {import('./problems.js').Option[]} */
  const options = makeCodes ? [['--make-codes']] : [];
  for (const [name, texts] of Object.entries(valuesByOption)) {
    for (const text of texts) options.push([name, text]);
  }
  return options;
}
