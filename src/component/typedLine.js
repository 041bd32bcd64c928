/** No person pastes a new code this soon after Enter, but a reader types one. */
const READER_PACE = 500;

/**
 * The text typed since the last Enter.
 *
 * A phone refuses to clear a field that has had more keystrokes meanwhile, so behind a fast reader
 * the next change still begins with the line already taken. That part is dropped here.
 * @param {{clearsLate: boolean}} field
 */
export function createTypedLine({ clearsLate }) {
  let fieldText = '';
  let taken = '';
  let takenSeenAt = 0;

  return {
    /**
     * @param {string} text All that the field holds.
     * @returns {string} What it should hold.
     */
    change(text) {
      const stillThere =
        clearsLate &&
        performance.now() - takenSeenAt < READER_PACE &&
        text.length > fieldText.length &&
        text.startsWith(taken);
      if (stillThere) takenSeenAt = performance.now();
      else taken = '';
      fieldText = text;
      return text.slice(taken.length);
    },
    take() {
      const line = fieldText.slice(taken.length);
      taken = fieldText;
      takenSeenAt = performance.now();
      return line;
    },
  };
}
