/** What organizers set up. A `ref` is the organizer platform's own id for a record. */
export const setUp = `
  ALTER TABLE events ADD COLUMN barcode TEXT;
  ALTER TABLE events ADD COLUMN ref TEXT;
  CREATE UNIQUE INDEX events_by_ref ON events (org_id, ref);

  -- admits is a JSON array, and the main checkpoint's name is empty.
  ALTER TABLE sessions ADD COLUMN admits TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE sessions ADD COLUMN checkpoint TEXT NOT NULL DEFAULT '';
  ALTER TABLE sessions ADD COLUMN ref TEXT;
  CREATE UNIQUE INDEX sessions_by_ref ON sessions (event_id, ref);
  CREATE INDEX assignments_by_session ON assignments (session_id);

  -- The spelling of every checkpoint that an event's doors have had.
  CREATE TABLE checkpoints (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    PRIMARY KEY (event_id, name)
  );

  -- An invited account is pending until its token is first used. With no password, its
  -- password_hash is empty.
  ALTER TABLE users ADD COLUMN invited INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE users ADD COLUMN is_pending INTEGER NOT NULL DEFAULT 0;

  -- user_id outlives its account, so that deleting the account does not renew the invitation.
  CREATE TABLE invitations (
    hash TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    is_lead INTEGER NOT NULL,
    is_cancelled INTEGER NOT NULL DEFAULT 0,
    user_id TEXT
  );
  CREATE INDEX invitations_by_session ON invitations (session_id);

  CREATE TABLE api_keys (
    id TEXT PRIMARY KEY,
    hash TEXT NOT NULL UNIQUE,
    org_id TEXT NOT NULL REFERENCES orgs (id),
    label TEXT,
    created_at BIGINT NOT NULL,
    revoked_at BIGINT
  );
`;
