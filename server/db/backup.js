import { copyRecords } from './copy.js';
import { sqliteEngine } from './engines/sqlite.js';
import { openEngine } from './open.js';

/**
 * Writes the records of one moment into an empty file, as a SQLite database, and checks it.
 * @param {import('./connection.js').Database} db
 * @param {string} file
 */
export async function writeBackup(db, file) {
  await db.engine.copyToFile?.(file);
  const copy = await openEngine(sqliteEngine(file));
  try {
    if (!db.engine.copyToFile) await copyRecords(db, copy);
    const { integrityCheck } = await copy.get('PRAGMA integrity_check(1)');
    if (integrityCheck !== 'ok') throw new Error(`The data is damaged: ${integrityCheck}`);
    // Closing would do this too, but says nothing when a full disk leaves rows behind in the log.
    await copy.get('PRAGMA wal_checkpoint(TRUNCATE)');
  } finally {
    await copy.close();
  }
}
