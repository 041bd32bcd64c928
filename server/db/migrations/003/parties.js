/** Parties, exits, daily events, and more of what is known of a guest. */
export const parties = `
  ALTER TABLE tickets ADD COLUMN party_size INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE tickets ADD COLUMN buyer_name TEXT NOT NULL DEFAULT '';
  ALTER TABLE tickets ADD COLUMN order_number TEXT NOT NULL DEFAULT '';
  ALTER TABLE tickets ADD COLUMN other_name TEXT NOT NULL DEFAULT '';
  ALTER TABLE tickets ADD COLUMN erased INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE sessions ADD COLUMN is_exit INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sessions ADD COLUMN reentry INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE events ADD COLUMN daily INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE scans ADD COLUMN direction TEXT NOT NULL DEFAULT 'in';
  ALTER TABLE scans ADD COLUMN people INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE tallies ADD COLUMN people BIGINT NOT NULL DEFAULT 0;
  UPDATE tallies SET people = scans;
`;
