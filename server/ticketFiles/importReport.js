import { TICKET_STATUSES } from '../../rules/verdict.js';
import { formatTime } from '../domain/times.js';
import { count, listSome, quote } from '../wording.js';
import { asOptions, FIELDS } from './answers.js';
import { optionsText } from './optionText.js';

/** @import {TicketList} from './readTicketFile.js' */
/** @import {ImportPlan} from '../domain/tickets/importPlan.js' */
/** @import {SourceTicket} from '../domain/tickets/ticketNews.js' */
/** @import {Column} from './headers.js' */
/** @typedef {{startsAt: number, endsAt: number, timezone: string}} Event */

const LONGEST_ROW_LIST = 100;
const PREVIEW_ROWS = 5;
const LUMA_WARNING =
  "Warning: this looks like Luma's export. By Luma's help pages, guests show another key than the " +
  'one in "qr_code_url". Scan a real ticket before the event.';
const ALWAYS_SHOWN = ['code', 'holderName', 'ticketType', 'status', 'checkedInAt'];

/** @param {Column} column */
const headerOf = ({ header }) => quote(header);

/**
 * Which column each field is read from.
 * @param {TicketList} list
 */
export function describeMapping({ mapping, earlier, tickets, addressColumn }) {
  const fields = FIELDS.flatMap((field) => {
    const choices = /** @type {Column[][]} */ (
      ['holderName', 'ticketType', 'buyerName'].includes(field) ? mapping[field] : [mapping[field]]
    );
    const headers = choices.map((parts) => parts.map(headerOf).join(' + '));
    const text = headers.join(', else ');
    return text || ALWAYS_SHOWN.includes(field) ? [[field, text || '(no column)']] : [];
  });
  const address = addressColumn ? ` and of ${headerOf(addressColumn)}` : '';
  const hashes = `a keyed hash of each row${address}, by which a made code stays with its guest`;
  const unread = mapping.unread.filter((column) => column.index !== addressColumn?.index);
  const rest = [
    ['kept', tickets.some(({ guest }) => guest) ? hashes : ''],
    ['ignored', listSome(mapping.ignored, headerOf, 60)],
    ['not read', listSome(unread, headerOf, 60)],
    ['remembered', earlier ? optionsText(asOptions(earlier)) : ''],
  ].filter(([, text]) => text);
  return [...fields, ...rest].map(([label, text]) => `  ${label.padEnd(12)} ${text}`);
}

/** @param {TicketList} list */
export const warningsOf = ({ header }) =>
  ['qr_code_url', 'approval_status'].every((name) => header.cells.includes(name))
    ? [LUMA_WARNING]
    : [];

/**
 * @param {TicketList} list
 * @param {ImportPlan} plan
 * @param {{event: Event, missing?: 'keep' | 'void', dryRun?: boolean}} run
 */
export function describeImport(list, plan, { event, missing, dryRun }) {
  const { tickets, skippedRows, narrowRows } = list;
  const [added, changed] = [count(plan.added), count(plan.changed)];
  const unchanged = count(tickets.length - plan.added - plan.changed);
  const skipped = count(skippedRows.length);
  const absent = missing === 'void' ? 'now void' : 'kept valid';

  /** @type {[title: string, rows: number[]][]} */
  const rowNotes = [
    [
      list.known.answers.makeCodes
        ? 'Skipped for being no guest'
        : 'Skipped for having no code, which --make-codes gives to a guest with a name',
      skippedRows,
    ],
    ['Shorter than the header, and read with empty last cells', narrowRows],
  ];
  /** @type {[title: string, codes: string[]][]} */
  const codeNotes = [
    [`Not in the file, and ${absent}`, plan.missing],
    ['No longer valid, as the file says', plan.refused],
    ['Valid again, as the file says', plan.validAgain],
    [
      'Still not valid, as only whoever refused them can take that back, or "ticket set"',
      plan.stillRefused,
    ],
  ];
  /** @type {[title: string, amount: number][]} */
  const amounts = [
    ['Rows of other events left out', list.otherEventRows],
    ['Codes made, which "ticket sheet" prints and --out writes beside their rows', plan.made.size],
    ['Check-ins given the time of import, for want of a clear one', plan.undated],
  ];

  return [
    `Read ${count(tickets.length, 'ticket')} from ${list.source}: ${tally(tickets, event)}.`,
    ...describeMapping(list),
    ...(dryRun
      ? [
          'At the door:',
          ...plan.examples.slice(0, PREVIEW_ROWS).map((ticket) => preview(ticket, plan, event)),
          `Would add ${added}, change ${changed}, leave ${unchanged}, skip ${skipped}.`,
        ]
      : [`Added ${added}, changed ${changed}, unchanged ${unchanged}, skipped ${skipped}.`]),
    ...rowNotes
      .filter(([, rows]) => rows.length > 0)
      .map(
        ([title, rows]) => `${title}: ${listSome(rows, (row) => `row ${row}`, LONGEST_ROW_LIST)}.`,
      ),
    ...codeNotes
      .filter(([, codes]) => codes.length > 0)
      .map(([title, codes]) => `${title} (${count(codes.length)}): ${listSome(codes, quote)}.`),
    ...amounts
      .filter(([, amount]) => amount)
      .map(([title, amount]) => `${title}: ${count(amount)}.`),
    ...(dryRun ? ['This was a dry run: nothing was changed.'] : []),
  ].join('\n');
}

/**
 * @param {import('../domain/tickets/importPlan.js').Example} ticket
 * @param {ImportPlan} plan
 * @param {Event} event
 */
function preview({ code, card, values }, { made }, { timezone }) {
  const { holderName, ticketType, note, validFrom, validUntil, partySize } = values;
  const parts = [
    ...[holderName, ticketType, ...note.split('\n')].filter(Boolean).map(quote),
    ...(partySize > 1 ? [`party of ${partySize}`] : []),
    ...(validFrom === null ? [] : [`from ${formatTime(validFrom, timezone)}`]),
    ...(validUntil === null ? [] : [`until ${formatTime(validUntil, timezone)}`]),
  ];
  return `  ${card.padEnd(14)} ${[made.has(code) ? '(new code)' : quote(code), ...parts].join(', ')}`;
}

/**
 * @param {SourceTicket[]} tickets
 * @param {Event} event
 */
function tally(tickets, { startsAt, endsAt }) {
  /** @type {[label: string, isMember: (ticket: SourceTicket) => boolean][]} */
  const groups = TICKET_STATUSES.map((name) => [name, ({ status = 'valid' }) => status === name]);
  groups.push(
    ['already checked in', ({ checkedInAt, checkIns }) => Boolean(checkedInAt ?? checkIns)],
    ['for another date', (t) => (t.validFrom ?? 0) > endsAt || (t.validUntil ?? endsAt) < startsAt],
  );
  return groups
    .map(([label, isMember]) => ({ label, members: tickets.filter(isMember).length }))
    .filter(({ members }) => members > 0)
    .map(({ label, members }) => `${count(members)} ${label}`)
    .join(', ');
}
