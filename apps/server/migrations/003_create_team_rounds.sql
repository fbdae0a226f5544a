-- Up Migration

-- A team has two records per round: the lineup as saved, and the final result.
CREATE TABLE team_rounds (
  season smallint NOT NULL,
  round smallint NOT NULL,
  is_final boolean NOT NULL,
  team_id integer NOT NULL,
  -- Copied from `record`, for goal alerts.
  team_name text NOT NULL,
  starter_ids integer[] NOT NULL,
  captain_id integer,
  -- Null once the record cannot change.
  expires_at timestamptz,
  record json NOT NULL,
  PRIMARY KEY (season, round, is_final, team_id)
);

CREATE INDEX team_rounds_by_starter ON team_rounds USING gin (starter_ids) WHERE NOT is_final;

-- Down Migration

DROP TABLE team_rounds;
