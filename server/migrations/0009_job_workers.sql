-- One row per running graphile-worker pool. The jobs of a pool without a recent heartbeat are unlocked.
CREATE TABLE job_workers (
  id text PRIMARY KEY,
  "heartbeatAt" timestamptz(3) NOT NULL
);
