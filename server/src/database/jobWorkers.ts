import type { Database } from './client.ts';

export const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT = '30 seconds';

export async function recordHeartbeat(database: Database, workerId: string): Promise<void> {
  await database.$executeRaw`
    INSERT INTO job_workers (id, "heartbeatAt") VALUES (${workerId}, now())
    ON CONFLICT (id) DO UPDATE SET "heartbeatAt" = now()`;
}

/** Unlocks the jobs of killed processes, which graphile-worker itself does only after 4 hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.$executeRaw`
    DELETE FROM job_workers WHERE "heartbeatAt" < now() - ${HEARTBEAT_TIMEOUT}::interval`;
  // The condition on locked_at gives a new worker time for its first heartbeat.
  await database.$executeRaw`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - ${HEARTBEAT_TIMEOUT}::interval
      AND locked_by NOT IN (SELECT id FROM job_workers)
    HAVING count(*) > 0`;
}
