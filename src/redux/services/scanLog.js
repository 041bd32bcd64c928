/** @typedef {import('../scan/row.js').Scan} Scan */

const PREFIX = 'scan:';

/**
 * The scans on disk, one key each, so that saving one costs the same however many there are.
 * @param {import('./storage.js').Storage} storage
 */
export function createScanLog(storage) {
  return {
    /** @returns {Promise<Scan[]>} */
    async load() {
      const values = [...(await storage.readAll(PREFIX)).values()];
      return values.filter((scan) => typeof scan?.id === 'string');
    },
    /**
     * Resolves to whether the scans are on disk.
     * @param {Scan[]} scans
     */
    save: (scans) => storage.write(scans.map((scan) => [PREFIX + scan.id, scan])),
    /** @param {Scan[]} scans */
    remove: (scans) => storage.remove(scans.map((scan) => PREFIX + scan.id)),
  };
}
