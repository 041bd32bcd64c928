/** Answers as the command's options, written so that they can be pasted into a shell. */

/**
 * A word as it can be pasted into a shell.
 * @param {string} value Headers and words match without the characters that this drops.
 */
export function shellWord(value) {
  const text = value.replace(/[\p{C}\p{Zl}\p{Zp}]/gu, ' ');
  return /["$`!]|\\(\\|$)/.test(text) ? `'${text.replaceAll("'", `'\\''`)}'` : `"${text}"`;
}

/** @param {import('./answers.js').Answer} answer */
export function optionOf({ about, of, word, is }) {
  if (about === 'makeCodes') return '--make-codes';
  if (about === 'yes') return '--yes';
  if (about === 'missing') return `--missing ${is}`;
  if (about === 'dateOrder') return `--date-order ${is}`;
  if (about === 'column' && is === 'nothing') return `--ignore ${shellWord(of ?? '')}`;
  if (about === 'column') return `--column ${shellWord(`${is}=${of}`)}`;
  if (about === 'only') return `--only ${shellWord(`${of}=${word}`)}`;
  const subject = [of, word].filter((part) => part !== undefined).join(':');
  return `--${about} ${shellWord(subject ? `${subject}=${is}` : is)}`;
}

/** @param {import('./answers.js').Answer[]} answers */
export const optionsText = (answers) =>
  answers.flatMap((answer) => (answer.about === 'knownRow' ? [] : optionOf(answer))).join(' ');
