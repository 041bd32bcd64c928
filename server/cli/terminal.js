import { plainExcept } from '../domain/text.js';

/**
 * Spells out each control character but the line feed, so that no text can command a terminal.
 * @param {string} text
 */
export const plain = (text) => plainExcept(text, '\n');

/** @param {string} text */
export const print = (text) => console.log(plain(text));

/** @param {string} text */
export const warn = (text) => console.error(plain(text));

/** @param {string[]} warnings */
export const warnOfAll = (warnings) => warnings.forEach((text) => warn(`warning: ${text}`));
