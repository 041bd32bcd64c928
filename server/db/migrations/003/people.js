export const people = `
  -- An invitation has a row for each of its doors.
  CREATE TABLE invitation_doors (
    hash TEXT NOT NULL,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    is_lead INTEGER NOT NULL,
    is_cancelled INTEGER NOT NULL DEFAULT 0,
    user_id TEXT,
    PRIMARY KEY (hash, session_id)
  );
  INSERT INTO invitation_doors SELECT hash, session_id, is_lead, is_cancelled, user_id FROM invitations;
  DROP TABLE invitations;
  ALTER TABLE invitation_doors RENAME TO invitations;
  CREATE INDEX invitations_by_session ON invitations (session_id);

  -- What the organization's platform last said, so that saying it again changes nothing. Until now
  -- each PUT overruled the command, so what stands is taken as its last word.
  ALTER TABLE assignments ADD COLUMN platform_is_lead INTEGER;
  UPDATE assignments SET platform_is_lead = is_lead WHERE revoked_at IS NULL
    AND user_id IN (SELECT id FROM users WHERE org_id IN (SELECT org_id FROM api_keys));
  ALTER TABLE users ADD COLUMN platform_password_hash TEXT;
  UPDATE users SET platform_password_hash = NULLIF(password_hash, '')
    WHERE org_id IN (SELECT org_id FROM api_keys);

  -- Each phone, with its last user and how many scans it last said that the server lacks.
  CREATE TABLE phones (
    org_id TEXT NOT NULL REFERENCES orgs (id),
    id TEXT NOT NULL,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    heard_at BIGINT NOT NULL,
    unsent INTEGER NOT NULL,
    PRIMARY KEY (org_id, id)
  );
  CREATE INDEX phones_by_user ON phones (user_id);
`;
