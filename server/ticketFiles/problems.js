import { count, LONGEST_LIST, quote } from '../wording.js';
import { optionsText } from './optionText.js';

/** @import {Answer} from './answers.js' */
/** @typedef {{label: string, answers: Answer[], more?: string}} Choice `more` has further options that it needs. */
/** @typedef {{text: string, examples: string[], choices: Choice[]}} Question With no choices, it is a fault. */

/** @type {(label: string, ...answers: Answer[]) => Choice} */
export const choice = (label, ...answers) => ({ label, answers });

/** @param {Choice} choice */
const describeChoice = ({ label, answers, more }) =>
  `  ${label}: ${optionsText(answers)}${more ? ` ${more}` : ''}`;

/** What is wrong with a file, or with `choices`, a question about it. */
export class Problem {
  /**
   * @param {string} text
   * @param {Choice[]} [choices]
   * @param {{listed?: string, isInTable?: boolean}} [form] `listed` stands for the text and the
   *   choices in the command's refusal, where several problems may share it.
   */
  constructor(text, choices = [], { listed, isInTable = false } = {}) {
    this.text = text;
    this.choices = choices;
    this.isInTable = isInTable;
    this.advice = listed ?? [text, ...choices.map(describeChoice)].join('\n');
  }
}

/** Gathers every problem of a file, with its rows, so that one round of mending is enough. */
export class Problems {
  /** @type {Map<string, {problem: Problem, total: number, examples: string[]}>} */
  #byText = new Map();

  /**
   * @param {Problem} problem
   * @param {number} rowNumber
   * @param {string} text
   * @param {string} [remark]
   */
  add(problem, rowNumber, text, remark) {
    const found = this.ask(problem);
    if (++found.total > LONGEST_LIST) return;
    found.examples.push(`row ${rowNumber}: ${quote(text)}${remark ? `, ${remark}` : ''}`);
  }

  /** @param {Problem} problem One that is about no single row. */
  ask(problem) {
    const found = this.#byText.get(problem.text) ?? { problem, total: 0, examples: [] };
    this.#byText.set(problem.text, found);
    return found;
  }

  get isEmpty() {
    return this.#byText.size === 0;
  }

  /** @returns {Question[]} All that the table of columns does not ask. */
  get questions() {
    return [...this.#byText.values()]
      .filter(({ problem }) => !problem.isInTable)
      .map(({ problem: { text, choices }, ...rows }) => ({ text, choices, examples: shown(rows) }));
  }

  /**
   * Every fault and question with the options that settle it, for a caller that cannot ask.
   * @param {string[]} [preface]
   */
  refusal(preface = []) {
    /** @type {Map<string, {total: number, examples: string[]}>} */
    const byAdvice = new Map();
    for (const { problem, total, examples } of this.#byText.values()) {
      const rows = byAdvice.get(problem.advice) ?? { total: 0, examples: [] };
      byAdvice.set(problem.advice, {
        total: rows.total + total,
        examples: [...rows.examples, ...examples].slice(0, LONGEST_LIST),
      });
    }
    const sections = [...byAdvice].map(([advice, rows]) => [advice, ...shown(rows)].join('\n  '));
    return ['Nothing was imported.', ...preface, ...sections].join('\n\n');
  }
}

/** @param {{total: number, examples: string[]}} rows */
const shown = ({ total, examples }) =>
  total > examples.length ? [...examples, `and ${count(total - examples.length)} more`] : examples;
