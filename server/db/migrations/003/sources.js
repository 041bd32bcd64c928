/**
 * Where tickets come from. `ref` is a ticketing platform's own id for a ticket. When the platform
 * gives the ticket a new code, the row with the old code keeps that id as `former_ref`.
 */
export const sources = `
  ALTER TABLE tickets ADD COLUMN ref TEXT;
  ALTER TABLE tickets ADD COLUMN former_ref TEXT;
  CREATE UNIQUE INDEX tickets_by_ref ON tickets (event_id, ref) WHERE ref IS NOT NULL;

  -- What each source last said of a ticket, as a JSON array. ticketNews.js gives its order.
  CREATE TABLE ticket_sources (
    ticket_id TEXT NOT NULL REFERENCES tickets (id) ON DELETE CASCADE,
    source TEXT NOT NULL,
    said TEXT NOT NULL,
    PRIMARY KEY (ticket_id, source)
  );
  INSERT INTO ticket_sources SELECT id, 'file', file_said FROM tickets WHERE file_said IS NOT NULL;
  INSERT INTO ticket_sources SELECT id, 'platform', '["' || platform_status || '"]'
    FROM tickets WHERE platform_status IS NOT NULL;
  ALTER TABLE tickets DROP COLUMN file_said;
  ALTER TABLE tickets DROP COLUMN platform_status;
`;
