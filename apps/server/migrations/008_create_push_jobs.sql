-- Up Migration

CREATE TABLE push_jobs (
  job_id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  event_id bigint NOT NULL,
  -- Equal for a goal and its annulment.
  collapse_id text NOT NULL,
  event jsonb NOT NULL,
  -- Null in the job that the poller adds, which a worker replaces with batches of tokens.
  push_tokens text[],
  attempt_count integer NOT NULL DEFAULT 0,
  run_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);

-- Tokens are random, so an attempt to compress them only costs time.
ALTER TABLE push_jobs ALTER push_tokens SET STORAGE EXTERNAL;

CREATE INDEX push_jobs_by_run_time ON push_jobs (run_at, job_id);
CREATE INDEX push_jobs_by_goal ON push_jobs (collapse_id, event_id);

-- Down Migration

DROP TABLE push_jobs;
