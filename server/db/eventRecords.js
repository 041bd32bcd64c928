/** Each has an index by event and version. Scans come first, as they name the others. */
export const RECORD_TABLES = /** @type {const} */ (['scans', 'entries', 'tickets']);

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

/**
 * Erases an event's codes from the scans that refused them at the organization's other events.
 * @param {import('./queries.js').Queries} tx
 * @param {string} eventId
 */
export async function eraseCodesElsewhere(tx, eventId) {
  await tx.run(
    `UPDATE scans SET code = NULL WHERE ticket_id IS NULL
       AND event_id IN (SELECT id FROM events WHERE org_id = (SELECT org_id FROM events WHERE id = ?))
       AND EXISTS (SELECT 1 FROM tickets t WHERE t.event_id = ? AND t.code = scans.code)
       AND NOT EXISTS (SELECT 1 FROM tickets t WHERE t.event_id = scans.event_id AND t.code = scans.code)`,
    ...[eventId, eventId],
  );
}
