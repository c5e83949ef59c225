import { expect, onTestFinished, test } from 'vitest';
import { retentionJob } from '../../src/modules/privacy/retention.ts';
import { DAY_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const runRetentionJob = () => retentionJob.run(testApp.app.context, {});

/** Three visits that began 31 days ago: one ended then, one 29 days ago, and one is still open. */
async function createRetentionFixture(retentionDays: number | null) {
  const { orgId, admin, security, createVisit } = await createTestOrganization(testApp, {
    retentionDays,
  });
  const oldVisit = await createVisit({ name: 'Old Visitor' });
  const recentVisit = await createVisit({ name: 'Recent Visitor' });
  await createVisit({ name: 'Open Visitor' });
  await security.transitionVisit(oldVisit.id, 'check_out');
  testApp.clock.advance(2 * DAY_MS);
  await security.transitionVisit(recentVisit.id, 'check_out');
  testApp.clock.advance(29 * DAY_MS);

  async function listVisitorNames(): Promise<string[]> {
    return (await admin.getItems('visits')).map(({ name }: { name: string }) => name).sort();
  }
  return { orgId, admin, listVisitorNames };
}

test('anonymizes only the visits that finished more than retentionDays ago', async () => {
  const { listVisitorNames } = await createRetentionFixture(30);

  await runRetentionJob();

  expect(await listVisitorNames()).toEqual(['', 'Open Visitor', 'Recent Visitor']);
});

test('anonymizes nothing while retention is off', async () => {
  const { listVisitorNames } = await createRetentionFixture(null);

  await runRetentionJob();

  expect(await listVisitorNames()).not.toContain('');
});

test.each([
  [32, 0],
  [30, 1],
  [7, 2],
])('the preview for %i days counts %i visits', async (retentionDays, visitCount) => {
  const { admin } = await createRetentionFixture(null);

  const response = await admin.request('GET', `retention-preview?retentionDays=${retentionDays}`);

  expect(response.json()).toEqual({ visitCount });
});

test('one run anonymizes more visits than one batch holds', async () => {
  const { orgId, security, buildWalkIn } = await createTestOrganization(testApp, {
    retentionDays: 1,
  });
  for (let batchIndex = 0; batchIndex < 3; batchIndex++)
    await security.sync(...Array.from({ length: 200 }, () => buildWalkIn()));
  await testApp.database.visit.updateMany({ where: { orgId }, data: { status: 'cancelled' } });
  testApp.clock.advance(2 * DAY_MS);

  await runRetentionJob();

  expect(await testApp.database.visit.count({ where: { orgId, anonymizedAt: null } })).toBe(0);
});

test('a failure in one organization does not stop the others', async () => {
  const { pool } = testApp.app.context;
  const failing = await createRetentionFixture(30);
  const { listVisitorNames } = await createRetentionFixture(30);
  await pool.query(
    `ALTER TABLE visits ADD CONSTRAINT test_failure CHECK ("orgId" <> '${failing.orgId}') NOT VALID`,
  );
  onTestFinished(
    async () => void (await pool.query('ALTER TABLE visits DROP CONSTRAINT test_failure')),
  );

  await expect(runRetentionJob()).rejects.toThrow();

  expect(await listVisitorNames()).toContain('');
});
