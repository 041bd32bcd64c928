export const organizers = `
  -- Null unless the user is given each new door of the organization: 1 as a lead, 0 as a scanner.
  ALTER TABLE users ADD COLUMN leads_all_events INTEGER;
  -- The user may sign in to the organizer's page.
  ALTER TABLE users ADD COLUMN is_organizer INTEGER NOT NULL DEFAULT 0;

  -- An invitation to all of an organization's events. The other columns are those of invitations.
  CREATE TABLE org_invitations (
    hash TEXT PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES orgs (id),
    expires_at BIGINT NOT NULL,
    is_lead INTEGER NOT NULL,
    is_cancelled INTEGER NOT NULL DEFAULT 0,
    user_id TEXT
  );

  -- A link that makes an organizer, and is deleted by its use. With no org_id it makes the
  -- organization too. invited_by is null for a link from the command.
  CREATE TABLE organizer_links (
    hash TEXT PRIMARY KEY,
    org_id TEXT REFERENCES orgs (id),
    invited_by TEXT REFERENCES users (id) ON DELETE CASCADE,
    expires_at BIGINT NOT NULL
  );
`;
