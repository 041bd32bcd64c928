import { Command, InvalidArgumentError, Option } from 'commander';
import { resolveEvent } from '../domain/events/lookUp.js';
import { asOnlyImport, recallImports } from '../domain/tickets/importMemory.js';
import { checkpointsOf, planImport, runImport } from '../domain/tickets/importPlan.js';
import { asOptions, FIELDS } from '../ticketFiles/answers.js';
import { MEANINGS } from '../ticketFiles/cellWords.js';
import { describeImport, describeMapping, warningsOf } from '../ticketFiles/importReport.js';
import { optionsText, shellWord } from '../ticketFiles/optionText.js';
import { Unsettled } from '../ticketFiles/problems.js';
import { tableReader } from '../ticketFiles/readTable.js';
import { cluesOf, readTicketList } from '../ticketFiles/readTicketFile.js';
import { knownAsWritten } from '../ticketFiles/rowsWithCodes.js';
import { wordKey } from '../ticketFiles/vocabulary.js';
import { count } from '../wording.js';
import { withDatabase } from './dataFolder.js';
import { checkImportOutput, makePictureFolder, writeImportOutput } from './importOutput.js';
import { askOnTerminal, questionsOf } from './importQuestions.js';
import { print, warn } from './terminal.js';

/** @import {Answers, NamedColumns, Only, Value} from '../ticketFiles/answers.js' */
/** @import {Option as Answer, Problem} from '../ticketFiles/problems.js' */

/**
 * @typedef {{column?: NamedColumns, ignore?: string[], value?: Value[], makeCodes?: boolean,
 *   dateOrder?: 'dmy' | 'mdy', missing?: 'keep' | 'void', yes?: boolean, dryRun?: boolean,
 *   only?: Only[], checkpoint?: Record<string, string>, row?: Record<string, string>,
 *   sheet?: string, encoding?: string, out?: string, images?: string}} ImportOptions
 */
/**
 * @typedef {{db: import('../db/connection.js').Database, event: import('../db/events.js').Event,
 *   file: string, readTable: ReturnType<typeof tableReader>}} Job
 */

const PROGRESS_STEP = 50_000;

/** @param {Command} program */
export function addImportCommand(program) {
  withImportOptions(program.command('import <event> <file>'))
    .description("add and update an event's tickets from a CSV, TSV or .xlsx file")
    .addHelpText(
      'after',
      '\nOn a terminal the import asks where a file leaves doubt, so it needs none of the options.\n' +
        'The event remembers the answers for files with the same headers.',
    )
    .action(withDatabase(importTickets));
}

/** @param {Command} command */
function withImportOptions(command) {
  const missing = new Option('--missing <action>', 'for valid tickets that the file no longer has');
  const dateOrder = new Option('--date-order <order>', 'for dates such as 03/04/2027');
  return command
    .option('--dry-run', 'show what would be read and changed, and change nothing')
    .option('--make-codes', 'give a code to each guest who has none')
    .option('--out <file>', "write the file's rows again with their codes, as CSV or .xlsx")
    .option('--images <folder>', "with --out, write a picture of each valid ticket's code")
    .option('--column <field=Header>', `a field's column: ${FIELDS.join(', ')}`, addNamedColumn)
    .option('--ignore <Header>', 'leave a column unread', addIgnored)
    .option('--value <[Header:]word=meaning>', `a word's meaning: ${MEANINGS.join(', ')}`, addValue)
    .option(
      '--only <Header=text>',
      "take only these rows, as the others are another event's",
      addOnly,
    )
    .option(
      '--checkpoint <List=name>',
      'where check-ins were made: a checkpoint, main or none',
      addCheckpoint,
    )
    .option(
      '--row <number=answer>',
      'what a row is: skip, guest, new, or the code that its guest has',
      addRow,
    )
    .addOption(missing.choices(['keep', 'void']))
    .option('--yes', 'allow voiding more than a tenth of the tickets, or undoing the last import')
    .addOption(dateOrder.choices(['dmy', 'mdy']))
    .option('--sheet <name>', 'the sheet of a workbook that has several lists')
    .option('--encoding <name>', 'the encoding of a text file whose names come out garbled');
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
 * @param {string} text
 * @param {Only[]} [only]
 */
function addOnly(text, only = []) {
  const [, header, word] = /^(.+?)=(.*)$/s.exec(text) ?? [];
  if (header) return [...only, { header: header.trim(), word }];
  throw new InvalidArgumentError('Write it as Header=text, as in "Event=Spring Gala".');
}

/**
 * @param {string} text
 * @param {Record<string, string>} [checkpoints]
 */
function addCheckpoint(text, checkpoints) {
  const [, list, name] = /^(.+)=(.*)$/s.exec(text) ?? [];
  if (list) return { ...checkpoints, [list.trim()]: name.trim() };
  throw new InvalidArgumentError('Write it as List=checkpoint, as in "Day 1=Saturday".');
}

/**
 * @param {string} text
 * @param {Record<string, string>} [rows]
 */
function addRow(text, rows) {
  if (/^\*=(new|same|guest)$/.test(text)) return { ...rows, [text]: text };
  const [, number, answer] = /^(\d+)=(skip|guest|new|.{6,})$/.exec(text) ?? [];
  if (number) return { ...rows, [Number(number)]: answer };
  throw new InvalidArgumentError('Write it as 12=skip, 12=guest, 12=new or 12=G-7KQ2M9XB4C.');
}

/**
 * @param {ImportOptions} options
 * @returns {Answers}
 */
const answersOf = ({
  column = {},
  ignore = [],
  value = [],
  checkpoint,
  makeCodes,
  dateOrder,
  only,
}) => ({
  ...{ named: column, ignored: ignore, values: value, checkpoints: checkpoint },
  ...{ makeCodes, dateOrder, only },
});

/**
 * An answer on the terminal is nothing but more options.
 * @param {ImportOptions} options
 * @param {Answer[]} answers
 * @returns {ImportOptions}
 */
function withAnswers(options, answers) {
  const command = withImportOptions(new Command());
  for (const [name, value] of Object.entries(options)) command.setOptionValue(name, value);
  command.parseOptions(answers.map((answer) => answer.join('=')));
  return command.opts();
}

/**
 * @param {ImportOptions} options
 * @returns {string} Those that make the same import with no questions.
 */
function describeOptions(options) {
  const { row = {}, yes } = options;
  const plain = /** @type {const} */ (['missing', 'sheet', 'encoding', 'out', 'images']);
  /** @type {Answer[]} */
  const all = asOptions(answersOf(options));
  for (const [key, answer] of Object.entries(row)) {
    all.push(['--row', key === answer ? key : `${key}=${answer}`]);
  }
  for (const name of plain) if (options[name]) all.push([`--${name}`, options[name]]);
  return optionsText(yes ? [...all, ['--yes']] : all);
}

/**
 * Tries the import, and on a terminal tries again after each answer.
 * @param {Job['db']} db
 * @param {string} eventName
 * @param {string} file
 * @param {ImportOptions} given
 */
async function importTickets(db, eventName, file, given) {
  const job = { db, event: await resolveEvent(db, eventName), file, readTable: tableReader(file) };
  const canAsk = process.stdin.isTTY && process.stderr.isTTY;
  if (process.stderr.isTTY) warn(`Reading ${file}`);
  /** @type {{problem: Problem, options: Answer[]}[]} */
  const answered = [];
  const isWanted = (/** @type {Problem} */ { only, text }) =>
    canAsk &&
    (only === 'terminal' || answered.length > 0) &&
    !answered.some(({ problem, options }) => problem.text === text && options.length === 0);

  for (;;) {
    const options = withAnswers(
      given,
      answered.flatMap((answer) => answer.options),
    );
    try {
      print(await tryImport(job, options, isWanted));
      if (answered.length === 0) return;
      const command = `checkin import ${[eventName, file].map(shellWord).join(' ')}`;
      return print(`The same import with no questions:\n  ${command} ${describeOptions(options)}`);
    } catch (error) {
      if (!canAsk || !(error instanceof Unsettled)) throw error;
      const answer = await askOnTerminal(error.findings, answered.length > 0);
      if (answer === 'back') answered.pop();
      else if (answer === 'refuse') throw error;
      else if (answer !== 'stop') answered.push(answer);
      else {
        const soFar = answered.length > 0 ? ` The answers so far: ${describeOptions(options)}` : '';
        throw new Error(`Nothing was imported.${soFar}`, { cause: error });
      }
    }
  }
}

/**
 * @param {Job} job
 * @param {ImportOptions} options
 * @param {(problem: Problem) => boolean} isWanted Of the questions that need no answer.
 * @returns {Promise<string>} The report.
 */
async function tryImport(job, options, isWanted) {
  const { db, event, file } = job;
  const { missing, dryRun, out, images, sheet, encoding } = options;
  const given = answersOf(options);
  const clues = cluesOf({ given, memory: await recallImports(db, event.id) });
  const table = await job.readTable({ ...clues, sheet, encoding });

  async function prepare() {
    const [now, memory] = [Date.now(), await recallImports(db, event.id)];
    const list = readTicketList(table, {
      ...{ event, now, memory, given, rowAnswers: options.row ?? {} },
      checkpoints: await checkpointsOf(db, event.id),
      onProgress: progress('Checked'),
    });
    await checkImportOutput(file, list, options);
    const trustsNames = Boolean(options.row?.['*=same']);
    const plan = await planImport(db, event, list, {
      now,
      memory,
      missing,
      trustsNames,
      showsExamples: dryRun,
    });
    const { problems } = list;
    const questions = list.hasAllCodes ? questionsOf(plan, options) : [];
    if (!dryRun || !problems.isEmpty) for (const question of questions) problems.ask(question);
    const mapping = dryRun || list.earlier ? [describeMapping(list).join('\n')] : [];
    problems.throwIfAny([...warningsOf(list), ...mapping], isWanted);
    const report = [describeImport(list, plan, { event, missing, dryRun }), ...warningsOf(list)];
    return { list, plan, questions, report };
  }

  if (dryRun) {
    const { report, questions } = await prepare();
    const asked = questions.map(({ advice }) => `The import itself would ask: ${advice}`);
    return [...report, ...asked].join('\n');
  }
  const { list, report } = await asOnlyImport(
    db,
    event.id,
    async (renewImportLock) => {
      const prepared = await prepare();
      const { list, plan } = prepared;
      if (images !== undefined) await makePictureFolder(images);
      const written = out === undefined ? [] : [knownAsWritten(list, images !== undefined)];
      const lists = [
        list.known,
        ...written.filter((known) => known.headersHash !== list.known.headersHash),
      ];
      const pace = { now: Date.now, renewImportLock, onProgress: progress('Saved') };
      await runImport(db, event.id, plan, lists, pace).catch(stoppedPartWay);
      return prepared;
    },
    () => warn('Another import of this event is running. Waiting for it to end.'),
  );
  if (out !== undefined) {
    report.push(await writeImportOutput(db, event.id, list, { out, images }).catch(stoppedPartWay));
  }
  return report.join('\n');
}

/**
 * @param {Error} cause
 * @returns {never}
 */
function stoppedPartWay(cause) {
  throw new Error(`The import stopped part-way. Run it again to finish. (${cause.message})`, {
    cause,
  });
}

/** @param {string} verb */
function progress(verb) {
  return (/** @type {number} */ done, /** @type {number} */ total) => {
    if (done % PROGRESS_STEP === 0) warn(`${verb} ${count(done)} of ${count(total)}`);
  };
}
