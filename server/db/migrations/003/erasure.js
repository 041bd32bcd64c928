/** What it takes to erase a guest, an account or an event quickly, and to tell phones of it. */
export const erasure = `
  -- The ids of deleted events and accounts, which are all that is left of them.
  CREATE TABLE deletions (id TEXT PRIMARY KEY);
  CREATE INDEX erased_tickets ON tickets (event_id) WHERE erased = 1;

  -- 0 for a scan that arrived when its sender could no longer see the event's names.
  ALTER TABLE scans ADD COLUMN may_name INTEGER NOT NULL DEFAULT 1;
  CREATE INDEX scans_by_user ON scans (user_id) WHERE user_id IS NOT NULL;
  CREATE INDEX scans_by_deliverer ON scans (delivered_by) WHERE delivered_by IS NOT NULL;
  CREATE INDEX scans_by_undoer ON scans (undone_by) WHERE undone_by IS NOT NULL;
  CREATE INDEX ticketless_scans ON scans (code) WHERE ticket_id IS NULL;
  -- Deleting a session looks for scans that still name it.
  CREATE INDEX scans_by_door ON scans (session_id);
`;
