import {
  accessSync,
  chmodSync,
  constants,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '../refusal.js';
import { keepOldFormat } from './backup.js';
import { connect } from './connection.js';
import { sqliteEngine } from './engines/sqlite.js';
import { formatOf, migrate, MIGRATIONS } from './migrate.js';

export const DATABASE_FILE = 'checkin.db';

/** @param {string} dir */
export const hasDatabase = (dir) => existsSync(join(dir, DATABASE_FILE));

/**
 * @typedef {object} Opening
 * @property {boolean} [asItIs] An older format is not migrated. Such a database is only for copying.
 * @property {(copy: string) => void} [onMigrated] Told where the older database has been kept.
 */

/**
 * @param {import('./engines/engine.js').Engine} engine
 * @param {Opening & {dir?: string}} [opening] A migration first keeps a copy in `dir`.
 */
async function openEngine(engine, { asItIs, onMigrated, dir } = {}) {
  const db = connect(engine);
  try {
    const format = await formatOf(db).catch((error) => {
      if (error instanceof Refusal) throw error;
      return 0;
    });
    if (format === MIGRATIONS.length || (asItIs && format > 0)) return db;
    const isOlder = format > 0 && format < MIGRATIONS.length;
    const copy = dir && isOlder && join(dir, `${DATABASE_FILE}.format-${format}`);
    if (copy) {
      mkdirSync(dir, { recursive: true, mode: 0o700 });
      await keepOldFormat(db, copy, format);
    }
    await migrate(db);
    if (copy) onMigrated?.(copy);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/**
 * @param {string} url
 * @param {Parameters<typeof openEngine>[1]} [opening]
 */
export async function openPostgres(url, opening) {
  // Loaded here, since commands on SQLite start faster without it.
  const { postgresEngine } = await import('./engines/postgres.js');
  return openEngine(await postgresEngine(url), opening);
}

/**
 * Opens the database in a data folder, creating both if need be, readable by their owner only.
 * @param {string} dir
 * @param {Opening} [opening]
 */
export async function openDatabase(dir, opening) {
  const file = join(dir, DATABASE_FILE);
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  // A folder that holds other things, such as a home folder, is not ours to lock.
  if (readdirSync(dir).every((name) => name.startsWith(DATABASE_FILE))) makePrivate(dir);
  // SQLite gives its journal files the mode of this one.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  makePrivate(file);
  return openEngine(sqliteEngine(file), { ...opening, dir });
}

/**
 * Opens a database that is there already, also in a read-only folder such as an archive.
 * @param {string} dir
 * @param {Opening} [opening]
 */
export async function openExisting(dir, opening) {
  const file = join(dir, DATABASE_FILE);
  if ([dir, file].every(isWritable) || existsSync(`${file}-wal`)) return openDatabase(dir, opening);

  // SQLite cannot even read in WAL mode without making files beside this one. So it gets a copy in
  // memory, in which the two header bytes that name that mode are reset.
  const db = await openEngine(sqliteEngine(readFileSync(file).fill(1, 18, 20)), opening);
  await db.exec('PRAGMA query_only = ON');
  return db;
}

/** @param {string} path */
function isWritable(path) {
  try {
    accessSync(path, constants.W_OK);
    return (statSync(path).mode & 0o222) !== 0;
  } catch {
    return false;
  }
}

/** @param {string} path What is read-only keeps its mode. */
function makePrivate(path) {
  const { mode } = statSync(path);
  if (mode & 0o077 && isWritable(path)) chmodSync(path, mode & 0o700);
}
