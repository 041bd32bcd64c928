import { InvalidArgumentError, Option } from 'commander';
import { ticketPages } from '../domain/ticketReports.js';
import { applyTickets } from '../domain/ticketSource.js';
import { FIELDS } from '../ticketFiles/columns.js';
import { planImport } from '../ticketFiles/importPlan.js';
import { describeImport } from '../ticketFiles/importReport.js';
import { readTicketList } from '../ticketFiles/readTicketFile.js';
import { count, listSome, quote } from '../ticketFiles/wording.js';
import { withDatabase } from './dataFolder.js';
import { resolveEvent } from './resolve.js';

/** @typedef {import('../ticketFiles/columns.js').NamedColumns} NamedColumns */

const PROGRESS_STEP = 50_000;

/** @param {import('commander').Command} program */
export function addImportCommand(program) {
  program
    .command('import <event> <file>')
    .description("add and update an event's tickets from a CSV, TSV or .xlsx file")
    .option(
      '--column <field=Header>',
      `the column to read a field from; may be repeated (fields: ${FIELDS.join(', ')})`,
      addNamedColumn,
    )
    .addOption(
      new Option('--missing <action>', 'for valid tickets that the file lacks').choices([
        'keep',
        'void',
      ]),
    )
    .option('--sheet <name>', 'the sheet of a workbook that has several lists')
    .option('--encoding <name>', 'the encoding of a text file whose names come out garbled')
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
  return { ...named, [field]: [...(named[field] ?? []), header.trim()] };
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string} eventName
 * @param {string} file
 * @param {{column?: NamedColumns, missing?: 'keep' | 'void', sheet?: string, encoding?: string}} options
 */
async function importTickets(db, eventName, file, { column = {}, missing, sheet, encoding }) {
  const event = await resolveEvent(db, eventName);
  const now = Date.now();
  if (process.stderr.isTTY) console.error(`Reading ${file}`);
  const list = await readTicketList(file, {
    event,
    now,
    named: column,
    sheet,
    encoding,
    onProgress: progress('Checked'),
  });
  const plan = await planImport(list.tickets, ticketPages(db, event.id), now);

  if (plan.missing.length > 0 && !missing) {
    throw new Error(
      `Nothing was imported. The event has ${count(plan.missing.length, 'valid ticket')} that ` +
        `the file lacks: ${listSome(plan.missing, ({ code }) => quote(code))}.\n` +
        'Add --missing keep if they are still good, or --missing void if they were cancelled.',
    );
  }
  const voided =
    missing === 'void' ? plan.missing.map(({ code }) => ({ code, status: 'absent' })) : [];
  const listed = [...list.tickets.values()].map((ticket) =>
    Object.fromEntries(Object.entries(ticket).filter(([, value]) => value !== null)),
  );
  const options = { source: 'file', now: Date.now, onProgress: progress('Saved') };

  await applyTickets(db, event.id, [...voided, ...listed], options).catch((error) => {
    throw new Error(`The import stopped part-way. Run it again to finish. (${error.message})`, {
      cause: error,
    });
  });
  console.log(describeImport(list, plan, missing));
}

/** @param {string} verb */
function progress(verb) {
  return (/** @type {number} */ done, /** @type {number} */ total) => {
    if (done % PROGRESS_STEP === 0) console.error(`${verb} ${count(done)} of ${count(total)}`);
  };
}
