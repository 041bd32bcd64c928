/**
 * Deletes an event's scans, admissions and tickets. Its tallies go with its sessions.
 * @param {import('./queries.js').Queries} tx
 * @param {string} eventId
 */
export async function eraseEventRecords(tx, eventId) {
  for (const table of ['scans', 'admissions', 'tickets']) {
    await tx.run(`DELETE FROM ${table} WHERE event_id = ?`, eventId);
  }
}
