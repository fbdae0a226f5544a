-- Up Migration

-- One row, whose lock serialises polls. Its other columns are null before the first poll.
CREATE TABLE poll_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  market json,
  snapshot_version bigint,
  -- The last successful poll.
  polled_at timestamptz
);

INSERT INTO poll_state DEFAULT VALUES;

-- Each round's latest snapshot. `json` keeps the order of keys, which compression depends on.
CREATE TABLE snapshots (
  season smallint NOT NULL,
  round smallint NOT NULL,
  snapshot_version bigint NOT NULL UNIQUE,
  snapshot json NOT NULL,
  -- False until the round's scores have been read once, so that an empty list means "none yet".
  has_score_baseline boolean NOT NULL,
  PRIMARY KEY (season, round)
);

CREATE TABLE round_events (
  event_id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  season smallint NOT NULL,
  round smallint NOT NULL,
  event jsonb NOT NULL
);

CREATE INDEX round_events_by_round ON round_events (season, round, event_id);

-- Phones remember the last event id, so ids must also increase across a reset of the database.
SELECT setval(
  pg_get_serial_sequence('round_events', 'event_id'),
  (extract(epoch FROM clock_timestamp()) * 1000)::bigint
);

-- Down Migration

DROP TABLE round_events, snapshots, poll_state;
