/**
 * Spells out each control character but the line feed, so that no text can command a terminal.
 * @param {string} text
 */
export const plain = (text) =>
  text.replace(
    /(?!\n)\p{Cc}/gu,
    (mark) => `\\x${mark.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );

/** @param {string} text */
export const print = (text) => console.log(plain(text));

/** @param {string} text */
export const warn = (text) => console.error(plain(text));
