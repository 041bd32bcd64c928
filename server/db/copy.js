/** Copies every record between the engines. It learns the tables from the migrations themselves. */
import { hash } from 'node:crypto';
import { Refusal } from '../refusal.js';
import { formatOf, tablesOf } from './migrate.js';
import { storable } from './queries.js';

/** @import {Database} from './connection.js' */
/** @import {EngineQueries} from './engines/engine.js' */
/** @import {Table} from './migrate.js' */
/** @typedef {import('./queries.js').Value[][]} Page */

const VALUES_PER_STATEMENT = 10_000;

/**
 * Reads a table, and sums its rows up in a way that does not depend on their order.
 * @param {EngineQueries} tx
 * @param {Table} table
 * @param {(page: Page) => Promise<unknown>} [onPage] It runs while the page is being summed.
 */
async function readTable(tx, { name, columns }, onPage) {
  const pageSize = Math.floor(VALUES_PER_STATEMENT / columns.length);
  let rows = 0;
  let sum = 0n;
  for await (const page of tx.pages(`SELECT ${columns} FROM ${name}`, pageSize)) {
    const handled = onPage?.(page);
    rows += page.length;
    for (const cells of page)
      sum += BigInt(`0x${hash('sha1', JSON.stringify(cells.map(storable)))}`);
    await handled;
  }
  return { rows, sum };
}

/**
 * @param {EngineQueries} from
 * @param {EngineQueries} to
 * @param {Table} table
 */
async function copyTable(from, to, table) {
  const row = `(${table.columns.map(() => '?')})`;
  const insert = `INSERT INTO ${table.name} (${table.columns}) VALUES `;
  const original = await readTable(from, table, (page) =>
    to.run(insert + page.map(() => row), ...page.flat()),
  );
  const copy = await readTable(to, table);
  if (copy.sum !== original.sum) throw new Error(`The copy of ${table.name} differs from it.`);
  return copy.rows;
}

/**
 * Copies the records of one moment into an empty database, and reads them back: all or nothing.
 * @param {Database} source
 * @param {Database} target
 * @returns {Promise<Record<string, number>>} The rows of each table.
 */
export async function copyRecords(source, target) {
  const tables = (await tablesOf(await formatOf(target))).filter(
    ({ name }) => name !== 'write_probe',
  );
  /** @param {Pick<EngineQueries, 'get'>} db */
  async function requireEmpty(db) {
    if (!(await db.get('SELECT id FROM orgs LIMIT 1'))) return;
    throw new Refusal('conflict', 'That database already has records. Name an empty one.');
  }

  // Checked before the load too, since a load would hold up the doors of a database that is in use.
  await requireEmpty(target);
  return source.readTransaction((from) =>
    target.engine.load(async (to) => {
      await requireEmpty(to);
      /** @type {Record<string, number>} */
      const rows = {};
      for (const table of tables) {
        await to.run(`DELETE FROM ${table.name}`);
        rows[table.name] = await copyTable(from, to, table);
      }
      return rows;
    }),
  );
}
