import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { enqueueJobs } from '../../src/database/jobs.ts';
import { recordHeartbeat, unlockAbandonedJobs } from '../../src/database/jobWorkers.ts';
import { deleteExpiredRecordsJob } from '../../src/modules/maintenance/deleteExpiredRecordsJob.ts';
import { DAY_MS, MINUTE_MS } from '../../src/time.ts';
import { createClient, createEmailAddress } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const failingMailerApp = await createTestApp({
  services: { mailer: { send: ({ to }) => Promise.reject(new Error(`550 <${to}> unknown`)) } },
});
const { app, clock, database } = testApp;

test.each([
  { elapsedMs: MINUTE_MS, expected: { codes: 1, rateLimits: 1, sessions: 1 } },
  { elapsedMs: DAY_MS, expected: { codes: 0, rateLimits: 0, sessions: 1 } },
  { elapsedMs: 91 * DAY_MS, expected: { codes: 0, rateLimits: 0, sessions: 0 } },
])(
  'deleteExpiredRecordsJob after $elapsedMs ms leaves $expected',
  async ({ elapsedMs, expected }) => {
    const email = createEmailAddress();
    const client = await createClient(testApp, email);
    await client.request('POST', '/auth/request-code', { email });
    clock.advance(elapsedMs);

    await deleteExpiredRecordsJob.run(app.context, {});

    expect({
      codes: await database.signInCode.count({ where: { email } }),
      rateLimits: await database.rateLimit.count({ where: { key: { endsWith: email } } }),
      sessions: await database.session.count({ where: { userId: client.userId } }),
    }).toEqual(expected);
  },
);

test("a failed job's stored error holds no email address", async () => {
  const { admin } = await createTestOrganization(failingMailerApp);
  await admin.request('POST', 'members', { email: createEmailAddress(), role: 'user' });

  await failingMailerApp.runJobs();

  await expect
    .poll(
      () => failingMailerApp.database.$queryRaw`
        SELECT DISTINCT last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL`,
    )
    .toEqual([{ last_error: 'Error' }]);
});

describe('unlockAbandonedJobs', () => {
  async function createLockedJob(lockAge: string): Promise<string> {
    const workerId = randomUUID();
    await enqueueJobs(database, [{ name: 'test_job', payload: { workerId } }]);
    await database.$executeRaw`
      UPDATE graphile_worker._private_jobs
      SET locked_by = ${workerId}, locked_at = now() - ${lockAge}::interval
      WHERE payload->>'workerId' = ${workerId}`;
    return workerId;
  }

  function listLockedJobs(workerId: string) {
    return database.$queryRaw`SELECT 1 FROM graphile_worker.jobs WHERE locked_by = ${workerId}`;
  }

  test('unlocks the job of a worker whose heartbeat has stopped', async () => {
    const workerId = await createLockedJob('1 minute');
    await database.jobWorker.create({ data: { id: workerId, heartbeatAt: new Date(0) } });

    await unlockAbandonedJobs(database);

    expect(await listLockedJobs(workerId)).toHaveLength(0);
  });

  test('leaves a long job of a live worker locked', async () => {
    const workerId = await createLockedJob('1 hour');
    await recordHeartbeat(database, workerId);

    await unlockAbandonedJobs(database);

    expect(await listLockedJobs(workerId)).toHaveLength(1);
  });

  test('leaves a job locked before the first heartbeat of its worker', async () => {
    const workerId = await createLockedJob('0 seconds');

    await unlockAbandonedJobs(database);

    expect(await listLockedJobs(workerId)).toHaveLength(1);
  });
});
