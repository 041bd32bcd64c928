export const erasure = `
  -- An event or an account that is being erased, or a vacuum that is owed, under a random id.
  CREATE TABLE unfinished_erasures (id TEXT PRIMARY KEY, kind TEXT NOT NULL);

  -- The ticket's buyer has been erased with another ticket of the order.
  ALTER TABLE tickets ADD COLUMN buyer_erased INTEGER NOT NULL DEFAULT 0;

  -- When the server first recorded it. It is 0 for what earlier formats recorded.
  ALTER TABLE entries ADD COLUMN recorded_at BIGINT NOT NULL DEFAULT 0;
`;
