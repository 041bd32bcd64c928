/** What organizers set up. `admits` is a JSON array, and the main checkpoint's name is empty. */
export const setUp = `
  ALTER TABLE events ADD COLUMN barcode TEXT;
  ALTER TABLE sessions ADD COLUMN admits TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE sessions ADD COLUMN checkpoint TEXT NOT NULL DEFAULT '';
`;
