import { randomUUID } from 'node:crypto';
import {
  closeSync,
  fsyncSync,
  linkSync,
  lstatSync,
  openSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { Refusal } from '../refusal.js';
import { connect } from './connection.js';
import { copyRecords } from './copy.js';
import { sqliteEngine } from './engines/sqlite.js';
import { formatOf, migrate } from './migrate.js';

/** @import {Database} from './connection.js' */

/**
 * Writes the records of one moment into an empty file, as a SQLite database of the same format.
 * @param {Database} db
 * @param {string} file
 * @returns {Promise<number>} The format of the copy, which has been checked.
 */
async function writeCopy(db, file) {
  await db.engine.copyToFile?.(file);
  const copy = connect(sqliteEngine(file));
  try {
    if (!db.engine.copyToFile) {
      await migrate(copy, await formatOf(db));
      await copyRecords(db, copy);
    }
    const { integrityCheck } = await copy.get('PRAGMA integrity_check(1)');
    if (integrityCheck !== 'ok') throw new Error(`The data is damaged: ${integrityCheck}`);
    // Closing would do this too, but says nothing when a full disk leaves rows behind in the log.
    await copy.get('PRAGMA wal_checkpoint(TRUNCATE)');
    return await formatOf(copy);
  } finally {
    await copy.close();
  }
}

/**
 * Makes a copy under a temporary name beside `file`, and calls `publish` once it is whole and on disk.
 * @param {Database} db
 * @param {string} file
 * @param {(draft: string, format: number) => void} publish
 */
async function withDraft(db, file, publish) {
  const draft = join(dirname(file), `checkin-${randomUUID().slice(0, 8)}.partial`);
  try {
    writeFileSync(draft, '', { flag: 'wx', mode: 0o600 });
  } catch {
    throw new Refusal('invalid', `Cannot write ${file}: its folder is missing or not writable.`);
  }
  function removeDraft() {
    for (const end of ['', '-journal', '-wal', '-shm']) rmSync(draft + end, { force: true });
  }

  process.once('exit', removeDraft);
  try {
    const format = await writeCopy(db, draft);
    const handle = openSync(draft, 'r+');
    fsyncSync(handle);
    closeSync(handle);
    publish(draft, format);
  } finally {
    process.off('exit', removeDraft);
    removeDraft();
  }
}

/** @param {string} file */
function requireFree(file) {
  if (!lstatSync(file, { throwIfNoEntry: false })) return;
  throw new Refusal('conflict', `Cannot write ${file}: it already exists.`);
}

/**
 * The file appears only once it is whole, checked and on disk, and never in place of another.
 * @param {Database} db
 * @param {string} file
 */
export async function backUp(db, file) {
  requireFree(file);
  await withDraft(db, file, (draft) => {
    // A link, unlike a rename, cannot replace a file. Memory sticks have no links.
    try {
      linkSync(draft, file);
    } catch {
      requireFree(file);
      renameSync(draft, file);
    }
  });
}

/**
 * Copies the database before a migration. It replaces the copy from an earlier try.
 * @param {Database} db
 * @param {string} file
 * @param {number} format If another process migrates meanwhile, that process's copy stays.
 */
export const keepOldFormat = (db, file, format) =>
  withDraft(db, file, (draft, copied) => copied === format && renameSync(draft, file));
