/** The language that the app speaks now. Words are looked up as they are drawn, and never kept. */
import { createContext, useContext, useMemo } from 'react';
import { createTranslator } from '../../../languages/translator.js';
import { CATALOGUE_FILES } from './bundled';
import { phoneLanguages, tellScreenReaders } from './phone';

/** @typedef {import('../../../languages/translator.js').Key} Key */

const CATALOGUES = Object.fromEntries(
  Object.entries(CATALOGUE_FILES).map(([path, texts]) => [
    path.replace(/^.*\/|\.json$/g, ''),
    texts,
  ]),
);

/** Each with its name in its own words. */
export const LANGUAGES = Object.entries(CATALOGUES).map(([language, texts]) => ({
  language,
  name: texts['language.name'],
}));

/** @param {string | null} chosen */
function translatorFor(chosen) {
  const translator = createTranslator(CATALOGUES, [chosen ?? '', ...phoneLanguages()]);
  tellScreenReaders(translator.locale);
  return translator;
}

let current = translatorFor(null);

/** @type {import('../../../languages/translator.js').Translate} */
export const t = (key, values) => current.t(key, values);

/** @param {(string | false | null | undefined)[]} texts Whole sentences. Absent ones are left out. */
export const sentences = (...texts) => texts.filter(Boolean).join(' ');

/** @param {number} number */
export const formatNumber = (number) => current.formatNumber(number);

export const currentLocale = () => current.locale;

const LanguageContext = createContext(current.language);

/** @param {import('react').PropsWithChildren<{chosen: string | null}>} props With no choice, it follows the phone. */
export function LanguageProvider({ chosen, children }) {
  // Not in an effect: the children must find the new words in this very render.
  const { language } = useMemo(() => (current = translatorFor(chosen)), [chosen]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

/** Draws the caller again when the language changes. */
export const useLanguage = () => useContext(LanguageContext);
