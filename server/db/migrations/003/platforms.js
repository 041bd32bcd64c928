export const platforms = `
  -- An event that follows a ticketing platform. server/db/platforms.js describes the columns.
  CREATE TABLE platform_connections (
    event_id TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
    platform TEXT NOT NULL,
    address TEXT NOT NULL UNIQUE,
    token TEXT,
    place TEXT NOT NULL,
    set_up TEXT NOT NULL,
    reading TEXT NOT NULL,
    written BIGINT NOT NULL DEFAULT 0,
    tried_at BIGINT NOT NULL DEFAULT 0,
    heard_at BIGINT NOT NULL,
    silent_since BIGINT,
    failures INTEGER NOT NULL DEFAULT 0,
    failure TEXT,
    holder TEXT,
    held_until BIGINT NOT NULL DEFAULT 0
  );

  -- An entry that the platform would not take, or a ticket of the platform's that no door can read.
  CREATE TABLE platform_refusals (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    reason TEXT NOT NULL,
    ref TEXT,
    PRIMARY KEY (event_id, id)
  );

  -- How much of an account's allowance of calls is spent. All its events and all servers share it.
  CREATE TABLE platform_allowances (
    account TEXT PRIMARY KEY,
    spent_until BIGINT NOT NULL,
    paused_until BIGINT NOT NULL
  );
`;
