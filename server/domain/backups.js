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
import { writeBackup } from '../db/backup.js';
import { Refusal } from './refusal.js';

export { copyRecords } from '../db/copy.js';

/** @param {string} file */
function requireFree(file) {
  if (!lstatSync(file, { throwIfNoEntry: false })) return;
  throw new Refusal('conflict', `Cannot write ${file}: it already exists.`);
}

/**
 * A link, unlike a rename, cannot replace a file. Memory sticks have no links.
 * @param {string} draft
 * @param {string} file
 */
function publish(draft, file) {
  const handle = openSync(draft, 'r+');
  fsyncSync(handle);
  closeSync(handle);
  try {
    linkSync(draft, file);
  } catch {
    requireFree(file);
    renameSync(draft, file);
  }
}

/**
 * The file appears only once it is whole, checked and on disk, and never in place of another.
 * @param {import('../db/connection.js').Database} db
 * @param {string} file
 */
export async function backUp(db, file) {
  requireFree(file);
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
    await writeBackup(db, draft);
    publish(draft, file);
  } finally {
    process.off('exit', removeDraft);
    removeDraft();
  }
}
