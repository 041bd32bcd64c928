/** The words of what is printed or served as a page. The command itself speaks English. */
import { readdirSync, readFileSync } from 'node:fs';
import { DateTime } from 'luxon';
import { createTranslator, pickLanguage } from '../../languages/translator.js';
import { escapeHtml } from './html.js';

const FOLDER = new URL('../../languages/', import.meta.url);

/** @type {import('../../languages/translator.js').Catalogues} */
const CATALOGUES = Object.fromEntries(
  readdirSync(FOLDER)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [
      file.replace('.json', ''),
      JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8')),
    ]),
);

export const LANGUAGES = Object.keys(CATALOGUES);

/** @typedef {ReturnType<typeof wordsIn>} Words */

/** @param {string} text It may be written from right to left. */
export const isolated = (text) => `<bdi>${escapeHtml(text)}</bdi>`;

/**
 * @param {readonly string[]} wanted Language tags, the best first.
 * @returns `t` gives HTML, and `plain` gives text for a title or an attribute.
 */
export function wordsIn(wanted) {
  const { locale, t } = createTranslator(CATALOGUES, wanted, isolated);
  const asText = createTranslator(CATALOGUES, wanted).t;
  return {
    locale,
    t,
    /** @type {typeof t} */
    plain: (key, values) => escapeHtml(asText(key, values)),
    /** @type {(time: number, zone: string) => string} */
    timeOf: (time, zone) =>
      DateTime.fromMillis(time, { zone, locale }).toLocaleString(
        DateTime.DATETIME_MED_WITH_WEEKDAY,
      ),
  };
}

/** @param {string} [tag] As given with `--language`. */
export function wordsToPrint(tag = 'en-GB') {
  if (pickLanguage(CATALOGUES, [tag]).isWanted) return wordsIn([tag]);
  throw new Error(`--language takes ${LANGUAGES.join(', ')}, or a form such as pt-BR.`);
}
