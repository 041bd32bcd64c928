/**
 * Gets deleted text out of the database's files. SQLite's `secure_delete` misses the copies that moving rows
 * leave in a page, and only a vacuum clears those.
 */
import { deleteUnfinished, hasRecentEntries, listUnfinished } from '../../db/erasure.js';

/** @import {Database} from '../../db/connection.js' */

/** A vacuum holds writes up for about 7 ms a megabyte, which at this size no door notices. */
const SMALL_FILE = 16 * 1024 * 1024;
const QUIET_AFTER = 30_000;

/**
 * Deleted rows are gone from the files when this resolves. Stray copies of a few may stay until the
 * vacuum, which waits while a door is busy.
 * @param {Database} db
 * @param {number} [now]
 */
export async function clearFiles(db, now = Date.now()) {
  await db.engine.emptyLog();
  await vacuumIfOwed(db, now);
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function vacuumIfOwed(db, now) {
  const owed = (await listUnfinished(db)).filter(({ kind }) => kind === 'vacuum');
  if (owed.length === 0) return;
  const isNoticeable = (await db.engine.vacuumBytes()) > SMALL_FILE;
  if (isNoticeable && (await hasRecentEntries(db, { since: now - QUIET_AFTER, now }))) return;
  await db.engine.vacuum();
  await db.transaction((tx) =>
    deleteUnfinished(
      tx,
      owed.map(({ id }) => id),
    ),
  );
}
