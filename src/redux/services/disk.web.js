import { openDB } from 'idb';

/** The same database as Async Storage keeps in a browser. That library never reopens it. */
const TABLE = 'entries';

/** @typedef {import('idb').IDBPObjectStore<any, [typeof TABLE], typeof TABLE, 'readwrite'>} Table */

/**
 * Safari drops a page's connection, as when its storage process is ended in the background.
 * @param {string} name
 * @returns {import('./storage.js').Disk}
 */
export function openDisk(name) {
  const connect = () => openDB(name, 1, { upgrade: (db) => void db.createObjectStore(TABLE) });
  /** @type {ReturnType<typeof connect> | null} */
  let connection = null;

  /**
   * Every job is safe to repeat, so one that fails is run once more on a new connection.
   * @template T
   * @param {(db: import('idb').IDBPDatabase) => Promise<T>} job
   */
  async function run(job) {
    async function attempt() {
      const used = (connection ??= connect());
      try {
        return await job(await used);
      } catch (error) {
        if (connection === used) connection = null;
        used.then((db) => db.close()).catch(() => {});
        throw error;
      }
    }
    return attempt().catch(attempt);
  }

  /** @param {(table: Table) => Promise<unknown>[]} change */
  const write = (change) =>
    run(async (db) => {
      const { store, done } = db.transaction(TABLE, 'readwrite');
      await Promise.all([done, ...change(store)]);
    });

  return {
    getAllKeys: () => run(async (db) => (await db.getAllKeys(TABLE)).map(String)),
    getMany: (keys) =>
      run(async (db) => {
        const { store, done } = db.transaction(TABLE);
        const [, ...values] = await Promise.all([done, ...keys.map((key) => store.get(key))]);
        return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
      }),
    setMany: (entries) =>
      write((table) => Object.entries(entries).map(([key, value]) => table.put(value, key))),
    removeMany: (keys) => write((table) => keys.map((key) => table.delete(key))),
  };
}
