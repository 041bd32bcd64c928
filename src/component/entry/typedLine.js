/** No person pastes a new code this soon after Enter, but a reader types one. */
const READER_PACE = 500;

/**
 * The text typed since the last Enter.
 *
 * A phone refuses to rewrite a field that has had more keystrokes meanwhile, so behind a fast reader
 * the next change may still begin with text that was already taken. That part is dropped here.
 * @param {{clearsLate: boolean}} field
 */
export function createTypedLine({ clearsLate }) {
  let fieldText = '';
  let line = '';
  /** @type {string[]} What the field may still begin with, longest first. */
  let leftovers = [];
  let lastKeyAt = 0;

  return {
    /**
     * @param {string} text All that the field holds.
     * @returns {string} What it should hold.
     */
    change(text) {
      if (performance.now() - lastKeyAt > READER_PACE) leftovers = [];
      leftovers = leftovers.filter((old) => text.length > old.length && text.startsWith(old));
      lastKeyAt = performance.now();
      fieldText = text;
      line = text.slice(leftovers[0]?.length);
      return line;
    },
    take() {
      const taken = line;
      if (taken && clearsLate) leftovers = [fieldText, taken];
      lastKeyAt = performance.now();
      line = '';
      return taken;
    },
  };
}
