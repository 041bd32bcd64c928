/** A template says where a barcode holds its code: one `{code}`, and `*` for any other text. */

const PLACE = '{code}';
const TEMPLATE_MAX_LENGTH = 200;
const MOST_FITS = 16;

/**
 * @param {string} template
 * @returns {string | null} What is wrong with it, if anything.
 */
export function templateProblem(template) {
  if (template.length > TEMPLATE_MAX_LENGTH) {
    return `A barcode template has at most ${TEMPLATE_MAX_LENGTH} characters.`;
  }
  const sides = template.split(PLACE);
  if (sides.length !== 2) return `A barcode template has exactly one ${PLACE}.`;
  if (sides[0].endsWith('*') || sides[1].startsWith('*')) {
    return `Put the text that borders the code between * and ${PLACE}, as in *code=${PLACE}&*.`;
  }
  return null;
}

/**
 * The places at which a side of a template can end, when it is laid over the start of a text.
 * @param {string[]} pieces The text between its stars.
 * @param {string} text
 * @returns {number[]} The latest first.
 */
function endsOf([first, ...rest], text) {
  if (!text.startsWith(first)) return [];
  let ends = [first.length];
  for (const piece of rest) {
    const earliest = ends[0];
    ends = [];
    for (let at = earliest; at < text.length && (at = text.indexOf(piece, at)) >= 0; at += 1) {
      ends.push(at + piece.length);
    }
    if (ends.length === 0) return [];
  }
  return ends.reverse();
}

/** @param {string} text */
const backwards = (text) => text.split('').reverse().join('');

/**
 * The codes that a barcode may hold. Where it fits in several ways, the first code starts as late
 * and then ends as early as it can, so `*` before a slash skips a whole path.
 * @param {string} template One with no `templateProblem`.
 * @param {string} text
 * @returns {string[]} Empty when the text does not fit.
 */
export function codesInside(template, text) {
  const [before, after] = template.split(PLACE);
  const ends = endsOf(backwards(after).split('*'), backwards(text)).map((n) => text.length - n);
  const codes = [];
  for (const start of endsOf(before.split('*'), text)) {
    for (const end of ends) {
      if (end > start && codes.push(text.slice(start, end)) === MOST_FITS) return codes;
    }
  }
  return codes;
}
