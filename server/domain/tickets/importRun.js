/** One import, from a file's bytes to its questions or its report. It may run in a worker thread. */
import { join } from 'node:path';
import { listSessionsOf } from '../../db/sessions.js';
import { findTickets, NO_ENTRIES } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { allAbout, FIELDS, settingOf } from '../../ticketFiles/answers.js';
import { WHICH_CODE } from '../../ticketFiles/columns.js';
import {
  describeMapping,
  questionsOf,
  reportLines,
  reportOf,
  warningsOf,
} from '../../ticketFiles/importReport.js';
import { Problems } from '../../ticketFiles/problems.js';
import { readTable } from '../../ticketFiles/readTable.js';
import { cluesOf, readTicketList } from '../../ticketFiles/readTicketFile.js';
import { knownAsWritten, listWithCodes } from '../../ticketFiles/rowsWithCodes.js';
import { recallImports } from './importMemory.js';
import { planImport } from './importPlan.js';
import { TICKETS_PER_TRANSACTION } from './ticketSource.js';

/** @import {ImportResult, Job, Store} from './importing.js' */

const ARCHIVE_FOLDER = 'codes';
const OTHER_USES =
  `--column takes any of ${FIELDS.join(', ')}.\nIf a column says which event a row is for: ` +
  '--only "Header=text"\nTo leave every other column unread: --ignore "*"';

/**
 * @param {Store} store
 * @param {Job} job
 * @returns {Promise<ImportResult>}
 */
export async function runImport(store, { event, bytes, answers = [], dryRun, ...job }) {
  const db = /** @type {import('../../db/queries.js').Queries} */ (/** @type {unknown} */ (store));
  const problems = new Problems();
  const table = await readTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    ...cluesOf({ given: answers, memory: await recallImports(db, event.id) }),
    ...{ sheet: settingOf(answers, 'sheet'), encoding: settingOf(answers, 'encoding'), problems },
  });
  const asked = {
    isImported: false,
    asksColumns: false,
    columns: [],
    questions: problems.questions,
  };
  if (!problems.isEmpty) return { ...asked, text: problems.refusal() };

  if (!dryRun) await store.lock();
  const [now, memory] = [Date.now(), await recallImports(db, event.id)];
  const list = readTicketList(table, {
    ...{ event, now, memory, problems, given: answers },
    checkpoints: [
      ...new Set((await listSessionsOf(db, event.id)).map(({ checkpoint }) => checkpoint)),
    ],
    onProgress(done, total) {
      if (done % TICKETS_PER_TRANSACTION === 0) store.tell({ step: 'Checked', done, total });
    },
  });
  if (
    job.replacesFile &&
    (!table.delimiter || table.rows[0] !== list.header || list.otherEventRows > 0)
  ) {
    throw new Refusal(
      'invalid',
      'Writing over the file would lose all of it but this list. Give --out another name.',
    );
  }
  const plan = await planImport(db, event, list, {
    ...{ now, memory, missing: settingOf(answers, 'missing') },
    trustsNames: allAbout(answers, 'row').some(({ is }) => is === 'same'),
  });

  const { tableColumns: columns, mayHaveCodes } = list;
  const isOpen = columns.some((column) => column.isOpen);
  const isUnconfirmed = Boolean(job.confirms) && list.isGuestList && !list.earlier;
  const asksColumns = !mayHaveCodes && (isOpen || isUnconfirmed);
  const isRead = problems.isEmpty && !asksColumns;
  const doubts = list.hasAllCodes ? questionsOf(plan, answers) : [];
  for (const doubt of doubts) problems.ask(doubt);
  // Whether the file has codes of its own decides what else is asked.
  const questions = problems.questions.filter(({ text }) => !mayHaveCodes || text === WHICH_CODE);
  const result = { isImported: false, asksColumns, columns, questions };
  if (!isRead || (!dryRun && doubts.length > 0)) {
    const mapping = dryRun || list.earlier ? [describeMapping(list).join('\n')] : [];
    const rest = isOpen ? `\n\n${OTHER_USES}` : '';
    return { ...result, text: problems.refusal([...warningsOf(list), ...mapping]) + rest };
  }
  const report = reportOf(list, plan, { event, answers, dryRun });
  const lines = reportLines(report, list, dryRun);
  if (dryRun) {
    const ahead = doubts.map(({ advice }) => `The import itself would ask: ${advice}`);
    const text = [...lines, 'This was a dry run: nothing was changed.', ...ahead].join('\n');
    return { ...result, report, text };
  }

  const { output: format, pictureFolder } = job;
  /** @type {((name: string) => string) | undefined} */
  const pathOf =
    format === 'zip'
      ? (name) => `${ARCHIVE_FOLDER}/${name}`
      : pictureFolder
        ? (name) => join(pictureFolder, name)
        : undefined;
  const written = format ? [knownAsWritten(list, Boolean(pathOf))] : [];
  await store.remember([
    { ...list.known, changes: plan.changes },
    ...written.filter(({ headersHash }) => headersHash !== list.known.headersHash),
  ]);
  // Each ticket is judged afresh as it is written, so a scan or an edit since the plan stays.
  for (let start = 0; start < plan.writes.length; start += TICKETS_PER_TRANSACTION) {
    const slice = plan.writes.slice(start, start + TICKETS_PER_TRANSACTION);
    await store.save(slice);
    store.tell({ step: 'Saved', done: start + slice.length, total: plan.writes.length });
  }
  const done = { ...result, isImported: true, report, text: lines.join('\n') };
  if (!format) return done;
  const tickets = await findTickets(
    db,
    event.id,
    list.tickets.map(({ code }) => code),
    { scope: NO_ENTRIES },
  );
  const stored = { tickets, reissued: plan.reissued, event };
  return { ...done, output: await listWithCodes(list, stored, { format, pathOf }) };
}
