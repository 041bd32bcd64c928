/** A commit has the versions after its event's previous commit, up to its own. */
export const history = `
  ALTER TABLE events ADD COLUMN version BIGINT NOT NULL DEFAULT 0;
  ALTER TABLE events ADD COLUMN stamp TEXT NOT NULL DEFAULT '0';
  ALTER TABLE events ADD COLUMN setup_version BIGINT NOT NULL DEFAULT 0;

  CREATE TABLE commits (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    version BIGINT NOT NULL,
    stamp TEXT NOT NULL,
    PRIMARY KEY (event_id, version)
  );
`;
