/**
 * Headers and status words compare without case, spacing or punctuation. A lone tick or cross is
 * a word, and a lone dash is a blank.
 * @param {string} text
 */
export function wordKey(text) {
  const key = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\p{L}\s?)#/gu, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
  return key || text.replace(/[\s\p{Pd}\p{Variation_Selector}]/gu, '');
}

/**
 * @template T
 * @param {[meaning: T, words: string][]} table Each meaning with its words, parted by commas.
 * @returns {Map<string, T>} By `wordKey`.
 */
export function vocabulary(table) {
  return new Map(
    table.flatMap(([meaning, words]) => words.split(',').map((word) => [wordKey(word), meaning])),
  );
}
