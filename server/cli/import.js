import { InvalidArgumentError, Option } from 'commander';
import { resolveEvent } from '../domain/events/lookUp.js';
import { planImport, rememberedAnswers, runImport } from '../domain/tickets/importPlan.js';
import { FIELDS } from '../ticketFiles/answers.js';
import { MEANINGS } from '../ticketFiles/cellWords.js';
import { describeImport, describeMapping } from '../ticketFiles/importReport.js';
import { readTicketList } from '../ticketFiles/readTicketFile.js';
import { count, listSome, quote, wordKey } from '../ticketFiles/wording.js';
import { withDatabase } from './dataFolder.js';
import { print, warn } from './terminal.js';

/** @import {NamedColumns, Value} from '../ticketFiles/answers.js' */

/**
 * @typedef {{column?: NamedColumns, ignore?: string[], value?: Value[], makeCodes?: boolean,
 *   dateOrder?: 'dmy' | 'mdy', missing?: 'keep' | 'void', yes?: boolean, dryRun?: boolean,
 *   sheet?: string, encoding?: string}} ImportOptions
 */

const PROGRESS_STEP = 50_000;

/** @param {import('commander').Command} program */
export function addImportCommand(program) {
  const missing = new Option('--missing <action>', 'for valid tickets that the file no longer has');
  const dateOrder = new Option('--date-order <order>', 'for dates such as 03/04/2027');
  program
    .command('import <event> <file>')
    .description("add and update an event's tickets from a CSV, TSV or .xlsx file")
    .option('--dry-run', 'show what would be read and changed, and change nothing')
    .option('--column <field=Header>', `a field's column: ${FIELDS.join(', ')}`, addNamedColumn)
    .option('--ignore <Header>', 'leave a column unread', addIgnored)
    .option('--value <[Header:]word=meaning>', `a word's meaning: ${MEANINGS.join(', ')}`, addValue)
    .option('--make-codes', 'give a code to each guest who has none')
    .addOption(missing.choices(['keep', 'void']))
    .option('--yes', 'allow voiding more than a tenth of the tickets')
    .addOption(dateOrder.choices(['dmy', 'mdy']))
    .option('--sheet <name>', 'the sheet of a workbook that has several lists')
    .option('--encoding <name>', 'the encoding of a text file whose names come out garbled')
    .addHelpText('after', '\n--column, --ignore and --value may be repeated, and are remembered.')
    .action(withDatabase(importTickets));
}

/**
 * @param {string} value
 * @param {NamedColumns} [named]
 * @returns {NamedColumns}
 */
function addNamedColumn(value, named = {}) {
  const [, name = '', header = ''] = /^\s*(\w+)\s*=(.*)$/s.exec(value) ?? [];
  const field = FIELDS.find((known) => known.toLowerCase() === name.toLowerCase());
  if (!field) {
    throw new InvalidArgumentError(`Write it as field=Header. The fields: ${FIELDS.join(', ')}.`);
  }
  if (field === 'code' && (named.code || !header.trim())) {
    throw new InvalidArgumentError('Name exactly one column for the code.');
  }
  return { ...named, [field]: [...new Set([...(named[field] ?? []), header.trim()])] };
}

/**
 * @param {string} header
 * @param {string[]} [ignored]
 */
const addIgnored = (header, ignored = []) => [...ignored, header.trim()];

/**
 * @param {string} text
 * @param {Value[]} [values]
 * @returns {Value[]}
 */
function addValue(text, values = []) {
  const [, word = '', name = ''] = /^(.*)=(.*)$/s.exec(text) ?? [];
  const meaning = MEANINGS.find((known) => wordKey(known) === wordKey(name));
  if (meaning) return [...values, { word, meaning }];
  throw new InvalidArgumentError(`Write it as word=meaning. The meanings: ${MEANINGS.join(', ')}.`);
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string} eventName
 * @param {string} file
 * @param {ImportOptions} options
 */
async function importTickets(db, eventName, file, options) {
  const { column = {}, ignore = [], value = [], makeCodes, dateOrder, sheet, encoding } = options;
  const { missing, dryRun } = options;
  const event = await resolveEvent(db, eventName);
  const now = Date.now();
  if (process.stderr.isTTY) warn(`Reading ${file}`);
  const list = await readTicketList(file, {
    ...{ event, now, sheet, encoding, onProgress: progress('Checked') },
    given: { named: column, ignored: ignore, values: value, makeCodes, dateOrder },
    remembered: await rememberedAnswers(db, event.id),
  });
  const { problems } = list;
  const plan = await planImport(db, event, list.tickets, {
    now,
    voidsMissing: missing === 'void',
    showsExamples: dryRun,
  });

  const questions = list.hasAllCodes ? questionsOf(plan, options) : [];
  if (!dryRun || !problems.isEmpty) for (const question of questions) problems.ask(question);
  problems.throwIfAny(dryRun || list.earlier ? [describeMapping(list).join('\n')] : []);

  if (!dryRun) {
    const pace = { now: Date.now, onProgress: progress('Saved') };
    await runImport(db, event.id, plan, list, pace).catch((error) => {
      throw new Error(`The import stopped part-way. Run it again to finish. (${error.message})`, {
        cause: error,
      });
    });
  }
  print(describeImport(list, plan, { event, missing, dryRun }));
  if (dryRun) for (const question of questions) print(`The import itself would ask: ${question}`);
}

/**
 * @param {import('../domain/tickets/importPlan.js').ImportPlan} plan
 * @param {ImportOptions} options
 */
function questionsOf(plan, { missing, yes }) {
  const questions = [];
  if (plan.missing.length > 0 && !missing) {
    questions.push(
      `The event has ${count(plan.missing.length, 'valid ticket')} that the file lacks: ` +
        `${listSome(plan.missing, quote)}.\n` +
        '  If the file is the whole list, they were cancelled or reissued: add --missing void' +
        `${plan.isManyMissing && !yes ? ' --yes' : ''}\n` +
        '  If it is only a part, such as late sales, add --missing keep',
    );
  }
  if (plan.isMassVoid && !yes) {
    questions.push(
      `This would void ${count(plan.voided)} of the event's ${count(plan.total, 'ticket')}. ` +
        'Check that the download is whole, and is for this event.\n' +
        '  If they really were cancelled, add --yes',
    );
  }
  return questions;
}

/** @param {string} verb */
function progress(verb) {
  return (/** @type {number} */ done, /** @type {number} */ total) => {
    if (done % PROGRESS_STEP === 0) warn(`${verb} ${count(done)} of ${count(total)}`);
  };
}
