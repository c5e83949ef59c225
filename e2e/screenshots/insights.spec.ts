import { createTestOrganization, runSql } from '../../test/support/apiFixtures';
import { getButton, signIn } from '../support/steps';
import { LONG_NAMES, signInAndOpen } from './adminSteps';
import { test } from './fixtures';
import { failRequests } from './serverFaults';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

test('the charts and filters of Analytics', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Admin');
  await openMenuScreen(page, 'Analytics');
  await getButton(page, /^Guest:/).click();
  await captureScreen(page, 'analytics-type');
  await getButton(page, /^Period:/).click();
  await captureScreen(page, 'analytics-period');
  await page.getByRole('radio', { name: 'Last 90 days' }).click();
  await page.getByRole('slider', { name: /in 90 days/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'analytics-90Days');
});

test('two visitors, a deactivated host and an ending trial', async ({ openDevice, viewport }) => {
  const { orgId, admin, host, departmentId, createVisit } = await createTestOrganization();
  await admin.request('PATCH', `departments/${departmentId}`, { name: LONG_NAMES.department });
  await createVisit();
  await createVisit({ name: LONG_NAMES.person, hostUserId: host.userId });
  await admin.request('PATCH', `members/${host.membershipId}`, { active: false });
  await runSql(
    `UPDATE subscriptions SET "trialEndsAt" = now() + interval '3 days' WHERE "orgId" = $1`,
    [orgId],
  );
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'overview-trialEnding');
  await openMenuScreen(page, 'Analytics');
  await getButton(page, /^Regulatory/).waitFor();
  await captureScreen(page, 'analytics-lowCounts');
  await getButton(page, /^Regulatory/).click();
  await page.getByRole('slider', { name: /in 30 days/ }).waitFor();
  await captureScreen(page, 'analytics-department');
});

test('a checkout that fails', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  await signInAsDemo(page, 'Admin');
  await openMenuScreen(page, 'Subscription');
  await page.getByText('Paid', { exact: true }).first().waitFor();
  await failRequests(page, /subscription\/checkout/);
  await getButton(page, 'Manage plan').click();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'subscription-checkoutFailed');
});

// states.spec.ts captures a running and an expired trial.
const PAID_PLAN_STATES = {
  pastDue: `status = 'past_due', "pastDueSince" = now() - interval '2 days'`,
  overdue: `status = 'past_due', "pastDueSince" = now() - interval '9 days'`,
  cancelled: `status = 'cancelled', "endedAt" = now(), "currentPeriodEnd" = now()`,
};

for (const [state, assignments] of Object.entries(PAID_PLAN_STATES)) {
  test(`subscription: ${state}`, async ({ openDevice, viewport }) => {
    const { orgId, admin } = await createTestOrganization();
    await runSql(
      `UPDATE subscriptions SET plan = 'Business', "trialEndsAt" = NULL, ${assignments}
       WHERE "orgId" = $1`,
      [orgId],
    );
    const { page } = await openDevice({ viewport });
    await signInAndOpen(page, admin, 'Subscription');
    await page.getByText('No payments yet').waitFor();
    await captureScreen(page, `subscription-${state}`);
  });
}

test('a new organization with a payment due', async ({ openDevice, viewport }) => {
  const { orgId, admin } = await createTestOrganization({ hasDepartment: false });
  await runSql(
    `UPDATE subscriptions SET status = 'past_due', "pastDueSince" = now() WHERE "orgId" = $1`,
    [orgId],
  );
  const { page } = await openDevice({ viewport });
  await signIn(page, admin);
  await page.getByText('Set up your front desk').waitFor();
  await captureScreen(page, 'overview-pastDue');
});
