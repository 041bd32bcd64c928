/** A template says where a barcode holds its code: one `{code}`, and `*` for any other text. */

const PLACE = '{code}';
const TEMPLATE_MAX_LENGTH = 200;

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
 * Finds the code in a barcode. Where it fits in several ways, the code starts as late and then
 * ends as early as it can, so `*` before a slash skips a whole path. Nothing backtracks.
 * @param {string} template One with no `templateProblem`.
 * @param {string} text
 * @returns {string | null} Null when the text does not fit.
 */
export function codeInside(template, text) {
  const [before, after] = template.split(PLACE).map((side) => side.split('*'));
  const ending = after[after.length - 1];
  if (!text.startsWith(before[0]) || !text.endsWith(ending)) return null;

  const floating = [...before.slice(1), null, ...after.slice(0, -1)];
  let limit = text.length - ending.length;
  let latestEnd = limit;
  let start = before[0].length;
  // From the right, each piece takes the last place that is left. The code, `null`, is not empty.
  for (let index = floating.length - 1; index >= 0; index--) {
    const piece = floating[index];
    if (piece === null) latestEnd = limit--;
    else limit = limit < piece.length ? -1 : text.lastIndexOf(piece, limit - piece.length);
    if (limit < before[0].length) return null;
    if (piece !== null && floating[index + 1] === null) start = limit + piece.length;
  }
  return text.slice(start, after.length > 1 ? text.indexOf(after[0], start + 1) : latestEnd);
}
