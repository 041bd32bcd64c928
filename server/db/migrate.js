import { sqliteEngine } from './engines/sqlite.js';
import { records } from './migrations/001-records.js';
import { liveRecords } from './migrations/002/index.js';
import { recordOfEntries } from './migrations/003/index.js';
import { format4 } from './migrations/004/index.js';

/** @typedef {{name: string, columns: string[]}} Table */

/** A migration's number is its place here. Released ones never change. */
export const MIGRATIONS = [records, liveRecords, recordOfEntries, format4];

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

/**
 * The tables that the migrations make.
 * @param {number} [format]
 * @returns {Promise<Table[]>}
 */
export async function tablesOf(format = MIGRATIONS.length) {
  const blank = sqliteEngine(':memory:');
  await blank.write((tx) => tx.exec(MIGRATIONS.slice(0, format).join('\n')));
  const tables = await blank.all(
    `SELECT t.name, group_concat('"' || c.name || '"') AS columns
     FROM sqlite_schema t JOIN pragma_table_info(t.name) c WHERE t.type = 'table' GROUP BY t.name`,
  );
  await blank.close();
  return tables.map(({ name, columns }) => ({ name, columns: columns.split(',') }));
}
