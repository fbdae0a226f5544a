-- Up Migration

CREATE TABLE accounts (
  game_team_id integer PRIMARY KEY,
  -- Every encryption has a new nonce, so this value also serves as the row's version.
  encrypted_credentials bytea NOT NULL,
  -- Set while a replica refreshes the credentials.
  refresh_lease_expires_at timestamptz
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  game_team_id integer NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_game_team_id_index ON sessions (game_team_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

-- Down Migration

DROP TABLE sessions;
DROP TABLE accounts;
