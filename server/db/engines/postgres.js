import { EXPECT_LARGE_EVENTS, OWN_TABLES, PLAN_FOR_BULK, renewPlans } from './postgresPlans.js';
import {
  BEGIN_READ,
  beginWrite,
  borrow,
  createPool,
  transact,
  write,
} from './postgresTransactions.js';

/** @import {EngineQueries} from './engine.js' */

const READERS = 8;

const FOREIGN_KEYS = `
  SELECT format('ALTER TABLE %s DROP CONSTRAINT %I;', conrelid::regclass, conname) AS remove,
    format('ALTER TABLE %s ADD CONSTRAINT %I %s;', conrelid::regclass, conname,
      pg_get_constraintdef(c.oid)) AS restore
  FROM pg_constraint c JOIN pg_namespace n ON n.oid = connamespace
  WHERE contype = 'f' AND nspname = current_schema()`;

const TABLE_NAMES = `SELECT string_agg(name, ', ') AS names FROM (${OWN_TABLES}) t`;

/**
 * @param {string} url
 * @returns {Promise<import('./engine.js').Engine>}
 */
export async function postgresEngine(url) {
  const readers = createPool(url, READERS);
  // A connection of its own, so that no check-in queues behind downloads.
  const writer = createPool(url, 1);
  const plans = renewPlans((use) => borrow(readers, use));

  async function close() {
    await plans.finish();
    await Promise.all([readers.end(), writer.end()]);
  }

  try {
    await borrow(readers, requireUnicode);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    name: 'postgres',
    get: (sql, ...values) => borrow(readers, (tx) => tx.get(sql, ...values)),
    all: (sql, ...values) => borrow(readers, (tx) => tx.all(sql, ...values)),
    read: (work) => transact(readers, BEGIN_READ, work),
    write: (work) => write(writer, work).finally(plans.afterWrite),
    load: (work) =>
      transact(writer, beginWrite(0), async (tx) => {
        await tx.exec(PLAN_FOR_BULK);
        const keys = await tx.all(FOREIGN_KEYS);
        await tx.exec(keys.map(({ remove }) => remove).join('\n'));
        const result = await work(tx);
        await tx.exec(`ANALYZE ${(await tx.get(TABLE_NAMES)).names}`);
        await tx.exec(keys.map(({ restore }) => restore).join('\n'));
        return result;
      }),
    alter: (work) =>
      write(writer, async (tx) => {
        const result = await work({ ...tx, exec: (sql) => tx.exec(sortedByBytes(sql)) });
        await tx.exec(EXPECT_LARGE_EVENTS);
        return result;
      }),
    scrub: () =>
      borrow(readers, async (tx) => tx.exec(`VACUUM ${(await tx.get(TABLE_NAMES)).names}`)),
    close,
  };
}

/** @param {EngineQueries} tx */
async function requireUnicode(tx) {
  const { serverEncoding } = await tx.get('SHOW server_encoding');
  if (['UTF8', 'SQL_ASCII'].includes(serverEncoding)) return;
  throw new Error(`Its encoding is ${serverEncoding}, which cannot hold every name. Use UTF8.`);
}

/** @param {string} schema Its text then sorts as in SQLite, whatever the database's locale. */
const sortedByBytes = (schema) => schema.replace(/(?<!AS )\bTEXT\b/g, 'TEXT COLLATE "C"');
