const KEYS_PER_CALL = 500;

/** How soon a write that failed is tried again. */
export const SAVE_RETRY = 2000;

/**
 * @typedef {Pick<import('@react-native-async-storage/async-storage').AsyncStorage,
 *   'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'>} Disk
 */

/** @type {<T>(items: T[], size: number) => T[][]} */
export const inChunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );

/**
 * JSON values by key. Calls reach the disk one at a time, in the order in which they were made.
 * @param {Disk} disk
 */
export function createStorage(disk) {
  /** @type {Promise<unknown>} */
  let last = Promise.resolve();

  /**
   * @template T
   * @param {() => Promise<T>} job
   */
  function inTurn(job) {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  }

  /** @param {string} prefix */
  const keysWith = async (prefix) =>
    (await disk.getAllKeys()).filter((key) => key.startsWith(prefix));

  /** @param {string[]} keys */
  async function removeKeys(keys) {
    for (const chunk of inChunks(keys, KEYS_PER_CALL)) await disk.removeMany(chunk);
  }

  /** @param {string[]} keys */
  async function readKeys(keys) {
    /** @type {Map<string, any>} */
    const values = new Map();
    for (const chunk of inChunks(keys, KEYS_PER_CALL)) {
      for (const [key, json] of Object.entries(await disk.getMany(chunk))) {
        try {
          if (json !== null) values.set(key, JSON.parse(json));
        } catch {
          // A damaged value must not keep the others from loading.
        }
      }
    }
    return values;
  }

  /**
   * Resolves to whether the entries are on disk.
   * @param {[key: string, value: unknown][]} entries
   */
  const write = (entries) =>
    inTurn(async () => {
      for (const chunk of inChunks(entries, KEYS_PER_CALL)) {
        await disk.setMany(Object.fromEntries(chunk.map(([k, v]) => [k, JSON.stringify(v)])));
      }
      return true;
    }).catch(() => false);

  return {
    write,
    /** @param {string[]} keys */
    read: (keys) => inTurn(() => readKeys(keys)),
    /** @param {string} prefix */
    keys: (prefix) => inTurn(() => keysWith(prefix)),
    /** @param {string} prefix */
    readAll: (prefix) => inTurn(async () => readKeys(await keysWith(prefix))),
    /**
     * Resolves to whether the keys are gone.
     * @param {string[]} keys
     */
    remove: (keys) =>
      inTurn(() => removeKeys(keys)).then(
        () => true,
        () => false,
      ),
    /** @param {string} prefix */
    removeAll: (prefix) => inTurn(async () => removeKeys(await keysWith(prefix))).catch(() => {}),
    /** Resolves once every earlier call has finished. */
    settled: () => last,
  };
}

/** @typedef {ReturnType<typeof createStorage>} Storage */
