import { isGreen } from '../../../rules/verdict.js';
import { SCAN_PREFIX } from './scanLog.js';
import { addLogs, migrateLists } from './tickets/migrate.js';

/** @import {Storage} from './storage.js' */

/**
 * A row of format 1, whose state lay in its flags.
 * @param {any} old
 * @param {boolean} letInSince
 * @returns {object}
 */
function rowFrom1({ local, readmitted, serverOutcome, unconfirmed, ...scan }, letInSince) {
  const row = {
    ...scan,
    unconfirmed: unconfirmed || undefined,
    letInSince: readmitted || letInSince || undefined,
  };
  if (local) return { ...row, state: 'noted' };
  if (!serverOutcome) return { ...row, state: 'queued' };
  const uploadedRejection = !isGreen(scan.outcome) && (scan.mode === 'offline' || !scan.outcome);
  const isEcho = uploadedRejection && serverOutcome === (scan.outcome ?? 'unknown');
  const verdict = scan.readmits ? 'admitted' : isEcho ? undefined : serverOutcome;
  // The server was never told of these two, and needs them to count conflicts as the phone does.
  const state = scan.readmits || unconfirmed ? 'noted' : 'answered';
  return { ...row, state, serverOutcome, verdict };
}

/**
 * A row of format 2. That format took a scan for delivered when the server had refused it, which
 * left it with no cursor, and could then infer an undo that nobody made. Such a row is queued again.
 * @param {any} old
 * @returns {import('../scan/row.js').Scan}
 */
function rowFrom2({ version, readmits, letInSince, ...row }) {
  if (letInSince) row.settledAt = row.scannedAt;
  // Rows that came from format 1 have no cursor either, and no source.
  const wasRefused = row.state === 'answered' && row.source && !row.cursor;
  if (!wasRefused) return row;
  return {
    ...row,
    state: 'resending',
    undoneAt: undefined,
    serverOutcome: undefined,
    verdict: undefined,
  };
}

/** @param {Storage} storage */
const readRows = async (storage) =>
  [...(await storage.readAll(SCAN_PREFIX))].filter(([, row]) => row?.id);

/**
 * @param {Storage} storage
 * @param {[string, unknown][]} values
 */
async function rewrite(storage, values) {
  if (!(await storage.write(values))) throw new Error('What is stored could not be migrated.');
}

/** @param {Storage} storage */
async function migrateFrom2(storage) {
  const door = (await storage.read(['state:door'])).get('state:door');
  if (door?.lost?.why === 'no_access') {
    await rewrite(storage, [
      ['state:door', { ...door, lost: { ...door.lost, why: 'access_revoked' } }],
    ]);
  }
  await rewrite(
    storage,
    (await readRows(storage)).map(([key, row]) => [key, rowFrom2(row)]),
  );
}

/** @param {Storage} storage */
async function migrateFrom1(storage) {
  const rows = await readRows(storage);
  /** @param {any} row */
  const ticketOf = ({ eventId, code }) => `${eventId}|${code}`;
  const letIn = new Set(rows.flatMap(([, row]) => (isGreen(row.outcome) ? ticketOf(row) : [])));
  await rewrite(
    storage,
    rows
      .filter(([, row]) => !row.state)
      .map(([key, row]) => [key, rowFrom1(row, !isGreen(row.outcome) && letIn.has(ticketOf(row)))]),
  );
  await migrateLists(storage);
}

/**
 * The step from each format to the next. Add one with any change to what is stored. The app can be
 * killed in the middle of a step, so each must be safe to run again over its own work.
 * @type {((storage: Storage) => Promise<void>)[]}
 */
const STEPS = [migrateFrom1, migrateFrom2, addLogs];

export const STORAGE_FORMAT = STEPS.length + 1;

/**
 * Brings what is stored up to the present format.
 * @param {Storage} storage
 * @returns {Promise<boolean>} False when a newer version of the app wrote it. It stays untouched.
 */
export async function migrate(storage) {
  const stored = (await storage.read(['format'])).get('format') ?? 1;
  for (let format = stored; format < STORAGE_FORMAT; format += 1) {
    await STEPS[format - 1](storage);
    await rewrite(storage, [['format', format + 1]]);
  }
  return stored <= STORAGE_FORMAT;
}
