import { expect, test } from 'vitest';
import { applyRetention } from '../../src/modules/privacy/retention.ts';
import { DAY_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

/** Three visits that began 31 days ago: one ended then, one 29 days ago, and one is still open. */
async function createRetentionFixture(retentionDays: number | null) {
  const { admin, security, createVisit } = await createTestOrganization(testApp, { retentionDays });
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
  return { admin, listVisitorNames };
}

test('anonymizes only the visits that finished more than retentionDays ago', async () => {
  const { listVisitorNames } = await createRetentionFixture(30);

  await applyRetention(testApp.app.context);

  expect(await listVisitorNames()).toEqual(['', 'Open Visitor', 'Recent Visitor']);
});

test('anonymizes nothing while retention is off', async () => {
  const { listVisitorNames } = await createRetentionFixture(null);

  await applyRetention(testApp.app.context);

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

test('one run works through more than one batch', async () => {
  const { orgId, security, buildWalkIn } = await createTestOrganization(testApp, {
    retentionDays: 1,
  });
  for (let batchIndex = 0; batchIndex < 3; batchIndex++)
    await security.sync(...Array.from({ length: 200 }, () => buildWalkIn()));
  await testApp.database.visit.updateMany({ where: { orgId }, data: { status: 'cancelled' } });
  testApp.clock.advance(2 * DAY_MS);

  await applyRetention(testApp.app.context);

  expect(await testApp.database.visit.count({ where: { orgId, anonymizedAt: null } })).toBe(0);
});
