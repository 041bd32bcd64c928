import { Refusal } from '../refusal.js';
import { count, LONGEST_LIST, quote } from './wording.js';

/** What is wrong with a cell or a row. Rows with the same problem are listed together. */
export class Problem {
  /** @param {string} advice What is wrong, and the remedy. */
  constructor(advice) {
    this.advice = advice;
  }
}

/** Gathers every problem of a file and every question about it, so that one round of mending is enough. */
export class Problems {
  /** @type {Map<string, {total: number, examples: string[]}>} */
  #byAdvice = new Map();

  /**
   * @param {Problem} problem
   * @param {number} rowNumber
   * @param {string} text
   * @param {string} [remark]
   */
  add({ advice }, rowNumber, text, remark) {
    const found = this.#byAdvice.get(advice) ?? { total: 0, examples: [] };
    this.#byAdvice.set(advice, found);
    if (++found.total > LONGEST_LIST) return;
    found.examples.push(`  row ${rowNumber}: ${quote(text)}${remark ? `, ${remark}` : ''}`);
  }

  /** @param {string} question With the options that settle it. */
  ask(question) {
    this.#byAdvice.set(question, { total: 0, examples: [] });
  }

  get isEmpty() {
    return this.#byAdvice.size === 0;
  }

  /** @param {string[]} [preface] */
  throwIfAny(preface = []) {
    if (this.isEmpty) return;
    const sections = [...this.#byAdvice].map(([advice, { total, examples }]) => {
      const more = total - examples.length;
      return [advice, ...examples, ...(more ? [`  and ${count(more)} more`] : [])].join('\n');
    });
    throw new Refusal('invalid', ['Nothing was imported.', ...preface, ...sections].join('\n\n'));
  }
}
