export const signIns = `
  CREATE INDEX tokens_by_user ON tokens (user_id, expires_at);

  -- The tokens of deleted accounts, so that their phones can be told.
  CREATE TABLE buried_tokens (hash TEXT PRIMARY KEY);

  -- account is a hash, since people type passwords into the e-mail field.
  CREATE TABLE wrong_passwords (
    account TEXT PRIMARY KEY,
    guesses INTEGER NOT NULL,
    since BIGINT NOT NULL
  );
  CREATE INDEX wrong_passwords_by_time ON wrong_passwords (since);

  -- Written only to learn whether the database can write.
  CREATE TABLE write_probe (ballast TEXT NOT NULL);
`;
