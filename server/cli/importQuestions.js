/** How a terminal puts an import's table of columns and its questions. */
import { columnAnswers, TABLE_ADVICE, USES } from '../ticketFiles/answers.js';
import { quote } from '../wording.js';
import { plain, warn } from './terminal.js';

/** @import {Answer, TableColumn, Use} from '../ticketFiles/answers.js' */
/** @typedef {Answer[] | 'back' | 'stop'} Reply */

const EXAMPLES_SHOWN = 3;
const STOP = { name: 'Stop, and import nothing', value: 'stop' };
const BACK = { name: 'Go back to the last question', value: 'back' };

/**
 * @param {{name: string, value: unknown}[]} choices
 * @returns {Promise<any>}
 */
async function pick(choices, message = 'Answer:') {
  const { default: select } = await import('@inquirer/select');
  const shown = choices.map(({ name, value }) => ({ name: plain(name), value }));
  return select(
    { message, choices: shown, pageSize: 20, loop: false },
    { output: process.stderr },
  ).catch((error) => {
    if (error.name === 'ExitPromptError') return 'stop';
    throw error;
  });
}

/**
 * @param {TableColumn[]} columns
 * @returns {Promise<Reply>}
 */
export async function askColumns(columns) {
  const uses = columns.map(({ use }) => use);
  const width = Math.max(...columns.map(({ header }) => quote(header).length));
  warn(`\n${TABLE_ADVICE} Choose a column to change it.`);
  for (;;) {
    const rows = columns.map(({ header, cells }, index) => ({
      name: `${quote(header).padEnd(width)}  ${USES[uses[index]].padEnd(30)} ${cells.map(quote).join(', ').slice(0, 45)}`,
      value: index,
    }));
    const index = await pick([{ name: 'All of these are right', value: 'right' }, ...rows, STOP]);
    if (index === 'stop') return index;
    if (index === 'right') return columnAnswers(columns, uses);
    const offered = Object.entries(USES).map(([value, name]) => ({ name, value }));
    /** @type {Use | 'stop'} */
    const use = await pick(offered, `${quote(columns[index].header)} gives:`);
    if (use === 'stop') return use;
    uses[index] = use;
  }
}

/**
 * @param {import('../ticketFiles/problems.js').Question} question Of a fault, it offers only to go back.
 * @param {boolean} canGoBack
 * @returns {Promise<Reply>}
 */
export function askQuestion({ text, examples, choices }, canGoBack) {
  warn(`\n${[text, ...examples.slice(0, EXAMPLES_SHOWN)].join('\n  ')}`);
  const answers = choices.map(({ label, answers: value }) => ({ name: label, value }));
  const back = canGoBack ? [BACK] : [];
  // Enter alone must not agree to the only answer there is, which is always the risky one.
  return pick(answers.length === 1 ? [STOP, ...answers, ...back] : [...answers, ...back, STOP]);
}
