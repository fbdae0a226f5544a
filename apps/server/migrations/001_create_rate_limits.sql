-- Up Migration

-- The columns are those that rate-limiter-flexible expects. Counters need not survive a crash of
-- PostgreSQL, so the table is unlogged and an increment does not wait for the disk.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits;
