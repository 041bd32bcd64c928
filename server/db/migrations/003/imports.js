export const imports = `
  -- list names the source that files with these headers are. Format 2 did not keep which file had
  -- refused a ticket, and those refusals belong to the list ''. headers and changes are JSON.
  ALTER TABLE import_answers ADD COLUMN list TEXT NOT NULL DEFAULT '';
  ALTER TABLE import_answers ADD COLUMN headers TEXT;
  ALTER TABLE import_answers ADD COLUMN changes TEXT;
  UPDATE import_answers SET list = substr(headers_hash, 1, 8)
  WHERE event_id IN (SELECT event_id FROM import_answers GROUP BY event_id HAVING COUNT(*) > 1);

  -- hash_key keys the hashes by which made codes find their guests. holder is the running import.
  CREATE TABLE imports (
    event_id TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
    hash_key TEXT NOT NULL,
    holder TEXT,
    held_until BIGINT NOT NULL DEFAULT 0
  );
`;
