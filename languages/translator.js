/** Turns keys into sentences, for the app and for the server's pages. The catalogues are beside this file. */
import { createInstance } from 'i18next';

/** @typedef {Record<string, Record<string, string>>} Catalogues By language, such as `de`. */
/** @typedef {keyof typeof import('./en.json')} Entry */
/** @template {string} T @typedef {T extends `${infer Stem}_${'one' | 'other'}` ? Stem : T} StemOf */
/** @typedef {StemOf<Entry>} Key */
/** @typedef {(key: Key, values?: Record<string, string | number>) => string} Translate `count` picks the plural. */

const FALLBACK = 'en';
/** Hebrew, Arabic and the other scripts that run from right to left. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Keeps a right-to-left name from taking the words and digits around it along.
 * @param {string} text
 */
export const isolate = (text) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);

/**
 * @param {Catalogues} catalogues
 * @param {readonly string[]} wanted Tags such as `es-MX` or `de_AT`, the best first.
 * @returns `locale` is for numbers and times: the language, as it is used where the reader is.
 */
export function pickLanguage(catalogues, wanted) {
  const tags = wanted.map((tag) => tag.trim().split(/[-_]/));
  const own = tags.filter(([first]) => Object.keys(catalogues).includes(first.toLowerCase()));
  const language = own[0]?.[0].toLowerCase() ?? FALLBACK;
  const region = [...tags.filter(([first]) => first.toLowerCase() === language), ...tags]
    .flatMap((parts) => parts.slice(1))
    .find((part) => /^([A-Z]{2}|\d{3})$/i.test(part));
  const locale = region ? `${language}-${region.toUpperCase()}` : language;
  return { language, locale, isWanted: own.length > 0 };
}

/**
 * @param {Catalogues} catalogues
 * @param {readonly string[]} wanted
 * @param {(text: string) => string} [embed] Prepares a text that goes into a sentence.
 */
export function createTranslator(catalogues, wanted, embed = isolate) {
  const { language, locale } = pickLanguage(catalogues, wanted);
  const numbers = new Intl.NumberFormat(locale);
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: FALLBACK,
    resources: Object.fromEntries(
      [language, FALLBACK].map((each) => [each, { translation: catalogues[each] }]),
    ),
    keySeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  /** @type {Translate} */
  function t(key, values = {}) {
    const replace = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        name,
        typeof value === 'number' ? numbers.format(value) : embed(value),
      ]),
    );
    return i18n.t(key, { count: /** @type {number | undefined} */ (values.count), replace });
  }
  return { language, locale, t, formatNumber: (/** @type {number} */ n) => numbers.format(n) };
}
