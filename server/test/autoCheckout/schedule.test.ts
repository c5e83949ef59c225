import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

test('a listening server checks due visits out at the start of a minute', async () => {
  const { admin, createVisit } = await createTestOrganization(testApp, { autoCheckoutHour: 20 });
  const { id } = await createVisit();
  // graphile-worker's cron reads Date. A date in PostgreSQL's past makes its job due at once.
  vi.setSystemTime('2020-01-01T12:00:59.900Z');
  onTestFinished(() => void vi.useRealTimers());
  testApp.clock.advance(DAY_MS);
  await testApp.listen();
  await expect.poll(() => testApp.database.jobWorker.count()).toBe(1);

  vi.setSystemTime('2020-01-01T12:01:00.000Z');

  await expect
    .poll(() => admin.getVisit(id))
    .toMatchObject({ status: 'checked_out', statusChangedBy: 'system' });
});
