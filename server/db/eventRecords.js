/** Each has an index by event and version. Scans come first, as they name the others. */
export const RECORD_TABLES = /** @type {const} */ (['scans', 'admissions', 'tickets']);

/**
 * Deletes an event's oldest rows of one table.
 * @param {import('./queries.js').Queries} tx
 * @param {(typeof RECORD_TABLES)[number]} table
 * @param {string} eventId
 * @param {number} limit
 * @returns {Promise<number>} How many there were.
 */
export function deleteRecords(tx, table, eventId, limit) {
  return tx.run(
    `DELETE FROM ${table} WHERE event_id = ? AND version <= (SELECT MAX(version) FROM
       (SELECT version FROM ${table} WHERE event_id = ? ORDER BY version LIMIT ?) oldest)`,
    ...[eventId, eventId, limit],
  );
}
