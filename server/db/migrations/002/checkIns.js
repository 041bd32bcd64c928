export const checkIns = `
  ALTER TABLE tickets ADD COLUMN version BIGINT NOT NULL DEFAULT 0;
`;
