import { randomUUID } from 'node:crypto';
import { open, rename, rm, stat, writeFile } from 'node:fs/promises';

/** @type {Record<string, string>} */
const REASONS = { EEXIST: 'it already exists', ENOSPC: 'the disk is full' };

/** @param {string} path */
const draftOf = (path) => `${path}.${randomUUID().slice(0, 8)}.part`;

/**
 * @param {string} path
 * @returns {(error: NodeJS.ErrnoException) => never}
 */
const explain = (path) => (error) => {
  if (!error.syscall) throw error;
  const reason = REASONS[error.code ?? ''] ?? 'its folder is missing or not writable';
  throw new Error(`Cannot write ${path}: ${reason}.`, { cause: error });
};

/**
 * Throws unless a file can be put there, so that a bad name is known before any work is done.
 * @param {string} path
 * @param {RegExp} replaceable The names that an existing file may have. Any other is taken for a typing mistake.
 */
export async function checkOutput(path, replaceable) {
  const existing = await stat(path).catch(() => null);
  if (existing && !(existing.isFile() && replaceable.test(path))) {
    throw new Error(`Cannot write ${path}: it already exists, and is no file of this kind.`);
  }
  const draft = draftOf(path);
  await writeFile(draft, '').catch(explain(path));
  await rm(draft);
}

/**
 * Only its owner can read the file, since it holds tickets. An older one stays until it is whole.
 * @param {string} path
 * @param {string | Uint8Array | AsyncIterable<string> | Iterable<string>} content
 */
export async function writeOutput(path, content) {
  const draft = draftOf(path);
  try {
    await writeFile(draft, content, { mode: 0o600 }).catch(explain(path));
    await rename(draft, path).catch((cause) => {
      throw new Error(`Cannot replace ${path}. Close it if a program has it open.`, { cause });
    });
  } finally {
    await rm(draft, { force: true });
  }
}

/**
 * Makes the file before its text, so that a bad name leaves nothing behind that the text would have made.
 * @param {string} path
 * @param {() => Promise<string>} makeText
 */
export async function writeNewFile(path, makeText) {
  const file = await open(path, 'wx', 0o600).catch(explain(path));
  try {
    await file.writeFile(await makeText());
  } catch (error) {
    await rm(path);
    throw error;
  } finally {
    await file.close();
  }
}
