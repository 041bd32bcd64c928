import { count, LONGEST_LIST, quote } from '../wording.js';
import { optionsText } from './answers.js';

/** @import {Answer} from './answers.js' */
/** @typedef {{label: string, answers: Answer[], more?: string}} Choice `more` has further options that it needs. */
/** @typedef {{text: string, examples: string[], choices: Choice[]}} Question With no choices, it is a fault. */
/** @typedef {{problem: Problem, total: number, examples: string[]}} Found */

/** @type {(label: string, ...answers: Answer[]) => Choice} */
export const choice = (label, ...answers) => ({ label, answers });

/** @param {Choice} choice */
const describeChoice = ({ label, answers, more }) =>
  `  ${label}: ${optionsText(answers)}${more ? ` ${more}` : ''}`;

/** @param {Omit<Found, 'problem'>} rows */
function examplesOf({ total, examples }) {
  const shown = examples.slice(0, LONGEST_LIST);
  return total > shown.length ? [...shown, `and ${count(total - shown.length)} more`] : shown;
}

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
  /** @type {Map<string, Found>} */
  #byText = new Map();

  /** @type {(...problem: ConstructorParameters<typeof Problem>) => void} It is about no single row. */
  ask = (...problem) => void this.#find(new Problem(...problem));

  /** @type {(problem: Problem | string, rowNumber: number, cell: string, remark?: string) => void} */
  add = (problem, rowNumber, cell, remark) => {
    const found = this.#find(typeof problem === 'string' ? new Problem(problem) : problem);
    if (++found.total > LONGEST_LIST) return;
    found.examples.push(`row ${rowNumber}: ${quote(cell)}${remark ? `, ${remark}` : ''}`);
  };

  /** @param {Problem} problem */
  #find(problem) {
    const found = this.#byText.get(problem.text) ?? { problem, total: 0, examples: [] };
    this.#byText.set(problem.text, found);
    return found;
  }

  get isEmpty() {
    return this.#byText.size === 0;
  }

  /** @returns {Question[]} All that the table of columns does not ask. */
  get questions() {
    return [...this.#byText.values()].flatMap(
      ({ problem: { text, choices, isInTable }, ...rows }) =>
        isInTable ? [] : { text, choices, examples: examplesOf(rows) },
    );
  }

  /** Every fault and question with the options that settle it, for a caller that cannot ask. */
  get advice() {
    /** @type {Map<string, Omit<Found, 'problem'>>} */
    const byAdvice = new Map();
    for (const { problem, ...rows } of this.#byText.values()) {
      const { total = 0, examples = [] } = byAdvice.get(problem.advice) ?? {};
      const all = { total: total + rows.total, examples: [...examples, ...rows.examples] };
      byAdvice.set(problem.advice, all);
    }
    return [...byAdvice].map(([advice, rows]) => [advice, ...examplesOf(rows)].join('\n  '));
  }
}
