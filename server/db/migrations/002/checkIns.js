import { randomBytes } from 'node:crypto';

const TABLES = `
  ALTER TABLE tickets RENAME TO old_tickets;
  ALTER TABLE scans RENAME TO old_scans;

  CREATE TABLE tickets (
    id TEXT NOT NULL,
    event_id TEXT NOT NULL REFERENCES events (id),
    code TEXT NOT NULL,
    version BIGINT NOT NULL,
    format TEXT NOT NULL DEFAULT 'qr',
    holder_name TEXT NOT NULL DEFAULT '',
    ticket_type TEXT NOT NULL DEFAULT '',
    note TEXT NOT NULL DEFAULT '',
    status TEXT NOT NULL,
    valid_from BIGINT,
    valid_until BIGINT,
    updated_at BIGINT NOT NULL
  );

  -- version is the one that the ticket took with it, and is not copied to the ticket's row. The main
  -- checkpoint's name is empty. One that the ticketing platform made has no session or scan.
  -- readmitted_by is the scan that let the guest in, when scan_id showed no green. undone_by is as
  -- in scans.
  CREATE TABLE admissions (
    event_id TEXT NOT NULL,
    version BIGINT NOT NULL,
    ticket_id TEXT NOT NULL,
    checkpoint TEXT NOT NULL,
    session_id TEXT,
    scan_id TEXT,
    checked_in_at BIGINT NOT NULL,
    readmitted_by TEXT,
    undone_at BIGINT,
    undone_by TEXT
  );

  -- user_id and device_id are null once the account is deleted. delivered_by and undone_by are user
  -- ids, or empty once that account is deleted; undone_by is null when the organizer undid it. code
  -- is the bare ticket code, and null for text that was none. is_live marks a scan that the server
  -- decided while the guest waited. verdict is null where format 1 kept only the door's outcome.
  CREATE TABLE scans (
    id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    version BIGINT NOT NULL,
    session_id TEXT NOT NULL REFERENCES sessions (id),
    checkpoint TEXT NOT NULL,
    user_id TEXT REFERENCES users (id),
    device_id TEXT,
    delivered_by TEXT,
    code TEXT,
    ticket_id TEXT,
    scanned_at BIGINT NOT NULL,
    source TEXT,
    mode TEXT NOT NULL,
    is_live INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    server_outcome TEXT NOT NULL,
    verdict TEXT,
    reason TEXT,
    unconfirmed INTEGER NOT NULL DEFAULT 0,
    readmits TEXT,
    undone_at BIGINT,
    undone_by TEXT
  );

  -- How many scans a session has of each kind. An unknown verdict is empty here.
  CREATE TABLE tallies (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    outcome TEXT NOT NULL,
    verdict TEXT NOT NULL,
    unconfirmed INTEGER NOT NULL,
    undone INTEGER NOT NULL,
    scans BIGINT NOT NULL,
    PRIMARY KEY (session_id, outcome, verdict, unconfirmed, undone)
  );
`;

/** An event's tickets take its first versions, and its scans the next. */
const OLD_RECORDS = `
  INSERT INTO tickets (id, event_id, code, version, format, holder_name, ticket_type, status, updated_at)
  SELECT id, event_id, code, ROW_NUMBER() OVER (PARTITION BY event_id ORDER BY code), format,
    holder_name, ticket_type, status, updated_at
  FROM old_tickets;

  INSERT INTO admissions (event_id, version, ticket_id, checkpoint, session_id, scan_id, checked_in_at)
  SELECT t.event_id, t.version, t.id, '', o.checked_in_session_id, o.checked_in_scan_id, o.checked_in_at
  FROM tickets t JOIN old_tickets o ON o.id = t.id WHERE o.checked_in_at IS NOT NULL;

  UPDATE events SET version = (SELECT COUNT(*) FROM old_tickets t WHERE t.event_id = events.id);

  INSERT INTO scans (id, event_id, version, session_id, checkpoint, user_id, device_id, code,
    ticket_id, scanned_at, mode, is_live, outcome, server_outcome, verdict)
  SELECT o.id, e.id, e.version + ROW_NUMBER() OVER (PARTITION BY e.id ORDER BY o.scanned_at, o.id),
    o.session_id, '', o.user_id, o.device_id, o.code, o.ticket_id, o.scanned_at, o.mode,
    CASE WHEN o.mode = 'online' OR (o.checked_in = 1 AND o.outcome <> 'provisional') THEN 1 ELSE 0 END,
    o.outcome, o.server_outcome,
    CASE WHEN o.mode = 'online' OR o.checked_in = 1 OR o.outcome <> o.server_outcome
      THEN o.server_outcome END
  FROM old_scans o JOIN sessions s ON s.id = o.session_id JOIN events e ON e.id = s.event_id;

  INSERT INTO tallies (session_id, outcome, verdict, unconfirmed, undone, scans)
  SELECT session_id, outcome, COALESCE(verdict, ''), 0, 0, COUNT(*)
  FROM scans GROUP BY session_id, outcome, verdict;

  DROP TABLE old_scans;
  DROP TABLE old_tickets;
`;

/** They are built last, which is several times faster than filling them row by row. */
const INDEXES = `
  CREATE UNIQUE INDEX tickets_by_id ON tickets (id);
  CREATE UNIQUE INDEX tickets_by_code ON tickets (event_id, code);
  CREATE INDEX tickets_by_version ON tickets (event_id, version);

  CREATE UNIQUE INDEX standing_admissions ON admissions (ticket_id, checkpoint) WHERE undone_at IS NULL;
  CREATE INDEX undone_admissions ON admissions (ticket_id) WHERE undone_at IS NOT NULL;
  CREATE INDEX admissions_by_version ON admissions (event_id, version);

  CREATE UNIQUE INDEX scans_by_id ON scans (id);
  CREATE INDEX scans_by_version ON scans (event_id, version);
  CREATE INDEX disputed_scans ON scans (session_id, outcome, verdict, unconfirmed, scanned_at)
    WHERE outcome <> verdict OR unconfirmed = 1;
`;

/** The stamp is random, so that an old backup that is migrated again starts another history. */
const FIRST_COMMITS = `
  UPDATE events SET stamp = '${randomBytes(8).toString('hex')}',
    version = version + (SELECT COUNT(*) FROM scans s WHERE s.event_id = events.id);
  INSERT INTO commits (event_id, version, stamp) SELECT id, version, stamp FROM events WHERE version > 0;
`;

export const checkIns = TABLES + OLD_RECORDS + INDEXES + FIRST_COMMITS;
