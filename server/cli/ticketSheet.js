import { existsSync } from 'node:fs';
import { Option } from 'commander';
import { resolveEvent } from '../domain/events/lookUp.js';
import { printSlips } from '../domain/reports/slips.js';
import { count } from '../wording.js';
import { withDatabase } from './dataFolder.js';
import { checkOutput, writeOutput } from './outputFile.js';
import { print, warn } from './terminal.js';

/** About a second's work. */
const PROGRESS_STEP = 5000;

/** @param {import('commander').Command} group */
export function addTicketSheetCommand(group) {
  const changed = new Option(
    '--changed',
    'only those that are new or changed since they were printed',
  );
  group
    .command('sheet')
    .description('write a page to print, with a slip for each valid ticket')
    .argument('<event>', "the event's name or id")
    .argument('<file>', 'the HTML file to write')
    .option('--code <code>', 'only this ticket; may be repeated', addCode)
    .addOption(changed.conflicts('code'))
    .option('--yes', 'let some of the slips replace a file that exists')
    .option('--language <tag>', 'of the slips, such as de or pt-BR')
    .action(withDatabase(writeSheet));
}

/**
 * @param {string} code
 * @param {string[]} [codes]
 */
const addCode = (code, codes = []) => [...codes, code];

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string} eventName
 * @param {string} file
 * @param {{code?: string[], changed?: boolean, yes?: boolean, language?: string}} options
 */
async function writeSheet(db, eventName, file, { code: codes, changed, yes, language }) {
  const event = await resolveEvent(db, eventName);
  if (/\.pdf$/i.test(file)) {
    throw new Error(
      'The sheet is a web page. Name it tickets.html, and print it to PDF from a browser.',
    );
  }
  await checkOutput(file, /\.html?$/i);
  const slips = await printSlips(db, event, {
    codes,
    changed,
    language,
    onProgress(done, total) {
      if (done % PROGRESS_STEP === 0) warn(`Drew ${count(done)} of ${count(total)}`);
    },
  });
  if ((codes || changed) && !yes && existsSync(file)) {
    throw new Error(`${file} exists, and may have other slips. Give another name, or add --yes.`);
  }
  await writeOutput(file, slips.html);
  print(`Wrote ${count(slips.count, 'ticket')} to ${file}. Open it in a browser and print it.`);
}
