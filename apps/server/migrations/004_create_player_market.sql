-- Up Migration

CREATE TABLE player_markets (
  season smallint PRIMARY KEY,
  player_market json NOT NULL
);

-- Down Migration

DROP TABLE player_markets;
