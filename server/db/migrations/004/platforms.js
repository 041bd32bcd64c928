export const platforms = `
  -- An entry that the platform fails on is set aside, and is tried again at retry_at.
  ALTER TABLE platform_refusals RENAME TO platform_problems;
  ALTER TABLE platform_problems ADD COLUMN failures INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE platform_problems ADD COLUMN retry_at BIGINT;

  -- A connection may now serve many events. server/db/platforms.js describes the columns.
  ALTER TABLE platform_connections RENAME TO old_connections;
  CREATE TABLE platform_connections (
    id TEXT CONSTRAINT connection_ids PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES orgs (id) ON DELETE CASCADE,
    event_id TEXT REFERENCES events (id) ON DELETE CASCADE,
    parent_id TEXT,
    platform TEXT NOT NULL,
    address TEXT NOT NULL CONSTRAINT connection_addresses UNIQUE,
    token TEXT,
    place TEXT NOT NULL,
    shop TEXT NOT NULL,
    reading TEXT NOT NULL,
    made TEXT NOT NULL DEFAULT '[]',
    tried_at BIGINT NOT NULL DEFAULT 0,
    heard_at BIGINT NOT NULL,
    silent_since BIGINT,
    failures INTEGER NOT NULL DEFAULT 0,
    failure TEXT,
    holder TEXT,
    held_until BIGINT NOT NULL DEFAULT 0
  );
  CREATE TABLE platform_events (
    event_id TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
    connection_id TEXT NOT NULL REFERENCES platform_connections (id) ON DELETE CASCADE,
    date_id TEXT NOT NULL,
    set_up TEXT NOT NULL,
    written BIGINT NOT NULL DEFAULT 0
  );
  CREATE INDEX events_by_connection ON platform_events (connection_id);

  -- The minus makes the last thorough read long ago, so the next exchange reads the set-up anew.
  INSERT INTO platform_connections (id, org_id, event_id, platform, address, token, place, shop,
    reading, heard_at, silent_since, failures, failure)
  SELECT event_id, org_id, event_id, platform, address, token, place, set_up,
    replace(reading, '"checkedAt":', '"checkedAt":-'), heard_at, silent_since, failures, failure
  FROM old_connections JOIN events ON events.id = event_id;
  INSERT INTO platform_events (event_id, connection_id, date_id, set_up, written)
  SELECT event_id, event_id, '', set_up, written FROM old_connections;
  DROP TABLE old_connections;

  -- What a platform's check-in list asks of every door at its checkpoint, as JSON.
  CREATE TABLE checkpoint_policies (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    checkpoint TEXT NOT NULL,
    policy TEXT NOT NULL,
    PRIMARY KEY (event_id, checkpoint)
  );
`;
