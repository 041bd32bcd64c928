const SPREADSHEET_DIGITS = 15;

/** What spreadsheets make of a code that they take for a number, a date or a formula. */
const DESTROYED_FORMS = [
  /^-?\d([.,]\d+E[+-]?|E\+)\d+$/i,
  /^\d+[.,]00?$/,
  /^\d{1,3}(,\d{3})+(\.00)?$/,
  /^\d{1,3}([.'’\u00a0\u202f]\d{3}){2,}(,00)?$/,
  /^\d\d?\/\d\d?\/\d\d(\d\d)?( \d\d?:.*)?$/,
  /^(\d{4}-\d\d-\d\d[ T])?\d\d:\d\d:\d\d$/,
  /^(?=.*\d)(\d\d?-)?(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(-\d\d(\d\d)?)?$/,
  /^(#[A-Z/0]+[?!]|#N\/A|#+|Err:\d{3})$/,
];
const TEXT_FORMULA = /^="([^"]*)"$/;

export const DESTROYED =
  'A spreadsheet has turned these codes into numbers, dates or errors, and they cannot be ' +
  'recovered. Download the list again and import it without saving it from a spreadsheet, ' +
  'or open it with the code column as Text. If a code really reads so, write it as ="code".';

/** @param {string} text */
export const looksDestroyed = (text) => DESTROYED_FORMS.some((form) => form.test(text));

/**
 * `="007"` is how exporters keep a spreadsheet from changing a cell.
 * @param {string} text
 * @returns {string | undefined} The text inside.
 */
export const unwrapFormula = (text) => TEXT_FORMULA.exec(text)?.[1];

/**
 * Spreadsheets turn every digit past the fifteenth into 0. One such code may be chance, but not
 * all the long codes of a list.
 * @param {string[]} texts
 */
export function findRounded(texts) {
  const long = texts.filter((text) => text.length > SPREADSHEET_DIGITS && /^\d+$/.test(text));
  const tails = long.map((text) => text.slice(SPREADSHEET_DIGITS)).join('');
  return new Set(/^0{4,}$/.test(tails) ? long : []);
}
