export const folding = `
  -- A JSON array of the summaries that stand for the ticket's entries up to folded_until.
  ALTER TABLE tickets ADD COLUMN folded TEXT;
  ALTER TABLE tickets ADD COLUMN folded_until BIGINT;

  CREATE INDEX duplicate_scans ON scans (event_id, code, scanned_at) WHERE verdict = 'duplicate';
`;
