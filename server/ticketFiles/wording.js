const LONGEST_QUOTE = 60;
export const LONGEST_LIST = 10;

/**
 * A file's text for a message: short, and with nothing that a terminal would act on or hide.
 * @param {string} text
 */
export function quote(text) {
  const shown = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  const escape = (/** @type {string} */ char) => `\\u{${char.codePointAt(0)?.toString(16)}}`;
  return `"${shown.replace(/[\p{C}\p{Zl}\p{Zp}]/gu, escape)}"`;
}

/**
 * A word as it can be pasted into a shell.
 * @param {string} value Headers and words match without the characters that this drops.
 */
export function shellWord(value) {
  const text = value.replace(/[\p{C}\p{Zl}\p{Zp}]/gu, ' ');
  return /["$`!]|\\(\\|$)/.test(text) ? `'${text.replaceAll("'", `'\\''`)}'` : `"${text}"`;
}

/**
 * @param {string} name
 * @param {string} value
 */
export const option = (name, value) => `${name} ${shellWord(value)}`;

/** @param {import('./problems.js').Option[]} options */
export const optionsText = (options) =>
  options
    .map(([name, value]) => {
      if (value === undefined) return name;
      return ['--missing', '--date-order'].includes(name)
        ? `${name} ${value}`
        : option(name, value);
    })
    .join(' ');

/**
 * @param {number} amount
 * @param {string} [noun] One whose plural ends in s.
 */
export function count(amount, noun) {
  const digits = amount.toLocaleString('en');
  return noun ? `${digits} ${noun}${amount === 1 ? '' : 's'}` : digits;
}

/**
 * The first few items, and how many more there are.
 * @template T
 * @param {T[]} items
 * @param {(item: T) => string} [describe]
 */
export function listSome(items, describe = String, longest = LONGEST_LIST) {
  const shown = items.slice(0, longest).map(describe).join(', ');
  return items.length > longest ? `${shown} and ${count(items.length - longest)} more` : shown;
}

/**
 * Headers and status words compare without case, spacing or punctuation. A lone tick or cross is
 * a word, and a lone dash is a blank.
 * @param {string} text
 */
export function wordKey(text) {
  const key = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\p{L}\s?)#/gu, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
  return key || text.replace(/[\s\p{Pd}\p{Variation_Selector}]/gu, '');
}

/**
 * @template T
 * @param {[meaning: T, words: string][]} table Each meaning with its words, parted by commas.
 * @returns {Map<string, T>} By `wordKey`.
 */
export function vocabulary(table) {
  return new Map(
    table.flatMap(([meaning, words]) => words.split(',').map((word) => [wordKey(word), meaning])),
  );
}
