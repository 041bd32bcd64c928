import { createReadStream } from 'node:fs';
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { InvalidArgumentError, Option } from 'commander';
import { resolveEvent } from '../domain/events/lookUp.js';
import { importTickets } from '../domain/tickets/importing.js';
import * as answer from '../ticketFiles/answers.js';
import { MAX_BYTES, pastLimit } from '../ticketFiles/limits.js';
import { MEANINGS } from '../ticketFiles/statuses.js';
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

/** @type {<T extends string>(names: T[], text: string) => T | undefined} */
const among = (names, text) => names.find((name) => wordKey(name) === wordKey(text));

/**
 * The options that may be repeated. Each has a pattern for its text, the answer that the parts of
 * that give, and what to write where they give none.
 * @type {{flags: string, help: string, pattern: RegExp, advice: string,
 *   read: (...parts: string[]) => Answer | undefined}[]}
 */
const ANSWER_OPTIONS = [
  {
    flags: '--column <field=Header>',
    help: `a field's column: ${answer.FIELDS.join(', ')}`,
    pattern: /^\s*(\w+)\s*=(.*)$/s,
    advice: `field=Header, with exactly one column for the code. The fields: ${answer.FIELDS.join(', ')}`,
    read(name, header) {
      const field = name === 'day' ? 'date' : among(answer.FIELDS, name);
      return field && (header || field !== 'code') ? answer.asColumn(field, header) : undefined;
    },
  },
  {
    flags: '--ignore <Header>',
    help: 'leave a column unread, or with "*", every other one',
    pattern: /^(.*)$/s,
    advice: 'a header',
    read: (header) => answer.asColumn('nothing', header),
  },
  {
    flags: '--value <[Header:]word=meaning>',
    help: `a word's meaning: ${MEANING_LIST}`,
    pattern: /^(.*)=(.*)$/s,
    advice: `word=meaning. The meanings: ${MEANING_LIST}`,
    read(word, name) {
      const words = [...MEANINGS, answer.EVERY_DAY, answer.OTHER_EVENT];
      const is = /^(\d+|\d{4}-\d\d-\d\d)$/.test(name) ? name : among(words, name);
      return is ? { about: 'value', word, is } : undefined;
    },
  },
  {
    flags: '--only <Header=text>',
    help: "take only these rows, as the others are another event's",
    pattern: /^(.+?)=(.*)$/s,
    advice: 'Header=text, as in "Event=Spring Gala"',
    read: answer.asOnly,
  },
  {
    flags: '--checkpoint <List=name>',
    help: 'where check-ins were made: a checkpoint, main or none',
    pattern: /^(.+)=(.*)$/s,
    advice: 'List=checkpoint, as in "Day 1=Saturday"',
    read: (of, is) => ({ about: 'checkpoint', of, is }),
  },
  {
    flags: '--row <number=answer>',
    help: 'what a row is: skip, guest, new, or the code that its guest has',
    pattern: /^(?:(\*)=(new|same|guest)|0*(\d+)=(skip|guest|new|.{6,}))$/,
    advice: '12=skip, 12=guest, 12=new or 12=G-7KQ2M9XB4C',
    read: answer.asRow,
  },
];

/** @param {import('commander').Command} program */
export function addImportCommand(program) {
  const command = program
    .command('import <event> <file>')
    .description("add and update an event's tickets from a CSV, TSV or .xlsx file")
    .option('--dry-run', 'show what would be read and changed, and change nothing')
    .option('--make-codes', 'give a code to each guest who has none')
    .option('--out <file>', "write the file's rows again with their codes, as CSV or .xlsx")
    .option('--images <folder>', "with --out, write a picture of each valid ticket's code");
  for (const { flags, help, pattern, advice, read } of ANSWER_OPTIONS) {
    command.option(flags, help, (text, /** @type {Answer[]} */ earlier = []) => {
      const [, ...parts] = pattern.exec(text) ?? [];
      const given = parts.length > 0 && read(...parts.flatMap((part) => part?.trim() ?? []));
      if (!given) throw new InvalidArgumentError(`Write it as ${advice}.`);
      return [...earlier, given];
    });
  }
  const missing = new Option('--missing <action>', 'for valid tickets that the file no longer has');
  const dateOrder = new Option('--date-order <order>', 'for dates such as 03/04/2027');
  const help =
    '\nOn a terminal the import asks where a file leaves doubt, so it needs none of the options.\n' +
    'The event remembers the answers for files with the same headers.';
  command
    .addOption(missing.choices(['keep', 'void']))
    .option('--yes', 'allow voiding more than a tenth of the tickets, or undoing the last import')
    .addOption(dateOrder.choices(['dmy', 'mdy']))
    .option('--sheet <name>', 'the sheet of a workbook that has several lists')
    .option('--encoding <name>', 'the encoding of a text file whose names come out garbled')
    .addHelpText('after', help)
    .action(withDatabase(importFile));
}

/** @type {(options: Options) => Answer[]} */
const answersOf = (options) => [
  ...(options.makeCodes ? [answer.MAKE_CODES] : []),
  ...ANSWER_OPTIONS.flatMap(({ flags }) => options[flags.split(/\W+/)[1]] ?? []),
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
    const [isAnswered, optionsText] = [steps.length > 1, answer.optionsText(answers)];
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
      const words = [eventName, file].map(answer.shellWord).concat(optionsText);
      for (const name of ['out', 'images'].filter((path) => options[path]))
        words.push(`--${name} ${answer.shellWord(options[name])}`);
      if (isAnswered)
        print(`The same import with no questions:\n  checkin import ${words.join(' ')}`);
      return;
    }

    const fault = result.questions.find(({ choices }) => choices.length === 0);
    if (!canAsk || (fault && !isAnswered)) throw new Error(result.text);
    const reply = await (result.asksColumns && !fault
      ? askColumns(result.columns)
      : askQuestion(fault ?? result.questions[0], isAnswered));
    const soFar = isAnswered ? ` The answers so far: ${optionsText}` : '';
    if (reply === 'stop') throw new Error(`Nothing was imported.${soFar}`);
    if (reply === 'back') steps.pop();
    else steps.push(answer.withAnswers(answers, reply));
  }
}

/** @param {string} path */
async function readBytes(path) {
  const explain = (/** @type {NodeJS.ErrnoException} */ error) => {
    throw new Error(`Cannot read ${path}: ${REASON_BY_ERROR[error.code ?? ''] ?? error.message}.`);
  };
  const file = await stat(path).catch(explain);
  if (file.size > MAX_BYTES) throw pastLimit('bytes');
  // A pipe has no size, so its read has a bound of its own. That way takes thrice the memory.
  const read = file.isFile() ? readFile(path) : buffer(createReadStream(path, { end: MAX_BYTES }));
  return read.catch(explain);
}

/**
 * Throws unless `--out` and `--images` can be written, before anything is imported.
 * @param {string} file
 * @param {Options} options
 * @returns {Promise<Partial<import('../domain/tickets/importRun.js').Job>>}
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
  const [read, written] = [await stat(file), await stat(out).catch(() => null)];
  return {
    output: /\.xlsx$/i.test(out) ? 'xlsx' : 'csv',
    // A mail merge needs whole paths.
    pictureFolder: images === undefined ? undefined : resolve(images),
    replacesFile: read.ino === written?.ino && read.dev === written.dev,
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
  const drawn = `, and ${count(pictures.size, 'picture')} of valid tickets to ${images}`;
  print(`Wrote ${count(rows, 'row')} to ${out}${images === undefined ? '' : drawn}.`);
}
