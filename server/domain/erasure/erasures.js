/**
 * An event or an account is erased in many short transactions, so that doors are answered meanwhile.
 * The erasure is recorded first, and whichever server or command finds that record finishes it.
 */
import { oneAtATime } from '../../../rules/oneAtATime.js';
import { addUnfinished, deleteUnfinished, listUnfinished } from '../../db/erasure.js';
import { eraseAccountInSteps } from '../people/staff.js';
import { eraseEventInSteps } from './events.js';
import { clearFiles, vacuumIfOwed } from './files.js';

/** @import {Database} from '../../db/connection.js' */
/** @typedef {{id: string, kind: keyof typeof STEPS}} Erasure */

/** Each is harmless to repeat, and to run in two processes at once. */
const STEPS = { event: eraseEventInSteps, account: eraseAccountInSteps };

const LOOK_EVERY = 5000;

/**
 * Erases an event with its doors, tickets and scans, and the accounts that were invited only to it.
 * @type {(db: Database, id: string) => Promise<void>}
 */
export const deleteEvent = (db, id) => begin(db, { kind: 'event', id });

/** @type {(db: Database, id: string) => Promise<void>} */
export const deleteAccount = (db, id) => begin(db, { kind: 'account', id });

/** @type {(db: Database, erasure: Erasure) => Promise<void>} */
async function begin(db, erasure) {
  await db.transaction((tx) => addUnfinished(tx, erasure));
  await finish(db, erasure);
}

/** @type {(db: Database, erasure: Erasure) => Promise<void>} */
async function finish(db, { kind, id }) {
  await STEPS[kind](db, id);
  await clearFiles(db);
  await db.transaction((tx) => deleteUnfinished(tx, [id]));
}

/**
 * Finishes the erasures that were interrupted, and runs a vacuum that had to wait.
 * @param {Database} db
 * @param {number} [now]
 * @returns {Promise<Erasure['kind'][]>} What it has finished.
 */
export async function finishErasures(db, now = Date.now()) {
  const erasures = (await listUnfinished(db)).flatMap(({ kind, id }) =>
    kind === 'vacuum' ? [] : { kind, id },
  );
  for (const erasure of erasures) await finish(db, erasure);
  await vacuumIfOwed(db, now);
  return erasures.map(({ kind }) => kind);
}

/**
 * @param {Database} db
 * @param {(error: unknown) => void} onError
 * @returns {() => void} Stops it.
 */
export function keepFinishingErasures(db, onError) {
  let isStopped = false;
  const { run } = oneAtATime(() =>
    finishErasures(db).catch((error) => isStopped || onError(error)),
  );
  const timer = setInterval(run, LOOK_EVERY);
  run();
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
