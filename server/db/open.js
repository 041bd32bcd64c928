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
import { connect } from './connection.js';
import { sqliteEngine } from './engines/sqlite.js';
import { migrate } from './migrate.js';

export const DATABASE_FILE = 'checkin.db';

/** @param {string} dir */
export const hasDatabase = (dir) => existsSync(join(dir, DATABASE_FILE));

/** @param {import('./engines/engine.js').Engine} engine */
export async function openEngine(engine) {
  const db = connect(engine);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}

/** @param {string} url */
export async function openPostgres(url) {
  // Loaded here, since commands on SQLite start faster without it.
  const { postgresEngine } = await import('./engines/postgres.js');
  return openEngine(await postgresEngine(url));
}

/**
 * Opens the database in a data folder, creating both if need be, readable by their owner only.
 * @param {string} dir
 */
export async function openDatabase(dir) {
  const file = join(dir, DATABASE_FILE);
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  // A folder that holds other things, such as a home folder, is not ours to lock.
  if (readdirSync(dir).every((name) => name.startsWith(DATABASE_FILE))) makePrivate(dir);
  // SQLite gives its journal files the mode of this one.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  makePrivate(file);
  return openEngine(sqliteEngine(file));
}

/**
 * Opens a database that is there already, also in a read-only folder such as an archive.
 * @param {string} dir
 */
export async function openExisting(dir) {
  const file = join(dir, DATABASE_FILE);
  if ([dir, file].every(isWritable) || existsSync(`${file}-wal`)) return openDatabase(dir);

  // SQLite cannot even read in WAL mode without making files beside this one. So it gets a copy in
  // memory, in which the two header bytes that name that mode are reset.
  const db = await openEngine(sqliteEngine(readFileSync(file).fill(1, 18, 20)));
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
