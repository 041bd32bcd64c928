import { tablesOf } from '../migrate.js';
import { createPool, requireOwnSessions } from './postgresConnections.js';
import { expectLargeEvents, PLAN_FOR_BULK, renewPlans, selectOwnTables } from './postgresPlans.js';
import { BEGIN_READ, beginWrite, borrow, transact, write } from './postgresTransactions.js';

/** @import {EngineQueries} from './engine.js' */

const READERS = 8;

const NAME_TAKEN = '42P07';

/** @param {string} ownTables */
const selectForeignKeys = (ownTables) => `
  SELECT format('ALTER TABLE %s DROP CONSTRAINT %I;', t.name, conname) AS remove,
    format('ALTER TABLE %s ADD CONSTRAINT %I %s;', t.name, conname,
      pg_get_constraintdef(c.oid)) AS restore
  FROM pg_constraint c JOIN (${ownTables}) t ON t.oid = conrelid
  WHERE contype = 'f'`;

/** @param {string} problem */
const nameTaken = (problem) =>
  new Error(
    `Another application uses a name that checkin needs: ${problem}. Give checkin a database or a schema of its own.`,
  );

/**
 * @param {string} url
 * @returns {Promise<import('./engine.js').Engine>}
 */
export async function postgresEngine(url) {
  await requireOwnSessions(url);
  const ownTables = selectOwnTables((await tablesOf()).map(({ name }) => name));
  /** @param {EngineQueries} tx */
  const ownNames = async (tx) =>
    (await tx.get(`SELECT string_agg(name, ', ') AS names FROM (${ownTables}) t`)).names;

  const readers = createPool(url, READERS);
  // A connection of its own, so that no check-in queues behind downloads.
  const writer = createPool(url, 1);
  const plans = renewPlans(ownTables, (use) => borrow(readers, use));

  async function close() {
    await plans.finish();
    await Promise.all([readers.end(), writer.end()]);
  }

  try {
    await borrow(readers, (tx) => Promise.all([requireUnicode(tx), requireOwnMigrations(tx)]));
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
        const keys = await tx.all(selectForeignKeys(ownTables));
        await tx.exec(keys.map(({ remove }) => remove).join('\n'));
        const result = await work(tx);
        await tx.exec(`ANALYZE ${await ownNames(tx)}`);
        await tx.exec(keys.map(({ restore }) => restore).join('\n'));
        return result;
      }),
    alter: (work) =>
      write(writer, async (tx) => {
        const result = await work({ ...tx, exec: (sql) => tx.exec(sortedByBytes(sql)) });
        await tx.exec(expectLargeEvents(ownTables));
        return result;
      }).catch((error) => {
        throw error.code === NAME_TAKEN ? nameTaken(error.message) : error;
      }),
    emptyLog: async () => {},
    vacuumBytes: async () => 0,
    vacuum: () => borrow(readers, async (tx) => tx.exec(`VACUUM ${await ownNames(tx)}`)),
    close,
  };
}

/** @param {EngineQueries} tx */
async function requireUnicode(tx) {
  const { serverEncoding } = await tx.get('SHOW server_encoding');
  if (['UTF8', 'SQL_ASCII'].includes(serverEncoding)) return;
  throw new Error(`Its encoding is ${serverEncoding}, which cannot hold every name. Use UTF8.`);
}

/**
 * Many applications have a table named `migrations`. Ours comes with one that every format has.
 * @param {EngineQueries} tx
 */
async function requireOwnMigrations(tx) {
  const { isForeign } = await tx.get(`SELECT to_regclass('migrations') IS NOT NULL
    AND to_regclass('past_revocations') IS NULL AS is_foreign`);
  if (isForeign) throw nameTaken('relation "migrations" already exists');
}

/** @param {string} schema Its text then sorts as in SQLite, whatever the database's locale. */
const sortedByBytes = (schema) => schema.replace(/(?<!AS )\bTEXT\b/g, 'TEXT COLLATE "C"');
