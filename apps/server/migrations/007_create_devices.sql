-- Up Migration

CREATE TABLE devices (
  installation_id uuid PRIMARY KEY,
  -- Unique, since a reinstalled app can keep its token under a new installation id.
  push_token text COLLATE "C" NOT NULL UNIQUE,
  platform text NOT NULL,
  locale text NOT NULL,
  -- Most relevant first.
  team_ids integer[] NOT NULL,
  registered_at timestamptz NOT NULL DEFAULT now()
);

-- The number of devices per team, which orders the lineup prefetch without a scan of `devices`.
CREATE TABLE followed_teams (
  team_id integer PRIMARY KEY,
  device_count integer NOT NULL
);

-- Down Migration

DROP TABLE followed_teams, devices;
