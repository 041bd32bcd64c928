/** Lets a walk that was written with English texts run on a phone in another language. */
import { existsSync, readFileSync } from 'node:fs';

export const catalogueOf = (language) =>
  JSON.parse(readFileSync(`languages/${language}.json`, 'utf8'));

const ENGLISH = Object.entries(catalogueOf('en'));
const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const patternOf = (text, fill) =>
  text
    .split(/\{\{(\w+)\}\}/)
    .map((part, index) => (index % 2 ? fill(part) : escaped(part)))
    .join('');

/**
 * @param {string} locale
 * @returns {(text: string | RegExp) => string | RegExp} For an English text, or a part of one, a
 *   pattern of what that phone shows. Any other text, such as a name, is looked for as it is.
 */
export function wordsIn(locale) {
  const language = locale.split('-')[0];
  // The app speaks English where it has no catalogue.
  if (language === 'en' || !existsSync(`languages/${language}.json`)) return (text) => text;
  const texts = catalogueOf(language);
  return (text) => {
    const part = text instanceof RegExp ? text : new RegExp(escaped(text));
    const translations = ENGLISH.flatMap(([key, english]) => {
      const whole = new RegExp(`^${patternOf(english, (name) => `(?<${name}>.+)`)}$`).exec(text);
      if (!texts[key] || !(whole || part.test(english))) return [];
      return patternOf(texts[key], (name) => (whole ? escaped(whole.groups[name]) : '.+'));
    });
    return new RegExp([part.source, ...translations].join('|'));
  };
}
