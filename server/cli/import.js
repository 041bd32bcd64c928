import { createReadStream } from 'node:fs';
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { InvalidArgumentError, Option } from 'commander';
import { resolveEvent } from '../domain/events/lookUp.js';
import { importTickets } from '../domain/tickets/importing.js';
import {
  asColumn,
  asOnly,
  asRow,
  FIELDS,
  MAKE_CODES,
  OTHER_EVENT,
  withAnswers,
} from '../ticketFiles/answers.js';
import { MEANINGS } from '../ticketFiles/cellWords.js';
import { MAX_BYTES, tooLarge } from '../ticketFiles/limits.js';
import { optionsText, shellWord } from '../ticketFiles/optionText.js';
import { EVERY_DAY } from '../ticketFiles/validity.js';
import { wordKey } from '../ticketFiles/vocabulary.js';
import { count } from '../wording.js';
import { withDatabase } from './dataFolder.js';
import { askColumns, askQuestion } from './importQuestions.js';
import { checkOutput, writeOutput } from './outputFile.js';
import { print, warn } from './terminal.js';

/** @import {Answer} from '../ticketFiles/answers.js' */
/** @typedef {{dryRun?: boolean, out?: string, images?: string} & Record<string, any>} Options */

const PROGRESS_STEP = 50_000;
const MEANING_LIST = `${MEANINGS.join(', ')}, a number of people, or a date`;
/** @type {Record<string, string>} */
const REASON_BY_ERROR = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'you have no permission to read it',
};

/** @param {import('commander').Command} program */
export function addImportCommand(program) {
  const missing = new Option('--missing <action>', 'for valid tickets that the file no longer has');
  const dateOrder = new Option('--date-order <order>', 'for dates such as 03/04/2027');
  program
    .command('import <event> <file>')
    .description("add and update an event's tickets from a CSV, TSV or .xlsx file")
    .option('--dry-run', 'show what would be read and changed, and change nothing')
    .option('--make-codes', 'give a code to each guest who has none')
    .option('--out <file>', "write the file's rows again with their codes, as CSV or .xlsx")
    .option('--images <folder>', "with --out, write a picture of each valid ticket's code")
    .option('--column <field=Header>', `a field's column: ${FIELDS.join(', ')}`, each(parseColumn))
    .option(
      '--ignore <Header>',
      'leave a column unread, or with "*", every other one',
      each((header) => asColumn('nothing', header.trim())),
    )
    .option(
      '--value <[Header:]word=meaning>',
      `a word's meaning: ${MEANING_LIST}`,
      each(parseValue),
    )
    .option(
      '--only <Header=text>',
      "take only these rows, as the others are another event's",
      each(parseOnly),
    )
    .option(
      '--checkpoint <List=name>',
      'where check-ins were made: a checkpoint, main or none',
      each(parseCheckpoint),
    )
    .option(
      '--row <number=answer>',
      'what a row is: skip, guest, new, or the code that its guest has',
      each(parseRow),
    )
    .addOption(missing.choices(['keep', 'void']))
    .option('--yes', 'allow voiding more than a tenth of the tickets, or undoing the last import')
    .addOption(dateOrder.choices(['dmy', 'mdy']))
    .option('--sheet <name>', 'the sheet of a workbook that has several lists')
    .option('--encoding <name>', 'the encoding of a text file whose names come out garbled')
    .addHelpText(
      'after',
      '\nOn a terminal the import asks where a file leaves doubt, so it needs none of the options.\n' +
        'The event remembers the answers for files with the same headers.',
    )
    .action(withDatabase(importFile));
}

/** @type {(parse: (text: string) => Answer) => (text: string, earlier?: Answer[]) => Answer[]} */
const each =
  (parse) =>
  (text, earlier = []) => [...earlier, parse(text)];

/** @param {string} text */
function parseColumn(text) {
  const [, name = '', header = ''] = /^\s*(\w+)\s*=(.*)$/s.exec(text) ?? [];
  const field = name === 'day' ? 'date' : FIELDS.find((known) => wordKey(known) === wordKey(name));
  if (!field)
    throw new InvalidArgumentError(`Write it as field=Header. The fields: ${FIELDS.join(', ')}.`);
  if (field === 'code' && !header.trim())
    throw new InvalidArgumentError('Name exactly one column for the code.');
  return asColumn(field, header.trim());
}

/** @type {(text: string) => Answer} */
function parseValue(text) {
  const [, word = '', name = ''] = /^(.*)=(.*)$/s.exec(text) ?? [];
  const is =
    [...MEANINGS, EVERY_DAY, OTHER_EVENT].find((known) => wordKey(known) === wordKey(name)) ??
    /^(\d+|\d{4}-\d\d-\d\d)$/.exec(name.trim())?.[0];
  if (is) return { about: 'value', word, is };
  throw new InvalidArgumentError(`Write it as word=meaning. The meanings: ${MEANING_LIST}.`);
}

/** @param {string} text */
function parseOnly(text) {
  const [, header, word] = /^(.+?)=(.*)$/s.exec(text) ?? [];
  if (header) return asOnly(header.trim(), word);
  throw new InvalidArgumentError('Write it as Header=text, as in "Event=Spring Gala".');
}

/** @type {(text: string) => Answer} */
function parseCheckpoint(text) {
  const [, list, name] = /^(.+)=(.*)$/s.exec(text) ?? [];
  if (list) return { about: 'checkpoint', of: list.trim(), is: name.trim() };
  throw new InvalidArgumentError('Write it as List=checkpoint, as in "Day 1=Saturday".');
}

/** @param {string} text */
function parseRow(text) {
  const [, row, answer] =
    /^(\*)=(new|same|guest)$/.exec(text) ?? /^0*(\d+)=(skip|guest|new|.{6,})$/.exec(text) ?? [];
  if (row) return asRow(row, answer);
  throw new InvalidArgumentError('Write it as 12=skip, 12=guest, 12=new or 12=G-7KQ2M9XB4C.');
}

/** @type {(options: Options) => Answer[]} */
const answersOf = (options) => [
  ...(options.makeCodes ? [MAKE_CODES] : []),
  ...['column', 'ignore', 'value', 'only', 'checkpoint', 'row'].flatMap(
    (name) => options[name] ?? [],
  ),
  ...['dateOrder', 'missing', 'sheet', 'encoding', 'yes'].flatMap((about) =>
    options[about] ? { about, is: String(options[about]) } : [],
  ),
];

/**
 * Tries the import, and on a terminal tries again after each answer.
 * @param {import('../db/connection.js').Database} db
 * @param {string} eventName
 * @param {string} file
 * @param {Options} options
 */
async function importFile(db, eventName, file, options) {
  const event = await resolveEvent(db, eventName);
  const canAsk = Boolean(process.stdin.isTTY && process.stderr.isTTY);
  if (process.stderr.isTTY) warn(`Reading ${file}`);
  const bytes = await readBytes(file);
  const output = await prepareOutput(file, options);
  // The answers as they stood before each question, and as they stand now.
  const steps = [answersOf(options)];

  for (;;) {
    const answers = steps[steps.length - 1];
    const isAnswered = steps.length > 1;
    const result = await importTickets(db, event, bytes, {
      ...{ ...output, answers, dryRun: options.dryRun, mayBlock: true },
      confirms: canAsk && !isAnswered && !options.column && !options.ignore,
      onWait: () => warn('Another import of this event is running. Waiting for it to end.'),
      onProgress({ step, done, total }) {
        if (done % PROGRESS_STEP === 0) warn(`${step} ${count(done)} of ${count(total)}`);
      },
    });
    if (result.report) {
      print(result.text);
      if (result.output) await saveOutput(result.output, options);
      if (!isAnswered) return;
      const paths = ['out', 'images'].flatMap((name) =>
        options[name] ? `--${name} ${shellWord(options[name])}` : [],
      );
      const command = [
        'checkin import',
        shellWord(eventName),
        shellWord(file),
        optionsText(answers),
        ...paths,
      ];
      return print(`The same import with no questions:\n  ${command.join(' ')}`);
    }

    const fault = result.questions.find(({ choices }) => choices.length === 0);
    if (!canAsk || (fault && !isAnswered)) throw new Error(result.text);
    const reply = await (result.asksColumns && !fault
      ? askColumns(result.columns)
      : askQuestion(fault ?? result.questions[0], isAnswered));
    if (reply === 'stop') {
      throw new Error(
        `Nothing was imported.${isAnswered ? ` The answers so far: ${optionsText(answers)}` : ''}`,
      );
    }
    if (reply === 'back') steps.pop();
    else steps.push(withAnswers(answers, reply));
  }
}

/** @param {string} path */
async function readBytes(path) {
  const explain = (/** @type {NodeJS.ErrnoException} */ error) => {
    throw new Error(`Cannot read ${path}: ${REASON_BY_ERROR[error.code ?? ''] ?? error.message}.`);
  };
  const file = await stat(path).catch(explain);
  if (file.size > MAX_BYTES) throw tooLarge();
  // A pipe has no size, so its read has a bound of its own. That way takes thrice the memory.
  return (
    file.isFile() ? readFile(path) : buffer(createReadStream(path, { end: MAX_BYTES }))
  ).catch(explain);
}

/**
 * Throws unless `--out` and `--images` can be written, before anything is imported.
 * @param {string} file
 * @param {Options} options
 * @returns {Promise<Partial<import('../domain/tickets/importing.js').Job>>}
 */
async function prepareOutput(file, { out, images, dryRun }) {
  if (out === undefined && images !== undefined)
    throw new Error('--images needs --out, for the file that names them.');
  if (out === undefined) return {};
  await checkOutput(out, /\.(csv|tsv|txt|xlsx)$/i);
  if (images !== undefined && !dryRun) {
    await mkdir(images, { recursive: true, mode: 0o700 }).catch((cause) => {
      throw new Error(`Cannot make the folder ${images}.`, { cause });
    });
  }
  const [read, written] = await Promise.all(
    [file, out].map((path) => stat(path).catch(() => null)),
  );
  return {
    output: /\.xlsx$/i.test(out) ? 'xlsx' : 'csv',
    // A mail merge needs whole paths.
    pictureFolder: images === undefined ? undefined : resolve(images),
    replacesFile: written !== null && read?.ino === written.ino && read.dev === written.dev,
  };
}

/**
 * @param {{bytes: Uint8Array, rows: number, pictures: Map<string, string>}} output
 * @param {Options} options
 */
async function saveOutput({ bytes, rows, pictures }, { out = '', images }) {
  const { qrPicture } = await import('../pages/qr.js');
  for (const [path, code] of pictures) await writeFile(path, qrPicture(code), { mode: 0o600 });
  await writeOutput(out, bytes);
  const drawn =
    images === undefined
      ? ''
      : `, and ${count(pictures.size, 'picture')} of valid tickets to ${images}`;
  print(`Wrote ${count(rows, 'row')} to ${out}${drawn}.`);
}
