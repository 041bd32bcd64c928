/** What the organizer says of a file. Options, choices and the event's memory all have this one shape. */
import { wordKey } from './vocabulary.js';

/**
 * @typedef {object} Answer
 * @property {'column' | 'value' | 'only' | 'checkpoint' | 'row' | 'knownRow' | 'makeCodes'
 *   | 'dateOrder' | 'missing' | 'yes' | 'sheet' | 'encoding'} about
 * @property {string} [of] A header, a check-in list, a row's number, or a known row's keyed hash.
 * @property {string} [word] The text of a cell.
 * @property {string} is
 */
/** @typedef {keyof typeof USES} Use */
/** @typedef {Exclude<Use, 'nothing'>} Field */
/** @typedef {{header: string, cells: string[], use: Use, isOpen: boolean}} TableColumn An open one's use is only proposed. */

export const USES = {
  code: 'Ticket code',
  holderName: 'Name, or a part of it',
  partySize: 'Seats, in all',
  companions: 'Companions, besides the guest',
  status: 'Paid or attending',
  date: 'The day',
  note: 'A note for the card',
  slipGroup: 'What slips are sorted by',
  ticketType: 'Ticket type',
  checkedInAt: 'Already checked in',
  validFrom: 'Valid from',
  validUntil: 'Valid until',
  buyerName: "Buyer's name",
  order: 'Order number',
  otherName: 'The name in another script',
  nothing: 'Nothing',
};
export const FIELDS = /** @type {Field[]} */ (Object.keys(USES).filter((use) => use !== 'nothing'));
export const TABLE_ADVICE =
  'Check how each column will be read. If none is the ticket code, each guest gets a new one.';

/** As a header or a word, it stands for all that have no answer of their own. */
export const ANY = '*';
/** As a word, it stands for each cell that is a date. */
export const ANY_DATE = '<date>';
/** As a word, it stands for each cell that has a digit. */
export const ANY_NUMBER = '<number>';
/** The meaning of a word whose rows are left out. */
export const OTHER_EVENT = 'otherEvent';
/** The meaning of a word that limits a ticket to no day. It is also known as a word. */
export const EVERY_DAY = 'everyDay';

/** Forgetting one of these columns because another was named could admit a cancelled ticket, or lose a note. */
const CUMULATIVE = ['status', 'checkedInAt', 'note', 'nothing'];

/** @type {(use: Use, header: string) => Answer} An empty header says that no column has that use. */
export const asColumn = (is, of) => ({ about: 'column', of, is });
/** @type {(header: string, word: string, meaning: string) => Answer} */
export const asValue = (of, word, is) => ({ about: 'value', of, word, is });
/** @type {(header: string, word: string) => Answer} */
export const asOnly = (of, word) => ({ about: 'only', of, word, is: 'yes' });
/** @type {(row: number | string, answer: string) => Answer} */
export const asRow = (row, is) => ({ about: 'row', of: String(row), is });
/** @type {(about: Answer['about'], is?: string) => Answer} */
export const asSetting = (about, is = 'yes') => ({ about, is });
export const MAKE_CODES = asSetting('makeCodes');

/** @type {(answers: Answer[], about: Answer['about']) => Required<Answer>[]} */
export const allAbout = (answers, about) =>
  answers.filter((answer) => answer.about === about).map((one) => ({ of: '', word: '', ...one }));

/** @type {(answers: Answer[], about: Answer['about']) => string | undefined} */
export const settingOf = (answers, about) => allAbout(answers, about).at(-1)?.is;

/** @type {(answers: Answer[], use: Use) => string[] | undefined} Undefined if nothing was said of it. */
export function headersFor(answers, use) {
  const headers = allAbout(answers, 'column').flatMap(({ of, is }) => (is === use ? [of] : []));
  return headers.length > 0 ? [...new Set(headers)] : undefined;
}

/** @param {string} word */
export const keyOfWord = (word) => ([ANY_DATE, ANY_NUMBER].includes(word) ? word : wordKey(word));

/** @type {(later: Answer, earlier: Answer) => boolean} */
function replaces(later, earlier) {
  const { about, of = '', word = '', is } = earlier;
  const isSameSubject = wordKey(of) === wordKey(later.of ?? '');
  if (later.about === 'column' && about === 'column') {
    return (
      (isSameSubject && of !== '') || (later.is === is && (!later.of || !CUMULATIVE.includes(is)))
    );
  }
  if (later.about === 'column')
    return later.is === 'nothing' && isSameSubject && ['value', 'only'].includes(about);
  if (about === 'column') return is === 'nothing' && isSameSubject && later.about === 'value';
  if (later.about !== about) return false;
  const isSameWord = keyOfWord(word) === keyOfWord(later.word ?? '');
  return about === 'only' || (isSameSubject && isSameWord && (of !== ANY || later.is === is));
}

/**
 * What is said now replaces what was said before of the same use, column, word or row.
 * @type {(earlier: Answer[], later: Answer[]) => Answer[]}
 */
export const withAnswers = (earlier, later) => [
  ...earlier.filter(
    (answer) => answer.about === 'knownRow' || !later.some((other) => replaces(other, answer)),
  ),
  ...later,
];

/**
 * The answers that a confirmed table gives. A column that is read as before needs none, unless
 * another column joins or leaves its use.
 * @param {TableColumn[]} columns
 * @param {Use[]} uses One for each column.
 * @returns {Answer[]}
 */
export function columnAnswers(columns, uses) {
  const restated = columns.flatMap(({ use, isOpen }, index) =>
    isOpen || use !== uses[index] ? [use, uses[index]] : [],
  );
  const answers = columns.flatMap(({ header, use: before, isOpen }, index) => {
    const use = uses[index];
    if (!isOpen && use === before && (use === 'nothing' || !restated.includes(use))) return [];
    const isTurned = !isOpen && use !== before && ![use, before].includes('nothing');
    return [...(isTurned ? [asColumn('nothing', header)] : []), asColumn(use, header)];
  });
  return uses.includes('code') ? answers : [MAKE_CODES, ...answers];
}

/** @param {string} value It is quoted for a shell. Headers and words match without what this drops. */
export function shellWord(value) {
  const text = value.replace(/[\p{C}\p{Zl}\p{Zp}]/gu, ' ');
  return /["$`!]|\\(\\|$)/.test(text) ? `'${text.replaceAll("'", `'\\''`)}'` : `"${text}"`;
}

/** @param {Answer} answer */
function optionOf({ about, of, word, is }) {
  const flag = `--${about.replace(/[A-Z]/, '-$&').toLowerCase()}`;
  if (about === 'makeCodes' || about === 'yes') return flag;
  if (about === 'missing' || about === 'dateOrder') return `${flag} ${is}`;
  if (about === 'column' && is === 'nothing') return `--ignore ${shellWord(of ?? '')}`;
  if (about === 'column') return `--column ${shellWord(`${is}=${of}`)}`;
  if (about === 'only') return `--only ${shellWord(`${of}=${word}`)}`;
  const subject = [of, word].filter((part) => part !== undefined).join(':');
  return `${flag} ${shellWord(subject ? `${subject}=${is}` : is)}`;
}

/** @param {Answer[]} answers They are written as the command's options, to be pasted into a shell. */
export const optionsText = (answers) =>
  answers.flatMap((answer) => (answer.about === 'knownRow' ? [] : optionOf(answer))).join(' ');
