/** What an import says of itself, and what it asks once it has compared a file with the event. */
import { dayOfTicket, daysOf } from '../domain/tickets/days.js';
import { formatTime } from '../domain/times.js';
import { count, listSome, LONGEST_LIST, quote, STATUS_LABELS } from '../wording.js';
import { addressIndex } from './addresses.js';
import { ANY, asRow, asSetting, FIELDS, optionsText, settingOf } from './answers.js';
import { choice } from './problems.js';

/** @import {TicketList} from './readTicketFile.js' */
/** @import {Affected, ImportPlan} from '../domain/tickets/importPlan.js' */
/** @import {Column} from './headers.js' */
/** @typedef {ReturnType<typeof reportOf>} Report */

const MOST_NAMED = 200;
const LUMA_WARNING =
  "Warning: this looks like Luma's export. By Luma's help pages, guests show another key than the " +
  'one in "qr_code_url". Scan a real ticket before the event.';
/** @type {typeof FIELDS} */
const ALWAYS_SHOWN = ['code', 'holderName', 'ticketType', 'status', 'checkedInAt'];
/** @type {Record<keyof ImportPlan['guests'], string>} */
const GROUP_TITLES = {
  added: 'New',
  changed: 'Changed',
  voided: 'Not in the file, and now void',
  kept: 'Not in the file, and kept valid',
  refused: 'No longer valid, as the file says',
  validAgain: 'Valid again, as the file says',
  stillRefused: 'Still not valid, as only you or whoever refused them can take that back',
  needTicket: 'Need a new ticket',
};

/** @param {Column} column */
const headerOf = ({ header }) => quote(header);
/** @param {{name?: string, code: string}} guest */
const labelOf = ({ name, code }) => (name ? quote(name) + (code && ` (${code})`) : quote(code));

/** @param {TicketList} list It tells which column each field is read from. */
export function describeMapping({ mapping, earlier = [], tickets, rows, columns }) {
  const fields = [...new Set([...ALWAYS_SHOWN, ...FIELDS])].map((field) => {
    const read = mapping[field];
    const choices = /** @type {Column[][]} */ (Array.isArray(read[0]) ? read : [read]);
    const text = choices.map((parts) => parts.map(headerOf).join(' + ')).join(', else ');
    return [field, text || (ALWAYS_SHOWN.includes(field) ? '(no column)' : '')];
  });
  const isHashed = tickets.some(({ guest }) => guest);
  const addressed = isHashed && rows.find((row) => addressIndex(row) >= 0);
  const address = addressed && columns.find(({ index }) => index === addressIndex(addressed));
  const hashed = `each row${address ? ` and of ${headerOf(address)}` : ''}`;
  const unread = mapping.unread.filter((column) => column !== address);
  return [
    ...fields,
    [
      'kept',
      isHashed ? `a keyed hash of ${hashed}, by which a made code stays with its guest` : '',
    ],
    ['ignored', listSome(mapping.ignored, headerOf, 60)],
    ['not read', listSome(unread, headerOf, 60)],
    ['remembered', optionsText(earlier)],
  ].flatMap(([label, text]) => (text ? `  ${label.padEnd(12)} ${text}` : []));
}

/** @param {TicketList} list */
export const warningsOf = ({ header: { cells } }) =>
  cells.includes('qr_code_url') && cells.includes('approval_status') ? [LUMA_WARNING] : [];

/**
 * @param {TicketList} list
 * @param {ImportPlan} plan
 * @param {boolean} [dryRun]
 */
export function reportOf(list, plan, dryRun) {
  const { tickets, rows, ticketByRow, table, header } = list;
  const skippedRows = rows.filter((row) => !ticketByRow.has(row.number));
  const narrowRows = rows.filter((row) => ticketByRow.has(row.number) && row.width < header.width);
  const same = tickets.length - plan.added - plan.changed;
  const numbers = [plan.added, plan.changed, same, skippedRows.length];
  const [added, changed, unchanged, skipped] = numbers.map((number) => count(number));
  const days = daysOf(list.event);

  /** @param {Affected} guest */
  function named({ code, is, was = is }) {
    const [now, before] = [is, was].map((ticket) => describe(ticket, days, list.event.timezone));
    const gone = before.filter((part) => !now.includes(part));
    if (was.holderName && was.holderName !== is.holderName) gone.unshift(quote(was.holderName));
    const detail = now.join(', ') + (gone.length > 0 ? ` (was ${gone.join(', ')})` : '');
    return { name: is.holderName ?? '', code: dryRun && plan.made.has(code) ? '' : code, detail };
  }
  const rowsOf = (/** @type {typeof rows} */ some) => listSome(some, (r) => `row ${r.number}`, 100);
  const skippedFor = list.makesCodes ? 'being no guest, or a repeated response' : 'having no code';
  const notes = Object.entries({
    [`Skipped for ${skippedFor}`]: rowsOf(skippedRows),
    'Shorter than the header, and read with empty last cells':
      table.delimiter && rowsOf(narrowRows),
    'Rows of other events left out': list.otherEventRows,
    'Codes made': plan.made.size,
    'Check-ins given the time of import, for want of a clear one': plan.undated,
  }).flatMap(([title, value]) => (value ? `${title}: ${value.toLocaleString('en')}.` : []));

  return {
    summary: `Read ${count(tickets.length, 'ticket')} from ${table.source}: ${tally(list)}.`,
    outcome: dryRun
      ? `Would add ${added}, change ${changed}, leave ${unchanged}, skip ${skipped}.`
      : `Added ${added}, changed ${changed}, unchanged ${unchanged}, skipped ${skipped}.`,
    added: plan.added,
    changed: plan.changed,
    /** How many rows are left out for having no code. */
    codeless: list.makesCodes ? 0 : skippedRows.length,
    groups: Object.entries(GROUP_TITLES).flatMap(([key, title]) => {
      const all = plan.guests[/** @type {keyof typeof GROUP_TITLES} */ (key)];
      return all[0]
        ? { title, total: all.length, guests: all.slice(0, MOST_NAMED).map(named) }
        : [];
    }),
    notes: [...notes, ...warningsOf(list)],
  };
}

/** @type {(report: Report, list: TicketList, dryRun?: boolean) => string[]} A dry run gives each guest a line. */
export function reportLines({ summary, outcome, groups, notes }, list, dryRun) {
  const named = groups.map(({ title, total, guests }) => {
    const shown = guests
      .slice(0, LONGEST_LIST)
      .map((guest) => labelOf(guest) + (dryRun ? `: ${guest.detail}` : ''));
    const more = total > shown.length ? [`and ${count(total - shown.length)} more`] : [];
    const heading = `${title} (${count(total)}):`;
    return dryRun
      ? [heading, ...shown, ...more].join('\n  ')
      : `${[heading, shown.join(', '), ...more].join(' ')}.`;
  });
  return [summary, ...describeMapping(list), outcome, ...named, ...notes];
}

/** @type {(ticket: Affected['is'], days: ReturnType<typeof daysOf>, timezone: string) => string[]} */
function describe(ticket, days, timezone) {
  const {
    status = 'valid',
    partySize = 1,
    note = '',
    validFrom = null,
    validUntil = null,
  } = ticket;
  const day = dayOfTicket({ validFrom, validUntil }, days);
  return [
    STATUS_LABELS[status === 'absent' ? 'void' : status],
    ticket.checkedInAt !== undefined && 'checked in',
    count(partySize, 'seat'),
    day ? day.label : validFrom !== null && `from ${formatTime(validFrom, timezone)}`,
    !day && validUntil !== null && `until ${formatTime(validUntil, timezone)}`,
    ...[ticket.ticketType, ...note.split('\n')].map((text) => text && quote(text)),
  ].flatMap((part) => part || []);
}

/** @param {TicketList} list */
function tally({ tickets, event: { startsAt, endsAt } }) {
  const labels = [...Object.keys(STATUS_LABELS), 'already checked in', 'for another date'];
  const totals = Object.fromEntries(labels.map((label) => [label, 0]));
  for (const { status = 'valid', checkedInAt, checkIns, validFrom, validUntil } of tickets) {
    totals[status]++;
    if (checkedInAt ?? checkIns) totals['already checked in']++;
    if ((validFrom ?? 0) > endsAt || (validUntil ?? endsAt) < startsAt)
      totals['for another date']++;
  }
  return labels.flatMap((is) => (totals[is] ? `${count(totals[is])} ${is}` : [])).join(', ');
}

/** @type {(list: TicketList, plan: ImportPlan) => void} */
export function askAboutChanges({ answers, problems }, plan) {
  const { doubts, undoes, guests } = plan;
  for (const { ticket, candidates, isInPart } of doubts.slice(0, 5 * LONGEST_LIST)) {
    const { row = 0, holderName = '' } = ticket;
    const choices = candidates.map(({ code, label }) =>
      choice(`Yes, that of ${label ? quote(label) : 'an erased guest'}`, asRow(row, code)),
    );
    if (isInPart && doubts[1])
      choices.push(choice('Yes, as has everyone whose name is on the list', asRow(ANY, 'same')));
    choices.push(choice('No, this is a new guest', asRow(row, 'new')));
    if (doubts[1]) choices.push(choice('No, and nor has any other such guest', asRow(ANY, 'new')));
    problems.ask(`Does ${quote(holderName)} in row ${row} have a ticket already?`, choices);
  }

  const yes = settingOf(answers, 'yes');
  if (guests.kept.length > 0 && !settingOf(answers, 'missing')) {
    const names = listSome(guests.kept, ({ code, is }) => labelOf({ code, name: is.holderName }));
    const text = `The event has ${count(guests.kept.length, 'valid ticket')} that the file lacks: ${names}.`;
    const whole = 'The file is the whole list, so they were cancelled or reissued';
    const more = plan.isManyMissing && !yes ? '--yes' : '';
    problems.ask(text, [
      { ...choice(whole, asSetting('missing', 'void')), more },
      choice('It is only a part, such as late sales', asSetting('missing', 'keep')),
    ]);
  }
  if (undoes && !yes) {
    const effects = [
      undoes.sales[0] && `void the late sales ${listSome(undoes.sales, quote, 5)}`,
      undoes.statuses[0] && `take back the new status of ${listSome(undoes.statuses, quote, 5)}`,
    ];
    const text =
      'This file may be older than the last import, and would undo it. ' +
      `It would ${effects.filter(Boolean).join(', and ')}.`;
    problems.ask(text, [choice('Only if this is the newest export', asSetting('yes'))]);
  }
  if (plan.isMassVoid && !yes) {
    const text =
      `This would void ${count(plan.voided)} of the event's ${count(plan.total, 'ticket')}. ` +
      'Check that the download is whole, and is for this event.';
    problems.ask(text, [choice('They really were cancelled', asSetting('yes'))]);
  }
}
