/**
 * What each source last said of a ticket, null if it never listed it. `file_said` is a JSON array.
 * Every older ticket came from a file, whose words were not kept.
 * `import_answers` holds, for a hash of a file's headers, the options that settled its questions.
 */
export const imports = `
  ALTER TABLE tickets ADD COLUMN file_said TEXT;
  ALTER TABLE tickets ADD COLUMN platform_status TEXT;
  UPDATE tickets SET file_said = '[]';

  CREATE TABLE import_answers (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    headers_hash TEXT NOT NULL,
    answers TEXT NOT NULL,
    PRIMARY KEY (event_id, headers_hash)
  );
`;
