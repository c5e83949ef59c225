import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import { listHostEmails, listTemplates } from './support.ts';

const testApp = await createTestApp();

async function createWaitingVisit() {
  const organization = await createTestOrganization(testApp, { requireHostApproval: true });
  const visit = await organization.createVisit({ hostUserId: organization.host.userId });
  return { ...organization, visit, reminderPath: `visits/${visit.id}/reminders` };
}

async function runJobsAfter(delayMs: number): Promise<void> {
  testApp.clock.advance(delayMs);
  await testApp.runJobs();
}

describe('the automatic reminder', () => {
  test('is not sent before 2 minutes', async () => {
    const { host } = await createWaitingVisit();

    await runJobsAfter(2 * MINUTE_MS - 1);

    expect(await listTemplates(host)).toEqual(['approval_needed']);
  });

  test('is sent once', async () => {
    const { host } = await createWaitingVisit();

    await runJobsAfter(2 * MINUTE_MS);
    await runJobsAfter(10 * MINUTE_MS);

    expect(await listTemplates(host)).toEqual(['approval_needed', 'approval_reminder']);
  });

  test('is not sent after an answer', async () => {
    const { host, visit } = await createWaitingVisit();
    await host.transitionVisit(visit.id, 'approve');

    await runJobsAfter(2 * MINUTE_MS);

    expect(await listTemplates(host)).toEqual(['approval_needed']);
  });

  test('goes to the new host only after a reassignment', async () => {
    const { host, admin, security, visit } = await createWaitingVisit();
    await security.request('PATCH', `visits/${visit.id}`, { hostUserId: admin.userId });

    await runJobsAfter(2 * MINUTE_MS);

    const actual = await Promise.all([host, admin].map(listTemplates));
    expect(actual).toEqual([[], ['approval_needed', 'approval_reminder']]);
  });
});

describe("the desk's reminder", () => {
  test('is delivered to the host', async () => {
    const { host, security, reminderPath } = await createWaitingVisit();

    await security.request('POST', reminderPath);
    await testApp.runJobs();

    expect(listHostEmails(testApp, host.email).map(({ subject }) => subject)).toContain(
      'Tomás Herrera is still waiting for you',
    );
  });

  test.each([
    { delayMs: MINUTE_MS - 1, statusCode: 429 },
    { delayMs: MINUTE_MS, statusCode: 204 },
  ])('repeated after $delayMs ms returns $statusCode', async ({ delayMs, statusCode }) => {
    const { admin, security, reminderPath } = await createWaitingVisit();
    await security.request('POST', reminderPath);
    testApp.clock.advance(delayMs);

    const response = await admin.request('POST', reminderPath);

    expect(response.statusCode).toBe(statusCode);
  });

  test('is refused once the host has answered', async () => {
    const { host, security, visit, reminderPath } = await createWaitingVisit();
    await host.transitionVisit(visit.id, 'decline');

    const response = await security.request('POST', reminderPath);

    expect(response.json()).toMatchObject({ code: 'INVALID_TRANSITION', actorId: host.userId });
  });
});
