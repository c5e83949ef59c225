import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const TIMEOUT_MS = 20_000;

const testApp = await createTestApp();

/**
 * graphile-worker's cron reads Date, and not the injected clock. The date is in PostgreSQL's past,
 * so that the scheduled job is due at once.
 */
async function listenAcrossMinuteBoundary(): Promise<void> {
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime('2020-01-01T12:00:59.900Z');
  await testApp.app.listen({ host: '127.0.0.1', port: 0 });
  await vi.waitUntil(() => testApp.database.jobWorker.count(), TIMEOUT_MS);
  vi.setSystemTime('2020-01-01T12:01:00.000Z');
}

test('a listening server checks due visits out at the start of a minute', async () => {
  const { admin, createVisit } = await createTestOrganization(testApp, { autoCheckoutHour: 20 });
  const { id } = await createVisit();
  testApp.clock.advance(DAY_MS);

  await listenAcrossMinuteBoundary();

  await expect
    .poll(() => admin.getVisit(id), { timeout: TIMEOUT_MS })
    .toMatchObject({ status: 'checked_out', statusChangedBy: 'system' });
});
