/** @param {string} character */
const spelledOut = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * Spells control characters and lone surrogates out, as in `\u001b`. PostgreSQL refuses NUL, and a
 * terminal obeys ESC.
 * @param {string} text
 */
export const plainText = (text) => text.replace(/[\p{Cc}\p{Cs}]/gu, spelledOut);

/**
 * The same, for stored text that may have lines and tabs.
 * @param {string} text
 */
export const plainLines = (text) => text.replace(/[^\P{Cc}\t\n\r]/gu, spelledOut);
