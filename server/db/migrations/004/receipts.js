import { randomBytes } from 'node:crypto';

export const receipts = `
  -- Seals receipts. It goes into every backup, so a restored server can open them.
  CREATE TABLE receipt_keys (secret TEXT NOT NULL);
  INSERT INTO receipt_keys (secret) VALUES ('${randomBytes(32).toString('base64url')}');

  -- server/db/scans.js describes these.
  ALTER TABLE scans ADD COLUMN recorded_at BIGINT NOT NULL DEFAULT 0;
  ALTER TABLE scans ADD COLUMN entries_known INTEGER;
  CREATE INDEX revised_scans ON scans (event_id, version)
    WHERE conflict IS NOT NULL OR settled_at IS NOT NULL OR undone_at IS NOT NULL;

  -- A door or an account that a restore had lost, and that is back only so that its scans can name it.
  ALTER TABLE sessions ADD COLUMN is_recovered INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE users ADD COLUMN is_recovered INTEGER NOT NULL DEFAULT 0;
`;
