/**
 * What decides access, for every live token of an event's staff at once.
 * @param {import('./queries.js').Queries} db
 * @param {string} eventId
 * @param {number} now
 * @returns {Promise<({tokenHash: string} & Pick<import('./access.js').Access,
 *   'sessionId' | 'orgActive' | 'revokedAt' | 'opensAt' | 'closesAt'>)[]>}
 */
export function listAccessByToken(db, eventId, now) {
  return db.all(
    `SELECT t.hash AS token_hash, a.session_id, o.active AS org_active, a.revoked_at, s.opens_at, s.closes_at
     FROM sessions s
     JOIN events e ON e.id = s.event_id
     JOIN orgs o ON o.id = e.org_id
     JOIN assignments a ON a.session_id = s.id
     JOIN tokens t ON t.user_id = a.user_id
     WHERE s.event_id = ? AND t.expires_at > ?`,
    ...[eventId, now],
  );
}
