/** The questions that an import asks once it has compared a file with the event, and how a terminal puts any question. */
import { choice, exampleLines, Problem } from '../ticketFiles/problems.js';
import { count, listSome, LONGEST_LIST, quote } from '../wording.js';
import { plain, warn } from './terminal.js';

/** @import {Choice, Finding, Option} from '../ticketFiles/problems.js' */

const CELLS_SHOWN = 3;

/**
 * @param {import('../domain/tickets/importPlan.js').ImportPlan} plan
 * @param {{missing?: string, yes?: boolean}} options
 */
export function questionsOf(plan, { missing, yes }) {
  const questions = plan.doubts.slice(0, 5 * LONGEST_LIST).map(guestQuestion);
  const { undoes } = plan;
  /** @type {Option} */
  const anyway = ['--yes'];
  if (plan.missing.length > 0 && !missing) {
    const text =
      `The event has ${count(plan.missing.length, 'valid ticket')} that the file lacks: ` +
      `${listSome(plan.missing, quote)}.`;
    questions.push(
      new Problem(text, [
        {
          ...choice('The file is the whole list, so they were cancelled or reissued', [
            '--missing',
            'void',
          ]),
          more: plan.isManyMissing && !yes ? '--yes' : '',
        },
        choice('It is only a part, such as late sales', ['--missing', 'keep']),
      ]),
    );
  }
  if (undoes && !yes) {
    const effects = [
      ['void the late sales', undoes.sales],
      ['take back the new status of', undoes.statuses],
    ].flatMap(([effect, codes]) =>
      codes.length > 0 ? `${effect} ${listSome([...codes], quote, 5)}` : [],
    );
    const text =
      'This file may be older than the last import, and would undo it. ' +
      `It would ${effects.join(', and ')}.`;
    questions.push(new Problem(text, [choice('Only if this is the newest export', anyway)]));
  }
  if (plan.isMassVoid && !yes) {
    const text =
      `This would void ${count(plan.voided)} of the event's ${count(plan.total, 'ticket')}. ` +
      'Check that the download is whole, and is for this event.';
    questions.push(new Problem(text, [choice('They really were cancelled', anyway)]));
  }
  return questions;
}

/**
 * @param {import('../domain/tickets/madeCodes.js').Doubt} doubt
 * @param {number} _index
 * @param {unknown[]} all
 */
function guestQuestion({ ticket: { row, holderName = '' }, candidates, isInPart }, _index, all) {
  return new Problem(`Does ${quote(holderName)} in row ${row} have a ticket already?`, [
    ...candidates.map(({ code, label }) =>
      choice(`Yes, that of ${label ? quote(label) : 'an erased guest'}`, [
        '--row',
        `${row}=${code}`,
      ]),
    ),
    ...(isInPart && all.length > 1
      ? [choice('Yes, as has everyone whose name is on the list', ['--row', '*=same'])]
      : []),
    choice('No, this is a new guest', ['--row', `${row}=new`]),
    ...(all.length > 1 ? [choice('No, and nor has any other such guest', ['--row', '*=new'])] : []),
  ]);
}

/**
 * Asks the first of a file's questions. Where an answer has led to a fault, it offers to go back.
 * @param {Finding[]} findings
 * @param {boolean} canGoBack
 * @returns {Promise<{problem: Problem, options: Option[]} | 'back' | 'stop' | 'refuse'>} A
 *   file that has a fault of its own is refused with no question.
 */
export async function askOnTerminal(findings, canGoBack) {
  const fault = findings.find(({ problem }) => problem.choices.length === 0);
  if (fault && !canGoBack) return 'refuse';
  const finding = fault ?? findings[0];
  const { problem } = finding;
  const examples = exampleLines({ ...finding, examples: finding.examples.slice(0, CELLS_SHOWN) });
  warn(['', problem.text, ...examples].join('\n'));

  const answers = problem.choices.map(({ label, options }) => ({
    name: plain(label),
    value: { problem, options },
  }));
  const stop = { name: 'Stop, and import nothing', value: 'stop' };
  const back = canGoBack ? [{ name: 'Go back to the last question', value: 'back' }] : [];
  // Enter alone must not agree to the only answer there is, which is always the risky one.
  const choices = answers.length === 1 ? [stop, ...answers, ...back] : [...answers, ...back, stop];
  const { default: select } = await import('@inquirer/select');
  return select(
    { message: 'Answer:', choices: /** @type {any[]} */ (choices), pageSize: 15, loop: false },
    { output: process.stderr },
  ).catch((error) => {
    if (error.name === 'ExitPromptError') return 'stop';
    throw error;
  });
}
