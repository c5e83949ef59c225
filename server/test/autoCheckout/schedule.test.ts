import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const TIMEOUT_MS = 20_000;
/** In PostgreSQL's past, so that a job that is scheduled for the next minute is due at once. */
const END_OF_MINUTE = '2020-01-01T12:00:59.900Z';

const testApp = await createTestApp();

test('a listening server checks due visits out on its cron schedule', async () => {
  const { admin, createVisit } = await createTestOrganization(testApp, { autoCheckoutHour: 20 });
  const { id } = await createVisit();
  testApp.clock.advance(DAY_MS);
  // graphile-worker's cron reads Date, and not the injected clock.
  vi.setSystemTime(END_OF_MINUTE);
  onTestFinished(() => void vi.useRealTimers());

  await testApp.app.listen({ host: '127.0.0.1', port: 0 });

  async function advanceDateAndGetVisit() {
    vi.setSystemTime(Date.now() + MINUTE_MS);
    return admin.getVisit(id);
  }
  await expect
    .poll(advanceDateAndGetVisit, { timeout: TIMEOUT_MS })
    .toMatchObject({ status: 'checked_out', statusChangedBy: 'system' });
});
