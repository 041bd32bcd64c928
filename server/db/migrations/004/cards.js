export const cards = `
  ALTER TABLE tickets ADD COLUMN attention INTEGER NOT NULL DEFAULT 0;
  UPDATE tickets SET status = 'replaced' WHERE status = 'revoked' AND former_ref IS NOT NULL;

  -- Its door admitted again and again.
  ALTER TABLE scans ADD COLUMN reentry INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE entries ADD COLUMN reentry INTEGER NOT NULL DEFAULT 0;
  UPDATE entries SET reentry = 1
  WHERE direction = 'in' AND session_id IN (SELECT id FROM sessions WHERE reentry = 1);
`;
