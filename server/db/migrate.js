import { records } from './migrations/001-records.js';
import { liveRecords } from './migrations/002/index.js';

/** A migration's number is its place here. Released ones never change. */
export const MIGRATIONS = [records, liveRecords];

/** @param {import('./connection.js').Database} db */
export async function migrate(db) {
  // The usual case takes no write lock. A new database has no table to ask.
  if ((await schemaVersion(db).catch(() => 0)) === MIGRATIONS.length) return;

  await db.engine.alter(async (tx) => {
    await tx.exec('CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)');
    const current = await schemaVersion(tx);
    if (current > MIGRATIONS.length) {
      throw new Error('This database was made by a newer version of checkin. Upgrade to open it.');
    }
    for (let version = current + 1; version <= MIGRATIONS.length; version++) {
      await tx.exec(MIGRATIONS[version - 1]);
      await tx.run('INSERT INTO migrations (version) VALUES (?)', version);
    }
  });
}

/**
 * @param {import('./queries.js').Queries} db
 * @returns {Promise<number>}
 */
async function schemaVersion(db) {
  return (await db.get('SELECT MAX(version) AS version FROM migrations')).version ?? 0;
}
