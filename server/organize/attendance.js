/** Who is inside and who came, what the doors disagree on, and the exports. */
import { attendanceOf } from '../domain/reports/attendance.js';
import { exportCsv, EXPORTS } from '../domain/reports/exports.js';
import { openConflictsOf } from '../domain/reports/organization.js';
import { sendFile } from './pages.js';

/** @typedef {Awaited<ReturnType<typeof attendanceOf>>[number]} Row */

/** Few enough that no door waits while they are drawn. */
const ROWS_A_PAGE = 2000;

/** @type {Record<string, {label: string, people: (row: Row) => number, none: string}>} */
const LISTS = {
  came: { label: 'Came', people: ({ came }) => came, none: 'Nobody has come yet.' },
  inside: { label: 'Inside', people: ({ inside }) => inside, none: 'Nobody is inside.' },
  missing: {
    label: 'Not arrived',
    people: ({ missing, isForOtherDay }) => (isForOtherDay ? 0 : missing),
    none: 'Nobody else is expected.',
  },
};

/** @type {Record<string, string>} Why the server refuses a guest whom a door let in, by its verdict. */
const OBJECTIONS = {
  duplicate: 'the ticket had been used already',
  refunded: 'the ticket was refunded',
  revoked: 'the ticket was revoked or replaced',
  session_closed: 'the door was closed, or its volunteer had been taken off it',
};

/** @param {Awaited<ReturnType<typeof openConflictsOf>>[number]} scan */
const explain = ({ conflict, verdict }) =>
  conflict === 'turned_away'
    ? 'A valid guest may have been turned away.'
    : `Let in, but ${OBJECTIONS[verdict ?? ''] ?? 'the ticket was not valid there and then'}.`;

/** @param {import('./pages.js').Pages} pages */
export function attendancePages({ get, page }) {
  page('/attendance', 'attendance', async ({ db, event, query, now }) => {
    const all = await attendanceOf(db, event, now);
    const lists = Object.entries(LISTS).map(([key, list]) => ({
      ...list,
      key,
      total: all.reduce((sum, row) => sum + list.people(row), 0),
    }));
    const list = lists.find(({ key }) => key === query.get('list')) ?? lists[0];
    const rows = all.filter((row) => list.people(row) > 0);
    const from = Math.max(Math.floor(Number(query.get('from'))) || 0, 0);
    return {
      lists,
      list,
      onOtherDays: all.reduce((sum, row) => sum + (row.isForOtherDay ? row.missing : 0), 0),
      rows: rows.slice(from, from + ROWS_A_PAGE),
      next: from + ROWS_A_PAGE < rows.length ? from + ROWS_A_PAGE : null,
      conflicts: await openConflictsOf(db, event.id),
      explain,
      exports: Object.entries(EXPORTS),
    };
  });

  for (const name of /** @type {(keyof typeof EXPORTS)[]} */ (Object.keys(EXPORTS))) {
    get(`/exports/${name}.csv`, async (visit) => {
      const body = exportCsv(visit.db, visit.event, name, visit.now);
      return sendFile(visit, { name: `${name}.csv`, type: 'text/csv; charset=utf-8', body });
    });
  }
}
