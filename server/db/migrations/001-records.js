/** Times are epoch milliseconds. Flags are 0 or 1. */
export const records = `
  CREATE TABLE orgs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    active INTEGER NOT NULL
  );

  CREATE TABLE events (
    id TEXT PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES orgs (id),
    name TEXT NOT NULL,
    venue_label TEXT,
    starts_at BIGINT NOT NULL,
    ends_at BIGINT NOT NULL,
    timezone TEXT NOT NULL
  );

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL REFERENCES events (id),
    door_label TEXT NOT NULL,
    opens_at BIGINT NOT NULL,
    closes_at BIGINT NOT NULL
  );

  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES orgs (id),
    email TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    password_hash TEXT NOT NULL
  );

  CREATE TABLE tokens (
    hash TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    expires_at BIGINT NOT NULL
  );

  CREATE TABLE assignments (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    session_id TEXT NOT NULL REFERENCES sessions (id),
    is_lead INTEGER NOT NULL,
    revoked_at BIGINT,
    UNIQUE (user_id, session_id)
  );

  -- A late upload is judged by whether its owner had access when the scan was made.
  CREATE TABLE past_revocations (
    assignment_id TEXT NOT NULL REFERENCES assignments (id) ON DELETE CASCADE,
    revoked_at BIGINT NOT NULL,
    restored_at BIGINT NOT NULL
  );
  CREATE INDEX past_revocations_by_assignment ON past_revocations (assignment_id);

  -- A ticket that the ticketing platform checked in has a time, but no session or scan.
  CREATE TABLE tickets (
    id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL REFERENCES events (id),
    code TEXT NOT NULL,
    format TEXT NOT NULL DEFAULT 'qr',
    holder_name TEXT NOT NULL DEFAULT '',
    ticket_type TEXT NOT NULL DEFAULT '',
    status TEXT NOT NULL,
    checked_in_at BIGINT,
    checked_in_session_id TEXT REFERENCES sessions (id),
    checked_in_scan_id TEXT,
    updated_at BIGINT NOT NULL,
    UNIQUE (event_id, code)
  );

  -- user_id and device_id are null once the account is deleted. code is the bare ticket code, and
  -- null for text that was none. checked_in marks the one scan that used its ticket up.
  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id),
    user_id TEXT REFERENCES users (id),
    device_id TEXT,
    code TEXT,
    ticket_id TEXT,
    scanned_at BIGINT NOT NULL,
    outcome TEXT NOT NULL,
    server_outcome TEXT NOT NULL,
    mode TEXT NOT NULL,
    checked_in INTEGER NOT NULL
  );
  CREATE INDEX scans_by_session ON scans (session_id, checked_in, outcome, server_outcome);
`;
