import { TICKET_STATUSES } from '../../rules/verdict.js';
import { FIELDS } from './columns.js';
import { count, listSome, quote } from './wording.js';

/** @typedef {import('./readTicketFile.js').TicketList} TicketList */

const LONGEST_ROW_LIST = 100;

/**
 * @param {TicketList} list
 * @param {import('./importPlan.js').ImportPlan} plan
 * @param {'keep' | 'void' | undefined} missingRule
 */
export function describeImport(list, plan, missingRule) {
  const { tickets, skippedRows, narrowRows } = list;
  const { additions, changes, missing, stillRefused, undated } = plan;
  const validAgain = changes
    .filter(({ status }) => status === 'valid')
    .map(({ stored }) => stored.code);
  const missingCodes = missing.map(({ code }) => code);
  const withApostrophe = additions.map(({ code }) => code).filter((code) => code[0] === "'");
  const unchanged = tickets.size - additions.length - changes.length;

  /** @type {[title: string, rows: number[]][]} */
  const rowNotes = [
    ['Skipped for having no code', skippedRows],
    ['Shorter than the header, and read with empty last cells', narrowRows],
  ];
  /** @type {[title: string, codes: string[]][]} */
  const codeNotes = [
    [`Not in the file, and ${missingRule === 'void' ? 'now void' : 'kept valid'}`, missingCodes],
    ['Added with the apostrophe that begins their code', withApostrophe],
    ['Valid again, as the file says', validAgain],
    ['Still not valid, as the file gives no status', stillRefused],
  ];

  return [
    `Read ${count(tickets.size, 'ticket')} from ${list.source}: ${tally(list)}.`,
    ...FIELDS.map((field) => `  ${field.padEnd(12)} ${headersOf(list.mapping, field)}`),
    `Added ${count(additions.length)}, changed ${count(changes.length)}, ` +
      `unchanged ${count(unchanged)}, skipped ${count(skippedRows.length)}.`,
    ...rowNotes
      .filter(([, rows]) => rows.length > 0)
      .map(
        ([title, rows]) => `${title}: ${listSome(rows, (row) => `row ${row}`, LONGEST_ROW_LIST)}.`,
      ),
    ...codeNotes
      .filter(([, codes]) => codes.length > 0)
      .map(([title, codes]) => `${title} (${count(codes.length)}): ${listSome(codes, quote)}.`),
    ...(undated
      ? [`Check-ins given the time of import, for want of a clear one: ${count(undated)}.`]
      : []),
  ].join('\n');
}

/**
 * @param {import('./columns.js').Mapping} mapping
 * @param {import('./columns.js').Field} field
 */
function headersOf(mapping, field) {
  const headers = [mapping[field]].flat().map(({ header }) => quote(header));
  return headers.join(' + ') || '(no column)';
}

/** @param {TicketList} list */
function tally({ tickets }) {
  const all = [...tickets.values()];
  /** @type {[label: string, members: unknown[]][]} */
  const groups = TICKET_STATUSES.map((name) => [
    name,
    all.filter(({ status }) => (status ?? 'valid') === name),
  ]);
  groups.push(['already checked in', all.filter(({ checkedInAt }) => checkedInAt !== null)]);
  return groups
    .filter(([, members]) => members.length > 0)
    .map(([label, members]) => `${count(members.length)} ${label}`)
    .join(', ');
}
