/** Text as the search compares it. */
import transliterate from '@sindresorhus/transliterate';

const NOT_PLAIN = /[^a-z\d ]/gu;
const MARK = /[\p{M}ـء]/u;
const SEPARATOR = /[^\p{L}\p{N}]|[ʻʼʾʿ]/u;
/** The alphabets that are compared in Latin letters: Latin, Greek, Cyrillic, Armenian and Georgian. */
const ALPHABETIC = /[\u00c0-\u058f\u10d0-\u10ff]/;
const ARABIC_DIGIT = /[٠-٩۰-۹]/;
const KATAKANA = /[\u30a1-\u30f6]/;
const KATAKANA_SHIFT = 0x60;
const HAN = /[\u3400-\u9fff\u{20000}-\u{3ffff}]/u;

/**
 * Letters that the library lacks, and those that Arabic, Persian and Urdu keyboards type differently.
 * The library's Latin letters for Arabic would merge different names.
 * The first of each group stands for the others.
 */
const SAME_LETTERS = [
  'bɓ',
  'cћ',
  'dɗɖ',
  'eɛǝ',
  'jј',
  'kƙ',
  'nŋɲ',
  'oɔ',
  'اٱ',
  'كکڪ',
  'هةہۃھە',
  'يیىےېۍ',
];

/** @type {Record<string, string>} How a letter is written on a keyboard that lacks it. */
const SPELLED_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa', đ: 'dj' };

const DIGRAPH = new RegExp(Object.values(SPELLED_OUT).join('|'), 'g');

/** @param {Record<string, string>} table Longer keys first. */
function respelling(table) {
  const keys = new RegExp(Object.keys(table).join('|'), 'g');
  return (/** @type {string} */ name) => name.replace(keys, (found) => table[found]);
}

const spellOut = respelling(SPELLED_OUT);

/**
 * The library goes letter by letter, and people spell their names by ear, or as their passports do. These
 * are the differences, for Greek, for Russian and its neighbours in two styles, and for Serbian.
 */
// prettier-ignore
const USUAL_SPELLINGS = /** @type {Record<string, string>[]} */ ([
  { ου: 'ou', ού: 'ou', αυ: 'av', αύ: 'av', ευ: 'ev', εύ: 'ev', γγ: 'ng', χ: 'ch', ξ: 'x' },
  { ий: 'y', ый: 'y', ія: 'ia', ия: 'ia', ья: 'ia', кс: 'x', й: 'y', щ: 'shch' },
  { ий: 'iy', ія: 'iya', ей: 'ey', й: 'y', ю: 'iu', я: 'ia', х: 'h', ё: 'yo' },
  { ц: 'c', ч: 'c', ш: 's', ж: 'z', х: 'h', ђ: 'dj', љ: 'lj', њ: 'nj', џ: 'dz' },
]).map(respelling);
const GREEK_OR_CYRILLIC = /[\u0370-\u04ff]/;

/** @param {string} letter In lower case, and split from its accents. */
function plainLetter(letter) {
  if (MARK.test(letter)) return '';
  if (SEPARATOR.test(letter)) return ' ';
  // Each character is a word, so a Chinese name matches in either order, with or without a space.
  if (HAN.test(letter)) return ` ${letter} `;
  if (KATAKANA.test(letter)) return String.fromCharCode(letter.charCodeAt(0) - KATAKANA_SHIFT);
  if (ARABIC_DIGIT.test(letter)) return String(letter.charCodeAt(0) % 16);
  const same = SAME_LETTERS.find((group) => group.includes(letter));
  if (same) return same[0];
  return ALPHABETIC.test(letter) ? transliterate(letter).toLowerCase() : letter;
}

/** @type {Map<string, string>} A list has few distinct characters, and each is worked out once. */
const folded = new Map();

/** @param {string} character */
function foldCharacter(character) {
  let plain = folded.get(character);
  if (plain === undefined) {
    plain = Array.from(character.normalize('NFKD').toLowerCase(), plainLetter).join('');
    folded.set(character, plain);
  }
  return plain;
}

/**
 * Without case or accents, and with one space wherever spaces or punctuation part two words.
 * @param {string} text
 */
export const fold = (text) =>
  text.toLowerCase().replace(NOT_PLAIN, foldCharacter).replace(/ {2,}/g, ' ').trim();

/**
 * Makes "muller" of "mueller".
 * @param {string} plain Folded.
 */
export const contract = (plain) => plain.replace(DIGRAPH, (pair) => pair[0]);

/**
 * The pieces that words share with their contracted forms: "mu" and "ller" of "mueller".
 * @param {string} plain Folded.
 */
export const piecesOf = (plain) =>
  plain
    .replace(DIGRAPH, (pair) => `${pair[0]} `)
    .trim()
    .split(/ +/);

/**
 * The folded ways to write a name, with its own first: Müller is also "mueller", and Mueller "muller".
 * @param {string | null | undefined} name
 */
export function spellingsOf(name) {
  if (!name) return [];
  const plain = fold(name);
  const lower = name.toLowerCase().normalize();
  const spelledOut = spellOut(lower);
  const contracted = contract(plain);
  const spellings = [plain];
  if (spelledOut !== lower) spellings.push(fold(spelledOut));
  if (contracted !== plain) spellings.push(contracted);
  if (!GREEK_OR_CYRILLIC.test(lower)) return spellings;
  return [...new Set([...spellings, ...USUAL_SPELLINGS.map((respell) => fold(respell(lower)))])];
}
