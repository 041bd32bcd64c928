export const platforms = `
  -- An entry that the platform fails on is set aside, and is tried again at retry_at.
  ALTER TABLE platform_refusals RENAME TO platform_problems;
  ALTER TABLE platform_problems ADD COLUMN failures INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE platform_problems ADD COLUMN retry_at BIGINT;
`;
