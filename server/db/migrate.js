import { records } from './migrations/001-records.js';
import { liveRecords } from './migrations/002/index.js';
import { recordOfEntries } from './migrations/003/index.js';

/** A migration's number is its place here. Released ones never change. */
export const MIGRATIONS = [records, liveRecords, recordOfEntries];

/**
 * @param {import('./connection.js').Database} db
 * @param {number} [format] The one to stop at.
 */
export async function migrate(db, format = MIGRATIONS.length) {
  await db.engine.alter(async (tx) => {
    await tx.exec('CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)');
    const current = await formatOf(tx);
    if (Math.max(current, format) > MIGRATIONS.length) {
      throw new Error('This database was made by a newer version of checkin. Upgrade to open it.');
    }
    for (let version = current + 1; version <= format; version++) {
      await tx.exec(MIGRATIONS[version - 1]);
      await tx.run('INSERT INTO migrations (version) VALUES (?)', version);
    }
  });
}

/**
 * @param {import('./queries.js').Queries} db
 * @returns {Promise<number>} It throws for a new database, which has no table to ask.
 */
export async function formatOf(db) {
  return (await db.get('SELECT MAX(version) AS version FROM migrations')).version ?? 0;
}
