import { Refusal } from '../refusal.js';
import { count, LONGEST_LIST, quote } from '../wording.js';
import { optionsText } from './optionText.js';

/** @typedef {[name: string, value?: string]} Option One of the command's. */
/**
 * One answer to a question, as the options that give it.
 * @typedef {object} Choice
 * @property {string} label
 * @property {Option[]} options
 * @property {string} [more] Further options that it needs, which a terminal asks for in turn.
 */
/** @typedef {{problem: Problem, total: number, examples: string[]}} Finding */

/** What is wrong with a file, or with `choices`, a question about it. */
export class Problem {
  /**
   * @param {string} text
   * @param {Choice[]} [choices]
   * @param {{listed?: string, only?: 'terminal' | 'followUp'}} [form] `listed` stands for the text
   *   and the choices in a refusal. With `only`, the import can do without an answer, and asks only
   *   on a terminal, or only there after another question.
   */
  constructor(text, choices = [], { listed, only } = {}) {
    this.text = text;
    this.choices = choices;
    this.only = only;
    this.advice = listed ?? [text, ...choices.map(describeChoice)].join('\n');
  }
}

/** @param {Choice} choice */
const describeChoice = ({ label, options, more }) =>
  `  ${label}: ${optionsText(options)}${more ? ` ${more}` : ''}`;

/** @param {Finding} finding */
export function exampleLines({ total, examples }) {
  const more = total - examples.length;
  return [...examples, ...(more ? [`  and ${count(more)} more`] : [])];
}

/** Lists every fault and question at once, for a caller that cannot ask them. */
export class Unsettled extends Refusal {
  /**
   * @param {Finding[]} findings
   * @param {string[]} [preface]
   */
  constructor(findings, preface = []) {
    const sections = findings
      .filter(({ problem }) => !problem.only)
      .map((finding) => [finding.problem.advice, ...exampleLines(finding)].join('\n'));
    super('invalid', ['Nothing was imported.', ...preface, ...sections].join('\n\n'));
    this.findings = findings;
  }
}

/** Gathers every problem of a file, with its rows, so that one round of mending is enough. */
export class Problems {
  /** @type {Map<string, Finding>} */
  #byAdvice = new Map();

  /**
   * @param {Problem} problem
   * @param {number} rowNumber
   * @param {string} text
   * @param {string} [remark]
   */
  add(problem, rowNumber, text, remark) {
    const found = this.ask(problem);
    if (++found.total > LONGEST_LIST) return;
    found.examples.push(`  row ${rowNumber}: ${quote(text)}${remark ? `, ${remark}` : ''}`);
  }

  /** @param {Problem} problem One that is about no single row. */
  ask(problem) {
    const found = this.#byAdvice.get(problem.advice) ?? { problem, total: 0, examples: [] };
    this.#byAdvice.set(problem.advice, found);
    return found;
  }

  get isEmpty() {
    return [...this.#byAdvice.values()].every(({ problem }) => problem.only);
  }

  /**
   * @param {string[]} [preface]
   * @param {(problem: Problem) => boolean} [isWanted] Of the questions that need no answer.
   */
  throwIfAny(preface, isWanted = () => false) {
    const open = [...this.#byAdvice.values()].filter(
      ({ problem }) => !problem.only || isWanted(problem),
    );
    if (open.length > 0) throw new Unsettled(open, preface);
  }
}

/**
 * @param {string} label
 * @param {Option[]} options
 * @returns {Choice}
 */
export const choice = (label, ...options) => ({ label, options });

/**
 * @param {import('./answers.js').Field} field
 * @param {string} header
 * @returns {Option}
 */
export const asColumn = (field, header) => ['--column', `${field}=${header}`];
