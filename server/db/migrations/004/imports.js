export const imports = `
  ALTER TABLE tickets ADD COLUMN slip_group TEXT NOT NULL DEFAULT '';
  ALTER TABLE tickets ADD COLUMN printed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE tickets ADD COLUMN replaced_by TEXT;
  -- JSON: what a connected platform's rules read of the ticket.
  ALTER TABLE tickets ADD COLUMN platform_facts TEXT;
`;
