/** @import {Scan} from '../scan/row.js' */

export const SCAN_PREFIX = 'scan:';

/**
 * The scans on disk, one key each, so that saving one costs the same however many there are.
 * @param {import('./storage.js').Storage} storage
 */
export function createScanLog(storage) {
  return {
    /** @returns {Promise<Scan[]>} */
    load: async () => [...(await storage.readAll(SCAN_PREFIX)).values()],
    /**
     * Saves rows, and deletes those that are `gone`. Resolves to whether the disk took it all.
     * @param {Scan[]} scans
     */
    async write(scans) {
      const kept = scans.filter(({ state }) => state !== 'gone');
      const gone = scans.filter(({ state }) => state === 'gone');
      const done = await Promise.all([
        storage.write(kept.map((scan) => [SCAN_PREFIX + scan.id, scan])),
        gone.length === 0 || storage.remove(gone.map((scan) => SCAN_PREFIX + scan.id)),
      ]);
      return done.every(Boolean);
    },
  };
}
