export const cards = `
  ALTER TABLE tickets ADD COLUMN attention INTEGER NOT NULL DEFAULT 0;
  UPDATE tickets SET status = 'replaced' WHERE status = 'revoked' AND former_ref IS NOT NULL;
`;
