import { randomBytes } from 'node:crypto';

const GREEN = "IN ('admitted', 'provisional')";

const TABLES = `
  -- At a door, id is the scan's. An entry that the ticketing platform made has no session. version
  -- is that of its last change, and is not copied to the ticket's row. undone_by is as in scans.
  CREATE TABLE entries (
    id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    version BIGINT NOT NULL,
    ticket_id TEXT NOT NULL,
    checkpoint TEXT NOT NULL,
    direction TEXT NOT NULL DEFAULT 'in',
    people INTEGER NOT NULL DEFAULT 1,
    at BIGINT NOT NULL,
    session_id TEXT,
    undone_at BIGINT,
    undone_by TEXT
  );

  -- What a verdict read of a ticket or a session until it was changed, as a JSON object.
  CREATE TABLE past_rules (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    record_id TEXT NOT NULL,
    until BIGINT NOT NULL,
    rules TEXT NOT NULL,
    PRIMARY KEY (event_id, record_id, until)
  );

  -- conflict is what rules/conflict.js makes of the other columns, kept so that it can be indexed.
  DROP INDEX disputed_scans;
  ALTER TABLE scans DROP COLUMN readmits;
  ALTER TABLE scans ADD COLUMN conflict TEXT;
  ALTER TABLE scans ADD COLUMN settled_at BIGINT;

  -- How many scans a session has under each of History's filters, by their conflict or none.
  DROP TABLE tallies;
  CREATE TABLE tallies (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    conflict TEXT NOT NULL,
    scans BIGINT NOT NULL,
    PRIMARY KEY (session_id, kind, conflict)
  );
`;

const OLD_ADMISSIONS = `
  INSERT INTO entries (id, event_id, version, ticket_id, checkpoint, at, session_id, undone_at, undone_by)
  SELECT COALESCE(scan_id, 'imported-' || version), event_id, version, ticket_id, checkpoint,
    checked_in_at, session_id, undone_at, undone_by
  FROM admissions;
  DROP TABLE admissions;
  CREATE UNIQUE INDEX entries_by_ticket ON entries (ticket_id, at, id);
`;

/** Format 1 kept no reasons, and no format looked a ticket up for a door that had closed. */
const GREENS_WITH_NO_TICKET = `
  UPDATE scans SET reason = 'access_revoked'
  WHERE outcome ${GREEN} AND verdict = 'session_closed' AND reason IS NULL AND is_live = 0
    AND (user_id IS NULL OR EXISTS (
      SELECT 1 FROM assignments a LEFT JOIN past_revocations p ON p.assignment_id = a.id
      WHERE a.user_id = scans.user_id AND a.session_id = scans.session_id
        AND (a.revoked_at <= scans.scanned_at
          OR (p.revoked_at <= scans.scanned_at AND scans.scanned_at < p.restored_at))));

  UPDATE scans
  SET ticket_id = (SELECT id FROM tickets t WHERE t.event_id = scans.event_id AND t.code = scans.code)
  WHERE outcome ${GREEN} AND ticket_id IS NULL AND COALESCE(reason, '') <> 'access_revoked';
`;

/**
 * A green that left its ticket unspent becomes an entry, and an admission whose door showed no
 * green is undone. Each takes a new version, in a new commit, so that phones hear of it.
 */
const CORRECTIONS = `
  CREATE TABLE corrections AS
  SELECT s.id, s.event_id, s.ticket_id, s.checkpoint, COALESCE(e.at, s.scanned_at) AS scanned_at, s.session_id,
    v.version + ROW_NUMBER() OVER (PARTITION BY s.event_id ORDER BY s.version) AS version,
    CASE WHEN s.outcome ${GREEN} THEN s.undone_at ELSE s.scanned_at END AS undone_at,
    CASE WHEN s.outcome ${GREEN} THEN s.undone_by ELSE COALESCE(s.user_id, '') END AS undone_by
  FROM scans s
  JOIN events v ON v.id = s.event_id
  LEFT JOIN entries e ON e.ticket_id = s.ticket_id AND e.id = s.id
  WHERE s.ticket_id IS NOT NULL AND CASE WHEN s.outcome ${GREEN}
    THEN e.id IS NULL ELSE e.id IS NOT NULL AND e.undone_at IS NULL END;

  INSERT INTO entries (id, event_id, version, ticket_id, checkpoint, at, session_id, undone_at, undone_by)
  SELECT id, event_id, version, ticket_id, checkpoint, scanned_at, session_id, undone_at, undone_by
  FROM corrections WHERE true
  ON CONFLICT (ticket_id, at, id) DO UPDATE
    SET version = excluded.version, undone_at = excluded.undone_at, undone_by = excluded.undone_by;

  INSERT INTO commits (event_id, version, stamp)
  SELECT event_id, MAX(version), '${randomBytes(8).toString('hex')}' FROM corrections GROUP BY event_id;
  UPDATE events SET (version, stamp) =
    (SELECT version, stamp FROM commits c WHERE c.event_id = events.id ORDER BY version DESC LIMIT 1)
  WHERE id IN (SELECT event_id FROM corrections);
  DROP TABLE corrections;
`;

/** @param {string} condition On `e`, another standing entry of the scan's ticket and checkpoint. */
const hasOtherEntry = (condition) => `EXISTS (
  SELECT 1 FROM entries e LEFT JOIN entries own ON own.ticket_id = e.ticket_id AND own.id = scans.id
  WHERE e.ticket_id = scans.ticket_id AND e.checkpoint = scans.checkpoint AND e.id <> scans.id
    AND e.undone_at IS NULL AND ${condition})`;

const CONFLICTS = `
  UPDATE scans SET settled_at = scanned_at
  WHERE (outcome NOT ${GREEN} AND verdict = 'admitted' AND ${hasOtherEntry('true')})
    OR (outcome ${GREEN} AND verdict = 'duplicate' AND NOT ${hasOtherEntry('e.version < own.version')});

  UPDATE scans SET conflict = CASE WHEN verdict = 'admitted' THEN 'turned_away' ELSE 'let_in' END
  WHERE undone_at IS NULL AND settled_at IS NULL AND CASE WHEN verdict = 'admitted'
    THEN outcome NOT ${GREEN} OR unconfirmed = 1 ELSE verdict IS NOT NULL AND outcome ${GREEN} END;

  INSERT INTO tallies (session_id, kind, conflict, scans)
  SELECT session_id,
    CASE WHEN outcome = 'duplicate' THEN 'duplicate' WHEN outcome NOT ${GREEN} THEN 'rejected'
      WHEN undone_at IS NULL THEN 'admitted' ELSE 'undone' END,
    COALESCE(conflict, ''), COUNT(*)
  FROM scans GROUP BY 1, 2, 3;
`;

const INDEXES = `
  CREATE INDEX entries_by_version ON entries (event_id, version);
  CREATE INDEX undone_entries ON entries (undone_by) WHERE undone_by IS NOT NULL;
  CREATE INDEX conflicts_by_session ON scans (session_id, conflict, scanned_at) WHERE conflict IS NOT NULL;
  CREATE INDEX unsettled_scans ON scans (event_id, code)
    WHERE conflict IS NOT NULL OR (ticket_id IS NULL AND outcome ${GREEN});
`;

export const entries =
  TABLES + OLD_ADMISSIONS + GREENS_WITH_NO_TICKET + CORRECTIONS + CONFLICTS + INDEXES;
