/** The import's options, written so that they can be pasted into a shell. */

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
