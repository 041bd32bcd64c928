/** What an import says of itself, and what it asks once it has compared a file with the event. */
import { dayOfTicket, daysOf } from '../domain/tickets/days.js';
import { formatTime } from '../domain/times.js';
import { count, listSome, LONGEST_LIST, quote, STATUS_LABELS } from '../wording.js';
import { ANY, asRow, FIELDS, settingOf } from './answers.js';
import { optionsText } from './optionText.js';
import { choice, Problem } from './problems.js';

/** @import {TicketList} from './readTicketFile.js' */
/** @import {Affected, ImportPlan, Shown} from '../domain/tickets/importPlan.js' */
/** @import {SourceTicket} from '../domain/tickets/ticketNews.js' */
/** @import {Answer} from './answers.js' */
/** @import {Column} from './headers.js' */
/** @typedef {{startsAt: number, endsAt: number, timezone: string}} Event */
/** @typedef {ReturnType<typeof reportOf>} Report */

const LONGEST_ROW_LIST = 100;
const MOST_NAMED = 200;
const LUMA_WARNING =
  "Warning: this looks like Luma's export. By Luma's help pages, guests show another key than the " +
  'one in "qr_code_url". Scan a real ticket before the event.';
/** @type {typeof FIELDS} */
const ALWAYS_SHOWN = ['code', 'holderName', 'ticketType', 'status', 'checkedInAt'];

/** @param {Column} column */
const headerOf = ({ header }) => quote(header);
/** @param {{name?: string, code: string}} guest */
const labelOf = ({ name, code }) => (name ? quote(name) + (code && ` (${code})`) : quote(code));

/**
 * Which column each field is read from.
 * @param {TicketList} list
 */
export function describeMapping({ mapping, earlier, tickets, addressColumn }) {
  const fields = [...new Set([...ALWAYS_SHOWN, ...FIELDS])].flatMap((field) => {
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
    ['remembered', earlier ? optionsText(earlier) : ''],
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
 * @param {{event: Event, answers: Answer[], dryRun?: boolean}} run
 */
export function reportOf(list, plan, { event, answers, dryRun }) {
  const { tickets, skippedRows, narrowRows } = list;
  const { guests, made } = plan;
  const [added, changed] = [count(plan.added), count(plan.changed)];
  const unchanged = count(tickets.length - plan.added - plan.changed);
  const skipped = count(skippedRows.length);
  const absent = settingOf(answers, 'missing') === 'void' ? 'now void' : 'kept valid';
  const describe = describer(event);

  /** @type {[title: string, guests: Affected[]][]} */
  const groups = [
    ['New', guests.added],
    ['Changed', guests.changed],
    [`Not in the file, and ${absent}`, guests.missing],
    ['No longer valid, as the file says', guests.refused],
    ['Valid again, as the file says', guests.validAgain],
    [
      'Still not valid, as only you or whoever refused them can take that back',
      guests.stillRefused,
    ],
    ['Need a new ticket', guests.needTicket],
  ];
  /** @param {Affected} guest */
  function named({ code, is, was }) {
    const [now, before] = [describe(is), describe(was ?? is)];
    const former =
      was?.holderName && was.holderName !== is.holderName ? [quote(was.holderName)] : [];
    const gone = [...former, ...before.filter((part) => !now.includes(part))];
    const detail = now.join(', ') + (gone.length > 0 ? ` (was ${gone.join(', ')})` : '');
    return { name: is.holderName ?? '', code: dryRun && made.has(code) ? '' : code, detail };
  }
  const rowsOf = (/** @type {number[]} */ rows) =>
    listSome(rows, (row) => `row ${row}`, LONGEST_ROW_LIST);
  const notes = [
    [
      list.makesCodes ? 'Skipped for being no guest' : 'Skipped for having no code',
      rowsOf(skippedRows),
    ],
    ['Shorter than the header, and read with empty last cells', rowsOf(narrowRows)],
    ['Rows of other events left out', list.otherEventRows && count(list.otherEventRows)],
    ['Codes made', made.size && count(made.size)],
    [
      'Check-ins given the time of import, for want of a clear one',
      plan.undated && count(plan.undated),
    ],
  ];

  return {
    summary: `Read ${count(tickets.length, 'ticket')} from ${list.source}: ${tally(tickets, event)}.`,
    outcome: dryRun
      ? `Would add ${added}, change ${changed}, leave ${unchanged}, skip ${skipped}.`
      : `Added ${added}, changed ${changed}, unchanged ${unchanged}, skipped ${skipped}.`,
    added: plan.added,
    changed: plan.changed,
    groups: groups
      .filter(([, members]) => members.length > 0)
      .map(([title, members]) => ({
        title,
        total: members.length,
        guests: members.slice(0, MOST_NAMED).map(named),
      })),
    notes: [
      ...notes.flatMap(([title, text]) => (text ? `${title}: ${text}.` : [])),
      ...warningsOf(list),
    ],
  };
}

/**
 * A dry run gives each guest a line.
 * @param {Report} report
 * @param {TicketList} list
 * @param {boolean} [dryRun]
 */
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

/**
 * @param {Event} event
 * @returns {(ticket: Shown) => string[]}
 */
function describer(event) {
  const days = daysOf(event);
  const timeOf = (/** @type {number} */ time) => formatTime(time, event.timezone);
  return ({
    status = 'valid',
    ticketType,
    partySize = 1,
    note = '',
    checkedInAt,
    validFrom = null,
    validUntil = null,
  }) => {
    const day = dayOfTicket({ validFrom, validUntil }, days);
    const times = [
      validFrom !== null && `from ${timeOf(validFrom)}`,
      validUntil !== null && `until ${timeOf(validUntil)}`,
    ];
    return [
      STATUS_LABELS[status === 'absent' ? 'void' : status],
      checkedInAt !== undefined && 'checked in',
      count(partySize, 'seat'),
      ...(day ? [day.label] : times),
      ...[ticketType, ...note.split('\n')].map((text) => text && quote(text)),
    ].flatMap((part) => part || []);
  };
}

/**
 * @param {SourceTicket[]} tickets
 * @param {Event} event
 */
function tally(tickets, { startsAt, endsAt }) {
  /** @type {[label: string, isMember: (ticket: SourceTicket) => boolean][]} */
  const groups = Object.keys(STATUS_LABELS).map((name) => [
    name,
    ({ status = 'valid' }) => status === name,
  ]);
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

/**
 * @param {ImportPlan} plan
 * @param {Answer[]} answers
 */
export function questionsOf(plan, answers) {
  const yes = settingOf(answers, 'yes');
  const { missing } = plan.guests;
  const questions = plan.doubts.slice(0, 5 * LONGEST_LIST).map(guestQuestion);
  const { undoes } = plan;
  /** @type {Answer} */
  const anyway = { about: 'yes', is: 'yes' };
  if (missing.length > 0 && !settingOf(answers, 'missing')) {
    const text =
      `The event has ${count(missing.length, 'valid ticket')} that the file lacks: ` +
      `${listSome(missing, ({ code, is }) => labelOf({ code, name: is.holderName }))}.`;
    questions.push(
      new Problem(text, [
        {
          ...choice('The file is the whole list, so they were cancelled or reissued', {
            about: 'missing',
            is: 'void',
          }),
          more: plan.isManyMissing && !yes ? '--yes' : '',
        },
        choice('It is only a part, such as late sales', { about: 'missing', is: 'keep' }),
      ]),
    );
  }
  if (undoes && !yes) {
    const effects = [
      ['void the late sales', undoes.sales],
      ['take back the new status of', undoes.statuses],
    ].flatMap(([effect, codes]) =>
      codes.length > 0 ? `${effect} ${listSome([...codes], quote, 5)}` : [],
    );
    const text =
      'This file may be older than the last import, and would undo it. ' +
      `It would ${effects.join(', and ')}.`;
    questions.push(new Problem(text, [choice('Only if this is the newest export', anyway)]));
  }
  if (plan.isMassVoid && !yes) {
    const text =
      `This would void ${count(plan.voided)} of the event's ${count(plan.total, 'ticket')}. ` +
      'Check that the download is whole, and is for this event.';
    questions.push(new Problem(text, [choice('They really were cancelled', anyway)]));
  }
  return questions;
}

/**
 * @param {import('../domain/tickets/madeCodes.js').Doubt} doubt
 * @param {number} _index
 * @param {unknown[]} all
 */
function guestQuestion(
  { ticket: { row = 0, holderName = '' }, candidates, isInPart },
  _index,
  all,
) {
  return new Problem(`Does ${quote(holderName)} in row ${row} have a ticket already?`, [
    ...candidates.map(({ code, label }) =>
      choice(`Yes, that of ${label ? quote(label) : 'an erased guest'}`, asRow(row, code)),
    ),
    ...(isInPart && all.length > 1
      ? [choice('Yes, as has everyone whose name is on the list', asRow(ANY, 'same'))]
      : []),
    choice('No, this is a new guest', asRow(row, 'new')),
    ...(all.length > 1 ? [choice('No, and nor has any other such guest', asRow(ANY, 'new'))] : []),
  ]);
}
