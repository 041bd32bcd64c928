export const phoneLanguages = () => navigator.languages;

/** @param {string} locale */
export function tellScreenReaders(locale) {
  document.documentElement.lang = locale;
}
