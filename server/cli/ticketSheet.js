import { resolveEvent } from '../domain/events/lookUp.js';
import { ticketsToHandOut } from '../domain/reports/tickets.js';
import { resolveTicket } from '../domain/tickets/tickets.js';
import { count, quote } from '../wording.js';
import { withDatabase } from './dataFolder.js';
import { checkOutput, writeOutput } from './outputFile.js';
import { print } from './terminal.js';

/** @param {import('commander').Command} group */
export function addTicketSheetCommand(group) {
  group
    .command('sheet')
    .description('write a page to print, with a slip for each valid ticket')
    .argument('<event>', "the event's name or id")
    .argument('<file>', 'the HTML file to write')
    .option('--code <code>', 'only this ticket; may be repeated', addCode)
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
 * @param {{code?: string[], language?: string}} options
 */
async function writeSheet(db, eventName, file, { code: codes, language }) {
  const event = await resolveEvent(db, eventName);
  if (/\.pdf$/i.test(file)) {
    throw new Error(
      'The sheet is a web page. Name it tickets.html, and print it to PDF from a browser.',
    );
  }
  await checkOutput(file, /\.html?$/i);
  const tickets = await (codes ? namedTickets(db, event, codes) : ticketsToHandOut(db, event.id));
  if (tickets.length === 0) throw new Error(`${event.name} has no valid ticket to print.`);
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  if (!codes) tickets.sort((a, b) => compare(a.holderName, b.holderName));
  const { wordsToPrint } = await import('../pages/languages.js');
  const { ticketSheet } = await import('../pages/ticketSheet.js');
  await writeOutput(file, ticketSheet(event, tickets, wordsToPrint(language)));
  print(`Wrote ${count(tickets.length, 'ticket')} to ${file}. Open it in a browser and print it.`);
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {import('../db/events.js').Event} event
 * @param {string[]} codes
 */
async function namedTickets(db, event, codes) {
  const tickets = await Promise.all(codes.map((code) => resolveTicket(db, event, code)));
  const refused = tickets.find(({ status }) => status !== 'valid');
  if (refused) {
    throw new Error(
      `The ticket ${quote(refused.code)} is ${refused.status}, so no door would admit it.`,
    );
  }
  return [...new Map(tickets.map((ticket) => [ticket.code, ticket])).values()];
}
