/** Text as the guest search compares it. */

const PLAIN = /^[a-z\d ]*$/;
const IGNORED = /[^\p{L}\p{N}\s]/gu;
const SEPARATORS = /[\s,、]+/g;
/** Thai, Lao, Hangul, kana and Han: a name may be written with or without its space. */
const SPACE_IN_UNSPACED = /([\u0e00-\u0eff\u1100-\u11ff\u2e80-\u9fff]) /g;
const KATAKANA_SHIFT = 0x60;

/** @type {Record<string, string | undefined>} Letters whose accent is no separate character. */
const LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ʻ: '',
  ʼ: '',
};
const VARIANTS = new RegExp(`[${Object.keys(LETTERS).join('')}\u30a1-\u30f6]`, 'g');

/** @param {string} letter */
const plainLetter = (letter) =>
  LETTERS[letter] ?? String.fromCharCode(letter.charCodeAt(0) - KATAKANA_SHIFT);

/**
 * Without case, accents or punctuation, and with single spaces between words.
 * @param {string} text
 */
export function fold(text) {
  const lower = text.toLowerCase();
  if (PLAIN.test(lower)) return lower.trim();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SEPARATORS, ' ')
    .replace(IGNORED, '')
    .replace(VARIANTS, plainLetter)
    .trim();
}

/** @param {string} name */
export const foldName = (name) => fold(name).replace(SPACE_IN_UNSPACED, '$1');

/**
 * @param {string} query
 */
export const wordsOf = (query) => [...new Set(fold(query).split(' '))].filter(Boolean);
