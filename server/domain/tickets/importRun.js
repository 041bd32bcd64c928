/** One import, from a file's bytes to its questions or its report. It may run in a worker thread. */
import { listSessionsOf } from '../../db/sessions.js';
import { findTickets, NO_ENTRIES } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { FIELDS } from '../../ticketFiles/answers.js';
import { WHICH_CODE } from '../../ticketFiles/columns.js';
import * as reports from '../../ticketFiles/importReport.js';
import { Problems } from '../../ticketFiles/problems.js';
import { readTable } from '../../ticketFiles/readTable.js';
import { readTicketList } from '../../ticketFiles/readTicketFile.js';
import { layoutOf, listWithCodes } from '../../ticketFiles/rowsWithCodes.js';
import { recallImports } from './importMemory.js';
import { planImport } from './importPlan.js';
import { TICKETS_PER_TRANSACTION } from './ticketSource.js';

/**
 * @typedef {object} Job
 * @property {import('../../db/events.js').Event} event
 * @property {Uint8Array} bytes
 * @property {import('../../ticketFiles/answers.js').Answer[]} [answers]
 * @property {boolean} [confirms] A new kind of list with no codes asks for its table, even if all columns are known.
 * @property {boolean} [dryRun]
 * @property {'csv' | 'xlsx' | 'zip'} [output] Gives the file's rows back with their codes. An archive has their pictures too.
 * @property {string} [pictureFolder] Where the caller will put the pictures that those rows name.
 * @property {boolean} [replacesFile] The output will be written over the imported file.
 */
/**
 * @typedef {object} ImportResult
 * @property {boolean} isImported
 * @property {boolean} asksColumns The table of columns needs confirming, which may settle some questions.
 * @property {import('../../ticketFiles/answers.js').TableColumn[]} columns
 * @property {import('../../ticketFiles/problems.js').Question[]} questions
 * @property {reports.Report} [report] What was done, or what a dry run would do.
 * @property {string} text The report or the refusal, with the command's options.
 * @property {Awaited<ReturnType<typeof listWithCodes>>} [output]
 */

const NOTHING = 'Nothing was imported.';
const OTHER_USES =
  `--column takes any of ${FIELDS.join(', ')}.\nIf a column says which event a row is for: ` +
  '--only "Header=text"\nTo leave every other column unread: --ignore "*"';
const WOULD_LOSE_ROWS =
  'Writing over the file would lose all of it but this list. Give --out another name.';

/** @type {(store: import('./importing.js').Store, job: Job) => Promise<ImportResult>} */
export async function runImport(store, { event, bytes, answers: given = [], dryRun, ...job }) {
  const db = /** @type {import('../../db/queries.js').Queries} */ (/** @type {unknown} */ (store));
  const problems = new Problems();
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const table = await readTable(file, {
    given,
    memory: await recallImports(db, event.id),
    problems,
  });
  if (!problems.isEmpty) {
    const [{ questions }, text] = [problems, [NOTHING, ...problems.advice].join('\n\n')];
    return { isImported: false, asksColumns: false, columns: [], questions, text };
  }

  if (!dryRun) await store.lock();
  const memory = await recallImports(db, event.id);
  const checkpoints = [...new Set((await listSessionsOf(db, event.id)).map((s) => s.checkpoint))];
  const setting = { event, now: Date.now(), memory, problems, given, checkpoints };
  const list = readTicketList(table, setting, (done, total) => {
    if (done % TICKETS_PER_TRANSACTION === 0) store.tell({ step: 'Checked', done, total });
  });
  const isWholeFile = table.delimiter && table.rows[0] === list.header && !list.otherEventRows;
  if (job.replacesFile && !isWholeFile) throw new Refusal('invalid', WOULD_LOSE_ROWS);
  const plan = await planImport(db, list);

  const { tableColumns: columns, mayHaveCodes } = list;
  const isOpen = columns.some((column) => column.isOpen);
  const isUnconfirmed = Boolean(job.confirms) && list.isGuestList && !list.earlier;
  const asksColumns = !mayHaveCodes && (isOpen || isUnconfirmed);
  const isRead = problems.isEmpty && !asksColumns;
  if (list.hasAllCodes) reports.askAboutChanges(list, plan);
  // Whether the file has codes of its own decides what else is asked.
  const questions = problems.questions.filter(({ text }) => !mayHaveCodes || text === WHICH_CODE);
  const result = { isImported: false, asksColumns, columns, questions };
  if (!isRead || (!dryRun && !problems.isEmpty)) {
    const mapping = (dryRun || list.earlier) && reports.describeMapping(list).join('\n');
    const parts = [NOTHING, ...reports.warningsOf(list), mapping, ...problems.advice];
    return { ...result, text: [...parts, isOpen && OTHER_USES].filter(Boolean).join('\n\n') };
  }
  const report = reports.reportOf(list, plan, dryRun);
  const lines = reports.reportLines(report, list, dryRun);
  if (dryRun) {
    const ahead = problems.advice.map((advice) => `The import itself would ask: ${advice}`);
    const text = [...lines, 'This was a dry run: nothing was changed.', ...ahead].join('\n');
    return { ...result, report, text };
  }

  const written = job.output ? [layoutOf(list, job).known] : [];
  const others = written.filter(({ headersHash }) => headersHash !== list.known.headersHash);
  await store.remember([{ ...list.known, changes: plan.changes }, ...others]);
  // Each ticket is judged afresh as it is written, so a scan or an edit since the plan stays.
  for (let start = 0; start < plan.writes.length; start += TICKETS_PER_TRANSACTION) {
    const slice = plan.writes.slice(start, start + TICKETS_PER_TRANSACTION);
    await store.save(slice);
    store.tell({ step: 'Saved', done: start + slice.length, total: plan.writes.length });
  }
  const done = { ...result, isImported: true, report, text: lines.join('\n') };
  if (!job.output) return done;
  const codes = list.tickets.map(({ code }) => code);
  const tickets = await findTickets(db, event.id, codes, { scope: NO_ENTRIES });
  return { ...done, output: await listWithCodes(list, { tickets, reissued: plan.reissued }, job) };
}
