import { chmodSync, existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { connect } from './connection.js';
import { migrate } from './migrate.js';

export const DATABASE_FILE = 'checkin.db';

/** @param {string} dir */
export const hasDatabase = (dir) => existsSync(join(dir, DATABASE_FILE));

/**
 * Opens the database in a data folder, creating both if need be, readable by their owner only.
 * @param {string} dir
 */
export async function openDatabase(dir) {
  const file = join(dir, DATABASE_FILE);
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  // A folder that holds other things, such as a home folder, is not ours to lock.
  if (readdirSync(dir).every((name) => name.startsWith(DATABASE_FILE))) chmodSync(dir, 0o700);
  // SQLite gives its journal files the mode of this one.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  chmodSync(file, 0o600);

  const db = connect(file);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
